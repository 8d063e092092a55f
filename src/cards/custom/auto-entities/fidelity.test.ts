import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';

const entities = [testEntity('sensor.power', '0', { friendly_name: 'Power', phases: 3 })];
const auto = (rule) => shown({ type: 'custom:auto-entities', filter: { include: [rule] } }, { entities });

test.each([
  [{ state: '0' }, true],
  [{ state: 0 }, false],
  [{ attributes: { phases: 3 } }, true],
])('a number and its text are not the same: %j matches: %s', (rule, matches) => {
  expect(auto(rule).texts.includes('Power')).toBe(matches);
});

test.each(['01HZX3V7Q9K2M4N6P8R0S1T2V3', '0123456789abcdef0123456789abcdef'])(
  'the config entry %s, which the widget cannot look up, makes a placeholder',
  (integration) => {
    expect(auto({ integration }).drawn).toEqual(['placeholder']);
  },
);
