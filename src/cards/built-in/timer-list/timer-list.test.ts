import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { TEST_NOW, testEntity } from '@/cards/testing';
import { listedTimers } from '@/snapshot/resources/timer-list';

const finishes_at = new Date(TEST_NOW + 90_000).toISOString();
const timers = [
  { timer_id: 'a', name: 'Eggs', status: 'active', total_duration: 300, finishes_at },
  { timer_id: 'b', name: null, status: 'paused', total_duration: 600, paused_remaining: 45 },
  { timer_id: 'c', name: 'Rice', status: 'cancelled', total_duration: 60 },
];
const { texts, taps } = shown(
  { type: 'timer-list', entity: 'timer_list.kitchen', title: 'Cooking' },
  {
    entities: [testEntity('timer_list.kitchen', '1')],
    resources: [[listedTimers('timer_list.kitchen'), timers]],
  },
);

test('shows what is left of the running and paused timers, as of now', () => {
  expect(texts).toEqual(['Cooking', 'as of 12:00', '2', '1:30', 'Eggs', '0:45', '10:00']);
});

test('pauses, resumes and cancels a timer by its id', () => {
  expect(
    taps.filter(({ service }) => service).map(({ service, data }) => `${service} ${data.timer_id}`),
  ).toEqual(['pause_timer a', 'cancel_timer a', 'unpause_timer b', 'cancel_timer b']);
});
