import { expect, test } from 'vitest';
import { testEntity } from '@/cards/testing';
import { callsOf, shown } from './testing';

const entity = 'climate.hall';
const entities = [
  testEntity(entity, 'heat', {
    supported_features: 1,
    temperature: 20,
    current_temperature: 27,
    target_temp_step: 0.1,
    hvac_modes: ['off', 'heat'],
  }),
  testEntity('sensor.hall', '18.5'),
];
const card = (type, config) => shown({ type: `custom:${type}`, entity, ...config }, { entities });
const steps = ({ taps }) => taps.filter(({ kind }) => kind === 'step');

test.each([
  ['thermostat-dark-card', {}, { by: 0.1, min: 7, max: 35 }],
  ['thermostat-dark-card', { step: 1, range_min: 15, range_max: 22 }, { by: 1, min: 15, max: 22 }],
  ['thermostat-card', {}, { by: 0.5 }],
  ['thermostat-card', { step: 2, min_value: 15, max_value: 22 }, { by: 2, min: 15, max: 22 }],
])('%s with %j steps as %j', (type, config, step) => {
  expect(steps(card(type, config)).at(-1)).toMatchObject(step);
});

test.each(['thermostat-dark-card', 'thermostat-card'])('%s shows its ambient_temperature', (type) => {
  const text = card(type, { ambient_temperature: 'sensor.hall' }).texts.join();
  expect(text).toContain('18.5');
  expect(text).not.toContain('27');
});

test.each([
  ['thermostat-dark-card', { readonly: true }, false, false],
  ['better-thermostat-normal-climate-card', {}, true, true],
  ['better-thermostat-normal-climate-card', { disable_all_buttons: true }, true, false],
  ['better-thermostat-mini-climate-card', {}, false, true],
  ['better-thermostat-mini-climate-card', { show_temperature_control: true }, true, true],
  [
    'better-thermostat-mini-climate-card',
    { show_temperature_control: true, disable_all_buttons: true },
    false,
    false,
  ],
])('%s with %j has a stepper: %s, and modes: %s', (type, config, hasStepper, hasModes) => {
  const drawn = card(type, config);
  expect([steps(drawn).length > 0, callsOf(drawn, 'set_hvac_mode').length > 0]).toEqual([
    hasStepper,
    hasModes,
  ]);
});
