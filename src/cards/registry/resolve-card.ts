import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { conditionsMet } from '@/cards/core/conditions/conditions';
import { builtInType } from '@/cards/core/element-type';
import { isRecord, listOf } from '@/cards/core/fields';
import { gridOptionsOf } from '@/cards/core/grid-options';
import { isLeftToServer } from '@/cards/core/left-to-server';
import { placeholderCard } from '@/cards/kit/placeholder/placeholder';
import { formatNumber } from '@/i18n/format';
import { enforce, LIMITS } from '@/limits';
import type { SceneNode, Size } from '@/scene/nodes';
import { group, inset, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { reachesBeyond } from '@/scene/transform';
import { cardKind, customKinds } from '.';
import { errorCard } from './error-card';
import { fittedToPage } from './small-page';

/** Tap areas and the padding of lines may reach this far past a card's edge. */
const MOST_OVERHANG = 8;

/** May put off resolving a card, by giving a stand-in that resolves it when it must. */
export type Deferral = (config: RawConfig, resolve: () => Card | null) => Card | null;

/** What a view gives its cards. */
export type CardSetting = Omit<CardContext, 'card' | 'themed' | 'allowance' | keyof typeof customKinds> & {
  /** The view's theme under those of the server that are named. Absent if the widget keeps its own colours. */
  themeWith?(names: string[]): Theme;
  /** Sees every card being resolved, however often and in whichever way the view is laid out. */
  trace?: Deferral;
};

export function createCardContext(
  base: CardSetting,
  defer: Deferral = (_, resolve) => resolve(),
): CardContext {
  let depth = 0;
  let count = 0;
  const allowance = { inView: LIMITS.generatedInView, inCard: 0, depth: 0 };
  function resolve(config: RawConfig, context: CardContext): Card | null {
    depth += 1;
    try {
      if (!base.trace) return resolveCard(config, context, depth);
      return base.trace(config, () => resolveCard(config, context, depth));
    } finally {
      depth -= 1;
    }
  }
  function contextUnder(themes: string[], theme: Theme): CardContext {
    const context: CardContext = {
      ...base,
      ...customKinds,
      theme,
      allowance,
      themed(name) {
        if (!name || typeof name !== 'string' || !base.themeWith) return context;
        const inner = base.themeWith([...themes, name]);
        return inner === base.theme && themes.length === 0 ? context : contextUnder([...themes, name], inner);
      },
      card(config) {
        enforce('cards', (count += 1));
        return isRecord(config) ? defer(config, () => resolve(config, context)) : resolve({}, context);
      },
    };
    return context;
  }
  return contextUnder([], base.theme);
}

function resolveCard(config: RawConfig, context: CardContext, depth: number): Card | null {
  const type = typeof config.type === 'string' ? builtInType(config.type.trim(), 'card') : '';
  let card: Card | null;
  try {
    if (!type) throw new Error(context.locale.t('card.noType'));
    if (depth > LIMITS.cardDepth) throw new Error(context.locale.t('card.tooDeep'));
    const entityId = typeof config.entity === 'string' ? config.entity : undefined;
    if (config.disabled === true || !conditionsMet(config.visibility, context, entityId)) return null;
    const kind: CardKind = cardKind(type) ?? placeholderCard;
    // A chosen card brings along the themes of its view and section.
    const themes = [...listOf(config.outer_themes), ...(kind.takesTheme ? [config.theme] : [])];
    const inside = themes.reduce((outer: CardContext, name) => outer.themed(name), context);
    card = kind(config, inside);
    card &&= fittedToPage(card, kind, config, inside);
    if (card && config.visibility) card.isConditional = true;
  } catch (error) {
    card = standInFor(config, context, error);
    card = { ...card, grid: { ...card.grid, ...gridOptionsOf(config) } };
  }
  return card && failingAlone(card, config, type, context);
}

function standInFor(config: RawConfig, context: CardContext, error: unknown): Card {
  return isLeftToServer(error, config.type) ? placeholderCard(config, context) : errorCard(context, error);
}

/** Marks the card in the scene, and turns a fault in measuring or drawing it into an error card. */
function failingAlone(card: Card, config: RawConfig, type: string, context: CardContext): Card {
  let shown = card;
  function guarded<T>(use: (card: Card) => T): T {
    try {
      return use(shown);
    } catch (error) {
      return use((shown = standInFor(config, context, error)));
    }
  }
  function boundedHeight(each: Card, width: number): number {
    const height = each.height(width);
    // A container is as tall as its cards, each of which has been checked.
    if (height <= LIMITS.cardHeight || each.arrange) return Math.max(0, height);
    const { locale } = context;
    throw new Error(locale.t('card.tooTall', { most: formatNumber(locale, LIMITS.cardHeight) }));
  }
  function marked({ draw, drawn = 'native' }: Card, size: Size): SceneNode[] {
    const nodes = draw(size);
    if (drawn === 'container') return [group(whole(size), nodes)];
    // A config can give a card fewer rows than it needs. Clipping costs a view, so only then is it done.
    const spills =
      typeof card.grid?.rows === 'number' && reachesBeyond(nodes, inset(whole(size), -MOST_OVERHANG));
    const clip = spills ? context.theme.cardRadius : undefined;
    return [group(whole(size), nodes, { card: { type, drawn }, clip })];
  }
  return {
    ...card,
    // It carries its own mark from here on, so a card that returns it is not counted again.
    drawn: 'container',
    height: (width) => guarded((each) => boundedHeight(each, width)),
    breaks: card.breaks && ((width) => guarded((each) => each.breaks?.(width) ?? [])),
    draw: (size) => guarded((each) => marked(each, size)),
  };
}
