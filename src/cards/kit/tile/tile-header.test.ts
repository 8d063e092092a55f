import { expect, test } from 'vitest';
import { tileCard } from '@/cards/built-in/tile/tile';
import { shown } from '@/cards/custom/tests/testing';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';

test('the state of a tile with a blank name is level with its icon', () => {
  const entities = [testEntity('sensor.tank', '9')];
  const { nodes } = shown({ type: 'tile', entity: 'sensor.tank', name: ' ' }, { entities });
  const [state, icon] = [nodesOf(nodes, 'text').at(-1), nodesOf(nodes, 'icon')[0]];
  expect(state.y + state.height / 2).toBeCloseTo(icon.y + icon.height / 2);
});

test('a narrow tile of two rows stands upright sooner than cut its name to a few letters', () => {
  const entities = [testEntity('sensor.tank', '9')];
  const card = tileCard({ entity: 'sensor.tank', name: 'Rainwater' }, testContext({ entities }));
  const nodes = drawCard(card, 116, 120);
  const [[name], [icon]] = [nodesOf(nodes, 'text'), nodesOf(nodes, 'icon')];
  expect(name.text).toBe('Rainwater');
  expect(name.y).toBeGreaterThan(icon.y + icon.height);
});

test.each([
  ['Rainwater', ['Rainwater']],
  ['Rainwater tank east', ['Rainwater tank east']],
  ['Rainwater tank behind the shed', ['Rainwater tank', 'behind the shed']],
])('a tile of half the width shows all of "%s"', (name, lines) => {
  const entities = [testEntity('sensor.tank', '9')];
  const card = tileCard({ entity: 'sensor.tank', name }, testContext({ entities }));
  const texts = nodesOf(drawCard(card, 178, 56), 'text');
  expect(texts.map(({ text }) => text)).toEqual([...lines, '9']);
  expect(texts.filter(({ y, height }) => y < 5 || y + height > 51)).toEqual([]);
});
