import type { CardContext } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { isLeftToServer } from '@/cards/core/left-to-server';
import type { Row, RowContext } from '@/cards/core/row';
import { withEntityKey } from '@/cards/kit/entities/entity-list';
import { getDotPath, isValiError } from '@/libraries/valibot';
import { warningRow } from './entity-row';
import { foreignRow } from './foreign-row';
import { rowKind, usualRowType } from './kinds';

const DEEPEST_NESTING = 12;

export function createRowContext(base: CardContext, color: unknown, depth: number = 0): RowContext {
  return {
    ...base,
    color,
    row: (config) => resolveRow(config, createRowContext(base, color, depth + 1), depth),
  };
}

function resolveRow(listed: unknown, context: RowContext, depth: number): Row | null {
  const { t } = context.locale;
  const config = withEntityKey(listed);
  if (!isRecord(config)) return null;
  if (depth > DEEPEST_NESTING) return warningRow(context, t('card.tooDeep'));
  const { type, entity } = config;
  const ownType = typeof type === 'string' && type !== 'default' ? type.trim() : undefined;
  try {
    return (rowKind(ownType || usualRowType(String(entity)), context) ?? foreignRow)(config, context);
  } catch (error) {
    if (isLeftToServer(error, ownType)) return foreignRow(config, context);
    if (!isValiError(error)) throw error;
    return warningRow(context, t('card.badOption', { option: getDotPath(error.issues[0]) ?? '' }));
  }
}
