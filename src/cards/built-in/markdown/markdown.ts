import { defineCard, type CardContext, type CardKind } from '@/cards/core/card';
import { flagField, numberField, rawField, textField } from '@/cards/core/fields';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { asText, rendered, type Rendered } from '@/cards/kit/templates/template';
import { alertBlock } from '@/cards/kit/text/alert';
import { cardTop, edgeInset } from '@/cards/kit/text/card-title';
import { textBlock } from '@/cards/kit/text/text-block';
import { actionKind } from '@/cards/kit/tile/tile-controls';
import { actionControl } from '@/entities/actions';
import * as v from '@/libraries/valibot';
import { whole } from '@/scene/shapes';
import { textsOf } from '@/scene/transform';
import { keptMarkup } from '@/snapshot/resources/markup';
import { markdownDocument } from './document';

// Loose, since templates can read any key of the config.
const schema = v.looseObject({
  content: v.mapped(v.union([v.string(), v.number()]), String),
  title: textField,
  text_only: flagField,
  show_empty: flagField,
  card_size: numberField,
  tap_action: rawField,
});

const MOST_SPOKEN = 400;

export const markdownCard: CardKind = defineCard(schema, (config, context) => {
  const { theme } = context;
  const { value, error, isFaulty } = rendered(context, config.content, { config });
  const source = value === null ? '' : asText(value);
  if (config.show_empty === false && !error && !source?.trim()) return null;

  const title = config.text_only ? undefined : config.title;
  const content =
    source === undefined
      ? standIn(context, { error, isFaulty })
      : markdownDocument(context, keptMarkup(context.home, config.content, source));
  const [side, bottom] = config.text_only ? [4, 2] : [CARD_INSET, edgeInset(context.page)];
  const layOut = (width: number): Block =>
    stacked([
      config.text_only
        ? { width, height: 2, nodes: [], keepWithNext: true }
        : cardTop(theme, width, { title, page: context.page }),
      padded(content(width - 2 * side), { left: side, right: side, bottom }),
    ]);
  const card = blockCard(context, {
    layOut,
    bare: config.text_only,
    masonrySize: config.card_size ?? Math.round(config.content.split('\n').length / 2) + (title ? 1 : 0),
  });
  const action = actionKind(config.tap_action) ? config.tap_action : { action: 'more-info' };
  return {
    ...card,
    draw(size) {
      const nodes = card.draw(size);
      // A screen reader knows a widget only by its tap areas, so this one says the text.
      const control = actionControl(context, action, undefined, title);
      const spoken = textsOf(nodes).join(' ').slice(0, MOST_SPOKEN);
      const body = control?.tap.kind === 'open' && spoken ? { ...control, label: spoken } : control;
      return [...controlArea(whole(size), body, theme.cardRadius), ...nodes];
    },
  };
});
markdownCard.takesTheme = true;

/** In place of a template's result. The template itself is never shown. */
function standIn({ theme, locale }: CardContext, { error, isFaulty }: Rendered): (width: number) => Block {
  if (!error || !isFaulty) {
    const words = locale.t(error === undefined ? 'card.loading' : 'list.failed');
    return (width) => textBlock(words, { size: 14, color: theme.secondaryText }, width);
  }
  return (width) =>
    alertBlock(theme, 'error', width, (room) =>
      stacked([
        textBlock(locale.t('list.templateError'), { size: 14, weight: 500, color: theme.text }, room),
        textBlock(error, { size: 12, color: theme.secondaryText }, room, 3),
      ]),
    );
}
