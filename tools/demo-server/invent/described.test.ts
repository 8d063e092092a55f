import { expect, it } from 'vitest';
import { describedEntities } from './described';

const described = (filter) =>
  describedEntities({ cards: [{ filter: { include: [filter], exclude: [{ entity_id: '*_x' }] } }] });

it.each([
  [{ entity_id: '*_moisture' }, { id: 'sensor.kitchen_moisture' }],
  [{ entity_id: '/^switch\\.plug_.*$/' }, { id: 'switch.plug_kitchen' }],
  [
    { domain: 'light', integration: 'hue', state: 'on' },
    { id: 'light.kitchen_hue', platform: 'hue', state: 'on' },
  ],
  [{ attributes: { device_class: 'ozone' } }, { attributes: { device_class: 'ozone' } }],
])('invents entities for %j', (filter, expected) => {
  expect(described(filter)).toMatchObject([expected, {}]);
});

it('gives a group its members', () => {
  const [one, other, group] = described({ group: 'group.chores' });
  expect(group.attributes.entity_id).toEqual([one.id, other.id]);
});
