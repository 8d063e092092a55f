import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Admin } from '../../tools/home-assistant/admin';
import { DAY, HOUR, stepsUntil } from '../../tools/home-assistant/recordings';
import type { HomeAssistant } from '../../tools/home-assistant/server';

const wave = (hour: number, peak: number): number => Math.cos((Math.PI * (hour - peak)) / 4);

/** Each meter's unit, and what it counts in an hour. Short waves mix all flows into any morning. */
const METERS: Record<string, [unit: string, amount: (hour: number) => number]> = {
  'home:charged': ['kWh', (hour) => Math.max(0, 0.35 * wave(hour, 0.5))],
  'home:discharged': ['Wh', (hour) => Math.max(0, 290 * wave(hour, 4))],
  'home:kitchen': ['kWh', (hour) => 0.12 + 0.02 * wave(hour, 2)],
  'home:panel': ['kWh', (hour) => 0.3 + 0.25 * wave(hour, 3)],
  'home:sold': ['kWh', (hour) => Math.max(0, 0.02 * wave(hour, 5))],
  'home:boiler': ['m³', () => 0.02],
  'home:shower': ['L', () => 2.5],
  'home:cost': ['EUR', (hour) => 0.13 + 0.05 * wave(hour, 1)],
  'home:compensation': ['EUR', () => 0.011],
  'home:gas_cost': ['EUR', () => 0.17],
};
const UNIT_CLASSES: Record<string, string> = { kWh: 'energy', Wh: 'energy', 'm³': 'volume', L: 'volume' };

const CARBON_SENSOR = 'sensor.fossil_share';

const RATES: Record<string, [state: string, unit: string]> = {
  [CARBON_SENSOR]: ['40', '%'],
  'sensor.solar_rate': ['1.25', 'kW'],
  'sensor.battery_rate': ['-300', 'W'],
  'sensor.battery_level': ['64', '%'],
  'sensor.kitchen_rate': ['420', 'W'],
  'sensor.gas_rate': ['0.84', 'm³/h'],
  'sensor.water_rate': ['6.5', 'L/min'],
  'sensor.shower_rate': ['240', 'L/h'],
};

export const WITH_BATTERY = {
  energy_sources: [
    {
      type: 'grid',
      stat_energy_from: 'sensor.grid_import',
      stat_energy_to: 'sensor.grid_export',
      stat_cost: 'home:cost',
      stat_compensation: 'home:compensation',
      stat_rate: 'sensor.house_power',
      cost_adjustment_day: 0,
    },
    {
      type: 'solar',
      name: 'Roof',
      stat_energy_from: 'sensor.solar_production',
      stat_rate: 'sensor.solar_rate',
    },
    {
      type: 'battery',
      name: 'Cellar',
      stat_energy_from: 'home:discharged',
      stat_energy_to: 'home:charged',
      stat_rate: 'sensor.battery_rate',
      stat_soc: 'sensor.battery_level',
    },
    {
      type: 'gas',
      stat_energy_from: 'sensor.gas_meter',
      stat_cost: 'home:gas_cost',
      stat_rate: 'sensor.gas_rate',
    },
    { type: 'water', stat_energy_from: 'sensor.water_meter', stat_rate: 'sensor.water_rate' },
  ],
  device_consumption: [
    { stat_consumption: 'home:kitchen', name: 'Kitchen', stat_rate: 'sensor.kitchen_rate' },
    { stat_consumption: 'sensor.dishwasher_energy', included_in_stat: 'home:kitchen' },
  ],
  device_consumption_water: [{ stat_consumption: 'home:shower', stat_rate: 'sensor.shower_rate' }],
  device_consumption_gas: [{ stat_consumption: 'home:boiler' }],
};

/** The kinds of meter that only recent servers have. */
export const WITH_DIRECTIONS = {
  ...WITH_BATTERY,
  energy_sources: [
    ...WITH_BATTERY.energy_sources.filter(({ type }) => type !== 'battery'),
    { type: 'home', stat_energy_to: 'home:panel' },
    {
      type: 'battery',
      stat_energy_from_solar: 'home:charged',
      stat_energy_to_home: 'home:discharged',
      stat_energy_to_grid: 'home:sold',
    },
  ],
};

/** Electricity Maps needs the internet, so a recorded percentage is registered as its sensor. */
export function addCarbonSensor(server: HomeAssistant): Promise<void> {
  return server.restart(async () => {
    const file = path.join(path.dirname(server.logFile), '.storage/core.entity_registry');
    const registry = JSON.parse(readFileSync(file, 'utf8')) as {
      data: { entities: { entity_id: string }[] };
    };
    const humidity = registry.data.entities.find((each) => each.entity_id === 'sensor.living_room_humidity');
    const sensor = { ...humidity, entity_id: CARBON_SENSOR, id: 'carbon', platform: 'co2signal' };
    registry.data.entities.push(sensor);
    writeFileSync(file, JSON.stringify(registry));
  });
}

/** Records the meters and rates that the preferences above name. */
export async function extendEnergy(admin: Admin): Promise<void> {
  const hours = stepsUntil(Date.now(), 3, HOUR).slice(0, -1);
  await admin.command({
    type: 'recorder/import_statistics',
    metadata: {
      statistic_id: CARBON_SENSOR,
      source: 'recorder',
      name: null,
      unit_of_measurement: '%',
      unit_class: 'unitless',
      has_sum: false,
      mean_type: 1,
    },
    stats: hours.map((start) => ({
      start: new Date(start).toISOString(),
      mean: 40 + 20 * wave(start / HOUR, 0),
    })),
  });
  for (const [statistic_id, [unit, amount]] of Object.entries(METERS)) {
    let sum = 0;
    await admin.command({
      type: 'recorder/import_statistics',
      metadata: {
        statistic_id,
        source: 'home',
        name: statistic_id.slice('home:'.length),
        unit_of_measurement: unit,
        unit_class: UNIT_CLASSES[unit] ?? null,
        has_sum: true,
        mean_type: 0,
      },
      stats: hours.map((start) => ({
        start: new Date(start).toISOString(),
        sum: (sum += amount((start % DAY) / HOUR)),
      })),
    });
  }
  for (const [entityId, [state, unit]] of Object.entries(RATES)) {
    await admin.setState(entityId, state, { unit_of_measurement: unit });
  }
  const ask = { type: 'recorder/get_statistics_metadata', statistic_ids: Object.keys(METERS) };
  while ((await admin.command<unknown[]>(ask)).length < ask.statistic_ids.length) await sleep(200);
}
