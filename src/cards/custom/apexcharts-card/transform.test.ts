import { expect, test } from 'vitest';
import { knownTransform } from './transform';

test.each([
  ['return x / 1000;', '1500', 1.5],
  ['return parseFloat(x) * -3.6', 10, -36],
  ['return -x\n', '2', -2],
  ['return Math.round(x)', '2.5', 3],
  ['return x / 1000', 'unavailable', null],
  ['return x * 2', null, null],
  ['return x / 0', '1', null],
  ["return x == 'heating' ? 1 : 0", 'heating', 1],
  ['return x === "on" ? 5 : -1;', 'off', -1],
])('%j makes of %j %j', (code, recorded, value) => expect(knownTransform(code)(recorded)).toBe(value));

test.each([
  'return x + 1',
  'return x / 1 000',
  'return\nx',
  'x / 2',
  "return x == 'not home' ? 1 : 0",
  "return x == ' on' ? 1 : 0",
  "return x == '1' ? 1 : 0",
  'return x * 2; alert(1)',
  'return hass.states.a.state',
])('%j is not known', (code) => expect(knownTransform(code)).toBeUndefined());
