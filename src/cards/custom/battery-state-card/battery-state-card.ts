import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { flagField, isRecord, listField, optional, rawField, textField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import type { Row } from '@/cards/core/row';
import { compares } from '@/cards/custom/shared/comparison';
import { attributeAt, emptyCard, membersOf } from '@/cards/custom/shared/entity-lists';
import { patternTest } from '@/cards/custom/shared/pattern';
import { rowListCard } from '@/cards/custom/shared/row-list';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { entityList } from '@/cards/kit/entities/entity-list';
import { stateBadge } from '@/cards/kit/entities/state-badge';
import { holdsScript } from '@/cards/kit/templates/holds-script';
import { noticeCard } from '@/cards/kit/text/notice';
import { textEnd } from '@/cards/rows/ends';
import { rowLayout } from '@/cards/rows/row-layout';
import { everyListed, outlineOf, statesOf, type Listed } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { relativeTime } from '@/entities/relative-time';
import { capitalised } from '@/entities/words';
import type { EntityState } from '@/home-assistant/entity';
import { collatorOf } from '@/i18n/format';
import { uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { batteryLevel, levelSchema } from './battery-level';

/** For one entity, or for all at the top of the card. */
const BATTERY = {
  followed: `icon attribute multiplier round unit state_map non_battery_entity bulk_rename secondary_info
    tap_action respect_visibility_setting`,
  style: 'colors style default_state_formatting extend_entity_data',
  unsupported: 'value_override charging_state offline unpack debug',
};

const UPSTREAM: Upstream = {
  project: 'maxwroc/battery-state-card',
  release: '4.5.0',
  options: {
    ...BATTERY,
    followed: `title filter filters sort collapse group empty_message default_config_base battery_notes_dedup
      ${BATTERY.followed}`,
    nested: { entities: { ...BATTERY, followed: `entity name ${BATTERY.followed}` } },
    style: `theme ${BATTERY.style}`,
  },
};

const filters = listField(v.anyRecord);
const sortLevel = v.union([
  v.mapped(v.string(), (by) => ({ by, desc: false })),
  v.object({ by: v.string(), desc: flagField }),
]);
const schema = v.looseObject({
  title: textField,
  entities: entityList(v.looseObject({ entity: v.string() })),
  filter: optional(v.object({ include: filters, exclude: filters })),
  sort: listField(sortLevel),
  collapse: rawField,
});

const USUAL = { sort: 'state', collapse: 8, bulk_rename: [{ from: ' Battery' }, { from: ' level' }] };
const ALL_BATTERIES = {
  include: [{ name: 'attributes.device_class', value: 'battery' }],
  exclude: [{ name: 'entity_id', value: 'binary_sensor.*' }],
};

interface Battery {
  entity: EntityState;
  options: RawConfig;
  name: string;
  level?: number;
  text: string;
}

/** It fills in keywords between braces, and compares times with spans such as `2h`. */
const isWorkedOut = (value: unknown, key: string): boolean =>
  typeof value === 'string' &&
  !/^\{last_(changed|updated)\}$/.test(value) &&
  (/\{[a-z]/.test(value) ||
    (key === 'value' && /^\d+[mhdw]$/.test(value)) ||
    (key === 'from' && value.startsWith('/')));

/** Whether its id and device class leave the filter a chance, so that its state is worth fetching. */
function mayPass(filter: RawConfig, listed: Listed): boolean {
  const parts = [filter.and || filter.or].flat().filter(isRecord);
  if (filter.and) return parts.every((part) => mayPass(part, listed));
  if (filter.or) return parts.some((part) => mayPass(part, listed));
  const isSettled = !filter.not && (filter.name === 'entity_id' || filter.name === 'attributes.device_class');
  return !isSettled || passes(filter, outlineOf(listed), () => undefined);
}

function passes(filter: RawConfig, entity: EntityState, level: () => unknown): boolean {
  const each = (key: string): boolean[] =>
    [filter[key]]
      .flat()
      .filter(isRecord)
      .map((one) => passes(one, entity, level));
  if (filter.and) return each('and').every(Boolean);
  if (filter.or) return each('or').some(Boolean);
  if (filter.not) return !each('not').every(Boolean);
  const [head, ...path] = String(filter.name).split('.');
  const own = lookUp(
    { entity_id: () => entity.entityId, state: () => entity.state, 'computed.state': level },
    String(filter.name),
  );
  if (head !== 'attributes' && !own) throw new LeftToServer();
  const value = own ? own() : attributeAt(entity, path.join(':'));
  const wanted = String(filter.value);
  const operator = v.parse(textField, filter.operator) ?? (filter.value === undefined ? 'exists' : 'matches');
  if (operator.endsWith('exists')) return (value !== undefined) === (operator === 'exists');
  if (value === undefined) return false;
  if (operator === 'contains') return String(value).includes(wanted);
  if (operator !== 'matches') return compares(value, operator, wanted);
  return patternTest(wanted)?.(String(value)) ?? String(value) === wanted;
}

function nameOf(context: CardContext, entity: EntityState, { name, bulk_rename: rules }: RawConfig): string {
  if (typeof name === 'string') return name;
  const renamed = [isRecord(rules) && rules.rules ? rules.rules : rules]
    .flat()
    .filter(isRecord)
    .reduce(
      (words, { from, to }) => words.replace(String(from), v.parse(textField, to) ?? ''),
      entityName(context, entity, name),
    )
    .trim();
  return isRecord(rules) && rules.capitalize_first === false ? renamed : capitalised(renamed);
}

/** By `state` it means the level, and a battery without one counts as less than empty. */
function comparison({ locale }: CardContext, by: string): (one: Battery, other: Battery) => number {
  if (by === 'state') return (one, other) => (one.level ?? -1) - (other.level ?? -1);
  if (by === 'name') return (one, other) => collatorOf(locale).compare(one.name, other.name);
  const time = lookUp(
    { 'entity.last_changed': 'lastChanged', 'entity.last_updated': 'lastUpdated' } as const,
    by,
  );
  if (!time) throw new LeftToServer();
  return (one, other) => Date.parse(one.entity[time]) - Date.parse(other.entity[time]);
}

/** The Battery Notes integration adds a second level to a device, which takes the place of its own. */
function withoutDoubles({ home }: CardContext, found: EntityState[]): EntityState[] {
  const isNote = ({ entityId, attributes }: EntityState): boolean =>
    home.display(entityId)?.platform === 'battery_notes' &&
    attributes.device_class === 'battery' &&
    attributes.state_class === 'measurement';
  const deviceOf = ({ entityId }: EntityState): string | undefined => home.display(entityId)?.deviceId;
  const noted = new Set(found.filter(isNote).flatMap((entity) => deviceOf(entity) ?? []));
  return found.filter(
    (entity) =>
      isNote(entity) || entity.attributes.device_class !== 'battery' || !noted.has(deviceOf(entity) ?? ''),
  );
}

function batteryRow(context: CardContext, { entity, options, name, text }: Battery): Row {
  const info = v.parse(
    textField,
    isRecord(options.secondary_info) ? options.secondary_info.text : options.secondary_info,
  );
  const time = lookUp(
    { last_changed: entity.lastChanged, last_updated: entity.lastUpdated },
    info?.replace(/[{}]/g, ''),
  );
  const icon =
    v.parse(textField, options.icon) ??
    (entity.attributes.device_class === 'battery' ? undefined : 'mdi:battery');
  const action = typeof options.tap_action === 'string' ? { action: options.tap_action } : options.tap_action;
  return rowLayout(context.theme, {
    badge: (area) => stateBadge(context, entity, { icon, color: 'state' }, area),
    name,
    secondary: time ? relativeTime(context, Date.parse(time)) : info,
    end: textEnd(context.theme, text),
    control: spokenControl(context, action, { entityId: entity.entityId, name, state: text }),
  });
}

/** A list of levels. What a number in `collapse` folds away is left out, and its groups are unfolded. */
export const batteryStateCard = adapt(UPSTREAM, (own, context: CardContext) => {
  const { home } = context;
  if (holdsScript({ ...own, collapse: undefined, group: undefined }, isWorkedOut)) throw new LeftToServer();
  const usual = own.default_config_base === false ? {} : { ...USUAL, filter: !own.entities && ALL_BATTERIES };
  const renamed = {
    ...(own.filters ? { filter: own.filters } : {}),
    ...(own.group ? { collapse: own.group } : {}),
  };
  const config = v.parse(schema, { ...usual, ...renamed, ...own });
  const { include = [], exclude = [] } = config.filter ?? {};
  const levelOf = (entity: EntityState, options: RawConfig): Pick<Battery, 'level' | 'text'> =>
    batteryLevel(context, entity, v.parse(levelSchema, options));
  const matches = (rules: RawConfig[], entity: EntityState, options: RawConfig): boolean =>
    rules.some((filter) => passes(filter, entity, () => levelOf(entity, options).level ?? entity.state));

  const named = (config.entities ?? []).flatMap((entry) =>
    entry.entity.startsWith('group.')
      ? membersOf(entry.entity, context).map((entity) => ({ entity }))
      : [entry],
  );
  const candidates =
    include.length > 0
      ? everyListed(home).filter((each) => include.some((filter) => mayPass(filter, each)))
      : [];
  const all = statesOf(home, candidates).filter((entity) => matches(include, entity, config));
  const found = (config.battery_notes_dedup === false ? all : withoutDoubles(context, all)).map(
    ({ entityId }) => ({ entity: entityId }),
  );
  const batteries = uniqBy([...named, ...found], ({ entity }) => entity).flatMap((entry): Battery[] => {
    const options: RawConfig = { ...config, ...entry };
    const entity = readEntity(context, entry.entity) ?? lost(entry.entity);
    const isHidden = options.respect_visibility_setting !== false && home.display(entry.entity)?.hidden;
    if (isHidden || matches(exclude, entity, options)) return [];
    return [{ entity, options, name: nameOf(context, entity, options), ...levelOf(entity, options) }];
  });
  const message = v.parse(textField, config.empty_message);
  if (batteries.length === 0)
    return message
      ? noticeCard(context, {
          icon: 'battery',
          title: config.title ?? message,
          detail: config.title ? message : '',
        })
      : emptyCard(context, config.title);

  for (const { by, desc } of [...(config.sort ?? [])].reverse()) {
    const compare = comparison(context, by);
    batteries.sort((one, other) => (desc ? -1 : 1) * compare(one, other));
  }
  const most = typeof config.collapse === 'number' ? config.collapse : 0;
  return rowListCard(
    context,
    config.title,
    batteries.slice(0, most || undefined).map((each) => batteryRow(context, each)),
  );
});

/** The card lists an entity that the server lacks as unknown. */
function lost(entityId: string): EntityState {
  return { entityId, state: 'unknown', attributes: {}, lastChanged: '', lastUpdated: '' };
}
