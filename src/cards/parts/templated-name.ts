import { entityName } from '@/entities/name';
import type { Surroundings } from '@/entities/surroundings';
import type { EntityState } from '@/home-assistant/entity';
import { renderedValue } from './template';

/** A config's `name`, which may be Jinja. Without one, or while it is unrendered, the entity's own. */
export function templatedName(s: Surroundings, entity: EntityState, name: unknown): string {
  return entityName(s, entity, renderedValue(s, name, { entity: entity.entityId }) || undefined);
}
