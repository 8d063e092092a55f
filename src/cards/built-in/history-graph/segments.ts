import type { CardContext } from '@/cards/core/card';
import { stateColor } from '@/entities/color';
import { paletteColor } from '@/entities/palette';
import { stateText } from '@/entities/state-text';
import { domainOf, textListAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { seriesColor } from '@/scene/chart/paint';
import type { Segment } from '@/scene/chart/timeline';
import { lightened } from '@/scene/lightness';
import { inEachMode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';
import type { History } from '@/snapshot/resources/history';

/** States that share a colour with another are this many shades lighter. */
const SHADES: Record<string, number> = {
  'media_player.paused': 0.5,
  'media_player.idle': 1,
  'vacuum.returning': 0.5,
};

/** Undefined for a state that takes a colour of the series. */
function ownColor(context: CardContext, entity: EntityState, state: string): Color | undefined {
  const { theme } = context;
  const domain = domainOf(entity.entityId);
  if (state === 'unknown') return paletteColor(theme, 'history-unknown') ?? paletteColor(theme, 'dark-grey');
  // All zones have one state colour, in which a move from one to the next could not be seen.
  if (['person', 'device_tracker'].includes(domain) && state !== 'home' && state !== 'not_home') {
    return paletteColor(theme, `state-${domain}-${state.toLowerCase().replace(/[^a-z0-9]+/g, '_')}`);
  }
  const [color, shades] = [stateColor(context, entity, state), lookUp(SHADES, `${domain}.${state}`)];
  return color && shades ? inEachMode([color], (hex) => lightened(hex, shades)) : color;
}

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
    return {
      color: ownColor(context, entity, state) ?? seriesColor(context.theme, known.indexOf(state)),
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
