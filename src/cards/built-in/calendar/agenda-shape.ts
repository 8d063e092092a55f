import type { CardContext } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Block } from '@/cards/core/row';
import { timesOn } from '@/cards/kit/calendar/agenda';
import { eventsOn, type ShownEvent } from '@/cards/kit/calendar/events';
import type { Visual } from '@/cards/kit/cell/gist';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { rowsVisual } from '@/cards/kit/cell/rows';
import { placed } from '@/cards/kit/layout/block';
import { dayText } from '@/cards/kit/text/day-text';
import type { Control } from '@/entities/actions';
import type { Dayjs } from 'dayjs';

interface Agenda {
  title: string | undefined;
  /** From today. */
  days: Dayjs[];
  events: ShownEvent[];
  month?(width: number): Block;
  /** Why events may be lacking. */
  trouble?: string;
  body: Control;
}

const NARROWEST_MONTH = 280;
const UNDER_MONTH = 48;

/** Today's date and the events that are still to come, under the month where that has room. */
export function agendaShape(context: CardContext, agenda: Agenda): CellShape {
  const { theme, locale, now } = context;
  const { days, events, month, trouble, body } = agenda;
  const rows = days.flatMap((day, at) =>
    eventsOn(events, day)
      .filter(({ times }) => !times || times.end >= now)
      .map((event) => {
        const named =
          at === 0
            ? []
            : dayText(locale, day, at < 7 ? { weekday: 'short' } : { day: 'numeric', month: 'short' });
        const hour =
          at > 0 && !event.times ? [] : (event.when ?? timesOn(context, { ...event, hidesEnd: true }, day));
        return { label: event.summary, color: event.color, detail: [named, hour].flat().join(' ') };
      }),
  );
  const lists = rowsVisual(context, rows, { isFeed: true });
  const months = (month ? [month] : []).map((grid): Visual => ({
    least: { width: NARROWEST_MONTH, height: grid(NARROWEST_MONTH).height + UNDER_MONTH },
    wishedHeight: 120,
    draw(area) {
      const block = grid(area.width);
      const below = { ...area, y: area.y + block.height + 8, height: area.height - block.height - 8 };
      return [placed(block, area.x, area.y), ...(lists[0]?.draw(below) ?? [])];
    },
  }));
  const today = days[0] && dayText(locale, days[0], { weekday: 'short', day: 'numeric', month: 'short' });
  return gistShape(theme, {
    name: agenda.title ?? today,
    state: trouble ?? (rows.length > 0 ? undefined : locale.t('list.calendar.empty')),
    visuals: [...months, ...lists],
    body,
  });
}
