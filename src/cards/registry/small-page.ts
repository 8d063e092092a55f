import { tileCard } from '@/cards/built-in/tile/tile';
import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { listOf } from '@/cards/core/fields';
import { gridOptionsOf } from '@/cards/core/grid-options';
import { inCell } from './in-cell';

const HEIGHT_FOR_FEATURE = 44;

/** The card with its config's `grid_options`, in the shape that suits the widget's pages. */
export function fittedToPage(card: Card, kind: CardKind, config: RawConfig, context: CardContext): Card {
  if (context.isFitted) return inCell(card, kind, config, context);
  const grid = { ...card.grid, ...gridOptionsOf(config) };
  const { page } = context;
  const standIn = page && tileInPlaceOf(kind, config, page.height, context);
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

function tileInPlaceOf(
  { asTile: standIn }: CardKind,
  config: RawConfig,
  pageHeight: number,
  context: CardContext,
): Card | null {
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
