import { expect, test } from 'vitest';
import { nodesOf, testContext } from '@/cards/testing';
import { legend } from './legend';

const entries = ['Kitchen', 'Cellar', 'Attic'].map((name) => ({ name, color: '#ff0000', value: '21.5 °C' }));
const shown = (width: number, height: number) =>
  nodesOf(legend(testContext(), entries, width, height).nodes, 'text').map(({ text }) => text);

test('a legend gives up values, then entries, and never cuts a number', () => {
  expect(shown(400, 18)).toEqual(['Kitchen', '21.5 °C', 'Cellar', '21.5 °C', 'Attic', '21.5 °C']);
  expect(shown(200, 18)).toEqual(['Kitchen', 'Cellar', 'Attic']);
  expect(shown(150, 18)).toEqual(['Kitchen', 'Cellar', '+1']);
  expect(shown(400, 10)).toEqual([]);
});
