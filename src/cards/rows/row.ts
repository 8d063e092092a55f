import type { Row, RowContext, RowKind } from '@/cards/core/row';
import * as v from '@/libraries/valibot';

export const ROW_HEIGHT = 40;
export const ROW_GAP = 8;

export function defineRow<Config>(
  schema: v.Schema<Config>,
  resolve: (config: Config, context: RowContext) => Row | null,
): RowKind {
  return (config, context) => resolve(v.parse(schema, config), context);
}
