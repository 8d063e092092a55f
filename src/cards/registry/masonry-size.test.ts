import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { createCardContext } from './resolve-card';

const entities = [
  testEntity('light.lamp', 'on'),
  testEntity('alarm_control_panel.keypad', 'disarmed', { code_format: 'number' }),
  testEntity('alarm_control_panel.plain', 'disarmed'),
];
const tiles = (length: number) => Array.from({ length }, () => ({ type: 'tile', entity: 'light.lamp' }));

test.each([
  ['an alarm panel', 4, { type: 'alarm-panel', entity: 'alarm_control_panel.plain' }],
  ['an alarm panel with a keypad', 10, { type: 'alarm-panel', entity: 'alarm_control_panel.keypad' }],
  ['a clock without a size', 2, { type: 'clock' }],
  ['a small clock', 1, { type: 'clock', clock_size: 'small' }],
  ['a vertical stack with a title', 2, { type: 'vertical-stack', title: 'Hall', cards: tiles(2) }],
  ['a horizontal stack with a title', 1, { type: 'horizontal-stack', title: 'Hall', cards: tiles(2) }],
  ['a grid of one square', 2, { type: 'grid', cards: tiles(1) }],
  ['a grid of five squares in two columns', 7.5, { type: 'grid', columns: 2, cards: tiles(5) }],
  ['a plain grid with a title', 3, { type: 'grid', title: 'Hall', square: false, cards: tiles(4) }],
])('%s counts as %d in a masonry column', (_, size, config) => {
  expect(createCardContext(testContext({ entities })).card(config).masonrySize).toBe(size);
});
