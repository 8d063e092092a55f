import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textWidth } from './measure';
import { rect } from './shapes';
import { text, wrap } from './text';

const STYLE = { size: 14, color: '#000000' };
const line = (content, width) => text(rect(0, 0, width, 20), content, STYLE);

test.each([
  ['1,234,567.8 Wh', 60, '1,234,567.8 Wh'],
  ['-$1,234.50', 40, '-$1,234.50'],
  ['12/31/2026, 11:30 PM', 60, '12/31/2026 …'],
  ['21.5 °C · Heating', 45, '21.5 °C…'],
  ['Heat · 21.5 °C · Eco', 90, 'Heat ·…'],
  ['Socket 2 kitchen', 75, 'Socket 2 …'],
  ['Living room', 50, 'Living…'],
  ['1,234,567.8 Wh', 30, '…'],
])('"%s" in %d dp shows as "%s"', (content, width, shown) => {
  expect(line(content, width).text).toBe(shown);
});

test('a line breaks around a number, even where that leaves it too wide', () => {
  expect(wrap('Total:1,234,567.8Wh', STYLE, 60)).toEqual(['Total:', '1,234,567.8Wh']);
});

test('in any format and at any width, a line fits and shows each number with its unit or not at all', () => {
  const amount = fc
    .tuple(
      fc.constantFrom('en', 'de', 'fr', 'de-CH', 'hi', 'ar-EG'),
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.constantFrom('', '%', '°', ' °C', ' kWh', ' km/h', ' µg/m³', ' inHg', ' €'),
    )
    .map(([tag, value, unit]) => new Intl.NumberFormat(tag).format(value / 100) + unit);
  const part = fc.oneof(amount, fc.constantFrom('Heating', 'Above horizon', '暖房中'));
  const amounts = (content) =>
    content
      .split(/ ·/)
      .map((each) => each.trim())
      .filter((each) => /\p{Nd}/u.test(each));
  fc.assert(
    fc.property(
      fc.array(part, { minLength: 1, maxLength: 4 }),
      fc.integer({ min: 0, max: 300 }),
      (parts, width) => {
        const node = line(parts.join(' · '), width);
        const shown = amounts(node.text.replace('…', ''));
        expect(shown).toEqual(amounts(parts.join(' · ')).slice(0, shown.length));
        expect(node.text).not.toMatch(/\p{Nd}…/u);
        expect(textWidth(node.text, node)).toBeLessThanOrEqual(width + 0.1);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
