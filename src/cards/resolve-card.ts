import type { SceneNode, Size } from '@/scene/nodes';
import { group, whole } from '@/scene/shapes';
import type { Card, CardContext, RawConfig } from './card';
import { conditionsMet } from './conditions';
import { errorCard } from './error/error-card';
import { isRecord } from './fields';
import { gridOptionsOf } from './grid-options';
import { placeholderCard } from './placeholder/placeholder';
import { cardKind } from './registry';

const DEEPEST_NESTING = 24;

/** May put off resolving a card, by giving a stand-in that resolves it when it must. */
export type Deferral = (config: RawConfig, resolve: () => Card | null) => Card | null;

export function createCardContext(
  base: Omit<CardContext, 'card'>,
  defer: Deferral = (_, resolve) => resolve(),
): CardContext {
  let depth = 0;
  function resolve(config: RawConfig): Card | null {
    depth += 1;
    try {
      return resolveCard(config, context, depth);
    } finally {
      depth -= 1;
    }
  }
  const context: CardContext = {
    ...base,
    card: (config) => (isRecord(config) ? defer(config, () => resolve(config)) : resolve({})),
  };
  return context;
}

function resolveCard(config: RawConfig, context: CardContext, depth: number): Card | null {
  const type = typeof config.type === 'string' ? config.type.trim() : '';
  let card: Card | null;
  try {
    if (!type) throw new Error(context.locale.t('card.noType'));
    if (depth > DEEPEST_NESTING) throw new Error(context.locale.t('card.tooDeep'));
    const entityId = typeof config.entity === 'string' ? config.entity : undefined;
    if (config.disabled === true || !conditionsMet(config.visibility, context, entityId)) return null;
    card = (cardKind(type) ?? placeholderCard)(config, context);
  } catch (error) {
    card = errorCard(context, error);
  }
  return card && failingAlone({ ...card, grid: { ...card.grid, ...gridOptionsOf(config) } }, type, context);
}

/** Marks the card in the scene, and turns a fault in measuring or drawing it into an error card. */
function failingAlone(card: Card, type: string, context: CardContext): Card {
  let shown = card;
  function guarded<T>(use: (card: Card) => T): T {
    try {
      return use(shown);
    } catch (error) {
      return use((shown = errorCard(context, error)));
    }
  }
  function marked({ draw, drawn = 'native' }: Card, size: Size): SceneNode[] {
    return [group(whole(size), draw(size), drawn === 'container' ? undefined : { card: { type, drawn } })];
  }
  return {
    ...card,
    // It carries its own mark from here on, so a card that returns it is not counted again.
    drawn: 'container',
    height: (width) => guarded((each) => each.height(width)),
    breaks: card.breaks && ((width) => guarded((each) => each.breaks?.(width) ?? [])),
    draw: (size) => guarded((each) => marked(each, size)),
  };
}
