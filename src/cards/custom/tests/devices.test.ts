import { describe, expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const lamp = { supported_color_modes: ['hs'], supported_features: 4, effect_list: ['Glow'] };
const entities = [
  testEntity('light.lit', 'on', { friendly_name: 'Lit', brightness: 255, ...lamp }),
  testEntity('light.dark', 'off', { friendly_name: 'Dark', ...lamp }),
  testEntity('light.both', 'on', { friendly_name: 'Both', entity_id: ['light.lit', 'light.dark'] }),
  testEntity('fan.air', 'on', { friendly_name: 'Air', aqi: 12, filter: 80 }),
  testEntity('vacuum.robo', 'docked', { friendly_name: 'Robo', supported_features: 8192 + 16 }),
  testEntity('timer.tea', 'idle', { friendly_name: 'Tea' }),
  testEntity('input_datetime.wake', '23:55:00', { friendly_name: 'Wake', has_time: true }),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const sent = (type, config) => card(type, config).taps.flatMap(({ data }) => data ?? []);

describe('light-entity-card', () => {
  const settings = (config) => [...new Set(sent('light-entity-card', config).flatMap(Object.keys))];

  test('a light has its sliders and effects while it is on', () => {
    expect(settings({ entity: 'light.lit' })).toEqual(['brightness', 'hs_color', 'effect']);
    expect(settings({ entity: 'light.lit', color_picker: false, effects_list: false })).toEqual([
      'brightness',
    ]);
    expect(settings({ entity: 'light.dark' })).toEqual([]);
    expect(settings({ entity: 'light.dark', persist_features: true })).toContain('brightness');
  });

  test('a group shows its lights unless it is consolidated', () => {
    const both = (config) => card('light-entity-card', { entity: 'light.both', ...config }).texts;
    expect(both({})).toEqual(expect.arrayContaining(['Lit', 'Dark']));
    expect(both({ consolidate_entities: true })).not.toContain('Lit');
  });
});

test("rgb-light-card sends each colour's own data, and can hide with its light", () => {
  const colors = [
    { rgb_color: [255, 0, 0], transition: 2, label: 'Red' },
    { type: 'action', action: 'scene.turn_on', data: { entity_id: 'scene.a' } },
  ];
  expect(sent('rgb-light-card', { entity: 'light.lit', colors })).toEqual([
    { entity_id: 'light.lit', rgb_color: [255, 0, 0], transition: 2 },
    { entity_id: 'scene.a' },
  ]);
  expect(card('rgb-light-card', { entity: 'light.dark', colors, hide_when_off: true }).drawn).toEqual([]);
});

test('purifier-card has the air quality, its stats and its shortcuts', () => {
  const config = {
    entity: 'fan.air',
    aqi: { attribute: 'aqi' },
    stats: [{ attribute: 'filter', subtitle: 'Filter', unit: '%' }],
    shortcuts: [{ name: 'Low', percentage: 20 }, { preset_mode: 'auto' }],
  };
  expect(card('purifier-card', config).texts.slice(-4)).toEqual(['12', 'AQI', '80%', 'Filter']);
  expect(sent('purifier-card', config)).toEqual([{ percentage: 20 }, { preset_mode: 'auto' }]);
});

test("xiaomi-vacuum-card's own buttons replace or join the usual ones", () => {
  const buttons = {
    start: { service: 'script.clean' },
    hall: { icon: 'mdi:door', service: 'vacuum.send_command' },
  };
  const { taps } = card('xiaomi-vacuum-card', { entity: 'vacuum.robo', buttons });
  const own = taps.filter(({ data }) => data?.entity_id === 'vacuum.robo');
  expect(own.map(({ service }) => service)).toEqual(['clean', 'send_command']);
  expect(taps.map(({ service }) => service)).not.toContain('start');
});

test("flipdown-timer-card starts an idle timer with the config's duration", () => {
  expect(sent('flipdown-timer-card', { entity: 'timer.tea', duration: '00:03:00' })).toEqual([
    { duration: '00:03:00' },
  ]);
});

test('time-picker-card wraps around, and carries minutes into hours only where they are linked', () => {
  const times = (config) =>
    sent('time-picker-card', { entity: 'input_datetime.wake', ...config }).map(({ time }) => time);
  expect(times({})).toEqual(['22:55:00', '00:55:00', '23:50:00', '23:00:00']);
  expect(times({ link_values: true }).at(-1)).toBe('00:00:00');
});
