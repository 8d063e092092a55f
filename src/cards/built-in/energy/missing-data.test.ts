import { expect, test } from 'vitest';
import { rateBadge } from '@/cards/badges/energy-badges';
import { seriesContext } from '@/cards/kit/series/testing';
import { cardKind } from '@/cards/registry';
import { drawCard, TEST_NOW, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { energySetup } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';
import { HOUR } from '@/time';
import { midpoints } from './graphs/day-graph';

const meter = (id, type, takes = false) => ({ id, type, takes, source: 0 });
const setup = {
  meters: [{ ...meter('in', 'grid'), cost: 'paid' }, meter('out', 'grid', true), meter('sun', 'solar')],
  rates: [meter('sensor.grid', 'grid'), meter('sensor.battery', 'battery'), meter('sensor.gas', 'gas')],
  devices: { electricity: [{ id: 'oven', name: 'Oven' }], gas: [], water: [] },
  batteryLevels: [],
};
const hour = (change) => ({ starts: [TEST_NOW - HOUR], minutes: [60], values: { change: [change] } });
const nothing = { starts: [], minutes: [], values: {} };

function homeWith(recorded, battery = 'unavailable') {
  const series = ['in', 'out', 'sun', 'paid', 'oven'].map((id) => [
    `statistics/${id}`,
    recorded[id] ?? nothing,
  ]);
  const resources = [
    [energySetup, setup],
    [serverConfig, { unitSystem: { length: 'km' }, currency: 'EUR', locationName: 'Home' }],
  ];
  const entities = [
    testEntity('sensor.grid', '300', { unit_of_measurement: 'W' }),
    testEntity('sensor.battery', battery, { unit_of_measurement: 'W' }),
    testEntity('sensor.gas', 'unknown', { unit_of_measurement: 'm³/h' }),
  ];
  return seriesContext({ resources, entities }, Object.fromEntries(series));
}
const words = (type, context) => textsOf(drawCard(cardKind(type)({}, context), 364)).join();

test.each([
  'energy-distribution',
  'energy-devices-graph',
  'energy-grid-balance',
  'energy-grid-neutrality-gauge',
  'energy-self-sufficiency-gauge',
  'energy-solar-consumed-gauge',
  'energy-sources-table',
])('%s has no figure for a day without records', (type) => {
  expect(words(type, homeWith({}))).toMatch(/^\D*—\D*$/);
});

test("without the grid's hours, the sun is not taken for all that the home used", () => {
  const context = homeWith({ sun: hour(2) });
  expect(words('energy-distribution', context)).toBe('Solar,2 kWh,—,—,Grid,—,Home');
  expect(words('energy-self-sufficiency-gauge', context)).toMatch(/^\D*—\D*$/);
  expect(words('energy-sankey', context)).toBe('No data for this period');
});

test('a recorded zero is shown, and a price that is not recorded is not', () => {
  expect(words('energy-sources-table', homeWith({ in: hour(0) }))).toBe(
    'Source,Energy,Solar total,—,in,0 kWh,Grid total,0 kWh',
  );
});

test('present rates are told only while all their sensors have numbers', () => {
  const badge = (type, context) => rateBadge(type)({}, context)[0].content;
  expect([badge('home', homeWith({})), badge('gas', homeWith({}))]).toEqual(['—', '—']);
  expect(badge('home', homeWith({}, '50'))).toBe('350 W');
  expect(words('power-sankey', homeWith({}))).toBe('No data for this period');
});

test('a line through periods breaks at a missing one', () => {
  const bars = [0, 10, 30].map((start) => ({ start, end: start + 10, value: 1 }));
  expect(midpoints(bars).map(({ value }) => value)).toEqual([1, 1, null, 1]);
});
