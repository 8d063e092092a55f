import type { Dayjs } from 'dayjs';
import type { Block } from '@/cards/core/row';
import type { Environment } from '@/entities/environment';
import { formatTime } from '@/i18n/format';
import { textWidth } from '@/scene/measure';
import { box, centred, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { CARD_INSET } from '../layout/block-card';
import { dayHeader } from '../text/day-header';
import { eventsOn, type ShownEvent } from './events';

const ROW_HEIGHT = 28;
const DETAIL_HEIGHT = 16;
const DOT = 8;

/** The days that have events, each with its own. */
export function agenda(
  env: Environment,
  days: Dayjs[],
  events: ShownEvent[],
  width: number,
  noteOn?: (day: Dayjs) => string,
): Block[] {
  return days.flatMap((day) => {
    const rows = eventsOn(events, day).map((event) => eventRow(env, event, day, width));
    return rows.length > 0
      ? [dayHeader(env, day, width), ...noteRow(env, noteOn?.(day), width), ...rows]
      : [];
  });
}

function noteRow({ theme }: Environment, note: string | undefined, width: number): Block[] {
  const area = rect(CARD_INSET, 0, width - 2 * CARD_INSET, DETAIL_HEIGHT);
  const style = { size: 12, minSize: 10, color: theme.secondaryText };
  return note ? [{ width, height: DETAIL_HEIGHT, nodes: [text(area, note, style)], keepWithNext: true }] : [];
}

function eventRow(env: Environment, event: ShownEvent, day: Dayjs, width: number): Block {
  const { theme } = env;
  const when = event.when ?? timesOn(env, event, day);
  const whenStyle = { size: 12, minSize: 10, color: theme.secondaryText, align: 'right' } as const;
  const whenWidth = Math.min(textWidth(when, whenStyle), width * 0.4);
  const whenLeft = width - CARD_INSET - whenWidth;
  const left = CARD_INSET + DOT + 10;
  const color = event.times && event.times.end < env.now ? theme.secondaryText : theme.text;
  const nodes = [
    box(centred(rect(CARD_INSET, 0, DOT, ROW_HEIGHT), DOT), { fill: event.color, radius: DOT / 2 }),
    text(rect(left, 0, Math.max(1, whenLeft - left - 8), ROW_HEIGHT), event.summary, { size: 14, color }),
    text(rect(whenLeft, 0, whenWidth, ROW_HEIGHT), when, whenStyle),
  ];
  if (!event.detail) return { width, height: ROW_HEIGHT, nodes };
  const below = rect(left, ROW_HEIGHT - 4, Math.max(1, width - CARD_INSET - left), DETAIL_HEIGHT);
  const detail = text(below, event.detail, { size: 12, color: theme.secondaryText });
  return { width, height: ROW_HEIGHT + DETAIL_HEIGHT, nodes: [...nodes, detail] };
}

export function timesOn(
  { locale }: Environment,
  { times, firstDay, lastDay, hidesEnd }: ShownEvent,
  day: Dayjs,
): string {
  const start = times && day.isSame(firstDay, 'day') ? formatTime(locale, times.start) : undefined;
  const end = times && day.isSame(lastDay, 'day') ? formatTime(locale, times.end) : undefined;
  if (start && hidesEnd) return start;
  if (start) return locale.t(end ? 'list.calendar.between' : 'list.calendar.from', { start, end });
  return end ? locale.t('list.calendar.until', { end }) : locale.t('list.calendar.allDay');
}
