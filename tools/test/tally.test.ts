import { expect, test } from 'vitest';
import { tally } from './tally.mjs';

const file = (status, ...tests) => ({ status, assertionResults: tests.map((status) => ({ status })) });

test('skipped tests and files that do not load count as failed', () => {
  const testResults = [
    file('passed', 'passed', 'skipped'),
    file('failed', 'passed', 'failed'),
    file('failed'),
  ];
  expect(tally({ testResults })).toEqual({ passed: 2, failed: 3 });
});
