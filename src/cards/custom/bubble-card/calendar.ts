import type { Dayjs } from 'dayjs';
import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, numberField, rawField, recordField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { agenda } from '@/cards/kit/calendar/agenda';
import { eventsOn, shownEvent, type ShownEvent } from '@/cards/kit/calendar/events';
import { entityList } from '@/cards/kit/entities/entity-list';
import { layered, padded, stacked } from '@/cards/kit/layout/block';
import { blockCard } from '@/cards/kit/layout/block-card';
import { remark } from '@/cards/kit/text/remark';
import { namedColor } from '@/entities/color';
import { calendarDay } from '@/entities/relative-time';
import { isEntityId } from '@/home-assistant/entity';
import { range } from '@/libraries/d3-array';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import { whole } from '@/scene/shapes';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { bubbleAction } from './action';
import { declared, keysOf } from './upstream';

const schema = v.object({
  entities: entityList(
    v.object({ entity: v.pipe(v.string(), v.check<string>(isEntityId)), color: rawField }),
  ),
  days: numberField,
  limit: numberField,
  show_started_events: flagField,
  show_end: flagField,
  show_place: flagField,
  event_action: recordField,
  tap_action: rawField,
});

const OPTIONS = { followed: keysOf(schema.entries), style: 'rows' };

/** The coming events, as the calendar card lists them. */
export const calendarBubble: CardKind = declared(
  OPTIONS,
  defineCard(schema, (config, context) => {
    const { home, locale, theme, now } = context;
    const dayCount = clamp(Math.round(config.days ?? 7), 1, 62);
    const today = calendarDay(locale, now);
    const calendars = (config.entities ?? []).map(({ entity, color }, at) => {
      const resource = calendarEvents(entity, 1, dayCount + 1);
      const paint = namedColor(theme, color) ?? seriesColor(theme, at);
      return {
        events: home.read(resource)?.flatMap((event) => {
          const summary = [event.summary, config.show_place && event.location].filter(Boolean).join(' · ');
          return shownEvent(locale, { ...event, summary }, paint).map((each) => ({
            ...each,
            hidesEnd: !config.show_end,
          }));
        }),
        failure: home.failure(resource),
      };
    });
    const coming = calendars
      .flatMap(({ events = [] }) => events)
      .filter(({ times }) => !times || times.end > now);
    // An event of several days is judged a day at a time, so only its part of today has started.
    const hasStarted = ({ times }: ShownEvent): boolean => !times || times.start < now;
    const listedOn = (day: Dayjs): ShownEvent[] =>
      eventsOn(coming, day).filter(
        (event) => config.show_started_events !== false || day.isAfter(today) || !hasStarted(event),
      );
    const days = range(dayCount)
      .map((at) => today.add(at, 'day'))
      .filter((day) => listedOn(day).length > 0)
      .slice(0, config.limit);
    const lacking = calendars.find((calendar) => !calendar.events);
    const note = lacking
      ? lacking.failure
        ? 'list.failed'
        : 'card.loading'
      : days.length === 0 && 'list.calendar.noneAhead';

    const name = locale.t('list.calendar.name');
    // `tap_action` belongs to a day's date, and `event_action` to the rest.
    const dateControl = bubbleAction(context, { tap_action: config.tap_action }, 'none', { name });
    const dayRows = (day: Dayjs, width: number): Block[] =>
      agenda(context, [day], listedOn(day), width).map((row, at) =>
        at === 0 ? layered(row, controlArea(whole(row), dateControl, 8), []) : row,
      );

    function layOut(width: number): Block {
      const rows = [
        ...(note ? [remark(theme, locale.t(note), width)] : []),
        ...days.flatMap((day) => dayRows(day, width)),
      ];
      return padded(stacked(rows), { top: 4, bottom: 8 });
    }
    const body = bubbleAction(context, config.event_action, 'more-info', {
      entityId: config.entities?.length === 1 ? config.entities[0]?.entity : undefined,
      name,
    });
    return blockCard(context, { layOut, body });
  }),
);
