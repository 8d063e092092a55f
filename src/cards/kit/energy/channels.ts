import type { Environment } from '@/entities/environment';
import { groups } from '@/libraries/d3-array';
import type { Bar } from '@/scene/chart/chart';
import type { Color } from '@/scene/nodes';
import type { Meter, SourceType } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';
import { statisticName } from '../series/statistic-name';
import { sourceColor } from './colors';
import { metersOf, utilityOf, type EnergyDay } from './model/energy-day';
import { sumBars } from './model/sum-bars';

/** One direction of one source: a row of the table, or a layer of a chart. */
export interface Channel {
  name: string;
  color: Color;
  takes: boolean;
  /** Several only for a battery that is metered by direction. */
  meters: Meter[];
  bars: Bar[];
}

/** A source that both gives and takes has one name for two channels, so a word tells them apart. */
function channelName(env: Environment, meter: Meter, siblings: Meter[]): string {
  const { id, type, takes, route } = meter;
  if (type === 'home')
    return meter.name ?? env.home.read(serverConfig)?.locationName ?? statisticName(env, id);
  const name = meter.name ?? (route && statisticName(env, siblings[0]?.id ?? id));
  if (!name) return statisticName(env, id);
  const isTwoWay = (type === 'battery' || type === 'grid') && siblings.some((each) => each.takes !== takes);
  return isTwoWay ? env.locale.t(`energy.${takes ? 'taken' : 'given'}.${type}`, { name }) : name;
}

export function channelsOf(env: Environment, day: EnergyDay, type: SourceType): Channel[] {
  const all = metersOf(day.setup, type);
  const counts = { giving: 0, taking: 0 };
  return groups(all, ({ id, route, source, takes }) => (route ? `${source}/${takes}` : id)).map(
    ([, meters]) => {
      const first = meters[0] as Meter;
      const { takes, source } = first;
      return {
        name: channelName(
          env,
          first,
          all.filter((meter) => meter.source === source),
        ),
        color: sourceColor(env.theme, type, takes, counts[takes ? 'taking' : 'giving']++),
        takes,
        meters,
        bars: sumBars(meters.flatMap(({ id }) => day.hours(id, utilityOf(type)))),
      };
    },
  );
}
