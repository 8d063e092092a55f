import * as v from '@/libraries/valibot';
import type { CardContext, RawConfig } from '../card';
import type { Block } from '../parts/block';

/** A row at the width inside the card's padding. `isFirst` says that nothing in the card is above it. */
export type Row = (width: number, isFirst?: boolean) => Block;

export interface RowContext extends CardContext {
  /** The card's colour for icons, where a row does not choose its own. */
  color: unknown;
  /** Resolves a nested row, which fails alone. Null if it is hidden. */
  row(config: unknown): Row | null;
}

export type RowKind = (config: RawConfig, context: RowContext) => Row | null;

export const ROW_HEIGHT = 40;
export const ROW_GAP = 8;

export function defineRow<Config>(
  schema: v.Schema<Config>,
  resolve: (config: Config, context: RowContext) => Row | null,
): RowKind {
  return (config, context) => resolve(v.parse(schema, config), context);
}
