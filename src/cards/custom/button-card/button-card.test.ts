import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { nodesOf, testEntity } from '@/cards/testing';
import { contrast } from '@/scene/color';

const entities = [
  testEntity('light.desk', 'on', { friendly_name: 'Desk' }),
  testEntity('sensor.tank', '9', { friendly_name: 'Tank', unit_of_measurement: 'L' }),
];
const button = (config, templates = {}) =>
  shown(
    { type: 'custom:button-card', entity: 'light.desk', ...config },
    { entities },
    { button_card_templates: templates },
  );
const SCRIPT = '[[[ return variables.x ]]]';

describe('button-card', () => {
  it('switches its entity the way that is not shown', () => {
    expect(button({}).taps).toMatchObject([{ service: 'turn_off', target: { entity_id: 'light.desk' } }]);
  });

  it('lays a config over its templates, and amends states by id', () => {
    const templates = {
      base: { show_label: true, label: 'Base', state: [{ id: 'lit', value: 'on', name: 'Lit' }] },
      child: { template: 'base', label: 'Child' },
    };
    expect(button({ template: ['child'] }, templates).texts).toEqual(['Lit', 'Child']);
    expect(button({ template: 'child', state: [{ id: 'lit', label: 'Own' }] }, templates).texts).toEqual([
      'Lit',
      'Own',
    ]);
  });

  it('fails alone on a template that names itself', () => {
    expect(button({ template: 'loop' }, { loop: { template: ['loop', 'loop'] } }).drawn).toEqual(['error']);
  });

  it('takes the first state that matches, comparing numbers as numbers', () => {
    const state = [
      { operator: 'default', name: 'Other' },
      { operator: '>', value: 10, name: 'Full' },
      { operator: 'regex', value: '^\\d$', name: 'Low' },
    ];
    const tank = { entity: 'sensor.tank', show_state: true, layout: 'name_state' };
    expect(button({ ...tank, state }).texts).toEqual(['Low: 9 L']);
    expect(button({ ...tank, state: state.slice(0, 2) }).texts).toEqual(['Other: 9 L']);
  });

  it.each([
    { template: 'missing' },
    { name: SCRIPT },
    { icon: SCRIPT },
    { entity: SCRIPT },
    { label: SCRIPT, show_label: true },
    { custom_fields: { extra: SCRIPT } },
    { tap_action: SCRIPT },
    { tap_action: { action: 'call-service', service: 'light.turn_on', data: { brightness: SCRIPT } } },
    { state: [{ operator: 'template', value: SCRIPT, name: 'Other' }] },
    { protect: { pin: '1234' } },
  ])('leaves %j to the server', (config) => {
    const { drawn, texts, taps } = button({ variables: { x: 'Guess' }, ...config });
    expect(drawn).toEqual(['placeholder']);
    expect(texts.join()).not.toMatch(/\[|Guess/);
    expect(taps.map(({ kind }) => kind)).toEqual(['open']);
  });

  it.each([
    { color: SCRIPT, styles: { card: [{ background: SCRIPT }] } },
    { label: SCRIPT, hold_action: { action: SCRIPT } },
    { state: [{ operator: 'template', value: SCRIPT, color: 'red' }] },
  ])('passes over the scripts in %j', (config) => {
    expect(button(config)).toMatchObject({ drawn: ['native'], texts: ['Desk'] });
  });

  it('labels its placeholder with the name and icon that it passes to a scripted template', () => {
    const templates = { link: { name: SCRIPT, icon: SCRIPT, variables: { name: 'Sample' } } };
    const variables = { room_name: 'Attic', icon: 'mdi:stairs' };
    const { drawn, texts, nodes } = button({ template: 'link', variables }, templates);
    expect([drawn, texts[0]]).toEqual([['placeholder'], 'Attic']);
    expect(nodesOf(nodes, 'icon')[0].name).toMatch(/stairs$/);
    expect(button({ template: 'link' }, templates).texts[0]).toBe('Desk');
  });

  it('is a gap where it shows and does nothing', () => {
    expect(button({ entity: undefined, icon: 'mdi:none', name: '&nbsp;' })).toMatchObject({
      drawn: [],
      taps: [],
    });
  });

  it('asks before a locked button acts', () => {
    expect(button({ lock: { enabled: true } }).taps[0]).toHaveProperty('confirm', { text: undefined });
  });

  it('draws the cards in its fields after itself', () => {
    const custom_fields = { level: { card: { type: 'tile', entity: 'sensor.tank' } } };
    expect(button({ custom_fields }).texts).toEqual(['Desk', 'Tank', '9 L']);
  });

  it('keeps its words legible on any colour', () => {
    const color = fc
      .integer({ min: 0, max: 0xffffff })
      .map((value) => `#${value.toString(16).padStart(6, '0')}`);
    const isLegible = (ground, ink) => {
      const { nodes } = button({ color_type: 'card', color: ground, styles: { name: [{ color: ink }] } });
      return contrast(nodesOf(nodes, 'text')[0].color, nodesOf(nodes, 'box')[0].fill) >= 4.5;
    };
    fc.assert(fc.property(color, color, isLegible), { seed: 1, numRuns: 50 });
  });
});
