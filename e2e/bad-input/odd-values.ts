import fc from 'fast-check';
import type { Dice } from './dice';

export const ODD_NUMBERS = [
  0,
  -1,
  0.5,
  1e-9,
  101,
  -273.15,
  1e4,
  1e9,
  -1e9,
  2 ** 53,
  1e21,
  1e308,
  -1e308,
  5e-324,
];

export const INHERITED_NAMES = ['__proto__', 'constructor', 'toString', 'valueOf', 'hasOwnProperty'];

export const ODD_NAMES = [
  '<b>Bold</b> &amp; <img src=x onerror="alert(1)">',
  '</script><script>alert(1)</script>',
  `"quoted" 'twice' \\ \`thrice\``,
  '$& $1 $t(widget.name) %s',
  '👨‍👩‍👧‍👦🏠🇩🇪',
  '\u202eRight to left\u202c \u200fمطبخ',
  'Z\u0351\u0352\u0357\u0363'.repeat(40),
  'W'.repeat(10_000),
  'many words '.repeat(1000),
];

const ODD_TEXTS = [
  ...ODD_NAMES,
  ...INHERITED_NAMES,
  ...INHERITED_NAMES.map((name) => `mdi:${name}`),
  ...['', ' ', '\n\t\r', '\u0000', '\ud83d', '\u200b', '%', '#', '.', '/', '*', '((((', '-', '1,5'],
  ...['constructor.constructor', 'light.constructor', 'sensor.absent', 'Light.Upper Case'],
  ...['unknown', 'unavailable', 'none', 'on', '0', '-0', '1e400', '-1e400', '9'.repeat(400), '0x10'],
  ...['1e9%', '-50%', '0px', '1e9px', '0:0', '1:1e9', '1e9:1', '1e9d', '0s', '-5h', '1ms', '99:99:99'],
  ...['0000-00-00', '+275760-09-13T00:00:00Z', '0001-01-01T00:00:00Z', '2026-02-30T25:00:00'],
  ...['#12', 'rgb(1e9, -1, x)', 'var(--constructor)', '/(a+)+$/', '/api/%zz', 'javascript:alert(1)'],
];

/** Any JSON, with a leaning towards the values that break arithmetic, lookups and parsers. */
export function oddValue(dice: Dice): unknown {
  return dice.pick<() => unknown>([
    () => dice.pick(ODD_NUMBERS),
    () => dice.pick(ODD_NUMBERS),
    () => oddText(dice),
    () => oddText(dice),
    () => dice.pick([null, true, false, [], {}, [null], [[]], [{}], { a: { b: 1 } }]),
    () => dice.some(3, () => (dice.chance(0.5) ? dice.pick(ODD_NUMBERS) : oddText(dice))),
    () => JSON.parse(`{"${dice.pick(['__proto__', 'constructor'])}": {"type": "tile", "polluted": 1}}`),
    // An object with its own `toString` cannot be made a text, and costs its card. That has a test of its own.
    () => JSON.parse(dice.draw(fc.json({ maxDepth: 2 })).replaceAll('"toString":', '"valueOf":')),
  ])();
}

export function oddText(dice: Dice): string {
  return dice.pick(ODD_TEXTS);
}
