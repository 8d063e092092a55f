import type { Environment } from '@/entities/environment';
import { isNumeric } from '@/entities/quantity';
import { textAttribute } from '@/home-assistant/entity';
import { sum } from '@/libraries/d3-array';
import { lookUp } from '@/look-up';
import type { EnergySetup, RateSensor, SourceType } from '@/snapshot/resources/energy';
import { flowsOf, SUPPLIERS, type Flows } from './flows';

export const WATTS: Record<string, number> = { mW: 1e-3, W: 1, kW: 1e3, MW: 1e6, GW: 1e9, TW: 1e12 };
const GALLON = 3.785411784;
const LITRES: Record<string, number> = { mL: 1e-3, L: 1, gal: GALLON, 'ft³': 28.316846592, 'm³': 1e3 };
const MINUTES: Record<string, number> = { s: 1 / 60, min: 1, h: 60, d: 1440 };

export function numberOf({ home }: Environment, entityId: string): number | undefined {
  const state = home.state(entityId)?.state ?? '';
  return isNumeric(state) ? Number(state) : undefined;
}

export function unitOf({ home }: Environment, entityId: string): string {
  const entity = home.state(entityId);
  return (entity && textAttribute(entity, 'unit_of_measurement')) ?? '';
}

export function wattsOf(env: Environment, entityId: string): number | undefined {
  const value = numberOf(env, entityId);
  return value && value * (lookUp(WATTS, unitOf(env, entityId)) ?? 1);
}

export function ratesOf({ rates }: EnergySetup, type: SourceType): RateSensor[] {
  return rates.filter((rate) => rate.type === type);
}

/** Whether what the home uses can be told without these sources. Many inverters go offline for the night. */
export function addsUpWithout({ home }: Environment, unknown: SourceType[]): boolean {
  return unknown.every((type) => type === 'solar' && home.state('sun.sun')?.state === 'below_horizon');
}

/** Undefined unless each has a number. */
export function sumOfAll(readings: (number | undefined)[]): number | undefined {
  return readings.length > 0 && !readings.includes(undefined) ? sum(readings) : undefined;
}

/** What the home draws at present, in watts. Undefined while a sensor that it rests on has no number. */
export function presentUse(env: Environment, setup: EnergySetup): number | undefined {
  const [measured] = ratesOf(setup, 'home').map(({ id }) => wattsOf(env, id));
  const used = measured ?? presentFlows(env, setup)?.used;
  return used && Math.max(0, used);
}

/** Where power comes from and goes at present, in watts. Undefined while that cannot be told. */
export function presentFlows(env: Environment, setup: EnergySetup): Flows | undefined {
  const readings = (type: SourceType): (number | undefined)[] =>
    ratesOf(setup, type).map(({ id }) => wattsOf(env, id));
  const unknown = SUPPLIERS.filter((type) => readings(type).includes(undefined));
  if (!addsUpWithout(env, unknown)) return undefined;
  const watts = (type: SourceType, sign: number): number =>
    sum(readings(type), (reading = 0) => Math.max(0, sign * reading));
  return flowsOf({
    given: { grid: watts('grid', 1), solar: watts('solar', 1), battery: watts('battery', 1) },
    taken: { grid: watts('grid', -1), battery: watts('battery', -1) },
    used: readings('home')[0],
  });
}

function litresPerMinute(unit: string): number {
  const [volume = '', time = ''] = unit.split('/');
  return (lookUp(LITRES, volume) ?? NaN) / (lookUp(MINUTES, time) ?? NaN);
}

/** The present flow through a utility's sensors, all in the unit of the first. */
export function flowRates(
  env: Environment,
  setup: EnergySetup,
  utility: 'gas' | 'water',
): { unit: string; of(entityId: string): number | undefined } {
  const sensors = [
    ...ratesOf(setup, utility).map(({ id }) => id),
    ...setup.devices[utility].flatMap(({ rate }) => rate ?? []),
  ];
  const unit = sensors.map((id) => unitOf(env, id)).find(Boolean) ?? '';
  const factor = (entityId: string): number =>
    litresPerMinute(unitOf(env, entityId)) / litresPerMinute(unit) || 1;
  function of(entityId: string): number | undefined {
    const rate = numberOf(env, entityId);
    return rate && Math.max(0, rate) * factor(entityId);
  }
  return { unit, of };
}
