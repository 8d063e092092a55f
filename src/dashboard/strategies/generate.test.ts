import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { areaRegistry, deviceRegistry } from '@/snapshot/resources/registries';
import { generateDashboard, generateSection, generateView } from './generate';

const VIEWS =
  'area areas-overview climate home-area home-media-players home-other-devices home-overview light maintenance original-states security'.split(
    ' ',
  );
const DOMAINS = ['light', 'sensor', 'switch', 'cover', 'lock', 'scene', 'media_player'];

/** Every tenth entity is hidden. Each device has five entities, and every other device an area. */
function homeOf(size) {
  const ids = Array.from({ length: size }, (_, at) => `${DOMAINS[at % DOMAINS.length]}.e${at}`);
  const areas = Array.from({ length: size / 50 }, (_, at) => ({ id: `a${at}`, name: `Area ${at}` }));
  const devices = Array.from({ length: size / 5 }, (_, at) => ({
    id: `d${at}`,
    name: `Device ${at}`,
    areaId: at % 2 ? undefined : areas[(at / 2) % areas.length].id,
  }));
  const context = testContext({
    entities: ids.map((id) => testEntity(id, 'on')),
    resources: [
      [areaRegistry, areas],
      [deviceRegistry, devices],
    ],
  });
  const displays = new Map(
    ids.map((id, at) => [id, { deviceId: `d${Math.floor(at / 5)}`, hidden: at % 10 === 0 }]),
  );
  const counter = { lookups: 0 };
  context.home.display = (id) => ((counter.lookups += 1), displays.get(id));
  return { context, counter, hidden: ids.filter((id) => displays.get(id).hidden), areas };
}

test.each(VIEWS)('%s lists no hidden entity, and its work grows with the home and no faster', (type) => {
  const [small, large] = [500, 5000].map((size) => {
    const { context, counter, hidden } = homeOf(size);
    const named = new Set(JSON.stringify(generateView({ type, area: 'a0' }, context)).split('"'));
    expect(hidden.filter((id) => named.has(id))).toEqual([]);
    return counter.lookups;
  });
  expect(large).toBeLessThan(11 * small);
});

test('the cards of all areas sort the entities once between them', () => {
  const { context, counter, areas } = homeOf(5000);
  const cards = createCardContext(context);
  for (const { id } of areas) {
    const card = cards.card({
      type: 'area',
      area: id,
      display_type: 'compact',
      features: [{ type: 'area-controls' }],
    });
    expect(nodesOf(drawCard(card), 'tap').length).toBeGreaterThan(0);
  }
  expect(counter.lookups).toBeLessThan(10 * 5000);
});

test.each(['home', 'areas'])('the views of %s are listed without reading an entity', (type) => {
  const { context, counter } = homeOf(500);
  expect(generateDashboard({ type }, context).views).toContainEqual(
    expect.objectContaining({ path: 'areas-a9' }),
  );
  expect(counter.lookups).toBe(0);
  expect(context.home.readKeys).not.toContain('catalogue');
});

test('any options give a config, whether or not anything has been fetched', () => {
  const keys = fc.constantFrom(
    ...'area areas areas_display areas_options floors_display groups_options shortcuts alert_entities favorite_entities target entity_types limit heading device_id options'.split(
      ' ',
    ),
  );
  fc.assert(
    fc.property(fc.dictionary(keys, fc.jsonValue({ maxDepth: 3 })), fc.boolean(), (options, isFetched) => {
      const context = isFetched ? homeOf(50).context : testContext();
      for (const type of ['home', 'areas']) {
        expect(generateDashboard({ ...options, type }, context).views.length).toBeGreaterThan(0);
      }
      for (const type of VIEWS) {
        const view = generateView({ ...options, type }, context);
        expect(view.sections ?? view.cards).toBeInstanceOf(Array);
      }
      for (const type of ['common-controls', 'device', 'entities']) {
        expect(generateSection({ ...options, type }, context).cards.length).toBeGreaterThan(0);
      }
    }),
    { seed: 7, numRuns: 60 },
  );
});
