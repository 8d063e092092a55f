import type { EntityState } from '@/home-assistant/entity';
import { groupBy } from '@/libraries/es-toolkit';
import { lookUp } from '@/look-up';
import { remembered } from '@/remembered';
import type { Home } from '@/snapshot/home';
import { catalogue, listedFrom, type Listed } from '@/snapshot/resources/catalogue';
import { areaRegistry, deviceRegistry } from '@/snapshot/resources/registries';

// A list is chosen from the catalogue, which is kept. Only the chosen entities' states are then fetched.

export type { Listed };

export interface Item extends Listed {
  entity: EntityState;
}

export interface Rule {
  (listed: Listed): boolean;
  /** The only one that it takes, which spares a pass over all the others. */
  domain?: string;
}

const NONE: never[] = [];
/** The registry entries of a longer list would take more bytes than all the rest of a refresh. */
const MOST_DESCRIBED = 100;

/** Hidden or not, in the server's order. */
export function everyListed(home: Home): Listed[] {
  return home.read(catalogue) ?? NONE;
}

const domainIndexes = new WeakMap<Listed[], Record<string, Listed[]>>();

/** Hidden or not. */
export function inDomain(home: Home, domain: string): Listed[] {
  const all = everyListed(home);
  const index = remembered(domainIndexes, all, () => groupBy(all, (each) => each.domain));
  return lookUp(index, domain) ?? NONE;
}

const selections = new WeakMap<Listed[], WeakMap<Rule, Listed[]>>();

/** As `select` gives them from the whole home, without the hidden ones. A rule is tried once on a catalogue. */
export function listedBy(home: Home, rules: Rule[]): Listed[] {
  const taken = rules.flatMap((rule) => {
    const candidates = rule.domain ? inDomain(home, rule.domain) : everyListed(home);
    const byRule = remembered(selections, candidates, () => new WeakMap());
    return remembered(byRule, rule, () => candidates.filter(rule));
  });
  return [...new Set(taken)].filter(({ hidden }) => !hidden);
}

const areaIndexes = new WeakMap<Listed[], WeakMap<object, Record<string, Listed[]>>>();

/** Without the hidden ones. Without an id, those in no area. */
export function inArea(home: Home, areaId: string | undefined): Listed[] {
  const [all, devices = NONE] = [everyListed(home), home.read(deviceRegistry)];
  const byDevices = remembered(areaIndexes, all, () => new WeakMap());
  const index = remembered(byDevices, devices, () => {
    const own = new Map<string | undefined, string | undefined>(
      devices.map((each) => [each.id, each.areaId]),
    );
    const areaIds = new Map(own);
    for (const { id, areaId, parentId } of devices) if (!areaId) areaIds.set(id, own.get(parentId));
    const shown = all.filter((each) => !each.hidden);
    return groupBy(shown, (each) => each.areaId ?? (each.deviceId && areaIds.get(each.deviceId)) ?? '');
  });
  if (areaId !== undefined) return lookUp(index, areaId) ?? NONE;
  // An area that has been deleted since leaves its entities in none.
  const present = new Set(home.read(areaRegistry)?.map(({ id }) => id));
  const strays = Object.entries(index).flatMap(([id, members]) => (id && !present.has(id) ? members : NONE));
  return (index[''] ?? []).concat(strays);
}

/** Those that no longer exist are left out. */
export function withStates(home: Home, listed: Listed[]): Item[] {
  return listed.flatMap((each) => {
    const entity = home.bareState(each.id);
    return entity ? { ...each, entity } : NONE;
  });
}

/** For a card that shows whichever of them pass a test. Of a short list, each is ready to be shown at once. */
export function statesOf(home: Home, listed: Listed[]): EntityState[] {
  const read = listed.length > MOST_DESCRIBED ? home.bareState : home.state;
  return listed.map(({ id }) => read(id)).filter((entity) => entity !== undefined);
}

/** For trying a test of states on the catalogue: it has the id and the device class, and nothing else. */
export function outlineOf({ id, deviceClass }: Listed): EntityState {
  return {
    entityId: id,
    state: '',
    attributes: { device_class: deviceClass },
    lastChanged: '',
    lastUpdated: '',
  };
}

/** Hidden or not, since a config names them. Those that do not exist are left out. */
export function namedItems(home: Home, entityIds: (string | undefined)[] = []): Item[] {
  return entityIds.flatMap((entityId) => {
    const entity = entityId ? home.state(entityId) : undefined;
    return entity ? { ...listedFrom(entity, home.display(entity.entityId)), entity } : [];
  });
}

/** Domains and device classes are separated by spaces. The class `none` takes an entity without one. */
export function ofKind(domains: string, deviceClasses?: string, further?: Rule): Rule {
  const [inDomains, inClasses] = [new Set(domains.split(' ')), new Set(deviceClasses?.split(' '))];
  const rule: Rule = (each) =>
    (!deviceClasses || inClasses.has(each.deviceClass ?? 'none')) &&
    inDomains.has(each.domain) &&
    (!further || further(each));
  rule.domain = inDomains.size === 1 ? domains : undefined;
  return rule;
}

/** Neither a device's setting nor a diagnostic. */
export const isPrimary: Rule = ({ category }) => !category;

export function primary(domains: string, deviceClasses?: string): Rule {
  return ofKind(domains, deviceClasses, isPrimary);
}

/** What the first rule takes, then what the second adds, and so on. */
export function select<Each extends Listed>(items: Each[], rules: Rule[]): Each[] {
  return [...new Set(rules.flatMap((rule) => items.filter(rule)))];
}
