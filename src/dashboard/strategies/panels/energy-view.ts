import { energySetup } from '@/snapshot/resources/energy';
import { columnsView, grid } from '../configs';
import type { Strategy } from '../strategy';

/** Today at a glance. The server's page has more tabs and other days, and a tap on a card opens it. */
export const energyView: Strategy = (_, { home, locale }) => {
  const setup = home.read(energySetup);
  const has = (source: string): boolean => setup?.meters.some(({ type }) => type === source) ?? false;
  const graphs = (['solar', 'gas', 'water'] as const)
    .filter(has)
    .map((source) => ({ type: `energy-${source}-graph`, title: locale.t(`energy.name.${source}`) }));
  return columnsView([
    grid([{ type: 'energy-distribution' }]),
    grid([{ type: 'energy-usage-graph' }, ...graphs]),
    grid([{ type: 'energy-sources-table' }]),
  ]);
};
