import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import { remembered } from '@/remembered';
import { generatedView, sectionsOf, storedSections } from './sections';
import type { View } from './views';

export interface ViewCard {
  /** Where it stands now. It is unique in the dashboard, and says nothing after an edit. */
  key: string;
  view: View;
  config: RawConfig;
  /** The section and the cards that it is in, outermost first. */
  holders: RawConfig[];
  /** The list that it is in, and its place there. */
  siblings: unknown[];
  at: number;
}

type Listed = Omit<ViewCard, 'view'>;

export const isIn = (view: View, cardKey: string): boolean =>
  cardKey.slice(0, cardKey.lastIndexOf('/')) === view.key;

const listed = new WeakMap<RawConfig, Listed[]>();

/** A view's cards in order, each before those nested in it. Without `env`, no strategy is run. */
export function cardsOf(view: View, env?: Environment): ViewCard[] {
  const config = env ? generatedView(view.config, env) : view.config;
  const sections = env ? sectionsOf(config, env).map((each) => each.config) : storedSections(config);
  const list = (): Listed[] => [
    ...inside(config.header, [], 'header'),
    ...inside({ cards: config.cards }, [], ''),
    ...sections.flatMap((section, at) =>
      inside({ card: headingOf(section), ...section }, [section], String(at)),
    ),
    ...inside(config.footer, [], 'footer'),
  ];
  const isGenerated = [config, ...sections].some(({ strategy }) => strategy);
  const cards = isGenerated ? list() : remembered(listed, config, list);
  return cards.map((card) => ({ ...card, key: `${view.key}/${card.key}`, view }));
}

/** An older section has a title, which is drawn as this card. */
function headingOf({ title }: RawConfig): unknown {
  return title && { type: 'heading', heading: title };
}

/** Custom cards keep theirs deeper, as in `tabs[].card`. */
function inside(holder: unknown, holders: RawConfig[], key: string): Listed[] {
  if (typeof holder !== 'object' || holder === null) return [];
  return Object.entries(holder).flatMap(([name, value]: [string, unknown]) => {
    if (name !== 'cards' && name !== 'card') return inside(value, holders, `${key}.${name}`);
    const siblings: unknown[] = Array.isArray(value) ? value : [value];
    return siblings.flatMap((config, at) => {
      if (!isRecord(config)) return [];
      const card = { key: `${key}.${name}${at}`.replaceAll('/', ''), config, holders, siblings, at };
      return [card, ...inside(config, [...holders, config], card.key)];
    });
  });
}
