import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Card, RawConfig } from '@/cards/core/card';
import type { Deferral } from '@/cards/registry/resolve-card';
import { nodesOf } from '@/cards/testing';
import { whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import { lightTheme } from '@/scene/theme';
import { drawPage } from './draw-page';
import { paginate } from './paginate';
import { laidOut, nameOf, overlap } from './testing';

/** Stands in for every card that holds no others, with the sizes that its config gives. */
const blocks: Deferral = (config, resolve) => {
  if (config.type !== 'block') return resolve();
  const { name = 'block', height, every, heading, grid } = config as Record<string, never>;
  const card: Card = {
    grid: heading ? { columns: 'full' } : grid,
    keepWithNext: heading,
    height: () => height,
    draw: (size) => [text(whole(size), name, { size: 1, color: '#000000' })],
  };
  const count = Math.floor((height - 1) / every);
  return every ? { ...card, breaks: () => Array.from({ length: count }, (_, at) => (at + 1) * every) } : card;
};

const block = (name: string, height = 56, options: object = {}) => ({
  type: 'block',
  name,
  height,
  ...options,
});
const heading = (name: string) => block(name, 24, { heading: true });
const pagesOf = (view: RawConfig, pageHeight: number, width = 364) =>
  paginate(laidOut(view, { width, pageHeight, defer: blocks }), pageHeight);
const namesOn = (...given: Parameters<typeof pagesOf>) =>
  pagesOf(...given).map((page) => page.map(nameOf).join(''));

describe('page breaks', () => {
  test('come between cards', () => {
    expect(namesOn({ cards: [...'ABCDE'].map((name) => block(name)) }, 130)).toEqual(['AB', 'CD', 'E']);
  });

  test('come between the cards of nested stacks', () => {
    const inner = { type: 'vertical-stack', cards: [block('B'), block('C')] };
    expect(namesOn({ cards: [{ type: 'vertical-stack', cards: [block('A'), inner] }] }, 130)).toEqual([
      'AB',
      'C',
    ]);
  });

  test('take headings along with their card, also from another section', () => {
    const sections = [{ cards: [block('A'), heading('h')] }, { cards: [heading('i'), block('B')] }];
    expect(namesOn({ sections }, 150)).toEqual(['A', 'hiB']);
  });

  test('leave a heading out where its card needs the page', () => {
    expect(namesOn({ cards: [heading('h'), block('A'), heading('i'), block('B')] }, 56)).toEqual(['A', 'B']);
  });

  test('let columns flow on independently', () => {
    const sections = [
      { cards: [block('A', 150), block('B', 150)] },
      { cards: [...'CDEF'].map((name) => block(name)) },
    ];
    const pages = pagesOf({ sections }, 200, 760);
    expect(pages.map((page) => page.map(nameOf).join(''))).toEqual(['ACDE', 'BF']);
    expect(pages[1]?.map(({ y }) => y)).toEqual([0, 0]);
  });

  test('split a long list at its rows, starting under the card before it', () => {
    const pages = pagesOf({ cards: [block('A'), block('L', 480, { every: 40 })] }, 200);
    expect(pages.map((page) => page.at(-1)?.height)).toEqual([120, 200, 160]);
    expect(pages.map((page) => page.at(-1)?.slice?.offset)).toEqual([0, 120, 320]);
  });

  test('shrink a tall card that cannot be split, and never cut through its text', () => {
    expect(pagesOf({ cards: [block('A', 300)] }, 200)).toMatchObject([[{ height: 200, shrunkFrom: 300 }]]);
    expect(pagesOf({ cards: [block('A', 500)] }, 200)).toMatchObject([[{ height: 200, shrunkFrom: 500 }]]);
  });

  test('shrink a row of a list that is taller than the page', () => {
    expect(pagesOf({ cards: [block('L', 210, { every: 70 })] }, 56)).toMatchObject(
      [0, 70, 140].map((offset) => [{ height: 56, shrunkFrom: 70, slice: { offset } }]),
    );
  });

  test('shrink a card to fill a page only where that is allowed', () => {
    const placed = laidOut({ cards: [block('A', 100), block('B', 100)] }, { pageHeight: 200, defer: blocks });
    expect([true, false].map((mayShrink) => paginate(placed, 200, mayShrink).length)).toEqual([1, 2]);
  });

  test('narrow the gaps of a low page as far as another card needs, and no further', () => {
    const tops = (height: number) =>
      pagesOf({ cards: [...'ABC'].map((name) => block(name)) }, height)[0]?.map(({ y }) => y);
    expect([tops(178), tops(190)]).toEqual([
      [0, 61, 122],
      [0, 64, 128],
    ]);
  });

  test('let a card that adapts to its height give up a fifth of it, and no more', () => {
    const charts = [...'AB'].map((name) => block(name, 200, { grid: { min_rows: 2 } }));
    const [page] = pagesOf({ cards: charts }, 370);
    expect(page?.map(({ height, shrunkFrom }) => [height, shrunkFrom])).toEqual([
      [200, undefined],
      [162, undefined],
    ]);
    expect(namesOn({ cards: charts }, 360)).toEqual(['A', 'B']);
    expect(namesOn({ cards: [block('A', 200), block('B', 200)] }, 370)).toEqual(['A', 'B']);
  });

  test('keep the text of such a card at its size on a page that is lower than the card', () => {
    const [[chart] = []] = pagesOf({ cards: [block('A', 400, { grid: { min_rows: 2 } })] }, 150);
    expect([chart?.height, chart?.shrunkFrom, chart?.slice]).toEqual([150, undefined, undefined]);
  });

  test('let a card that would shed lines give up only the room that the grid added', () => {
    const lines = (rows: unknown) => ({
      sections: [{ cards: [block('A', 104, { grid: { rows, min_rows: 1 } })] }],
    });
    expect(pagesOf(lines('auto'), 100)).toMatchObject([[{ height: 100, shrunkFrom: 104 }]]);
    expect(pagesOf(lines(4), 110)).toMatchObject([[{ height: 110, shrunkFrom: undefined }]]);
  });

  test('let a picture be cropped to a page of any height', () => {
    const cards = [block('P', 400, { grid: { crops: true } })];
    expect(pagesOf({ cards }, 60)).toMatchObject([[{ height: 60, shrunkFrom: undefined }]]);
  });

  test('shrink a chart from its least height on a page that is lower than that, and never cut it', () => {
    const chart = block('A', 400, { grid: { min_rows: 2 } });
    expect(pagesOf({ cards: [chart] }, 90)).toMatchObject([[{ height: 90, shrunkFrom: 120 }]]);
    expect(pagesOf({ cards: [chart] }, 55)).toMatchObject([
      [{ height: 55, shrunkFrom: expect.closeTo(100) }],
    ]);
  });

  test.each([
    ['a list', 56, [heading('h'), block('L', 360, { every: 40 })], ['HhL', 'L']],
    ['a picture', 56, [block('P', 400)], ['HP']],
    ['a chart', 150, [block('C', 400, { grid: { min_rows: 2 } })], ['HC']],
  ])('do not leave the header alone on the first page before %s', (_, headerHeight, cards, expected) => {
    expect(namesOn({ header: { card: block('H', headerHeight) }, sections: [{ cards }] }, 400)).toEqual(
      expected,
    );
  });

  test("close a section's background around its cards on each page", () => {
    const pages = pagesOf(
      { sections: [{ background: true, cards: [...'ABC'].map((name) => block(name)) }] },
      150,
    );
    const backgrounds = pages.map((page) => nodesOf(drawPage(page, lightTheme), 'box'));
    expect(backgrounds).toMatchObject([
      [{ y: 0, height: 136, width: 364 }],
      [{ y: 0, height: 72, width: 364 }],
    ]);
  });
});

const upTo = (max: number, min = 1) => fc.integer({ min, max });
const maybe = <T>(value: fc.Arbitrary<T>) => fc.option(value, { nil: undefined, freq: 2 });
const leaf = fc.record({
  type: fc.constant('block'),
  height: fc.oneof(fc.constant(56), upTo(700, 20)),
  every: maybe(upTo(120, 20)),
  grid: maybe(fc.record({ columns: upTo(24), rows: maybe(upTo(5)) })),
  view_layout: fc.record({
    position: maybe(fc.constant('sidebar')),
    'grid-area': maybe(fc.constantFrom('a', 'b', 'c', '1 / 2', '2 / 1 / span 2 / -1')),
  }),
});
const layout = fc.record({
  'grid-template-columns': fc.constantFrom(
    '1fr 2fr',
    '20% 900px',
    'repeat(auto-fit, minmax(120px, 1fr))',
    'nonsense(',
  ),
  'grid-template-areas': maybe(fc.constant('"a b" "c b"')),
});
const { card } = fc.letrec<{ card: unknown }>((tie) => ({
  card: fc.oneof(
    { maxDepth: 3, depthSize: 'small' },
    { arbitrary: leaf, weight: 4 },
    fc.record({
      type: fc.constantFrom(
        'vertical-stack',
        'horizontal-stack',
        'grid',
        'custom:stack-in-card',
        'custom:layout-card',
      ),
      cards: fc.array(tie('card'), { maxLength: 6 }),
      title: maybe(fc.constant('Title')),
      square: fc.boolean(),
      layout_type: fc.constantFrom('grid', 'vertical', 'masonry'),
      layout,
      grid_options: maybe(fc.record({ columns: upTo(12, 6), rows: upTo(4) })),
    }),
  ),
}));
const cards = fc
  .array(fc.tuple(fc.boolean(), card), { maxLength: 6 })
  .map((pairs) =>
    pairs.flatMap(([isHeaded, each]) => (isHeaded ? [heading('h'), block('first'), each] : [each])),
  );
const section = fc.record({ cards, column_span: upTo(3), row_span: upTo(2), background: fc.boolean() });
const view = fc.oneof(
  fc.record({ sections: fc.array(section, { maxLength: 5 }), dense_section_placement: fc.boolean() }),
  fc.record({ type: fc.constantFrom('masonry', 'sidebar', 'panel', 'custom:grid-layout'), cards, layout }),
);

function forAnyView(
  check: (
    placed: ReturnType<typeof laidOut>,
    pages: ReturnType<typeof paginate>,
    size: { width: number; height: number },
  ) => void,
) {
  const property = fc.property(view, upTo(1300, 110), upTo(900, 48), (config, width, height) => {
    const placed = laidOut(config, { width, pageHeight: height, defer: blocks });
    check(placed, paginate(placed, height), { width, height });
  });
  fc.assert(property, { seed: 4, numRuns: 200 });
}

describe('in any view at any size', () => {
  test('cards stay on the page and clear of each other', () => {
    forAnyView((_, pages, { width, height }) => {
      for (const page of pages) {
        const outside = page.filter(
          (item) =>
            !(
              item.x > -0.6 &&
              item.y > -0.6 &&
              item.height > 0 &&
              item.width > 0 &&
              item.x + item.width < width + 0.6 &&
              item.y + item.height < height + 0.6
            ),
        );
        expect(outside).toEqual([]);
        expect(page.filter((item, at) => page.slice(at + 1).some((other) => overlap(item, other)))).toEqual(
          [],
        );
      }
    });
  });

  test('no card is lost or repeated, and no page is empty', () => {
    forAnyView((placed, pages) => {
      const items = pages.flat();
      expect(pages.filter((page) => page.length === 0)).toEqual([]);
      for (const each of placed.filter(({ card }) => !card.keepWithNext)) {
        const shown = items
          .filter(({ card }) => card === each.card)
          .reduce((sum, item) => sum + (item.shrunkFrom ?? item.height), 0);
        // A long list gives up the rows that it does not fill.
        expect(shown).toBeLessThan(each.height + 0.01);
        expect(shown).toBeGreaterThan(Math.min(each.height, each.card.height(each.width)) - 0.01);
      }
    });
  });

  test('no heading is the last thing in its column of a page, unless nothing follows it', () => {
    forAnyView((placed, pages) => {
      const isBelow = (upper: (typeof placed)[number]) => (lower: (typeof placed)[number]) =>
        lower.y > upper.y &&
        overlap({ ...upper, ...upper.section, y: lower.y }, { ...lower, ...lower.section });
      const leadsCards = new Set(
        placed.filter((each) => each.card.keepWithNext && placed.some(isBelow(each))).map(({ card }) => card),
      );
      for (const page of pages) {
        expect(
          page.filter((item) => leadsCards.has(item.card) && !page.some(isBelow(item))).map(nameOf),
        ).toEqual([]);
      }
    });
  });
});
