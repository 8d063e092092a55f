import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { serverCondition } from '@/snapshot/resources/conditions';
import { conditionsMet } from './conditions';

const failing = { condition: 'template', value_template: '{{ 1 / 0 }}' };
const context = testContext({
  entities: [
    testEntity('sensor.five', '5', { empty: null }),
    testEntity('sensor.blank', ''),
    testEntity('sensor.off', 'unavailable'),
  ],
  resources: [[serverCondition(failing), null]],
});
const number = (options: object) => ({ condition: 'numeric_state', entity: 'sensor.five', ...options });
const not = (condition: object) => ({ condition: 'not', conditions: [condition] });
const gone = { entity: 'sensor.gone', state: 'on' };
const five = { entity: 'sensor.five', state: '5' };

test.each([
  [{ entity: 'sensor.gone', state: 'unknown' }, false, true],
  [{ entity: 'sensor.gone', state_not: 'on' }, false, true],
  [{ entity: 'sensor.gone', attribute: 'mode', state_not: 'on' }, true, true],
  [{ entity: 'sensor.five', state_not: 6 }, false, true],
  [{ entity: 'sensor.five', state_not: '6.5' }, true, true],
  [not(gone), false, true],
  [{ condition: 'or', conditions: [gone, five] }, true, true],
  [not({ condition: 'and', conditions: [gone, not(five)] }), true, true],
  [number({ entity: 'sensor.blank', below: 1 }), false, true],
  [not(number({ entity: 'sensor.blank', above: 1 })), false, true],
  [not(number({ entity: 'sensor.off', above: 1 })), true, true],
  [number({ attribute: 'empty', below: 1 }), false, true],
  [number({ above: 'sensor.off' }), true, true],
  [number({ above: '4.5' }), true, true],
])('%j is %s for visibility and %s in a filter', (condition, visible, passes) => {
  expect(conditionsMet([condition], context)).toBe(visible);
  expect(conditionsMet([condition], context, undefined, 'frontend')).toBe(passes);
});

test("a bound without a value fails a condition in the automations' form", () => {
  const condition = { condition: 'numeric_state', entity_id: 'sensor.five', above: 'sensor.off' };
  expect(conditionsMet([condition], context)).toBe(false);
});

test('the opposite of what the server cannot judge does not hold either', () => {
  expect(conditionsMet([not(failing)], context)).toBe(false);
});
