import type { Dayjs } from 'dayjs';
import type { Block } from '@/cards/core/row';
import { eventsOn, type ShownEvent } from '@/cards/kit/calendar/events';
import { dayText } from '@/cards/kit/text/day-text';
import type { Environment } from '@/entities/environment';
import { formatNumber } from '@/i18n/format';
import { daysIntoWeek, type Weekday } from '@/i18n/week';
import { range } from '@/libraries/d3-array';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, columns, rect } from '@/scene/shapes';
import { text } from '@/scene/text';

const HEADER_HEIGHT = 20;
const WEEK_HEIGHT = 30;
const DISC = 22;
const DOT = 4;
const MOST_DOTS = 3;

/** The weeks of this month, with a dot under a day for each of its first events. */
export function monthGrid(
  env: Environment,
  today: Dayjs,
  weekStart: Weekday,
  events: ShownEvent[],
  width: number,
): Block {
  const { locale, theme } = env;
  const first = today.startOf('month');
  const lead = daysIntoWeek(first, weekStart);
  const weeks = Math.ceil((lead + today.daysInMonth()) / 7);
  const dayAt = (at: number): Dayjs => first.add(at - lead, 'day');
  const cells = (y: number, height: number): Rect[] => columns(rect(8, y, width - 16, height), 7);

  function drawDay(cell: Rect, day: Dayjs): SceneNode[] {
    const isToday = day.isSame(today, 'day');
    const color = isToday ? '#ffffff' : day.month() === today.month() ? theme.text : theme.disabledText;
    const number = { ...cell, height: DISC };
    const marked = eventsOn(events, day).slice(0, MOST_DOTS);
    const dots = columns(
      centred({ ...cell, y: cell.y + DISC + 2, height: DOT }, marked.length * 6 - 2, DOT),
      marked.length,
      2,
    );
    return [
      ...(isToday ? [box(centred(number, DISC), { fill: theme.primary, radius: DISC / 2 })] : []),
      text(number, formatNumber(locale, day.date()), {
        size: 12,
        weight: isToday ? 500 : 400,
        color,
        align: 'center',
      }),
      ...dots.map((dot, at) => box(dot, { fill: marked[at]?.color, radius: DOT / 2 })),
    ];
  }

  const style = { size: 11, weight: 500, color: theme.secondaryText, align: 'center' } as const;
  const names = cells(0, HEADER_HEIGHT).map((cell, at) =>
    text(cell, dayText(locale, dayAt(at), { weekday: 'narrow' }), style),
  );
  const days = range(weeks).flatMap((week) =>
    cells(HEADER_HEIGHT + week * WEEK_HEIGHT, WEEK_HEIGHT).flatMap((cell, at) =>
      drawDay(cell, dayAt(week * 7 + at)),
    ),
  );
  const breaks = range(1, weeks).map((week) => HEADER_HEIGHT + week * WEEK_HEIGHT);
  return { width, height: HEADER_HEIGHT + weeks * WEEK_HEIGHT, nodes: [...names, ...days], breaks };
}
