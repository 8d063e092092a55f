import { CommandError } from '@/home-assistant/errors';
import * as v from '@/libraries/valibot';
import { DAY } from '@/time';
import type { Resource } from '../resource';

/** More than a line holds. */
const LONGEST_DESCRIPTION = 200;

/** `start` and `end` are bare dates for an event that lasts whole days, and then `end` is the day after. */
const event = v.object({
  start: v.string(),
  end: v.string(),
  summary: v.fallback(v.string(), ''),
  location: v.nullish(v.string()),
  description: v.nullish(v.string()),
});

export type CalendarEvent = v.InferOutput<typeof event>;

/** The events are null when the server could not get them from the calendar. */
const subscribed = v.object({ events: v.nullable(v.array(event)) });
const serviceReply = v.object({ response: v.record(v.string(), v.object({ events: v.array(event) })) });

export function calendarEvents(
  entityId: string,
  daysBack: number,
  daysAhead: number,
  isDescribed: boolean = false,
): Resource<CalendarEvent[]> {
  const kept = (events: CalendarEvent[]): CalendarEvent[] =>
    events.map(({ description, ...rest }) =>
      isDescribed && description ? { ...rest, description: description.slice(0, LONGEST_DESCRIPTION) } : rest,
    );
  return {
    key: `calendar/${entityId}/${daysBack}/${daysAhead}${isDescribed ? '/described' : ''}`,
    request: ['calendar', entityId, daysBack, daysAhead, isDescribed],
    // A calendar is often asked over the internet, which the other cards should not wait for.
    late: true,
    perishes: true,
    async fetch({ session, now }) {
      const start = new Date(now - daysBack * DAY).toISOString();
      const end = new Date(now + daysAhead * DAY).toISOString();
      try {
        const command = { type: 'calendar/event/subscribe', entity_id: entityId, start, end };
        const { events } = await session.firstEvent(command, subscribed);
        if (!events) throw new CommandError('no_events', `${entityId} did not answer.`);
        return kept(events);
      } catch (error) {
        if (!(error instanceof CommandError && error.code === 'unknown_command')) throw error;
      }
      // Older servers lack the subscription.
      const { response } = await session.command(
        {
          type: 'call_service',
          domain: 'calendar',
          service: 'get_events',
          target: { entity_id: entityId },
          service_data: { start_date_time: start, end_date_time: end },
          return_response: true,
        },
        serviceReply,
      );
      return kept(response[entityId]?.events ?? []);
    },
  };
}
