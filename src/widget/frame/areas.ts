import type { MarkRoom } from '@/dashboard/fitted/mark-room';
import { clamp } from '@/libraries/es-toolkit';
import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';

export const BAR_HEIGHT = 40;
const PADDING = 8;
/** Around the cards of a widget that has no room to spare. */
const TIGHT_PADDING = 6;
const TILE_HEIGHT = 56;
const CAPTION_HEIGHT = 16;
const LOWEST_WITH_TABS = 200;
export const LOWEST_WITH_FOOTER = PADDING + TILE_HEIGHT + BAR_HEIGHT;
/** Of the caption below a single row. */
const ROW_CAPTION = { least: 10, usual: 18 };
const LOWEST_WITH_CAPTION = PADDING + TILE_HEIGHT + ROW_CAPTION.usual;
/** Three buttons and a dated clock time. */
const NARROWEST_FULL_FOOTER = 220;
const NARROWEST_WITH_RAILS = 260;
const RAIL_WIDTH = { tall: 48, usual: BAR_HEIGHT, narrow: 32, narrowWithTime: 36, wideWithTime: 54 };

export interface FrameAreas {
  tabs?: Rect;
  content: Rect;
  /** The buttons, and the time too unless there is a caption. */
  footer?: Rect;
  /** A line for the time. */
  caption?: Rect;
  /** The buttons, after the content of a low widget, and the time too unless it has another place. */
  rail?: Rect;
  /** The time and Previous, before the content of a widget of one row. */
  startRail?: Rect;
  /** In place of all these, on chosen cards that fit one page. */
  mark?: MarkRoom;
}

/** `scale` is how much the canvas is enlarged. */
export type Canvas = Size & { scale?: number };

/** The frame keeps its size on the screen as text is enlarged, or it would leave the cards less room. */
function unscaled(length: number, { scale = 1 }: Canvas): number {
  return length / Math.min(Math.max(1, scale), 1.5);
}

/** The frame of a view with one page. A low widget sheds its tabs first, and then its footer for a rail. */
export function frameAreas(canvas: Canvas, wantsTabs: boolean, hasButtons: boolean = false): FrameAreas {
  const { width, height } = canvas;
  if (height < LOWEST_WITH_FOOTER) {
    // A narrow widget gives up its margins for the caption, and a wide one has the width for a better target.
    const lowest = LOWEST_WITH_CAPTION - (width < NARROWEST_WITH_RAILS ? TIGHT_PADDING : 0);
    if (height < lowest) return besideTimeRail(canvas);
    const areas = oneRow(canvas);
    return hasButtons ? withRail(areas, canvas) : areas;
  }
  const [bar, padding] = [unscaled(BAR_HEIGHT, canvas), unscaled(PADDING, canvas)];
  const tabs = wantsTabs && height >= LOWEST_WITH_TABS ? rect(0, 0, width, bar) : undefined;
  const top = (tabs?.height ?? 0) + padding;
  const content = rect(padding, top, width - 2 * padding, height - bar - top);
  return { tabs, content, footer: rect(0, height - bar, width, bar) };
}

/** The frame of a view with pages: Previous, the page's number and Next at every size. */
export function pagedAreas(canvas: Canvas, wantsTabs: boolean): FrameAreas {
  const { width, height } = canvas;
  const isWide = width >= NARROWEST_WITH_RAILS;
  if (height < LOWEST_WITH_FOOTER) return isWide ? betweenRails(canvas) : withRail(oneRow(canvas), canvas);
  // A widget of two rows holds a third row of tiles if its buttons stand beside them.
  const hasRoomForRail =
    width >= unscaled(NARROWEST_WITH_RAILS, canvas) && height >= unscaled(4 * BAR_HEIGHT, canvas);
  if (hasRoomForRail && height < LOWEST_WITH_TABS) return besideTallRail(canvas);
  const areas = frameAreas(canvas, wantsTabs);
  return width >= NARROWEST_FULL_FOOTER ? areas : withCaption(areas, canvas);
}

/** The margins give way to the caption first, and then the tile and the caption both shrink. */
function oneRow({ width, height }: Size): FrameAreas {
  const captionHeight = clamp(Math.floor((height - 26) * 0.4), ROW_CAPTION.least, ROW_CAPTION.usual);
  const margin = clamp(height - captionHeight - TILE_HEIGHT, 0, PADDING);
  const bottom = Math.min(margin + TILE_HEIGHT, height - captionHeight);
  const content = rect(margin, margin, width - 2 * margin, bottom - margin);
  return { content, caption: rect(0, bottom, width, height - bottom) };
}

function besideTimeRail({ width, height }: Size): FrameAreas {
  const railWidth = width >= NARROWEST_FULL_FOOTER ? RAIL_WIDTH.wideWithTime : RAIL_WIDTH.narrowWithTime;
  const rail = rect(width - railWidth, 0, railWidth, height);
  const top = Math.max(0, (height - TILE_HEIGHT) / 2);
  const left = Math.min(PADDING, top);
  return { content: rect(left, top, rail.x - left - 2, height - 2 * top), rail };
}

/** Two cells across have no room for a full button beside a tile. */
function withRail({ content, caption }: FrameAreas, { width, height }: Size): FrameAreas {
  const railWidth = width >= NARROWEST_FULL_FOOTER ? RAIL_WIDTH.usual : RAIL_WIDTH.narrow;
  const rail = rect(width - railWidth, 0, railWidth, height);
  return {
    rail,
    content: { ...content, width: rail.x - content.x },
    caption: caption && { ...caption, width: rail.x },
  };
}

function betweenRails(canvas: Canvas): FrameAreas {
  const { width, height } = canvas;
  const [start, end] = [RAIL_WIDTH.tall - 2, RAIL_WIDTH.usual];
  const rowHeight = Math.min(height, Math.max(TILE_HEIGHT, height - 2 * 12));
  return {
    startRail: rect(0, 0, start, height),
    content: rect(start, (height - rowHeight) / 2, width - start - end, rowHeight),
    rail: rect(width - end, 0, end, height),
  };
}

function besideTallRail(canvas: Canvas): FrameAreas {
  const { width, height } = canvas;
  const padding = unscaled(TIGHT_PADDING, canvas);
  const railWidth = unscaled(RAIL_WIDTH.tall, canvas);
  const rail = rect(width - railWidth, 0, railWidth, height);
  return { content: rect(padding, padding, rail.x - padding, height - 2 * padding), rail };
}

/** A narrow footer is all buttons, below a line for the time. */
function withCaption({ tabs, content, footer }: FrameAreas, canvas: Canvas): FrameAreas {
  const { width, height } = canvas;
  const top = (tabs?.height ?? 0) + unscaled(TIGHT_PADDING, canvas);
  const bottom = Math.max(top + TILE_HEIGHT, (footer?.y ?? height) - CAPTION_HEIGHT);
  return {
    tabs,
    content: { ...content, y: top, height: bottom - top },
    caption: rect(0, bottom, width, CAPTION_HEIGHT),
    footer: rect(0, bottom + CAPTION_HEIGHT, width, height - bottom - CAPTION_HEIGHT),
  };
}
