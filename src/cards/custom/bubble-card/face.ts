import type { CardContext } from '@/cards/core/card';
import { flagField, rawField, textField } from '@/cards/core/fields';
import { entityIcon } from '@/entities/icon';
import { friendlyName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { detailsSchema, optionText } from './details';

/** The options that cards and sub-buttons share. */
export const faceSchema = v.object({
  ...detailsSchema.entries,
  entity: textField,
  name: textField,
  icon: textField,
  force_icon: flagField,
  show_icon: flagField,
  show_name: flagField,
  tap_action: rawField,
});

export interface Face {
  entity?: EntityState;
  /** The config's, or else the entity's. */
  name: string;
  icon?: string;
}

export function faceOf(context: CardContext, config: v.InferOutput<typeof faceSchema>): Face {
  const entity = readEntity(context, config.entity ?? '');
  const chosenIcon = optionText(context, config.icon, config.entity);
  const icon = entity ? entityIcon(context, entity, chosenIcon) : chosenIcon;
  return {
    entity,
    name: optionText(context, config.name, config.entity) ?? (entity ? friendlyName(entity) : ''),
    icon: config.show_icon === false ? undefined : icon,
  };
}
