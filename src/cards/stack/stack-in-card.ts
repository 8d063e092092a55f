import * as v from '@/libraries/valibot';
import type { SceneNode, Size } from '@/scene/nodes';
import { defineCard, type CardKind } from '../card';
import { adapt } from '../declared-options';
import { flagField, recordField, textField } from '../fields';
import { isPlainText } from '../parts/plain-text';
import { column, row } from './arrangements';
import { CARD_GAP, mapLeaves } from './container';
import { stackSchema } from './stacks';
import { mapSurfaces } from './surfaces';
import { titleLine } from './title';
import { cardOrDivider } from './wrappers';

const schema = v.object({
  ...stackSchema.entries,
  mode: textField,
  horizontal: flagField,
  keep: recordField,
});

/** Cards that share one surface. */
const sharedSurface = defineCard(schema, (config, context) => {
  const { theme } = context;
  const resolved = config.cards.flatMap((card) => cardOrDivider(card, context) ?? []);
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

export const stackInCard: CardKind = adapt(
  {
    project: 'custom-cards/stack-in-card',
    release: '0.2.0',
    options: {
      followed: 'title cards',
      choices: { mode: 'vertical horizontal' },
      nested: { keep: { followed: 'background margin outer_padding', style: 'box_shadow border_radius' } },
    },
  },
  sharedSurface,
);

export const verticalStackInCard: CardKind = adapt(
  {
    project: 'ofekashery/vertical-stack-in-card',
    release: '1.1.4',
    options: { followed: 'title cards horizontal', style: 'styles' },
  },
  (config, context) => {
    const card = sharedSurface(config, context);
    return card && { ...card, grid: { min_columns: 3 } };
  },
);
