import { expect, test } from 'vitest';
import { testContext, testEntity, testHome } from '@/cards/testing';
import { commonControls } from '@/snapshot/resources/common-controls';
import { frontendData } from '@/snapshot/resources/dashboards';
import { deviceCard } from './device-cards';
import { proposedDevices } from './proposal';

test.each([
  ['camera.door', {}, 'picture-entity'],
  ['climate.hall', {}, 'thermostat'],
  ['sensor.power', { unit_of_measurement: 'W' }, 'sensor line'],
  ['sensor.mood', {}, 'tile'],
  ['light.dimmed', { supported_color_modes: ['brightness'] }, 'tile light-brightness'],
  ['light.plain', { supported_color_modes: ['onoff'] }, 'tile'],
  ['cover.garage', { supported_features: 3 }, 'tile cover-open-close'],
  ['lock.door', {}, 'tile lock-commands'],
  ['input_select.mode', { options: ['a', 'b'] }, 'tile select-options'],
])('%s gets a card that suits it', (entityId, attributes, expected) => {
  const env = testContext({ entities: [testEntity(entityId, '1', attributes)] });
  const { type, graph, features } = deviceCard(env, entityId);
  expect([type, graph ?? features?.[0].type].join(' ').trim()).toBe(expected);
});

test.each([
  [3, 'daily'],
  [6, 'twice_daily'],
  [2, 'hourly'],
  [0, undefined],
])('weather with the features %i has the forecast %s', (supported_features, expected) => {
  const env = testContext({ entities: [testEntity('weather.home', 'sunny', { supported_features })] });
  expect(deviceCard(env, 'weather.home').forecast_type).toBe(expected);
});

test.each([
  ['unknown', true],
  ['unavailable', undefined],
])('a scene that is %s hides its state: %s', (state, expected) => {
  const env = testContext({ entities: [testEntity('scene.film', state)] });
  expect(deviceCard(env, 'scene.film').hide_state).toBe(expected);
});

test.each([
  ['favourites', ['lock.door', 'switch.pump'], ['light.hall'], ['switch.pump', 'lock.door']],
  [
    'favourites that only show, after a control',
    ['sensor.power'],
    ['switch.pump'],
    ['switch.pump', 'sensor.power'],
  ],
  [
    'the most used',
    ['light.deleted'],
    ['light.dead', 'switch.pump', 'lock.door'],
    ['switch.pump', 'lock.door'],
  ],
  ['lights that can be seen and reached', [], [], ['light.hall']],
])('the proposal is of %s', (_, favorite_entities, used, expected) => {
  const entityIds = [
    'light.hidden',
    'light.status',
    'light.hall',
    'switch.pump',
    'lock.door',
    'sensor.power',
  ];
  const home = testHome({
    entities: [testEntity('light.dead', 'unavailable'), ...entityIds.map((id) => testEntity(id, 'on'))],
    displays: [
      { entityId: 'light.hidden', hidden: true },
      { entityId: 'light.status', category: 'config' },
    ],
    resources: [
      [frontendData('system', 'home'), { favorite_entities }],
      [commonControls, used],
    ],
  });
  expect(proposedDevices(home)).toEqual(expected);
});
