import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { headingCard } from './heading';

const entities = [testEntity('fan.attic', 'on', { friendly_name: 'Attic' })];
const draw = (config, width = 364) =>
  drawCard(headingCard({ heading: 'Upstairs', ...config }, testContext({ entities })), width);

test('nothing can be tapped unless the config says so', () => {
  expect(
    nodesOf(draw({ badges: [{ entity: 'fan.attic' }, { type: 'button', text: 'All' }] }), 'tap'),
  ).toEqual([]);
});

test('the title and each badge have their own action', () => {
  const nodes = draw({
    tap_action: { action: 'navigate', navigation_path: '/home/upstairs' },
    badges: [
      { entity: 'fan.attic', tap_action: { action: 'more-info' } },
      {
        type: 'button',
        text: 'Off',
        tap_action: { action: 'perform-action', perform_action: 'fan.turn_off' },
      },
    ],
  });
  expect(nodesOf(nodes, 'tap')).toMatchObject([
    { tap: { kind: 'navigate', path: '/home/upstairs' } },
    { tap: { kind: 'open', entityId: 'fan.attic' }, label: 'Attic, On' },
    { tap: { kind: 'call', service: 'turn_off' } },
  ]);
});

test("a badge's conditions are about its own entity", () => {
  const shownWhile = (state) => ({ entity: 'fan.attic', visibility: [{ condition: 'state', state }] });
  expect(textsOf(draw({ badges: [shownWhile('on'), shownWhile('off')] }))).toEqual(['Upstairs', 'On']);
});

test('a malformed badge leaves the others be', () => {
  expect(textsOf(draw({ badges: [null, { type: 'custom:x' }, 'fan.attic'] }))).toEqual([
    'Upstairs',
    '-',
    'On',
  ]);
});

test('the title and the badges never overlap or leave the card', () => {
  const tap_action = { action: 'more-info' };
  const label = fc.string({ minLength: 1, maxLength: 50 });
  fc.assert(
    fc.property(
      label,
      fc.array(label, { maxLength: 6 }),
      fc.integer({ min: 80, max: 600 }),
      (heading, texts, width) => {
        const badges = texts.map((text) => ({ type: 'button', text, tap_action }));
        const nodes = draw({ heading, icon: 'mdi:home', tap_action, badges }, width);
        let edge = 0;
        for (const area of nodesOf(nodes, 'tap')) {
          expect(area.x).toBeGreaterThanOrEqual(edge - 1e-6);
          edge = area.x + area.width;
        }
        expect(edge).toBeLessThanOrEqual(width + 1e-6);
      },
    ),
    { seed: 1 },
  );
});
