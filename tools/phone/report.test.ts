import { expect, test } from 'vitest';
import { group, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import { reportCards, reportPage } from './report';

const line = (y, words) => text(rect(0, y, 100, 20), words, { size: 14, color: '#000000' });
const card = (type, area, children) => group(area, children, { card: { type, drawn: 'native' } });
const page = (...nodes) => ({ width: 200, height: 200, label: 'Home', nodes });
const slice = (offset) =>
  page(
    group(
      rect(8, 40, 100, 50),
      [card('list', rect(0, -offset, 100, 100), [line(0, 'Top'), line(70, 'Bottom')])],
      { clip: 12 },
    ),
  );

test('a card that is split over pages is reported once, where it starts', () => {
  expect(reportCards([slice(0), slice(50)])).toMatchObject([
    { page: 1, ...rect(8, 40, 100, 50), texts: ['Top', 'Bottom'] },
  ]);
});

test("a page's texts leave out what lies on other pages", () => {
  expect(reportPage(slice(50)).texts).toEqual(['Bottom']);
});

test('only leaf cards are reported', () => {
  const outer = card('outer', rect(10, 10, 100, 100), [card('inner', rect(5, 5, 50, 50), [])]);
  expect(reportCards([page(outer)])).toMatchObject([{ type: 'inner', x: 15, y: 15 }]);
});
