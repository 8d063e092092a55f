import { expect, test } from 'vitest';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { glanceCard } from './glance';

const context = testContext({ entities: [testEntity('switch.pump', 'on')] });
const draw = (entities: unknown[], options = {}, width = 360) =>
  drawCard(glanceCard({ entities, ...options }, context), width);

test('an entry can show its last change, and act on a tap', () => {
  const nodes = draw([{ entity: 'switch.pump', show_last_changed: true, tap_action: { action: 'toggle' } }]);
  expect(textsOf(nodes)).toEqual(['pump', '5 minutes ago']);
  expect(nodesOf(nodes, 'tap')).toMatchObject([{ tap: { service: 'turn_off' } }]);
});

test('a missing entity keeps its place', () => {
  expect(textsOf(draw(['sensor.nowhere', 'switch.pump']))).toEqual([
    'sensor.nowhere',
    'Not found',
    'pump',
    'On',
  ]);
});

test('columns give way before they are narrower than a finger', () => {
  const areas = nodesOf(draw(Array(6).fill('switch.pump'), { columns: 6 }, 178), 'tap');
  expect(areas.map(({ width }) => width)).toEqual(Array(6).fill(48));
});

test('names share one size', () => {
  const entries = ['Pump', 'Water pump'].map((name) => ({ entity: 'switch.pump', name }));
  const names = nodesOf(draw(entries, { show_state: false }, 178), 'text');
  expect(names.map(({ text, size }) => [text, size])).toEqual([
    ['Pump', 12],
    ['Water pump', 12],
  ]);
});
