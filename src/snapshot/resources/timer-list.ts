import { z } from 'zod';
import type { Resource } from '../resource';

/** Lengths are in seconds. */
const timer = z.object({
  timer_id: z.string(),
  name: z.string().nullish(),
  status: z.string(),
  total_duration: z.number(),
  finishes_at: z.string().nullish(),
  paused_remaining: z.number().nullish(),
});
const reply = z.object({ timers: z.array(timer) }).transform(({ timers }) => timers);

export type ListedTimer = z.infer<typeof timer>;

export function listedTimers(entityId: string): Resource<ListedTimer[]> {
  return {
    key: `timer-list/${entityId}`,
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'timer_list/item/list', entity_id: entityId }, reply),
  };
}
