import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { adapt, followedOptions } from './declared-options';
import { LeftToServer } from './left-to-server';

const options = {
  followed: 'entity name',
  choices: { func: 'min max', rounded: 'true' },
  nested: { series: { followed: 'entity', style: 'curve', unsupported: 'transform' } },
  style: 'font_size',
  unsupported: 'offset',
};

test('an adapter sees the options that it follows, and no style or stray key', () => {
  const kind = adapt({ project: 'a/b', release: '1.0', options }, (config) => config);
  const series = ['sensor.a', { entity: 'sensor.b', curve: 'smooth', stray: 1 }];
  expect(kind({ type: 'custom:b', name: 'A', func: 'max', font_size: 3, stray: 1, series }, {})).toEqual({
    type: 'custom:b',
    name: 'A',
    func: 'max',
    series: ['sensor.a', { entity: 'sensor.b' }],
  });
});

test.each([
  { offset: '-1d' },
  { offset: 0 },
  { func: 'median' },
  { func: ['min', 'median'] },
  { func: { of: 'min' } },
  { rounded: false },
  { series: [{ entity: 'sensor.a' }, { transform: 'return x * 2' }] },
  { series: { transform: 'return x * 2' } },
])('%j is left to the server', (config) => {
  expect(() => followedOptions(options, config)).toThrow(LeftToServer);
});

test.each([[null], [false], [''], [[]], [{}]])(
  'an unsupported option that is %j asks for nothing',
  (offset) => {
    expect(followedOptions(options, { name: 'A', offset })).toEqual({ name: 'A' });
  },
);

test('a card that hands its options on keeps all but its own style', () => {
  const config = { any: 1, font_size: 3 };
  expect(followedOptions({ followed: '*', style: 'font_size' }, config)).toEqual({ any: 1 });
});

test("a custom card in a format that its adapter does not know is a placeholder, and a built-in one's is an error", () => {
  expect(shown({ type: 'custom:compass-card', entity: 'sensor.bearing' }).drawn).toEqual(['placeholder']);
  expect(shown({ type: 'custom:weather-card', layout: 'wide' }).drawn).toEqual(['placeholder']);
  expect(shown({ type: 'gauge' }).drawn).toEqual(['error']);
});
