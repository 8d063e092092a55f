import { MADE_UP, useMadeUpEntities, type MadeUpState } from './made-up-entities';
import { describeParity, type Difference } from './parity';

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();
const measure = (device_class: string, unit_of_measurement: string) => ({
  device_class,
  unit_of_measurement,
});
const timestamp = { device_class: 'timestamp' };

/** Each is a domain, then a name for the case. */
const STATES: Record<string, MadeUpState> = {
  'alarm_control_panel.armed': ['armed_away'],
  'alert.acknowledged': ['off'],
  'binary_sensor.smoke': ['on', { device_class: 'smoke' }],
  'binary_sensor.window': ['on', { device_class: 'window' }],
  'camera.recording': ['recording'],
  'climate.drying': ['dry', { hvac_action: 'drying', current_temperature: 21.256 }],
  'climate.idle': ['auto', { hvac_action: 'idle' }],
  'cover.closing': ['closing', { device_class: 'shutter', current_position: 30 }],
  'device_tracker.router': ['home', { source_type: 'router' }],
  'device_tracker.bluetooth': ['not_home', { source_type: 'bluetooth_le' }],
  'fan.running': ['on', { percentage: 33 }],
  'geo_location.storm': ['6.3', { unit_of_measurement: 'km' }],
  'group.locks': ['locked', { entity_id: ['lock.a', 'lock.b'] }],
  'group.mixed': ['on', { entity_id: ['lock.a', 'light.b'] }],
  'humidifier.idle': ['on', { action: 'idle', current_humidity: 40 }],
  'input_datetime.both': ['2026-03-04 18:05:00', { has_date: true, has_time: true }],
  'input_datetime.date': ['2026-03-04', { has_date: true, has_time: false }],
  'lawn_mower.mowing': ['mowing'],
  'light.black': ['on', { rgb_color: [0, 0, 0] }],
  'light.pale': ['on', { rgb_color: [255, 220, 200], brightness: 1 }],
  'light.white': ['on', { rgb_color: [255, 250, 245], brightness: 255 }],
  'light.unavailable': ['unavailable'],
  'lock.jammed': ['jammed'],
  'media_player.standby': ['standby', { device_class: 'tv' }],
  'number.whole_steps': ['3.0', { step: 1 }],
  'person.at_work': ['Parity office'],
  'person.in_zones': ['Parity office', { in_zones: [`zone.${MADE_UP}office`] }],
  'person.nowhere_known': ['Elsewhere'],
  'plant.thirsty': ['problem'],
  'scene.activated': [inHours(-3)],
  'sensor.angle': ['12', { unit_of_measurement: '°' }],
  'sensor.battery': ['45', measure('battery', '%')],
  'sensor.days': ['2.25', measure('duration', 'd')],
  'sensor.hours': ['1.5', measure('duration', 'h')],
  'sensor.minutes': ['90', measure('duration', 'min')],
  'sensor.seconds': ['4000', measure('duration', 's')],
  'sensor.dollars': ['-1234.5', measure('monetary', 'USD')],
  'sensor.euro_sign': ['12.5', measure('monetary', '€')],
  'sensor.large': ['1234567.80', { state_class: 'total' }],
  'sensor.no_unit': ['1234.50'],
  'sensor.class_only': ['1234.50', { device_class: 'aqi' }],
  'sensor.not_a_number': ['low', { unit_of_measurement: 'W' }],
  'sensor.free_text': ['needs_water'],
  'sensor.own_icon': ['1', { icon: 'mdi:cat' }],
  'sensor.unavailable': ['unavailable', measure('power', 'W')],
  'sensor.unknown': ['unknown', measure('battery', '%')],
  'sensor.minutes_ago': [inHours(-0.5), timestamp],
  'sensor.tomorrow': [inHours(24), timestamp],
  'sensor.days_ago': [inHours(-3 * 24), timestamp],
  'sensor.last_week': [inHours(-7 * 24), timestamp],
  'sensor.in_weeks': [inHours(17 * 24), timestamp],
  'sensor.months_ago': [inHours(-100 * 24), timestamp],
  'sensor.years_ago': [inHours(-900 * 24), timestamp],
  'sensor.uptime': [inHours(-3 * 24), { device_class: 'uptime' }],
  'sun.night': ['below_horizon'],
  'timer.paused': ['paused', { duration: '2:00:00', remaining: '1:02:03' }],
  'unheard_of.thing': ['on'],
  'update.installing': ['on', { in_progress: true, update_percentage: null }],
  'update.progress': [
    'on',
    { in_progress: true, update_percentage: 42.5, display_precision: 1, supported_features: 4 },
  ],
  'update.skipped': ['off', { latest_version: '2.0', skipped_version: '2.0' }],
  'vacuum.error': ['error'],
  'water_heater.gas': ['gas'],
  'weather.night': ['clear-night'],
  'weather.snow': ['snowy'],
  'zone.office': ['1', { friendly_name: 'Parity office', icon: 'mdi:briefcase' }],
};

const idOf = (name: string) => name.replace('.', `.${MADE_UP}`);
const tiles = (names: string[]) =>
  Object.fromEntries(names.map((name) => [name, { type: 'tile', entity: idOf(name) }]));

useMadeUpEntities(Object.fromEntries(Object.entries(STATES).map(([name, state]) => [idOf(name), state])));

const wordedAs = (name: string, words: string): Difference => ({
  card: { type: 'tile', entity: idOf(name) },
  because: 'the frontend has words only for integrations that the server has loaded',
  widget: ({ texts }) => ({ texts: [...texts.slice(0, 1), words] }),
});

describeParity('states', {
  ...tiles(Object.keys(STATES)),
  'alert.acknowledged': wordedAs('alert.acknowledged', 'Acknowledged'),
  'plant.thirsty': wordedAs('plant.thirsty', 'Problem'),
});

describeParity(
  'states-german-dark',
  tiles([
    'binary_sensor.window',
    'climate.drying',
    'cover.closing',
    'input_datetime.both',
    'sensor.battery',
    'sensor.dollars',
    'sensor.large',
  ]),
  { language: 'de', dark: true },
);

describeParity('states-dark', tiles(['light.unavailable', 'light.white', 'sensor.unknown']), { dark: true });
