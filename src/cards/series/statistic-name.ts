import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { Surroundings } from '@/entities/surroundings';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';

/** A statistic goes by its entity's name. One from an external source, `source:name`, has its own. */
export function statisticName(s: Surroundings, statisticId: string, nameConfig?: unknown): string {
  const entity = readEntity(s, statisticId);
  if (entity) return entityName(s, entity, nameConfig);
  const own = s.home.read(statisticMetadata(statisticId))?.name;
  return typeof nameConfig === 'string' ? nameConfig : (own ?? statisticId);
}
