import { expect, test } from 'vitest';
import { drawCard, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { deviceRegistry } from '@/snapshot/resources/registries';
import { homeSummaryCard } from './home-summary';

const secondLine = (summary, contents) =>
  textsOf(drawCard(homeSummaryCard({ summary }, testContext(contents)), 400))[1];

test('counts neither a group of lights nor a hidden one', () => {
  const entities = [
    testEntity('light.all', 'on', { entity_id: ['light.desk'] }),
    testEntity('light.desk', 'on'),
    testEntity('light.secret', 'on'),
  ];
  expect(secondLine('light', { entities, displays: [{ entityId: 'light.secret', hidden: true }] })).toBe(
    '1 on',
  );
});

test('a battery that is being charged is not low', () => {
  const entities = [
    testEntity('sensor.phone', '5', { device_class: 'battery' }),
    testEntity('binary_sensor.phone', 'on', { device_class: 'battery_charging' }),
    testEntity('sensor.remote', '20', { device_class: 'battery' }),
    testEntity('sensor.mouse', '21', { device_class: 'battery' }),
    testEntity('sensor.lost', 'unavailable', { device_class: 'battery' }),
  ];
  const displays = ['sensor.phone', 'binary_sensor.phone'].map((entityId) => ({
    entityId,
    deviceId: 'phone',
  }));
  const resources = [[deviceRegistry, [{ id: 'phone' }]]];
  expect(secondLine('maintenance', { entities, displays, resources })).toBe(
    '1 low battery, 1 unavailable device',
  );
});

test.each(['security', 'energy', 'climate'])('%s claims nothing before it knows', (summary) => {
  expect(secondLine(summary)).toBeUndefined();
});

test('knows the summary of lights by its earlier name', () => {
  expect(secondLine('lights', { entities: [testEntity('light.desk', 'on')] })).toBe('1 on');
});
