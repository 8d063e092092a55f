import type { Card } from '@/cards/core/card';
import type { Control } from '@/entities/actions';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { iconEmblem } from '../cell/emblem';
import { plainFigure, type Gist } from '../cell/gist';
import { gistShape } from '../cell/gist-shape';
import { heightOfRows } from '../layout/section-grid';
import { cardSurface } from '../layout/surface';
import { featureRows, featuresHeight, featureSlots, type FeatureArrangement } from './feature-slots';
import { tileBands } from './tile-bands';
import { headerHeight, tileHeader, type TileHeader } from './tile-header';

const ICON_TAP_SIZE = 48;
/** A tile is drawn this much smaller before it takes another shape. */
const LEAST_SCALE = 0.8;
/** In a narrower widget a name and a feature side by side are both too narrow. */
const NARROWEST_INLINE = 250;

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
  /** In a cell, the second line is a value to be shown large. */
  isReading?: boolean;
  /** In a cell, the card takes a wash of the icon's colour. */
  isLit?: boolean;
}

export type TileShape = Pick<TileParts, 'vertical' | 'inlineFeatures'> & { features?: unknown[] };

function arrangement({ features = [], inlineFeatures, vertical }: TileShape): FeatureArrangement {
  return { count: features.length, inline: features.length > 0 && !!inlineFeatures && !vertical };
}

function rowsOf(shape: TileShape): number {
  return (shape.vertical ? 2 : 1) + featureRows(arrangement(shape));
}

/** The room that a tile asks for, which depends on nothing but its config. */
export function tileSizing(shape: TileShape): Pick<Card, 'grid' | 'masonrySize'> {
  const features = arrangement(shape);
  const rows = rowsOf(shape);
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
    draw: (size) => [
      cardSurface(size, theme),
      ...drawTile(size, theme, parts, Math.abs(size.height - ownHeight(size.width)) > 0.5),
    ],
    forPage: (page) => tileForPage(theme, parts, page),
    forCell: () => gistShape(theme, tileGist(theme, parts)),
  };
}

export function tileGist(theme: Theme, parts: TileParts): Gist {
  const { primary, secondary, isReading, body, row, iconControl } = parts;
  return {
    name: primary,
    emblem: parts.hidesIcon ? undefined : iconEmblem(theme, parts),
    figure: isReading ? plainFigure(secondary) : undefined,
    state: isReading ? undefined : secondary,
    controls: parts.features,
    tint: parts.isLit ? parts.color : undefined,
    body,
    row,
    iconControl,
  };
}

function tileForPage(theme: Theme, parts: TileParts, page: Size): Card | undefined {
  if (arrangement(parts).inline && page.width < NARROWEST_INLINE) {
    const stacked = tileLayout(theme, { ...parts, inlineFeatures: false });
    return stacked.forPage?.(page) ?? stacked;
  }
  const rows = rowsOf(parts);
  if (rows === 1 || page.height >= heightOfRows(rows) * LEAST_SCALE) return undefined;
  const header = { ...parts, vertical: false, features: [], body: undefined };
  return tileBands(theme, parts, (size) => drawTile(size, theme, header, false), page.height);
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
    ...nodes,
    ...dividers.map((divider) => box(divider, { fill: theme.divider })),
    ...controlArea(whole(size), rowHidesBody ? undefined : parts.body, theme.cardRadius),
    ...controlArea(header, parts.row, theme.cardRadius),
    ...controlArea(centred(iconArea, iconTapSize), parts.iconControl, iconTapSize / 2),
    ...slots.flatMap((slot, at) => parts.features?.[at]?.(slot) ?? []),
  ];
}
