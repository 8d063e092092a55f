import { expect, test } from 'vitest';
import { nodesOf } from '@/cards/testing';
import { laidOut } from '@/dashboard/testing';
import { box, group, rect, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { runCapped } from './capped';
import { ROUNDS, SEED } from './effort';
import { flawsOf } from './flaws';
import type { Outcome } from './run-trials';
import { entities, subjects, trialOf } from './trials';

const HANGS_AFTER_MS = 300_000 * ROUNDS;

test(
  'every kind of card, feature, row, badge and view draws soundly from invented options and odd states',
  async () => {
    const outcomes = await runCapped<Outcome>('run-trials.ts', [SEED, ROUNDS], HANGS_AFTER_MS);
    expect(outcomes.filter(({ flaw }) => flaw)).toEqual([]);
    expect(outcomes).toHaveLength(subjects.length * ROUNDS);
  },
  HANGS_AFTER_MS + 10_000,
);

test('most invented cards get past their schema and are drawn', () => {
  const marks = subjects
    .filter((subject) => subject.startsWith('card '))
    .flatMap((subject) => laidOut(trialOf(subject, 0).view, { home: { entities } }))
    .flatMap((placed) => nodesOf(placed.card.draw(placed), 'group').flatMap(({ card }) => card?.drawn ?? []));
  expect(marks.filter((drawn) => drawn === 'native').length / marks.length).toBeGreaterThan(0.6);
});

const card = (area, children = [box(area, { fill: '#ffffff' })]) =>
  group(area, children, { card: { type: 'tile', drawn: 'native' } });
const line = (content) => text(rect(0, 0, 90, 20), content, { size: 12, color: '#000000' });

test.each([
  ['tile overlaps another card', [card(rect(0, 0, 100, 50)), card(rect(50, 20, 100, 50))]],
  ['tile leaves the page', [card(rect(150, 0, 100, 50))]],
  ['tile shows NaN', [card(rect(0, 0, 100, 50), [line('NaN °C')])]],
  ['tile shows {{ x }}', [card(rect(0, 0, 100, 50), [line('{{ x }}')])]],
  [
    'tile has a control outside itself',
    [card(rect(0, 0, 50, 50), [tapArea(rect(40, 0, 40, 40), 'On', { kind: 'open' })])],
  ],
])('the checks notice that %s', (flaw, nodes) => {
  const page = rect(0, 0, 200, 200);
  expect(flawsOf({ ...page, label: 'Home', nodes: [group(page, nodes, { clip: 20 })] }, ['{{ x }}'])).toEqual(
    [flaw],
  );
});
