import { expect, test } from 'vitest';
import { TEST_NOW, testContext, testEntity, testHome } from '@/cards/testing';
import { areaRegistry, deviceRegistry } from '@/snapshot/resources/registries';
import { entryText } from './entry-text';
import { targetedEntities } from './target';

const NOW = new Date(TEST_NOW).toISOString();
const EARLIER = '2026-06-01T08:00:00+00:00';

test.each([
  ['event.remote', { state: NOW, attributes: { event_type: 'double' } }, 'Double'],
  ['event.remote', { state: NOW }, 'Triggered'],
  ['button.bell', { state: NOW }, 'Triggered'],
  ['button.bell', { state: EARLIER }, 'June 1, 2026 at 08:00'],
  ['datetime.due', { state: EARLIER }, 'June 1, 2026 at 08:00'],
  ['automation.hall', { message: 'triggered by state of sensor.motion' }, 'Triggered'],
  ['script.water', { message: 'started' }, 'Triggered'],
  ['automation.hall', { message: 'was mended' }, 'Was mended'],
])('an entry of %s with %j says "%s"', (entity_id, fields, words) => {
  const entry = { entity_id, when: TEST_NOW / 1000, ...fields };
  expect(entryText(testContext(), entry, testEntity(entity_id, 'on'))).toBe(words);
});

test.each([
  [{ label_id: ['own'] }, ['light.a']],
  [{ label_id: ['of_device'] }, ['light.b']],
  [{ label_id: ['of_area'] }, ['light.a', 'light.d']],
  [{ device_id: ['hub'] }, ['light.b', 'light.c']],
  [{ area_id: ['hall'] }, ['light.a', 'light.d']],
])('the target %j reaches %j', (target, ids) => {
  const displays = [
    { entityId: 'light.a', labels: ['own'], areaId: 'hall' },
    { entityId: 'light.b', deviceId: 'hub' },
    { entityId: 'light.c', deviceId: 'outlet' },
    { entityId: 'light.d', areaId: 'hall', hidden: true },
  ];
  const resources = [
    [
      deviceRegistry,
      [
        { id: 'hub', labels: ['of_device'] },
        { id: 'outlet', parentId: 'hub' },
      ],
    ],
    [areaRegistry, [{ id: 'hall', labels: ['of_area'] }]],
  ];
  const entities = displays.map(({ entityId }) => testEntity(entityId, 'on'));
  expect(targetedEntities(testHome({ entities, displays, resources }), target)).toEqual(ids);
});
