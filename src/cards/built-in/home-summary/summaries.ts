import { isAlerting, isUrgent, type AlertEntity } from '@/cards/kit/entities/alert-entities';
import type { Environment } from '@/entities/environment';
import { inDomain, ofKind, withStates, type Item, type Rule } from '@/entities/inventory';
import { numberText } from '@/entities/quantity';
import type { TopicName } from '@/entities/topics';
import { textListAttribute } from '@/home-assistant/entity';
import { extent } from '@/libraries/d3-array';
import type { Home } from '@/snapshot/home';
import { areaRegistry } from '@/snapshot/resources/registries';
import { energyUsedToday } from './energy-today';

/** Only the members that it asks for have their states fetched. */
type Summary = (
  env: Environment,
  members: (only?: Rule) => Item[],
  alerts: AlertEntity[],
) => string | undefined;
type Counted =
  | 'lightsOn'
  | 'alerts'
  | 'warnings'
  | 'unlocked'
  | 'disarmed'
  | 'playing'
  | 'lowBatteries'
  | 'problems'
  | 'unavailable'
  | 'peopleHome';

const LOW_BATTERY_PERCENT = 20;

function counted({ locale }: Environment, phrase: Counted, things: unknown[]): string | undefined {
  return things.length > 0 ? locale.t(`generated.count.${phrase}`, { count: things.length }) : undefined;
}

const inState = (items: Item[], state: string): Item[] =>
  items.filter(({ entity }) => entity.state === state);
const listed = (...phrases: (string | undefined)[]): string => phrases.filter(Boolean).join(', ');
const raised = (home: Home, alerts: AlertEntity[]): AlertEntity[] =>
  alerts.filter(({ entity }) => isAlerting(home.state(entity)));

/** The second line of each topic's card. */
export const SUMMARIES: Record<TopicName, Summary> = {
  alerts: (env, _, alerts) => counted(env, 'alerts', raised(env.home, alerts)),
  light: (env, lights) =>
    counted(env, 'lightsOn', inState(withoutGroups(lights()), 'on')) ??
    env.locale.t('generated.group.allOff'),
  climate({ home, locale }) {
    const readings = (home.read(areaRegistry) ?? []).map(({ temperatureEntityId: id }) =>
      parseFloat((id && home.state(id)?.state) ?? ''),
    );
    const ends = extent(readings).flatMap((end) => (end === undefined ? [] : numberText(locale, end, 1)));
    return ends.length > 0 ? `${[...new Set(ends)].join(' - ')}°` : undefined;
  },
  security(env, members, alerts) {
    const locks = members(ofKind('lock'));
    const alarms = members(ofKind('alarm_control_panel'));
    const unlocked = locks.filter(({ entity }) => isAlerting(entity));
    const warnings = raised(env.home, alerts).filter((alert) => !isUrgent(env.home, alert));
    const faults = listed(
      counted(env, 'warnings', warnings),
      counted(env, 'unlocked', unlocked) ?? counted(env, 'disarmed', inState(alarms, 'disarmed')),
    );
    return faults || (locks.length + alarms.length > 0 ? env.locale.t('generated.allSecure') : undefined);
  },
  media_players: (env, players) =>
    counted(env, 'playing', inState(players(), 'playing')) ?? env.locale.t('generated.nothingPlaying'),
  maintenance(env, members) {
    const items = members();
    const problems = inState(items, 'on').filter(({ deviceClass }) => deviceClass === 'problem');
    const faults = listed(
      counted(env, 'lowBatteries', lowBatteries(env.home, items)),
      counted(env, 'problems', problems),
      counted(env, 'unavailable', inState(items, 'unavailable')),
    );
    return faults || env.locale.t('generated.allGood');
  },
  energy: energyUsedToday,
  persons: (env, people) =>
    counted(env, 'peopleHome', inState(people(), 'home')) ?? env.locale.t('generated.nobodyHome'),
};

/** A group would count its members a second time. */
function withoutGroups(lights: Item[]): Item[] {
  const ids = new Set(lights.map(({ id }) => id));
  return lights.filter(({ id, entity }) =>
    ['group_entities', 'entity_id']
      .flatMap((attribute) => textListAttribute(entity, attribute))
      .every((member) => member === id || !ids.has(member)),
  );
}

/** One that is being charged needs no attention. */
function lowBatteries(home: Home, items: Item[]): Item[] {
  const chargers = inDomain(home, 'binary_sensor').filter(
    ({ deviceClass }) => deviceClass === 'battery_charging',
  );
  const charging = new Set(inState(withStates(home, chargers), 'on').map(({ deviceId }) => deviceId));
  return items.filter(({ domain, deviceClass, entity, deviceId }) =>
    domain === 'binary_sensor'
      ? deviceClass === 'battery' && entity.state === 'on'
      : parseFloat(entity.state) <= LOW_BATTERY_PERCENT && !(deviceId && charging.has(deviceId)),
  );
}
