import { expect, test } from 'vitest';
import { shown } from '@/cards/custom/tests/testing';

test('the cards in rows and columns are drawn in their order', () => {
  const note = (content) => ({ type: 'markdown', content });
  const cards = [{ type: 'row', cards: [note('One'), { type: 'col', cards: [note('Two')] }] }];
  expect(shown({ type: 'custom:bootstrap-grid-card', cards })).toMatchObject({
    texts: ['One', 'Two'],
    drawn: ['native', 'native'],
  });
});
