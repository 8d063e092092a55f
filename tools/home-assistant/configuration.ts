import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { stringify } from 'yaml';

import { HOME, TRACKER } from './recordings';

const toggle = (entityId: string): object => ({
  action: 'homeassistant.toggle',
  target: { entity_id: entityId },
});

/** There is no default_config, which would bring discovery and the cloud. */
const INTEGRATIONS = {
  homeassistant: {
    name: 'Test home',
    ...HOME,
    elevation: 0,
    unit_system: 'metric',
    currency: 'EUR',
    country: 'NL',
    language: 'en',
  },
  logger: { default: 'warning' },
  frontend: {},
  demo: {},
  recorder: { commit_interval: 1, auto_purge: false },
  history: {},
  logbook: {},
  energy: {},
  usage_prediction: {},
  sun: {},
  zone: [{ name: 'Work', latitude: HOME.latitude + 0.02, longitude: HOME.longitude, radius: 200 }],
  person: [{ id: 'resident', name: 'Resident', device_trackers: [TRACKER] }],
  template: [
    {
      sensor: {
        name: 'Lights on',
        unique_id: 'lights_on',
        state: "{{ states.light | selectattr('state', 'eq', 'on') | list | count }}",
      },
    },
  ],
  input_boolean: { guest_mode: { name: 'Guest mode' } },
  input_button: { doorbell: { name: 'Doorbell' } },
  input_datetime: { alarm: { name: 'Alarm', has_time: true, initial: '07:30:00' } },
  input_number: { volume: { name: 'Volume', min: 0, max: 100, step: 5, initial: 40 } },
  input_select: { house_mode: { name: 'House mode', options: ['Day', 'Evening', 'Night'] } },
  input_text: { note: { name: 'Note', initial: 'Water the plants' } },
  counter: { coffees: { name: 'Coffees', initial: 2 } },
  timer: { laundry: { name: 'Laundry', duration: '00:45:00' } },
  group: {
    downstairs: { name: 'Downstairs', entities: ['light.ceiling_lights', 'light.kitchen_lights'] },
  },
  scene: [{ id: 'movie_night', name: 'Movie night', entities: { 'light.ceiling_lights': 'off' } }],
  script: {
    toggle_guest_mode: { alias: 'Toggle guest mode', sequence: [toggle('input_boolean.guest_mode')] },
  },
  automation: [
    {
      id: 'doorbell_lights',
      alias: 'Doorbell lights',
      triggers: [{ trigger: 'state', entity_id: 'input_button.doorbell' }],
      actions: [toggle('switch.decorative_lights')],
    },
  ],
  test_home: {},
};

/** `local_todo` has no YAML, and is added through its config flow. */
export const CONFIGURED_INTEGRATIONS: string[] = [...Object.keys(INTEGRATIONS), 'local_todo'];

function writeStore(directory: string, key: string, version: number, data: object): void {
  writeFileSync(path.join(directory, '.storage', key), JSON.stringify({ key, version, data }));
}

export function writeConfiguration(
  directory: string,
  port: number,
  { scripts = {}, themes = {}, timeZone = 'UTC' }: { scripts?: object; themes?: object; timeZone?: string },
): void {
  const homeassistant = { ...INTEGRATIONS.homeassistant, time_zone: timeZone };
  const script = { ...INTEGRATIONS.script, ...scripts };
  // So that a test can come from outside the home, by `X-Forwarded-For`.
  const proxy = { use_x_forwarded_for: true, trusted_proxies: ['127.0.0.1'] };
  const http = { server_host: ['127.0.0.1'], server_port: port, ...proxy };
  writeFileSync(
    path.join(directory, 'configuration.yaml'),
    stringify({ ...INTEGRATIONS, homeassistant, http, script, frontend: { themes } }, { version: '1.1' }),
  );
  mkdirSync(path.join(directory, '.storage'));
  // Recent releases treat YAML that differs from this store as a trial, and after five
  // minutes restart on all interfaces. They migrate this first format of the store.
  writeStore(directory, 'http', 1, http);
  writeStore(directory, 'onboarding', 4, {
    done: ['user', 'core_config', 'analytics', 'integration'],
  });
  cpSync(
    path.join(__dirname, 'python', 'test_home'),
    path.join(directory, 'custom_components', 'test_home'),
    { recursive: true },
  );
}
