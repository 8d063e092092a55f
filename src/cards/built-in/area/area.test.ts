import { expect, test } from 'vitest';
import { drawCard, nodesOf, testContext } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { areaRegistry } from '@/snapshot/resources/registries';
import { areaCard } from './area';

const config = { area: 'bedroom', display_type: 'compact', vertical: true };
const withAreas = (...areas) => testContext({ resources: [[areaRegistry, areas]] });

test('gives a long name two lines when it stands upright', () => {
  const card = areaCard(config, withAreas({ id: 'bedroom', name: 'Upstairs guest room' }));
  expect(nodesOf(drawCard(card, 116, 120), 'text').map(({ text }) => text)).toEqual([
    'Upstairs guest',
    'room',
  ]);
});

test('does not list the entities unless it shows some', () => {
  const context = withAreas({ id: 'bedroom', name: 'Bedroom', temperatureEntityId: 'sensor.bedroom' });
  expect(textsOf(drawCard(areaCard({ ...config, sensor_classes: ['temperature'] }, context)))).toEqual([
    'Bedroom',
  ]);
  expect(context.home.readKeys).not.toContain('catalogue');
});

test('calls an area missing only once the areas are known', () => {
  expect(textsOf(drawCard(areaCard(config, withAreas())))).toContain('Area not found');
  expect(textsOf(drawCard(areaCard(config, testContext())))).not.toContain('Area not found');
});

test('shows an icon in place of a picture, also for an area that has neither', () => {
  const card = areaCard({ area: 'bedroom' }, withAreas({ id: 'bedroom', name: 'Bedroom' }));
  expect(nodesOf(drawCard(card, 364), 'icon').map(({ width }) => width)).toEqual([48, 24]);
});
