import * as v from '@/libraries/valibot';
import { calendarCard } from '../calendar/calendar';
import type { CardContext, RawConfig } from '../card';
import { adapt, type Upstream } from '../declared-options';
import { isRecord } from '../fields';
import { entityList } from '../parts/entity-list';
import { LeftToServer } from '../placeholder/left-to-server';
import { eventList, isoWeek } from './event-list';

// Filters and rewritten titles could be there to hide private events, so a card with any is not drawn.
// The server tells neither declined nor private events, so the options for those change nothing.

const calendarsOf = (listed: unknown): RawConfig[] => v.parse(entityList(v.anyRecord), listed) ?? [];

const ATOMIC: Upstream = {
  project: 'totaldebug/atomic-calendar-revive',
  release: '11.0.0',
  options: {
    followed: `name maxDaysToShow maxEventCount softLimit hideFinishedEvents hideDuplicates hideCardIfNoEvents
      showAllDayEvents showHours showEndTime showLocation showDescription showCalendarName showRelativeTime
      showTimeRemaining showWeekNumber tap_action`,
    choices: { defaultMode: 'Event Calendar', startDaysAhead: '0', sortBy: 'start' },
    nested: {
      entities: {
        followed: 'entity name maxDaysToShow showHours showDescription',
        style: 'color icon eventTitleColor fontSize fontWeight showMultiDay',
        unsupported: `blocklist allowlist blocklistLocation allowlistLocation startTimeFilter endTimeFilter
          eventTitle titleReplace`,
      },
    },
    style: `language firstDayOfWeek cardHeight compactMode showLoader enableModeChange refreshInterval showDate offsetHeaderDate
      dateFormat eventDateFormat showEventDate showDatePerEvent showTodayTomorrow hoursOnSameLine allDayBottom
      showAllDayHours showMultiDay showMultiDayEventParts showEventIcon showCurrentEventLine showProgressBar
      showFullDayProgress dimFinishedEvents finishedEventOpacity finishedEventFilter titleLength descLength
      showNoEventDays showNoEventsForToday noEventText noEventsForNextDaysText fullDayEventText untilText
      showHiddenText hiddenEventText showDeclined showLastCalendarWeek calShowDescription plannerDaysToShow
      plannerRollingWeek disableEventLink disableLocationLink disableCalLink disableCalLocationLink linkTarget
      nameColor descColor descSize eventTitleColor locationIconColor locationTextSize eventBarColor
      eventCalNameColor eventCalNameSize progressBarColor progressBarBackgroundColor defaultCalColor
      calGridColor calDayColor calWeekDayColor calDateColor calEventBackgroundColor
      calActiveEventBackgroundColor hold_action double_tap_action`,
    unsupported: 'showPastDaysOfWeek',
  },
};

/** It tells how far off an event is only where `showRelativeTime` asks for that. */
export const atomicCalendarCard = adapt(ATOMIC, (config, context: CardContext) => {
  if (config.defaultMode === 'Calendar')
    return calendarCard({ entities: config.entities, title: config.name }, context);
  return eventList(context, {
    calendars: calendarsOf(config.entities).map(({ entity, name, ...own }) => ({
      entity,
      name,
      days: own.maxDaysToShow,
      showsTime: own.showHours,
      showsDescription: own.showDescription,
    })),
    title: config.name,
    days: config.maxDaysToShow,
    limit: config.maxEventCount,
    leeway: config.softLimit,
    kind: config.showAllDayEvents === false ? 'timed' : 'all',
    hidesPast: config.hideFinishedEvents,
    hidesDoubles: config.hideDuplicates,
    hidesWhenEmpty: config.hideCardIfNoEvents,
    showsTime: config.showHours,
    showsEnd: config.showEndTime,
    showsLocation: config.showLocation ?? true,
    showsDescription: config.showDescription,
    showsCalendar: config.showCalendarName,
    showsTimeToStart: config.showRelativeTime,
    showsTimeToEnd: config.showTimeRemaining,
    weekOf: config.showWeekNumber ? isoWeek : undefined,
    tap_action: config.tap_action,
  });
});

const PLAIN: Upstream = {
  project: 'ljmerza/calendar-card',
  release: '3.109.1',
  options: {
    followed: 'title numberOfDays eventsLimit hardLimit hidePastEvents hideTime showLocation showEventOrigin',
    nested: { entities: { followed: 'entity name' } },
    style: `timeFormat dateTopFormat dateBottomFormat progressBar showLocationIcon showMultiDay hideHeader
      highlightToday maxHeight hideDeclined disableLinks useSourceUrl fullDayEventText startText endText
      notifyEntity notifyDateTimeFormat`,
    unsupported: 'ignoreEventsExpression ignoreEventsByLocationExpression removeFromEventTitle',
  },
};

export const plainCalendarCard = adapt(PLAIN, (config, context: CardContext) =>
  eventList(context, {
    calendars: config.entities,
    title: config.title,
    days: config.numberOfDays,
    limit: config.eventsLimit,
    finishesDay: !config.hardLimit,
    hidesPast: config.hidePastEvents,
    showsTime: !config.hideTime,
    showsLocation: config.showLocation,
    showsCalendar: config.showEventOrigin,
  }),
);

const REWRITES = 'filter filterText replaceTitleText';

const PLANNER: Upstream = {
  project: 'FamousWolf/week-planner-card',
  release: '1.15.0',
  options: {
    followed: `title days maxEvents hidePastEvents hideAllDayEvents combineSimilarEvents showLocation
      showDescription`,
    choices: { startingDay: 'today', startingDayOffset: '0', maxDayEvents: '0', showTitle: 'true' },
    nested: {
      calendars: {
        followed: 'entity initiallyHidden',
        choices: { eventTitleField: 'summary' },
        style: 'name color icon hideInLegend',
        unsupported: REWRITES,
      },
      weather: {
        followed: 'entity showCondition showTemperature showLowTemperature',
        unsupported: 'useTwiceDaily',
      },
    },
    style: `compact columns noCardBackground eventBackground updateInterval texts locale dayFormat dateFormat
      timeFormat multiDayTimeFormat multiDayMode locationLink hideDaysWithoutEvents hideTodayWithoutEvents
      showLegend legendToggle showNavigation showWeekDayText`,
    unsupported: `${REWRITES} hideWeekend actions`,
  },
};

export const weekPlannerCard = adapt(PLANNER, (config, context: CardContext) => {
  if (config.days === 'month') throw new LeftToServer();
  const weather: RawConfig = isRecord(config.weather) ? config.weather : { entity: config.weather };
  return eventList(context, {
    calendars: calendarsOf(config.calendars).map(({ entity, initiallyHidden }) => ({
      entity,
      isHidden: initiallyHidden,
    })),
    title: config.title,
    days: config.days,
    limit: config.maxEvents,
    kind: config.hideAllDayEvents ? 'timed' : 'all',
    hidesPast: config.hidePastEvents,
    hidesDoubles: config.combineSimilarEvents,
    showsLocation: config.showLocation,
    showsDescription: config.showDescription,
    weather: {
      entity: weather.entity,
      showsCondition: weather.showCondition ?? true,
      showsHigh: weather.showTemperature,
      showsLow: weather.showLowTemperature,
    },
  });
});
