import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { Surroundings } from '@/entities/surroundings';
import type { EntityState } from '@/home-assistant/entity';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';

/** A name can be made of parts that the entity lacks, such as an area, and a legend needs one all the same. */
export function seriesName(s: Surroundings, entity: EntityState, nameConfig?: unknown): string {
  const name = entityName(s, entity, nameConfig);
  return name || typeof nameConfig === 'string' ? name : entityName(s, entity);
}

/** A statistic goes by its entity's name. One from an external source, `source:name`, has its own. */
export function statisticName(s: Surroundings, statisticId: string, nameConfig?: unknown): string {
  const entity = readEntity(s, statisticId);
  if (entity) return seriesName(s, entity, nameConfig);
  const own = s.home.read(statisticMetadata(statisticId))?.name;
  return typeof nameConfig === 'string' ? nameConfig : (own ?? statisticId);
}
