import type { Environment } from '@/entities/environment';
import { sum } from '@/libraries/d3-array';
import type { Bar } from '@/scene/chart/chart';
import type { Resource } from '@/snapshot/resource';
import type { EnergySetup, Meter, SourceType, Utility } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';
import { statistics, type StatisticsQuery } from '@/snapshot/resources/statistics';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';
import type { ClosedRange } from '@/time';
import { shownDay } from '../../series/calendar-range';
import { statisticBars } from '../../series/statistic-buckets';

/** One day of a server's energy statistics. Whatever is not fetched yet reads as empty, and is noted. */
export interface EnergyDay {
  setup: EnergySetup;
  range: ClosedRange;
  unit(utility: Utility): string;
  /** What a statistic counted in each hour that has been recorded, in its utility's unit. */
  hours(statisticId: string, utility?: Utility): Bar[];
  /** Mean kW, by five minutes. */
  power(statisticId: string): Bar[];
  need<T>(resource: Resource<T>): T | undefined;
  needed: Resource<unknown>[];
  lacking: Resource<unknown>[];
}

const VOLUMES = ['L', 'gal', 'ft³', 'm³', 'CCF', 'MCF'];
const USUAL_VOLUMES = { gas: ['m³', 'ft³'], water: ['L', 'gal'] } as const;

export function utilityOf(type: SourceType): Utility {
  return type === 'gas' || type === 'water' ? type : 'electricity';
}

export function metersOf({ meters }: EnergySetup, type: SourceType, takes?: boolean): Meter[] {
  return meters.filter((meter) => meter.type === type && (takes === undefined || meter.takes === takes));
}

export function total(bars: Bar[]): number {
  return sum(bars, (bar) => bar.value);
}

export function meterTotal(day: EnergyDay, meters: Meter[]): number {
  return sum(meters, ({ id, type }) => total(day.hours(id, utilityOf(type))));
}

/** False if the day has no hour of any of them, which is no total of zero. */
export function isRecorded(day: EnergyDay, meters: Meter[]): boolean {
  return meters.length === 0 || meters.some(({ id, type }) => day.hours(id, utilityOf(type)).length > 0);
}

/** What the meters cost less what they earned. Undefined if no price of any is recorded. */
export function netCost(day: EnergyDay, meters: Meter[]): number | undefined {
  const costs = meters.flatMap(({ cost, takes }) =>
    cost && day.hours(cost).length > 0 ? total(day.hours(cost)) * (takes ? -1 : 1) : [],
  );
  return costs.length > 0 ? sum(costs) : undefined;
}

export function energyDay(
  env: Environment,
  setup: EnergySetup,
  range: ClosedRange = shownDay(env),
): EnergyDay {
  const needed: Resource<unknown>[] = [];
  const lacking: Resource<unknown>[] = [];

  function need<T>(resource: Resource<T>): T | undefined {
    const value = env.home.read(resource);
    needed.push(resource);
    if (value === undefined) lacking.push(resource);
    return value;
  }

  /** The meters' own unit if they agree on one, else that of the server's unit system. */
  function measure(utility: Utility): [unitClass: string, unit: string] | undefined {
    if (utility === 'electricity') return ['energy', 'kWh'];
    const counted = [...metersOf(setup, utility), ...(utility === 'gas' ? setup.devices.gas : [])];
    const metadata = counted.map(({ id }) => need(statisticMetadata(id)));
    const server = need(serverConfig);
    if (!server || metadata.includes(undefined)) return undefined;
    const units = [...new Set(metadata.map((each) => each?.unit))];
    const shared = units.length === 1 ? units[0] : undefined;
    if (metadata.find(Boolean)?.unitClass === 'energy') return ['energy', shared ?? 'kWh'];
    const usual = USUAL_VOLUMES[utility][server.unitSystem.length === 'km' ? 0 : 1];
    return ['volume', shared && VOLUMES.includes(shared) ? shared : usual];
  }

  function bars(statisticId: string, query: Omit<StatisticsQuery, 'range'>): Bar[] {
    const stored = need(statistics(statisticId, { ...query, range }));
    // Until the next refresh, what is stored may be the day before.
    return (stored ? statisticBars(stored, query.types[0] ?? 'change') : []).filter(
      ({ start }) => start >= range.start && start < range.end,
    );
  }

  return {
    setup,
    range,
    need,
    needed,
    lacking,
    unit: (utility) => measure(utility)?.[1] ?? '',
    hours(statisticId, utility = 'electricity') {
      const [unitClass, unit] = measure(utility) ?? [];
      if (!unitClass || !unit) return [];
      return bars(statisticId, { period: 'hour', types: ['change'], units: { [unitClass]: unit } });
    },
    power: (statisticId) => bars(statisticId, { period: '5minute', types: ['mean'], units: { power: 'kW' } }),
  };
}
