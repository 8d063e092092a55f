import { tileCard } from '@/cards/built-in/tile/tile';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { listOf } from '@/cards/core/fields';
import { gridOptionsOf } from '@/cards/core/grid-options';
import { lookUp } from '@/look-up';

interface TileStandIn {
  /** The lowest page that the card itself is legible on, if it has no features. */
  leastHeight: number;
  feature?: string;
  content?: string[];
}

/** The cards of one entity that a tile stands for, where they would be cut across pages. */
const STAND_INS: Record<string, TileStandIn> = {
  'alarm-panel': { leastHeight: 96, feature: 'alarm-modes' },
  entity: { leastHeight: 90 },
  gauge: { leastHeight: 104 },
  humidifier: { leastHeight: 104, feature: 'target-humidity' },
  light: { leastHeight: 190, feature: 'light-brightness' },
  'media-control': { leastHeight: 120, feature: 'media-player-playback' },
  sensor: { leastHeight: 90 },
  thermostat: { leastHeight: 104, feature: 'target-temperature' },
  'weather-forecast': { leastHeight: 90, content: ['temperature', 'state'] },
};
const HEIGHT_FOR_FEATURE = 44;

/** The card with its config's `grid_options`, in the shape that suits the widget's pages. */
export function fittedToPage(card: Card, config: RawConfig, context: CardContext): Card {
  const grid = { ...card.grid, ...gridOptionsOf(config) };
  const { page } = context;
  const standIn = page && tileInPlaceOf(config, page.height, context);
  const shape = page && ((standIn ?? card).forPage?.(page) ?? standIn);
  if (!shape) return { ...card, grid, forPage: undefined };
  const { height, draw, breaks } = shape;
  return {
    ...card,
    height,
    draw,
    breaks,
    grid: { ...grid, rows: 'auto', min_rows: undefined },
    forPage: undefined,
  };
}

function tileInPlaceOf(config: RawConfig, pageHeight: number, context: CardContext): Card | null {
  const standIn = lookUp(STAND_INS, String(config.type));
  if (!standIn) return null;
  const features = listOf(config.features);
  if (pageHeight >= standIn.leastHeight + features.length * HEIGHT_FOR_FEATURE) return null;
  const { entity, name, icon, tap_action, attribute } = config;
  return tileCard(
    {
      entity,
      name,
      icon,
      tap_action,
      state_content: attribute ?? standIn.content,
      features: [...(standIn.feature ? [{ type: standIn.feature }] : []), ...features],
    },
    context,
  );
}
