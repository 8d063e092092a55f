import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { entityHistory } from '@/snapshot/resources/history';
import { lastHours } from '@/time';
import { mapCard } from './map';
import { fitViewport } from './projection';

const located = (entityId, name, latitude, longitude, more = {}) =>
  testEntity(entityId, 'not_home', { friendly_name: name, latitude, longitude, ...more });
const entities = [
  located('person.one', 'First Person', 52, 5, { source: 'device_tracker.phone' }),
  located('device_tracker.phone', 'Phone', 52, 5, { battery: 40 }),
  located('device_tracker.car', 'Car', 52.02, 5.05),
  located('device_tracker.lost', 'Lost', 0, 0),
  located('geo_location.fire', 'Fire', 52.04, 4.95, { source: 'feed' }),
  located('zone.home', 'Home', 51.9, 5, { radius: 100 }),
  testEntity('device_tracker.router', 'home', { friendly_name: 'Laptop' }),
];
const draw = (config, resources = []) =>
  drawCard(mapCard(config, testContext({ entities, resources })), 380, 248);
const spoken = (config) =>
  nodesOf(draw(config), 'tap')
    .slice(1)
    .map(({ tap }) => tap.entityId);

test('dots on one spot stand side by side under one label', () => {
  const config = { entities: ['person.one', 'device_tracker.phone'] };
  expect(textsOf(draw(config))).toEqual(['FP', 'P', 'First Person, Phone', '200 m']);
  expect(spoken(config)).toEqual(config.entities);
});

test('zones are in view only with fit_zones, and entities only with focus', () => {
  const list = ['person.one', 'zone.home'];
  expect(textsOf(draw({ entities: list }))).not.toContain('Home');
  expect(textsOf(draw({ entities: list, fit_zones: true }))).toContain('Home');
  expect(spoken({ entities: ['person.one', { entity: 'device_tracker.car', focus: false }] })).toEqual([
    'person.one',
  ]);
});

test('show_all leaves out a person’s tracker and those without a fix', () => {
  expect(spoken({ show_all: true })).toEqual(['person.one', 'device_tracker.car', 'geo_location.fire']);
});

test('sources and conditions choose entities', () => {
  expect(spoken({ geo_location_sources: ['feed'] })).toEqual(['geo_location.fire']);
  const conditions = [{ condition: 'state', state: 'home' }];
  expect(spoken({ entities: ['person.one', 'device_tracker.router'], conditions })).toEqual([
    'device_tracker.router',
  ]);
  expect(textsOf(draw({ entities: ['device_tracker.lost'] }))).toEqual(['No location known']);
});

test('a dot that covers a zone takes its name only from inside it', () => {
  const labelOf = (entity) => textsOf(draw({ entities: [entity, 'zone.home'], default_zoom: 5 }))[1];
  expect([labelOf('device_tracker.router'), labelOf('device_tracker.car')]).toEqual(['Laptop · Home', 'Car']);
});

test('a label can show an attribute', () => {
  const entry = { entity: 'device_tracker.phone', label_mode: 'attribute', attribute: 'battery', unit: '%' };
  expect(textsOf(draw({ entities: [entry] }))).toContain('Phone · 40%');
});

test('a trail runs through the recorded places to the dot', () => {
  const history = entityHistory('person.one', lastHours(TEST_NOW, 2), ['latitude', 'longitude']);
  const attributes = { latitude: [52.01, null, 52], longitude: [5.02, null, 5.02] };
  const nodes = draw({ entities: ['person.one'], hours_to_show: 2 }, [[history, { attributes }]]);
  const legs = nodesOf(nodes, 'vector').flatMap(({ paths }) => paths.filter(({ cap }) => cap));
  const [[x0, y0, x1, y1], [, , x2, y2]] = legs.map(({ d }) => d.match(/[\d.]+/g).map(Number));
  const dot = nodesOf(nodes, 'tap')[1];
  expect([x1 === x0, y1 > y0, x2 < x1]).toEqual([true, true, true]);
  expect(x2 + 1).toBeCloseTo(dot.x + dot.width / 2, 0);
  expect(y2 + 1).toBeCloseTo(dot.y + dot.height / 2, 0);
});

test('places on both sides of the date line are neighbours', () => {
  const places = [
    { latitude: -17, longitude: 179.99 },
    { latitude: -17, longitude: -179.99 },
  ];
  expect(fitViewport(places, { width: 380, height: 248 }, 14, 30).zoom).toBe(14);
});

test('any places are in view, over tiles that exist', () => {
  const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true });
  const places = fc.array(fc.record({ latitude: degrees(90), longitude: degrees(180) }), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.property(places, fc.integer({ min: -3, max: 30 }), (all, mostZoom) => {
    const { project, tiles, zoom } = fitViewport(all, { width: 380, height: 300 }, mostZoom, 20);
    const isInView = ({ x, y }) => x >= 19 && x <= 361 && y >= 19 && y <= 281;
    const exists = ({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) < 2 ** zoom;
    return all.map(project).every(isInView) && tiles.every(exists) && tiles.length <= 9;
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a person without coordinates stands in the first of their zones that is not passive', () => {
  const more = [
    located('zone.town', 'Town', 10, 10, { passive: true }),
    located('zone.work', 'Work', 52.02, 5.05),
    testEntity('person.two', 'Work', { friendly_name: 'Two', in_zones: ['zone.town', 'zone.work'] }),
  ];
  const card = mapCard(
    { entities: ['person.two', 'device_tracker.car'] },
    testContext({ entities: [...entities, ...more] }),
  );
  expect(textsOf(drawCard(card, 380, 248))).toContain('Two, Car');
});
