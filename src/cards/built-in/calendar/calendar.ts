import type { Dayjs } from 'dayjs';
import { defineCard, type Card, type CardContext, type CardKind } from '@/cards/core/card';
import { textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { agenda } from '@/cards/kit/calendar/agenda';
import { shownEvent, type ShownEvent } from '@/cards/kit/calendar/events';
import { entityList } from '@/cards/kit/entities/entity-list';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { cardTitle } from '@/cards/kit/text/card-title';
import { dayText } from '@/cards/kit/text/day-text';
import { remark } from '@/cards/kit/text/remark';
import type { Control } from '@/entities/actions';
import { namedColor } from '@/entities/color';
import { firstWeekday } from '@/entities/first-weekday';
import { calendarDay } from '@/entities/relative-time';
import { capitalised } from '@/entities/words';
import { isEntityId } from '@/home-assistant/entity';
import { range } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import { calendarEvents, type CalendarEvent } from '@/snapshot/resources/calendar';
import { entityOptions } from '@/snapshot/resources/entity-options';
import { agendaShape } from './agenda-shape';
import { monthGrid } from './month';

const schema = v.object({
  entities: entityList(v.object({ entity: v.pipe(v.string(), v.check<string>(isEntityId)) })),
  title: textField,
  initial_view: v.fallback(v.picklist(['dayGridMonth', 'dayGridDay', 'listWeek']), 'dayGridMonth'),
});

/** Days to fetch around now, with one to spare for a draw after midnight, and days to list. */
const VIEWS = {
  dayGridMonth: { back: 38, ahead: 38, listed: 14 },
  listWeek: { back: 1, ahead: 8, listed: 7 },
  dayGridDay: { back: 1, ahead: 2, listed: 1 },
};
const USUAL_HEIGHT = 376;

/** A month's cells are too small for words, so the coming events are listed below it. */
export const calendarCard: CardKind = defineCard(schema, (config, context) =>
  calendarOf(config, context, VIEWS[config.initial_view]),
);
calendarCard.takesTheme = true;

export type ListedEvent = ShownEvent & { calendar: string; source: CalendarEvent };

/** How a custom card's agenda differs from the built-in one. */
export interface Listing {
  /** Picks and words the events. */
  arrange?: (events: ListedEvent[]) => ShownEvent[];
  noteOn?: (day: Dayjs) => string;
  needsDescriptions?: boolean;
  hidesWhenEmpty?: boolean;
  body?: Control;
}

/** Only the list, of any number of days. */
export const agendaCard = (days: number, listing: Listing): CardKind =>
  defineCard(schema, (config, context) =>
    calendarOf(
      { ...config, initial_view: 'listWeek' },
      context,
      { back: 1, ahead: days + 1, listed: days },
      listing,
    ),
  );

function calendarOf(
  config: v.InferOutput<typeof schema>,
  context: CardContext,
  { back, ahead, listed }: (typeof VIEWS)['listWeek'],
  listing: Listing = {},
): Card | null {
  const { home, locale, theme } = context;
  const isMonth = config.initial_view === 'dayGridMonth';
  const calendars = (config.entities ?? []).map(({ entity }, at) => {
    const resource = calendarEvents(entity, back, ahead, listing.needsDescriptions);
    const color = namedColor(theme, home.read(entityOptions(entity))?.color) ?? seriesColor(theme, at);
    const events = home
      .read(resource)
      ?.flatMap((source) =>
        shownEvent(locale, source, color).map((shown) => ({ ...shown, calendar: entity, source })),
      );
    return { events, failed: home.failure(resource) !== undefined };
  });
  const all = calendars.flatMap((calendar) => calendar.events ?? []);
  const events = listing.arrange?.(all) ?? all;
  const lacking = calendars.filter((calendar) => !calendar.events);
  if (listing.hidesWhenEmpty && events.length === 0 && lacking.length === 0) return null;
  const today = calendarDay(locale, context.now);
  const weekStart = (isMonth && firstWeekday(context)) || locale.firstWeekday;
  const days = range(listed).map((at) => today.add(at, 'day'));
  const title = config.title ?? capitalised(dayText(locale, today, { month: 'long', year: 'numeric' }));

  function layOut(width: number): Block {
    const rows = agenda(context, days, events, width, listing.noteOn);
    const trouble =
      lacking.length > 0 && (lacking.some(({ failed }) => failed) ? 'list.failed' : 'card.loading');
    const note =
      trouble || (rows.length === 0 && (isMonth ? 'list.calendar.noneAhead' : 'list.calendar.empty'));
    const body = stacked([
      cardTitle(theme, width, { title, overlap: 16, page: context.page }),
      ...(isMonth ? [monthGrid(context, today, weekStart, events, width)] : []),
      ...(note ? [remark(theme, locale.t(note), width)] : []),
      ...rows,
    ]);
    return padded(body, { bottom: 8 });
  }
  const label = locale.t('action.details', { name: config.title ?? locale.t('list.calendar.name') });
  const body = listing.body ?? { label, tap: { kind: 'open' } };
  return blockCard(context, {
    layOut,
    grid: { columns: 12, rows: 6, min_columns: 4, min_rows: 4 },
    masonrySize: 12,
    mostHeight: USUAL_HEIGHT,
    body,
    forCell() {
      const month = isMonth
        ? (width: number) => monthGrid(context, today, weekStart, events, width)
        : undefined;
      const trouble =
        lacking.length > 0
          ? locale.t(lacking.some(({ failed }) => failed) ? 'list.failed' : 'card.loading')
          : undefined;
      return agendaShape(context, { title: config.title, days, events, month, trouble, body });
    },
  });
}
