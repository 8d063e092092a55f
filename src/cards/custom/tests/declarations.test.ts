import { expect, test } from 'vitest';
import { wordsOf } from '@/cards/core/declared-options';
import { customCards } from '@/cards/registry/custom';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const entities = [
  testEntity('sensor.a', '12.5', { unit_of_measurement: 'W', data: [{}, { title: 'A' }] }),
  testEntity('climate.a', 'heat', { supported_features: 17, temperature: 20, hvac_modes: ['off', 'heat'] }),
  testEntity('vacuum.a', 'docked', { supported_features: 8192 }),
  testEntity('cover.a', 'open', { supported_features: 255, current_position: 40 }),
  testEntity('group.a', 'on', { entity_id: ['sensor.a'] }),
  testEntity('input_datetime.a', '07:30:00'),
  ...[
    'light.a',
    'fan.a',
    'timer.a',
    'weather.a',
    'calendar.a',
    'camera.a',
    'media_player.a',
    'sun.sun',
    'alarm_control_panel.a',
  ].map((id) => testEntity(id, 'on')),
];

const each = (types, config) => wordsOf(types).map((type) => [type, config]);
const LEAST = [
  ...each(
    'bignumber-card canvas-gauge-card gauge-card-pro modern-circular-gauge rain-gauge-card uv-index-card upcoming-media-card',
    { entity: 'sensor.a' },
  ),
  ...each(
    `better-thermostat-mini-climate-card better-thermostat-normal-climate-card better-thermostat-ui-card
    mini-climate simple-thermostat thermostat-card thermostat-dark-card`,
    { entity: 'climate.a' },
  ),
  ...each('vacuum-card xiaomi-vacuum-card xiaomi-vacuum-map-card', { entity: 'vacuum.a' }),
  ...each('light-entity-card logbook-card my-slider my-slider-v2 slider-button-card', { entity: 'light.a' }),
  ...each('shutter-card enhanced-shutter-card', { entities: ['cover.a'] }),
  ...each('atomic-calendar-revive calendar-card calendar-card-pro', { entities: ['calendar.a'] }),
  ...each('battery-state-card plotly-graph', { entities: ['sensor.a'] }),
  ...each('digital-clock simple-clock-card horizon-card sun-card scheduler-card', {}),
  ['alarmo-card', { entity: 'alarm_control_panel.a' }],
  ['compass-card', { indicator_sensors: [{ sensor: 'sensor.a' }] }],
  ['flipdown-timer-card', { entity: 'timer.a' }],
  ['group-card', { group: 'group.a' }],
  ['html-template-card', { content: 'A' }],
  ['navbar-card', { routes: [{ url: '/a' }] }],
  ['purifier-card', { entity: 'fan.a' }],
  ['rgb-light-card', { entity: 'light.a', colors: [{ color_name: 'red' }] }],
  ['roku-card', { entity: 'media_player.a' }],
  ['surveillance-card', { cameras: [{ entity: 'camera.a' }] }],
  ['text-divider-row', { text: 'A' }],
  ['time-picker-card', { entity: 'input_datetime.a' }],
  ['weather-forecast-card', { entity: 'weather.a' }],
  ['week-planner-card', { calendars: [{ entity: 'calendar.a' }] }],
];

const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const optionsOf = (type) => customCards[`custom:${type}`]().upstream.options;

test.each(LEAST)('%s is drawn, and no style changes what it says or does', (type, config) => {
  const styles = Object.fromEntries(wordsOf(optionsOf(type).style).map((key) => [key, 'x']));
  const plain = card(type, config);
  expect(plain.drawn).toEqual(['native']);
  expect(card(type, { ...config, ...styles })).toMatchObject({ texts: plain.texts, taps: plain.taps });
});

const ODD_VALUES = [null, true, false, 0, -1, 2.5, '', 'x', 'sensor.a', [], ['x'], [{}], {}, { a: {} }];

test.each(LEAST)('no value of an option of %s is an error or shows a non-value', (type, config) => {
  const { followed, choices = {}, nested = {} } = optionsOf(type);
  const keys = [...wordsOf(followed), ...Object.keys({ ...choices, ...nested })].filter(
    (key) => !(key in config),
  );
  const faults = keys
    .flatMap((key) => [
      ...ODD_VALUES.map((value) => ({ [key]: value })),
      ...wordsOf(nested[key]?.followed).flatMap((inner) =>
        ODD_VALUES.map((value) => ({ [key]: { [inner]: value } })),
      ),
    ])
    .filter((change) => {
      const { drawn, texts } = card(type, { ...config, ...change });
      return drawn.includes('error') || /NaN|undefined|null|\[object/.test(texts.join());
    });
  expect(faults).toEqual([]);
});
