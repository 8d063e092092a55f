import { calendarCard } from '@/cards/built-in/calendar/calendar';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { calendarsOf, eventList, isoWeek } from '@/cards/custom/shared/event-list';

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
