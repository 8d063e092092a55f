import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { isoWeek } from '@/cards/custom/shared/event-list';
import { testEntity } from '@/cards/testing';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { forecast } from '@/snapshot/resources/forecast';
import { shown } from './testing';

const entity = 'calendar.home';
const event = (summary, day, hour) => ({
  summary,
  start: `2026-06-${day}T${hour}:00:00Z`,
  end: `2026-06-${day}T${hour}:30:00Z`,
});
const events = [
  event('Far', 22, 10),
  event('Old', 16, 13),
  event('Done', 17, 10),
  event('Next', 17, 15),
  event('Soon', 18, 10),
];
const resources = [2, 4, 8].map((ahead) => [calendarEvents(entity, 1, ahead), events]);
const card = (type, config) =>
  shown({ type: `custom:${type}`, entities: [entity], ...config }, { resources });

test.each([
  ['calendar-card-pro', {}, 'Next,Soon'],
  ['calendar-card-pro', { show_past_events: true, days_to_show: 7 }, 'Done,Next,Soon,Far'],
  ['calendar-card-pro', { compact_events_to_show: 1 }, 'Next'],
  ['calendar-card-pro', { compact_days_to_show: 1 }, 'Next'],
  [
    'calendar-card-pro',
    { compact_events_to_show: 1, show_past_events: true, compact_events_complete_days: true },
    'Done,Next',
  ],
  ['calendar-card-pro', { entities: [{ entity, compact_events_to_show: 1 }] }, 'Next'],
  ['calendar-card-pro', { entities: [{ entity, hidden_by_default: true }] }, ''],
  ['calendar-card-pro', { event_type: 'all_day' }, ''],
  ['calendar-card-pro', { entities: [entity, entity], filter_duplicates: true }, 'Next,Soon'],
  ['atomic-calendar-revive', { entities: [{ entity, maxDaysToShow: 1 }] }, 'Done,Next'],
  ['atomic-calendar-revive', { maxEventCount: 1, softLimit: 3 }, 'Done,Next,Soon,Far'],
  ['atomic-calendar-revive', { maxEventCount: 1, softLimit: 2 }, 'Done'],
  ['atomic-calendar-revive', { startDaysAhead: 0 }, 'Done,Next,Soon,Far'],
  ['calendar-card', { eventsLimit: 1 }, 'Done,Next'],
  ['atomic-calendar-revive', {}, 'Done,Next,Soon,Far'],
  ['atomic-calendar-revive', { showDeclined: false }, 'Done,Next,Soon,Far'],
  ['atomic-calendar-revive', { hideFinishedEvents: true }, 'Next,Soon,Far'],
  ['atomic-calendar-revive', { maxEventCount: 2 }, 'Done,Next'],
  ['calendar-card', { hidePastEvents: true, eventsLimit: 2, hardLimit: true }, 'Next,Soon'],
  ['week-planner-card', { calendars: [{ entity }], entities: undefined }, 'Done,Next,Soon,Far'],
  ['week-planner-card', { calendars: [{ entity }], days: 3, hidePastEvents: true }, 'Next,Soon'],
])('%s with %j lists %s', (type, config, listed) => {
  const { texts } = card(type, config);
  expect(texts.filter((text) => events.some(({ summary }) => summary === text)).join()).toBe(listed);
});

test.each([
  ['calendar-card-pro', { start_date: '+7' }],
  ['atomic-calendar-revive', { startDaysAhead: 1 }],
  ['calendar-card-pro', { entities: [{ entity, private: true }] }],
  ['calendar-card-pro', { entities: [{ entity, rules: [{ match: 'Doctor' }] }] }],
  ['calendar-card-pro', { skip_first_events: 1 }],
  ['calendar-card-pro', { event_order: 'latest_first' }],
  ['atomic-calendar-revive', { entities: [{ entity, eventTitle: 'Busy' }] }],
  ['atomic-calendar-revive', { entities: [{ entity, startTimeFilter: '09:00' }] }],
  ['calendar-card', { removeFromEventTitle: 'secret' }],
  ['week-planner-card', { calendars: [{ entity, filter: 'secret' }] }],
  ['week-planner-card', { calendars: [{ entity }], startingDay: 'monday' }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

const party = {
  summary: 'Party',
  start: '2026-06-17T11:00:00Z',
  end: '2026-06-17T14:00:00Z',
  location: 'Hall',
};
const slots = [{ time: Date.parse('2026-06-17T12:00:00Z'), condition: 'sunny', templow: -3 }];
const detailed = {
  entities: [testEntity(entity, 'on', { friendly_name: 'Home' }), testEntity('weather.home', 'rainy')],
  resources: [
    ...[4, 8].map((ahead) => [calendarEvents(entity, 1, ahead), [party, events[3]]]),
    [calendarEvents(entity, 1, 8, true), [{ ...party, description: '<b>Bring</b>\ncake' }]],
    [forecast('weather.home', 'daily'), { slots, fetchedAt: 0 }],
  ],
};

test.each([
  ['calendar-card-pro', {}, /^Hall$/],
  ['calendar-card-pro', { show_countdown: true }, /^in 3 hours$/],
  ['calendar-card-pro', { show_time_left: true, show_location: false }, /^Ends in 2 hours$/],
  ['calendar-card-pro', { show_end_time: false, time_24h: false }, /^3:00\sPM$/],
  ['calendar-card-pro', { show_week_numbers: 'simple', first_day_of_week: 'sunday' }, /^Week 25$/],
  [
    'calendar-card-pro',
    { weather: { entity: 'weather.home', date: { show_low_temp: true } } },
    /Sunny — \/ -3°$/,
  ],
  ['atomic-calendar-revive', { showCalendarName: true, showDescription: true }, /^Home · Hall · Bring cake$/],
  ['atomic-calendar-revive', { showWeekNumber: true }, /^Week 25$/],
])('%s with %j tells %s', (type, config, line) => {
  const { texts } = shown({ type: `custom:${type}`, entities: [entity], ...config }, detailed);
  expect(texts).toContainEqual(expect.stringMatching(line));
});

test.each([
  ['2026-01-01', 1],
  ['2027-01-03', 53],
  ['2027-01-04', 1],
  ['2024-12-30', 1],
])('%s lies in ISO week %i', (day, week) => {
  expect(isoWeek(dayjs(day))).toBe(week);
});

test('an empty calendar hides only once it is known to be empty', () => {
  const config = { hide_when_empty: true, event_type: 'all_day' };
  expect(card('calendar-card-pro', config).drawn).toEqual([]);
  expect(card('calendar-card-pro', { ...config, entities: ['calendar.unfetched'] }).drawn).toEqual([
    'native',
  ]);
});
