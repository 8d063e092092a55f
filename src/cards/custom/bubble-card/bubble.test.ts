import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { drawCard, nodesOf, tapAt, testContext, testEntity } from '@/cards/testing';
import { textsOf } from '@/scene/transform';
import { calendarEvents } from '@/snapshot/resources/calendar';
import { bubbleCard } from './bubble-card';

const entities = [
  testEntity('light.desk', 'on', {
    friendly_name: 'Desk',
    supported_color_modes: ['brightness'],
    brightness: 128,
  }),
  testEntity('sensor.air', '21', { friendly_name: 'Air', unit_of_measurement: '°C' }),
  testEntity('binary_sensor.hall', 'on'),
  testEntity('cover.blind', 'open', { friendly_name: 'Blind', supported_features: 11 }),
  testEntity('media_player.den', 'playing', {
    friendly_name: 'Den',
    supported_features: 309,
    volume_level: 0.2,
  }),
  testEntity('climate.hall', 'heat', { supported_features: 1, temperature: 20, hvac_modes: ['off', 'heat'] }),
];
const event = (summary, day) => ({
  summary,
  start: `2026-06-${day}T09:00:00Z`,
  end: `2026-06-${day}T10:00:00Z`,
});
const resources = [
  [calendarEvents('calendar.home', 1, 8), [event('Late', 20), event('Past', 17), event('Soon', 18)]],
];
const card = (config) =>
  bubbleCard(
    { type: 'custom:bubble-card', card_type: 'button', ...config },
    testContext({ entities, resources }),
  );
const draw = (config, width = 364, height?) => drawCard(card(config), width, height);
const effect = (area) => area && (area.tap.service ?? area.tap.kind);
const navigate = { tap_action: { action: 'navigate', navigation_path: '#desk' } };

test.each([
  [{ entity: 'light.desk' }, ['open', 'turn_off']],
  [{ entity: 'light.desk', ...navigate }, ['navigate', 'turn_off']],
  [{ entity: 'light.desk', button_action: navigate }, ['open', 'navigate']],
  [{ entity: 'light.desk', button_type: 'state' }, ['open', 'open']],
  [{ entity: 'light.desk', button_type: 'slider' }, ['turn_off', 'turn_on']],
  [{ entity: 'light.desk', button_type: 'slider', button_action: navigate }, ['open', 'navigate']],
  [{ entity: 'light.desk', button_type: 'slider', read_only_slider: true }, ['open', 'turn_off']],
  [{ entity: 'sensor.air' }, ['open', 'open']],
  [{ name: 'Words', icon: 'mdi:home' }, [undefined, undefined]],
])('with %j, the icon and the bar do %j', (config, effects) => {
  const nodes = draw(config);
  expect([effect(tapAt(nodes, 28, 28)), effect(tapAt(nodes, 200, 28))]).toEqual(effects);
});

test('a slider keeps to the limits of its config', () => {
  const nodes = draw({ card_type: 'media-player', entity: 'media_player.den', max_volume: 50 });
  expect(Math.max(...nodesOf(nodes, 'tap').map(({ tap }) => tap.data?.volume_level ?? 0))).toBe(0.5);
});

test("sub-buttons take the card's entity unless they name one, and follow their visibility", () => {
  const hidden = { name: 'Hidden', show_name: true, visibility: [{ condition: 'state', state: 'off' }] };
  const main = [{ show_attribute: true, attribute: 'brightness' }, hidden];
  const bottom = [{ group: [{ entity: 'sensor.air', show_name: true, show_state: true }] }];
  expect(textsOf(draw({ entity: 'light.desk', sub_button: { main, bottom } }))).toEqual([
    'Desk',
    '50%',
    'Air · 21 °C',
  ]);
});

test.each([[110], [178], [364], [178, 56]])(
  'at %i dp no two buttons overlap, and none leaves the card',
  (width, height) => {
    const resolved = card({
      card_type: 'media-player',
      entity: 'media_player.den',
      sub_button: [{}, { entity: 'sensor.air', show_state: true }],
    });
    const [body, ...areas] = nodesOf(drawCard(resolved, width, height), 'tap');
    const overlap = (a, b) =>
      Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x) > 0.01 &&
      Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y) > 0.01;
    expect(areas.length).toBeGreaterThan(1);
    expect(areas.filter((a) => areas.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    expect(areas.filter((a) => a.x + a.width > body.width || a.y + a.height > body.height)).toEqual([]);
  },
);

test("a cover's button calls the service that the config gives it", () => {
  const nodes = draw({ card_type: 'cover', entity: 'cover.blind', close_service: 'script.lower' });
  expect(tapAt(nodes, 340, 28).tap).toEqual({
    kind: 'call',
    domain: 'script',
    service: 'lower',
    data: { entity_id: 'cover.blind' },
  });
});

test("a climate card steps by the config's step, and a sub-button chooses its mode", () => {
  const nodes = draw({
    card_type: 'climate',
    entity: 'climate.hall',
    step: 2,
    sub_button: [{ select_attribute: 'hvac_modes' }],
  });
  const taps = nodesOf(nodes, 'tap').map(({ tap }) => tap.by ?? tap.data?.hvac_mode);
  expect(taps).toEqual(expect.arrayContaining([-2, 2, 'off', 'heat']));
});

test('the buttons stack puts an occupied room first', () => {
  const config = {
    card_type: 'horizontal-buttons-stack',
    '1_link': '#a',
    '1_name': 'A',
    '2_link': '#b',
    '2_name': 'B',
    '2_pir_sensor': 'binary_sensor.hall',
  };
  expect([textsOf(draw(config)), textsOf(draw({ ...config, auto_order: true }))]).toEqual([
    ['A', 'B'],
    ['B', 'A'],
  ]);
});

test('the calendar lists the next events up to its limit', () => {
  const texts = textsOf(draw({ card_type: 'calendar', entities: [{ entity: 'calendar.home' }], limit: 1 }));
  expect(texts.filter((each) => ['Past', 'Soon', 'Late'].includes(each))).toEqual(['Soon']);
});

test.each([
  [{ styles: ".bubble-icon { color: ${state === 'on' ? 'red' : ''} }" }, 'native'],
  [{ styles: "${card.querySelector('.bubble-name').innerText = state}" }, 'placeholder'],
  [{ name: '${state}' }, 'placeholder'],
  [{ card_type: 'unheard-of' }, 'placeholder'],
  [{ button_type: 'unheard-of' }, 'placeholder'],
  [{ modules: ['default'] }, 'native'],
  [{ modules: ['default', 'battery_ring'] }, 'placeholder'],
  [{ sub_button: [{ sub_button_type: 'dial' }] }, 'placeholder'],
  [{ hold_action: { action: 'url', url_path: '${x}' }, stray: 1 }, 'native'],
])('a card with %j is drawn as %s', (config, drawn) => {
  const button = { type: 'custom:bubble-card', card_type: 'button', entity: 'light.desk' };
  expect(shown({ ...button, ...config }, { entities }).drawn).toEqual([drawn]);
});
