import { describe, expect, test } from 'vitest';
import { nodesOf, testEntity } from '@/cards/testing';
import { shown } from './testing';

const stops = [{ line: '4', in: 7 }, { line: '12' }];
const entities = [
  testEntity('sensor.door_battery', '9', { friendly_name: 'Door', volts: 2.8 }),
  testEntity('sensor.tag_battery', '80', { friendly_name: 'Tag' }),
  testEntity('sensor.bus', 'ok', { stops, stop_name: 'Park' }),
];
const card = (type, config) => shown({ type: `custom:${type}`, ...config }, { entities });

describe('flex-table-card', () => {
  const level = { data: 'state', suffix: '%' };
  const table = (config) =>
    card('flex-table-card', {
      entities: { include: 'sensor.*_battery' },
      columns: [{ data: 'name' }, level],
      ...config,
    });

  test('a duration that is no number is not zero, and a footer is left to the server', () => {
    expect(table({ columns: [{ data: 'name', fmt: 'duration' }] }).texts).toEqual(['—', '—']);
    expect(table({ display_footer: true }).drawn).toEqual(['placeholder']);
  });

  test('sorts numbers as numbers, excludes and limits', () => {
    expect(table({ sort_by: 'state-' }).texts).toEqual(['Tag', '80%', 'Door', '9%']);
    expect(table({ sort_by: 'state', max_rows: 1 }).texts).toEqual(['Door', '9%']);
    expect(table({ entities: { include: 'sensor.*', exclude: ['*bus', '*door*'] } }).texts).toEqual([
      'Tag',
      '80%',
    ]);
  });

  test('gives a row to each item of a list, and drops incomplete ones when strict', () => {
    const bus = {
      entities: ['sensor.bus'],
      columns: [{ name: 'Line', data: 'stops.line' }, { data: 'stops.in' }],
    };
    expect(table(bus).texts).toEqual(['Line', '4', '7', '12', '—']);
    expect(table({ ...bus, strict: true }).texts).toEqual(['Line', '4', '7']);
  });

  test('is a placeholder where a script shows or sorts, and not where it is hidden', () => {
    const columns = (hidden) => [{ data: 'name' }, { data: 'state', modify: 'x * 2', hidden }];
    expect(table({ columns: columns(false) }).drawn).toEqual(['placeholder']);
    expect(table({ columns: columns(true), sort_by: 'state' }).drawn).toEqual(['placeholder']);
    expect(table({ columns: columns(true) }).texts).toEqual(['Door', 'Tag']);
  });

  test('keeps a long column within the card', () => {
    const { nodes } = table({ columns: [{ data: 'name', prefix: 'long '.repeat(40) }, level] });
    const cells = nodesOf(nodes, 'text');
    expect(Math.max(...cells.map(({ x, width }) => x + width))).toBeLessThan(364);
    expect(cells.map(({ text }) => text)).toContain('80%');
  });
});

test('entity-attributes-card lists the attributes that its keys match', () => {
  const filter = {
    include: [{ key: 'sensor.door_battery.volts', name: 'Cell', unit: 'V' }, 'sensor.*.stop*'],
    exclude: ['sensor.bus.stops'],
  };
  expect(card('entity-attributes-card', { filter }).texts).toEqual(['Cell', '2.8 V', 'stop name', 'Park']);
});
