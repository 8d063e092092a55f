import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodesOf, TEST_NOW, testContext } from '@/cards/testing';
import { overlap } from '@/dashboard/testing';
import { formatTime } from '@/i18n/format';
import type { Translate } from '@/i18n/translator';
import { rect } from '@/scene/shapes';
import { textsOf } from '@/scene/transform';
import { drawFooter, type FooterState } from './footer';

const HOUR = 3_600_000;
const env = testContext();
const fresh: FooterState = {
  updatedAt: TEST_NOW,
  offline: false,
  page: 1,
  pages: 1,
  needsBack: false,
  hasIndex: false,
};
const footer = (width: number, state: Partial<FooterState>, given = env) =>
  drawFooter(rect(0, 0, width, 40), { ...fresh, ...state }, given);

test.each([
  [{}, /^updated just now · 12:00$/],
  [{ updatedAt: TEST_NOW - 2 * HOUR, offline: true }, /^offline · updated 2 h ago · 10:00$/],
  [{ updatedAt: TEST_NOW - 72 * HOUR }, /^updated 3 days ago · (14 Jun|Jun 14) 12:00$/],
  [{ offline: true, reason: 'Blocked' }, /^offline · updated just now · 12:00 · Blocked$/],
  [{ updatedAt: undefined }, /^not updated yet$/],
  [{ isLive: true }, /^live · 12:00$/],
])('%j reads %s', (state, expected) => expect(textsOf(footer(380, state)).join()).toMatch(expected));

test('the pages form a ring', () => {
  const targets = (page: number) =>
    nodesOf(footer(380, { page, pages: 3 }), 'tap').flatMap(({ tap }) =>
      tap.kind === 'page' ? tap.page : [],
    );
  expect([targets(1), targets(3)]).toEqual([
    [3, 2],
    [2, 1],
  ]);
});

test('the time stays whole, and refresh and the next page stay in reach, at any width that has it and in a wordy language', () => {
  const state = fc.record({
    updatedAt: fc.integer({ min: TEST_NOW - 200 * HOUR, max: TEST_NOW }),
    offline: fc.boolean(),
    reason: fc.constantFrom(undefined, 'Not on an approved network'),
    pages: fc.integer({ min: 1, max: 40 }),
  });
  const property = fc.property(
    fc.integer({ min: 220, max: 900 }),
    state,
    fc.boolean(),
    (width, given, hour12) => {
      const t = ((key: never, options: never) => `${env.locale.t(key, options)} and so forth`) as Translate;
      const locale = { ...env.locale, t, hour12 };
      const nodes = footer(width, given, { ...env, locale });
      const time = formatTime(locale, given.updatedAt);
      expect(nodesOf(nodes, 'text').find(({ text }) => text.includes(time))?.size).toBeGreaterThanOrEqual(10);
      const taps = nodesOf(nodes, 'tap');
      expect(taps.filter(({ tap }) => tap.kind === 'refresh')).toHaveLength(1);
      expect(taps.some(({ tap }) => tap.kind === 'page')).toBe(given.pages > 1);
      expect(
        taps.filter((tap, at) => tap.width < 40 || taps.slice(at + 1).some((other) => overlap(tap, other))),
      ).toEqual([]);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 300 });
});

test.each([
  [29, 'updated 29 min ago'],
  [34, 'updated 30 min ago'],
  [56, 'updated 1 h ago'],
  [11 * 60, 'updated 11 h ago'],
  [17 * 60, 'updated 18 h ago'],
  [23 * 60, 'updated 1 day ago'],
  [37 * 60, 'updated 2 days ago'],
])('an age of %i minutes reads "%s"', (minutes, expected) =>
  expect(textsOf(footer(380, { updatedAt: TEST_NOW - minutes * 60_000 })).join()).toContain(`${expected} ·`),
);
