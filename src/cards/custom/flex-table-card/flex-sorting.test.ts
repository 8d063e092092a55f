import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { TEST_NOW, testEntity } from '@/cards/testing';

const seen = (name, minutesAgo) =>
  testEntity(`sensor.${name}`, new Date(TEST_NOW - minutesAgo * 60_000).toISOString());
const entities = [seen('old', 50), seen('older', 180), seen('fresh', 1)];

test('with sort_unmodified, flex-table-card picks its rows by the value before its format', () => {
  const columns = [
    { data: 'object_id' },
    { data: 'state', fmt: 'time_passed', sort_unmodified: true, hidden: true },
  ];
  const config = {
    type: 'custom:flex-table-card',
    entities: { include: 'sensor.*' },
    columns,
    sort_by: 'state+',
  };
  expect(shown({ ...config, max_rows: 2 }, { entities }).texts).toEqual(['older', 'old']);
});
