import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

type Options = Record<string, unknown>;

const entries = v.record(
  v.string(),
  v.nullable(v.object({ options: v.nullish(v.record(v.string(), v.anyRecord)) })),
);

/** What the owner has set for an entity in its own dialog, such as favourites and presets. */
export function entityOptions(entityId: string): Resource<Options> {
  return {
    key: `entity-options/${entityId}`,
    request: ['entityOptions', entityId],
    async fetch({ session }) {
      const command = { type: 'config/entity_registry/get_entries', entity_ids: [entityId] };
      return (await session.command(command, entries))[entityId]?.options?.[domainOf(entityId)] ?? {};
    },
  };
}
