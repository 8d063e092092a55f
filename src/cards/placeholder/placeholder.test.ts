import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shown } from '../adapters/testing';
import { drawCard, nodesOf, testContext, testEntity } from '../testing';
import { placeholderCard } from './placeholder';

const entities = [testEntity('sensor.pool', '24', { friendly_name: 'Pool', unit_of_measurement: '°C' })];

describe('placeholder', () => {
  it('shows the one entity of a card, and opens it on the server', () => {
    expect(shown({ type: 'custom:pool-card', entities: ['sensor.pool'] }, { entities })).toMatchObject({
      drawn: ['placeholder'],
      texts: ['Pool', '24 °C'],
      taps: [{ kind: 'open', entityId: 'sensor.pool' }],
    });
  });

  it('shows a title, or the kind where the title is a template', () => {
    expect(shown({ type: 'custom:pool-card', title: 'Swim' }).texts).toEqual(['Swim', 'Opens on the server']);
    expect(shown({ type: 'custom:pool-card', title: '{{ x }}' }).texts[0]).toBe('Pool');
  });

  it('keeps more room for a picture, within a limit', () => {
    const heightOf = (config) => placeholderCard(config, testContext()).height(300);
    const configs = [{ type: 'custom:x' }, { type: 'custom:radar' }, { type: 'custom:x', height: '900px' }];
    expect(configs.map(heightOf)).toEqual([56, 120, 184]);
  });

  it('stays inside a slot of any size', () => {
    const card = placeholderCard({ type: 'custom:x', entity: 'sensor.pool' }, testContext({ entities }));
    const side = fc.integer({ min: 26, max: 400 });
    function fits(width, height) {
      const nodes = drawCard(card, width, height);
      const marks = [...nodesOf(nodes, 'text'), ...nodesOf(nodes, 'icon')];
      const isInside = (at) =>
        at.x >= 0 && at.y >= 0 && at.x + at.width <= width && at.y + at.height <= height;
      return marks.length > 0 && marks.every(isInside);
    }
    fc.assert(fc.property(side, side, fits), { seed: 1, numRuns: 300 });
  });
});
