import { describe, expect, test } from 'vitest';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { frontendData } from '@/snapshot/resources/dashboards';
import { todoItems } from '@/snapshot/resources/todo';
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

describe('open items', () => {
  function listed(open: object[], options = {}, profile = {}) {
    const resources = [
      [todoItems(LIST), open.map((item) => ({ status: 'needs_action', ...item }))],
      [frontendData('user', 'language'), profile],
    ];
    const given = testContext({ entities: [testEntity(LIST, '1')], resources });
    return textsOf(
      drawCard(todoListCard({ entity: LIST, hide_section_headers: true, ...options }, given), 360),
    );
  }

  test.each([
    [{}, 'Nothing to do'],
    [{ language: 'en-GB' }, 'Bake'],
    [{ first_weekday: 'monday' }, 'Bake'],
  ])("with the profile %j, a list of this week that has Sunday's item says %s", (profile, first) => {
    const thisWeek = { due_date_period: { calendar: { period: 'week' } } };
    expect(listed([{ summary: 'Bake', due: '2026-06-21' }], thisWeek, profile)[0]).toBe(first);
  });

  test('numbers in names are ordered by their value', () => {
    const open = [{ summary: 'Box 10' }, { summary: 'Box 9' }];
    expect(listed(open, { display_order: 'alpha_asc' })).toEqual(['Box 9', 'Box 10']);
  });

  test('one that has the whole day comes after one with a time on that day', () => {
    const open = [
      { summary: 'Day', due: '2026-06-17' },
      { summary: 'Hour', due: '2026-06-17T20:00:00Z' },
    ];
    expect(listed(open, { display_order: 'duedate_asc' })).toEqual(['Hour', 'In 8 hours', 'Day', 'Today']);
  });

  test('a date of another year says so', () => {
    expect(listed([{ summary: 'Renew', due: '2027-06-25' }])).toEqual(['Renew', 'Fri, Jun 25, 2027']);
  });

  test('a description loses its markup', () => {
    const description = '**Two** of\n[these](/shop) &amp; more';
    expect(listed([{ summary: 'Buy', description }])).toEqual(['Buy', 'Two of these & more']);
  });
});
