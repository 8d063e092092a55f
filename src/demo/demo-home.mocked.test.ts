import { inflateSync } from 'node:zlib';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { connect } from '@/home-assistant/connect';
import { localServers } from '@/home-assistant/local-server';
import * as v from '@/libraries/valibot';
import { isKnownIcon } from '@/scene/icon';
import { findMentions } from '../../tools/demo-server/invent/mentions';
import { forAnyDashboard } from '../../tools/demo-server/test-home';
import { BUILT_IN_DEMO_URL } from './address';
import { DEMO_DASHBOARD } from './dashboard';
import { houseEntities } from './house';
import { storedDemoHome } from './in-process';
import { ICONS } from './resources/icons';

const stored = vi.hoisted(() => new Map());
vi.mock('@/platform/key-value', () => ({
  openStore: () => ({ getString: (key) => stored.get(key), set: (key, value) => stored.set(key, value) }),
}));

const HOUR = 3_600_000;
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR).toISOString();

let home;
let session;
async function start(options?) {
  home?.dropConnections();
  home = storedDemoHome(forAnyDashboard(options));
  localServers.set(BUILT_IN_DEMO_URL, () => home);
  session = await connect(BUILT_IN_DEMO_URL, { token: 'demo' });
}
const ask = (command) => session.command(command, v.any());
function call(action, service_data = {}) {
  const [domain, service] = action.split('.');
  return ask({ type: 'call_service', domain, service, service_data });
}
const stateOf = (id) => home.state(id)?.state;
async function listen(command) {
  const events = [];
  await session.subscribe(command, v.any(), (event) => events.push(event));
  return events;
}

beforeEach(async () => {
  vi.useFakeTimers({ now: new Date(2026, 4, 12, 14, 3) });
  stored.clear();
  await start();
});
afterEach(() => vi.useRealTimers());

describe('devices', () => {
  test.each([
    ['light.kitchen', 'turn_on', { brightness_pct: 50 }, 'on', { brightness: 128 }],
    [
      'light.floor_lamp',
      'turn_on',
      { rgb_color: [255, 0, 0] },
      'on',
      { hs_color: [0, 100], color_mode: 'hs' },
    ],
    ['light.floor_lamp', 'turn_on', { brightness: 0 }, 'off', { rgb_color: null }],
    ['switch.coffee_machine', 'toggle', {}, 'on', {}],
    ['fan.bedroom', 'increase_speed', {}, 'on', { percentage: 75 }],
    ['cover.living_room_blinds', 'set_cover_position', { position: 0 }, 'closed', { current_position: 0 }],
    ['cover.garage_door', 'open_cover', {}, 'open', {}],
    ['valve.sprinkler', 'open_valve', {}, 'open', { current_position: 100 }],
    ['lock.front_door', 'unlock', {}, 'unlocked', {}],
    ['alarm_control_panel.alarm', 'alarm_arm_away', {}, 'armed_away', {}],
    [
      'climate.thermostat',
      'set_temperature',
      { temperature: 10 },
      'heat',
      { temperature: 10, hvac_action: 'idle' },
    ],
    ['climate.thermostat', 'set_hvac_mode', { hvac_mode: 'off' }, 'off', { hvac_action: 'off' }],
    [
      'climate.office_air_conditioner',
      'set_temperature',
      { target_temp_low: 8, target_temp_high: 9 },
      'heat_cool',
      { hvac_action: 'cooling' },
    ],
    ['humidifier.bedroom', 'set_humidity', { humidity: 70 }, 'on', { humidity: 70, action: 'humidifying' }],
    [
      'water_heater.hot_water',
      'set_operation_mode',
      { operation_mode: 'off' },
      'off',
      { operation_mode: 'off' },
    ],
    ['vacuum.robot', 'start', {}, 'cleaning', {}],
    ['lawn_mower.mower', 'start_mowing', {}, 'mowing', {}],
    ['media_player.speaker', 'media_next_track', {}, 'playing', { media_title: 'Slow river' }],
    ['media_player.speaker', 'media_play_pause', {}, 'paused', {}],
    ['select.coffee_machine_strength', 'select_last', {}, 'Strong', {}],
    ['number.doorbell_volume', 'set_value', { value: 15 }, '15.0', {}],
    ['counter.coffees', 'reset', {}, '0', {}],
    ['timer.oven', 'start', { duration: '00:10:00' }, 'active', { remaining: '0:10:00' }],
    ['update.doorbell_firmware', 'install', {}, 'off', { installed_version: '2.5.0', in_progress: false }],
    ['siren.alarm', 'turn_on', {}, 'on', {}],
    ['todo.shopping_list', 'update_item', { item: 'Milk', status: 'completed' }, '2', {}],
  ])('%s answers %s %j', async (entity_id, service, data, state, attributes) => {
    await call(`${entity_id.split('.')[0]}.${service}`, { entity_id, ...data });
    await vi.advanceTimersByTimeAsync(1000);
    expect(home.state(entity_id)).toMatchObject({ state, attributes });
  });

  test('a button’s state is when it was pressed', async () => {
    await call('button.press', { entity_id: 'button.coffee_machine_rinse' });
    expect(Date.parse(stateOf('button.coffee_machine_rinse'))).toBe(Date.now());
  });

  test('scenes and scripts act on other entities, and a group follows its members', async () => {
    await call('scene.turn_on', { entity_id: 'scene.movie_night' });
    expect(['light.living_room', 'light.tv_strip', 'group.downstairs_lights'].map(stateOf)).toEqual([
      'off',
      'on',
      'on',
    ]);
    await call('script.good_night');
    expect(['light.tv_strip', 'group.downstairs_lights'].map(stateOf)).toEqual(['off', 'off']);
    await call('homeassistant.turn_on', { entity_id: 'group.downstairs_lights' });
    expect(['light.hall', 'light.bedroom', 'group.downstairs_lights'].map(stateOf)).toEqual([
      'on',
      'off',
      'on',
    ]);
  });

  test.each([
    [{ area_id: 'bedroom' }, ['on', 'on', 'off']],
    [{ device_id: 'device_bedside_lamp' }, ['off', 'on', 'off']],
    [{ floor_id: 'upstairs' }, ['on', 'on', 'on']],
  ])('the target %j reaches its lights', async (target, states) => {
    await call('light.turn_on', target);
    expect(['light.bedroom', 'light.bedside_lamp', 'light.bathroom'].map(stateOf)).toEqual(states);
  });

  test('a cover reports that it moves, and arrives even if it is tilted on the way', async () => {
    const entity_id = 'cover.living_room_blinds';
    const events = await listen({ type: 'subscribe_entities', entity_ids: [entity_id] });
    await call('cover.close_cover', { entity_id });
    await call('cover.close_cover_tilt', { entity_id });
    await vi.advanceTimersByTimeAsync(1000);
    expect(events.flatMap(({ c }) => c?.[entity_id]['+'].s ?? [])).toEqual(['closing', 'closed']);
    expect(home.state(entity_id).attributes).toMatchObject({ current_position: 0, current_tilt_position: 0 });
  });

  test('an unavailable entity does not respond', async () => {
    home.setState('light.kitchen', 'unavailable');
    await call('light.turn_on', { entity_id: 'light.kitchen' });
    expect(stateOf('light.kitchen')).toBe('unavailable');
  });

  test('states and running timers outlive the process, and damaged storage does no harm', async () => {
    await call('light.turn_on', { entity_id: 'light.kitchen' });
    await call('timer.start', { entity_id: 'timer.oven' });
    const switchedAt = Date.now();
    await start();
    expect(stateOf('timer.oven')).toBe('active');
    vi.setSystemTime(Date.now() + 72 * HOUR);
    await start();
    expect(home.state('light.kitchen')).toMatchObject({ state: 'on', lastChanged: switchedAt });
    expect(stateOf('timer.oven')).toBe('idle');
    stored.set('demo-home', '{"changes": 7}');
    await start();
    expect(stateOf('light.kitchen')).toBe('off');
  });

  test('no timer outlives the last socket', async () => {
    await listen({ type: 'subscribe_entities' });
    session.close();
    await vi.advanceTimersByTimeAsync(0);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('the past', () => {
  const history = (entity_ids, hours = 24) =>
    ask({
      type: 'history/history_during_period',
      start_time: hoursAgo(hours),
      entity_ids,
      minimal_response: true,
    });
  const statistics = (statistic_ids, period = 'hour') =>
    ask({ type: 'recorder/statistics_during_period', start_time: hoursAgo(72), statistic_ids, period });

  test('every entity’s history ends at its present state', async () => {
    await call('light.turn_on', { entity_id: 'light.kitchen' });
    const ids = houseEntities().map(({ id }) => id);
    const rows = await history(ids);
    expect(ids.map((id) => [id, rows[id].at(-1).s])).toEqual(ids.map((id) => [id, stateOf(id)]));
  });

  test('an hour’s extremes are those of its history', async () => {
    const id = 'sensor.outside_temperature';
    const { start, end, min, max } = (await statistics([id]))[id][5];
    const [start_time, end_time] = [start, end - 1].map((time) => new Date(time).toISOString());
    const rows = await ask({ type: 'history/history_during_period', start_time, end_time, entity_ids: [id] });
    const values = rows[id].map(({ s }) => Number(s));
    expect([Math.min(...values), Math.max(...values)]).toEqual([min, max]);
  });

  test('the house uses what the grid and the roof give it', async () => {
    const ids = ['house_power', 'grid_import_energy', 'grid_export_energy', 'solar_energy'].map(
      (id) => `sensor.${id}`,
    );
    const reply = await statistics(ids);
    const [power, imported, exported, solar] = ids.map((id) => reply[id]);
    expect(power.length).toBeGreaterThan(70);
    power.forEach(({ mean }, hour) => {
      expect(imported[hour].change - exported[hour].change + solar[hour].change).toBeCloseTo(mean / 1000, 2);
      expect(imported[hour].change).toBeGreaterThanOrEqual(0);
    });
  });
});

describe('a given dashboard', () => {
  const cards = [
    { entity: 'sensor.attic_temperature' },
    { type: 'gauge', entity: 'sensor.tank', min: 500, max: 900 },
    { entity: 'sensor.sprinklers', attribute: 'next_name' },
    { conditions: [{ entity: 'input_select.guests', state: 'Weekend' }] },
    {
      content:
        "{{ state_attr('sensor.bins', 'count') + 1 }} {{ is_state('sensor.washer', 'spinning') }} {{ states.fan.loft.state }}",
    },
    { tap_action: { perform_action: 'light.turn_on' }, hold_action: { service: 'script.party' } },
    { entity: 'sensor.[[room]]_humidity', filter: { entity_id: 'sensor.*_voltage' } },
    { area: 'attic' },
  ];
  const dashboard = { views: [{ cards }] };
  beforeEach(() => start({ dashboard }));

  test('is the default, with plausible entities for what it names', async () => {
    expect(await ask({ type: 'lovelace/config', url_path: null })).toEqual(dashboard);
    expect(home.state('sensor.attic_temperature').attributes).toMatchObject({
      friendly_name: 'Attic temperature',
      unit_of_measurement: '°C',
      device_class: 'temperature',
    });
    expect(Math.abs(Number(stateOf('sensor.tank')) - 700)).toBeLessThan(200);
    expect(home.state('sensor.sprinklers').attributes.next_name).toBe('Next name');
    expect(stateOf('input_select.guests')).toBe('Weekend');
    expect(stateOf('script.party')).toBe('off');
    expect(home.state('sensor.kitchen_voltage').attributes.unit_of_measurement).toBe('V');
    expect(home.state('sensor.cellar_humidity').attributes.unit_of_measurement).toBe('%');
    expect(await ask({ type: 'config/area_registry/list' })).toContainEqual(
      expect.objectContaining({ area_id: 'attic' }),
    );
    const { result } = await session.firstEvent(
      { type: 'render_template', template: cards[4].content },
      v.any(),
    );
    expect(result).toMatch(/^\d+ True (on|off)$/);
  });

  test('brings no entity for a service, or for an id that it does not name', () => {
    expect([stateOf('light.turn_on'), stateOf('sensor.cellar_pressure')]).toEqual([undefined, undefined]);
  });
});

test('subscribers hear of removed entities and of a replaced dashboard', async () => {
  const states = await listen({ type: 'subscribe_entities', entity_ids: ['light.hall'] });
  const updates = await listen({ type: 'subscribe_events', event_type: 'lovelace_updated' });
  home.removeEntity('light.hall');
  home.setDashboard({ views: [] });
  expect(await ask({ type: 'lovelace/config' })).toEqual({ views: [] });
  expect(states.at(-1)).toEqual({ r: ['light.hall'] });
  expect(updates).toMatchObject([{ data: { url_path: 'lovelace' } }]);
});

test('a template is rendered again when its entity changes, and one that runs away is stopped', async () => {
  const events = await listen({ type: 'render_template', template: "{{ states('light.kitchen') }}" });
  await call('light.turn_on', { entity_id: 'light.kitchen' });
  expect(events.map(({ result }) => result)).toEqual(['off', 'on']);
  const template = '{% for a in range(9999) %}{% for b in range(9999) %}{{ b }}{% endfor %}{% endfor %}';
  const { error } = await session.firstEvent(
    { type: 'render_template', template, report_errors: true },
    v.any(),
  );
  expect(error).toMatch(/too long/);
});

test('the default dashboard names only entities of the house, and every icon exists', () => {
  const named = [...findMentions(DEMO_DASHBOARD).entities.keys()];
  expect(named.length).toBeGreaterThan(30);
  expect(named.filter((id) => !home.state(id))).toEqual([]);
  const icons = JSON.stringify([DEMO_DASHBOARD, houseEntities(), ICONS]).match(/mdi:[^"]*/g);
  expect(icons.filter((icon) => !isKnownIcon(icon))).toEqual([]);
});

test('pictures are PNGs of the width asked for, at known paths only', () => {
  const png = Buffer.from(home.picture('/api/camera_proxy/camera.garden?width=160'));
  expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([
    'PNG',
    160,
    90,
  ]);
  expect(inflateSync(png.subarray(41, -16))).toHaveLength(90 * (1 + 3 * 160));
  const paths = [
    '/local/plan.png',
    '/api/image_proxy/image.photo_frame',
    '/api/camera_proxy/camera.missing',
    '/other',
  ];
  expect(paths.map((path) => home.picture(path) !== undefined)).toEqual([true, true, false, false]);
});

test.each([
  [undefined, 11],
  ['sun', 10],
  ['wed', 6],
])("a statistic's week with the first day %s begins on May %i", async (first_weekday, day) => {
  const statistic_id = houseEntities().find((spec) => spec.sumAt).id;
  const change = (period) =>
    ask({ type: 'recorder/statistic_during_period', statistic_id, types: ['change'], ...period });
  const since = (date) => change({ fixed_period: { start_time: new Date(2026, 4, date).toISOString() } });
  const week = await change({ calendar: { period: 'week', first_weekday } });
  expect(week).toEqual(await since(day));
  expect(week).not.toEqual(await since(day - 1));
});
