import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { filled } from '@/cards/custom/shared/card-templates';
import { testEntity } from '@/cards/testing';
import { shown } from './testing';

const entities = [
  testEntity('sensor.attic_heat', '21', { friendly_name: 'Attic', unit_of_measurement: '°C' }),
];
const tile = { type: 'tile', entity: 'sensor.attic_heat' };
const use = (template, variables, kind = 'decluttering') =>
  shown(
    { type: `custom:${kind}-card`, template: 'own', variables },
    { entities },
    { [`${kind}_templates`]: { own: template } },
  );

describe('template cards', () => {
  it('fills variables before defaults, and leaves out a name that has none', () => {
    const card = { type: 'tile', entity: 'sensor.[[room]]_[[kind]]', name: '[[name]]' };
    const template = { default: [{ room: 'hall' }, { kind: 'heat' }], card };
    expect(use(template, [{ room: 'attic' }]).texts).toEqual(['Attic', '21 °C']);
    expect(use(template, { room: 'attic', name: 'Up in [[kind]]' }).texts[0]).toBe('Up in heat');
    expect(use(template, { room: 'attic' }, 'streamline').texts).toEqual(['Attic', '21 °C']);
  });

  it('reads only the first key of an item, where streamline-card reads them all and in any order', () => {
    const template = { default: [{ name: 'Usual' }], card: { ...tile, name: '[[name]]' } };
    const variables = [{ floor: 'Top', name: 'Own' }];
    expect(use(template, variables).texts[0]).toBe('Usual');
    expect(use(template, variables, 'streamline').texts[0]).toBe('Own');
    const chained = { default: { floor: 'Top' }, card: template.card };
    expect(use(chained, { name: '[[floor]] [[name]]' }, 'streamline').texts[0]).toBe('Top [[name]]');
  });

  it('reads a text as a part of JSON', () => {
    expect(use({ card: { ...tile, name: '[[name]]' } }, [{ name: '12\\" fan' }]).texts[0]).toBe('12" fan');
  });

  it('puts any value in whole', () => {
    const plain = fc.jsonValue().filter((value) => !JSON.stringify(value).includes('[['));
    const keeps = (value) => expect(filled({ a: '[[v]]' }, [['v', value]], () => {})).toEqual({ a: value });
    fc.assert(
      fc.property(plain, (value) => void keeps(value)),
      { seed: 1 },
    );
  });

  it('ends a template that multiplies itself with one error', () => {
    const cards = Array(9).fill({ type: 'custom:decluttering-card', template: 'own' });
    expect(use({ card: { type: 'vertical-stack', cards } }).drawn).toEqual(['error']);
  });

  it('ends variables that multiply one another', () => {
    const variables = Array.from({ length: 60 }, (_, at) => ({ [`v${at}`]: `[[v${at + 1}]][[v${at + 1}]]` }));
    expect(use({ card: { ...tile, name: '[[v0]]' } }, variables).drawn).toEqual(['error']);
  });

  it('drops scripts that style, and leaves the others to the server', () => {
    const templated = (card) => shown({ type: 'custom:config-template-card', card }, { entities });
    expect(templated({ ...tile, color: '${vars[0]}' }).drawn).toEqual(['native']);
    expect(templated({ ...tile, name: '${vars[0]}' })).toMatchObject({
      drawn: ['placeholder'],
      texts: ['Attic', '21 °C'],
    });
    expect(use({ card: { ...tile, color_javascript: 'x' } }, {}, 'streamline').drawn).toEqual(['native']);
    expect(use({ card: { ...tile, name_javascript: 'x' } }, {}, 'streamline').drawn).toEqual(['placeholder']);
  });
});
