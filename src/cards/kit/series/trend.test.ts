import { expect, test } from 'vitest';
import { TEST_NOW, testEntity } from '@/cards/testing';
import { marksOf } from '@/scene/chart/testing';
import { rect } from '@/scene/shapes';
import { HOUR } from '@/time';
import { seriesContext, testHistory } from './testing';
import { trend, type TrendOptions } from './trend';

const WIDTH = 480;

/** The corners of the line, each with its height as a share of the line's range. */
function cornersOf(history: unknown, options: TrendOptions = {}) {
  const context = seriesContext({ entities: [testEntity('sensor.a', '5')] }, { 'history/sensor.a': history });
  const corners = marksOf(trend(context, 'sensor.a', options)(rect(0, 0, WIDTH, 100)))
    .filter(({ path }) => path.stroke)
    .flatMap(({ shapes }) => shapes.flat());
  const [top, bottom] = [Math.min(...corners.map(({ y }) => y)), Math.max(...corners.map(({ y }) => y))];
  return corners.map(({ x, y }) => ({
    hoursAgo: (options.hours ?? 24) * (1 - x / WIDTH),
    level: (bottom - y) / (bottom - top),
  }));
}

test('a short range has means of less than an hour', () => {
  // Every two minutes, and high in every other ten.
  const rows = Array.from({ length: 60 }, (_, at): [number, number] => [2 - at / 30, Math.floor(at / 5) % 2]);
  const peaks = cornersOf(testHistory(rows), { hours: 2 }).filter(
    ({ level, hoursAgo }) => level === 1 && hoursAgo > 0,
  );
  expect(peaks).toHaveLength(6);
});

test('a few readings are not averaged', () => {
  const history = testHistory([
    [24, 0],
    [13.7, 100],
    [13.6, 20],
    [2, 80],
  ]);
  expect(cornersOf(history).at(-1)!.level).toBeCloseTo(0.8, 2);
});

test('a long rest stays level until the change', () => {
  const corners = cornersOf(
    testHistory([
      [24, 0],
      [4, 2000],
    ]),
    { detailed: true },
  );
  expect(corners.filter(({ level }) => level === 0).at(-1)!.hoursAgo).toBeLessThan(4.5);
});

test('a value holds until the entity became unavailable', () => {
  const corners = cornersOf(
    testHistory([
      [24, 5],
      [10, 7],
      [5, 'unavailable'],
    ]),
    { detailed: true },
  );
  expect(corners.at(-1)!.hoursAgo).toBeCloseTo(5, 1);
});

test('an entity that is not recorded has a line since its state was set', () => {
  const corners = cornersOf({ ...testHistory([]), from: TEST_NOW - HOUR }, { hours: 1 });
  expect(corners[0]!.hoursAgo).toBeCloseTo(5 / 60, 2);
});
