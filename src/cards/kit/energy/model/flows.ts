import { sum } from '@/libraries/d3-array';
import type { Consumer, Supplier } from '@/snapshot/resources/energy';

export const SUPPLIERS: Supplier[] = ['solar', 'battery', 'grid'];

export type Route = [Supplier, Consumer];

/** What the meters say of one hour or one moment. */
export interface Metered {
  given: Record<Supplier, number>;
  taken: Record<'grid' | 'battery', number>;
  /** From a meter on the home itself. */
  used?: number;
  /** Amounts whose way is measured. They are part of `given` and `taken`. */
  routed?: [Route, number][];
}

export interface Flows extends Pick<Metered, 'given' | 'taken'> {
  /** Negative where the meters disagree. */
  used: number;
  sent(from: Supplier, to: Consumer): number;
}

/** Meters do not say where energy went, so Home Assistant serves the routes in this order. */
const PRECEDENCE: Route[] = [
  ['solar', 'battery'],
  ['solar', 'grid'],
  ['battery', 'grid'],
  ['grid', 'battery'],
  ['solar', 'home'],
  ['battery', 'home'],
  ['grid', 'home'],
];

const atLeastZero = (amount: number): number => Math.max(0, amount);

export function flowsOf({ given, taken, routed = [], used: measured }: Metered): Flows {
  const spare = {
    grid: atLeastZero(given.grid),
    solar: atLeastZero(given.solar),
    battery: atLeastZero(given.battery),
  };
  const stored = { grid: atLeastZero(taken.grid), battery: atLeastZero(taken.battery) };
  const net = sum(Object.values(spare)) - sum(Object.values(stored));
  const wanted = { ...stored, home: atLeastZero(net) };
  const amounts: Record<string, number> = {};
  const sent = (from: Supplier, to: Consumer): number => amounts[from + to] ?? 0;

  function send([from, to]: Route, amount: number): void {
    amounts[from + to] = sent(from, to) + amount;
    spare[from] = atLeastZero(spare[from] - amount);
    wanted[to] = atLeastZero(wanted[to] - amount);
  }

  for (const [route, amount] of routed) send(route, atLeastZero(amount));
  // An import beyond all that the home used can only have charged the battery.
  send(['grid', 'battery'], atLeastZero(Math.min(wanted.battery, spare.grid - wanted.home)));
  for (const [from, to] of PRECEDENCE) send([from, to], Math.min(spare[from], wanted[to]));
  return { given, taken, used: measured === undefined ? net : atLeastZero(measured), sent };
}

export function totalFlows(hours: Flows[]): Flows {
  const given = (from: Supplier): number => sum(hours, (hour) => hour.given[from]);
  const taken = (to: 'grid' | 'battery'): number => sum(hours, (hour) => hour.taken[to]);
  return {
    given: { grid: given('grid'), solar: given('solar'), battery: given('battery') },
    taken: { grid: taken('grid'), battery: taken('battery') },
    used: sum(hours, (hour) => hour.used),
    sent: (from, to) => sum(hours, (hour) => hour.sent(from, to)),
  };
}

/** The share of solar energy that the home used, also by way of a battery, which gives its newest charge first. */
export function solarShareUsed(hours: Flows[], hasBattery: boolean): number | undefined {
  const day = totalFlows(hours);
  if (!day.given.solar) return undefined;
  if (!hasBattery) return day.sent('solar', 'home') / day.given.solar;
  const ended = { home: day.sent('solar', 'home'), grid: day.sent('solar', 'grid') };
  const charges: { from: Supplier; left: number }[] = [];
  for (const hour of hours) {
    for (const from of ['grid', 'solar'] as const)
      charges.unshift({ from, left: hour.sent(from, 'battery') });
    for (const to of ['home', 'grid'] as const) {
      let due = hour.sent('battery', to);
      for (const charge of charges) {
        const drawn = Math.min(due, charge.left);
        charge.left -= drawn;
        due -= drawn;
        if (charge.from === 'solar') ended[to] += drawn;
      }
    }
  }
  return ended.home + ended.grid > 0 ? ended.home / (ended.home + ended.grid) : undefined;
}
