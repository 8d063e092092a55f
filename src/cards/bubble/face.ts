import { attributeText } from '@/entities/attribute-text';
import { entityIcon } from '@/entities/icon';
import { lookUp } from '@/entities/lookup';
import { readEntity } from '@/entities/read';
import { stateContent } from '@/entities/state-content';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { attributeAt } from '@/snapshot/resources/series/history-rows';
import type { CardContext } from '../card';
import { flagField, rawField, textField } from '../fields';
import { renderedText } from '../parts/template';
import { templatedName } from '../parts/templated-name';

/** The options that cards and sub-buttons share. */
export const faceSchema = v.object({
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

export type FaceConfig = v.InferOutput<typeof faceSchema>;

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
  if (!entity)
    return { icon, name: renderedText(context, v.parse(textField, config.name)) ?? '', details: '' };
  const item = (name: string): string => stateContent(context, entity, name);
  const details = [
    config.show_state && item(domainOf(entity.entityId) === 'timer' ? 'remaining_time' : 'state'),
    config.show_attribute && attributeOf(context, entity, config.attribute),
    config.show_last_changed && item('last_changed'),
    config.show_last_updated && item('last_updated'),
  ]
    .filter(Boolean)
    .join(' · ');
  return { entity, icon, details, name: templatedName(context, entity, config.name) };
}

/** The path may lead into an attribute, as `forecast[0].temperature` does. */
function attributeOf(context: CardContext, entity: EntityState, path: string = ''): string | undefined {
  if (lookUp(entity.attributes, path) != null) return stateContent(context, entity, path);
  const keys = path.match(/[^.[\]'"]+/g) ?? [];
  const value = attributeAt(entity.attributes, keys.join('.'));
  return value === null ? undefined : attributeText(context, entity, keys.at(-1) ?? '', value);
}
