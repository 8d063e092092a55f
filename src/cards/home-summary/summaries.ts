import { deviceClassOf } from '@/entities/domains';
import { inventoryOf, type Item } from '@/entities/inventory';
import { numberText } from '@/entities/quantity';
import type { Surroundings } from '@/entities/surroundings';
import type { TopicName } from '@/entities/topics';
import { textListAttribute } from '@/home-assistant/entity';
import { extent } from '@/libraries/d3-array';
import type { Home } from '@/snapshot/home';
import { isAlerting, isUrgent, type AlertEntity } from '../alert/alert-entities';
import { energyUsedToday } from './energy-today';

type Summary = (s: Surroundings, items: Item[], alerts: AlertEntity[]) => string | undefined;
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

function counted({ locale }: Surroundings, phrase: Counted, things: unknown[]): string | undefined {
  return things.length > 0 ? locale.t(`generated.count.${phrase}`, { count: things.length }) : undefined;
}

const inState = (items: Item[], state: string): Item[] =>
  items.filter(({ entity }) => entity.state === state);
const listed = (...phrases: (string | undefined)[]): string => phrases.filter(Boolean).join(', ');
const raised = (home: Home, alerts: AlertEntity[]): AlertEntity[] =>
  alerts.filter(({ entity }) => isAlerting(home.state(entity)));

/** The second line of each topic's card. */
export const SUMMARIES: Record<TopicName, Summary> = {
  alerts: (s, _, alerts) => counted(s, 'alerts', raised(s.home, alerts)),
  light: (s, lights) =>
    counted(s, 'lightsOn', inState(withoutGroups(lights), 'on')) ?? s.locale.t('generated.group.allOff'),
  climate({ home, locale }) {
    const readings = inventoryOf(home).areas.map(({ temperatureEntityId: id }) =>
      parseFloat((id && home.state(id)?.state) ?? ''),
    );
    const ends = extent(readings).flatMap((end) => (end === undefined ? [] : numberText(locale, end, 1)));
    return ends.length > 0 ? `${[...new Set(ends)].join(' - ')}°` : undefined;
  },
  security(s, items, alerts) {
    const locks = items.filter(({ domain }) => domain === 'lock');
    const alarms = items.filter(({ domain }) => domain === 'alarm_control_panel');
    const unlocked = locks.filter(({ entity }) => isAlerting(entity));
    const warnings = raised(s.home, alerts).filter((alert) => !isUrgent(s.home, alert));
    const faults = listed(
      counted(s, 'warnings', warnings),
      counted(s, 'unlocked', unlocked) ?? counted(s, 'disarmed', inState(alarms, 'disarmed')),
    );
    return faults || (locks.length + alarms.length > 0 ? s.locale.t('generated.allSecure') : undefined);
  },
  media_players: (s, players) =>
    counted(s, 'playing', inState(players, 'playing')) ?? s.locale.t('generated.nothingPlaying'),
  maintenance(s, items) {
    const problems = inState(items, 'on').filter(({ deviceClass }) => deviceClass === 'problem');
    const faults = listed(
      counted(s, 'lowBatteries', lowBatteries(s.home, items)),
      counted(s, 'problems', problems),
      counted(s, 'unavailable', inState(items, 'unavailable')),
    );
    return faults || s.locale.t('generated.allGood');
  },
  energy: energyUsedToday,
  persons: (s, people) =>
    counted(s, 'peopleHome', inState(people, 'home')) ?? s.locale.t('generated.nobodyHome'),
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
  const charging = new Set(
    home
      .allStates()
      .filter((entity) => entity.state === 'on' && deviceClassOf(entity) === 'battery_charging')
      .map(({ entityId }) => home.display(entityId)?.deviceId),
  );
  return items.filter(({ domain, deviceClass, entity, device }) =>
    domain === 'binary_sensor'
      ? deviceClass === 'battery' && entity.state === 'on'
      : parseFloat(entity.state) <= LOW_BATTERY_PERCENT && !(device && charging.has(device.id)),
  );
}
