import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, servicesOf, shown } from './testing';

const entities = [
  testEntity('light.desk', 'on', { supported_color_modes: ['color_temp'], brightness: 128 }),
  testEntity('cover.blind', 'open', { supported_features: 255, current_position: 30 }),
  testEntity('media_player.den', 'playing', { supported_features: 4, volume_level: 0.2 }),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });
const sent = (type, config, field) => callsOf(card(type, config)).flatMap(({ data }) => data?.[field] ?? []);

test.each([
  ['slider-button-card', { slider: { min: 10, max: 40 } }],
  ['my-slider-v2', { min: 10, max: 40 }],
])('%s keeps the volume within %j', (type, config) => {
  const levels = sent(type, { entity: 'media_player.den', ...config }, 'volume_level');
  expect([levels[0], levels.at(-1)]).toEqual([0.1, 0.4]);
});

test.each([
  ['slider-button-card', {}, true],
  ['slider-button-card', { action_button: { mode: 'toggle' } }, true],
  ['slider-button-card', { action_button: { icon: 'mdi:cog' } }, false],
  ['slider-button-card', { action_button: { tap_action: { action: 'none' } } }, false],
  ['my-slider-v2', {}, false],
])('%s with %j has a tap that switches the light off: %s', (type, config, switches) => {
  expect(servicesOf(card(type, { entity: 'light.desk', ...config })).includes('turn_off')).toBe(switches);
});

test.each([
  [{ entity: 'light.desk', colorMode: 'temperature' }, 'color_temp_kelvin'],
  [{ entity: 'cover.blind', coverMode: 'tilt' }, 'tilt_position'],
])('my-slider with %j sets %s', (config, field) => {
  expect(sent('my-slider-v2', config, field)).not.toEqual([]);
});

test.each([
  ['my-slider-v2', { entity: 'media_player.den', mode: 'seekbar' }],
  ['my-slider-v2', { entity: 'light.desk', mode: 'temperature', max: 300 }],
  ['shutter-card', { entities: [{ entity: 'cover.blind', invert_percentage: true }] }],
])('%s with %j is left to the server', (type, config) => {
  expect(card(type, config).drawn).toEqual(['placeholder']);
});

test.each([
  [undefined, '70%', [100, 0]],
  [{ min: 0, max: 60 }, '50%', [60, 0]],
  [{ invert: false }, '30%', [0, 100]],
])('slider-button-card with the slider %j shows a cover at %s and sends %j', (slider, text, ends) => {
  const config = { entity: 'cover.blind', slider };
  const positions = sent('slider-button-card', config, 'position');
  expect([positions[0], positions.at(-1)]).toEqual(ends);
  expect(card('slider-button-card', config).texts).toContain(text);
});

test.each([{ invert: true }, { direction: 'right-left' }])(
  'slider-button-card with %j on a light is left to the server',
  (slider) =>
    expect(card('slider-button-card', { entity: 'light.desk', slider }).drawn).toEqual(['placeholder']),
);
