import { namedColor } from '@/entities/color';
import { calendarDay } from '@/entities/relative-time';
import { isEntityId } from '@/home-assistant/entity';
import { range } from '@/libraries/d3-array';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { seriesColor } from '@/scene/chart/paint';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { agenda } from '../calendar/agenda';
import { eventsOn, shownEvent } from '../calendar/events';
import { defineCard, type CardKind } from '../card';
import { flagField, numberField, rawField } from '../fields';
import { padded, stacked, type Block } from '../parts/block';
import { blockCard } from '../parts/block-card';
import { entityList } from '../parts/entity-list';
import { remark } from '../parts/remark';
import { spokenAction } from '../parts/spoken-action';

const schema = v.object({
  entities: entityList(
    v.object({ entity: v.pipe(v.string(), v.check<string>(isEntityId)), color: rawField }),
  ),
  days: numberField,
  limit: numberField,
  show_started_events: flagField,
});

/** The coming events, as the calendar card lists them. */
export const calendarBubble: CardKind = defineCard(schema, (config, context) => {
  const { home, locale, theme, now } = context;
  const dayCount = clamp(Math.round(config.days ?? 7), 1, 62);
  const days = range(dayCount).map((at) => calendarDay(locale, now).add(at, 'day'));
  const calendars = (config.entities ?? []).map(({ entity, color }, at) => {
    const resource = calendarEvents(entity, 1, dayCount + 1);
    const paint = namedColor(theme, color) ?? seriesColor(theme, at);
    return {
      events: home.read(resource)?.flatMap((event) => shownEvent(locale, event, paint)),
      failure: home.failure(resource),
    };
  });
  const coming = calendars
    .flatMap(({ events = [] }) => events)
    .filter(({ times }) => !times || (config.show_started_events === false ? times.start : times.end) > now);
  const events = [...new Set(days.flatMap((day) => eventsOn(coming, day)))].slice(
    0,
    config.limit || undefined,
  );
  const lacking = calendars.find((calendar) => !calendar.events);
  const note = lacking
    ? lacking.failure
      ? 'list.failed'
      : 'card.loading'
    : events.length === 0 && 'list.calendar.noneAhead';

  function layOut(width: number): Block {
    const rows = [
      ...(note ? [remark(theme, locale.t(note), width)] : []),
      ...agenda(context, days, events, width),
    ];
    return padded(stacked(rows), { top: 4, bottom: 8 });
  }
  const body = spokenAction(context, undefined, 'more-info', {
    name: locale.t('list.calendar.name'),
  });
  return blockCard(context, { layOut, body });
});
