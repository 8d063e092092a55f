import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, shown } from './testing';

const data = [{ title_default: '$title' }, { title: 'b', rank: '10' }, { title: 'C', rank: '9' }];
const entities = [
  testEntity('sensor.wind', '12.6', { unit_of_measurement: 'km/h' }),
  testEntity('sensor.media', '2', { data }),
  testEntity('light.desk', 'on', { brightness: 128 }),
  testEntity('sun.sun', 'above_horizon'),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const entity = 'sensor.wind';

test.each([
  ['plotly-graph', { entities: [entity], time_offset: '-1d' }],
  ['plotly-graph', { entities: [entity], visible_range: [0, 1] }],
  ['plotly-graph', { entities: [entity], preset: 'daily' }],
  ['plotly-graph', { entities: [{ entity: 'light.desk::brightness' }] }],
  ['plotly-graph', { entities: [{ entity, statistic: 'max' }] }],
  ['logbook-card', { entity }],
  ['logbook-card', { entity: 'light.desk', state_map: [{ value: 'on', label: 'Off' }] }],
  ['logbook-card', { entity: 'light.desk', minimal_duration: 60 }],
  ['digital-clock', { secondLineFormat: 'WW' }],
  ['digital-clock', { firstLineFormat: 'DD' }],
  ['horizon-card', { fields: { moonrise: true } }],
  ['horizon-card', { longitude: 12 }],
  ['horizon-card', { time_zone: 'Asia/Tokyo' }],
  ['horizon-card', { now: '2020-01-01' }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

test('digital-clock shows the date of its own zone', () => {
  expect(card('digital-clock', { timeZone: 'Pacific/Kiritimati' }).texts.join()).toContain('Thu');
});

test('entity-attributes-card shows attributes as they are', () => {
  const filter = { include: ['light.desk.brightness'] };
  expect(card('entity-attributes-card', { filter }).texts).toContain('128');
});

test.each([
  ['title', ['b', 'C']],
  ['rank', ['C', 'b']],
])('upcoming-media-card sorts by %s as people read it', (sort_by, titles) => {
  expect(card('upcoming-media-card', { entity: 'sensor.media', sort_by }).texts).toEqual(titles);
});

const compass = (config) => card('compass-card', { indicator_sensors: [{ sensor: entity }], ...config });

test('compass-card shows whole numbers by default', () => {
  expect(compass({ value_sensors: [{ sensor: entity }] }).texts).toContain('13 km/h');
});

test.each([
  [{ action: 'perform-action', perform_action: 'script.flush' }, [{ service: 'flush' }]],
  [
    { action: 'call-service', service: 'script.flush', service_data: '{"litres": 3}' },
    [{ data: { litres: 3 } }],
  ],
  [{ action: 'call-service', service: 'script.flush', service_data: '{litres' }, []],
])('compass-card with %j calls %j', (tap_action, calls) => {
  expect(callsOf(compass({ tap_action }))).toMatchObject(calls);
});

test("compass-card does not pass a second arrow off as the first one's direction", () => {
  const { texts } = compass({ indicator_sensors: [{ sensor: 'sun.sun' }, { sensor: entity }] });
  expect(texts.at(-1)).toBe('—');
});

test('alarmo-card offers the modes that the alarm has and the config does not hide', () => {
  const alarm = testEntity('alarm_control_panel.house', 'disarmed', { supported_features: 7 });
  const config = {
    type: 'custom:alarmo-card',
    entity: alarm.entityId,
    states: { armed_home: { hide: true } },
  };
  const services = callsOf(shown(config, { entities: [alarm] })).map(({ service }) => service);
  expect(services).toEqual(['alarm_arm_away', 'alarm_arm_night']);
});

test('group-card lists the members in the order of the group', () => {
  const group = testEntity('group.study', 'on', { entity_id: ['light.desk', entity] });
  const config = {
    type: 'custom:group-card',
    group: 'group.study',
    card: { title: 'Study' },
    row: { name: 'A' },
  };
  expect(shown(config, { entities: [...entities, group] }).texts).toEqual([
    'Study',
    'desk',
    'wind',
    '12.6 km/h',
  ]);
});

test('simple-clock-card has 24 hours unless it is told otherwise', () => {
  expect(card('simple-clock-card', {}).texts.join(' ')).toMatch(/12:00$/);
  expect(card('simple-clock-card', { use_military: false }).texts.join(' ')).toMatch(/12:00\sPM/);
});

test('plotly-graph passes over the traces that a template left unfilled', () => {
  expect(card('plotly-graph', { entities: [entity, { entity: '[[second]]' }] }).drawn).toEqual(['native']);
});

test('built-in cards and badges go by the names of their elements too', () => {
  expect(card('hui-tile-card', { entity, name: 'Wind' }).texts).toEqual(['Wind', '12.6 km/h']);
  expect(card('hui-tile-card', { entity }).drawn).toEqual(['native']);
  const badge = { type: 'custom:hui-entity-badge', entity: 'light.desk', tap_action: { action: 'toggle' } };
  const badges = card('badge-horizontal-container-card', { badges: [badge] });
  expect(callsOf(badges)).toMatchObject([{ service: 'turn_off' }]);
});
