import { expect, test } from 'vitest';
import { createPhone } from '../phone';
import { FIXED_TIME } from './fixed-clock';

test('unit tests and their phones begin at the fixed time, in UTC, and time runs on', async () => {
  const start = Date.now();
  const { clock } = await createPhone();
  for (const time of [start, new Date().getTime(), clock.now()])
    expect((time - Date.parse(FIXED_TIME)) / 60_000).toBeCloseTo(0, 0);
  expect(new Date().getTimezoneOffset()).toBe(0);
  await expect.poll(() => clock.now()).toBeGreaterThan(start);
});
