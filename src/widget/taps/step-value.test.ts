import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { StepTap } from '@/scene/tap';
import { stepped } from './step-value';

const press = (by: number, more: Partial<StepTap> = {}): StepTap => ({
  kind: 'step',
  entityId: 'climate.hall',
  domain: 'climate',
  service: 'set_temperature',
  field: 'temperature',
  attribute: 'temperature',
  shown: 0,
  min: 7,
  max: 35,
  by,
  ...more,
});

test.each([
  [20.3, press(0.5), 21],
  [20.3, press(-0.5), 20],
  [20.2, press(0.5), 20.5],
  [20, press(0.5, { min: 7.2 }), 20.5],
  [1, press(2, { attribute: undefined, min: 1 }), 3],
  [34.9, press(0.5), 35],
  [36, press(0.5), undefined],
  ['b', press(1, { options: ['a', 'b'] }), 'a'],
  ['a', press(-1, { options: ['a', 'b', 'c'] }), 'c'],
  ['', press(1, { options: ['a', 'b', 'c'] }), 'a'],
  ['', press(-1, { options: ['a', 'b', 'c'] }), 'c'],
  [37, press(1, { options: [100, 0, 75, 25] }), 75],
  [37, press(-1, { options: [100, 0, 75, 25] }), 25],
  [100, press(1, { options: [100, 0, 75, 25] }), undefined],
])('case %#: a press from %j', (from, tap, to) => {
  expect(stepped(from, tap)).toBe(to);
});

test('a press lands on a step without float noise, about one step on, and never goes against itself', () => {
  const hundredths = fc.integer({ min: 700, max: 3500 });
  fc.assert(
    fc.property(hundredths, fc.constantFrom(1, 10, 25, 50, 100, -1, -10, -50), (from, by) => {
      const next = stepped(from / 100, press(by / 100));
      if (next === undefined) return void expect(from).toBe(by > 0 ? 3500 : 700);
      const to = Math.round(Number(next) * 100);
      expect([next, to % Math.abs(by)]).toEqual([to / 100, 0]);
      expect((to - from) / by).toBeGreaterThan(0);
      expect((to - from) / by).toBeLessThanOrEqual(1.5);
      expect(Math.min(3500, Math.max(700, to))).toBe(to);
    }),
    { seed: 4, numRuns: 500 },
  );
});
