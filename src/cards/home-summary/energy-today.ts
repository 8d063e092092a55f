import { sum } from 'd3-array';
import { quantity } from '@/entities/quantity';
import type { Surroundings } from '@/entities/surroundings';
import { formatNumber } from '@/i18n/format';
import { electricityMeters } from '@/snapshot/resources/electricity-meters';
import { statistics, type StatisticsQuery } from '@/snapshot/resources/statistics';
import { calendarRange } from '../series/calendar-range';

/** All the electricity that came in since midnight and did not go out again. */
export function energyUsedToday(s: Surroundings): string | undefined {
  const meters = s.home.read(electricityMeters);
  if (!meters) return undefined;
  const range = calendarRange(s, 'day');
  const query: StatisticsQuery = { range, period: 'hour', types: ['change'], units: { energy: 'kWh' } };
  const [incoming = [], outgoing = []] = [meters.incoming, meters.outgoing].map((ids) =>
    ids.map((id) => {
      const hours = s.home.read(statistics(id, query));
      // After midnight the stored hours are yesterday's until the next refresh.
      return (
        hours &&
        sum(hours.values.change ?? [], (kWh, at) => ((hours.starts[at] ?? 0) >= range.start ? kWh : 0))
      );
    }),
  );
  if ([...incoming, ...outgoing].includes(undefined)) return undefined;
  const kWh = sum(incoming) - sum(outgoing);
  const [amount, unit] = Math.abs(kWh) < 1 ? [kWh * 1000, 'Wh'] : [kWh, 'kWh'];
  const maximumFractionDigits = Math.abs(amount) < 10 ? 2 : Math.abs(amount) < 100 ? 1 : 0;
  return quantity(s.locale, formatNumber(s.locale, amount, { maximumFractionDigits }), unit).text;
}
