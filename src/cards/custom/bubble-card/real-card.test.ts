import { describe, expect, test } from 'vitest';
import { callsOf, servicesOf, shown } from '@/cards/custom/tests/testing';
import { nodesOf, tapAt, testEntity } from '@/cards/testing';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { templateRendering } from '@/snapshot/resources/template';

// The values are those of Bubble Card 3.4.3.

const track = { supported_features: 16_433, media_title: 'Song', media_artist: 'Band', app_name: 'App' };
const entities = [
  testEntity('light.desk', 'on', { supported_color_modes: ['color_temp'], brightness: 180 }),
  testEntity('light.warm', 'on', {
    supported_color_modes: ['hs', 'color_temp'],
    color_mode: 'color_temp',
    hs_color: [28, 68],
  }),
  testEntity('fan.attic', 'off', { supported_features: 4, percentage: 0, direction: 'forward' }),
  testEntity('cover.blind', 'open', { current_position: 70 }),
  testEntity('cover.gate', 'open', { supported_features: 3 }),
  testEntity('sensor.dawn', '2026-06-18T04:00:00+00:00', { device_class: 'timestamp' }),
  testEntity('sensor.bin', 'due', {
    next: [{ litres: 1234.5 }],
    forecast: [{ humidity: 40.4, precipitation: 1 }],
  }),
  testEntity('humidifier.den', 'on', { humidity: 50 }),
  testEntity('remote.tv', 'on', { activity_list: ['Film', 'Radio'], current_activity: 'Film' }),
  testEntity('alarm_control_panel.house', 'disarmed', { supported_features: 1 }),
  testEntity('media_player.playing', 'playing', track),
  testEntity('media_player.idle', 'idle', track),
  testEntity('media_player.source', 'playing', { ...track, source: 'Song' }),
];
const event = (summary, day, from, to) => ({
  summary,
  location: 'Hall',
  start: `2026-06-${day}T${from}:00:00Z`,
  end: `2026-06-${day}T${to}:00:00Z`,
});
const resources = [
  [
    templateRendering('{{ config.entity }}', { entity: 'light.desk', config: { entity: 'light.desk' } }),
    { result: 'Own' },
  ],
  [
    calendarEvents('calendar.home', 1, 8),
    [event('Now', 17, 11, 13), event('Next', 17, 14, 15), event('Later', 19, 14, 15)],
  ],
];
const bubble = (config) =>
  shown({ type: 'custom:bubble-card', card_type: 'button', name: 'A', ...config }, { entities, resources });
const toggle = { action: 'toggle' };
const none = { action: 'none' };

test.each([
  ['light.desk', {}, /^71%$/],
  ['cover.blind', {}, /^open · 70%$/i],
  ['sensor.dawn', {}, /^June 18, 2026/],
  ['light.desk', { show_state: true }, /^on$/i],
  ['light.desk', { show_state: true, state_content: 'brightness' }, /^71%$/],
  ['light.desk', { state_content: ['{{ config.entity }}', 'last-changed'] }, /^Own · 5 minutes ago$/],
  ['light.desk', { state_content: 'entity-id' }, /^light\.desk$/],
  ['light.desk', { state_content: ['name', 'area_name', 'nothing'] }, /^on$/i],
  ['fan.attic', { state_content: ['state', 'percentage'] }, /^off$/i],
  ['sensor.bin', { state_content: 'next[0].litres' }, /^1234\.5$/],
  ['sensor.bin', { state_content: 'forecast[0].humidity' }, /^40%$/],
])('a state button of %s with %j reads %s', (entity, config, text) => {
  expect(bubble({ button_type: 'state', entity, ...config }).texts).toEqual([
    'A',
    expect.stringMatching(text),
  ]);
});

test.each([
  [{ button_type: 'state', state_content: [] }, ['A']],
  [{ button_type: 'name', name: undefined }, []],
  [{ card_type: 'separator', show_state: true, show_name: false }, ['A']],
  [
    {
      sub_button: [
        {
          name: 'b',
          show_name: true,
          show_attribute: true,
          attribute: 'brightness',
          show_last_changed: true,
        },
      ],
    },
    ['A', 'B · 5 minutes ago · 71%'],
  ],
  [{ sub_button: [{ sub_button_type: 'slider', state_content: 'brightness' }] }, ['A', '71%']],
  [{ sub_button: [{ sub_button_type: 'slider', state_content: 'brightness', always_visible: true }] }, ['A']],
  [{ card_type: 'media-player', entity: 'media_player.playing' }, ['Song', 'Band']],
  [{ card_type: 'media-player', entity: 'media_player.idle' }, ['A']],
  [
    {
      card_type: 'media-player',
      entity: 'media_player.source',
      state_content: 'entity-id',
      hide: { next_button: true, previous_button: true },
    },
    ['A', 'media_player.source'],
  ],
  [{ card_type: 'climate', entity: 'humidifier.den' }, ['A', '50%']],
  [
    { card_type: 'horizontal-buttons-stack', '1_link': '#a', '1_name': 'B', '3_link': '#c', '3_name': 'C' },
    ['B'],
  ],
])('%j shows %j', (config, texts) => {
  expect(bubble({ entity: 'light.desk', ...config }).texts).toEqual(texts);
});

test('a forecast whose unit the card guesses is left to the server', () => {
  expect(bubble({ entity: 'sensor.bin', state_content: 'forecast[0].precipitation' }).drawn).toEqual([
    'placeholder',
  ]);
});

test.each([
  [{ card_type: 'separator', tap_action: toggle, icon: 'mdi:sofa' }, []],
  [{ card_type: 'sub-buttons', sub_button: [{ tap_action: toggle }] }, []],
  [{ card_type: 'sub-buttons', sub_button: { bottom: [{ tap_action: toggle }] } }, ['turn_off']],
  [
    {
      button_type: 'slider',
      entity: 'cover.blind',
      tap_to_slide: true,
      button_action: { tap_action: toggle },
    },
    [],
  ],
  [{ card_type: 'media-player', entity: 'media_player.idle' }, ['media_play']],
  [
    { card_type: 'cover', entity: 'cover.gate', open_service: 'script.up', close_service: 'script.down' },
    ['down'],
  ],
  [
    {
      card_type: 'select',
      entity: 'fan.attic',
      select_attribute: 'direction',
      button_action: { tap_action: toggle },
    },
    ['set_direction'],
  ],
  [{ card_type: 'select', entity: 'remote.tv', select_attribute: 'activity_list' }, ['turn_on']],
  [
    { card_type: 'select', entity: 'alarm_control_panel.house', select_attribute: 'alarm_modes' },
    ['alarm_disarm', 'alarm_arm_home'],
  ],
])('%j calls %j', (config, services) => {
  expect(servicesOf(bubble({ entity: 'light.desk', ...config }))).toEqual(services);
});

test.each([none, { ...toggle, confirmation: true }])(
  'a slider whose tap is %j cannot switch its light off',
  (tap_action) => {
    const card = bubble({
      button_type: 'slider',
      entity: 'light.desk',
      tap_action: none,
      button_action: { tap_action },
    });
    expect(Math.min(...callsOf(card, 'turn_on').map(({ data }) => data.brightness))).toBeGreaterThan(0);
    expect(card.taps.some(({ kind }) => kind === 'open')).toBe(tap_action !== none);
  },
);

test("a sub-button's `not` fails once any of its conditions holds", () => {
  const conditions = ['on', 'off'].map((state) => ({ condition: 'state', entity: 'light.desk', state }));
  const texts = (some) =>
    bubble({
      button_type: 'name',
      sub_button: [{ name: 'B', show_name: true, visibility: [{ condition: 'not', conditions: some }] }],
    }).texts;
  expect([texts(conditions), texts(conditions.slice(1))]).toEqual([['A'], ['A', 'B']]);
});

test.each([
  [{ limit: 1 }, ['Now', '11:00', 'Next', '14:00']],
  [{ show_started_events: false }, ['Next', '14:00', 'Later', '14:00']],
  [
    { limit: 1, show_started_events: false, show_place: true, show_end: true },
    ['Next · Hall', expect.stringMatching(/^14:00.+15:00$/)],
  ],
])('a calendar with %j lists %j', (config, rows) => {
  const { texts } = bubble({ card_type: 'calendar', entities: [{ entity: 'calendar.home' }], ...config });
  expect(texts.filter((text) => /^(Now|Next|Later|\d\d:)/.test(text))).toEqual(rows);
});

describe("a pop-up's header", () => {
  const header = (config) => bubble({ card_type: 'pop-up-header', entity: 'light.desk', ...config });

  test('switches its entity, unless the style is classic', () => {
    expect(servicesOf(header({ open_action: none }))).toEqual(['turn_off']);
    expect(header({ popup_style: 'classic', tap_action: toggle }).taps).toEqual([]);
  });

  test('has no bottom row, and takes no room for the title alone', () => {
    expect(header({ button_type: 'name', sub_button: { bottom: [{ tap_action: toggle }] } }).nodes).toEqual(
      [],
    );
  });

  test.each([{ open_action: toggle }, { close_action: toggle }, { trigger_entity: 'light.desk' }])(
    'is a placeholder with %j',
    (config) => {
      expect(header(config).drawn).toEqual(['placeholder']);
    },
  );
});

test.each(['left', 'right'])(
  'each dot of a slider that fills from the %s lies well inside its zone',
  (slider_fill_orientation) => {
    const { nodes } = bubble({ button_type: 'slider', entity: 'light.desk', slider_fill_orientation });
    const dots = nodesOf(nodes, 'box').filter(({ width }) => width === 3);
    const zones = nodesOf(nodes, 'tap').filter(({ tap }) => tap.data?.brightness);
    expect(dots.length).toBeGreaterThan(3);
    expect(zones.map(({ x, width }, at) => dots[at].x > x && dots[at].x + 3 < x + width)).toEqual(
      dots.map(() => true),
    );
  },
);

test("a calendar's tap_action is that of each date, and its event_action that of the rest", () => {
  const to = (navigation_path) => ({ action: 'navigate', navigation_path });
  const actions = { tap_action: to('/day'), event_action: { tap_action: to('/event') } };
  const { taps } = bubble({ card_type: 'calendar', entities: ['calendar.home'], ...actions });
  expect(taps.map(({ path }) => path)).toEqual(['/event', '/day', '/day']);
});

test.each([
  ['hue', { hs_color: [0, 68] }],
  ['white_temp', { color_temp_kelvin: 6500 }],
])('the left end of a %s slider sends %j', (light_slider_type, data) => {
  const { nodes } = bubble({ button_type: 'slider', entity: 'light.warm', light_slider_type });
  expect(tapAt(nodes, 70, 28).tap.data).toEqual(data);
});

test('a climate card whose tap_action is none opens nothing', () => {
  const { taps } = bubble({ card_type: 'climate', entity: 'humidifier.den', tap_action: none });
  expect(taps.map(({ kind }) => kind)).toEqual(['step', 'step']);
});
