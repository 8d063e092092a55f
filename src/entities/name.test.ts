import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { areaRegistry, deviceRegistry, floorRegistry } from '@/snapshot/resources/registries';
import { entityName } from './name';

const sensor = (friendly_name) => testEntity('sensor.a', '1', { friendly_name });

function homeWith(display, lendsName = true) {
  return testContext({
    displays: [{ entityId: 'sensor.a', deviceId: 'socket', name: 'Power', ...display }],
    resources: [
      [
        deviceRegistry,
        [
          { id: 'socket', name: 'Socket', parentId: 'strip', lendsName },
          { id: 'strip', name: 'Strip', areaId: 'den', lendsName },
        ],
      ],
      [
        areaRegistry,
        [
          { id: 'den', name: 'Den', floorId: 'top' },
          { id: 'hall', name: 'Hall' },
        ],
      ],
      [floorRegistry, [{ id: 'top', name: 'Top' }]],
    ],
  });
}

test('an ordinary name needs no registry', () => {
  const context = homeWith({});
  expect(entityName(context, sensor('Socket Power'))).toBe('Socket Power');
  expect(entityName(context, sensor('Socket Power'), [{ type: 'text', text: 'Desk' }])).toBe('Desk');
  expect([...context.home.readKeys]).toEqual([]);
});

test('a name reads only the registries that its parts need', () => {
  const context = homeWith({ areaId: 'hall' });
  expect(entityName(context, sensor('x'), [{ type: 'floor' }, { type: 'area' }])).toBe('Hall');
  expect([...context.home.readKeys]).toEqual([areaRegistry.key]);
});

test("a child device stands in its parent's area", () => {
  const parts = ['floor', 'area', 'parent_device', 'device', 'entity'].map((type) => ({ type }));
  expect(entityName(homeWith({}), sensor('x'), parts)).toBe('Top Den Strip Socket Power');
});

test('only a recent server puts the device before a renamed entity', () => {
  expect(entityName(homeWith({}), sensor('Power'))).toBe('Strip Socket Power');
  expect(entityName(homeWith({}, false), sensor('Power'))).toBe('Power');
});

test.each([
  ['Socket: power draw', 'Power draw'],
  ['socket - iPhone', 'iPhone'],
  ['Sockets', 'Sockets'],
  ['Socket', 'Socket'],
])('the entity part of "%s" is "%s" on an older server, and whole on a recent one', (name, own) => {
  expect(entityName(homeWith({ name }, false), sensor('x'), { type: 'entity' })).toBe(own);
  expect(entityName(homeWith({ name }), sensor('x'), { type: 'entity' })).toBe(name);
});

test('an entity without a friendly name goes by its id', () => {
  expect(entityName(testContext(), testEntity('light.back_porch', 'on'), [null])).toBe('back porch');
});
