import { expect, test } from 'vitest';
import { HOUR } from '@/snapshot/resources/series/range';
import { aggregated, dayEdges, type Grouping } from './aggregate';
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
  Object.entries({ avg: 5, median: 4, min: 1, max: 10, first: 4, last: 1, sum: 15, delta: 9, diff: -3 }),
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

test('a day on which the clocks change is one bucket', () => {
  const end = Date.parse('2026-10-25T23:00Z');
  const edges = dayEdges({ start: end - 48 * HOUR, end }, 1, 'Europe/Berlin');
  expect(edges.map((edge) => (end - edge) / HOUR)).toEqual([49, 25, 0]);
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
