import { expect, test } from 'vitest';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { distributionCard } from './distribution';

function draw(...sensors: [state: string, unit: string, deviceClass: string][]) {
  const entities = sensors.map(([state, unit_of_measurement, device_class], at) =>
    testEntity(`sensor.s${at}`, state, { unit_of_measurement, device_class }),
  );
  return drawCard(
    distributionCard({ entities: entities.map(({ entityId }) => entityId) }, testContext({ entities })),
    360,
  );
}

test.each([
  ['kW', 'W'],
  ['kvarh', 'varh'],
  ['Mcal', 'kcal'],
  ['bar', 'mbar'],
])('3 %s take three times the room of 1,000 %s', (large, small) => {
  const [, first, second] = nodesOf(draw(['3', large, 'any'], ['1000', small, 'any']), 'box');
  expect(first.width / second.width).toBeCloseTo(3);
});

test('unlike things have their values but no bar', () => {
  expect(textsOf(draw(['3', 'W', 'power'], ['20', '°C', 'temperature']))).toEqual([
    'Nothing to show',
    's0',
    '3 W',
    's1',
    '20 °C',
  ]);
});
