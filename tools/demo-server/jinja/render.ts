import type { World } from '@/demo/model/world';
import { dateFunctions } from './dates';
import { valueFilters } from './filters';
import { homeAccess, type Listeners } from './home-functions';
import { asLiteral, runJinja } from './interpreter';
import { listFilters } from './list-filters';
import type { Callable } from './python';

const MAX_RANGE = 10_000;

const range: Callable = (bounds) => {
  const [start = 0, stop = 0, step = 1] = (bounds.length === 1 ? [0, ...bounds] : bounds).map(Number);
  const length = Math.ceil((stop - start) / step);
  if (!(length <= MAX_RANGE)) throw new RangeError('The range is too long');
  return Array.from({ length }, (_, index) => start + index * step);
};

/** Throws where the template is faulty, or uses a part of Home Assistant's Jinja that is not here. */
export function renderTemplate(
  world: World,
  source: string,
  variables: Record<string, unknown> = {},
): { result: unknown; listeners: Listeners } {
  const listeners: Listeners = { all: false, entities: [], domains: [], time: false };
  const { functions: ofHome, statesAt } = homeAccess(world, listeners);
  const now = (): number => {
    listeners.time = true;
    return world.now();
  };
  const single = { ...valueFilters, ...dateFunctions(now), ...ofHome };
  const dict: Callable = (_, keywords) => keywords;
  const functions = { ...single, ...listFilters(single), range, dict };
  const text = runJinja(source, variables, { functions, statesAt });
  return { result: asLiteral(text.trim()), listeners };
}
