import { expect, test } from 'vitest';
import { shown } from '../adapters/testing';
import { nodesOf, testEntity } from '../testing';

test('the state of a tile with a blank name is level with its icon', () => {
  const entities = [testEntity('sensor.tank', '9')];
  const { nodes } = shown({ type: 'tile', entity: 'sensor.tank', name: ' ' }, { entities });
  const [state, icon] = [nodesOf(nodes, 'text').at(-1), nodesOf(nodes, 'icon')[0]];
  expect(state.y + state.height / 2).toBeCloseTo(icon.y + icon.height / 2);
});
