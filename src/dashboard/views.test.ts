import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { testContext, testHome } from '@/cards/testing';
import { currentUser } from '@/snapshot/resources/server';
import { sectionsOf } from './sections';
import { tile } from './testing';
import { findPopUp, findView, viewsOf, type View } from './views';

const showing = (entity: string) => ({ cards: [{ type: 'tile', entity }] });
const shuffled = <T>(items: T[]) => fc.shuffledSubarray(items, { minLength: items.length });

describe('keys survive reordering', () => {
  test('of views', () => {
    const views = [
      { path: 'a' },
      { title: 'B' },
      { title: 'C', ...showing('light.a') },
      { title: 'C', ...showing('light.b') },
      {},
    ];
    const before = viewsOf({ views }, testHome());
    const property = fc.property(shuffled(views), (order) => {
      const after = viewsOf({ views: order }, testHome());
      expect(before.map(({ key }) => findView(after, key)?.config)).toEqual(views);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('of sections', () => {
    const sections = [
      { title: 'A' },
      { cards: [{ type: 'heading', heading: 'B' }] },
      showing('light.a'),
      showing('light.b'),
    ];
    const byKey = (list: object[]) =>
      Object.fromEntries(
        sectionsOf({ sections: list }, testContext()).map(({ key, config }) => [key, config]),
      );
    expect(Object.keys(byKey(sections))).toHaveLength(4);
    fc.assert(
      fc.property(shuffled<object>(sections), (order) => void expect(byKey(order)).toEqual(byKey(sections))),
      { seed: 1, numRuns: 30 },
    );
  });
});

test('a view without a path that is deleted is not replaced by its neighbour', () => {
  const [first] = viewsOf({ views: [{ title: 'A' }, { title: 'B' }] }, testHome());
  expect(findView(viewsOf({ views: [{ title: 'B' }] }, testHome()), first?.key ?? '')).toBeUndefined();
});

test('subviews and views for other users have no tab, and are not the first view', () => {
  const views = [
    { subview: true },
    { visible: false },
    { visible: [{ user: 'other' }] },
    { visible: [{ user: 'me' }] },
  ];
  const all = viewsOf({ views }, testHome({ resources: [[currentUser, { id: 'me' }]] }));
  expect(all.map(({ hasTab }) => hasTab)).toEqual([false, false, false, true]);
  expect(findView(all, '')?.index).toBe(3);
});

test('pop-ups leave their view and become its subviews', () => {
  const head = (hash: string) => ({ type: 'custom:bubble-card', card_type: 'pop-up', hash });
  const cards = [
    tile('A'),
    { type: 'vertical-stack', cards: [head('#one'), tile('B')] },
    { ...head('two'), cards: [tile('C')] },
  ];
  const views = viewsOf({ views: [{ path: 'home', sections: [{ cards }] }, { path: 'other' }] }, testHome());
  const [home, other] = views as [View, View];
  expect(home.config.sections).toEqual([{ cards: [tile('A')] }]);
  expect(findPopUp(views, home, '#one')).toMatchObject({
    key: 'home#one',
    isSubview: true,
    config: { cards: [tile('B')] },
  });
  expect(findPopUp(views, home, '#two')?.config.cards).toEqual([tile('C')]);
  expect(findPopUp(views, other, '#one')).toBeUndefined();
});
