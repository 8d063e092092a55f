import { domainOf, type EntityDisplay, type EntityState } from '@/home-assistant/entity';
import { group } from '@/libraries/d3-array';
import { remembered } from '@/remembered';
import type { Home } from '@/snapshot/home';
import { areaRegistry, deviceRegistry, type Area, type Device } from '@/snapshot/resources/registries';
import { deviceClassOf } from './domains';
import { areaWith, deviceWith } from './place';

/** An entity with all that generated lists sort it by. */
export interface Item {
  id: string;
  domain: string;
  /** `none` for an entity without one. */
  deviceClass: string;
  entity: EntityState;
  display?: EntityDisplay;
  device?: Device;
  area?: Area;
}

/** Every entity that is not hidden, in the server's order. */
export interface Inventory {
  items: Item[];
  areas: Area[];
  /** Without an id, those in no area. */
  inArea(areaId: string | undefined): Item[];
  /** As `select` gives them. A summary asks several times for one picture, so pass the same list. */
  selected(rules: Rule[]): Item[];
}

const inventories = new WeakMap<EntityState[], Inventory>();

/** Made once for each reading of a snapshot, however many cards ask. */
export function inventoryOf(home: Home): Inventory {
  const states = home.allStates();
  const known = inventories.get(states);
  if (known) return known;
  // Declared before any entity is known, so that they come in the same round trip.
  home.read(deviceRegistry);
  const areas = home.read(areaRegistry) ?? [];
  const items = states.map((entity) => itemOf(home, entity)).filter(({ display }) => !display?.hidden);
  const byArea = group(items, ({ area }) => area?.id);
  const selections = new Map<Rule[], Item[]>();
  const inventory: Inventory = {
    items,
    areas,
    inArea: (areaId) => byArea.get(areaId) ?? [],
    selected: (rules) => remembered(selections, rules, () => select(items, rules)),
  };
  inventories.set(states, inventory);
  return inventory;
}

function itemOf(home: Home, entity: EntityState): Item {
  const id = entity.entityId;
  const display = home.display(id);
  const device = deviceWith(home, display);
  return {
    id,
    domain: domainOf(id),
    deviceClass: deviceClassOf(entity) || 'none',
    entity,
    display,
    device,
    area: areaWith(home, display, device),
  };
}

/** Hidden or not, since a config names them. Those that do not exist are left out. */
export function namedItems(home: Home, entityIds: (string | undefined)[] = []): Item[] {
  return entityIds.flatMap((entityId) => {
    const entity = entityId ? home.state(entityId) : undefined;
    return entity ? itemOf(home, entity) : [];
  });
}

export type Rule = (item: Item) => boolean;

/** Domains and device classes are separated by spaces. */
export function ofKind(domains: string, deviceClasses?: string): Rule {
  const [inDomains, inClasses] = [new Set(domains.split(' ')), new Set(deviceClasses?.split(' '))];
  return ({ domain, deviceClass }) => inDomains.has(domain) && (!deviceClasses || inClasses.has(deviceClass));
}

/** Neither a device's setting nor a diagnostic. */
export const isPrimary: Rule = ({ display }) => !display?.category;

export function primary(domains: string, deviceClasses?: string): Rule {
  const isOfKind = ofKind(domains, deviceClasses);
  return (item) => isOfKind(item) && isPrimary(item);
}

/** What the first rule takes, then what the second adds, and so on. */
export function select(items: Item[], rules: Rule[]): Item[] {
  return [...new Set(rules.flatMap((rule) => items.filter(rule)))];
}
