import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

const extracted = v.object({ referenced_entities: v.array(v.string()) });

/** The server's own reading of a target, which spares a download of every registry. */
export function entitiesIn(places: Record<string, string[]>): Resource<string[]> {
  return {
    key: `target/${JSON.stringify(places)}`,
    request: ['target', places],
    fetch: async ({ session }) =>
      (
        await session.command({ type: 'extract_from_target', target: places }, extracted)
      ).referenced_entities.sort(),
  };
}
