import type { Control } from '@/entities/actions';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import type { Card } from '../card';
import { controlArea } from './control';
import { featureRows, featureSlots, featuresHeight, type FeatureArrangement } from './feature-slots';
import { cardSurface } from './surface';
import { headerHeight, tileHeader, type TileHeader } from './tile-header';

const ICON_TAP_SIZE = 48;

/** From the widest tap area to the narrowest. Each lies above the one before. */
export interface TileControls {
  /** The whole card. */
  body?: Control;
  /** The icon and the text, without the features. */
  row?: Control;
  iconControl?: Control;
}

export interface TileParts extends TileHeader, TileControls {
  /** Each draws one feature in the slot that it is given. */
  features?: ((slot: Rect) => SceneNode[])[];
  /** The first feature stands beside the text, unless the tile is vertical. */
  inlineFeatures?: boolean;
}

export type TileShape = Pick<TileParts, 'vertical' | 'inlineFeatures'> & { features?: unknown[] };

function arrangement({ features = [], inlineFeatures, vertical }: TileShape): FeatureArrangement {
  return { count: features.length, inline: features.length > 0 && !!inlineFeatures && !vertical };
}

/** The room that a tile asks for, which depends on nothing but its config. */
export function tileSizing(shape: TileShape): Pick<Card, 'grid' | 'masonrySize'> {
  const features = arrangement(shape);
  const rows = (shape.vertical ? 2 : 1) + featureRows(features);
  const leastColumns = shape.vertical ? 3 : features.inline ? 12 : 6;
  return { grid: { columns: 6, rows, min_columns: leastColumns, min_rows: rows }, masonrySize: rows };
}

/** Any card that looks like a tile, with the frontend's sizes. */
export function tileLayout(theme: Theme, parts: TileParts): Card {
  const ownHeight = (width: number): number =>
    headerHeight(parts, width) + featuresHeight(arrangement(parts));
  return {
    ...tileSizing(parts),
    height: ownHeight,
    draw: (size) => drawTile(size, theme, parts, Math.abs(size.height - ownHeight(size.width)) > 0.5),
  };
}

function drawTile(size: Size, theme: Theme, parts: TileParts, onGrid: boolean): SceneNode[] {
  const features = arrangement(parts);
  const { header, slots, dividers } = featureSlots(size, features, onGrid);
  const { nodes, iconArea } = tileHeader(header, parts, theme, onGrid);
  const rowHidesBody = parts.row && features.count === 0;
  const iconTapSize = Math.min(
    ICON_TAP_SIZE,
    iconArea.width + 2 * Math.min(iconArea.x, iconArea.y, header.width - iconArea.x - iconArea.width),
  );
  return [
    cardSurface(size, theme),
    ...nodes,
    ...dividers.map((divider) => box(divider, { fill: theme.divider })),
    ...controlArea(whole(size), rowHidesBody ? undefined : parts.body, theme.cardRadius),
    ...controlArea(header, parts.row, theme.cardRadius),
    ...controlArea(centred(iconArea, iconTapSize), parts.iconControl, iconTapSize / 2),
    ...slots.flatMap((slot, at) => parts.features?.[at]?.(slot) ?? []),
  ];
}
