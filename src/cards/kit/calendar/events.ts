import dayjs, { type Dayjs } from 'dayjs';
import { calendarDay } from '@/entities/relative-time';
import { parseTime } from '@/entities/time-text';
import type { Locale } from '@/i18n/locale';
import type { Color } from '@/scene/nodes';
import type { CalendarEvent } from '@/snapshot/resources/calendar';

export interface ShownEvent {
  summary: string;
  /** A second line. */
  detail?: string;
  /** Replaces the usual words for its times. */
  when?: string;
  color: Color;
  firstDay: Dayjs;
  lastDay: Dayjs;
  /** Absent for an event that lasts whole days. */
  times?: { start: number; end: number };
  /** On the day that it starts, only that time is shown. */
  hidesEnd?: boolean;
}

export function shownEvent(locale: Locale, event: CalendarEvent, color: Color): ShownEvent[] {
  const [start, end] = [parseTime(event.start), parseTime(event.end)];
  if (start === undefined || end === undefined) return [];
  const isTimed = event.start.length > 'YYYY-MM-DD'.length;
  const dayOf = (time: number): Dayjs => (isTimed ? calendarDay(locale, time) : dayjs(time).startOf('day'));
  // The end is the first moment that is no longer part of the event.
  const days = { firstDay: dayOf(start), lastDay: dayOf(Math.max(start, end - 1)) };
  return [{ summary: event.summary, color, ...days, ...(isTimed && { times: { start, end } }) }];
}

/** The earlier first, then the longer, then by name. One that lasts whole days begins before any other of its day. */
function inOrder(one: ShownEvent, other: ShownEvent): number {
  return (
    one.firstDay.diff(other.firstDay) ||
    (one.times?.start ?? 0) - (other.times?.start ?? 0) ||
    other.lastDay.diff(one.lastDay) ||
    (other.times?.end ?? 0) - (one.times?.end ?? 0) ||
    one.summary.localeCompare(other.summary)
  );
}

export function eventsOn(events: ShownEvent[], day: Dayjs): ShownEvent[] {
  const time = day.valueOf();
  return events
    .filter(({ firstDay, lastDay }) => firstDay.valueOf() <= time && time <= lastDay.valueOf())
    .sort(inOrder);
}
