import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { TEST_NOW, testEntity } from '@/cards/testing';
import { nowcastOf } from './nowcast';

const radar = testEntity('sensor.neerslag_buienradar_regen_data', '', {
  data: '000|14:00 109|14:05 141|14:10',
});
const alarm = testEntity('sensor.neerslag_buienalarm_regen_data', '', {
  data: { start: TEST_NOW / 1000, delta: 300, precip: [0, 109, 141] },
});
const neerslag = (entities) =>
  shown(
    { type: 'custom:neerslag-card', title: 'Rain', entities: entities.map((e) => e.entityId) },
    { entities },
  );

test.each([radar, alarm])('levels become mm/h at their times: $entityId', (entity) => {
  expect(nowcastOf(entity)).toEqual(
    [0, 1, 10].map((value, at) => ({ time: TEST_NOW + at * 300_000, value })),
  );
});

test('Dutch times carry on past midnight', () => {
  const late = { ...radar, lastUpdated: '2026-01-10T22:56:30Z', attributes: { data: '000|23:55 000|00:00' } };
  expect(nowcastOf(late).map(({ time }) => new Date(time).toISOString())).toEqual([
    '2026-01-10T22:55:00.000Z',
    '2026-01-10T23:00:00.000Z',
  ]);
});

test('two services are named, and a sensor without data says so', () => {
  expect(neerslag([radar, alarm]).texts).toEqual(
    expect.arrayContaining(['Rain', 'Buienradar', 'Buienalarm']),
  );
  expect(neerslag([{ ...radar, attributes: { data: '' } }]).texts).toContain('No forecast');
});
