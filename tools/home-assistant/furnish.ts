import type { Admin } from './admin';
import { TEST_DASHBOARD, TEST_DASHBOARD_PATH } from './dashboard';
import { isAtLeast } from './version';

/** Floor, area, and the entities whose devices stand there. */
const FLOORS: Record<string, Record<string, string[]>> = {
  'Ground floor': {
    'Living room': [
      'light.ceiling_lights',
      'switch.decorative_lights',
      'climate.heatpump',
      'sensor.living_room_temperature',
      'sensor.living_room_humidity',
    ],
    Kitchen: ['light.kitchen_lights', 'cover.kitchen_window', 'sensor.dishwasher_energy'],
    Hall: ['cover.hall_window', 'binary_sensor.movement_backyard'],
  },
  Upstairs: {
    Bedroom: ['light.bed_light', 'climate.hvac', 'sensor.precise_temperature'],
    Office: ['light.office_rgbw_lights', 'switch.ac'],
  },
};

/** An entity without a device is placed by itself. */
async function placeInArea(admin: Admin, entity_id: string, area_id: string): Promise<void> {
  const { device_id } = await admin.command<{ device_id: string | null }>({
    type: 'config/entity_registry/get',
    entity_id,
  });
  await admin.command(
    device_id
      ? { type: 'config/device_registry/update', device_id, area_id }
      : { type: 'config/entity_registry/update', entity_id, area_id },
  );
}

async function createAreas(admin: Admin): Promise<void> {
  for (const [level, [floor, areas]] of Object.entries(FLOORS).entries()) {
    const { floor_id } = await admin.command<{ floor_id: string }>({
      type: 'config/floor_registry/create',
      name: floor,
      level,
    });
    for (const [name, entityIds] of Object.entries(areas)) {
      const { area_id } = await admin.command<{ area_id: string }>({
        type: 'config/area_registry/create',
        name,
        floor_id,
      });
      await Promise.all(entityIds.map((entityId) => placeInArea(admin, entityId, area_id)));
    }
  }
}

async function configureEnergy(admin: Admin, version: string): Promise<void> {
  const from = {
    stat_energy_from: 'sensor.grid_import',
    entity_energy_price: null,
    number_energy_price: null,
  };
  const to = { stat_energy_to: 'sensor.grid_export' };
  const grid = isAtLeast(version, 2026, 3) ? { ...from, ...to } : { flow_from: [from], flow_to: [to] };
  await admin.command({
    type: 'energy/save_prefs',
    energy_sources: [
      { type: 'grid', ...grid, cost_adjustment_day: 0 },
      { type: 'solar', stat_energy_from: 'sensor.solar_production' },
      { type: 'gas', stat_energy_from: 'sensor.gas_meter' },
      { type: 'water', stat_energy_from: 'sensor.water_meter' },
    ],
    device_consumption: [{ stat_consumption: 'sensor.dishwasher_energy' }],
  });
}

async function createTodoList(admin: Admin): Promise<void> {
  const flows = 'config/config_entries/flow';
  const { flow_id } = await admin.rest<{ flow_id: string }>(flows, { handler: 'local_todo' });
  await admin.rest(`${flows}/${flow_id}`, { todo_list_name: 'Groceries' });
  const entity_id = 'todo.groceries';
  for (const item of ['Milk', 'Bread', 'Coffee']) {
    await admin.callService('todo', 'add_item', { entity_id, item });
  }
  await admin.callService('todo', 'update_item', { entity_id, item: 'Bread', status: 'completed' });
}

/** Sets up, through the public API, what an owner would set up in the frontend. */
export async function furnish(admin: Admin, version: string): Promise<void> {
  await createAreas(admin);
  await configureEnergy(admin, version);
  await createTodoList(admin);
  await admin.command({
    type: 'config/entity_registry/update',
    entity_id: 'sensor.precise_temperature',
    options_domain: 'sensor',
    options: { display_precision: 1 },
  });
  await admin.saveDashboard(TEST_DASHBOARD_PATH, TEST_DASHBOARD);
}
