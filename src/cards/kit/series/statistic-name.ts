import type { Environment } from '@/entities/environment';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import { statisticMetadata } from '@/snapshot/resources/statistics-metadata';

/** A name can be made of parts that the entity lacks, such as an area, and a legend needs one all the same. */
export function seriesName(env: Environment, entity: EntityState, nameConfig?: unknown): string {
  const name = entityName(env, entity, nameConfig);
  return name || typeof nameConfig === 'string' ? name : entityName(env, entity);
}

/** A statistic goes by its entity's name. One from an external source, `source:name`, has its own. */
export function statisticName(env: Environment, statisticId: string, nameConfig?: unknown): string {
  const entity = readEntity(env, statisticId);
  if (entity) return seriesName(env, entity, nameConfig);
  const own = env.home.read(statisticMetadata(statisticId))?.name;
  return typeof nameConfig === 'string' ? nameConfig : (own ?? statisticId);
}
