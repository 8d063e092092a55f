import type { Environment } from '@/entities/environment';
import type { Resource } from '@/snapshot/resource';

/** Why a chart of these series would have nothing to show. */
export function emptyText({ home, locale }: Environment, series: Resource<unknown>[]): string {
  if (series.some((each) => home.failure(each))) return locale.t('chart.refused');
  return locale.t(series.some((each) => home.read(each) === undefined) ? 'card.loading' : 'chart.noData');
}
