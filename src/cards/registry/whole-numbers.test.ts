import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawCard, nodesOf, TEST_NOW, testContext, testEntity } from '@/cards/testing';
import { textWidth } from '@/scene/measure';
import { forecast } from '@/snapshot/resources/forecast';
import { cardTypes } from '.';
import { createCardContext } from './resolve-card';

/** No other figure on a card has these digits in a row, so any run of them is a piece of this value. */
const VALUE = 8_888_888.8;
const ATTRIBUTES = [
  'temperature',
  'current_temperature',
  'humidity',
  'current_humidity',
  'pressure',
  'wind_speed',
];
const figures = Object.fromEntries(ATTRIBUTES.map((name) => [name, VALUE]));

const ENTITIES = [
  testEntity('sensor.meter', String(VALUE), { unit_of_measurement: 'Wh', friendly_name: `Meter ${VALUE}` }),
  testEntity('input_number.limit', String(VALUE), { min: 0, max: 1e7, step: 0.1, unit_of_measurement: 'W' }),
  testEntity('climate.hall', 'heat', {
    ...figures,
    hvac_modes: ['heat'],
    max_temp: 1e7,
    supported_features: 1,
  }),
  testEntity('humidifier.hall', 'on', { ...figures, max_humidity: 1e7 }),
  testEntity('weather.home', 'sunny', { ...figures, temperature_unit: '°C', supported_features: 1 }),
];
const slots = [0, 1, 2].map((day) => ({
  time: TEST_NOW + day * 86_400_000,
  temperature: VALUE,
  templow: VALUE,
}));
const resources = [[forecast('weather.home', 'daily'), { slots, fetchedAt: TEST_NOW }]];

/** One config that most kinds of card find their entity and their words in. */
function cardOf(type, { entityId: entity }) {
  const words = `Used:${VALUE}Wh, ${VALUE} Wh`;
  const config = {
    type,
    entity,
    entities: [entity],
    series: [{ entity }],
    chips: [{ type: 'entity', entity }],
    forecast_type: 'daily',
    show_state: true,
    title: words,
    heading: words,
    content: words,
  };
  return createCardContext(testContext({ entities: ENTITIES, resources })).card(config);
}

/** Each line's ink, from the card's left edge. */
function linesOf(card, width) {
  return nodesOf(drawCard(card, width), 'text').map((node) => {
    const ink = textWidth(node.text, node);
    const left = node.x + (node.width - ink) * { left: 0, center: 0.5, right: 1 }[node.align];
    return { text: node.text, left, right: left + ink };
  });
}

const SHOWING = cardTypes().flatMap((type) => {
  const cards = ENTITIES.map((entity) => cardOf(type, entity)).filter(
    (card) => card && linesOf(card, 2000).some(({ text }) => /888/.test(text)),
  );
  return cards.length > 0 ? [[type, cards]] : [];
});

test('no kind of card cuts a number, at any width', () => {
  expect(SHOWING.length).toBeGreaterThan(50);
  const faultsAt = (width) =>
    SHOWING.flatMap(([type, cards]) =>
      cards
        .flatMap((card) => linesOf(card, width))
        .filter((line) => /88|8,8|8…/.test(line.text))
        .filter(({ text, left, right }) => isCut(text) || left < -0.5 || right > width + 0.5)
        .map(({ text }) => `${type}: ${text}`),
    );
  fc.assert(
    fc.property(fc.integer({ min: 70, max: 400 }), (width) => void expect(faultsAt(width)).toEqual([])),
    { seed: 1, numRuns: 30, endOnFailure: true },
  );
});

/** A card may round the value. */
function isCut(text) {
  const numbers = text.match(/8[\d,.]*\d/g) ?? [];
  return /\d[,.]?…/.test(text) || numbers.some((each) => Math.abs(each.replaceAll(',', '') - VALUE) >= 1);
}

test('a third-width gauge shows a long value with its unit, legibly', () => {
  const [value, unit] = nodesOf(drawCard(cardOf('gauge', ENTITIES[0]), 116), 'text');
  expect([value.text, unit.text]).toEqual(['8,888,888.8', 'Wh']);
  expect(value.size).toBeGreaterThanOrEqual(9);
});
