import { expect, test } from 'vitest';
import type { Deferral } from '@/cards/registry/resolve-card';
import { testEntity } from '@/cards/testing';
import { measuring, type Measures } from './measures';
import { laidOut, nameOf, tile, tiles } from './testing';

const view = { cards: [...tiles('ABC'), { type: 'vertical-stack', cards: tiles('DE') }] };
const areas = (placed: ReturnType<typeof laidOut>) =>
  placed.map(({ x, y, width, height }) => [x, y, width, height]);

function storedMeasures(config: Record<string, unknown>): Measures {
  const first = measuring();
  laidOut(config, { defer: first.defer });
  return JSON.parse(JSON.stringify(first.measures));
}

test('measured cards get the same places, and only one that is drawn is resolved', () => {
  const again = measuring(storedMeasures(view));
  const resolved: unknown[] = [];
  const defer: Deferral = (config, resolve) =>
    again.defer(config, () => (resolved.push(config.name), resolve()));
  const placed = laidOut(view, { defer });
  expect(areas(placed)).toEqual(areas(laidOut(view)));
  expect(placed.slice(3, 4).map(nameOf)).toEqual(['D']);
  expect(resolved.filter(Boolean)).toEqual(['D']);
  expect(again).toMatchObject({ hasGrown: false, isOutdated: false });
});

test('a drawn card that has changed its size outdates the layout', () => {
  const measures = storedMeasures(view);
  Object.values(measures).forEach((measure) => (measure.heights[364] = 99));
  const again = measuring(measures);
  laidOut(view, { defer: again.defer }).slice(0, 1).forEach(nameOf);
  expect(again.isOutdated).toBe(true);
});

test('conditions are judged anew on every page', () => {
  const conditional = { cards: [tile('A', { visibility: [{ condition: 'state', state: 'on' }] })] };
  const { defer } = measuring(storedMeasures(conditional));
  expect(laidOut(conditional, { defer, home: { entities: [testEntity('light.lamp', 'off')] } })).toEqual([]);
});
