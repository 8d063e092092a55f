import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testContext } from '@/cards/testing';
import { remembered } from '@/remembered';
import { currentUser } from '@/snapshot/resources/server';
import {
  findCardAgain,
  findSectionAgain,
  findViewAgain,
  rememberCard,
  rememberSection,
  rememberView,
} from './find-again';
import { sectionsOf } from './sections';
import { ALL_EDITS, edited, idOf, KEEPING_EDITS, withIds } from './test-edits';
import { cardsOf } from './view-cards';
import { viewsOf } from './views';

const env = testContext({ resources: [[currentUser, { id: 'me' }]] });
const tile = (name, options = {}) => ({ type: 'tile', entity: `light.${name}`, ...options });
const heading = (text) => ({ type: 'heading', heading: text });
const showing = (...names) => ({ cards: names.map((name) => tile(name)) });
const listed = (views) => viewsOf({ views }, env.home);

/** The index that the first view is found at. */
function firstViewIn(before, after) {
  const views = listed(before);
  return findViewAgain(rememberView(views[0], views), listed(after))?.index;
}

describe('a view', () => {
  const [bed, hob] = [showing('bed'), showing('hob')];
  const bedroom = { title: 'Bedroom', ...bed };
  const kitchen = { title: 'Kitchen', ...hob };

  test.each([
    ['moved', bedroom, bedroom],
    ['renamed', bedroom, { ...bedroom, title: 'Sleep' }],
    ['given a path', bedroom, { ...bedroom, path: 'sleep' }],
    ['given another icon', { icon: 'mdi:bed', ...bed }, { icon: 'mdi:sleep', ...bed }],
    ['given cards on top, one of them from the next view', bed, showing('new', 'hob', 'bed')],
    [
      'given a new title, path and card at once',
      bedroom,
      { title: 'S', path: 's', ...showing('new', 'bed') },
    ],
    ['refurnished under its path', { path: 'a', ...bed }, { path: 'a', ...showing('new') }],
    ['refurnished under its title', bedroom, { ...bedroom, ...showing('new') }],
    [
      'renamed, with only a note',
      { title: 'A', cards: [{ type: 'markdown', content: 'Bins go out' }] },
      { title: 'B', cards: [{ type: 'markdown', content: 'Bins go out' }] },
    ],
  ])('is found when %s', (_, before, after) => {
    expect(firstViewIn([before, kitchen], [kitchen, after])).toBe(1);
  });

  test('is found by its content when two titles are swapped', () => {
    expect(
      firstViewIn(
        [bedroom, kitchen],
        [
          { ...kitchen, title: 'Bedroom' },
          { ...bedroom, title: 'Kitchen' },
        ],
      ),
    ).toBe(1);
  });

  test('that is the only one is found whatever it now holds', () => {
    expect(firstViewIn([bed], [hob])).toBe(0);
    expect(firstViewIn([bedroom], [kitchen])).toBeUndefined();
  });

  test.each([
    ['its neighbour', [bedroom, kitchen], [kitchen]],
    ['a nameless neighbour', [bed, hob], [hob]],
    ['the view at the index that was its path', [{ path: '1', ...bed }, hob, kitchen], [hob, kitchen]],
    ['a view of the same title', [bedroom, { ...bedroom, ...hob }], [{ ...bedroom, ...hob }]],
    ['a view that always had its cards too', [bedroom, showing('bed', 'hob')], [showing('bed', 'hob')]],
    ['a view that is given its cards', [bedroom, kitchen], [{ ...kitchen, ...showing('hob', 'bed') }]],
    [
      'a small view that is given its many cards',
      [{ ...bedroom, ...showing(...'abcdefgh') }, kitchen],
      [{ ...kitchen, ...showing(...'abcdefgh', 'hob') }, showing('new')],
    ],
    ['a view that is given its title', [bedroom, kitchen], [{ ...kitchen, title: 'Bedroom' }]],
    ['a view that is given its path', [{ path: 'a', ...bed }, hob], [{ path: 'a', ...hob }]],
    [
      'a new view of a title that was common',
      [bedroom, { ...bedroom, ...hob }],
      [
        { ...bedroom, ...hob },
        { ...bedroom, ...showing('new') },
      ],
    ],
    [
      'a new room with its title and another path',
      [{ path: 'a', ...bedroom }],
      [{ ...bedroom, path: 'b', ...hob }],
    ],
    ['a new room under its path', [{ path: 'a', ...bedroom }], [{ path: 'a', ...kitchen }]],
    [
      'a new room with a card in common',
      [{ title: 'A', ...showing('hall', 'bed') }],
      [{ title: 'B', ...showing('hall', 'hob') }],
    ],
  ])('that is deleted is not replaced by %s', (_, before, after) => {
    expect(firstViewIn(before, after)).toBeUndefined();
  });

  test('that is split in halves is not guessed at', () => {
    expect(firstViewIn([showing('a', 'b')], [showing('a'), showing('b')])).toBeUndefined();
  });

  test.each([[false], [[]], [[{ user: 'other' }]]])(
    'is lost when it gets visible: %j, unless it was chosen so',
    (visible) => {
      const hidden = { ...bedroom, path: 'bedroom', visible };
      expect(firstViewIn([{ ...hidden, visible: [{ user: 'me' }] }], [hidden])).toBeUndefined();
      expect(firstViewIn([hidden], [hidden])).toBe(0);
    },
  );
});

describe('a card', () => {
  /** The card that the first one is found as. */
  function firstCardIn(before, after, otherView = []) {
    const views = listed([{ path: 'a', cards: before }, { path: 'b' }]);
    const memo = rememberCard(cardsOf(views[0])[0], views, env);
    return findCardAgain(
      memo,
      listed([
        { path: 'a', cards: after },
        { path: 'b', cards: otherView },
      ]),
      env,
    )?.config;
  }
  const alike = [
    tile('bed', { name: 'Reading' }),
    tile('bed', { vertical: true }),
    { type: 'button', entity: 'light.bed' },
  ];
  const list = (...names) => ({ type: 'entities', entities: names.map((name) => `light.${name}`) });

  test.each([0, 1, 2, 3])(
    'among look-alikes, number %i is followed when it is edited and moved, and is lost when it is deleted',
    (at) => {
      const others = [tile('bed'), ...alike];
      const [card] = others.splice(at, 1);
      const changed = { ...card, name: 'Night', color: 'red' };
      expect(firstCardIn([card, ...others], [...others, changed])).toBe(changed);
      expect(firstCardIn([card, ...others], others, [{ type: 'grid', cards: [changed] }])).toBe(changed);
      expect(firstCardIn([card, ...others], others)).toBeUndefined();
    },
  );

  test('is not replaced by one for another entity that has its name and place', () => {
    expect(firstCardIn([tile('bed', { name: 'Lamp' })], [tile('hob', { name: 'Lamp' })])).toBeUndefined();
  });

  test('is not replaced by another list that takes in its entities', () => {
    expect(firstCardIn([list('bed'), list('hob')], [list('hob', 'bed')])).toBeUndefined();
  });

  test('is not replaced by the note that moves up', () => {
    const [one, two] = ['Bins go out', 'Call the plumber'].map((content) => ({ type: 'markdown', content }));
    const rewritten = { ...one, content: 'Water all plants' };
    expect(firstCardIn([one, two], [two])).toBeUndefined();
    expect(firstCardIn([one, two], [rewritten, two])).toBe(rewritten);
  });

  test('is found when it becomes another kind of card for its entity', () => {
    expect(firstCardIn([tile('bed')], [alike[2]])).toBe(alike[2]);
  });

  test('has a small memo among hundreds of look-alikes, and none of them stands in for it', () => {
    const crowd = Array.from({ length: 300 }, (_, at) => tile('bed', { name: `N${at}` }));
    const views = listed([{ cards: crowd }]);
    expect(JSON.stringify(rememberCard(cardsOf(views[0])[0], views, env)).length).toBeLessThan(3000);
    expect(firstCardIn(crowd, crowd.slice(1))).toBeUndefined();
  });
});

describe('over random edits', () => {
  /** Rooms that are laid out alike, as real ones are, and that share a title or a card. */
  const room = (name, names) => ({
    ...names,
    sections: [
      {
        cards: [
          heading('Lights'),
          tile(`${name}_top`),
          tile(`${name}_top`, { vertical: true }),
          tile('hall', { icon: name }),
        ],
      },
      { cards: [heading('Lights'), { type: 'grid', cards: [tile(`${name}_left`), tile(`${name}_right`)] }] },
      {
        cards: [
          { type: 'entities', entities: [`sensor.${name}_heat`, `sensor.${name}_damp`] },
          tile(`${name}_desk`),
        ],
      },
    ],
  });
  const HOUSE = withIds({
    views: [
      room('bed', { title: 'Bed', path: '1' }),
      room('hob', { title: 'Room' }),
      room('den', { title: 'Room' }),
      room('loo', {}),
    ],
  });

  /** Each part of the house with what its memo finds afterwards. */
  function outcomes(after) {
    const [was, is] = [HOUSE, after].map((dashboard) => viewsOf(dashboard, env.home));
    return was.flatMap((view) => {
      const found = findViewAgain(
        memos(view.config, () => rememberView(view, was)),
        is,
      );
      const sections = sectionsOf(view.config, env);
      const present = found ? sectionsOf(found.config, env) : [];
      return [
        [view.config, found?.config],
        ...sections.map((each) => [
          each.stored,
          findSectionAgain(
            memos(each.stored, () => rememberSection(each, sections)),
            present,
          )?.stored,
        ]),
        ...cardsOf(view)
          .filter(({ config }) => config.type !== 'heading')
          .map((card) => [
            card.config,
            findCardAgain(
              memos(card.config, () => rememberCard(card, was, env)),
              is,
              env,
            )?.config,
          ]),
      ];
    });
  }
  const made = new Map();
  const memos = (part, make) => remembered(made, part, make);

  const editedBy = (edits, maxLength) =>
    fc
      .tuple(
        fc.array(fc.constantFrom(...Object.keys(edits)), { minLength: 1, maxLength }),
        fc.infiniteStream(fc.noBias(fc.nat())),
      )
      .map(([names, numbers]) =>
        edited(
          HOUSE,
          names.map((name) => edits[name]),
          (count) => numbers.next().value % count,
        ),
      );

  test('nothing is ever taken for another view, section or card', () => {
    const property = fc.property(editedBy(ALL_EDITS, 5), (after) => {
      expect(outcomes(after).filter(([was, is]) => is && idOf(is) !== idOf(was))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 80, endOnFailure: true });
  });

  test('everything is found after one edit that deletes nothing', () => {
    const property = fc.property(editedBy(KEEPING_EDITS, 1), (after) => {
      expect(outcomes(after).filter(([was, is]) => idOf(is) !== idOf(was))).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 50, endOnFailure: true });
  });
});
