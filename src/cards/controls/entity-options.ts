import { domainOf } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import type { Resource } from '@/snapshot/resource';
import type { Subject } from './subject';

type Options = Record<string, unknown>;

const entries = z.record(
  z.string(),
  z.nullable(z.object({ options: z.nullish(z.record(z.string(), z.record(z.string(), z.unknown()))) })),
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

export function entityOption<T>(
  { s, entity }: Subject,
  name: string,
  schema: z.ZodMiniType<T>,
): T | undefined {
  return schema.safeParse(s.home.read(entityOptions(entity.entityId))?.[name]).data;
}
