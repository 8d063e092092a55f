import { badgeRows } from '@/cards/badges/badge-rows';
import { resolveBadges } from '@/cards/badges/resolve-badges';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { column, row } from '@/cards/kit/layout/arrangements';

const NARROWEST_SIDE_BY_SIDE = 752;

/** A view's header card and badges. Null if it shows neither. */
export function viewHeader(
  badgeConfigs: unknown,
  header: RawConfig,
  context: CardContext,
  width: number,
): Card | null {
  const { layout = 'center', badges_position: position } = header;
  const card = isRecord(header.card)
    ? context.card(layout === 'center' ? centredText(header.card) : header.card)
    : null;
  const badges = resolveBadges(badgeConfigs, context);
  if (badges.length === 0) return card;

  const isBeside = card && layout === 'responsive' && width >= NARROWEST_SIDE_BY_SIDE;
  const rows = badgeRows(badges, isBeside ? 'end' : layout === 'center' ? 'center' : 'start', context.theme);
  if (!card) return rows;
  return isBeside ? row([card, rows]) : column(position === 'top' ? [rows, card] : [card, rows]);
}

/** A centred header centres the text of a Markdown card too. */
function centredText(card: RawConfig): RawConfig {
  const isText = card.type === 'markdown' && typeof card.content === 'string';
  return isText ? { ...card, content: `<center>\n\n${String(card.content)}\n\n</center>` } : card;
}
