import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';
import { batched, type Lane } from './series/lanes';

export interface StatisticMetadata {
  /** Only statistics that belong to no entity have one. */
  name?: string;
  /** The unit in which the server gives the values unless another is asked for. */
  unit?: string;
  /** Such as `energy`: the key under which a conversion is asked for. */
  unitClass?: string;
}

const maybeText = v.mapped(v.nullish(v.string()), (value) => value ?? undefined);

const reply = v.array(
  v.object({
    statistic_id: v.string(),
    name: maybeText,
    display_unit_of_measurement: maybeText,
    statistics_unit_of_measurement: maybeText,
    unit_class: maybeText,
  }),
);

/** Null if the server keeps no such statistic. */
export async function fetchMetadata(lane: Lane, statisticId: string): Promise<StatisticMetadata | null> {
  const command = { type: 'recorder/get_statistics_metadata' };
  const entries = await batched(lane, command, 'statistic_ids', statisticId, reply);
  const entry = entries.find((each) => each.statistic_id === statisticId);
  if (!entry) return null;
  const unit = entry.display_unit_of_measurement ?? entry.statistics_unit_of_measurement;
  return { name: entry.name, unit, unitClass: entry.unit_class };
}

export function statisticMetadata(statisticId: string): Resource<StatisticMetadata | null> {
  return {
    key: `statistics-metadata/${statisticId}`,
    request: ['metadata', statisticId],
    fetch: (source) => fetchMetadata(source, statisticId),
  };
}
