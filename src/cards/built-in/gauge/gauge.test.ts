import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gaugeShare } from '@/cards/kit/dials/gauge';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { lightTheme } from '@/scene/theme';
import { textsOf } from '@/scene/transform';
import { gaugeCard } from './gauge';

function draw(state, options = {}) {
  const entities = [testEntity('sensor.level', state, { unit_of_measurement: '%', friendly_name: 'Level' })];
  const nodes = drawCard(gaugeCard({ entity: 'sensor.level', ...options }, testContext({ entities })));
  return { texts: textsOf(nodes), paths: nodesOf(nodes, 'vector')[0].paths };
}

const { success, warning, error } = lightTheme;
const BLUE = '#039be5';
const severity = { red: 80, green: 10, yellow: 50 };

test.each([
  ['5', BLUE],
  ['10', success],
  ['49.9', success],
  ['50', warning],
  ['200', error],
])('at %s the severity is %s', (state, color) =>
  expect(draw(state, { severity }).paths.at(-1).stroke).toBe(color),
);

test('segments outrank severity, in any order and with numbers in quotes', () => {
  const segments = [
    { from: '40', color: '#112233' },
    { from: 0, color: '#445566' },
  ];
  expect(draw('45', { severity, segments }).paths.at(-1).stroke).toBe('#112233');
});

test('the arc ends at the value, and at the end of the dial for one beyond it', () => {
  expect(draw('10', { min: -10, max: 30 }).paths.at(-1).d).toMatch(/ 50.00 10.00$/);
  const { paths, texts } = draw('250');
  expect([paths.at(-1).d, texts[0]]).toEqual([paths[0].d, '250%']);
  expect(draw('-5').paths).toHaveLength(1);
});

test('a needle points over every band', () => {
  const { paths } = draw('50', { needle: true, severity });
  expect(paths.slice(0, -2).map(({ stroke }) => stroke)).toEqual([BLUE, success, warning, error]);
  expect(paths.at(-1).d).toMatch(/^M50.00 [\d.]+L50.00 /);
});

test.each([
  ['unavailable', 'Unavailable'],
  ['unknown', 'Unknown'],
])('%s leaves the dial empty', (state, words) => {
  const { paths, texts } = draw(state, { needle: true, unit: 'kg' });
  expect([paths.length, texts]).toEqual([1, [words, 'Level']]);
});

test('every range and value gives a share of the dial', () => {
  const property = fc.property(fc.double(), fc.double(), fc.double(), (min, max, value) => {
    const share = gaugeShare({ min, max }, value);
    return share >= 0 && share <= 1;
  });
  fc.assert(property, { seed: 1 });
});

test("`color` paints the arc or a needle's dial, unless there are bands", () => {
  const color = '#112233';
  expect(draw('5', { color }).paths.at(-1).stroke).toBe(color);
  expect(draw('5', { color, needle: true }).paths.map(({ stroke }) => stroke)).toContain(color);
  expect(draw('5', { color, severity }).paths.at(-1).stroke).toBe(BLUE);
});
