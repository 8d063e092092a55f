import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { nodesOf, testLocale } from '@/cards/testing';
import { HOUR } from '@/time';
import { rect } from '../shapes';
import { lightTheme } from '../theme';
import { mirrored, textsOf } from '../transform';
import type { Chart, LineSeries, Series } from './chart';
import { drawChart } from './draw-chart';
import { reduced } from './reduce';
import { axisReader, barValues, lineOf, marksOf } from './testing';

const [RED, BLUE] = ['#ff0000', '#0000ff'];
const style = { theme: lightTheme, locale: testLocale() };
const pointsOf = (values: (number | null)[]) => values.map((value, at) => ({ time: at * HOUR, value }));
const line = (values: (number | null)[], options: Partial<LineSeries> = {}): Series => ({
  kind: 'line',
  points: pointsOf(values),
  color: RED,
  curve: 'step',
  width: 2,
  ...options,
});
const bars = (values: number[], color: string, stack?: string): Series => ({
  kind: 'bar',
  color,
  stack,
  bars: values.map((value, at) => ({ start: at * HOUR, end: (at + 1) * HOUR, value })),
});
const draw = (series: Series[], options: Partial<Chart> = {}, area = rect(0, 0, 340, 200)) => [
  drawChart(area, { start: 0, end: 6 * HOUR, series, ...options }, style),
];
const near = (values: number[]) => values.map((value) => expect.closeTo(value, 1));
const valuesOf = (nodes: ReturnType<typeof draw>, color = RED) =>
  lineOf(nodes, color)
    .flat()
    .map(({ y }) => axisReader(nodes)(y));

describe('lines', () => {
  test('a gap stays a gap, and a step holds until it begins', () => {
    const [before, after, ...others] = lineOf(draw([line([1, 2, null, null, 3, 4])]), RED);
    const hour = (after!.at(-1)!.x - before![0]!.x) / 5;
    expect(others).toEqual([]);
    expect((after![0]!.x - before!.at(-1)!.x) / hour).toBeCloseTo(2, 1);
  });

  test('no data says so', () => {
    expect(textsOf(draw([line([null, null])]))).toEqual(['No data for this period']);
  });

  test('one point is a dot', () => {
    expect(marksOf(draw([line([null, 5])])).filter(({ path }) => path.fill === RED)).toHaveLength(1);
  });

  test('the words for no data wrap in a narrow chart', () => {
    const lines = nodesOf(draw([], {}, rect(0, 0, 90, 100)), 'text');
    expect(lines.map(({ text }) => text)).toEqual(['No data for this', 'period']);
  });

  test('the dot of a reading that has just come is whole', () => {
    const nodes = draw([line([null, 5])], { end: HOUR, bare: true });
    const { path, shapes } = marksOf(nodes).find((mark) => mark.path.fill === RED)!;
    expect(shapes[0]![0]!.x + 2 * Number(/a([\d.]+)/.exec(path.d)![1])).toBe(340);
  });

  test.each([
    [[3e12, 4.5e12], 340, 120, ['3.0×10¹²', '3.5×10¹²', '4.0×10¹²', '4.5×10¹²']],
    [[-2e7, 2e7], 140, 90, ['-20×10⁶', '0', '20×10⁶']],
    [[-2e7, 2e7], 340, 90, ['-20,000,000', '0', '20,000,000']],
    [[12_345_670, 12_345_690], 140, 90, ['12,345,670', '12,345,680', '12,345,690']],
    [[130, 1170], 340, 70, ['0', '600', '1,200']],
    [[-12.5, 21.5], 340, 70, ['-30', '0', '30']],
    [[1e-8, 2e-8], 340, 90, ['0.0', '0.5', '1.0']],
  ])('the axis of %j at %d × %d', (values, width, height, expected) => {
    const texts = nodesOf(draw([line(values)], {}, rect(0, 0, width, height)), 'text');
    expect(texts.filter(({ align }) => align === 'right').map(({ text }) => text)).toEqual(expected);
  });

  test.each([0, 21.5, -3, 1e6])('a flat line at %d lies at its value', (value) => {
    for (const read of valuesOf(draw([line([value, value, value])]))) {
      expect(Math.abs(read - value)).toBeLessThanOrEqual(Math.abs(value) / 1000 + 0.01);
    }
  });

  test('values outside the span do not stretch the axis', () => {
    const nodes = draw([line([900, 2, 3, 4])], { start: HOUR });
    expect(axisReader(nodes)(0)).toBeLessThan(6);
  });

  test('stacked lines add up', () => {
    const nodes = draw([line([1, 1], { stack: 'a' }), line([2, 2], { stack: 'a', color: BLUE })]);
    expect(valuesOf(nodes, BLUE)[0]).toBeCloseTo(3, 1);
  });

  test('a fixed end holds, and a soft one gives way', () => {
    expect(textsOf(draw([line([2, 80])], { axes: [{ min: 0, max: 50 }] })).slice(0, 6)).toEqual([
      '0',
      '10',
      '20',
      '30',
      '40',
      '50',
    ]);
    expect(textsOf(draw([line([2, 80])], { axes: [{ softMin: 0, softMax: 50 }] }))).toContain('80');
  });

  test('a logarithmic axis counts in powers', () => {
    const texts = textsOf(draw([line([1, 0, 10_000])], { axes: [{ logarithmic: true }] }));
    expect(texts.slice(0, 5)).toEqual(['1', '10', '100', '1,000', '10,000']);
  });
});

describe('bars', () => {
  test('negatives stack downwards and positives upwards', () => {
    const nodes = draw([bars([2, -1, 3], RED, 'a'), bars([1, -2, -1], BLUE, 'a')]);
    expect(barValues(nodes, RED)).toEqual(near([2, -1, 3]));
    expect(barValues(nodes, BLUE)).toEqual(near([1, -2, -1]));
    const feet = marksOf(nodes)
      .find(({ path }) => path.fill === BLUE)!
      .shapes.map(([foot]) => axisReader(nodes)(foot!.y));
    expect(feet).toEqual(near([2, -1, 0]));
  });

  test('a day of five-minute bars has no false gaps', () => {
    const nodes = draw([bars(Array(288).fill(1), RED)], { end: 288 * HOUR });
    const { shapes } = marksOf(nodes).find(({ path }) => path.fill === RED)!;
    const gaps = shapes.slice(1).map((shape, at) => Math.round(shape[0]!.x - shapes[at]!.at(-1)!.x));
    expect(new Set(gaps)).toEqual(new Set([0]));
  });

  test('more bars than dp keep the tallest', () => {
    const values = Array.from({ length: 5000 }, (_, at) => (at === 2345 ? 9 : 1));
    const drawn = barValues(draw([bars(values, RED)], { end: 5000 * HOUR }), RED);
    expect(drawn.length).toBeLessThan(340);
    expect(Math.max(...drawn)).toBeCloseTo(9, 1);
  });
});

test('time runs to the right in a mirrored scene', () => {
  const nodes = draw([line([1, 2, 3])]);
  expect(nodesOf(mirrored(nodes, 340), 'text')).toEqual(nodesOf(nodes, 'text'));
});

test('spikes survive reduction, in order, with at most three points to a column', () => {
  const readings = fc.array(fc.integer({ min: -1000, max: 1000 }), {
    minLength: 1,
    maxLength: 400,
    size: 'max',
  });
  fc.assert(
    fc.property(
      readings,
      fc.integer({ min: 1, max: 50 }),
      fc.constantFrom('step', 'smooth'),
      (values, column, curve) => {
        const run = values.map((value, time) => ({ time, value }));
        const kept = reduced(run, column, curve);
        expect(kept).toEqual(run.filter((point) => kept.includes(point)));
        expect([kept[0], kept.at(-1)]).toEqual([run[0], run.at(-1)]);
        for (let start = 0; start < values.length; start += column) {
          const inColumn = kept
            .filter(({ time }) => time >= start && time < start + column)
            .map(({ value }) => value);
          const all = values.slice(start, start + column);
          expect([Math.min(...inColumn), Math.max(...inColumn)]).toEqual([
            Math.min(...all),
            Math.max(...all),
          ]);
          expect(inColumn.length).toBeLessThanOrEqual(start === 0 ? 4 : 3);
        }
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

test('any data at any size gives finite paths, and labels that are whole, distinct and inside', () => {
  const value = fc.oneof(fc.integer({ min: -5, max: 5 }), fc.double({ min: -1e7, max: 1e7, noNaN: true }));
  const values = fc.array(fc.option(value), { maxLength: 7 });
  const side = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(values, side, side, fc.boolean(), fc.boolean(), (all, width, height, bare, logarithmic) => {
      const series = [
        line(all, { curve: 'smooth', fill: { opacity: 0.2, fade: true } }),
        bars(all.slice(0, 2).map(Number), BLUE),
      ];
      const nodes = draw(series, { bare, axes: [{ logarithmic }] }, rect(0, 0, width, height));
      expect(JSON.stringify(nodes)).not.toMatch(/NaN|Infinity|null/);
      const labels = nodesOf(nodes, 'text');
      for (const label of labels) {
        expect(label.x >= -0.01 && label.x + label.width <= width + 0.01).toBe(true);
        expect(label.y >= -0.01 && label.y + label.height <= height + 0.01).toBe(true);
      }
      const ticks = labels
        .filter(({ align }) => align === 'right')
        .map((label) => label.fullText ?? label.text);
      expect(new Set(ticks).size).toBe(ticks.length);
    }),
    { seed: 5, numRuns: 400 },
  );
});

test('of two labels in one place only the first is drawn', () => {
  const peak = (label: string) =>
    line([1, 9, 1], { labels: [{ time: 0, value: 9, text: label, below: false }] });
  const texts = textsOf(draw([peak('first'), peak('second')]));
  expect([texts.includes('first'), texts.includes('second')]).toEqual([true, false]);
});
