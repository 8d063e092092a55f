import { expect, test } from 'vitest';
import type { EntityState } from '../../tools/home-assistant/admin';
import { MADE_UP } from './made-up-entities';
import { asAdmin, describeParity } from './parity';

// The demo integration replaces a geo_location entity every minute. states.test.ts has a lasting one.
const entityIds = (await asAdmin((admin) => admin.command<EntityState[]>({ type: 'get_states' })))
  .map((entity) => entity.entity_id)
  .filter((entityId) => !entityId.includes(MADE_UP) && !entityId.startsWith('geo_location.'));

test('the server has entities of many domains', () => {
  expect(new Set(entityIds.map((entityId) => entityId.split('.')[0])).size).toBeGreaterThan(40);
});

describeParity(
  'every-entity',
  Object.fromEntries(entityIds.map((entity) => [entity, { type: 'tile', entity }])),
);
