import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodesOf, testContext } from '@/cards/testing';
import { overlap } from '@/dashboard/testing';
import { viewsOf } from '@/dashboard/views';
import { rect } from '@/scene/shapes';
import { drawTabs } from './tabs';

const env = testContext();
const view = fc.record({
  title: fc.string({ maxLength: 30 }),
  icon: fc.constantFrom(undefined, 'mdi:home', 'odd:icon'),
  show_icon_and_title: fc.boolean(),
});

test('every view can be reached, by tabs that fit the bar and keep clear of each other', () => {
  const property = fc.property(
    fc.array(view, { minLength: 2, maxLength: 20 }),
    fc.integer({ min: 130, max: 900 }),
    (configs, width) => {
      const views = viewsOf({ views: configs.map((each, at) => ({ ...each, path: `v${at}` })) }, env.home);
      const reached = new Set(views.slice(0, 1));
      for (const shown of reached) {
        const taps = nodesOf(drawTabs(rect(0, 0, width, 40), views, shown, env), 'tap');
        const isMisplaced = (tap: (typeof taps)[number], at: number) =>
          tap.width < 40 ||
          tap.x + tap.width > width + 0.01 ||
          taps.slice(at + 1).some((other) => overlap(tap, other));
        expect(taps.filter(isMisplaced)).toEqual([]);
        views
          .filter(({ key }) => taps.some(({ tap }) => tap.kind === 'view' && tap.view === key))
          .forEach((each) => reached.add(each));
      }
      expect(reached.size).toBe(views.length);
    },
  );
  fc.assert(property, { seed: 5, numRuns: 60 });
});
