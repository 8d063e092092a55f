import { LEAST_TAP, type Cell, type CellShape } from '@/cards/core/cell';
import { clamp } from '@/libraries/es-toolkit';
import { faded } from '@/scene/color';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, group, inset, rect, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { contains, intersection } from '@/scene/areas';
import { controlArea } from '../actions/control';
import { cardSurface } from '../layout/surface';
import type { Gist, Visual } from './gist';
import { drawHeading, leastWidthOfFigure, LOWEST_CHIP, NARROWEST_ROW, paddingAt } from './heading';

const NARROWEST_CHIP = 64;
/** Three buttons, or a stepper with its value. */
const NARROWEST_CONTROL = 128;
const NARROWEST_WITH_ASIDE = 270;
const LOWEST_COLUMN = 100;
const SLOT_GAP = 8;
const TITLE_HEIGHT = 40;
const FIGURE_HEIGHT = 56;

/** Where each part of a gist goes in a cell. */
interface Plan {
  heading: Rect;
  slots: Rect[];
  stage?: { area: Rect; visual: Visual };
  /** The heading leaves the figure and the state to the visual. */
  isTitle?: boolean;
}

/** The shape that most cards have in a fitted view: a chip, a row or a column, by the cell's size. */
export function gistShape(theme: Theme, gist: Gist): CellShape {
  const { controls = [], visuals: [visual] = [] } = gist;
  const narrowest = Math.max(NARROWEST_CHIP, leastWidthOfFigure(gist) + 8);
  const ownHeight = visual ? (visual.wishedHeight ?? visual.least.height * 1.5) : 0;
  return {
    leastHeight: (width) =>
      width < narrowest
        ? Infinity
        : width < Math.max(NARROWEST_ROW, narrowest + 24)
          ? LOWEST_CHIP
          : LEAST_TAP,
    wish: {
      width: Math.max(160, (visual?.least.width ?? 0) + 40),
      height: FIGURE_HEIGHT + ownHeight + controls.length * (LEAST_TAP + SLOT_GAP),
    },
    draw: (cell) => drawGist(cell, gist, theme),
  };
}

function drawGist(cell: Cell, gist: Gist, theme: Theme): SceneNode[] {
  const { corner } = cell;
  const hasRail = corner !== undefined && corner.height >= cell.height;
  const room = { width: cell.width - (hasRail ? corner.width - 6 : 0), height: cell.height };
  const markStart = corner && !hasRail ? cell.width - corner.width : undefined;
  const { heading, slots, stage, isTitle } = planOf(room, gist, markStart !== undefined);
  const said = isTitle ? { name: gist.name } : stage?.visual.isEmblem ? { ...gist, emblem: undefined } : gist;
  const { nodes, emblem } = drawHeading(heading, said, theme, markStart);
  const radius = theme.cardRadius;
  const rowArea = slots.length > 0 || stage ? heading : whole(cell);
  const iconArea = emblem && within(centred(emblem, Math.max(LEAST_TAP, emblem.width)), rowArea);
  const staged = stage?.visual.draw(stage.area) ?? [];
  const isEdge = stage?.visual.fit === 'edge';
  return [
    cardSurface(cell, theme),
    ...(gist.tint ? [box(whole(cell), { fill: faded(gist.tint, 0.12), radius })] : []),
    ...controlArea(whole(cell), gist.row && contains(rowArea, whole(cell)) ? undefined : gist.body, radius),
    ...(isEdge ? [group(whole(cell), staged, { clip: radius })] : staged),
    ...nodes,
    ...controlArea(clearOfRail(rowArea, cell), gist.row, radius),
    ...(iconArea ? controlArea(iconArea, gist.iconControl, iconArea.width / 2) : []),
    ...slots.flatMap((slot, at) => gist.controls?.[at]?.(slot) ?? []),
  ];
}

/** A tap area either holds the mark's or keeps clear of it. */
function clearOfRail(area: Rect, { width, corner }: Cell): Rect {
  if (!corner || contains(area, { ...corner, x: width - corner.width, y: 0 })) return area;
  return intersection(area, { ...area, x: 0, width: width - corner.width });
}

function within(area: Rect, bounds: Rect): Rect {
  const x = clamp(area.x, bounds.x, bounds.x + bounds.width - area.width);
  return { ...area, x, y: clamp(area.y, bounds.y, bounds.y + bounds.height - area.height) };
}

function planOf(room: Size, gist: Gist, hasMark: boolean): Plan {
  const { width, height } = room;
  if (width < NARROWEST_ROW) return { heading: whole(room), slots: [] };
  if (height < LOWEST_COLUMN && width >= NARROWEST_WITH_ASIDE && !hasMark) return withAside(room, gist);
  const side = Math.min(height - (hasMark ? 38 : 24), width * 0.45);
  const square = gist.visuals?.find((each) => each.fit === 'square' && holds(each, side, side));
  if (!square || width < 1.5 * height) return column(room, gist);
  const left = { width: width - side - 14, height };
  const area = rect(left.width, height - side - (hasMark ? 10 : (height - side) / 2), side, side);
  return { ...column(left, { ...gist, visuals: [] }), stage: { area, visual: square } };
}

function holds({ least }: Visual, width: number, height: number): boolean {
  return least.width <= width && least.height <= height;
}

/** The words, and beside them the main control or else the visual. */
function withAside(room: Size, { controls = [], visuals = [] }: Gist): Plan {
  const share = controls.length > 0 ? 0.43 : 0.54;
  const width = Math.max(NARROWEST_CONTROL, room.width * share);
  const area = rect(room.width - width - 8, 0, width, room.height);
  const heading = rect(0, 0, area.x, room.height);
  if (controls.length > 0) {
    const height = Math.min(48, room.height - 8);
    return { heading, slots: [centred(area, width, height)] };
  }
  const visual = visuals.find(
    (each) => !each.tellsAll && each.fit !== 'square' && holds(each, width, room.height),
  );
  if (!visual) return { heading: whole(room), slots: [] };
  const margin = Math.min(visual.fit === 'edge' ? 12 : 4, (room.height - visual.least.height) / 2);
  return { heading, slots: [], stage: { area: inset(area, 0, margin), visual } };
}

/** The words above the visual, above as many controls as leave the words their room. */
function column({ width, height }: Size, gist: Gist): Plan {
  const { controls = [], visuals = [] } = gist;
  const padding = paddingAt(width);
  const isLow = height < LOWEST_COLUMN;
  const slotHeight = isLow ? 34 : height >= 300 ? 52 : 42;
  const foot = isLow ? 3 : padding;
  const fitting = Math.floor((height - foot - FIGURE_HEIGHT + SLOT_GAP) / (slotHeight + SLOT_GAP));
  const most = height >= TITLE_HEIGHT + LEAST_TAP ? Math.max(1, fitting) : 0;
  const count = width - 2 * padding >= NARROWEST_CONTROL - SLOT_GAP ? Math.min(controls.length, most) : 0;
  const bottom = count > 0 ? height - foot + SLOT_GAP - count * (slotHeight + SLOT_GAP) : height;
  const slots = controls
    .slice(0, count)
    .map((_, at) => rect(padding, bottom + at * (slotHeight + SLOT_GAP), width - 2 * padding, slotHeight));
  const end = count > 0 ? bottom - (isLow ? 3 : 0) : height;

  for (const visual of visuals) {
    const isEdge = visual.fit === 'edge' && count === 0;
    const [side, below] = isEdge ? [0, 0] : [padding, isLow ? 0 : SLOT_GAP];
    const least = gist.figure && !visual.tellsAll && !isLow ? FIGURE_HEIGHT : TITLE_HEIGHT;
    const spare = end - below - least - visual.least.height;
    if (spare < 0 || visual.least.width > width - 2 * side) continue;
    const grown = least + Math.min(spare * 0.2, least === TITLE_HEIGHT ? 12 : 36);
    const top = Math.max(grown, end - below - (visual.mostHeight ?? Infinity));
    const area = rect(side, top, width - 2 * side, end - below - top);
    return { heading: rect(0, 0, width, top), slots, stage: { area, visual }, isTitle: visual.tellsAll };
  }
  return { heading: rect(0, 0, width, end), slots };
}
