import { LEAST_TAP, MARK_LINE, type Cell, type CellShape } from '@/cards/core/cell';
import { range } from '@/libraries/d3-array';
import { clamp } from '@/libraries/es-toolkit';
import { contains, intersection } from '@/scene/areas';
import { faded } from '@/scene/color';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, centred, group, rect, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { cardSurface } from '../layout/surface';
import type { Gist, Visual } from './gist';
import { drawHeading, drawTitle, leastWidthOfFigure, LOWEST_CHIP, NARROWEST_ROW, paddingAt } from './heading';

const NARROWEST_CHIP = 52;
/** Three buttons, or a stepper with its value. */
const NARROWEST_CONTROL = 128;
const NARROWEST_WITH_ASIDE = 270;
const LOWEST_COLUMN = 100;
const SLOT_GAP = 8;
const TITLE_HEIGHT = 32;
const FIGURE_HEIGHT = 56;

/** Where each part of a gist goes in a cell. */
interface Plan {
  heading: Rect;
  slots: Rect[];
  stage?: { area: Rect; visual: Visual };
  /** The heading is one line, with the name alone. */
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
  const room = { width: cell.width - (hasRail ? corner.width : 0), height: cell.height };
  const markStart = corner && !hasRail ? cell.width - corner.width - 2 : undefined;
  const { heading, slots, stage, isTitle } = planOf(room, gist, markStart !== undefined);
  const { nodes, emblem } = isTitle
    ? drawTitle(heading.width, stage?.visual.tellsName ? undefined : gist.name, theme, markStart)
    : drawHeading(heading, saidBeside(stage?.visual, gist), theme, markStart);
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

function saidBeside(visual: Visual | undefined, gist: Gist): Gist {
  if (visual) return visual.isEmblem ? { ...gist, emblem: undefined } : gist;
  return gist.figure || gist.state
    ? gist
    : { ...gist, state: gist.visuals?.find(({ brief }) => brief)?.brief };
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
  if (!square || width < 1.5 * height) return column(room, gist, hasMark);
  const left = { width: width - side - 14, height };
  const area = rect(left.width, height - side - (hasMark ? 10 : (height - side) / 2), side, side);
  return { ...column(left, { ...gist, visuals: [] }, false), stage: { area, visual: square } };
}

function holds({ least }: Visual, width: number, height: number): boolean {
  return least.width <= width && least.height <= height;
}

/** The words, and beside them the main control or else the visual. */
function withAside(room: Size, gist: Gist): Plan {
  const { controls = [], visuals = [] } = gist;
  const hasWords = gist.name || gist.figure || gist.state;
  const share = controls.length > 0 ? 0.43 : gist.figure ? 0.5 : 0.6;
  const width = hasWords
    ? Math.max(NARROWEST_CONTROL, Math.min(room.width * share, room.width - NARROWEST_ROW - 12))
    : room.width - 22;
  const area = rect(room.width - width - 8, 0, width, room.height);
  const heading = rect(0, 0, area.x, room.height);
  if (controls.length > 0) return { heading, slots: [centred(area, width, Math.min(48, room.height - 8))] };
  const marginOf = ({ acts, fit }: Visual): number => (acts ? 0 : fit === 'edge' ? 12 : 4);
  const visual = visuals.find(
    (each) => !each.tellsAll && each.fit !== 'square' && holds(each, width, room.height - 2 * marginOf(each)),
  );
  if (!visual) return { heading: whole(room), slots: [] };
  const height = Math.min(visual.mostHeight ?? Infinity, room.height - 2 * marginOf(visual));
  return { heading, slots: [], stage: { area: centred(area, width, height), visual } };
}

/** The words above the visual, above as many controls as leave the words their room. */
function column(room: Size, gist: Gist, hasMark: boolean): Plan {
  const { width, height } = room;
  const slots = slotsAtFoot(room, gist.controls?.length ?? 0);
  // A slot that is lower than a finger reaches beyond itself.
  const end = slots[0] ? slots[0].y - Math.max(0, LEAST_TAP - slots[0].height) / 2 : height;
  const isLow = height < LOWEST_COLUMN;

  for (const visual of gist.visuals ?? []) {
    const isEdge = visual.fit === 'edge' && slots.length === 0;
    const [side, below] = isEdge ? [0, 0] : [paddingAt(width) + 2, isLow ? (visual.acts ? 0 : 4) : SLOT_GAP];
    const isTitle = visual.tellsAll || visual.tellsName || !(gist.figure || gist.state);
    const isBlank = isTitle && (visual.tellsName || !gist.name);
    const title =
      visual.acts && (hasMark || gist.row)
        ? LEAST_TAP
        : isBlank
          ? hasMark
            ? MARK_LINE
            : SLOT_GAP
          : TITLE_HEIGHT;
    const least = isTitle ? title : gist.figure && (!isLow || isEdge) ? FIGURE_HEIGHT : LEAST_TAP;
    const spare = end - below - least - visual.least.height;
    if (spare < 0 || visual.least.width > width - 2 * side) continue;
    const underMark = hasMark && width < 200 ? Math.min(spare, 16) : 0;
    const grown = isTitle ? least : least + clamp(spare * 0.2, isLow ? 0 : underMark, 36);
    const top = Math.max(grown, end - below - (visual.mostHeight ?? Infinity));
    const area = rect(side, top, width - 2 * side, end - below - top);
    return { heading: rect(0, 0, width, top), slots, stage: { area, visual }, isTitle };
  }
  return { heading: rect(0, 0, width, end), slots };
}

function slotsAtFoot({ width, height }: Size, wanted: number): Rect[] {
  const padding = paddingAt(width);
  if (height < 2 * LEAST_TAP || width - 2 * padding < NARROWEST_CONTROL - SLOT_GAP) return [];
  const [own, foot] =
    height < LOWEST_COLUMN ? [30, Math.min(8, height - 75)] : [height >= 300 ? 52 : 42, padding];
  const pitch = own + SLOT_GAP;
  const count = Math.min(wanted, Math.max(1, Math.floor((height - foot - FIGURE_HEIGHT + SLOT_GAP) / pitch)));
  const top = height - foot + SLOT_GAP - count * pitch;
  return range(count).map((at) => rect(padding, top + at * pitch, width - 2 * padding, own));
}
