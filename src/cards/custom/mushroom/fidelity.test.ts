import { expect, test } from 'vitest';
import { servicesOf, shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';

const card = (kind, entity, config = {}) =>
  shown({ type: `custom:mushroom-${kind}-card`, entity: entity.entityId, ...config }, { entities: [entity] });

test.each([
  ['lock.door', 'locked', true],
  ['timer.egg', 'idle', true],
  ['alarm_control_panel.house', 'disarmed', true],
  ['cover.blind', 'closing', false],
  ['vacuum.robot', 'docked', false],
  ['scene.night', 'unknown', true],
])('%s, while %s, has its colour: %s', (entityId, state, isColored) => {
  const entity = testEntity(entityId, state);
  const options = { entity: entityId, icon_color: '255, 0, 0' };
  const drawings = [
    card('entity', entity, options),
    card('chips', entity, { chips: [{ type: 'entity', ...options }] }),
  ];
  expect(drawings.map(({ nodes }) => nodesOf(nodes, 'icon')[0].color === '#ff0000')).toEqual([
    isColored,
    isColored,
  ]);
});

test.each([
  ['locked', ['unlock']],
  ['unlocked', ['lock', 'open']],
  ['jammed', []],
  ['locking', []],
])('a lock that is %s offers %j', (state, services) => {
  expect(servicesOf(card('lock', testEntity('lock.door', state, { supported_features: 1 })))).toEqual(
    services,
  );
});

test.each([
  ['script.water', { icon: 'mdi:water' }, []],
  ['script.water', { icon: 'mdi:water', icon_tap_action: { action: 'toggle' } }, ['turn_on']],
  ['switch.pump', { icon: 'mdi:water' }, ['turn_on']],
  ['switch.pump', {}, []],
])('a template card of %s with %j calls %j', (entityId, config, services) => {
  expect(servicesOf(card('template', testEntity(entityId, 'off'), { primary: 'A', ...config }))).toEqual(
    services,
  );
});

test('a card without icon and words is no taller than its control needs', () => {
  const light = testEntity('light.desk', 'on', { brightness: 128, supported_color_modes: ['brightness'] });
  const bare = { icon_type: 'none', primary_info: 'none', secondary_info: 'none' };
  const drawing = card('light', light, { ...bare, show_brightness_control: true });
  expect(drawing.nodes[0].height).toBe(66);
  expect(servicesOf(drawing)).toContain('turn_on');
});

test.each([
  ['on', true],
  ['off', false],
])('the slider of a light that is %s has its colour: %s', (state, isColored) => {
  const light = testEntity('light.desk', state, { supported_color_modes: ['brightness'] });
  const options = { icon_type: 'none', icon_color: '255, 0, 0', show_brightness_control: true };
  const boxes = nodesOf(card('light', light, options).nodes, 'box');
  expect(boxes.some(({ fill }) => fill?.startsWith('#ff0000'))).toBe(isColored);
});
