import type { Dayjs } from 'dayjs';
import { agendaCard, type ListedEvent } from '@/cards/built-in/calendar/calendar';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { flagField, numberField, optional, rawField, textField } from '@/cards/core/fields';
import type { ShownEvent } from '@/cards/kit/calendar/events';
import { entityList } from '@/cards/kit/entities/entity-list';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { degrees } from '@/cards/kit/weather/facts';
import { actionControl } from '@/entities/actions';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { calendarDay, relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { formatNumber, formatTime } from '@/i18n/format';
import { daysIntoWeek } from '@/i18n/week';
import { clamp, sortBy, uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { forecast } from '@/snapshot/resources/forecast';

/** For one calendar, or for all. */
const eventOptions = {
  days: numberField,
  limit: numberField,
  /** `all`, `timed` or `all_day`. */
  kind: textField,
  showsTime: flagField,
  showsLocation: flagField,
  showsDescription: flagField,
  showsTimeToStart: flagField,
  showsTimeToEnd: flagField,
};

const schema = v.object({
  ...eventOptions,
  calendars: entityList(
    v.object({ ...eventOptions, entity: v.string(), name: textField, isHidden: flagField }),
  ),
  title: textField,
  hidesPast: flagField,
  hidesDoubles: flagField,
  hidesWhenEmpty: flagField,
  /** The limit may be passed to finish a day, or by so many events if that lists them all. */
  finishesDay: flagField,
  leeway: numberField,
  showsEnd: flagField,
  showsCalendar: flagField,
  hour12: flagField,
  weather: optional(
    v.object({ entity: textField, showsCondition: flagField, showsHigh: flagField, showsLow: flagField }),
  ),
  tap_action: rawField,
});

type Config = v.InferOutput<typeof schema>;

/** The options as a config gave them, of any type. */
type Given = { [Key in keyof Config]?: unknown } & { weekOf?: (day: Dayjs) => number };

const MOST_DAYS = 62;

/** The agenda that the custom calendars are drawn as. It leaves out days without events. */
export function eventList(own: CardContext, { weekOf, ...given }: Given): Card | null {
  const config = v.parse(schema, given);
  const context = { ...own, locale: { ...own.locale, hour12: config.hour12 ?? own.locale.hour12 } };
  const calendars = (config.calendars ?? []).filter(({ isHidden }) => !isHidden);
  const days = clamp(
    Math.round(Math.max(config.days ?? 7, ...calendars.map((each) => each.days ?? 0))),
    1,
    MOST_DAYS,
  );
  const weatherOn = weatherNotes(context, config.weather);
  const opens = ['none', 'expand', 'more-info'].includes(actionKind(config.tap_action) ?? 'none');
  return agendaCard(days, {
    arrange: (events) => listed(context, config, events).map((event) => worded(context, config, event)),
    noteOn: (day) =>
      [
        weekOf && context.locale.t('custom.week', { number: formatNumber(context.locale, weekOf(day)) }),
        weatherOn(day),
      ]
        .filter(Boolean)
        .join(' · '),
    needsDescriptions: [config, ...calendars].some(({ showsDescription }) => showsDescription),
    hidesWhenEmpty: config.hidesWhenEmpty,
    body: opens ? undefined : actionControl(context, config.tap_action, undefined, config.title),
  })({ entities: calendars, title: config.title }, context);
}

const calendarOf = (
  { calendars }: Config,
  event: ListedEvent,
): Partial<NonNullable<Config['calendars']>[number]> =>
  calendars?.find(({ entity }) => entity === event.calendar) ?? {};

function listed({ locale, now }: CardContext, config: Config, events: ListedEvent[]): ListedEvent[] {
  const today = calendarDay(locale, now);
  const coming = events.filter((event) => {
    const { firstDay, lastDay, times } = event;
    const { days = config.days ?? 7, kind = config.kind } = calendarOf(config, event);
    const isWithin = !lastDay.isBefore(today) && firstDay.diff(today, 'day') < Math.max(1, days);
    return (
      isWithin && kind !== (times ? 'all_day' : 'timed') && !(config.hidesPast && times && times.end <= now)
    );
  });
  const single = config.hidesDoubles
    ? uniqBy(coming, ({ source }) => [source.summary, source.start, source.end].join())
    : coming;
  const ordered = sortBy(single, [({ firstDay }) => firstDay.valueOf(), ({ times }) => times?.start ?? 0]);
  const counts = new Map<string, number>();
  const kept = ordered.filter((event) => {
    const count = (counts.get(event.calendar) ?? 0) + 1;
    counts.set(event.calendar, count);
    return count <= (calendarOf(config, event).limit ?? Infinity);
  });
  const { limit, leeway = 0 } = config;
  const last = limit && kept.length > limit + leeway ? kept[limit - 1] : undefined;
  if (!last) return kept;
  return config.finishesDay
    ? kept.filter(({ firstDay }) => !firstDay.isAfter(last.firstDay))
    : kept.slice(0, limit);
}

function worded(context: CardContext, config: Config, event: ListedEvent): ShownEvent {
  const { locale, now } = context;
  const { times, source } = event;
  const own = calendarOf(config, event);
  const shows = (part: `shows${string}` & keyof typeof eventOptions): boolean | undefined =>
    own[part] ?? config[part];
  const calendar = config.showsCalendar && readEntity(context, event.calendar);
  const isRunning = times && times.start <= now && now < times.end;
  const detail = [
    shows('showsTimeToStart') && times && now < times.start && relativeTime(context, times.start),
    shows('showsTimeToEnd') &&
      isRunning &&
      locale.t('custom.ends', { when: relativeTime(context, times.end) }),
    calendar && entityName(context, calendar, own.name),
    shows('showsLocation') && source.location,
    shows('showsDescription') && source.description?.replace(/<[^>]*(>|$)/g, ' '),
  ];
  const startsOnly = config.showsEnd === false && times && event.firstDay.isSame(event.lastDay);
  return {
    ...event,
    detail: detail.filter(Boolean).join(' · ').replace(/\s+/g, ' ').trim(),
    when: shows('showsTime') === false ? '' : startsOnly ? formatTime(locale, times.start) : undefined,
  };
}

function weatherNotes(context: CardContext, wanted: Config['weather']): (day: Dayjs) => string {
  const { home, locale } = context;
  const entity = wanted?.entity ? readEntity(context, wanted.entity) : undefined;
  const slots = (entity && home.read(forecast(entity.entityId, 'daily'))?.slots) ?? [];
  return (day) => {
    const slot = slots.find(({ time }) => calendarDay(locale, time).isSame(day));
    if (!entity || !slot) return '';
    const extremes = [
      ...(wanted?.showsHigh ? [slot.temperature] : []),
      ...(wanted?.showsLow ? [slot.templow] : []),
    ];
    const condition = wanted?.showsCondition && slot.condition && stateText(context, entity, slot.condition);
    return [condition, extremes.map((value) => degrees(locale, value, true)).join(' / ')]
      .filter(Boolean)
      .join(' ');
  };
}

/** A week belongs to the year of its Thursday. */
export function isoWeek(day: Dayjs): number {
  const thursday = day.add(3 - daysIntoWeek(day, 'mon'), 'day');
  return Math.floor(thursday.diff(thursday.startOf('year'), 'day') / 7) + 1;
}

// Filters and rewritten titles could be there to hide private events, so a card with any is not drawn.
// The server tells neither declined nor private events, so the options for those change nothing.

export const calendarsOf = (listed: unknown): RawConfig[] => v.parse(entityList(v.anyRecord), listed) ?? [];
