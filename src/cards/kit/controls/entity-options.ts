import * as v from '@/libraries/valibot';
import { entityOptions } from '@/snapshot/resources/entity-options';
import type { Subject } from './subject';

export function entityOption<T>({ env, entity }: Subject, name: string, schema: v.Schema<T>): T | undefined {
  return v.parsed(schema, env.home.read(entityOptions(entity.entityId))?.[name]);
}
