import { textAttribute } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import type { Resource } from '@/snapshot/resource';
import { FIXED_LENGTHS, type Period, type Statistics } from '@/snapshot/resources/statistics';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';

/**
 * The recorder adds an entity's row only once its period is over, so until then there is nothing to ask
 * for, unless the entity's state tells of a new unit. An imported statistic can grow at any time.
 */
export function untilNextPeriod(
  home: Home,
  statisticId: string,
  period: Period,
  resource: Resource<Statistics>,
): Resource<Statistics> {
  const [stored, entity, length] = [home.read(resource), home.state(statisticId), FIXED_LENGTHS[period]];
  const lastStart = stored?.starts.at(-1);
  if (!stored || !entity || !length || !lastStart || lastStart + length > stored.until) return resource;
  const metadata = statisticMetadata(statisticId);
  if (home.read(metadata)?.unit !== textAttribute(entity, 'unit_of_measurement')) return resource;
  const keep = { until: lastStart + 2 * length };
  home.read({ ...metadata, keep });
  return { ...resource, keep };
}
