import { entityIcon } from '@/entities/icon';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import type { EntityState } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import type { CardContext } from '../card';
import { flagField, rawField, textField } from '../fields';
import { renderedText } from '../parts/template';
import { templatedName } from '../parts/templated-name';

/** The options that cards and sub-buttons share. */
export const faceSchema = z.object({
  entity: textField,
  name: rawField,
  icon: textField,
  force_icon: flagField,
  show_icon: flagField,
  show_name: flagField,
  show_state: flagField,
  show_attribute: flagField,
  attribute: textField,
  show_last_changed: flagField,
  show_last_updated: flagField,
  tap_action: rawField,
});

export type FaceConfig = z.output<typeof faceSchema>;

export interface Face {
  entity?: EntityState;
  name: string;
  icon?: string;
  /** The state, the attribute and the times that the config asks for. */
  details: string;
}

export function faceOf(context: CardContext, config: FaceConfig): Face {
  const entity = readEntity(context, config.entity ?? '');
  const chosenIcon = renderedText(context, config.icon, { entity: config.entity })?.trim() || undefined;
  const icon =
    config.show_icon === false ? undefined : entity ? entityIcon(context, entity, chosenIcon) : chosenIcon;
  if (!entity) return { icon, name: renderedText(context, textField.parse(config.name)) ?? '', details: '' };
  const { attribute = '' } = config;
  const items = [
    config.show_state && 'state',
    config.show_attribute && entity.attributes[attribute] != null && attribute,
    config.show_last_changed && 'last_changed',
    config.show_last_updated && 'last_updated',
  ].filter(Boolean);
  const details = items.length > 0 ? stateContent(context, entity, items) : '';
  return { entity, icon, details, name: templatedName(context, entity, config.name) };
}
