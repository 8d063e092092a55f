import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { attributeAt, membersOf } from '@/cards/custom/shared/entity-lists';
import type { Environment } from '@/entities/environment';
import { areaOf, deviceOf, entryOf, floorOf } from '@/entities/place';
import { stateText } from '@/entities/state-text';
import { domainOf, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { labelRegistry } from '@/snapshot/resources/registries';
import { AGO, chosenValue, matcher } from './matcher';

export type EntityTest = (entity: EntityState) => boolean;
type Rule = (value: unknown, env: Environment) => EntityTest;

/** An entity passes if any of the values read from it matches. */
const reading =
  (read: (entity: EntityState, env: Environment) => unknown[]): Rule =>
  (value, env) => {
    const matches = matcher(value, env.now);
    return (entity) => read(entity, env).some((each) => each !== undefined && matches(each));
  };

const age =
  (read: (entity: EntityState) => unknown): Rule =>
  (value, env) =>
    reading((entity) => [read(entity)])(AGO.test(String(value)) ? value : `${String(value)}m ago`, env);

const idAndName = (entry: { id: string; name?: string } | undefined): unknown[] => [entry?.id, entry?.name];
const testsOf = (filters: unknown, env: Environment): EntityTest[] =>
  [filters].flat().flatMap((filter) => (isRecord(filter) ? filterTest(filter, env) : []));

/** A number after a key lets a mapping hold that key twice. */
const bareKey = (key: string): string => key.trim().split(' ')[0] ?? '';

const CONFIG_ENTRY_ID = /^([\dA-Z]{26}|[\da-f]{32})$/;

/** Those that need only the state come first, so that the registries are asked about few entities. */
const RULES: Record<string, Rule> = {
  domain: reading(({ entityId }) => [domainOf(entityId)]),
  entity_id: reading(({ entityId }) => [entityId]),
  state(value, env) {
    // A mapping compares with another entity, or in other ways of its own.
    const patterns = [value].flat();
    if (patterns.some(isRecord)) throw new LeftToServer();
    const tests = patterns.map((pattern) => reading(({ state }) => [state])(pattern, env));
    return (entity) => tests.every((test) => test(entity));
  },
  name: reading(({ attributes }) => [attributes.friendly_name]),
  attributes(value, env) {
    const tests = Object.entries(isRecord(value) ? value : {}).map(([key, pattern]) =>
      reading((entity) => [attributeAt(entity, bareKey(key))])(pattern, env),
    );
    return (entity) => tests.every((test) => test(entity));
  },
  last_changed: age((entity) => entity.lastChanged),
  last_updated: age((entity) => entity.lastUpdated),
  last_triggered: age((entity) => entity.attributes.last_triggered),
  group(value, env) {
    const members = new Set(membersOf(String(value), env));
    return ({ entityId }) => members.has(entityId);
  },
  not(value, env) {
    const tests = testsOf(value, env);
    return (entity) => !tests.some((test) => test(entity));
  },
  and(value, env) {
    const tests = testsOf(value, env);
    return (entity) => tests.every((test) => test(entity));
  },
  or(value, env) {
    const tests = testsOf(value, env);
    return (entity) => tests.some((test) => test(entity));
  },
  integration(value, env) {
    // The registry's short form does not tell an entity's config entry.
    if (CONFIG_ENTRY_ID.test(String(value))) throw new LeftToServer();
    return reading(({ entityId }, { home }) => [home.display(entityId)?.platform])(value, env);
  },
  entity_category: reading(({ entityId }, { home }) => {
    const display = home.display(entityId);
    return display ? [display.category ?? null] : [];
  }),
  // The registry's short form tells that an entity is hidden, and not by whom.
  hidden_by: reading(({ entityId }, { home }) =>
    home.display(entityId)?.hidden ? ['user', 'integration'] : [null],
  ),
  device: reading(({ entityId }, { home }) => {
    const device = deviceOf(home, entityId);
    return [...idAndName(device), device?.originalName];
  }),
  device_manufacturer: reading(({ entityId }, { home }) => [deviceOf(home, entityId)?.manufacturer]),
  device_model: reading(({ entityId }, { home }) => [deviceOf(home, entityId)?.model]),
  area: reading(({ entityId }, { home }) => idAndName(areaOf(home, entityId))),
  floor: reading(({ entityId }, { home }) => idAndName(floorOf(home, entityId))),
  level: reading(({ entityId }, { home }) => [floorOf(home, entityId)?.level]),
  label: reading(({ entityId }, { home }) =>
    [...(home.display(entityId)?.labels ?? []), ...(deviceOf(home, entityId)?.labels ?? [])].flatMap((id) => [
      id,
      entryOf(home, labelRegistry, id)?.name,
    ]),
  ),
  state_translated: reading((entity, env) => [stateText(env, entity)]),
};
const RULE_ORDER = Object.keys(RULES);
const NOT_RULES = ['options', 'rename', 'sort', 'type'];

/** The rules that read only what the catalogue and the registries tell. */
const SETTLED =
  'domain entity_id integration entity_category hidden_by device device_manufacturer device_model area floor level label'.split(
    ' ',
  );

/** The filter without its rules on states, which lets in at least as much. Undefined if that is everything. */
export function settledPart(filter: RawConfig): RawConfig | undefined {
  const rules = Object.entries(filter).flatMap(([key, given]): [string, unknown][] => {
    const [name, value] = [bareKey(key), chosenValue(given)];
    if (SETTLED.includes(name)) return [[key, value]];
    if (name === 'attributes' && isRecord(value) && 'device_class' in value)
      return [[key, { device_class: value.device_class }]];
    if (name !== 'and' && name !== 'or') return [];
    const parts = [value].flat().filter(isRecord).map(settledPart);
    return (name === 'and' ? parts.some(Boolean) : parts.every(Boolean)) ? [[key, parts]] : [];
  });
  return rules.length > 0 ? Object.fromEntries(rules) : undefined;
}

/** An entity passes a filter if it passes all of its rules. A filter without any passes nothing. */
export function filterTest(filter: RawConfig, env: Environment): EntityTest {
  const tests = Object.entries(filter)
    .map(([key, value]) => ({ name: bareKey(key), value: chosenValue(value) }))
    .filter(({ name }) => !NOT_RULES.includes(name))
    .sort((one, other) => RULE_ORDER.indexOf(one.name) - RULE_ORDER.indexOf(other.name))
    .map(({ name, value }) => {
      const rule = lookUp(RULES, name);
      if (!rule) throw new LeftToServer();
      return rule(value, env);
    });
  return (entity) => tests.length > 0 && tests.every((test) => test(entity));
}
