import { defineCard } from '@/cards/core/card';
import { flagField, recordField, textField } from '@/cards/core/fields';
import { column, row } from '@/cards/kit/layout/arrangements';
import { CARD_GAP, mapLeaves } from '@/cards/kit/layout/container';
import { stackSchema } from '@/cards/kit/layout/stack';
import { titleLine } from '@/cards/kit/layout/stack-title';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import { isPlainText } from '@/cards/kit/text/plain-text';
import * as v from '@/libraries/valibot';
import type { SceneNode, Size } from '@/scene/nodes';
import { cardOrDivider } from './wrappers';

const schema = v.object({
  ...stackSchema.entries,
  mode: textField,
  horizontal: flagField,
  keep: recordField,
});

/** Cards that share one surface. */
export const sharedSurface = defineCard(schema, (config, context) => {
  const { theme } = context;
  const resolved = config.cards.flatMap((card) => cardOrDivider(card, context) ?? []);
  if (resolved.length === 0) return null;

  const withoutSurfaces = (nodes: SceneNode[], size: Size): SceneNode[] =>
    mapSurfaces(nodes, size, theme, () => []);
  const cards = config.keep?.background ? resolved : resolved.map((card) => mapLeaves(card, withoutSurfaces));
  const gap = config.keep?.margin ? CARD_GAP : 0;
  const body = ((config.horizontal || config.mode === 'horizontal') && !context.fullWidth ? row : column)(
    cards,
    { gap },
  );
  const padding = (config.keep?.outer_padding ?? config.keep?.margin) ? CARD_GAP : 0;
  return column(isPlainText(config.title) ? [titleLine(context, config.title), body] : [body], {
    gap,
    backdrop: { fill: theme.card, border: theme.divider, radius: theme.cardRadius, padding },
  });
});
