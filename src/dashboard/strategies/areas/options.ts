import { listField, optional, textField } from '@/cards/core/fields';
import * as v from '@/libraries/valibot';

export const arrangementField = optional(
  v.object({ hidden: listField(v.string()), order: listField(v.string()) }),
);

/** By the name of a group in an area's view. */
export const groupsField = optional(v.record(v.string(), arrangementField));

export const areasOptions = v.object({
  areas_display: arrangementField,
  floors_display: arrangementField,
  areas_options: optional(
    v.record(v.string(), optional(v.object({ card_size: textField, groups_options: groupsField }))),
  ),
});
