import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawCard, nodesOf, tapAt, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { tileCard } from './tile';

const entities = [
  testEntity('light.kitchen', 'on', { friendly_name: 'Kitchen', brightness: 128 }),
  testEntity('light.porch', 'unavailable', { friendly_name: 'Porch' }),
  testEntity('sensor.garden', '9.5', { friendly_name: 'Garden', unit_of_measurement: '°C' }),
];
const draw = (config, overrides, pending) =>
  drawCard(tileCard({ entity: 'light.kitchen', ...config }, testContext({ entities, pending }, overrides)));
const effect = (area) => area && (area.tap.service ?? area.tap.kind);
const onIconAndName = (nodes) => [effect(tapAt(nodes, 28, 28)), effect(tapAt(nodes, 120, 28))];

test.each([
  [{}, ['turn_off', 'turn_off']],
  [{ icon_tap_action: { action: 'toggle' } }, ['turn_off', 'turn_off']],
  [{ tap_action: { action: 'more-info' } }, ['turn_off', 'open']],
  [{ tap_action: { action: 'none' } }, ['turn_off', undefined]],
  [{ icon_tap_action: { action: 'none' } }, ['open', 'open']],
  [{ icon_tap_action: { action: 'navigate', navigation_path: '/a' } }, ['navigate', 'open']],
  [{ icon_tap_action: { action: 'none' }, tap_action: { action: 'toggle' } }, ['turn_off', 'turn_off']],
  [{ entity: 'sensor.garden' }, ['open', 'open']],
  [{ entity: 'light.porch' }, ['open', 'open']],
])('with %j, the icon and the name do %j', (config, effects) => {
  expect(onIconAndName(draw(config))).toEqual(effects);
});

test('a widget can leave the action to the icon', () => {
  expect(onIconAndName(draw({}, { iconOnly: true }))).toEqual(['turn_off', 'open']);
});

test('a tap among the features does not switch the light', () => {
  const nodes = draw({ features: [{ type: 'unheard-of' }] });
  expect([effect(tapAt(nodes, 120, 28)), effect(tapAt(nodes, 120, 80))]).toEqual(['turn_off', 'open']);
});

test("a screen reader hears a control's effect, or else the name and state", () => {
  const labels = (config) => nodesOf(draw(config), 'tap').map((area) => area.label);
  expect(labels({})).toEqual(['Turn off Kitchen']);
  expect(labels({ entity: 'sensor.garden', hide_state: true })).toEqual(['Garden, 9.5 °C']);
});

test('a pending tile says the same, with a ring around its icon', () => {
  const rings = (nodes) => nodesOf(nodes, 'box').filter((box) => box.border === '#ffc107');
  const pending = draw({}, {}, ['light.kitchen']);
  expect(textsOf(pending)).toEqual(['Kitchen', '50%']);
  expect([rings(pending).length, rings(draw({})).length]).toEqual([1, 0]);
});

test('a tile asks for its words and icons before its entity is known, and for no registry', () => {
  const context = testContext();
  tileCard({ entity: 'light.kitchen' }, context);
  expect([...context.home.readKeys]).toEqual([
    'translations/entity_component/light',
    'icons/entity_component/light',
  ]);
});

test('a tile without an entity is refused', () => {
  expect(() => tileCard({}, testContext())).toThrow();
});

test('whatever its options and size, a tile stays in its box and its tap areas nest or keep apart', () => {
  const configs = fc.record({
    name: fc.string({ maxLength: 60 }),
    vertical: fc.boolean(),
    hide_state: fc.boolean(),
    features: fc.array(fc.constant({}), { maxLength: 4 }),
    features_position: fc.constantFrom('inline', 'bottom'),
  });
  const holds = (outer, inner) =>
    inner.x >= outer.x - 0.01 &&
    inner.y >= outer.y - 0.01 &&
    inner.x + inner.width <= outer.x + outer.width + 0.01 &&
    inner.y + inner.height <= outer.y + outer.height + 0.01;
  const ends = (one, other) => one.x + one.width <= other.x + 0.01 || one.y + one.height <= other.y + 0.01;
  const apart = (one, other) => ends(one, other) || ends(other, one);
  fc.assert(
    fc.property(
      configs,
      fc.integer({ min: 60, max: 600 }),
      fc.boolean(),
      fc.boolean(),
      (config, width, onGrid, iconOnly) => {
        const card = tileCard(
          { entity: 'light.kitchen', ...config },
          testContext({ entities }, { iconOnly }),
        );
        const height = onGrid ? card.grid.rows * 64 - 8 : card.height(width);
        const nodes = drawCard(card, width, height);
        for (const node of nodes) expect(holds({ x: 0, y: 0, width, height }, node)).toBe(true);
        const areas = nodesOf(nodes, 'tap');
        areas.forEach((later, at) => {
          for (const earlier of areas.slice(0, at))
            expect(holds(earlier, later) || apart(earlier, later)).toBe(true);
        });
      },
    ),
    { seed: 1 },
  );
});
