import type { Environment } from '@/entities/environment';
import { entityName } from '@/entities/name';
import type { EntityState } from '@/home-assistant/entity';
import { renderedValue } from './template';

/** A config's `name`, which may be Jinja. Without one, or while it is unrendered, the entity's own. */
export function templatedName(env: Environment, entity: EntityState, name: unknown): string {
  return entityName(env, entity, renderedValue(env, name, { entity: entity.entityId }) || undefined);
}
