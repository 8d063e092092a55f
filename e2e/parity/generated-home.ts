import { expect, vi } from 'vitest';
import { connectAdmin, type Admin, type EntityState } from '../../tools/home-assistant/admin';
import type { HomeAssistant } from '../../tools/home-assistant/server';

export const HIDDEN_LIGHT = 'light.entrance_color_white_lights';
export const HABIT = 'switch.decorative_lights';

const PLACES: Record<string, string[]> = {
  living_room: [
    HIDDEN_LIGHT,
    'light.living_room_rgbww_lights',
    'fan.living_room_fan',
    'cover.living_room_window',
    'input_boolean.guest_mode',
  ],
  hall: ['lock.front_door', 'lock.kitchen_door', 'binary_sensor.front_door', 'sensor.outside_temperature'],
  garden: ['cover.garage_door', 'camera.demo_camera_png', 'sensor.outside_humidity', 'person.resident'],
};

const ALERTS = [{ entity: 'lock.kitchen_door' }, { entity: 'cover.hall_window', severity: 'alert' }];

async function place(admin: Admin, entity_id: string, area_id: string): Promise<void> {
  // Some of the demo integration's entities are not registered, and so cannot be placed.
  const { [entity_id]: entry } = await admin.command<Record<string, { device_id: string | null } | null>>({
    type: 'config/entity_registry/get_entries',
    entity_ids: [entity_id],
  });
  if (entry?.device_id)
    await admin.command({ type: 'config/device_registry/update', device_id: entry.device_id, area_id });
  else if (entry) await admin.command({ type: 'config/entity_registry/update', entity_id, area_id });
}

/** Gives the test home what a lived-in one has: areas on no floor, hidden entities, favourites, alerts, habits. */
export async function moveIn({ url, userToken }: HomeAssistant, admin: Admin): Promise<void> {
  for (const name of ['Garden', 'Attic']) await admin.command({ type: 'config/area_registry/create', name });
  await admin.command({ type: 'config/floor_registry/create', name: 'Cellar', level: -1 });
  for (const [area, entityIds] of Object.entries(PLACES)) {
    for (const entityId of entityIds) await place(admin, entityId, area);
  }
  await admin.command({ type: 'config/entity_registry/update', entity_id: HIDDEN_LIGHT, hidden_by: 'user' });
  await admin.command({
    type: 'config/area_registry/update',
    area_id: 'living_room',
    icon: 'mdi:sofa',
    temperature_entity_id: 'sensor.living_room_temperature',
    humidity_entity_id: 'sensor.living_room_humidity',
  });
  const settings = {
    home: {
      favorite_entities: ['light.bed_light', 'camera.demo_camera_png', 'light.gone'],
      shortcuts: [
        { type: 'summary', key: 'security' },
        { type: 'custom', path: '/home/areas-living_room', color: 'teal' },
        { type: 'summary', key: 'media_players', hidden: true },
      ],
    },
    security: { alert_entities: ALERTS, favorite_entities: ['lock.front_door', 'light.bed_light'] },
  };
  for (const [key, value] of Object.entries(settings))
    await admin.command({ type: 'frontend/set_system_data', key, value });

  const user = await connectAdmin(url, userToken);
  for (const entity_id of [HABIT, HIDDEN_LIGHT])
    await user.callService(entity_id.split('.')[0] ?? '', 'turn_on', { entity_id });
  user.close();
  // The server learns habits from its recorder, which commits once a second, and then keeps them for a day.
  const start_time = new Date().toISOString();
  await admin.callService('logbook', 'log', { name: 'Habits', message: 'are recorded' });
  const logged = (): Promise<unknown> => admin.command({ type: 'logbook/get_events', start_time });
  const mark = expect.objectContaining({ name: 'Habits' });
  await vi.waitFor(async () => expect(await logged()).toContainEqual(mark), 60_000);
}

/** Moves trackers and people so far from each other and from home that no map joins their markers. */
export async function scatter(admin: Admin): Promise<void> {
  const states = await admin.command<EntityState[]>({ type: 'get_states' });
  // A person follows their tracker, and so is moved after it.
  const located = ['device_tracker.', 'person.'].flatMap((domain) =>
    states.filter(({ entity_id, attributes }) => entity_id.startsWith(domain) && 'latitude' in attributes),
  );
  const home = (await admin.state('zone.home')).attributes;
  for (const [at, { entity_id, attributes }] of located.entries()) {
    const place = { latitude: Number(home.latitude) - at - 1, longitude: Number(home.longitude) + at + 1 };
    await admin.setState(entity_id, 'not_home', { ...attributes, ...place });
  }
}
