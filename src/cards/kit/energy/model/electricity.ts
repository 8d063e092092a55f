import type { Environment } from '@/entities/environment';
import { sum } from '@/libraries/d3-array';
import type { Bar, TimeSpan } from '@/scene/chart/chart';
import { carbonSensors, fossilEnergy, type SourceType, type Supplier } from '@/snapshot/resources/energy';
import { isRecorded, metersOf, utilityOf, type EnergyDay } from './energy-day';
import { flowsOf, SUPPLIERS, type Flows, type Route } from './flows';
import { addsUpWithout } from './rates';
import { sumBars } from './sum-bars';

export type HourFlows = Flows & TimeSpan;

/** Where electricity came from and went, for each recorded hour. */
export function hourlyFlows(day: EnergyDay): HourFlows[] {
  const meters = day.setup.meters
    .filter(({ type }) => utilityOf(type) === 'electricity')
    .map((meter) => ({ ...meter, hours: day.hours(meter.id) }));
  return sumBars(meters.flatMap(({ hours }) => hours)).map(({ start, end }) => {
    const counted = meters.map(({ hours, ...meter }) => ({
      ...meter,
      amount: hours.find((hour) => hour.start === start)?.value,
    }));
    const of = (type: SourceType, takes: boolean): number =>
      sum(counted, (meter) => (meter.type === type && meter.takes === takes ? meter.amount : 0));
    const flows = flowsOf({
      given: { grid: of('grid', false), solar: of('solar', false), battery: of('battery', false) },
      taken: { grid: of('grid', true), battery: of('battery', true) },
      used: counted.find(({ type }) => type === 'home')?.amount,
      routed: counted.flatMap(({ route, amount = 0 }): [Route, number][] => (route ? [[route, amount]] : [])),
    });
    return { ...flows, start, end };
  });
}

/** The sources that the home has, and of which the day has no record. */
export function unrecordedSuppliers(day: EnergyDay): Supplier[] {
  return SUPPLIERS.filter((type) => !isRecorded(day, metersOf(day.setup, type)));
}

/** Whether the day's records tell what the home has used. */
export function isUseKnown(env: Environment, day: EnergyDay): boolean {
  return addsUpWithout(env, unrecordedSuppliers(day));
}

export function flowBars(hours: HourFlows[], amount: (hour: Flows) => number): Bar[] {
  return hours.map((hour) => ({ start: hour.start, end: hour.end, value: amount(hour) }));
}

/** The kWh of the day's import that came from fossil plants. Undefined without Electricity Maps. */
export function fossilImport({ home }: Environment, day: EnergyDay): number | undefined {
  const sensor = home
    .read(carbonSensors)
    ?.find((entityId) => home.state(entityId)?.attributes.unit_of_measurement === '%');
  const imports = metersOf(day.setup, 'grid', false).map(({ id }) => id);
  const hours = sensor && imports.length > 0 && home.read(fossilEnergy(imports, sensor, day.range));
  if (!hours) return undefined;
  return sum(Object.entries(hours), ([time, kWh]) => (Date.parse(time) >= day.range.start ? kWh : 0));
}
