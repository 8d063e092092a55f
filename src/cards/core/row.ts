import type { SceneNode, Size } from '@/scene/nodes';
import type { CardContext, RawConfig } from './card';

/** A piece of a card that has been laid out, with its nodes placed from its own top left. */
export interface Block extends Size {
  nodes: SceneNode[];
  /** Heights inside it at which it may continue on the next page. */
  breaks?: number[];
  /** So much of its top stays with what is above it when a page ends there, as a dividing line should. */
  lead?: number;
  /** A page never ends with it. */
  keepWithNext?: boolean;
}

/** A row at the width inside the card's padding. `isFirst` says that nothing in the card is above it. */
export type Row = (width: number, isFirst?: boolean) => Block;

export interface RowContext extends CardContext {
  /** The card's colour for icons, where a row does not choose its own. */
  color: unknown;
  /** Resolves a nested row, which fails alone. Null if it is hidden. */
  row(config: unknown): Row | null;
}

export type RowKind = (config: RawConfig, context: RowContext) => Row | null;
