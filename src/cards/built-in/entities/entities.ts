import { defineCard, type CardKind } from '@/cards/core/card';
import { flagField, isRecord, listField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { colorChoice } from '@/cards/kit/entities/state-badge';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { isLowPage } from '@/cards/kit/layout/page-room';
import { cardTop, edgeInset } from '@/cards/kit/text/card-title';
import { headerFooter } from '@/cards/rows/header-footer';
import { createRowContext } from '@/cards/rows/resolve-row';
import { ROW_GAP } from '@/cards/rows/row';
import * as v from '@/libraries/valibot';
import { group, rect } from '@/scene/shapes';
import { rowsAsTiles } from './as-tiles';
import { headerToggle } from './header-toggle';

const schema = v.object({
  entities: listField(v.unknown()),
  title: textField,
  icon: textField,
  show_header_toggle: flagField,
  color: rawField,
  state_color: flagField,
  header: rawField,
  footer: rawField,
});

const LOW_ROW_GAP = 2;

export const entitiesCard: CardKind = defineCard(schema, (config, context) => {
  const { entities = [], title, icon } = config;
  const rowContext = createRowContext(context, colorChoice(config) ?? 'state');
  const rows = entities.flatMap((row) => rowContext.row(row) ?? []);
  const toggle = headerToggle(context, config);
  const header = headerFooter(context, config.header, 'header');
  const footer = headerFooter(context, config.footer, 'footer');
  const hasTitle = Boolean(title || icon || toggle);
  // The frontend would draw an empty box.
  if (rows.length === 0 && !hasTitle && !header && !footer) return null;

  const { theme, page } = context;

  function layOut(width: number): Block {
    const blocks = rows.map((row, at) => row(width - 2 * CARD_INSET, at === 0 && !hasTitle && !header));
    const shown = blocks.filter((block) => block.height > 0);
    const list = isLowPage(page) ? stacked(shown.map(closeSet), LOW_ROW_GAP) : stacked(shown, ROW_GAP);
    return stacked([
      ...(header ? [{ ...header(width), keepWithNext: true }] : []),
      cardTop(theme, width, { title, icon, aside: toggle, overlap: 8, page }),
      padded(list, {
        left: CARD_INSET,
        right: CARD_INSET,
        // The first row's tap area reaches above it.
        top: hasTitle && isLowPage(page) ? LOW_ROW_GAP / 2 : 0,
        bottom: footer ? 12 : edgeInset(page),
      }),
      ...(footer ? [footer(width)] : []),
    ]);
  }
  const card = blockCard(context, {
    layOut,
    grid: { columns: 12, rows: 'auto', min_columns: 3 },
    masonrySize: (hasTitle ? 2 : 0) + (entities.length || 1) + (header ? 3 : 0) + (footer ? 3 : 0),
  });
  return { ...card, isConditional: entities.some((row) => isRecord(row) && row.type === 'conditional') };
});
entitiesCard.takesTheme = true;
entitiesCard.asTiles = (config) => rowsAsTiles(config);

/** A row's tap areas reach into the usual gap, so they are clipped to a narrower one. */
function closeSet(row: Block): Block {
  const [side, edge] = [CARD_INSET, LOW_ROW_GAP / 2];
  const clip = rect(-side, -edge, row.width + 2 * side, row.height + 2 * edge);
  return { ...row, nodes: [group(clip, padded(row, { left: side, top: edge }).nodes, { clip: 0 })] };
}
