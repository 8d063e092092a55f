import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { areaRegistry, deviceRegistry } from '@/snapshot/resources/registries';
import { filterTest } from './rules';
import { included } from './select';

const entities = ['light', 'sensor', 'switch'].flatMap((domain) =>
  [0, 1, 2, 3].map((at) =>
    testEntity(`${domain}.e${at}`, at % 2 ? 'on' : 'off', { device_class: ['battery', 'power'][at], at }),
  ),
);
const context = testContext({
  entities,
  displays: [
    { entityId: 'light.e0', areaId: 'hall', platform: 'hue', labels: ['cosy'] },
    { entityId: 'sensor.e1', deviceId: 'd1', category: 'diagnostic' },
    { entityId: 'switch.e3', deviceId: 'd1', areaId: 'shed' },
  ],
  resources: [
    [areaRegistry, ['hall', 'shed'].map((id) => ({ id, name: id }))],
    [deviceRegistry, [{ id: 'd1', name: 'Plug', areaId: 'hall' }]],
  ],
});

const rules = fc.constantFrom(
  ...[{ domain: 'light' }, { domain: 's*' }, { 'domain 2': 'sensor' }, { entity_id: '*e1' }, { state: 'on' }],
  ...[{ area: 'hall' }, { device: 'Plug' }, { label: 'cosy' }, { integration: 'hue' }],
  ...[{ entity_category: null }, { attributes: { device_class: 'battery' } }, { attributes: { at: '> 1' } }],
  { attributes: { device_class: 'power', at: 1 } },
);
const { filter } = fc.letrec((tie) => ({
  rule: fc.oneof(
    { maxDepth: 3 },
    rules,
    fc.dictionary(fc.constantFrom('and', 'or', 'not'), fc.array(tie('filter'), { maxLength: 2 })),
  ),
  filter: fc.array(tie('rule'), { minLength: 1, maxLength: 2 }).map((some) => Object.assign({}, ...some)),
}));

test('choosing from the catalogue first loses nothing that the filter would let in', () => {
  fc.assert(
    fc.property(filter, (each) => {
      expect(included(each, context)).toEqual(entities.filter(filterTest(each, context)));
    }),
    { seed: 3, numRuns: 150 },
  );
});
