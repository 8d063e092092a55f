import * as v from '@/libraries/valibot';
import type { SceneNode, Size } from '@/scene/nodes';
import { defineCard, type CardKind } from '../card';
import { flagField, recordField, textField } from '../fields';
import { isPlainText } from '../parts/plain-text';
import { column, row } from './arrangements';
import { CARD_GAP, mapLeaves, resolveAll } from './container';
import { stackSchema } from './stacks';
import { mapSurfaces } from './surfaces';
import { titleLine } from './title';

const schema = v.object({
  ...stackSchema.entries,
  mode: textField,
  horizontal: flagField,
  keep: recordField,
});

/** Cards that share one surface: stack-in-card and vertical-stack-in-card. */
export const stackInCard: CardKind = defineCard(schema, (config, context) => {
  const { theme } = context;
  const resolved = resolveAll(config.cards, context);
  if (resolved.length === 0) return null;

  const withoutSurfaces = (nodes: SceneNode[], size: Size): SceneNode[] =>
    mapSurfaces(nodes, size, theme, () => []);
  const cards = config.keep?.background ? resolved : resolved.map((card) => mapLeaves(card, withoutSurfaces));
  const gap = config.keep?.margin ? CARD_GAP : 0;
  const body = (config.horizontal || config.mode === 'horizontal' ? row : column)(cards, { gap });
  const padding = (config.keep?.outer_padding ?? config.keep?.margin) ? CARD_GAP : 0;
  return column(isPlainText(config.title) ? [titleLine(context, config.title), body] : [body], {
    gap,
    backdrop: { fill: theme.card, border: theme.divider, radius: theme.cardRadius, padding },
  });
});
