import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

/** Lengths are in seconds. */
const timer = v.object({
  timer_id: v.string(),
  name: v.nullish(v.string()),
  status: v.string(),
  total_duration: v.number(),
  finishes_at: v.nullish(v.string()),
  paused_remaining: v.nullish(v.number()),
});
const reply = v.mapped(v.object({ timers: v.array(timer) }), ({ timers }) => timers);
/** Only a subscription's first event holds the list. */
const listOrChange = v.fallback(v.optional(reply), undefined);

export type ListedTimer = v.InferOutput<typeof timer>;

export function listedTimers(entityId: string): Resource<ListedTimer[]> {
  return {
    key: `timer-list/${entityId}`,
    request: ['timers', entityId],
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'timer_list/item/list', entity_id: entityId }, reply),
    watch: ({ session, onValue, onStale }) =>
      session.subscribe({ type: 'timer_list/item/subscribe', entity_id: entityId }, listOrChange, (timers) =>
        timers ? onValue(timers) : onStale(),
      ),
  };
}
