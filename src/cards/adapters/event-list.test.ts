import { expect, test } from 'vitest';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { callsOf, shown } from './testing';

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
  ['atomic-calendar-revive', { showAllDayEvents: false }],
  ['atomic-calendar-revive', { entities: [{ entity, eventTitle: 'Busy' }] }],
  ['atomic-calendar-revive', { entities: [{ entity, startTimeFilter: '09:00' }] }],
  ['calendar-card', { removeFromEventTitle: 'secret' }],
  ['week-planner-card', { calendars: [{ entity, filter: 'secret' }] }],
  ['week-planner-card', { calendars: [{ entity }], startingDay: 'monday' }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

test('Bubble’s calendar has no tap_action', () => {
  const tap_action = { action: 'perform-action', perform_action: 'script.flush' };
  const calendar = card('bubble-card', { card_type: 'calendar', tap_action });
  expect(calendar.texts).toContain('Next');
  expect(callsOf(calendar)).toEqual([]);
});
