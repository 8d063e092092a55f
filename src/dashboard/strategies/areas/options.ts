import { listField, optional, textField } from '@/cards/fields';
import * as z from '@/libraries/zod';

export const arrangementField = optional(
  z.object({ hidden: listField(z.string()), order: listField(z.string()) }),
);

/** By the name of a group in an area's view. */
export const groupsField = optional(z.record(z.string(), arrangementField));

export const areasOptions = z.object({
  areas_display: arrangementField,
  floors_display: arrangementField,
  areas_options: optional(
    z.record(z.string(), optional(z.object({ card_size: textField, groups_options: groupsField }))),
  ),
});
