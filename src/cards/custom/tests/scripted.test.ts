import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const entities = [testEntity('light.desk', 'on')];
const templated = (options) =>
  shown(
    { type: 'custom:config-template-card', card: { type: 'tile', entity: 'light.desk', ...options } },
    { entities },
  ).drawn;

test.each(['data', 'service_data'])('a scripted colour in the %s of a call is not a style', (key) => {
  const tap_action = { action: 'call-service', service: 'light.turn_on', [key]: { rgb_color: '${rgb}' } };
  expect(templated({ tap_action })).toEqual(['placeholder']);
  expect(templated({ hold_action: tap_action, color: '${rgb}' })).toEqual(['native']);
});
