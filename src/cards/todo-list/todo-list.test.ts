import { describe, expect, test } from 'vitest';
import { textsOf } from '@/scene/transform';
import { todoItems } from '@/snapshot/resources/todo';
import { drawCard, nodesOf, testContext, testEntity } from '../testing';
import { shoppingListCard, todoListCard } from './todo-list';

const LIST = 'todo.shopping_list';
const items = [
  { uid: '1', summary: 'milk', status: 'needs_action', due: '2026-06-25' },
  { uid: '2', summary: 'Bread', status: 'needs_action', due: '2026-06-18' },
  { uid: '3', summary: 'Tea', status: 'completed' },
];
const context = (attributes = {}) =>
  testContext({
    entities: [testEntity(LIST, '2', { supported_features: 4, ...attributes })],
    resources: [[todoItems(LIST), items]],
  });
const draw = (options = {}, attributes = {}) =>
  drawCard(todoListCard({ entity: LIST, ...options }, context(attributes)), 360);
const tapOf = (nodes, label: string) => nodesOf(nodes, 'tap').find((area) => area.label === label)?.tap;

describe('to-do list', () => {
  test('a tick shows at once, and its item keeps its place', () => {
    const tap = tapOf(draw(), 'Tick off milk');
    expect(tap).toMatchObject({ service: 'update_item', data: { item: '1', status: 'completed' } });
    const ticked = draw({}, tap.expect[0].attributes);
    expect(textsOf(ticked)).toEqual(textsOf(draw()));
    expect(tapOf(ticked, 'Put back milk')).toMatchObject({ data: { status: 'needs_action' } });
    expect(tapOf(ticked, 'Tick off Bread').expect[0].state).toBe('0');
  });

  test('a list that cannot be changed has no ticks', () => {
    expect(tapOf(draw({}, { supported_features: 0 }), 'Tick off milk')).toBeUndefined();
  });

  test('orders, filters by due date and hides', () => {
    const bare = { hide_section_headers: true, hide_completed: true };
    expect(textsOf(draw({ ...bare, display_order: 'alpha_asc' }))).toEqual([
      'Bread',
      'Tomorrow',
      'milk',
      'Thu, Jun 25',
    ]);
    expect(textsOf(draw({ ...bare, due_date_period: { calendar: { period: 'week' } } }))).toEqual([
      'Bread',
      'Tomorrow',
    ]);
    expect(textsOf(draw({ ...bare, due_date_period: { calendar: { period: 'day' } } }))).toEqual([
      'Nothing to do',
    ]);
  });

  test('the shopping list names no entity', () => {
    expect(textsOf(drawCard(shoppingListCard({}, context()), 360))).toContain('milk');
  });
});
