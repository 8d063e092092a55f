import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rowTypes } from '@/cards/registry';
import { createCardContext } from '@/cards/registry/resolve-card';
import { usualRowType } from '@/cards/rows/kinds';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { templateRendering } from '@/snapshot/resources/template';
import { entitiesCard } from './entities';

const entities = [
  testEntity('light.desk', 'on', { brightness: 128, supported_color_modes: ['brightness'] }),
  testEntity('switch.pump', 'off'),
  testEntity('switch.gone', 'unavailable'),
  testEntity('sensor.power', '1520', { unit_of_measurement: 'W', runtime: 3700 }),
  testEntity('lock.door', 'locked'),
  testEntity('script.water', 'off'),
  testEntity('cover.blind', 'open', { supported_features: 15, current_position: 40 }),
  testEntity('input_number.level', '5', { min: 0, max: 10, step: 1, mode: 'slider' }),
  testEntity('number.limit', '5', { min: 0, max: 1000, step: 1, mode: 'box' }),
  testEntity('select.mode', 'a', { options: ['a', 'b', 'c'] }),
  testEntity('media_player.radio', 'playing', { supported_features: 21437, volume_level: 0.4 }),
  testEntity('climate.hall', 'heat', { temperature: 21, current_temperature: 19 }),
  testEntity('group.all', 'on', { entity_id: ['light.desk', 'switch.pump'] }),
];
const card = (rows: unknown[], options = {}, resources = []) =>
  entitiesCard({ entities: rows, ...options }, createCardContext(testContext({ entities, resources })));
const draw = (...given: Parameters<typeof card>) => drawCard(card(...given), 364);
const texts = (...rows: unknown[]) => textsOf(draw(rows));
const tapOf = (nodes, label: string) => nodesOf(nodes, 'tap').find((area) => area.label === label)?.tap;

describe('entities', () => {
  test('the header toggle switches the rows that can be, and expects those that change', () => {
    const nodes = draw(['light.desk', 'switch.pump', 'switch.gone', 'lock.door'], { title: 'Shed' });
    expect(tapOf(nodes, 'Turn off all of Shed')).toMatchObject({
      service: 'turn_off',
      target: { entity_id: ['light.desk', 'switch.pump'] },
      expect: [{ entityId: 'light.desk', state: 'off' }],
    });
    expect(
      tapOf(draw(['light.desk', 'lock.door'], { title: 'Shed' }), 'Turn off all of Shed'),
    ).toBeUndefined();
  });

  test('selectors line up beside names that fit in two lines', () => {
    const names = ['Heated seat left', 'Heated seat rear centre'];
    const nodes = draw(names.map((name) => ({ entity: 'select.mode', name })));
    const firsts = nodesOf(nodes, 'tap').filter(({ label }) => / to a$/i.test(label));
    expect(firsts.map(({ x, y }) => [x, y - firsts[0].y])).toEqual([
      [firsts[0].x, 0],
      [firsts[0].x, 48],
    ]);
  });

  test('a value without room beside its name is the second line of a row that fits a widget of two cells', () => {
    const narrow = card([{ entity: 'sensor.power', name: 'Heat pump' }]);
    const [name, value] = nodesOf(drawCard(narrow, 144), 'text');
    expect(value.y).toBeCloseTo(name.y + name.height);
    expect(value.y + value.height - name.y).toBeLessThan(48);
  });

  test.each(['section', 'divider'])(
    'a page that ends at a %s keeps its line, so the next starts with content',
    (type) => {
      const rows = ['sensor.power', { type, label: 'More' }, 'sensor.power'];
      const line = nodesOf(draw(rows), 'box').find(({ height }) => height === 1);
      expect(card(rows).breaks(364)).toEqual([line.y + 1]);
    },
  );

  test("a row's confirmation guards its button", () => {
    const nodes = draw([{ entity: 'script.water', confirmation: { text: 'Sure?' } }]);
    expect(tapOf(nodes, 'Run water')).toMatchObject({ service: 'turn_on', confirm: { text: 'Sure?' } });
  });

  test('a bad row fails alone', () => {
    expect(
      texts({ type: 'attribute', entity: 'sensor.power' }, 'sensor.nowhere', null, 'sensor.power'),
    ).toEqual(['Check “attribute”', 'Entity not found: sensor.nowhere', 'power', '1,520 W']);
  });

  test('a card can be a row, and an unknown one shows its entity without its scripts', () => {
    const unknown = { type: 'custom:unheard-of-row', entity: 'sensor.power', name: '[[[ return 1 ]]]' };
    expect(texts({ type: 'markdown', content: 'Hi' }, unknown)).toEqual(['Hi', 'power', '1,520 W']);
  });

  test('every domain has a row', () => {
    const ids = [...entities.map(({ entityId }) => entityId), 'water_heater.tank', 'zone.home'];
    expect(rowTypes()).toEqual(expect.arrayContaining(ids.map(usualRowType)));
  });

  test('multiple-entity-row formats, names and hides its values', () => {
    const row = {
      type: 'custom:multiple-entity-row',
      entity: 'sensor.power',
      format: 'kilo',
      unit: 'kW',
      state_header: 'Now',
      secondary_info: { attribute: 'runtime', name: 'Up', format: 'duration' },
      entities: [
        { entity: 'light.desk', attribute: 'brightness', format: 'brightness', name: false },
        { entity: 'switch.gone', hide_unavailable: true },
        { hide_if: { above: 1000 }, default: 'high' },
      ],
    };
    expect(texts(row)).toEqual(['power', 'Up 1:01:40', '50%', 'high', 'Now', '1.52 kW']);
  });

  test('template-entity-row shows results, and waits for its condition', () => {
    const row = {
      type: 'custom:template-entity-row',
      name: 'Sum',
      state: '{{ 1 + 1 }}',
      condition: '{{ true }}',
    };
    const results = [
      [templateRendering(row.state), { result: 2 }],
      [templateRendering(row.condition), { result: true }],
    ];
    expect(card([row])).toBeNull();
    expect(textsOf(draw([row], {}, results))).toEqual(['Sum', '2']);
  });

  test('slider-entity-row keeps within its own limits', () => {
    const nodes = draw([{ type: 'custom:slider-entity-row', entity: 'cover.blind', min: 20, max: 80 }]);
    const positions = nodesOf(nodes, 'tap').flatMap(({ tap }) => tap.data?.position ?? []);
    expect([Math.min(...positions), Math.max(...positions)]).toEqual([20, 80]);
  });

  test("fold-entity-row shows a group's members only when it is open", () => {
    const fold = { type: 'custom:fold-entity-row', head: 'group.all' };
    expect(texts(fold)).toEqual(['all']);
    expect(texts({ ...fold, open: true })).toEqual(['all', 'desk', 'pump']);
  });

  test('paper-buttons-row toggles its entities and runs its actions', () => {
    const own = { name: 'Go', tap_action: { action: 'call-service', service: 'script.water' } };
    const nodes = draw([{ type: 'custom:paper-buttons-row', buttons: ['switch.pump', own] }]);
    expect(tapOf(nodes, 'Turn on pump')).toMatchObject({ domain: 'switch', service: 'turn_on' });
    expect(tapOf(nodes, 'Run Go')).toMatchObject({ domain: 'script', service: 'water' });
  });

  test('at any width tap areas nest or keep clear of each other, and no break cuts one', () => {
    const entity = fc.constantFrom(...entities.map(({ entityId }) => entityId));
    const type = fc.constantFrom(undefined, undefined, ...rowTypes());
    const name = fc.constantFrom(undefined, 'A name that is far too long for any row to hold');
    const others = fc.array(
      fc.record({ entity, toggle: fc.boolean(), tap_action: fc.constant({ action: 'toggle' }) }),
      { maxLength: 3 },
    );
    const row = fc.record({ entity, type, name, toggle: fc.boolean(), open: fc.boolean(), entities: others });
    const overlap = (one, other, start, size) =>
      Math.min(one[start] + one[size], other[start] + other[size]) - Math.max(one[start], other[start]);
    fc.assert(
      fc.property(fc.array(row, { maxLength: 4 }), fc.integer({ min: 160, max: 500 }), (rows, width) => {
        const resolved = card(rows, { title: 'Title', show_header_toggle: true });
        const nodes = drawCard(resolved, width);
        const areas = nodesOf(nodes, 'tap');
        areas.forEach((area, at) => {
          expect(area.x >= 0 && area.x + area.width <= width && area.width > 0).toBe(true);
          expect(
            resolved.breaks(width).filter((y) => y > area.y + 0.1 && y < area.y + area.height - 0.1),
          ).toEqual([]);
          for (const earlier of areas.slice(0, at)) {
            const [across, down] = [
              overlap(area, earlier, 'x', 'width'),
              overlap(area, earlier, 'y', 'height'),
            ];
            const isInside = across > area.width - 0.1 && down > area.height - 0.1;
            expect(across < 0.1 || down < 0.1 || isInside, `${area.label} on ${earlier.label}`).toBe(true);
          }
        });
      }),
      { seed: 11, numRuns: 300 },
    );
  });
});
