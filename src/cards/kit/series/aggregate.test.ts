import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LeftToServer } from '@/cards/core/left-to-server';
import { aggregated, AGGREGATES, evenEdges, type Grouping } from './aggregate';
import { axisBounds } from './bounds';
import { bucketPoints } from './bucket-points';

const samples = [
  [-5, 4],
  [2, 10],
  [4, 1],
  [12, 7],
  [35, null],
  [52, 3],
].map(([time, value]) => ({ time: time!, value: value ?? null }));
const valuesOf = (grouping: Partial<Grouping>) =>
  aggregated(samples, {
    aggregate: 'avg',
    edges: [0, 10, 20, 30, 40, 50, 60, 70],
    until: 55,
    fill: 'last',
    ...grouping,
  }).map(({ value }) => value);

test.each(
  Object.entries({
    avg: 5,
    median: 4,
    min: 1,
    max: 10,
    first: 4,
    last: 1,
    sum: 15,
    delta: 9,
    diff: -3,
    increase: 7,
    time_avg: 3.4,
  }),
)('%s of a bucket, with the state in force at the start', (aggregate, value) =>
  expect(valuesOf({ aggregate } as Grouping)[0]).toBe(value),
);

test('empty buckets are filled as asked, but never after the fetch', () => {
  expect(valuesOf({ fill: 'last' })).toEqual([5, 7, 7, null, null, 3]);
  expect(valuesOf({ fill: 'zero' })).toEqual([5, 7, 0, 0, 0, 3]);
  expect(valuesOf({ fill: 'null' })).toEqual([5, 7, null, null, null, 3]);
});

test('a difference can begin where the bucket before ended', () => {
  expect(valuesOf({ aggregate: 'diff', startWithLast: true }).slice(0, 3)).toEqual([-3, 6, 0]);
});

test('dropped numbers count in a mean', () => {
  const thinned = [{ time: 0, value: 1, droppedCount: 3, droppedSum: 11 }];
  expect(aggregated(thinned, { aggregate: 'avg', edges: [0, 9], until: 9, fill: 'null' })[0]?.value).toBe(3);
});

test('a bucket that ends in a gap has no last value', () => {
  expect(valuesOf({ aggregate: 'last', edges: [10, 40] })).toEqual([null]);
});

test('a difference starts from the last number before a gap, and an empty bucket is filled as asked', () => {
  const grouping = { aggregate: 'diff', startWithLast: true, fill: 'null' } as const;
  expect(valuesOf(grouping)).toEqual([-3, 6, null, 0, null, -4]);
});

test('no function makes a number of a time in which there was none', () => {
  const times = fc.uniqueArray(fc.integer({ min: -20, max: 90 }));
  const aggregates = fc.constantFrom(...AGGREGATES, 'increase', 'time_avg');
  fc.assert(
    fc.property(times, aggregates, fc.boolean(), (all, aggregate, startWithLast) => {
      const gaps = all.sort((a, b) => a - b).map((time) => ({ time, value: null }));
      const grouping = { aggregate, startWithLast, edges: [0, 30, 60], until: 60, fill: 'last' } as const;
      expect(aggregated(gaps, grouping).map(({ value }) => value)).toEqual([null, null]);
    }),
    { seed: 14 },
  );
});

test('too many buckets are widened for a mean, but never for a sum', () => {
  expect(evenEdges({ start: 0, end: 6000 }, 1, ['avg'])).toHaveLength(3001);
  expect(() => evenEdges({ start: 0, end: 6000 }, 1, ['avg', 'sum'])).toThrow(LeftToServer);
});

test('a line through buckets breaks at a missing one, and ends at the fetch', () => {
  const buckets = [
    { start: 0, end: 10, value: 1 },
    { start: 20, end: 30, value: 2 },
  ];
  expect(bucketPoints(buckets, 0, 24).map(({ time, value }) => [time, value])).toEqual([
    [0, 1],
    [10, 1],
    [10, null],
    [20, 2],
    [24, 2],
  ]);
});

test('bounds are fixed, soft or margins', () => {
  expect(axisBounds(0, '~50')).toEqual({ min: 0, softMax: 50 });
  expect(axisBounds('|-20|', 'auto')).toEqual({ marginBelow: 20 });
});
