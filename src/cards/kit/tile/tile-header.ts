import type { Rect, SceneNode, TextNode } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { text, wrap } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { fitsTwoLines, nameLines } from '../text/name-lines';
import { TILE_ICON_SIZE, tileIcon, type TileIcon } from './tile-icon';
import { visibleColor } from '../entities/visible-color';

const ROW_HEIGHT = 56;
const PADDING = 10;
const VERTICAL_SIDE_PADDING = 4;
const PRIMARY_LINE = 22.4;
const TWO_NAME_LINES = 34;
const SMALLEST_NAME = 12;
const TWO_SMALL_NAME_LINES = 29;
const NARROW_TEXT = 64;
const SECONDARY_LINE = 14.4;
/** On the grid, upright tiles keep room for both lines, so that their icons line up in a row. */
const GRID_GAP = 2;
const GRID_PRIMARY_LINE = 32;
const GRID_TEXT_HEIGHT = 48;
const SECONDARY_FONT = { size: 12 };
const MOST_WRAPPED_LINES = 16;

export interface TileHeader extends TileIcon {
  /** Takes no room when it is empty, nor beside the icon when it is blank. */
  primary: string;
  secondary?: string;
  /** The icon stands above the text. */
  vertical?: boolean;
  /** The secondary text runs over several lines. */
  wrapsSecondary?: boolean;
  /** The text takes the icon's room. */
  hidesIcon?: boolean;
}

interface HeaderAreas {
  icon: Rect;
  primary: Rect;
  /** The first line's. */
  secondary: Rect;
}

function textSpan({ vertical, hidesIcon }: TileHeader, width: number): { left: number; width: number } {
  if (vertical) return { left: VERTICAL_SIDE_PADDING, width: width - 2 * VERTICAL_SIDE_PADDING };
  const left = hidesIcon ? PADDING + 2 : 2 * PADDING + TILE_ICON_SIZE;
  return { left, width: width - PADDING - left };
}

function secondaryLines(header: TileHeader, width: number, most: number = MOST_WRAPPED_LINES): string[] {
  const { secondary, wrapsSecondary } = header;
  if (!secondary) return [];
  return wrapsSecondary ? wrap(secondary, SECONDARY_FONT, textSpan(header, width).width, most) : [secondary];
}

function heightWith({ vertical, hidesIcon, primary }: TileHeader, lineCount: number): number {
  const textHeight = (primary ? PRIMARY_LINE : 0) + lineCount * SECONDARY_LINE;
  if (vertical && !hidesIcon && textHeight > 0) return 3 * PADDING + TILE_ICON_SIZE + textHeight;
  return lineCount > 1 ? Math.max(ROW_HEIGHT, textHeight + 2 * PADDING) : ROW_HEIGHT;
}

/** The width matters only to a header whose secondary text wraps. */
export function headerHeight(header: TileHeader, width: number = Infinity): number {
  return heightWith(header, secondaryLines(header, width).length);
}

/** The icon, name and state, with the icon's place for whoever makes it a control. */
export function tileHeader(
  area: Rect,
  header: TileHeader,
  theme: Theme,
  onGrid: boolean,
): { nodes: SceneNode[]; iconArea: Rect } {
  const { primary, vertical, hidesIcon, pending } = header;
  const fittingLines = 2 + Math.floor((area.height + PADDING - heightWith(header, 2)) / SECONDARY_LINE);
  const below = secondaryLines(header, area.width, Math.min(MOST_WRAPPED_LINES, Math.max(1, fittingLines)));
  const isStacked = vertical && !hidesIcon;
  const align = vertical ? 'center' : 'left';
  const color = pending ? theme.secondaryText : theme.text;
  const nameStyle = {
    size: 14,
    minSize: vertical ? SMALLEST_NAME : undefined,
    weight: 500,
    color: theme.text,
    align,
  } as const;
  const nameIn = (
    { primary: line }: HeaderAreas,
    minSize: number | undefined = nameStyle.minSize,
  ): TextNode[] => nameLines(line, primary, { ...nameStyle, minSize }, line.height);
  let areas = isStacked
    ? stacked(area, header, below.length, onGrid)
    : sideBySide(area, header, below.length, PRIMARY_LINE);
  let name = nameIn(areas);
  if (!isStacked && name[0]?.fullText !== undefined) {
    // Beside the icon of a narrow, tall tile there would be room for a few letters only.
    if (
      !hidesIcon &&
      areas.primary.width < NARROW_TEXT &&
      area.height >= heightWith({ ...header, vertical: true }, below.length)
    )
      return tileHeader(area, { ...header, vertical: true }, theme, onGrid);
    const room = area.height - below.length * SECONDARY_LINE - PADDING;
    const isRoomy = room >= TWO_NAME_LINES + PADDING;
    const taller = sideBySide(area, header, below.length, isRoomy ? TWO_NAME_LINES : TWO_SMALL_NAME_LINES);
    const keepsSize = isRoomy && fitsTwoLines(primary, nameStyle, taller.primary.width);
    const wrapped = nameIn(taller, keepsSize ? nameStyle.size : SMALLEST_NAME);
    if (wrapped.length > 1 && room >= TWO_SMALL_NAME_LINES) [areas, name] = [taller, wrapped];
    else name = nameIn(areas, SMALLEST_NAME);
  }
  const lines = [
    ...name,
    // The state is what a widget is looked at for, so it shrinks a little before it is cut.
    ...below.map((line, at) =>
      text({ ...areas.secondary, y: areas.secondary.y + at * SECONDARY_LINE }, line, {
        ...SECONDARY_FONT,
        minSize: 11,
        color,
        align,
      }),
    ),
  ];
  return {
    nodes: [
      ...(hidesIcon ? [] : tileIcon(areas.icon, { ...header, color: visibleColor(theme, header.color) })),
      ...lines.filter((line) => line.text.trim() && line.width > 0),
    ],
    iconArea: areas.icon,
  };
}

function sideBySide(area: Rect, header: TileHeader, lineCount: number, nameHeight: number): HeaderAreas {
  const middle = area.y + area.height / 2;
  const { left, width } = textSpan(header, area.width);
  const primaryLine = header.primary.trim() ? nameHeight : 0;
  const top = middle - (primaryLine + lineCount * SECONDARY_LINE) / 2;
  return {
    icon: rect(area.x + PADDING, middle - TILE_ICON_SIZE / 2, TILE_ICON_SIZE, TILE_ICON_SIZE),
    primary: rect(area.x + left, top, width, primaryLine),
    secondary: rect(area.x + left, top + primaryLine, width, SECONDARY_LINE),
  };
}

function stacked(area: Rect, header: TileHeader, lineCount: number, onGrid: boolean): HeaderAreas {
  const hasText = Boolean(header.primary) || lineCount > 0;
  const [iconGap, primaryLine, lineGap, leastTextHeight] =
    onGrid && header.primary && lineCount < 2
      ? [GRID_GAP, GRID_PRIMARY_LINE, GRID_GAP, GRID_TEXT_HEIGHT]
      : [hasText ? PADDING : 0, header.primary ? PRIMARY_LINE : 0, 0, 0];
  const linesHeight = primaryLine + lineGap + lineCount * SECONDARY_LINE;
  const textHeight = Math.max(linesHeight, leastTextHeight);
  const top = area.y + (area.height - TILE_ICON_SIZE - iconGap - textHeight) / 2;
  const textTop = top + TILE_ICON_SIZE + iconGap + (textHeight - linesHeight) / 2;
  const { left, width } = textSpan(header, area.width);
  return {
    icon: rect(area.x + (area.width - TILE_ICON_SIZE) / 2, top, TILE_ICON_SIZE, TILE_ICON_SIZE),
    primary: rect(area.x + left, textTop, width, primaryLine),
    secondary: rect(area.x + left, textTop + primaryLine + lineGap, width, SECONDARY_LINE),
  };
}
