import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

export const SUMMARY_TYPES = ['change', 'max', 'mean', 'min'] as const;
export type SummaryType = (typeof SUMMARY_TYPES)[number];

/** In the server's words, and so in its time zone. With none of them, all time. */
export type SummaryPeriod = Partial<Record<'calendar' | 'fixed_period' | 'rolling_window', object>>;

const reply = v.record(v.string(), v.nullable(v.number()));

/** One figure for a whole period, or null if nothing was recorded in it. */
export function statisticSummary(
  statisticId: string,
  type: SummaryType,
  period: SummaryPeriod,
): Resource<number | null> {
  // The server fails when it is asked for nothing but the mean of a statistic that has none.
  const types = type === 'mean' ? [type, 'max'] : [type];
  const command = { type: 'recorder/statistic_during_period', statistic_id: statisticId, types };
  return {
    key: `statistics-summary/${statisticId}/${type}/${JSON.stringify(period)}`,
    request: ['summary', statisticId, type, period],
    fetch: async ({ session }) => (await session.command({ ...command, ...period }, reply))[type] ?? null,
  };
}
