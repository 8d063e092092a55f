import type { RawConfig } from '@/cards/card';
import { isRecord, textField } from '@/cards/fields';

/** Cards that a view keeps out of sight until a `navigate` action names their hash. */
export interface PopUp {
  /** With its `#`. */
  hash: string;
  title?: string;
  icon?: string;
  cards: unknown[];
}

/** bubble-card's pop-up holds its cards, or else heads a stack of them. */
function popUpOf(card: unknown): PopUp | undefined {
  if (!isRecord(card)) return undefined;
  const cards: unknown[] = Array.isArray(card.cards) ? card.cards : [];
  const [head, content] = card.type === 'vertical-stack' ? [cards[0], cards.slice(1)] : [card, cards];
  if (!isRecord(head) || head.type !== 'custom:bubble-card' || head.card_type !== 'pop-up') return undefined;
  const hash = String(head.hash ?? '').replace(/^#?/, '#');
  return {
    hash,
    title: textField.parse(head.name) || hash.slice(1),
    icon: textField.parse(head.icon),
    cards: content,
  };
}

/** A view's pop-ups, and its config without them. */
export function splitPopUps(view: RawConfig): { config: RawConfig; popUps: PopUp[] } {
  const popUps: PopUp[] = [];
  function without(holder: RawConfig): RawConfig {
    if (!Array.isArray(holder.cards)) return holder;
    const cards = holder.cards.filter((card) => {
      const popUp = popUpOf(card);
      if (popUp) popUps.push(popUp);
      return !popUp;
    });
    return { ...holder, cards };
  }
  const sections = Array.isArray(view.sections)
    ? { sections: view.sections.filter(isRecord).map(without) }
    : {};
  const config = { ...without(view), ...sections };
  return { config: popUps.length > 0 ? config : view, popUps };
}
