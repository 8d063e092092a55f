import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { calendarsOf, eventList } from '@/cards/custom/shared/event-list';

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
