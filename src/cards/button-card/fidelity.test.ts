import { expect, test } from 'vitest';
import { currentUser } from '@/snapshot/resources/server';
import { callsOf, servicesOf, shown } from '../adapters/testing';
import { nodesOf, testEntity } from '../testing';

const entities = [
  testEntity('light.desk', 'on'),
  testEntity('light.porch', 'off'),
  testEntity('button.restart', 'unknown'),
  testEntity('input_button.bell', 'unknown'),
  testEntity('valve.main', 'open'),
  testEntity('timer.egg', 'paused', { remaining: '0:04:00' }),
  testEntity('sensor.run', '65', { device_class: 'duration', unit_of_measurement: 'min' }),
];
const resources = [[currentUser, { id: 'u1', name: 'Owner' }]];
const button = (config) =>
  shown({ type: 'custom:button-card', entity: 'light.desk', name: 'A', ...config }, { entities, resources });

test.each([
  [{ entity: 'button.restart' }, []],
  [{ entity: 'valve.main' }, []],
  [{ entity: 'input_button.bell' }, ['press']],
  [{ press_action: { action: 'toggle' }, release_action: { action: 'toggle' } }, []],
  [{ press_action: { action: 'none' } }, ['turn_off']],
  [{ lock: { enabled: true, exemptions: [{ user: 'u2' }] } }, []],
  [{ lock: { enabled: true, exemptions: [{ user: 'u1' }] } }, ['turn_off']],
  [{ lock: { enabled: true, exemptions: [{ username: 'Owner' }] } }, ['turn_off']],
  [{ protect: { pin: '1' }, tap_action: { action: 'toggle', protect: { failure_message: 'No' } } }, []],
  [{ state: [{ value: 'on', tap_action: { action: 'call-service', service: 'script.a' } }] }, ['turn_off']],
])('with %j it calls %j', (config, services) => {
  expect(servicesOf(button(config))).toEqual(services);
});

test("it toggles the entity that its action names, by that entity's state", () => {
  expect(callsOf(button({ tap_action: { action: 'toggle', entity: 'light.porch' } }))).toMatchObject([
    { service: 'turn_on', target: { entity_id: 'light.porch' } },
  ]);
});

test.each([
  { confirmation: { text: 'Sure?' }, tap_action: { action: 'toggle', confirmation: false } },
  { confirmation: { exemptions: [{ user: 'u1' }] }, lock: { enabled: true } },
])('with %j it asks first', (config) => {
  expect(callsOf(button(config))[0].confirm).toBeDefined();
});

test.each([
  [{ entity: 'light.desk' }, true],
  [{ entity: 'light.porch' }, false],
  [{ entity: undefined, icon: 'mdi:home' }, true],
  [{ entity: 'light.porch', color: 'blue', state: [{ value: 'off', color: '#ff0000' }] }, true],
])('with %j its colour shows: %s', (config, shows) => {
  const icon = nodesOf(button({ color: '#ff0000', ...config }).nodes, 'icon')[0];
  const ground = nodesOf(button({ color: '#ff0000', color_type: 'card', ...config }).nodes, 'box')[0];
  expect([icon.color.startsWith('#ff0000'), ground.fill === '#ff0000']).toEqual([shows, shows]);
});

test('a timer tells the time that is left', () => {
  expect(button({ entity: 'timer.egg', show_state: true }).texts[1]).toMatch(/^4:00/);
});

test.each([{ numeric_precision: 0 }, { units: 'minutes' }])(
  'a duration keeps its units with %j',
  (config) => {
    const run = { entity: 'sensor.run', show_state: true };
    expect(button({ ...run, ...config }).texts).toEqual(button(run).texts);
  },
);

test('a default state that names a button without an entity is up to the script before it', () => {
  const state = [
    { operator: 'template', value: '[[[ return false ]]]', color: 'red' },
    { operator: 'default', name: 'B' },
  ];
  expect(button({ entity: undefined, state }).drawn).toEqual(['placeholder']);
});
