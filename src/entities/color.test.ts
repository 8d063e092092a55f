import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { lightTheme } from '@/scene/theme';
import { inlineIconColor, lightColor, namedColor, stateColor } from './color';

const themed = (variables) => ({ ...lightTheme, variables });

test.each([
  ['red', '#f44336'],
  ['var(--red-color)', '#f44336'],
  ['var(--brand)', '#123456'],
  ['var(--absent, var(--brand))', '#123456'],
  ['#0f0', '#00ff00'],
  [[255, 128, 0], '#ff8000'],
  ['var(--absent)', undefined],
  ['constructor', undefined],
  [7, undefined],
])('the colour %j is %s', (name, color) => {
  expect(namedColor(themed({ brand: '#123456' }), name)).toBe(color);
});

test("a theme's colour reaches the states that use it, unless it colours the state itself", () => {
  const lock = testEntity('lock.a', 'unlocked');
  const colorWith = (variables) => stateColor(testContext({}, { theme: themed(variables) }), lock);
  expect(colorWith({ 'red-color': '#aa0000' })).toBe('#aa0000');
  expect(colorWith({ 'red-color': '#aa0000', 'state-lock-unlocked-color': '#0000aa' })).toBe('#0000aa');
});

test("an icon in a line of text keeps the text's colour while its entity is at rest", () => {
  const colorOf = (state, config) => inlineIconColor(testContext(), testEntity('fan.a', state), config);
  expect([colorOf('on', 'state'), colorOf('on', 'red')]).toEqual(['#00bcd4', '#f44336']);
  expect([colorOf('off', 'state'), colorOf('off', 'red'), colorOf('on', 'none')]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test("no light's colour vanishes on a white card", () => {
  const channel = fc.integer({ min: 0, max: 255 });
  fc.assert(
    fc.property(fc.tuple(channel, channel, channel), (rgb_color) => {
      const { r, g, b } = colord(lightColor(testEntity('light.a', 'on', { rgb_color }))).toRgb();
      expect(Math.min(r, g, b)).toBeLessThanOrEqual(225);
    }),
    { seed: 1, examples: [[[255, 255, 255]], [[255, 229, 229]]] },
  );
});
