import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, testContext } from '@/cards/testing';
import { contrast } from '@/scene/color';
import { laidOver } from '@/scene/server-theme';
import { darkTheme, lightTheme } from '@/scene/theme';
import { sectionBackdrop, sectionCards } from './section';

const context = () =>
  createCardContext(testContext({}, { themeWith: (names) => (names.length > 0 ? darkTheme : lightTheme) }));
const heading = { type: 'heading', heading: 'Hall' };

test("a section takes a theme and a grid card does not, though it passes its section's on", () => {
  const inkOf = (card) => nodesOf(drawCard(card), 'text')[0].color;
  const grid = { type: 'grid', theme: 'Night', cards: [heading] };
  expect(inkOf(context().card(grid))).toBe(lightTheme.text);
  expect(inkOf(sectionCards(grid, context())[0])).toBe(darkTheme.text);
  expect(inkOf(sectionCards({ ...grid, cards: [grid] }, context())[0])).toBe(darkTheme.text);
});

test('headings are legible on a background of any colour and opacity, in either theme', () => {
  const background = fc.record({ color: fc.stringMatching(/^#[0-9a-f]{6}$/), opacity: fc.nat(100) });
  const property = fc.property(background, fc.boolean(), (given, isDark) => {
    const { fill } = sectionBackdrop(
      { theme: isDark && 'Night', background: given, cards: [heading] },
      context(),
    );
    const { text, secondaryText } = isDark ? darkTheme : lightTheme;
    const ground = laidOver(fill, lightTheme.background);
    expect(Math.min(contrast(text, ground), contrast(secondaryText, ground))).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, { seed: 1, numRuns: 300, examples: [[{ color: '#ffddff', opacity: 50 }, true]] });
});

test.each([
  ['no words lie on it', '#000080', { type: 'tile' }],
  ['headings are legible on it', '#ffeecc', heading],
])('a background keeps its colour where %s', (_, color, card) => {
  const config = { background: { color, opacity: 100 }, cards: [card] };
  expect(sectionBackdrop(config, context()).fill).toBe(`${color}ff`);
});
