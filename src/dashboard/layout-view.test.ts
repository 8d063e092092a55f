import { describe, expect, test } from 'vitest';
import { nodesOf, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { currentUser } from '@/snapshot/resources/server';
import { templateRendering } from '@/snapshot/resources/template';
import { laidOut, rowsOf, tile, tiles, type TestLayout } from './testing';

const rows = (view: Record<string, unknown>, options?: TestLayout) => rowsOf(laidOut(view, options));
const alone = (card: object, options?: TestLayout) => rows({ type: 'panel', cards: [card] }, options);
const drawn = (card: object) => laidOut({ cards: [card] }).flatMap((each) => each.card.draw(each));
const isOff = [{ condition: 'state', entity: 'light.lamp', state: 'off' }];
const WIDE = { width: 1100 };

describe('a sections view', () => {
  const sections = [{ title: 'a', cards: tiles('AB') }, { cards: tiles('C') }];

  test('has every card at full width on the cover tile and in a narrow widget', () => {
    expect(rows({ sections })).toBe('a AB C');
    expect(rows({ sections }, { fullWidth: true, width: 800 })).toBe('a A B C');
    expect(rows({ sections }, { width: 200 })).toBe('a A B C');
  });

  test('leaves out hidden sections', () => {
    expect(rows({ sections }, { hiddenSections: ['a'] })).toBe('C');
    expect(
      rows({
        sections: [
          { cards: tiles('A'), visibility: isOff },
          { cards: tiles('B'), disabled: true },
        ],
      }),
    ).toBe('');
  });

  test.each([
    ['has no cards', { cards: [] }, 'A B'],
    ['has no cards and spans both columns', { column_span: 2 }, 'A B'],
    ['has no cards and is hidden', { cards: [], visibility: isOff }, 'AB'],
    ['has only hidden cards', { cards: tiles('X', { visibility: isOff }) }, 'AB'],
  ])('places two columns around a section that %s', (_, between, expected) => {
    const view = { sections: [{ cards: tiles('A') }, between, { cards: tiles('B') }] };
    expect(rows(view, { width: 734 })).toBe(expected);
    expect(laidOut(view).map(({ y }) => y)).toEqual([0, 80]);
  });

  test('puts its sidebar after the content where there is one column', () => {
    const view = { sections: [{ cards: tiles('A') }], sidebar: { sections: [{ cards: tiles('S') }] } };
    expect([rows(view), rows(view, WIDE)]).toEqual(['A S', 'AS']);
    expect(rows({ ...view, sidebar: { ...view.sidebar, visibility: isOff } })).toBe('A');
  });

  test('starts with its header and badges and ends with its footer', () => {
    const view = {
      header: { card: tile('H') },
      badges: [{ entity: 'light.lamp', name: 'b', show_name: true }],
      footer: { card: tile('F') },
      sections,
    };
    expect(rows(view)).toBe('H b a AB C F');
    expect(rows({ ...view, header: { ...view.header, badges_position: 'top' } })).toBe('b H a AB C F');
    expect(rows(view, { pageHeight: 130 })).toBe('a AB C H b F');
  });

  test('makes room for a stack that has too few rows', () => {
    const stack = { type: 'vertical-stack', cards: tiles('ABC'), grid_options: { rows: 1 } };
    expect(laidOut({ sections: [{ cards: [stack, tile('D')] }] }).map(({ y }) => y)).toEqual([
      0, 64, 128, 192,
    ]);
  });
});

describe('stacks', () => {
  test('wrap a row of six into even rows on a phone, and keep it on a tablet', () => {
    const six = { type: 'horizontal-stack', cards: tiles('ABCDEF') };
    expect([alone(six), alone(six, { width: 600 }), alone(six, WIDE)]).toEqual([
      'AB CD EF',
      'ABC DEF',
      'ABCDEF',
    ]);
  });

  test('leave spacers out of a row that wraps, and keep them in one that does not', () => {
    const cards = [{ type: 'horizontal-stack', cards: [...tiles('AB'), { type: 'custom:gap-card' }] }];
    const [phone, wide] = [364, 616].map((width) =>
      laidOut({ cards: [...cards, tile('C')] }, { width, fullWidth: true }),
    );
    expect(phone?.map(({ y }) => y)).toEqual([0, 0, 64]);
    expect(wide?.[0]?.width).toBeLessThan((wide?.[2]?.width ?? 0) / 3);
  });

  test('give a grid fewer columns where its cards would be illegible', () => {
    const grid = { type: 'grid', columns: 4, cards: tiles('ABCDE') };
    expect([alone(grid), alone(grid, WIDE)]).toEqual(['AB CD E', 'ABCD E']);
  });

  test('vanish with their last visible card', () => {
    expect(alone({ type: 'vertical-stack', title: 'T', cards: tiles('A', { visibility: isOff }) })).toBe('');
  });

  test('fail alone, however deep', () => {
    const deep = Array.from({ length: 40 }).reduce<object>(
      (card) => ({ type: 'horizontal-stack', cards: [card] }),
      tile('A'),
    );
    expect(rows({ cards: [deep, { type: 'grid' }, tile('B')] })).toBe('Card error Card error B');
  });

  test('share one surface in a stack-in-card', () => {
    const [first, second] = laidOut({ cards: [{ type: 'custom:stack-in-card', cards: tiles('AB') }] });
    expect(first?.backdrops).toHaveLength(1);
    expect(second).toMatchObject({ y: 56, backdrops: first?.backdrops });
    expect(
      nodesOf(drawn({ type: 'custom:stack-in-card', cards: tiles('A') }), 'box').filter((box) => box.border),
    ).toEqual([]);
  });
});

describe('layout-card', () => {
  const layout = (layout_type: string, cards: unknown[], options: object = {}) => ({
    type: 'custom:layout-card',
    layout_type,
    layout: options,
    cards,
  });
  const at = (name: string, view_layout: object) => tile(name, { view_layout });

  test('fills columns across, or down until a break', () => {
    expect(alone(layout('custom:horizontal-layout', tiles('ABCD')), WIDE)).toBe('ABC D');
    expect(
      alone(layout('vertical', [...tiles('AB'), { type: 'custom:layout-break' }, tile('C')]), WIDE),
    ).toBe('AC B');
    expect(alone(layout('horizontal', tiles('ABCD'), { max_cols: 2 }), WIDE)).toBe('AB CD');
  });

  test('follows named areas and the first media query that matches', () => {
    const card = layout(
      'custom:grid-layout',
      [at('A', { 'grid-area': 'a' }), at('B', { 'grid-area': 'b' }), at('C', { 'grid-area': 'c' })],
      {
        'grid-template-columns': '1fr 3fr',
        'grid-template-areas': '"c c" "b a"',
        mediaquery: {
          '(max-width: 800px)': { 'grid-template-columns': '100%', 'grid-template-areas': '"a" "c" "b"' },
        },
      },
    );
    expect([alone(card, WIDE), alone(card)]).toEqual(['C BA', 'A C B']);
    expect(laidOut({ type: 'panel', cards: [card] }, { width: 1008 }).map(({ width }) => width)).toEqual([
      750, 250, 1008,
    ]);
  });

  test('repeats columns to fit, and spans them', () => {
    const cards = [
      at('A', { 'grid-column': '1 / -1' }),
      at('B', { 'grid-column-end': 'span 2' }),
      ...tiles('CD'),
    ];
    const card = layout('grid', cards, {
      'grid-template-columns': 'repeat(auto-fit, minmax(min(100%, 320px), 1fr))',
    });
    expect([alone(card, WIDE), alone(card)]).toEqual(['A BC D', 'A B C D']);
  });

  test("wraps a desktop's grid on a phone", () => {
    const card = layout('grid', [{ type: 'custom:gap-card' }, ...tiles('ABC')], {
      'grid-template-columns': 'repeat(4, 1fr)',
    });
    expect([alone(card, WIDE), alone(card)]).toEqual(['ABC', 'AB C']);
  });

  test('shows cards by their view_layout, also as the type of a view', () => {
    const cards = [
      at('A', { show: { mediaquery: '(min-width: 900px)' } }),
      at('B', { show: 'never' }),
      tile('C'),
    ];
    expect([WIDE, {}].map((size) => rows({ type: 'custom:vertical-layout', cards }, size))).toEqual([
      'A C',
      'C',
    ]);
  });
});

describe('wrappers', () => {
  test.each([
    [{ type: 'conditional', conditions: isOff, card: tile('A') }, ''],
    [{ type: 'custom:mod-card', card: tile('A') }, 'A'],
    [{ type: 'custom:hui-element', card_type: 'vertical-stack', cards: tiles('AB') }, 'A B'],
    [{ type: 'custom:swipe-card', cards: tiles('AB') }, 'A B'],
    [{ type: 'custom:expander-card', title: 'T', cards: tiles('A') }, 'T A'],
    [{ type: 'custom:expander-card', title: 'T', 'title-card': tile('H'), cards: tiles('A') }, 'H A'],
    [
      {
        type: 'custom:tabbed-card',
        tabs: [{ attributes: { label: 'T' }, card: tile('A') }, { card: tile('B') }],
      },
      'T A B',
    ],
    [
      {
        type: 'custom:simple-tabs',
        tabs: [
          { title: '[[[ code ]]]', card: tile('A') },
          { conditions: isOff, card: tile('B') },
        ],
      },
      'A',
    ],
  ])('%j', (card, expected) => expect(alone(card)).toBe(expected));

  test.each([
    [{ entity: 'light.lamp' }, 'A'],
    [{ entity: 'user' }, 'B'],
    [{ entity: 'mediaquery' }, 'C'],
    [{ entity: 'template', template: '{{ who }}' }, 'B'],
    [{ entity: 'hash', default: 'on' }, 'A'],
    [{ entity: 'hash' }, ''],
  ])('state-switch %j', (options, expected) => {
    const states = { on: tile('A'), Kim: tile('B'), '(max-width: 500px)': tile('C') };
    const resources = [
      [currentUser, { name: 'Kim' }],
      [templateRendering('{{ who }}'), { result: ' Kim ' }],
    ] as never;
    expect(alone({ type: 'custom:state-switch', states, ...options }, { home: { resources } })).toBe(
      expected,
    );
  });

  test('nothing under a restriction-card acts', () => {
    const card = { type: 'vertical-stack', cards: tiles('AB') };
    const taps = nodesOf(
      drawn({ type: 'custom:restriction-card', restrictions: { pin: { code: 1 } }, card }),
      'tap',
    );
    expect(taps.map(({ tap }) => tap)).toEqual([{ kind: 'open' }, { kind: 'open' }]);
  });
});

describe('entity filters', () => {
  const entities = [
    testEntity('sensor.a', '5', { friendly_name: 'a', room: 'hall' }),
    testEntity('sensor.b', '12.0', { friendly_name: 'b' }),
  ];
  const passing = (filter: object) => {
    const badges = [{ type: 'entity-filter', entities: ['sensor.a', 'sensor.b', 'sensor.gone'], ...filter }];
    return laidOut({ badges }, { home: { entities } })
      .flatMap((each) => textsOf(each.card.draw(each)))
      .join(' ');
  };

  test.each([
    [{ state_filter: [12] }, '12.0'],
    [{ state_filter: [{ operator: '<', value: 10 }] }, '5'],
    [{ state_filter: [{ operator: 'not in', value: [5] }] }, '12.0'],
    [{ state_filter: [{ operator: 'regex', attribute: 'room', value: '^h' }] }, '5'],
    [{ conditions: [{ condition: 'numeric_state', above: 'sensor.a' }] }, '12.0'],
    [{ conditions: isOff, entities: [{ entity: 'sensor.a', state_filter: ['5'] }, 'sensor.b'] }, '5'],
  ])('%j', (filter, expected) => expect(passing(filter)).toBe(expected));

  test('hand what passes to their card', () => {
    const card = {
      type: 'entity-filter',
      entities: ['sensor.a', 'light.lamp'],
      state_filter: ['5'],
      card: { type: 'custom:layout-card' },
    };
    expect(alone(card, { home: { entities } })).toBe('a');
  });
});

describe('badges', () => {
  test('wrap, with tap areas that a thumb can hit', () => {
    const placed = laidOut({ badges: Array.from({ length: 9 }, () => ({ entity: 'light.lamp' })) });
    const taps = placed.flatMap((each) => nodesOf(each.card.draw(each), 'tap'));
    expect(placed).toHaveLength(2);
    expect(taps.map(({ height, tap }) => [height, tap])).toEqual(
      Array(9).fill([44, { kind: 'open', entityId: 'light.lamp' }]),
    );
  });

  test('of an unknown kind show their entity or open the server, and never their own options', () => {
    const badges = [
      { type: 'custom:odd', entity: 'light.lamp', name: '{{ x }}', tap_action: { action: 'toggle' } },
      { type: 'custom:odd' },
    ];
    const nodes = laidOut({ badges }).flatMap((each) => each.card.draw(each));
    expect(nodesOf(nodes, 'tap').map(({ tap }) => tap.kind)).toEqual(['open', 'open']);
    expect(textsOf(nodes).join()).toMatch(/^on$/i);
  });
});
