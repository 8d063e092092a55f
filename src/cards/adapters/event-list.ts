import { calendarDay } from '@/entities/relative-time';
import { isEntityId } from '@/home-assistant/entity';
import { clamp, sortBy, uniq } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Resource } from '@/snapshot/resource';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { agendaCard, calendarCard } from '../calendar/calendar';
import { shownEvent } from '../calendar/events';
import type { CardContext, CardKind, RawConfig } from '../card';
import { holdsScript } from '../decluttering/scripted';
import { numberField } from '../fields';
import { entityList } from '../parts/entity-list';
import { isPlainText } from '../parts/plain-text';
import { placeholderCard } from '../placeholder/placeholder';

/**
 * Options that filter events, rewrite their titles or move the first day. Those for declined and private
 * events change nothing, since the server tells neither.
 */
const CHANGES_WHEN_SET =
  /(block|allow|black|white)list|^ignoreEvents|TimeFilter$|^(eventTitle|titleReplace|removeFromEventTitle|start_date|startDaysAhead)$/i;

const changesEvents = (value: unknown, key: string): boolean =>
  value ? CHANGES_WHEN_SET.test(key) : value === false && key === 'showAllDayEvents';

const calendarsField = entityList(v.object({ entity: v.pipe(v.string(), v.check<string>(isEntityId)) }));

interface Listing {
  days: unknown;
  hidesPast: unknown;
  limit: unknown;
}

/** Filters could be there to hide private events, so a card with any stays on the server. */
function eventList(listingOf: (config: RawConfig) => Listing): CardKind {
  return (config, context) => {
    if (holdsScript(config, changesEvents)) return placeholderCard(config, context);
    const shared = { entities: config.entities, title: [config.title, config.name].find(isPlainText) };
    if (config.defaultMode === 'Calendar') return calendarCard(shared, context);
    const listing = listingOf(config);
    const days = clamp(Math.round(v.parse(numberField, listing.days) ?? 7), 1, 62);
    const calendars = (v.parse(calendarsField, config.entities) ?? []).map(({ entity }) => entity);
    return agendaCard(days)(shared, withListedEvents(context, calendars, days, listing));
  };
}

/** A context whose calendars hold only the events that the card lists. */
function withListedEvents(
  context: CardContext,
  calendars: string[],
  days: number,
  { hidesPast, limit }: Listing,
): CardContext {
  const { home, locale, theme, now } = context;
  const today = calendarDay(locale, now);
  const resources = uniq(calendars).map((entity) => calendarEvents(entity, 1, days + 1));
  const coming = resources
    .flatMap((resource) =>
      (home.read(resource) ?? []).flatMap((event) =>
        shownEvent(locale, event, theme.primary).map((shown) => ({ ...shown, event, key: resource.key })),
      ),
    )
    .filter(({ lastDay, times }) => !lastDay.isBefore(today) && !(hidesPast && times && times.end <= now));
  const ordered = sortBy(coming, [({ firstDay }) => firstDay.valueOf(), ({ times }) => times?.start ?? 0]);
  const kept = ordered.slice(0, v.parse(numberField, limit) || undefined);
  function read<T>(resource: Resource<T>): T | undefined {
    const value = home.read(resource);
    if (!value || !resources.some(({ key }) => key === resource.key)) return value;
    return kept.filter(({ key }) => key === resource.key).map(({ event }) => event) as T;
  }
  return { ...context, home: { ...home, read } };
}

// A limit that may be passed to finish a day is not applied, so that no event of that day is missing.

/** It starts in its compact form. */
export const calendarCardPro: CardKind = eventList((config) => ({
  days: Math.min(
    v.parse(numberField, config.days_to_show) ?? 3,
    v.parse(numberField, config.compact_days_to_show) ?? Infinity,
  ),
  hidesPast: !config.show_past_events,
  limit: config.compact_events_complete_days ? undefined : config.compact_events_to_show,
}));

export const atomicCalendarCard: CardKind = eventList((config) => ({
  days: config.maxDaysToShow,
  hidesPast: config.hideFinishedEvents,
  limit: config.softLimit ? undefined : config.maxEventCount,
}));

export const plainCalendarCard: CardKind = eventList((config) => ({
  days: config.numberOfDays ?? config.days,
  hidesPast: config.hidePastEvents,
  limit: config.hardLimit ? config.eventsLimit : undefined,
}));

const PLANNER_CHANGES =
  /^(filter(Text)?|replaceTitleText|eventTitleField|initiallyHidden|hide(AllDayEvents|Weekend)|startingDayOffset)$/;

const plannerList = eventList((config) => ({
  days: config.days,
  hidesPast: config.hidePastEvents,
  limit: config.maxEvents,
}));

export const weekPlannerCard: CardKind = (config, context) => {
  const { startingDay = 'today', days, showTitle, calendars } = config;
  const isPlain = startingDay === 'today' && days !== 'month' && showTitle !== false;
  return isPlain && !holdsScript(config, (value, key) => !!value && PLANNER_CHANGES.test(key))
    ? plannerList({ ...config, entities: calendars }, context)
    : placeholderCard(config, context);
};
