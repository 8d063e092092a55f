import * as v from '@/libraries/valibot';
import { HOUR } from '@/time';
import type { Resource } from '../resource';

/** More than the tallest card shows. */
const MOST_ENTRIES = 60;

const entry = v.object({
  /** Seconds since the epoch. */
  when: v.number(),
  entity_id: v.nullish(v.string()),
  state: v.nullish(v.string()),
  name: v.nullish(v.string()),
  message: v.nullish(v.string()),
  attributes: v.fallback(v.optional(v.object({ event_type: v.string() })), undefined),
});

export type LogbookEntry = v.InferOutput<typeof entry>;

export interface LogbookQuery {
  /** Not empty, which would ask for the whole home. */
  entityIds: string[];
  hours: number;
  /** Only entries with one of these states, if there are any. */
  states: string[];
}

/** The latest entries, newest first. */
export function logbookEntries({ entityIds, hours, states }: LogbookQuery): Resource<LogbookEntry[]> {
  return {
    key: `logbook/${hours}/${entityIds.join()}/${states.join()}`,
    request: ['logbook', { entityIds, hours, states }],
    // The recorder can be slow, which the other cards should not wait for.
    late: true,
    perishes: true,
    async fetch({ session, now }) {
      const start_time = new Date(now - hours * HOUR).toISOString();
      // Without an end the server stops one day after the start.
      const end_time = new Date(now + HOUR).toISOString();
      const command = { type: 'logbook/get_events', start_time, end_time, entity_ids: entityIds };
      return (await session.command(command, v.array(entry)))
        .filter(({ state }) => states.length === 0 || states.includes(state ?? ''))
        .slice(-MOST_ENTRIES)
        .reverse();
    },
  };
}
