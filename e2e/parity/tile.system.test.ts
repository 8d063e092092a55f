import { afterAll, beforeAll } from 'vitest';
import { asAdmin, describeParity } from './parity';

const tile = (entity: string, options: object = {}) => ({ type: 'tile', entity, ...options });
const sensor = (options: object = {}) => tile('sensor.outside_temperature', options);
const content = (entity: string, state_content: unknown, time_format?: unknown) =>
  tile(entity, { state_content, time_format });
const named = (entity: string, ...types: string[]) => tile(entity, { name: types.map((type) => ({ type })) });

// No sensor supports these, so both sides keep their room and draw nothing in it.
const features = (count: number) => Array.from({ length: count }, () => ({ type: 'light-brightness' }));
const inline = (count: number) => sensor({ features: features(count), features_position: 'inline' });

const IN_ITS_OWN_AREA = 'sensor.carbon_dioxide_battery';
const moveTo = async (area_id: string | null) => {
  await asAdmin((admin) =>
    admin.command({ type: 'config/entity_registry/update', entity_id: IN_ITS_OWN_AREA, area_id }),
  );
};
beforeAll(() => moveTo('office'));
afterAll(() => moveTo(null));

describeParity('tile', {
  'side by side': [sensor(), sensor(), sensor()],
  spans: [
    sensor({ grid_options: { columns: 12 } }),
    sensor({ grid_options: { columns: 9, rows: 2 } }),
    sensor(),
  ],
  'too few columns': [
    sensor({ grid_options: { columns: 3 } }),
    sensor({ grid_options: { columns: 'full' } }),
  ],
  vertical: [
    sensor({ vertical: true }),
    sensor(),
    sensor(),
    sensor({ vertical: true, grid_options: { columns: 3 } }),
  ],
  'automatic rows': [sensor({ grid_options: { rows: 'auto' } }), sensor({ grid_options: { rows: 'auto' } })],
  'vertical with automatic rows': sensor({ vertical: true, grid_options: { rows: 'auto' } }),
  'vertical with automatic rows and no state': sensor({
    vertical: true,
    hide_state: true,
    grid_options: { rows: 'auto' },
  }),
  features: [sensor({ features: features(1) }), sensor({ features: features(3) }), sensor()],
  'inline features': [inline(1), inline(2), inline(3), inline(4)],
  'vertical with inline features': sensor({
    vertical: true,
    features: features(2),
    features_position: 'inline',
  }),
  hidden: [
    sensor({ visibility: [{ condition: 'state', entity: 'sun.sun', state: 'gone' }] }),
    sensor({ name: 'Shown' }),
  ],
  name: sensor({ name: 'Terrace' }),
  'name of one part': tile('light.kitchen_lights', { name: { type: 'area' } }),
  'name of the place': named('light.bed_light', 'floor', 'area', 'entity'),
  'name of the device': named('sensor.outside_temperature_battery', 'device', 'entity'),
  'name of the entity': named('sensor.outside_temperature_battery', 'entity'),
  'name of a main entity': named('light.bed_light', 'device', 'entity'),
  'name without a device': named('input_boolean.guest_mode', 'area', 'device', 'entity'),
  'name with text': sensor({ name: [{ type: 'text', text: 'My' }, { type: 'device' }] }),
  'name in its own area': tile(IN_ITS_OWN_AREA),
  icon: sensor({ icon: 'mdi:pine-tree' }),
  'named colour': sensor({ color: 'deep-purple' }),
  'theme colour': sensor({ color: 'primary' }),
  'hex colour': sensor({ color: '#12ab34' }),
  'CSS colour': sensor({ color: 'tomato' }),
  'variable colour': sensor({ color: 'var(--warning-color)' }),
  'colour while inactive': tile('update.demo_no_update', { color: 'red' }),
  hide_state: sensor({ hide_state: true }),
  'state and attributes': content('climate.hvac', [
    'state',
    'temperature',
    'humidity',
    'fan_mode',
    'hvac_action',
  ]),
  'list attribute': content('climate.hvac', 'hvac_modes'),
  'weather attributes': content('weather.demo_weather_south', [
    'temperature',
    'humidity',
    'pressure',
    'wind_speed',
  ]),
  'media attributes': content('media_player.walkman', ['volume_level', 'media_duration', 'is_volume_muted']),
  'light attributes': content('light.ceiling_lights', ['color_temp_kelvin', 'color_mode']),
  'absent attribute': content('lock.front_door', 'nothing'),
  'empty content': content('lock.front_door', []),
  'place names': content('light.bed_light', ['floor_name', 'area_name', 'device_name', 'entity-id']),
  'last changed': content('sensor.outside_humidity', ['last_changed', 'last-updated']),
  sunrise: content('sun.sun', ['next_rising', 'state']),
  'calendar times': content('calendar.calendar_1', ['message', 'start_time']),
  'time formats': ['total', 'date', 'time', 'datetime'].map((format) =>
    content('datetime.date_and_time', 'state', format),
  ),
  'time styles': [
    ['date', 'short'],
    ['time', 'long'],
    ['datetime', 'short'],
  ].map(([type, style]) => content('datetime.date_and_time', 'state', { type, style })),
  'missing entity': {
    card: tile('light.nowhere', { vertical: true }),
    because: 'the frontend shows a user who is no admin only a warning sign',
    widget: { texts: ['Entity not found', 'light.nowhere'], icons: ['mdi:alert-outline'], color: '#ffa600' },
  },
});
