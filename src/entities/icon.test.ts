import { expect, test } from 'vitest';
import { testContext, testEntity } from '@/cards/testing';
import { icon } from '@/scene/icon';
import { rect } from '@/scene/shapes';
import { domainIcons, integrationIcons } from '@/snapshot/resources/icons';
import { entityIcon } from './icon';

const battery = (state, attributes) =>
  testEntity('sensor.a', state, { device_class: 'battery', ...attributes });
const range = { 90: 'mdi:battery', 10: 'mdi:battery-10', 50: 'mdi:battery-50' };
const sensorIcons = [domainIcons('sensor'), { battery: { default: 'mdi:battery-unknown', range } }];

test.each([
  ['50', 'mdi:battery-50'],
  ['89.9', 'mdi:battery-50'],
  ['100', 'mdi:battery'],
  ['5', 'mdi:battery-unknown'],
  ['unknown', 'mdi:battery-unknown'],
])('a battery at %s shows %s', (state, icon) => {
  expect(entityIcon(testContext({ resources: [sensorIcons] }), battery(state))).toBe(icon);
});

test("the card's icon beats the registry's, the attribute's and the integration's", () => {
  const contextWith = (icon) =>
    testContext({
      displays: [{ entityId: 'sensor.a', platform: 'acme', translationKey: 'cell', icon }],
      resources: [sensorIcons, [integrationIcons('acme'), { sensor: { cell: { default: 'mdi:fish' } } }]],
    });
  const entity = battery('50', { icon: 'mdi:dog' });
  expect(entityIcon(contextWith('mdi:cat'), entity, 'mdi:cow')).toBe('mdi:cow');
  expect(entityIcon(contextWith('mdi:cat'), entity)).toBe('mdi:cat');
  expect(entityIcon(contextWith(null), entity)).toBe('mdi:dog');
  expect(entityIcon(contextWith(null), battery('50'))).toBe('mdi:fish');
});

test("an icon of a custom set gives way to the domain's, which needs nothing fetched", () => {
  expect(entityIcon(testContext(), testEntity('light.a', 'on'), 'hue:bulb-spot')).toBe('mdi:lightbulb');
});

test.each(['none', 'mdi:none'])('the icon "%s" is a blank', (name) => {
  const chosen = entityIcon(testContext(), testEntity('light.lamp', 'on'), name);
  expect(icon(rect(0, 0, 24, 24), chosen, '#000000').name).toBe('blank');
});
