import { stateColor } from '@/entities/color';
import { paletteColor } from '@/entities/palette';
import { stateText } from '@/entities/state-text';
import { textListAttribute, type EntityState } from '@/home-assistant/entity';
import { seriesColor } from '@/scene/chart/paint';
import type { Segment } from '@/scene/chart/timeline';
import type { History } from '@/snapshot/resources/history';
import type { CardContext } from '../card';

/** An entity's states from `start` on. Time in which it was unavailable stays empty. */
export function stateSegments(
  context: CardContext,
  entity: EntityState,
  history: History,
  start: number,
): Segment[] {
  const { times, states, until } = history;
  // Sorted, so that a state keeps its colour as the chart moves on.
  const known = [...new Set([...textListAttribute(entity, 'options'), ...[...new Set(states)].sort()])];
  const looks = new Map<string, Pick<Segment, 'color' | 'label'>>();
  function lookOf(state: string): Pick<Segment, 'color' | 'label'> {
    const own =
      state === 'unknown' ? paletteColor(context.theme, 'dark-grey') : stateColor(context, entity, state);
    return {
      color: own ?? seriesColor(context.theme, known.indexOf(state)),
      label: stateText(context, entity, state),
    };
  }
  return states.flatMap((state, at) => {
    const end = Math.min(times[at + 1] ?? until, context.now);
    const from = Math.max(start, times[at] as number);
    if (state === 'unavailable' || end < from || end <= start) return [];
    const look = looks.get(state) ?? lookOf(state);
    looks.set(state, look);
    return { start: from, end, ...look };
  });
}
