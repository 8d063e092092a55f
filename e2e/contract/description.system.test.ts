import { expect, test } from 'vitest';
import { onBothServers } from './servers';

const text = expect.any(String);
const number = expect.any(Number);

onBothServers((server) => {
  test('describes itself and the user', async () => {
    expect(await server.ask({ type: 'get_config' })).toMatchObject({
      unit_system: { temperature: '°C' },
      time_zone: text,
      latitude: number,
      state: 'RUNNING',
      version: server.session.version,
      components: expect.arrayContaining(['light', 'recorder', 'history']),
    });
    expect(await server.ask({ type: 'auth/current_user' })).toMatchObject({
      id: text,
      name: text,
      is_admin: false,
    });
    expect(await server.ask({ type: 'frontend/get_user_data', key: 'never_set' })).toEqual({ value: null });
    expect(await server.ask({ type: 'frontend/get_system_data', key: 'never_set' })).toEqual({ value: null });
    expect(await server.ask({ type: 'frontend/get_themes' })).toEqual({
      themes: expect.any(Object),
      default_theme: 'default',
      default_dark_theme: null,
    });
  });

  test('has a panel and a config for a listed dashboard, and no config for the generated one', async () => {
    const [dashboard] = await server.ask({ type: 'lovelace/dashboards/list' });
    const { url_path } = dashboard;
    expect(dashboard).toMatchObject({ id: text, title: text, mode: 'storage', require_admin: false });
    expect(await server.ask({ type: 'get_panels' })).toMatchObject({
      [url_path]: {
        component_name: 'lovelace',
        url_path,
        title: dashboard.title,
        config: { mode: 'storage' },
      },
      home: { component_name: 'home', config: null },
    });
    expect(await server.ask({ type: 'lovelace/config', url_path })).toHaveProperty('views.0');
    expect(await server.refusal({ type: 'lovelace/config', url_path: 'home' })).toBe('config_not_found');
  });

  test('sends the states asked for, with times in seconds, and passes over a missing entity', async () => {
    const { thermometer } = server.ids;
    const { a } = await server.firstEvent({
      type: 'subscribe_entities',
      entity_ids: [thermometer, 'light.missing'],
    });
    expect(Object.keys(a)).toEqual([thermometer]);
    expect(a[thermometer]).toMatchObject({
      s: text,
      c: text,
      a: { unit_of_measurement: '°C', state_class: 'measurement' },
    });
    expect(Math.abs(Date.now() / 1000 - a[thermometer].lc)).toBeLessThan(2 * 86_400);
  });

  test('sends the states of one domain, even if it has none', async () => {
    const inDomain = async (domain) =>
      Object.keys(
        (await server.firstEvent({ type: 'subscribe_entities', include: { domains: [domain] } })).a,
      );
    expect(await inDomain('sun')).toEqual(['sun.sun']);
    expect(await inDomain('no_such_domain')).toEqual([]);
  });

  test('takes an empty list for every entity', async () => {
    const { a } = await server.firstEvent({ type: 'subscribe_entities', entity_ids: [] });
    expect(Object.keys(a)).toEqual(expect.arrayContaining(Object.values(server.ids)));
    const states = await server.ask({ type: 'get_states' });
    expect(states.find(({ entity_id }) => entity_id === 'sun.sun')).toMatchObject({
      state: expect.stringMatching(/_horizon$/),
      attributes: { next_rising: text, elevation: number },
      last_changed: expect.stringMatching(/\+00:00$/),
      context: { id: text },
    });
  });

  test('agrees between the display list and the full registry entries', async () => {
    const { thermometer } = server.ids;
    const display = await server.ask({ type: 'config/entity_registry/list_for_display' });
    const entity_ids = [thermometer, 'sun.sun', 'light.missing'];
    const entries = await server.ask({ type: 'config/entity_registry/get_entries', entity_ids });
    expect(display.entity_categories).toEqual({ 0: 'config', 1: 'diagnostic' });
    expect(display.entities.find(({ ei }) => ei === thermometer)).toMatchObject({
      pl: entries[thermometer].platform,
      dp: 1,
    });
    expect(entries).toMatchObject({
      [thermometer]: {
        name: null,
        icon: null,
        hidden_by: null,
        options: { sensor: { suggested_display_precision: 1 } },
      },
      'sun.sun': null,
      'light.missing': null,
    });
  });

  test('leads from an entity to its device, area and floor', async () => {
    const [{ entities }, devices, areas, floors] = await Promise.all(
      [
        'entity_registry/list_for_display',
        'device_registry/list',
        'area_registry/list',
        'floor_registry/list',
      ].map((name) => server.ask({ type: `config/${name}` })),
    );
    const { di } = entities.find(({ ei }) => ei === server.ids.thermostat);
    expect(devices.find(({ id }) => id === di)).toMatchObject({
      name: text,
      name_by_user: null,
      area_id: 'living_room',
    });
    expect(areas.find(({ area_id }) => area_id === 'living_room')).toMatchObject({
      name: 'Living room',
      floor_id: 'ground_floor',
    });
    expect(floors.find(({ floor_id }) => floor_id === 'ground_floor')).toMatchObject({
      name: 'Ground floor',
      level: 0,
    });
  });

  test('gives flat translations and nested icons for the domains asked for', async () => {
    const filter = { category: 'entity_component', integration: ['lock'] };
    const { resources: words } = await server.ask({
      type: 'frontend/get_translations',
      language: 'en',
      ...filter,
    });
    expect(words['component.lock.entity_component._.state.jammed']).toBe('Jammed');
    expect(Object.keys(words).filter((key) => !key.startsWith('component.lock.'))).toEqual([]);
    expect((await server.ask({ type: 'frontend/get_icons', ...filter })).resources).toEqual({
      lock: { _: { default: 'mdi:lock', state: expect.objectContaining({ jammed: 'mdi:lock-alert' }) } },
    });
  });

  test.each(['daily', 'hourly', 'twice_daily'])('forecasts the weather: %s', async (forecast_type) => {
    const event = await server.firstEvent({
      type: 'weather/subscribe_forecast',
      entity_id: server.ids.weather,
      forecast_type,
    });
    expect(event.type).toBe(forecast_type);
    expect(event.forecast.length).toBeGreaterThanOrEqual(5);
    expect(event.forecast[0]).toMatchObject({ datetime: text, condition: text, temperature: number });
    expect('is_daytime' in event.forecast[0]).toBe(forecast_type === 'twice_daily');
  });

  test('lists to-do items and appointments', async () => {
    const item = { uid: text, summary: text, status: expect.stringMatching(/^(needs_action|completed)$/) };
    const entity_id = server.ids.todo;
    expect((await server.ask({ type: 'todo/item/list', entity_id })).items[0]).toMatchObject(item);
    expect((await server.firstEvent({ type: 'todo/item/subscribe', entity_id })).items[0]).toMatchObject(
      item,
    );
    const [start, end] = [-2, 2].map((days) => new Date(Date.now() + days * 86_400_000).toISOString());
    const { events } = await server.firstEvent({
      type: 'calendar/event/subscribe',
      entity_id: server.ids.calendar,
      start,
      end,
    });
    expect(events[0]).toMatchObject({ start: text, end: text, summary: text, all_day: expect.any(Boolean) });
  });

  test.each([
    [
      'invalid_entity_id',
      { type: 'weather/subscribe_forecast', entity_id: 'weather.missing', forecast_type: 'daily' },
    ],
    ['not_found', { type: 'todo/item/list', entity_id: 'todo.missing' }],
    ['invalid_entity_id', { type: 'todo/item/subscribe', entity_id: 'todo.missing' }],
  ])('gives the error %s for %j', async (code, command) => {
    expect(await server.refusal(command)).toBe(code);
  });

  test('names its energy sources', async () => {
    const { energy_sources, device_consumption } = await server.ask({ type: 'energy/get_prefs' });
    expect(energy_sources.map(({ type }) => type)).toEqual(['grid', 'solar', 'gas', 'water']);
    expect(energy_sources[0]).toMatchObject({ stat_energy_from: server.ids.meter, stat_energy_to: text });
    expect(device_consumption[0]).toMatchObject({ stat_consumption: text });
  });
});
