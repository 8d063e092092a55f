import { domainOf, numberAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { attributeText } from './attribute-text';
import { deviceClassOf, hasNoValue, hasTimestampState } from './domains';
import type { Environment } from './environment';
import { entityName } from './name';
import { stateText } from './state-text';
import { parseTime, timeText } from './time-text';
import { timerText } from './timer';
import { installStatus } from './update';

export interface ContentOptions {
  /** What the item `name` stands for. */
  name?: string;
  /** The card's `time_format`. */
  timeFormat?: unknown;
  /** A dash stands for unknown and unavailable, where there is little room. */
  dashForNoValue?: boolean;
}

const DEFAULT_CONTENT: Record<string, string[]> = {
  climate: ['state', 'current_temperature'],
  cover: ['state', 'current_position'],
  fan: ['percentage'],
  humidifier: ['state', 'current_humidity'],
  light: ['brightness'],
  timer: ['remaining_time'],
  update: ['install_status'],
  valve: ['state', 'current_position'],
};

/** At zero these only repeat that the entity is off or closed. */
const SILENT_AT_ZERO = /^((cover|valve)\.current_position|fan\.percentage|light\.brightness)$/;
const TIME_ATTRIBUTE =
  /^(\w+\.last_triggered|calendar\.(start|end)_time|sun\.next_(dawn|dusk|midnight|noon|rising|setting)|timer\.finishes_at)$/;
const PLACE_NAME = /^(device|parent_device|area|floor)_name$/;

/** The line under a tile's name, from a card's `state_content`: one item or a list of them. */
export function stateContent(
  env: Environment,
  entity: EntityState,
  content?: unknown,
  options: ContentOptions = {},
): string {
  const items = content ?? lookUp(DEFAULT_CONTENT, domainOf(entity.entityId)) ?? 'state';
  const texts = [items]
    .flat()
    .map((item) => typeof item === 'string' && itemText(env, entity, item, options));
  return texts.filter(Boolean).join(' · ') || stateText(env, entity);
}

function itemText(env: Environment, entity: EntityState, item: string, options: ContentOptions): string {
  if (item === 'state') return stateItem(env, entity, options);
  if (item === 'name' && options.name) return options.name;
  if (item === 'entity-id') return entity.entityId;
  const place = PLACE_NAME.exec(item)?.[1];
  if (place) return entityName(env, entity, { type: place });

  const qualified = `${domainOf(entity.entityId)}.${item}`;
  if (qualified === 'timer.remaining_time') return timerText(env, entity);
  if (qualified === 'update.install_status') return installStatus(env, entity);
  const named = timeNamed(entity, item, qualified);
  const time = named === undefined ? undefined : parseTime(named);
  if (time !== undefined) {
    return timeText(
      env,
      time,
      options.timeFormat,
      qualified === 'timer.finishes_at' ? 'datetime' : 'relative',
    );
  }
  const value = lookUp(entity.attributes, item);
  return value == null || (!value && SILENT_AT_ZERO.test(qualified)) ? '' : attributeText(env, entity, item);
}

function stateItem(env: Environment, entity: EntityState, options: ContentOptions): string {
  if (options.dashForNoValue && hasNoValue(entity.state)) return '—';
  const time = hasTimestampState(entity) ? parseTime(entity.state) : undefined;
  if (time === undefined) return stateText(env, entity);
  return timeText(env, time, options.timeFormat, deviceClassOf(entity) === 'uptime' ? 'total' : 'relative');
}

function timeNamed(entity: EntityState, item: string, qualified: string): unknown {
  if (/^last[_-]changed$/.test(item)) return entity.lastChanged;
  if (/^last[_-]updated$/.test(item)) return entity.lastUpdated;
  if (qualified === 'input_datetime.timestamp') return (numberAttribute(entity, item) ?? NaN) * 1000;
  return TIME_ATTRIBUTE.test(qualified) ? entity.attributes[item] : undefined;
}
