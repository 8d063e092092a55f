import { expect, test } from 'vitest';
import { scriptFields } from '@/snapshot/resources/script-fields';
import { onBothServers } from './servers';

onBothServers((server) => {
  test('every script is described under its unique id, to a user who is no admin', async () => {
    const { entities } = await server.ask({ type: 'config/entity_registry/list_for_display' });
    const entityId = entities.find(({ ei }) => ei.startsWith('script.')).ei;
    const entries = await server.ask({ type: 'config/entity_registry/get_entries', entity_ids: [entityId] });
    const { script } = await server.ask({ type: 'get_services' });
    expect(script[entries[entityId].unique_id]).toMatchObject({ name: expect.any(String), fields: {} });
    expect(await scriptFields(entityId).fetch({ session: server.session })).toEqual({
      all: [],
      required: [],
    });
  });
});
