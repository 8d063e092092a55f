import * as z from '@/libraries/zod';
import type { Resource } from '../resource';

/** Lengths are in seconds. */
const timer = z.object({
  timer_id: z.string(),
  name: z.nullish(z.string()),
  status: z.string(),
  total_duration: z.number(),
  finishes_at: z.nullish(z.string()),
  paused_remaining: z.nullish(z.number()),
});
const reply = z.mapped(z.object({ timers: z.array(timer) }), ({ timers }) => timers);

export type ListedTimer = z.output<typeof timer>;

export function listedTimers(entityId: string): Resource<ListedTimer[]> {
  return {
    key: `timer-list/${entityId}`,
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'timer_list/item/list', entity_id: entityId }, reply),
  };
}
