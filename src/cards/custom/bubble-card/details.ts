import type { CardContext } from '@/cards/core/card';
import { flagField, listField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { isTemplate, renderedText } from '@/cards/kit/templates/template';
import { hasNoValue, hasTimestampState } from '@/entities/domains';
import { entityName } from '@/entities/name';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import { timerText } from '@/entities/timer';
import { capitalised } from '@/entities/words';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { attributeAt } from '@/snapshot/resources/series/history-rows';
import { serverConfig } from '@/snapshot/resources/server';

const earlierFields = {
  show_state: flagField,
  show_attribute: flagField,
  attribute: textField,
  show_last_changed: flagField,
  show_last_updated: flagField,
};

export const detailsSchema = v.object({ state_content: listField(v.string()), ...earlierFields });

type Config = v.InferOutput<typeof detailsSchema> & { button_type?: string };

/** An option that may be Jinja. Its template knows the entity by two names. */
export function optionText(context: CardContext, option: unknown, entity?: string): string | undefined {
  return renderedText(context, option, { entity, config: { entity } })?.trim() || undefined;
}

/** The line under the name. Only a sub-button has an `ownName`, and it lists its attribute last. */
export function detailsOf(
  context: CardContext,
  entity: EntityState | undefined,
  config: Config,
  ownName?: string,
): string {
  const isStateButton = config.button_type === 'state';
  const hasEarlier = Object.entries(config).some(
    ([key, value]) => key in earlierFields && value !== undefined,
  );
  if (entity && isStateButton && !config.state_content && !hasEarlier) {
    const isPlain = hasTimestampState(entity) || domainOf(entity.entityId) === 'update';
    return isPlain ? stateText(context, entity) : stateContent(context, entity);
  }
  const items = config.state_content ?? earlierItems(config, ownName !== undefined);
  const texts = items.map((listed) => {
    const item = listed.trim();
    if (isTemplate(listed)) return optionText(context, item, entity?.entityId);
    if (item === 'name') return ownName;
    const text = entity && itemText(context, entity, item);
    return text && ownName === undefined && /^last[-_](chang|updat|trigger)/.test(item)
      ? capitalised(text)
      : text;
  });
  const line = texts.filter(Boolean).join(' · ');
  return line || (entity && items.length > 0 ? itemText(context, entity, 'state') : '');
}

function earlierItems(config: Config, isAttributeLast: boolean): string[] {
  const isStateButton = config.button_type === 'state';
  const attribute = (config.show_attribute ?? isStateButton) && config.attribute;
  const times = [config.show_last_changed && 'last_changed', config.show_last_updated && 'last_updated'];
  return [
    (config.show_state ?? isStateButton) && 'state',
    ...(isAttributeLast ? [...times, attribute] : [attribute, ...times]),
  ].flatMap((item) => item || []);
}

function itemText(context: CardContext, entity: EntityState, item: string): string {
  const domain = domainOf(entity.entityId);
  if (domain === 'timer' && ['state', 'remaining_time'].includes(item)) return timerText(context, entity);
  if (item === 'state' || item === 'install_status') return stateText(context, entity);
  if (/^(entity-id|last[-_](changed|updated))$/.test(item)) return stateContent(context, entity, item);
  const place = /^(device|area|floor)_name$/.exec(item)?.[1];
  if (place) return entityName(context, entity, { type: place });

  // The path may lead into an attribute, as `forecast[0].temperature` does.
  const keys = item.replace(/^last-/, 'last_').match(/[^.[\]'"]+/g) ?? [];
  const value = attributeAt(entity.attributes, keys.join('.'));
  if (value == null || value === '' || hasNoValue(String(value))) return '';
  if (item.includes('forecast')) return forecastText(context, item, String(value));
  if (keys.length > 1) return String(value);
  // Where the tile's rules have nothing to say, such as at a brightness of zero, they give the state.
  const text = stateContent(context, entity, keys[0]);
  return value === 0 && text === stateText(context, entity) ? '' : text;
}

function forecastText({ home, locale }: CardContext, path: string, value: string): string {
  if (!isNumeric(value)) return value;
  const number = Number(value);
  const withUnit = (digits: number, unit?: string): string =>
    quantity(locale, numberText(locale, number, digits), unit).text;
  if (path.includes('temperature'))
    return withUnit(number === 0 ? 0 : 1, home.read(serverConfig)?.temperatureUnit);
  if (path.includes('humidity')) return withUnit(0, '%');
  // The card guesses their units, and calls a chance of rain millimetres.
  if (/precipitation|wind_speed/.test(path)) throw new LeftToServer();
  return value;
}
