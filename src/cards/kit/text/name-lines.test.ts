import { expect, test } from 'vitest';
import { createCardContext } from '@/cards/registry/resolve-card';
import { drawCard, nodesOf, testContext, testEntity } from '@/cards/testing';
import { rect } from '@/scene/shapes';
import { textsOf } from '@/scene/transform';
import { nameLines } from './name-lines';

const style = { size: 14, minSize: 12, color: '#000000' };

test.each([
  ['fits', 'Pump', 40, ['Pump']],
  ['is long', 'Garden pump', 40, ['Garden', 'pump']],
  ['has no height to spare', 'Garden pump', 24, ['Garden p…']],
  ['is one word', 'Gartenwasserpumpe', 40, ['Gartenwa…']],
  ['starts with a long word', 'Gartenwasserpumpe Ost', 40, ['Gartenwa…', 'Ost']],
  ['has no spaces to break at', '客厅的落地灯', 40, ['客厅的落', '地灯']],
])('a name that %s is reported whole, once', (_, name, mostHeight, drawn) => {
  const lines = nameLines(rect(0, 0, 60, 22), name, style, mostHeight);
  expect(lines.map(({ text }) => text)).toEqual(drawn);
  expect(textsOf(lines)).toEqual([name]);
});

const entity = 'sensor.pump';
const context = createCardContext(testContext({ entities: [testEntity(entity, '9')] }));
const name = 'Garden pressure';

test.each([
  ['a row', { type: 'entities', entities: [{ entity, name }] }, 170, undefined],
  ['a glance', { type: 'glance', entities: [{ entity, name }] }, 100, undefined],
  ['a button', { type: 'button', entity, name }, 85, 120],
  ['a gauge', { type: 'gauge', entity, name }, 85, undefined],
  ['a tile without a state', { type: 'tile', entity, name, hide_state: true }, 140, 56],
  ['a tile of one row', { type: 'tile', entity, name }, 140, 56],
  ['a tile of two rows', { type: 'tile', entity, name }, 140, 120],
  ['an upright tile', { type: 'tile', entity, name, vertical: true }, 85, 120],
])('%s gives a long name two lines, clear of its other texts', (_, config, width, height) => {
  const texts = nodesOf(drawCard(context.card(config), width, height), 'text');
  const [first, second] = ['Garden', 'pressure'].map((word) => texts.find(({ text }) => text === word));
  expect(second.y).toBeCloseTo(first.y + first.height);
  const others = texts.filter((each) => each !== first && each !== second && each.x < first.x + first.width);
  expect(
    others.filter(({ y, height }) => y < second.y + second.height - 0.01 && y + height > first.y + 0.01),
  ).toEqual([]);
});
