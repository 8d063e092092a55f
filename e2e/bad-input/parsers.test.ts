import { runInNewContext } from 'node:vm';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { matchesScreen } from '@/cards/core/conditions/screen';
import { columnWidths } from '@/cards/custom/layout-card/tracks';
import { markdownDocument } from '@/cards/built-in/markdown/document';
import { readMarkdown } from '@/markdown/read';
import { pixelsIn } from '@/cards/kit/layout/css-length';
import { linkControl } from '@/cards/kit/actions/link';
import { parseAspectRatio } from '@/cards/kit/pictures/aspect-ratio';
import { axisBounds } from '@/cards/kit/series/bounds';
import { nodesOf, testContext } from '@/cards/testing';
import { overlap, laidOut, tiles } from '@/dashboard/testing';
import { namedColor } from '@/entities/color';
import { originsOf } from '@/home-assistant/address';
import { themeFrom } from '@/scene/server-theme';
import { lightTheme } from '@/scene/theme';
import { picturePath } from '@/snapshot/resources/picture-path';
import { ROUNDS, SEED } from './effort';
import { INHERITED_NAMES } from './odd-values';

const COLOR = /^#[\da-f]{6}([\da-f]{2})?$/;
const NUMBERS = ['0', '1', '-1', '.5', '255', '1e9', '9'.repeat(400)];
const BASE = 'https://home.example';
const context = testContext();

const words = (list) => [...list.split(' '), ...NUMBERS, ...INHERITED_NAMES, ' ', '\n', '\u0000', '\u202e'];

/** Each with the pieces of its syntax, and what must hold for any text. Addresses are only ever parsed. */
const parsers = {
  'server addresses': {
    pieces: words('http:// https:// ftp:// home .local . : / @ [ ] :: ? # \\ % 192.168. 0x7f :8123 ü'),
    check(text) {
      for (const origin of originsOf(text)) {
        expect(origin).toMatch(/^https?:\/\/[^/@\s]+$/);
        expect(new URL(origin).origin).toBe(origin);
      }
    },
  },
  'picture addresses': {
    pieces: words(`${BASE} https:// other.example / // \\ .. ? & # @ : token=a data: \t`),
    check(text) {
      const path = picturePath(text, BASE);
      if (path !== undefined) expect(new URL(path, BASE).origin).toBe(BASE);
    },
  },
  links: {
    pieces: words('javascript: java script: https: mailto: intent: // / \\ \t ? # : a'),
    check(text) {
      const tap = linkControl(context, text, 'Link')?.tap;
      if (tap?.kind === 'url') expect(tap.url).toMatch(/^(https?|mailto|tel):/i);
      if (tap?.kind === 'navigate') expect(tap.path).not.toMatch(/^([a-z]+:|[/\\]{2})/i);
    },
  },
  colours: {
    pieces: words('var(-- primary-color ) ( , rgb( rgba( hsl( # ff red % / transparent'),
    check: (text) => expect(namedColor(lightTheme, text) ?? '#000000').toMatch(COLOR),
  },
  'theme variables': {
    pieces: words('var(--a) var(--primary-color) var(--rgb-a) var(-- ) ( , rgba( #fff red px'),
    check(text) {
      const names = [
        'a',
        'primary-color',
        'card-background-color',
        'primary-text-color',
        'ha-card-border-radius',
      ];
      const theme = themeFrom(Object.fromEntries(names.map((name) => [name, text])), lightTheme);
      for (const color of [theme.primary, theme.card, theme.text, ...Object.values(theme.variables)])
        expect(color).toMatch(COLOR);
      expect(theme.cardRadius).toBeLessThanOrEqual(28);
    },
  },
  'grid columns': {
    pieces: words('repeat( minmax( min( max( auto-fill auto-fit auto ) , fr px % em [ ]'),
    check(text) {
      const widths = columnWidths(text, { width: 700, gap: 8, cardCount: 3, leastCount: 0 });
      expect(Math.min(...widths)).toBeGreaterThanOrEqual(0);
      expect(widths.reduce((sum, each) => sum + each + 8, -8)).toBeCloseTo(700);
    },
  },
  'grid areas and lines': {
    pieces: words('"a b" "a a" "b . a" " a b . / span 3 -2'),
    check(text) {
      const placed = ['a', 'b', text].flatMap((area) =>
        tiles('T', { view_layout: { 'grid-area': area, 'grid-column': text } }),
      );
      const view = { type: 'custom:grid-layout', layout: { 'grid-template-areas': text }, cards: placed };
      const cards = laidOut(view, { width: 1200 });
      expect(cards).toHaveLength(3);
      cards.forEach((card, at) => {
        expect(card.x + card.width).toBeLessThan(1201);
        expect(cards.slice(0, at).some((other) => overlap(card, other))).toBe(false);
      });
    },
  },
  Markdown: {
    pieces: [
      ...words(
        '# > - 1. * ** ` ``` | --- [ ]( ) a <table> <tr> <td </table> <ol <li> <h1> <big> <font <ha-alert> <br> <center>',
      ),
      ...[' colspan=', ' size=', ' start=', ' style="font-size:', '">', '\n\n', '\n|-|-|\n'],
    ],
    check(text) {
      const { height, nodes } = markdownDocument(context, readMarkdown(text))(200);
      expect(height).toBeLessThan(1e7);
      for (const { x, y, width, size } of nodesOf(nodes, 'text'))
        if (!Number.isFinite(x + y + width + size)) expect.fail('A text has no place.');
    },
  },
  'media queries': {
    pieces: words('( ) min-width: width >= < px and not , screen orientation: portrait'),
    check: (text) => expect(matchesScreen(text, context)).toBeTypeOf('boolean'),
  },
  'lengths, ratios and bounds': {
    pieces: words('px em % : x ~ | + .'),
    check(text) {
      for (const value of [pixelsIn(text), parseAspectRatio(text), ...Object.values(axisBounds(text, text))])
        expect(Number.isFinite(value ?? 0)).toBe(true);
    },
  },
};

/** Work that grows with the square of this would take minutes. */
const PUMPED_LENGTH = 300_000;
/** Only to end a hang, which would otherwise stop the whole run. */
const HANGS_AFTER_MS = 10_000;

describe.each(Object.entries(parsers))('%s', (_, { pieces, check }) => {
  test('are read soundly from any mix of their syntax', () => {
    const piece = fc.oneof(
      { arbitrary: fc.constantFrom(...pieces), weight: 9 },
      fc.string({ maxLength: 3, unit: 'binary' }),
    );
    const text = fc.array(piece, { maxLength: 16, size: 'max' }).map((parts) => parts.join(''));
    fc.assert(
      fc.property(text, (each) => void check(each)),
      { seed: SEED, numRuns: 300 * ROUNDS },
    );
  });

  test('are read to the end when one piece is repeated without end', () => {
    for (const piece of pieces) {
      const text = `${pieces[0]}${piece.repeat(PUMPED_LENGTH / piece.length)}!`;
      const read = () => runInNewContext('check(text)', { check, text }, { timeout: HANGS_AFTER_MS });
      expect(read, JSON.stringify(piece.slice(0, 20))).not.toThrow();
    }
  });
});
