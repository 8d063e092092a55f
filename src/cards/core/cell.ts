import type { SceneNode, Size } from '@/scene/nodes';

/** The least text size and side of a tap area in a fitted view. */
export const LEAST_TEXT = 12;
export const LEAST_TAP = 40;
/** Of a corner that the widget's mark takes, only this much is drawn on. The rest is its tap area. */
export const MARK_LINE = 26;

/** The room that a fitted view gives a card. */
export interface Cell extends Size {
  /** What the widget's mark takes at the top end. Text keeps clear of its line, and controls of all of it. */
  corner?: Size;
}

/** What a card needs of its cell. */
export interface CellNeeds {
  /** Infinite at a width that is too narrow for it. */
  leastHeight(width: number): number;
  /** The size from which it shows all that it has. */
  wish: Size;
  /** It is a picture from edge to edge. */
  isPicture?: boolean;
  /** It has a row to itself, as a heading has. */
  spansRow?: boolean;
}

/** A card as it fills a cell of any size that meets its needs. */
export interface CellShape extends CellNeeds {
  draw(cell: Cell): SceneNode[];
}
