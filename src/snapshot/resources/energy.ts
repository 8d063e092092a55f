import * as v from '@/libraries/valibot';
import { DAY, isoTime, type ClosedRange } from '@/time';
import type { Resource } from '../resource';

export type Utility = 'electricity' | 'gas' | 'water';
export type Supplier = 'grid' | 'solar' | 'battery';
export type Consumer = 'grid' | 'battery' | 'home';
export type SourceType = Supplier | 'home' | 'gas' | 'water';

/** A statistic that counts what a source gives to the house, or takes from it. */
export interface Meter {
  id: string;
  type: SourceType;
  takes: boolean;
  /** The same for all meters of one source. */
  source: number;
  /** The owner's name for the source. */
  name?: string;
  /** The statistic of what it costs, or earns if it takes. */
  cost?: string;
  /** For a battery that is metered by direction. */
  route?: [Supplier, Consumer];
  /** The config entries that forecast a solar source. */
  forecasts?: string[];
}

/** An entity with a source's present power or flow, negative while the source takes. */
export interface RateSensor {
  id: string;
  type: SourceType;
  name?: string;
}

export interface EnergyDevice {
  id: string;
  rate?: string;
  name?: string;
  /** The device whose meter also counts this one. */
  parent?: string;
}

/** The server's energy settings, in one shape for all releases. */
export interface EnergySetup {
  meters: Meter[];
  rates: RateSensor[];
  batteryLevels: string[];
  devices: Record<Utility, EnergyDevice[]>;
}

const id = v.mapped(v.nullish(v.string()), (value) => value || undefined);
const listOf = <T>(item: v.Schema<T>): v.Schema<T[]> =>
  v.mapped(v.nullish(v.array(item)), (list) => list ?? []);

const connection = v.object({
  stat_energy_from: id,
  stat_energy_to: id,
  stat_cost: id,
  stat_compensation: id,
  stat_rate: id,
});
const source = v.object({
  ...connection.entries,
  type: v.string(),
  name: id,
  stat_soc: id,
  stat_energy_from_grid: id,
  stat_energy_from_solar: id,
  stat_energy_to_home: id,
  stat_energy_to_grid: id,
  config_entry_solar_forecast: listOf(v.string()),
  // Servers from before 2026.3 list a grid's sensors here.
  flow_from: listOf(connection),
  flow_to: listOf(connection),
  power: listOf(connection),
});
const devices = listOf(
  v.mapped(
    v.object({ stat_consumption: v.string(), stat_rate: id, name: id, included_in_stat: id }),
    ({ stat_consumption, stat_rate, name, included_in_stat }) => ({
      id: stat_consumption,
      rate: stat_rate,
      name,
      parent: included_in_stat,
    }),
  ),
);
const preferences = v.object({
  energy_sources: listOf(source),
  device_consumption: devices,
  device_consumption_gas: devices,
  device_consumption_water: devices,
});
const info = v.object({ cost_sensors: v.record(v.string(), v.string()) });

type Source = v.InferOutput<typeof source> & { type: SourceType };

const SOURCE_TYPES: string[] = ['grid', 'solar', 'battery', 'home', 'gas', 'water'] satisfies SourceType[];
const BATTERY_ROUTES = [
  ['stat_energy_to_home', 'battery', 'home'],
  ['stat_energy_to_grid', 'battery', 'grid'],
  ['stat_energy_from_grid', 'grid', 'battery'],
  ['stat_energy_from_solar', 'solar', 'battery'],
] as const;

function metersOf(each: Source, place: number, costSensors: Record<string, string>): Meter[] {
  const { type, name, config_entry_solar_forecast: forecasts } = each;
  const meter = (statistic: string | undefined, takes: boolean, more: Partial<Meter>): Meter[] =>
    statistic
      ? [
          {
            id: statistic,
            type,
            name,
            takes,
            source: place,
            ...more,
            cost: more.cost ?? costSensors[statistic],
          },
        ]
      : [];
  const directed = BATTERY_ROUTES.flatMap(([key, from, to]) =>
    meter(each[key], to === 'battery', { route: [from, to] }),
  );
  if (directed.length > 0) return directed;
  return [each, ...each.flow_from, ...each.flow_to].flatMap((part) => [
    ...meter(part.stat_energy_from, false, { cost: part.stat_cost, forecasts }),
    ...meter(part.stat_energy_to, true, { cost: part.stat_compensation }),
  ]);
}

/** The server refuses with `not_found` until its energy page has been set up. */
export const energySetup: Resource<EnergySetup> = {
  key: 'energy-setup',
  request: ['energySetup'],
  async fetch({ session }) {
    const [prefs, { cost_sensors }] = await Promise.all([
      session.command({ type: 'energy/get_prefs' }, preferences),
      session.command({ type: 'energy/info' }, info),
    ]);
    const sources = prefs.energy_sources.filter((each): each is Source => SOURCE_TYPES.includes(each.type));
    return {
      meters: sources.flatMap((each, at) => metersOf(each, at, cost_sensors)),
      rates: sources.flatMap(({ type, name, ...each }) =>
        [each, ...each.power].flatMap(({ stat_rate }) => (stat_rate ? { id: stat_rate, type, name } : [])),
      ),
      batteryLevels: sources.flatMap((each) => each.stat_soc ?? []),
      devices: {
        electricity: prefs.device_consumption,
        gas: prefs.device_consumption_gas,
        water: prefs.device_consumption_water,
      },
    };
  },
};

export function importsFromGrid(setup: EnergySetup | undefined): boolean {
  return setup?.meters.some(({ type, takes }) => type === 'grid' && !takes) ?? false;
}

const displayList = v.object({ entities: v.array(v.object({ ei: v.string(), pl: v.string() })) });

/** The entities of the Electricity Maps integration. Finding them takes the whole registry. */
export const carbonSensors: Resource<string[]> = {
  key: 'energy-carbon-sensors',
  request: ['carbonSensors'],
  keep: { ms: DAY },
  async fetch({ session }) {
    const { entities } = await session.command(
      { type: 'config/entity_registry/list_for_display' },
      displayList,
    );
    return entities.filter(({ pl }) => pl === 'co2signal').map(({ ei }) => ei);
  },
};

/** Amounts by ISO time. */
export type TimedAmounts = Record<string, number>;
const timedAmounts = v.record(v.string(), v.number());

/** The kWh of each hour that these meters drew from fossil plants. */
export function fossilEnergy(
  meterIds: string[],
  shareSensor: string,
  range: ClosedRange,
): Resource<TimedAmounts> {
  const command = {
    type: 'energy/fossil_energy_consumption',
    start_time: isoTime(range.start),
    end_time: isoTime(range.end - 1),
    energy_statistic_ids: meterIds,
    co2_statistic_id: shareSensor,
    period: 'hour',
  };
  return {
    key: ['energy-fossil', range.name, shareSensor, ...meterIds].join('/'),
    request: ['fossilEnergy', meterIds, shareSensor, range],
    fetch: ({ session }) => session.command(command, timedAmounts),
  };
}

const forecastReply = v.record(v.string(), v.object({ wh_hours: timedAmounts }));

/** Wh, by config entry. */
export const solarForecasts: Resource<v.InferOutput<typeof forecastReply>> = {
  key: 'energy-solar-forecasts',
  request: ['solarForecasts'],
  late: true,
  fetch: ({ session }) => session.command({ type: 'energy/solar_forecast' }, forecastReply),
};
