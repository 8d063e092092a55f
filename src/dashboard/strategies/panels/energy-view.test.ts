import { expect, test } from 'vitest';
import { testContext } from '@/cards/testing';
import { panels } from '@/snapshot/resources/dashboards';
import { energySetup } from '@/snapshot/resources/energy';
import { generateDashboard, generateView } from '../generate';

test("the Overview's energy page has a graph for each source that the home has", () => {
  const context = testContext({
    resources: [
      [panels, { energy: {} }],
      [energySetup, { meters: [{ type: 'grid' }, { type: 'gas' }] }],
    ],
  });
  const page = generateDashboard({ type: 'home' }, context).views.find(({ path }) => path === '/energy');
  const cards = generateView(page.strategy, context).sections.flatMap((section) => section.cards);
  expect(cards.map(({ type }) => type)).toEqual([
    'energy-distribution',
    'energy-usage-graph',
    'energy-gas-graph',
    'energy-sources-table',
  ]);
});
