import { expect, test } from 'vitest';
import { benchWith, tile } from '../taps/bench';

const cards = [
  tile('light.hall'),
  tile('climate.thermostat', { features: [{ type: 'target-temperature' }] }),
];

test.each(['Turn on Hall', /^Raise/])('%s is refused when Android has held it back', async (label) => {
  const { phone, widget, shown, finish, calls } = await benchWith([cards]);
  const before = shown();
  phone.kill();
  const task = phone.tap(widget, label, { heldBackMs: 10_500 });
  expect(shown()).toContain('too late');
  await finish(task);
  expect([calls(), shown()]).toEqual([[], before]);

  await finish(phone.tap(widget, label, { heldBackMs: 8000 }));
  expect(calls()).toHaveLength(1);
});
