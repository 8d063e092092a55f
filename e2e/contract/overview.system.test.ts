import { expect, test } from 'vitest';
import { onBothServers } from './servers';

onBothServers((server) => {
  test('lists the built-in pages, named by their keys', async () => {
    const panels = await server.ask({ type: 'get_panels' });
    for (const name of ['home', 'light', 'climate', 'security', 'maintenance', 'energy']) {
      expect(panels[name]).toMatchObject({ component_name: name, title: name, config: null });
    }
  });

  test('suggests no more entities than asked for', async () => {
    const type = 'usage_prediction/common_control';
    const { entities } = await server.ask({ type });
    expect(await server.ask({ type, limit: 1 })).toEqual({ entities: entities.slice(0, 1) });
    expect(await server.refusal({ type, limit: 0 })).toBe('invalid_format');
  });

  test('names each domain', async () => {
    const { resources } = await server.ask({
      type: 'frontend/get_translations',
      language: 'en',
      category: 'title',
    });
    expect(resources).toMatchObject({
      'component.light.title': 'Light',
      'component.binary_sensor.title': 'Binary sensor',
    });
  });

  test('tells anyone of repairs, and only an admin of discoveries', async () => {
    expect(await server.ask({ type: 'repairs/list_issues' })).toEqual({ issues: expect.any(Array) });
    expect(await server.refusal({ type: 'config_entries/flow/progress' })).toBe('unauthorized');
  });

  test('resolves a target to its entities', async () => {
    const reached = async (target) =>
      (await server.ask({ type: 'extract_from_target', target })).referenced_entities;
    const inRoom = await reached({ area_id: ['living_room'] });
    expect(inRoom).toContain(server.ids.thermometer);
    expect(inRoom).not.toContain(server.ids.garageDoor);
    expect(await reached({ floor_id: ['ground_floor'] })).toEqual(expect.arrayContaining(inRoom));
    expect(await reached({ entity_id: [server.ids.light] })).toEqual([server.ids.light]);
    expect(await reached({ area_id: ['nowhere'] })).toEqual([]);
    expect(await server.refusal({ type: 'extract_from_target' })).toBe('invalid_format');
  });
});
