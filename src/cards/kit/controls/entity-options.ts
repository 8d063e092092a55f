import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Resource } from '@/snapshot/resource';
import type { Subject } from './subject';

type Options = Record<string, unknown>;

const entries = v.record(
  v.string(),
  v.nullable(v.object({ options: v.nullish(v.record(v.string(), v.anyRecord)) })),
);

/** What the owner has set for an entity in its own dialog, such as favourites and presets. */
export function entityOptions(entityId: string): Resource<Options> {
  return {
    key: `entity-options/${entityId}`,
    async fetch({ session }) {
      const command = { type: 'config/entity_registry/get_entries', entity_ids: [entityId] };
      return (await session.command(command, entries))[entityId]?.options?.[domainOf(entityId)] ?? {};
    },
  };
}

export function entityOption<T>({ env, entity }: Subject, name: string, schema: v.Schema<T>): T | undefined {
  return v.parsed(schema, env.home.read(entityOptions(entity.entityId))?.[name]);
}
