import { expect, test } from 'vitest';
import { LeftToServer } from '@/cards/core/left-to-server';
import { seriesContext, testHistory } from '@/cards/kit/series/testing';
import { drawCard, testEntity } from '@/cards/testing';
import * as v from '@/libraries/valibot';
import { textsOf } from '@/scene/transform';
import { HOUR } from '@/time';
import { miniGraphSchema } from './config';
import { edgesAt } from './edges';
import { miniGraphCard } from './mini-graph-card';

const entities = [
  testEntity('sensor.price', '0.0042', { unit_of_measurement: '€/kWh' }),
  testEntity('sensor.idle', '0', { unit_of_measurement: 'W' }),
  testEntity('sensor.power', '1500', { unit_of_measurement: 'W' }),
  testEntity('sensor.gone', 'unavailable', { unit_of_measurement: 'W' }),
  testEntity('binary_sensor.window', 'off'),
];
const displays = [{ entityId: 'sensor.price', displayPrecision: 4 }, { entityId: 'sensor.power' }];
const series = {
  'history/sensor.power': testHistory([
    [30, 100],
    [10, 'unavailable'],
    [8, 400],
    [1, 1000],
    [0.5, 1500],
  ]),
  'history/sensor.gone': testHistory([[30, 'unavailable']]),
};

function words({ show, ...config }) {
  const whole = { entities: ['sensor.power'], ...config, show: { name: false, graph: false, ...show } };
  return textsOf(drawCard(miniGraphCard(whole, seriesContext({ entities, displays }, series)), 500)).join(
    ' ',
  );
}

const state_map = [
  { value: 'off', label: 'Shut' },
  { value: 'on', label: 'Ajar' },
];
const window = { entity: 'binary_sensor.window', show_state: true };
const kilo = { type: 'scale', factor: 0.001 };

test.each([
  [{ entities: ['sensor.price'] }, '0.0042 €/kWh'],
  [{ entities: [{ entity: 'sensor.price', decimals: 3 }], decimals: 1 }, '0.004 €/kWh'],
  [{ entities: ['sensor.idle', window], state_map }, '0 W Shut'],
  [{ entities: ['sensor.idle', { ...window, state_map: { map: state_map } }] }, '0 W Shut'],
  [{ entities: ['sensor.idle'], state_map: [{ value: 0, label: 'Idle', hide_unit: true }] }, 'Idle'],
  [{ unit: 'kW', value_factor: kilo }, '1.5 kW'],
  [{ value_factor: { type: 'exponent', factor: -3 }, unit: '' }, '1.5'],
  [{ value_factor: 1 / 3 }, '3,231.65 W'],
  [{ value_factor: 2, y_axis: { primary: { value_factor: kilo } } }, '1.5 W'],
  [{ entities: [{ entity: 'sensor.power', y_axis: 'secondary' }], value_factor_secondary: -1 }, '150 W'],
  [{ show: { state: 'overall' } }, '750 W'],
  [{ show: { state: 'overall_diff' } }, '1,400 W'],
  [{ show: { state: 'last' } }, '1,250 W'],
  [{ show: { state: 'last', points: false } }, '1,500 W'],
  [{ show: { state: false, average: 'below', info_hide_unit: true } }, '750 Average'],
  [{ entities: ['sensor.gone'], show: { extrema: true } }, 'Unavailable – Min – Max'],
  [{ entities: ['sensor.gone'], show: { state: 'overall_sum' } }, '–'],
])('%j reads %s', (config, text) => expect(words(config)).toBe(text));

test.each([
  { entities: ['sensor.power', { static_value: 5 }] },
  { y_axis: { primary: { invert: true } } },
  { state_map: { keep_values: true, map: [{ min: 0, max: 5, label: 'Low' }] } },
  { state_map: [{ value: 'on', label: 'Is ${value}' }] },
  { aggregate_func: 'mode' },
])('%j is left to the server', (config) => expect(() => words(config)).toThrow(LeftToServer));

test.each([
  [{ group_by: 'date', hours_to_show: 48 }, '2026-10-25T23:00Z', [24, 25]],
  [{ group_by: '12h' }, '2026-10-25T23:00Z', [13, 12]],
  [{ group_by: 'week', hours_to_show: 168 }, '2026-10-25T23:00Z', [169]],
  [{ group_by: '30min', hours_to_show: 1 }, '2026-10-25T12:30Z', [0.5, 0.5]],
  [{ group_by: 'date', hours_to_show: 4 }, '2026-10-25T12:10:00.001Z', [2, 2]],
])('on the day that clocks go back, %j ends at %s', (config, end, lengths) => {
  const parsed = v.parse(miniGraphSchema, { entities: ['sensor.power'], ...config });
  const edges = edgesAt(parsed, Date.parse('2026-10-25T12:10Z'), 'Europe/Berlin');
  expect(edges.at(-1)).toBe(Date.parse(end));
  expect(edges.slice(1).map((edge, at) => (edge - edges[at]) / HOUR)).toEqual(lengths);
});
