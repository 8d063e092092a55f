import type { RawConfig } from '@/cards/core/card';
import type { Options } from '@/cards/core/declared-options';
import { flagField, listField, numberField, optional, textField } from '@/cards/core/fields';
import { attributeAt } from '@/cards/custom/shared/entity-lists';
import type { Environment } from '@/entities/environment';
import { friendlyName } from '@/entities/name';
import { areaOf, deviceOf } from '@/entities/place';
import { domainOf, isEntityId, type EntityState } from '@/home-assistant/entity';
import { collatorOf } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

export const SORT_OPTIONS: Options = {
  followed: 'method attribute reverse ignore_case ip first count',
  choices: { numeric: 'true false off nan_first nan_last' },
  // `label` and `separator` are read only for a section.
  unsupported: 'divider section',
};

const textOrFlag = optional(v.union([v.string(), v.boolean()]));
const level = v.object({
  method: textField,
  attribute: textField,
  reverse: flagField,
  ignore_case: flagField,
  numeric: textOrFlag,
  ip: flagField,
  first: numberField,
  count: numberField,
});

/** Later levels order what the earlier ones leave equal. */
export const sortField = listField(level);

export type Sort = v.InferOutput<typeof level>;
type Key = string | number | undefined;

const moment = (time: unknown): Key => Date.parse(String(time)) || undefined;

const METHODS: Record<string, (entity: EntityState, env: Environment, sort: Sort) => unknown> = {
  domain: ({ entityId }) => domainOf(entityId),
  entity_id: ({ entityId }) => entityId,
  name: friendlyName,
  friendly_name: friendlyName,
  state: ({ state }) => state,
  device: ({ entityId }, { home }) => deviceOf(home, entityId)?.name,
  area: ({ entityId }, { home }) => areaOf(home, entityId)?.name,
  attribute: (entity, _, { attribute = '' }) => attributeAt(entity, attribute),
  last_changed: ({ lastChanged }) => moment(lastChanged),
  last_updated: ({ lastUpdated }) => moment(lastUpdated),
  last_triggered: ({ attributes }) => moment(attributes.last_triggered),
};

function keyOf({ entity: id, name }: RawConfig, sort: Sort, env: Environment): Key {
  const method = lookUp(METHODS, sort.method);
  const entity = method && isEntityId(id) ? env.home.state(id) : undefined;
  const value =
    (sort.method === 'name' && v.parse(textField, name)) || (entity && method?.(entity, env, sort));
  if (value == null || (typeof value === 'number' && sort.method !== 'attribute')) return value ?? undefined;
  const words = String(value);
  if (sort.numeric && !/^(off|false)$/.test(String(sort.numeric)))
    return Number.isNaN(parseFloat(words)) ? undefined : parseFloat(words);
  if (sort.ip) return words.replace(/\d+/g, (part) => part.padStart(3, '0'));
  return sort.ignore_case ? words.toLowerCase() : words;
}

const PLACE_OF_GAPS: Record<string, number> = { nan_first: -1, nan_last: 1 };

/** Unless the sort gives them a place, entries without a value come last, or first in reverse. */
export function sorted(entries: RawConfig[], sorts: Sort[], env: Environment): RawConfig[] {
  if (!sorts.some(({ method }) => method === 'none' || lookUp(METHODS, method)))
    return sorts.some(({ reverse }) => reverse) ? [...entries].reverse() : entries;
  const collator = collatorOf(env.locale);
  function compare(one: Key, other: Key, { reverse, numeric }: Sort): number {
    const direction = reverse ? -1 : 1;
    if (one === undefined || other === undefined)
      return (
        (lookUp(PLACE_OF_GAPS, String(numeric)) ?? direction) *
        (Number(one === undefined) - Number(other === undefined))
      );
    return direction * (typeof one === 'number' ? one - Number(other) : collator.compare(one, String(other)));
  }
  return entries
    .map((entry) => ({ entry, keys: sorts.map((sort) => keyOf(entry, sort, env)) }))
    .sort((one, other) =>
      sorts.reduce((order, sort, at) => order || compare(one.keys[at], other.keys[at], sort), 0),
    )
    .map(({ entry }) => entry);
}

/** Only entities count. */
export function paged(entries: RawConfig[], [sort]: Sort[]): RawConfig[] {
  if (!sort?.first && !sort?.count) return entries;
  const starts = entries.flatMap(({ entity }, at) => (entity ? at : []));
  const first = sort.first ?? 0;
  return entries.slice(starts[first] ?? Infinity, starts[first + (sort.count ?? Infinity)]);
}
