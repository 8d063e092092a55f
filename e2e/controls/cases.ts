import type { Admin } from '../../tools/home-assistant/admin';

/** The label to tap, then the attribute (or `state`) that it changes and the value that this takes. */
export type Effect = [label: RegExp, field: string, value: unknown];

export interface ControlCase {
  card: { type: string; entity: string } & Record<string, unknown>;
  feature?: string;
  effect: Effect;
  /** The effect in the demo home, whose devices have other options. Null where it has no such setting. */
  demo?: Effect | null;
  /** The tap must be confirmed. */
  risky?: boolean;
  /** The real server refuses it to other users. */
  adminOnly?: boolean;
  /** Readies the real server. */
  prepare?(admin: Admin): Promise<unknown>;
}

type Extras = Pick<ControlCase, 'demo' | 'risky' | 'adminOnly' | 'prepare'> & { options?: object };

function feature(
  type: string,
  entity: string,
  effect: Effect,
  { options, ...extras }: Extras = {},
): ControlCase {
  return {
    card: { type: 'tile', entity, features: [{ type, ...options }] },
    feature: type,
    effect,
    ...extras,
  };
}

function card(type: string, entity: string, effect: Effect, extras: Extras = {}): ControlCase {
  return { card: { type, entity }, effect, ...extras };
}

const storeOptions = (admin: Admin, entity_id: string, options: object): Promise<unknown> =>
  admin.command({
    type: 'config/entity_registry/update',
    entity_id,
    options_domain: entity_id.split('.')[0],
    options,
  });

/** The server's only alarm wants a code. It is given a default one, and a state that asks for none. */
async function waiveCode(admin: Admin, state: string = 'disarmed'): Promise<void> {
  await storeOptions(admin, ALARM, { default_code: '1234' });
  await admin.callService('alarm_control_panel', 'alarm_disarm', { entity_id: ALARM });
  await admin.setState(ALARM, state, { supported_features: 63 });
}

/** A cover with no class asks before it opens. */
function markAsBlind(admin: Admin): Promise<unknown> {
  const entity_id = 'cover.living_room_window';
  return admin.command({ type: 'config/entity_registry/update', entity_id, device_class: 'blind' });
}

export const ALARM = 'alarm_control_panel.security';
const A_TIME = /^\d{4}-/;

/** In order: a case starts from what the earlier ones left. */
export const CASES: ControlCase[] = [
  feature('toggle', 'light.bed_light', [/^Turn on/, 'state', 'on']),
  feature('toggle', 'switch.decorative_lights', [/^Turn off/, 'state', 'off']),
  feature('light-brightness', 'light.ceiling_lights', [/to 20%$/, 'brightness', 51]),
  feature('light-color-temp', 'light.ceiling_lights', [/to 2,000 K$/, 'color_temp_kelvin', 2000], {
    demo: [/to 2,200 K$/, 'color_temp_kelvin', 2200],
  }),
  feature('light-color', 'light.ceiling_lights', [/to 120°$/, 'hs_color', [120, 100]]),
  feature('light-color', 'light.ceiling_lights', [/to 40%$/, 'hs_color', [120, 40]], {
    options: { controls: 'saturation' },
  }),
  feature('light-color', 'light.ceiling_lights', [/to 50%$/, 'hs_color', [120, 50]], {
    options: { controls: 'hue_saturation' },
  }),
  feature('light-color-favorites', 'light.ceiling_lights', [/colour 5$/, 'rgb_color', [127, 172, 255]]),
  feature('light-effect', 'light.bed_light', [/to Off$/i, 'effect', 'off'], {
    demo: [/to rainbow$/i, 'effect', 'rainbow'],
  }),
  feature('cover-position', 'cover.living_room_window', [/to 80%$/, 'current_position', 80], {
    prepare: markAsBlind,
  }),
  feature('cover-tilt-position', 'cover.living_room_window', [/to 60%$/, 'current_tilt_position', 60]),
  feature('cover-position-favorite', 'cover.hall_window', [/to 0%$/, 'current_position', 0]),
  feature('cover-tilt-favorite', 'cover.living_room_window', [/to 100%$/, 'current_tilt_position', 100]),
  feature('cover-tilt', 'cover.living_room_window', [/^Tilt .* closed$/, 'current_tilt_position', 90], {
    demo: [/^Tilt .* closed$/, 'current_tilt_position', 0],
  }),
  feature('cover-open-close', 'cover.garage_door', [/^Open/, 'state', 'open'], { risky: true }),
  feature('valve-open-close', 'valve.orchard', [/^Open/, 'state', 'open'], { risky: true }),
  feature('valve-position', 'valve.back_garden', [/to 80%$/, 'current_position', 80], { risky: true }),
  feature('valve-position-favorite', 'valve.trees', [/to 0%$/, 'state', 'closed']),
  feature('fan-speed', 'fan.living_room_fan', [/to 66%$/, 'percentage', 66], {
    demo: [/to 75%$/, 'percentage', 75],
  }),
  feature('fan-direction', 'fan.living_room_fan', [/to Reverse$/i, 'direction', 'reverse']),
  feature('fan-oscillate', 'fan.living_room_fan', [/^Make/, 'oscillating', true]),
  feature('fan-preset-modes', 'fan.preset_only_limited_fan', [/to sleep$/i, 'preset_mode', 'sleep']),
  feature('target-temperature', 'climate.heatpump', [/^Raise/, 'temperature', 20.5], {
    demo: [/^Raise/, 'temperature', 22],
  }),
  feature('target-temperature', 'climate.ecobee', [/^Lower .* 24.0/, 'target_temp_high', 23.5]),
  feature('target-temperature', 'water_heater.demo_water_heater_celsius', [/^Raise/, 'temperature', 46], {
    demo: [/^Raise/, 'temperature', 55.5],
  }),
  feature('climate-hvac-modes', 'climate.hvac', [/to Dry$/, 'state', 'dry']),
  feature('climate-fan-modes', 'climate.hvac', [/to Auto low$/, 'fan_mode', 'auto_low'], {
    demo: [/to Low$/i, 'fan_mode', 'low'],
  }),
  feature('climate-preset-modes', 'climate.ecobee', [/to Eco$/i, 'preset_mode', 'eco']),
  feature('climate-swing-modes', 'climate.hvac', [/to Auto$/, 'swing_mode', 'auto'], {
    demo: [/to Vertical$/i, 'swing_mode', 'vertical'],
  }),
  feature('climate-swing-horizontal-modes', 'climate.hvac', [/to Off$/, 'swing_horizontal_mode', 'off'], {
    demo: [/to On$/i, 'swing_horizontal_mode', 'on'],
  }),
  feature('water-heater-operation-modes', 'water_heater.demo_water_heater', [
    /to Electric$/,
    'state',
    'electric',
  ]),
  feature('target-humidity', 'humidifier.hygrostat', [/to 60%$/, 'humidity', 60]),
  feature('humidifier-modes', 'humidifier.hygrostat', [/to Eco$/i, 'mode', 'eco']),
  feature('humidifier-toggle', 'humidifier.hygrostat', [/^Turn off/, 'state', 'off']),
  feature('lock-commands', 'lock.front_door', [/^Unlock/, 'state', 'unlocked'], { risky: true }),
  feature('lock-open-door', 'lock.openable_lock', [/^Unlatch/, 'state', 'open'], { risky: true }),
  card('alarm-panel', ALARM, [/for away$/, 'state', /^arming|armed_away$/], { prepare: waiveCode }),
  feature('alarm-modes', ALARM, [/for the night$/, 'state', /^arming|armed_night$/], {
    prepare: (admin) => waiveCode(admin, 'armed_away'),
    risky: true,
  }),
  feature('media-player-volume-slider', 'media_player.walkman', [/to 20%$/, 'volume_level', 0.2]),
  feature('media-player-volume-buttons', 'media_player.walkman', [/^Raise/, 'volume_level', 0.25]),
  feature('media-player-volume-buttons', 'media_player.walkman', [/^Mute/, 'is_volume_muted', true]),
  feature('media-player-playback', 'media_player.walkman', [/^Shuffle/, 'shuffle', true], {
    options: { controls: ['shuffle'] },
  }),
  feature('media-player-playback', 'media_player.walkman', [/^Repeat one/, 'repeat', 'one'], {
    options: { controls: ['repeat'] },
  }),
  feature('media-player-playback', 'media_player.walkman', [/^Pause/, 'state', 'paused']),
  feature('media-player-sound-mode', 'media_player.walkman', [/to Movie$/, 'sound_mode', 'Movie']),
  feature('media-player-source', 'media_player.lounge_room', [/to youtube$/, 'source', 'youtube'], {
    demo: [/to HDMI 1$/, 'source', 'HDMI 1'],
  }),
  feature('vacuum-commands', 'vacuum.demo_vacuum_0_ground_floor', [/^Start/, 'state', 'cleaning']),
  feature('vacuum-commands', 'vacuum.demo_vacuum_0_ground_floor', [/^Pause/, 'state', 'paused']),
  feature('vacuum-commands', 'vacuum.demo_vacuum_0_ground_floor', [/dock$/, 'state', /^returning|docked$/]),
  feature('vacuum-fan-speed', 'vacuum.demo_vacuum_0_ground_floor', [/to max$/, 'fan_speed', 'max'], {
    demo: [/to turbo$/i, 'fan_speed', 'turbo'],
  }),
  feature('lawn-mower-commands', 'lawn_mower.my_lawn_mower', [/^Start/, 'state', 'mowing']),
  feature('lawn-mower-commands', 'lawn_mower.my_lawn_mower', [/^Stop/, 'state', 'idle'], {
    options: { commands: ['stop'] },
  }),
  feature('numeric-input', 'input_number.volume', [/to 0\b/, 'state', /^0(\.0)?$/]),
  feature('numeric-input', 'input_number.volume', [/^Raise/, 'state', /^5(\.0)?$/], {
    options: { style: 'buttons' },
  }),
  feature('select-options', 'input_select.house_mode', [/to Night$/, 'state', 'Night']),
  feature('counter-actions', 'counter.coffees', [/up$/, 'state', /^\d+$/]),
  feature('timer-actions', 'timer.laundry', [/^Start/, 'state', 'active']),
  feature('timer-actions', 'timer.laundry', [/^Pause/, 'state', 'paused']),
  feature('timer-presets', 'timer.laundry', [/for 5m$/, 'remaining', '0:05:00'], {
    demo: null,
    prepare: (admin) => storeOptions(admin, 'timer.laundry', { presets: [300, 5400] }),
  }),
  feature('button', 'button.push', [/^Press/, 'state', A_TIME]),
  feature('update-actions', 'update.demo_add_on', [/^Skip/, 'state', 'off'], { adminOnly: true }),
  feature('update-actions', 'update.demo_add_on', [/^Install/, 'installed_version', '1.0.1'], {
    adminOnly: true,
    demo: [/^Install/, 'installed_version', '2.5.0'],
  }),
  card('button', 'switch.ac', [/^Turn on/, 'state', 'on']),
  card('light', 'light.ceiling_lights', [/to 80%$/, 'brightness', 204]),
  card('light', 'light.ceiling_lights', [/^Turn off/, 'state', 'off']),
  card('thermostat', 'climate.heatpump', [/^Lower/, 'temperature', 20], {
    demo: [/^Lower/, 'temperature', 21.5],
  }),
  card('humidifier', 'humidifier.hygrostat', [/^Raise/, 'humidity', 61]),
  card('media-control', 'media_player.walkman', [/^Play/, 'state', 'playing']),
];

/** The demo home's counterpart of each real entity that it does not have under the same id. */
export const IN_DEMO: Record<string, string> = {
  [ALARM]: 'alarm_control_panel.alarm',
  'button.push': 'button.coffee_machine_rinse',
  'climate.ecobee': 'climate.office_air_conditioner',
  'climate.heatpump': 'climate.thermostat',
  'climate.hvac': 'climate.office_air_conditioner',
  'cover.hall_window': 'cover.bedroom_curtains',
  'cover.living_room_window': 'cover.living_room_blinds',
  'fan.living_room_fan': 'fan.bedroom',
  'fan.preset_only_limited_fan': 'fan.bedroom',
  'humidifier.hygrostat': 'humidifier.bedroom',
  'input_number.volume': 'input_number.watering_time',
  'lawn_mower.my_lawn_mower': 'lawn_mower.mower',
  'light.bed_light': 'light.tv_strip',
  'light.ceiling_lights': 'light.living_room',
  'lock.openable_lock': 'lock.front_door',
  'media_player.lounge_room': 'media_player.tv',
  'media_player.walkman': 'media_player.speaker',
  'switch.ac': 'switch.coffee_machine',
  'switch.decorative_lights': 'switch.towel_rail',
  'timer.laundry': 'timer.oven',
  'update.demo_add_on': 'update.doorbell_firmware',
  'vacuum.demo_vacuum_0_ground_floor': 'vacuum.robot',
  'valve.back_garden': 'valve.sprinkler',
  'valve.orchard': 'valve.sprinkler',
  'valve.trees': 'valve.sprinkler',
  'water_heater.demo_water_heater': 'water_heater.hot_water',
  'water_heater.demo_water_heater_celsius': 'water_heater.hot_water',
};
