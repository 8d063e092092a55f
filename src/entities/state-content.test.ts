import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { attributeName } from './attribute-text';
import { stateContent } from './state-content';

test.each([
  [3723, '1:02:03'],
  [65, '1:05'],
  [9, '9'],
  [-1, 'Active'],
])('a timer that finishes in %i s shows %s', (seconds, text) => {
  const finishes_at = new Date(TEST_NOW + seconds * 1000).toISOString();
  expect(stateContent(testContext(), testEntity('timer.a', 'active', { finishes_at }))).toBe(text);
});

test('items that say nothing drop out, and the state stands in for them all', () => {
  const light = testEntity('light.a', 'off', { brightness: 0, effect: null });
  expect(stateContent(testContext(), light, ['brightness', 'effect', 'toString'])).toBe('Off');
  expect(stateContent(testContext(), light, ['state', 'effect', 'last_changed'])).toBe('Off · 5 minutes ago');
});

test('an attribute without a name on the server is named after its key', () => {
  expect(attributeName(testContext(), testEntity('sensor.a', '1'), 'last_ip_address')).toBe(
    'Last IP address',
  );
});

test('no state or attribute that a server can send breaks the line', () => {
  const domains = fc.constantFrom(
    'sensor',
    'light',
    'timer',
    'update',
    'scene',
    'date',
    'input_datetime',
    'media_player',
  );
  const keys = fc.constantFrom(
    'brightness',
    'timestamp',
    'finishes_at',
    'remaining',
    'last_triggered',
    'step',
    'media_duration',
    'display_precision',
    'update_percentage',
    'in_progress',
  );
  const awkward = fc.constantFrom(
    '2026-13-45',
    '2026-02-30T99:00',
    '9999-12-31',
    '99:99',
    '1e400',
    '1e-400',
    '-0',
  );
  const sensorKind = fc.record({
    device_class: fc.constantFrom('duration', 'monetary', 'timestamp', 'uptime', 'constructor', null),
    unit_of_measurement: fc.constantFrom('h', 'EUR', '€', 'constructor', 5, null),
  });
  const states = fc.oneof(fc.string({ minLength: 1 }), fc.double().map(String), awkward);
  const attributes = fc.dictionary(keys, fc.oneof(fc.jsonValue(), awkward));
  fc.assert(
    fc.property(domains, states, sensorKind, attributes, (domain, state, kind, others) => {
      const entity = testEntity(`${domain}.a`, state, { ...kind, ...others });
      const items = ['state', 'remaining_time', 'install_status', ...Object.keys(others)];
      expect(stateContent(testContext(), entity, items)).not.toMatch(/^$|Invalid Date|entity\.\w+\./);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
