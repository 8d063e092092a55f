import { z } from 'zod';
import type { Resource } from '../resource';

const meters = z.object({ stat_energy_from: z.string().nullish(), stat_energy_to: z.string().nullish() });
/** Servers from before 2026.3 list a grid's meters under `flow_from` and `flow_to`. */
const source = meters.extend({
  type: z.string(),
  flow_from: z.array(meters).default([]),
  flow_to: z.array(meters).default([]),
});
const reply = z.object({ energy_sources: z.array(source) });

/** Statistic ids. */
export interface ElectricityMeters {
  hasGrid: boolean;
  /** From the grid, the sun and batteries. */
  incoming: string[];
  /** To the grid and batteries. */
  outgoing: string[];
}

/** The server refuses while its energy page has not been set up. */
export const electricityMeters: Resource<ElectricityMeters> = {
  key: 'electricity-meters',
  async fetch({ session }) {
    const { energy_sources } = await session.command({ type: 'energy/get_prefs' }, reply);
    const idsOf = (types: string[], side: keyof z.infer<typeof meters>): string[] =>
      energy_sources
        .filter(({ type }) => types.includes(type))
        .flatMap((each) => [each, ...each.flow_from, ...each.flow_to])
        .flatMap((meter) => meter[side] ?? []);
    return {
      hasGrid: idsOf(['grid'], 'stat_energy_from').length > 0,
      incoming: idsOf(['grid', 'solar', 'battery'], 'stat_energy_from'),
      outgoing: idsOf(['grid', 'battery'], 'stat_energy_to'),
    };
  },
};
