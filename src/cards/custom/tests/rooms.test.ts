import { describe, expect, test } from 'vitest';
import { nodesOf, testEntity } from '@/cards/testing';
import { shown } from './testing';

const entities = [
  testEntity('light.lamp', 'on', { friendly_name: 'Lamp', brightness: 200 }),
  testEntity('sensor.heat', '21', { friendly_name: 'Heat', unit_of_measurement: '°C' }),
  testEntity('script.tidy', 'off', { friendly_name: 'Tidy' }),
  testEntity('switch.gone', 'unavailable', { friendly_name: 'Gone' }),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const calls = ({ taps }) => taps.filter(({ kind }) => kind === 'call');

describe('banner-card', () => {
  const banner = (...listed) => card('banner-card', { heading: ['mdi:door', 'Hall'], entities: listed });

  test('shows values under a heading on its colour, and switches a light', () => {
    const hall = card('banner-card', {
      heading: 'Hall',
      background: '#102030',
      entities: ['sensor.heat', 'light.lamp'],
    });
    expect(hall.texts).toEqual(['Hall', '21 °C', 'Heat', 'Lamp']);
    expect(nodesOf(hall.nodes, 'box').map(({ fill }) => fill)).toContain('#102030');
    expect(calls(hall)).toMatchObject([{ service: 'turn_off', target: { entity_id: 'light.lamp' } }]);
  });

  test('maps a state, and sends an action to its entity', () => {
    const tidy = banner({
      entity: 'script.tidy',
      map_state: { off: 'Ready' },
      action: { service: 'script.turn_on' },
    });
    expect(tidy.texts).toEqual(['Hall', 'Ready', 'Tidy']);
    expect(calls(tidy)).toMatchObject([{ service: 'turn_on', data: { entity_id: 'script.tidy' } }]);
  });

  test.each([
    ['21', true],
    [{ state: ['>', 25] }, false],
    [{ state: ['!=', '20', '21'] }, false],
    [{ entity: 'light.lamp', state: ['off', 'on'], attributes: { brightness: ['>', 100] } }, true],
  ])('when %j shows an entry: %s', (when, isShown) => {
    expect(banner({ entity: 'sensor.heat', when }).texts.includes('Heat')).toBe(isShown);
  });
});

describe('room-card', () => {
  const room = (config) => card('room-card', { title: 'Den', ...config });

  test('has readings, devices from templates, and cards below', () => {
    const den = room({
      info_entities: ['sensor.heat'],
      templates: [{ name: 'switched', template: { tap_action: { action: 'toggle' }, name: 'Light' } }],
      rows: [{ entities: [{ entity: 'light.lamp', template: 'switched' }] }],
      cards: [{ type: 'markdown', content: 'Note' }],
    });
    expect(den.texts).toEqual(['Den', '21 °C', 'Heat', 'Light', 'Note']);
    expect(calls(den)).toMatchObject([{ service: 'turn_off' }]);
  });

  test('hides by conditions and by availability', () => {
    const hide_if = { conditions: [{ condition: 'above', entity: 'sensor.heat', value: 20 }] };
    const listed = [
      { entity: 'light.lamp', hide_if },
      { entity: 'switch.gone', hide_unavailable: true },
      'script.tidy',
    ];
    expect(room({ entities: listed }).texts).toEqual(['Den', 'Tidy']);
  });

  test('is a placeholder where a script names something, and not where one styles', () => {
    const script = { template: 'return 1' };
    expect(room({ title: script }).drawn).toEqual(['placeholder']);
    expect(room({ entities: [{ entity: 'light.lamp', icon: { template: { icon: 'x' } } }] }).drawn).toEqual([
      'placeholder',
    ]);
    expect(room({ styles: script }).drawn).toEqual(['native']);
  });
});

test('minimalistic-area-card reads its sensors and toggles its devices, unless it forces dialogs', () => {
  const area = (config) =>
    card('minimalistic-area-card', { title: 'Den', entities: ['light.lamp', 'sensor.heat'], ...config });
  expect(area({}).texts).toEqual(['Den', '21 °C']);
  expect(calls(area({}))).toMatchObject([{ service: 'turn_off' }]);
  expect(calls(area({ force_dialog: true }))).toEqual([]);
});

test.each([
  [
    'banner-card',
    { heading: 'A', entities: [{ entity: 'sensor.heat', name: false, map_state: { 21: 'Warm' } }] },
    ['A', 'Warm °C'],
  ],
  ['room-card', { title: 'A', entity: 'sensor.heat', format: 'precision1' }, ['A', '21.0 °C']],
  ['room-card', { title: 'A', entity: 'sensor.heat', show_state: false }, ['A']],
  [
    'room-card',
    {
      title: 'A',
      cards: ['on', 'off'].map((state) => ({
        type: 'markdown',
        content: state,
        entity: 'light.lamp',
        show_states: [state],
      })),
    },
    ['A', 'on'],
  ],
  [
    'minimalistic-area-card',
    { entities: [{ entity: 'light.lamp', attribute: 'brightness', prefix: 'at', suffix: 'of 255' }] },
    ['at 200 of 255'],
  ],
])('%s with %j shows %j', (type, config, texts) => {
  expect(card(type, config).texts).toEqual(texts);
});

test.each([
  ['room-card', { entities: [{ entity: 'light.lamp', toggle: true, tap_action: { action: 'none' } }] }],
  ['minimalistic-area-card', { entities: [{ entity: 'light.lamp', attribute: 'brightness' }] }],
])('%s with %j switches nothing', (type, config) => {
  expect(card(type, config).drawn).toEqual(['native']);
  expect(calls(card(type, config))).toEqual([]);
});

test.each([
  ['banner-card', { heading: 'A', entities: [{ entity: 'light.lamp', map_state: { on: { image: true } } }] }],
  ['room-card', { info_entities: [{ entity: 'sensor.heat', format: 'mega' }] }],
  ['minimalistic-area-card', { title: 'A', camera_image: 'camera.door' }],
])('%s with %j is a placeholder', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});
