import { expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, tapAt, testContext, testEntity } from '@/cards/testing';

const [NONE, TOGGLE, DETAILS] = ['none', 'toggle', 'more-info'].map((action) => ({ action }));

/** What a tap on the icon does, and then one on the name. */
function outcomes(entity, actions, iconOnly = false) {
  const context = createCardContext(testContext({ entities: [testEntity(entity, 'off')] }, { iconOnly }));
  const nodes = drawCard(context.card({ type: 'tile', entity, ...actions }));
  return [28, 120].map((x) => {
    const tap = tapAt(nodes, x, 28)?.tap;
    return tap?.kind === 'call' ? (tap.confirm ? 'asks' : 'acts') : (tap?.kind ?? 'nothing');
  });
}

test.each([
  ['script.a', {}, 'asks', 'asks'],
  ['script.a', { hold_action: DETAILS }, 'asks', 'asks'],
  ['script.a', { tap_action: NONE, hold_action: TOGGLE }, 'nothing', 'nothing'],
  ['script.a', { hold_action: TOGGLE }, 'open', 'open'],
  [
    'script.a',
    { double_tap_action: { action: 'perform-action', perform_action: 'script.a' } },
    'open',
    'open',
  ],
  ['script.a', { icon_hold_action: TOGGLE }, 'open', 'open'],
  ['script.a', { tap_action: DETAILS }, 'open', 'open'],
  ['script.a', { icon_tap_action: NONE }, 'open', 'open'],
  ['script.a', { tap_action: { action: 'navigate', navigation_path: '/a' } }, 'navigate', 'navigate'],
  ['script.a', { tap_action: TOGGLE }, 'acts', 'acts'],
  ['script.a', { icon_tap_action: TOGGLE }, 'acts', 'asks'],
  ['button.a', {}, 'acts', 'asks'],
  ['input_button.a', {}, 'acts', 'asks'],
  ['button.a', { tap_action: NONE }, 'acts', 'nothing'],
  ['button.a', { tap_action: { confirmation: true } }, 'asks', 'asks'],
  ['scene.a', {}, 'acts', 'acts'],
  ['switch.a', {}, 'acts', 'acts'],
  ['switch.a', { hold_action: TOGGLE }, 'acts', 'open'],
  ['switch.a', { tap_action: NONE }, 'acts', 'nothing'],
  ['switch.a', { icon_tap_action: NONE, hold_action: TOGGLE }, 'open', 'open'],
])('%s with %j: the icon %s, the name %s', (entity, actions, ...expected) => {
  expect(outcomes(entity, actions)).toEqual(expected);
});

test('where only icons act, a script’s still asks', () => {
  expect(outcomes('script.a', {}, true)).toEqual(['asks', 'open']);
  expect(outcomes('button.a', {}, true)).toEqual(['acts', 'open']);
});
