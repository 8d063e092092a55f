import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';
import { testEntity } from '@/cards/testing';
import { splitPopUps } from './pop-ups';

const entities = [testEntity('switch.pump', 'on')];
const inside = (config) => {
  const cards = [{ type: 'heading', heading: 'Inside' }];
  const popUp = {
    type: 'custom:bubble-card',
    card_type: 'pop-up',
    hash: '#a',
    name: 'Pump',
    cards,
    ...config,
  };
  return shown(
    { type: 'vertical-stack', cards: splitPopUps({ cards: [popUp] }).popUps[0].cards },
    { entities },
  ).texts;
};
const whilePumpIs = (state) => ({ visibility: [{ condition: 'state', entity: 'switch.pump', state }] });

test.each([
  [{}, ['Inside']],
  [{ entity: 'switch.pump' }, ['Pump', 'Inside']],
  [{ entity: 'switch.pump', show_header: false }, ['Inside']],
  [whilePumpIs('on'), ['Inside']],
  [whilePumpIs('off'), []],
])('a pop-up with %j holds %j', (config, texts) => {
  expect(inside(config)).toEqual(texts);
});
