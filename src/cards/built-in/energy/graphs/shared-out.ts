import type { Channel } from '@/cards/kit/energy/channels';
import { sum } from '@/libraries/d3-array';
import type { Bar } from '@/scene/chart/chart';

/** In kWh. Less than this is the noise of meters. */
const LEAST_AMOUNT = 0.0005;
/** A source with a smaller share of an hour does not count as having given in it. */
const LEAST_SHARE = 0.01;

/**
 * Splits what the home used from several sources of a type among them. Meters do not say whose energy
 * went elsewhere, so an hour in which some did and several sources gave stays in the joint layer.
 */
export function sharedOut(sources: Channel[], together: Channel): Channel[] {
  const layers = sources.map((source) => ({ ...source, bars: [] as Bar[] }));
  const joint: Bar[] = [];
  for (const used of together.bars) {
    const given = sources.map(({ bars }) => bars.find(({ start }) => start === used.start)?.value ?? 0);
    const all = sum(given);
    const givers = layers.filter((_, at) => (given[at] ?? 0) > LEAST_SHARE * all);
    if (Math.abs(all - used.value) < LEAST_AMOUNT) {
      layers.forEach(({ bars }, at) => bars.push({ ...used, value: given[at] ?? 0 }));
    } else if (givers.length === 1) givers[0]?.bars.push(used);
    else if (used.value >= LEAST_AMOUNT) joint.push(used);
  }
  return joint.length > 0 ? [...layers, { ...together, bars: joint }] : layers;
}
