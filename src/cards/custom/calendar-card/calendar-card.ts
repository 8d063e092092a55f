import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { eventList } from '@/cards/custom/shared/event-list';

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
