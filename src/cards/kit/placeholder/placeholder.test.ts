import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { placeholderCard } from './placeholder';

const entities = [
  testEntity('sensor.pool', '24', { friendly_name: 'Pool', unit_of_measurement: '°C' }),
  testEntity('sensor.ph', '7.2', { friendly_name: 'pH' }),
];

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

  it('lists the states of several entities under their own names', () => {
    const series = [
      { entity: 'sensor.pool', name: 'Doubled' },
      { entity: 'sensor.ph' },
      { entity: 'sensor.ph' },
    ];
    const { texts } = shown({ type: 'custom:pool-chart', series }, { entities });
    expect(texts).toEqual(['Pool chart', 'Opens on the server', 'Pool', '24 °C', 'pH', '7.2']);
  });

  it.each([
    [{ template: ['base', 'pool_pump'] }, ['Pool pump', 'Opens on the server']],
    [{ template: 'gone', variables: { entity: 'sensor.ph' } }, ['pH', '7.2']],
  ])('tells a card made with %j from its siblings', (config, texts) => {
    expect(shown({ type: 'custom:button-card', ...config }, { entities }).texts).toEqual(texts);
  });

  it('lists the entities that a card names by their roles', () => {
    const config = { type: 'custom:spa-card', header_title: 'Tub', heat_entity: 'sensor.pool' };
    expect(shown(config, { entities }).texts).toEqual(['Tub', 'Opens on the server']);
    expect(shown({ ...config, acid_entity: 'sensor.ph' }, { entities }).texts.slice(2)).toEqual([
      'Pool',
      '24 °C',
      'pH',
      '7.2',
    ]);
  });

  it('names a web page by its host alone', () => {
    expect(shown({ type: 'iframe', url: 'https://me:secret@www.example.org:8443/a?key=1' }).texts[0]).toBe(
      'example.org',
    );
  });

  it('keeps more room for a picture, within a limit', () => {
    const heightOf = (config) => placeholderCard(config, testContext()).height(300);
    const configs = [{ type: 'custom:x' }, { type: 'custom:radar' }, { type: 'custom:x', height: '900px' }];
    expect(configs.map(heightOf)).toEqual([56, 120, 184]);
  });

  it.each([1, 2])('stays inside a slot of any size, with %i entities', (count) => {
    const ids = entities.slice(0, count).map(({ entityId }) => entityId);
    const card = placeholderCard({ type: 'custom:x', entities: ids }, testContext({ entities }));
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
