import { expect, test } from 'vitest';
import { servicesOf, shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';
import { templateRendering } from '@/snapshot/resources/template';

const entities = [
  testEntity('sensor.used', '30', { unit_of_measurement: 'GB' }),
  testEntity('sensor.size', '120', { spare: 60 }),
  testEntity('sensor.ink', '30', { unit_of_measurement: '%' }),
  testEntity('input_number.level', '5', { min: 0, max: 20 }),
  testEntity('light.desk', 'on', { brightness: 128 }),
  testEntity('light.porch', 'off'),
  testEntity('climate.hall', 'heat', { temperature: 21 }),
  testEntity('media_player.radio', 'playing', { volume_level: 0.4 }),
  testEntity('script.water', 'off'),
];
const resources = [[templateRendering('{{ 300 }}'), { result: 300 }]];
const card = (config) =>
  shown({ type: 'custom:entity-progress-card', entity: 'sensor.used', ...config }, { entities, resources });

test.each([
  [{ max_value: 120 }, '30 GB'],
  [{ max_value: 120, unit: '%' }, '25%'],
  [{ max_value: 'sensor.size' }, '25%'],
  [{ max_value: { entity: 'sensor.size', attribute: 'spare' } }, '50%'],
  [{ max_value: { jinja: '{{ 300 }}' }, unit: '%' }, '10%'],
  [{ max_value: { jinja: '{{ unfetched }}' }, unit: '%' }, '—'],
  [{ theme: 'pm25', unit: '%' }, '15%'],
  [{ max_value: 120, reverse: true }, '90 GB'],
  [{ entity: 'sensor.ink', min_value: 20, max_value: 60 }, '25%'],
  [{ entity: 'sensor.size', max_value: 240 }, '50%'],
  [{ entity: 'input_number.level' }, '25%'],
  [{ entity: 'light.desk', max_value: 100 }, '50%'],
  [{ entity: 'light.desk', attribute: 'brightness', max_value: 255 }, '50%'],
  [{ entity: 'media_player.radio' }, '40%'],
  [{ entity: 'light.porch' }, 'Off'],
  [{ entity: 'climate.hall' }, expect.stringMatching(/^21 ?°/)],
])('with %j it reads %s', (config, value) => {
  expect(card(config).texts.at(-1)).toEqual(value);
});

test.each([{ center_zero: true }, { bar_scale: 'log' }, { bar_stack: { entities: [] } }])(
  'with %j it is left to the server',
  (config) => {
    expect(card(config).drawn).toEqual(['placeholder']);
  },
);

test('it runs no script unless it is told to', () => {
  expect(servicesOf(card({ entity: 'script.water' }))).toEqual([]);
});

test.each([
  [{ hide: ['unit'] }, ['used', '30']],
  [{ hide: ['value'], custom_info: 'Disk', name_info: 'C' }, ['used · C', 'Disk']],
  [{ entity: 'sensor.size', state_content: 'spare', unit: 'GB' }, ['size', '60 · 120 GB']],
])('%j reads %j', (config, texts) => expect(card(config).texts).toEqual(texts));

test.each([{ value_compact: true }, { hide: '{{ true }}' }, { unit: 'flextimer' }])(
  '%j is left to the server',
  (config) => {
    expect(card(config).drawn).toEqual(['placeholder']);
  },
);
