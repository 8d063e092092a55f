import type { RawConfig } from '@/cards/core/card';
import type { CardSetting, Deferral } from '@/cards/registry/resolve-card';
import { partsOf } from '@/dashboard/chosen/card-parts';
import type { FoundCard } from '@/dashboard/chosen/chosen-cards';
import { cardsOf, type ViewCard } from '@/dashboard/view-cards';
import type { Environment } from '@/entities/environment';
import { once } from '@/libraries/es-toolkit';
import { remembered } from '@/remembered';
import type { CardMark, Size } from '@/scene/nodes';
import { walk } from '@/scene/transform';
import type { WidgetConfig } from '@/storage/widget-configs';
import { layOut, type ViewLayout } from './lay-out';

export interface TracedLayout {
  layout: ViewLayout;
  /** For a mark on one of the layout's pages. Undefined for what the view adds itself. */
  sourceOf(mark: CardMark): FoundCard | undefined;
  /** Of the view's cards, those that the layout has left out. */
  leftOut(): ViewCard[];
}

/** Lays a view out so that each card that is drawn can be traced to its config. */
export function tracedLayout(config: WidgetConfig, canvas: Size, env: Environment): TracedLayout | undefined {
  /** The configs that a card was resolved within, and last its own. */
  const lineages = new WeakMap<CardMark, RawConfig[]>();
  const open: RawConfig[] = [];
  const visible: RawConfig[] = [];
  const trace: Deferral = (own, resolve) => {
    open.push(own);
    const lineage = [...open];
    const card = resolve();
    open.pop();
    if (card) visible.push(own);
    return (
      card && {
        ...card,
        draw(size) {
          const nodes = card.draw(size);
          walk(
            nodes,
            (node) => node.kind === 'group' && node.card && remembered(lineages, node.card, () => lineage),
          );
          return nodes;
        },
      }
    );
  };
  // A layout hands its environment on to its cards.
  const tracing: Environment & Pick<CardSetting, 'trace'> = { ...env, trace };
  const layout = layOut(config, canvas, tracing, undefined);
  if (typeof layout === 'string') return undefined;

  const { dashboard, view } = layout;
  const cards = cardsOf(view, env);
  const storedAs = finderAmong(cards);
  const partFinders = new Map<ViewCard, ReturnType<typeof finderAmong>>();
  function sourceOf(mark: CardMark): FoundCard | undefined {
    const lineage = [...(lineages.get(mark) ?? [])].reverse();
    const depth = lineage.findIndex(storedAs);
    // A header's text is centred before it is drawn.
    const stored =
      storedAs(lineage[depth]) ??
      cards.find(({ config: each, key }) => key.includes('/header') && each.type === mark.type);
    if (!stored || depth <= 0) return stored && { stored, shown: stored };
    const partAs = remembered(partFinders, stored, () => {
      const parts = cardsOf(partsOf(stored, dashboard, env).view);
      return finderAmong(parts.length > 1 ? parts : []);
    });
    return { stored, shown: lineage.map(partAs).find(Boolean) ?? stored };
  }
  function leftOut(): ViewCard[] {
    const shown = new Set(visible.map(storedAs));
    return cards.filter((card) => !shown.has(card));
  }
  return { layout, sourceOf, leftOut };
}

/** Generated configs are made anew each time, so they are told by their content. */
function finderAmong(cards: ViewCard[]): (config: RawConfig | undefined) => ViewCard | undefined {
  const byObject = new Map<unknown, ViewCard>(cards.map((card) => [card.config, card]));
  const byContent = once(
    () => new Map(cards.map((card) => [JSON.stringify(card.config), card] as const).reverse()),
  );
  return (config) => byObject.get(config) ?? byContent().get(JSON.stringify(config));
}
