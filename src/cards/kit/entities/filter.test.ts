import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { filteredEntries } from './filter';

const entities = [testEntity('sensor.a', '5', { level: 5 }), testEntity('sensor.b', '', { level: '5' })];
const passing = (config: object) =>
  filteredEntries(
    { entities: [{ entity: 'sensor.a' }, { entity: 'sensor.b' }], ...config },
    testContext({ entities }),
  ).map(({ entity }) => entity);

test.each([
  [{ operator: 'in', value: [5] }, ['sensor.a']],
  [{ operator: 'in', value: [5], attribute: 'level' }, ['sensor.b']],
  [{ operator: 'not in', value: [5], attribute: 'level' }, ['sensor.a']],
  [{ operator: 'not in', value: 5 }, []],
  [{ operator: 'regex', value: '5' }, ['sensor.a']],
  [{ operator: 'regex', value: 5 }, []],
])('%j lets %j through', (filter, ids) => expect(passing({ state_filter: [filter] })).toEqual(ids));

test("conditions have the frontend's own rules, by which an empty state is zero", () => {
  expect(passing({ conditions: [{ condition: 'numeric_state', below: 1 }] })).toEqual(['sensor.b']);
});
