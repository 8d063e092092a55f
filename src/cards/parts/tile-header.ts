import type { Rect, SceneNode } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text, wrap } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { TILE_ICON_SIZE, tileIcon, type TileIcon } from './tile-icon';

const ROW_HEIGHT = 56;
const PADDING = 10;
const VERTICAL_SIDE_PADDING = 8;
const PRIMARY_LINE = 22.4;
const SECONDARY_LINE = 14.4;
/** On the grid, upright tiles keep room for both lines, so that their icons line up in a row. */
const GRID_GAP = 2;
const GRID_PRIMARY_LINE = 32;
const GRID_TEXT_HEIGHT = 48;

export interface TileHeader extends TileIcon {
  primary: string;
  secondary?: string;
  /** The icon stands above the text. */
  vertical?: boolean;
  /** An upright tile on the grid may give its name two lines. */
  wrapsName?: boolean;
}

interface HeaderAreas {
  icon: Rect;
  primary: Rect;
  secondary: Rect;
}

export function headerHeight({ vertical, secondary }: TileHeader): number {
  if (!vertical) return ROW_HEIGHT;
  return 3 * PADDING + TILE_ICON_SIZE + PRIMARY_LINE + (secondary ? SECONDARY_LINE : 0);
}

/** The icon, name and state, with the icon's place for whoever makes it a control. */
export function tileHeader(
  area: Rect,
  header: TileHeader,
  theme: Theme,
  onGrid: boolean,
): { nodes: SceneNode[]; iconArea: Rect } {
  const { primary, secondary, vertical, pending } = header;
  const areas = vertical ? stacked(area, !!secondary, onGrid) : sideBySide(area, !!secondary);
  const align = vertical ? 'center' : 'left';
  const secondaryColor = pending ? theme.secondaryText : theme.text;
  const nameStyle = { size: 14, weight: 500, color: theme.text, align } as const;
  const name =
    header.wrapsName && vertical && onGrid ? wrap(primary, nameStyle, areas.primary.width, 2) : [primary];
  const height = areas.primary.height / name.length;
  const lines = [
    ...name.map((line, at) =>
      text({ ...areas.primary, y: areas.primary.y + at * height, height }, line, nameStyle),
    ),
    // The state is what a widget is looked at for, so it shrinks a little before it is cut.
    text(areas.secondary, secondary ?? '', { size: 12, minSize: 11, color: secondaryColor, align }),
  ];
  return {
    nodes: [...tileIcon(areas.icon, header), ...lines.filter((line) => line.text && line.width > 0)],
    iconArea: areas.icon,
  };
}

function sideBySide(area: Rect, hasSecondary: boolean): HeaderAreas {
  const middle = area.y + area.height / 2;
  const left = area.x + 2 * PADDING + TILE_ICON_SIZE;
  const width = area.x + area.width - PADDING - left;
  const top = middle - (PRIMARY_LINE + (hasSecondary ? SECONDARY_LINE : 0)) / 2;
  return {
    icon: rect(area.x + PADDING, middle - TILE_ICON_SIZE / 2, TILE_ICON_SIZE, TILE_ICON_SIZE),
    primary: rect(left, top, width, PRIMARY_LINE),
    secondary: rect(left, top + PRIMARY_LINE, width, SECONDARY_LINE),
  };
}

function stacked(area: Rect, hasSecondary: boolean, onGrid: boolean): HeaderAreas {
  const [iconGap, primaryLine, lineGap, leastTextHeight] = onGrid
    ? [GRID_GAP, GRID_PRIMARY_LINE, GRID_GAP, GRID_TEXT_HEIGHT]
    : [PADDING, PRIMARY_LINE, 0, 0];
  const linesHeight = primaryLine + lineGap + (hasSecondary ? SECONDARY_LINE : 0);
  const textHeight = Math.max(linesHeight, leastTextHeight);
  const top = area.y + (area.height - TILE_ICON_SIZE - iconGap - textHeight) / 2;
  const textTop = top + TILE_ICON_SIZE + iconGap + (textHeight - linesHeight) / 2;
  const [left, width] = [area.x + VERTICAL_SIDE_PADDING, area.width - 2 * VERTICAL_SIDE_PADDING];
  return {
    icon: rect(area.x + (area.width - TILE_ICON_SIZE) / 2, top, TILE_ICON_SIZE, TILE_ICON_SIZE),
    primary: rect(left, textTop, width, primaryLine),
    secondary: rect(left, textTop + primaryLine + lineGap, width, SECONDARY_LINE),
  };
}
