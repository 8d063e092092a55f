import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';

test('a slider with a toggle starts under a name that it does not fit beside', () => {
  const attributes = {
    friendly_name: 'Ceiling above the stairs to the attic',
    brightness: 90,
    supported_color_modes: ['brightness'],
  };
  const config = { type: 'custom:slider-entity-row', entity: 'light.stairs', toggle: true };
  const { nodes } = shown(config, { entities: [testEntity('light.stairs', 'on', attributes)] });
  const zones = nodesOf(nodes, 'tap').filter(({ label }) => label.startsWith('Set'));
  expect(Math.min(...zones.map(({ x }) => x))).toBeCloseTo(nodesOf(nodes, 'text')[0].x);
});
