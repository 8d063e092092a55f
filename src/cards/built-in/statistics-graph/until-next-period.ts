import { textAttribute } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import type { Resource } from '@/snapshot/resource';
import {
  FIXED_LENGTHS,
  statistics,
  unitOf,
  type Statistics,
  type StatisticsQuery,
} from '@/snapshot/resources/statistics';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';

/**
 * The recorder adds an entity's row only once its period is over, so until then there is nothing to ask
 * for, unless the entity's state tells of a new unit. An imported statistic can grow at any time.
 */
export function untilNextPeriod(
  home: Home,
  statisticId: string,
  query: StatisticsQuery,
): Resource<Statistics> {
  const [resource, metadata] = [statistics(statisticId, query), statisticMetadata(statisticId)];
  const [stored, described, entity] = [home.read(resource), home.read(metadata), home.state(statisticId)];
  const [lastStart, length] = [stored?.starts.at(-1), FIXED_LENGTHS[query.period]];
  if (!stored || !entity || !length || !lastStart || lastStart + length > stored.until) return resource;
  // Another card may have fetched the metadata since, so the series is checked as well.
  const isInPresentUnit =
    described?.unit === textAttribute(entity, 'unit_of_measurement') &&
    stored.unit === unitOf(query, described);
  if (!isInPresentUnit) return resource;
  const keep = { until: lastStart + 2 * length };
  home.read({ ...metadata, keep });
  return { ...resource, keep };
}
