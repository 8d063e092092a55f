import { describe, expect, it } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { createCardContext } from '@/cards/registry/resolve-card';
import { testContext, testEntity } from '@/cards/testing';
import { areaRegistry, deviceRegistry, labelRegistry } from '@/snapshot/resources/registries';
import { templateRendering } from '@/snapshot/resources/template';

const TEMPLATE = '{{ lamps }}';
const entities = [
  testEntity('sensor.door_battery', '9', { friendly_name: 'Door', info: { kind: 'coin' } }),
  testEntity('sensor.lock_battery', '80', { friendly_name: 'Lock' }),
  testEntity('sensor.old_battery', '1', { friendly_name: 'Old' }),
  testEntity('light.desk', 'on', { friendly_name: 'Desk' }),
  testEntity('group.work', 'on', { friendly_name: 'Work', entity_id: ['light.desk'] }),
];
const home = {
  entities,
  displays: [
    { entityId: 'sensor.old_battery', hidden: true },
    { entityId: 'light.desk', areaId: 'office', labels: ['l1'], platform: 'hue', deviceId: 'd1' },
  ],
  resources: [
    [areaRegistry, [{ id: 'office', name: 'Study' }]],
    [deviceRegistry, [{ id: 'd1', name: 'Lamp', originalName: 'Hue Go' }]],
    [labelRegistry, [{ id: 'l1', name: 'Evening' }]],
    [templateRendering(TEMPLATE), { result: 'light.desk, sensor.lock_battery' }],
  ],
};
const auto = (config, contents = home) => shown({ type: 'custom:auto-entities', ...config }, contents);
const names = (config) => auto(config).texts.filter((text) => /^(Door|Lock|Old|Desk|Work)$/.test(text));
const batteries = { entity_id: '*_battery' };

describe('auto-entities', () => {
  it.each([
    [batteries, ['Door', 'Lock']],
    [{ name: '/^D/' }, ['Door', 'Desk']],
    [{ 'state 1': '> 5', 'state 2': '<= 9' }, ['Door']],
    [{ attributes: { 'info:kind': 'coin' } }, ['Door']],
    [{ attributes: { info: '$$*coin*' } }, ['Door']],
    [{ domain: 'light', last_changed: '< 1h ago' }, ['Desk']],
    [{ domain: 'light', last_changed: '> 10' }, []],
    [{ or: [{ domain: 'group' }, { state: '80' }], not: { name: 'Work' } }, ['Lock']],
    [{ group: 'group.work' }, ['Desk']],
    [{ area: 'Study', label: 'Evening', integration: 'hue' }, ['Desk']],
    [{ device: 'Lamp' }, ['Desk']],
    [{ device: 'Hue *' }, ['Desk']],
    [{ hidden_by: 'user' }, ['Old']],
    [{ state: ['> 5', '< 50'] }, ['Door']],
    [{ domain: 'light', state: '!on' }, ['Desk']],
    [{ entity_category: null }, ['Desk']],
    [{}, []],
  ])('includes by %j', (filter, expected) => {
    expect(names({ filter: { include: [filter] } })).toEqual(expected);
  });

  it('excludes, sorts, drops repeats and counts', () => {
    const filter = { include: [batteries, batteries, { domain: 'light' }], exclude: [{ state: 'on' }] };
    const sort = { method: 'state', numeric: true, reverse: true };
    expect(names({ filter, sort, unique: true })).toEqual(['Lock', 'Door']);
    expect(names({ filter, sort: { ...sort, first: 2, count: 1 } })).toEqual(['Door']);
  });

  it.each([
    [{ reverse: true }, ['Desk', 'Lock', 'Door']],
    [{ method: 'state', numeric: 'nan_first' }, ['Desk', 'Door', 'Lock']],
    [{ method: 'state', numeric: 'nan_last', reverse: true }, ['Lock', 'Door', 'Desk']],
    [{ method: 'state', numeric: 'off' }, ['Lock', 'Door', 'Desk']],
    [{ first: 1, count: 1 }, ['Lock']],
  ])('sorts by %j', (sort, expected) => {
    const rule = { type: 'section', label: 'Cells' };
    const include = [...(sort.first ? [rule] : []), batteries, { domain: 'light' }];
    expect(names({ filter: { include }, sort })).toEqual(expected);
  });

  it('keeps one entity for each value of an attribute, and all that lack it', () => {
    expect(names({ filter: { include: [batteries, batteries] }, unique: 'info:kind' })).toEqual([
      'Door',
      'Lock',
      'Lock',
    ]);
  });

  it("leaves a card's own list as it is", () => {
    expect(names({ filter: { include: [batteries] }, card: { entities: ['light.desk'] } })).toEqual(['Desk']);
  });

  it.each([
    [{ method: 'area', append: ' lamp' }, 'Study lamp'],
    [{ method: 'remove_area' }, 'Desk'],
    [{ type: ['area', { type: 'text', text: 'light' }] }, 'Study light'],
    [{ find: ['D', 'sk'], replace: [' d'], trim: true, capitalize: true }, 'De'],
  ])('renames by %j', (rename, name) => {
    expect(auto({ filter: { include: [{ domain: 'light', rename }] } }).texts[0]).toBe(name);
    expect(auto({ entities: ['light.desk'], rename }).texts[0]).toBe(name);
  });

  it('lists what the server makes of a template', () => {
    expect(names({ filter: { template: TEMPLATE } })).toEqual(['Desk', 'Lock']);
  });

  it('makes a card of each entity from the options', () => {
    const options = { type: 'button', name: 'Is this.entity_id' };
    const config = {
      card: { type: 'grid' },
      card_param: 'cards',
      filter: { include: [{ domain: 'light', options }] },
    };
    expect(auto(config).texts).toEqual(['Is light.desk']);
  });

  it('says so, hides or shows another card when nothing matches', () => {
    const filter = { include: [{ domain: 'fan' }] };
    expect(auto({ filter, card: { title: 'Fans' } }).texts).toEqual(['Fans', 'Nothing matches right now']);
    expect(auto({ filter, show_empty: false }).nodes).toEqual([]);
    expect(auto({ filter, else: { type: 'heading', heading: 'Calm' } }).texts).toEqual(['Calm']);
  });

  it('reads the catalogue only for a filter that needs it', () => {
    const context = testContext(home);
    const resolve = (filter) => createCardContext(context).card({ type: 'custom:auto-entities', filter });
    resolve({
      template: TEMPLATE,
      include: [{ entity_id: 'light.desk' }, { group: 'group.work' }],
      exclude: [batteries],
    });
    expect(context.home.readKeys).not.toContain('catalogue');
    resolve({ include: [batteries] });
    expect(context.home.readKeys).toContain('catalogue');
  });

  it('ends a pattern that would backtrack for ever', () => {
    const long = { entities: [testEntity('sensor.long', `${'a'.repeat(200)}!`)] };
    expect(auto({ filter: { include: [{ state: '/^(a+)+$/' }] }, show_empty: false }, long).nodes).toEqual(
      [],
    );
  });

  it.each([
    { name: '/^(?!D)/' },
    { unheard_of: 1 },
    { domain: 'light', rename: { find: '^D' } },
    { domain: 'light', sort: { method: 'area', section: true } },
    { state: { operator: '>', entity_id: 'sensor.door_battery' } },
    { domain: 'light', options: { eval_js: true } },
  ])('leaves %j to the server', (filter) =>
    expect(auto({ filter: { include: [filter] } }).drawn).toEqual(['placeholder']),
  );
});
