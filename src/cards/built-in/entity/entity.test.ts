import { expect, test } from 'vitest';
import { drawCard, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { entityCard } from './entity';

test("a duration keeps its own units in spite of the card's", () => {
  const entities = [
    testEntity('sensor.run', '90.5', { device_class: 'duration', unit_of_measurement: 'min' }),
  ];
  const card = entityCard({ entity: 'sensor.run', name: 'Run', unit: 'h' }, testContext({ entities }));
  expect(textsOf(drawCard(card))).toEqual(['Run', '90m 30s']);
});
