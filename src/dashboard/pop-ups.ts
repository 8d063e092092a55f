import type { RawConfig } from '@/cards/core/card';
import { isRecord, textField } from '@/cards/core/fields';
import { isPlainText } from '@/cards/kit/text/plain-text';
import * as v from '@/libraries/valibot';

/** Cards that a view keeps out of sight until a `navigate` action names their hash. */
export interface PopUp {
  /** With its `#`. */
  hash: string;
  title?: string;
  icon?: string;
  /** It closes when it has not been touched for so long. */
  autoCloseMs?: number;
  cards: unknown[];
}

function isPopUp(card: unknown): card is RawConfig {
  return isRecord(card) && card.type === 'custom:bubble-card' && card.card_type === 'pop-up';
}

/** A pop-up without any of these has only its title to show. */
const HEADER_KEYS = 'entity state_content sub_button open_action close_action trigger trigger_entity'.split(
  ' ',
);

function headerOf(head: RawConfig): RawConfig[] {
  return HEADER_KEYS.some((key) => head[key])
    ? [{ ...head, card_type: 'pop-up-header', cards: undefined }]
    : [];
}

/** bubble-card's pop-up holds its cards, or else heads a stack of them. */
function popUpOf(card: RawConfig): PopUp | undefined {
  const cards: unknown[] = Array.isArray(card.cards) ? card.cards : [];
  const [first, ...others] = cards;
  const headsStack = String(card.type).includes('vertical-stack') && isPopUp(first) && !first.cards;
  const [head, content] = headsStack ? [first, others] : [card, cards];
  if (!isPopUp(head)) return undefined;
  const hash = String(head.hash ?? '').replace(/^#?/, '#');
  const inside = [...headerOf(head), ...content];
  const { visibility } = card;
  return {
    hash,
    title: [v.parse(textField, head.name)].find(isPlainText) ?? hash.slice(1),
    icon: v.parse(textField, head.icon),
    autoCloseMs: Number(head.auto_close) > 0 ? Number(head.auto_close) : undefined,
    cards: visibility ? [{ type: 'vertical-stack', visibility, cards: inside }] : inside,
  };
}

/** A view's pop-ups, at any depth, and its config without them. */
export function splitPopUps(view: RawConfig): { config: RawConfig; popUps: PopUp[] } {
  const popUps: PopUp[] = [];
  function remaining(cards: unknown[]): unknown[] {
    return cards.flatMap((card): unknown[] => {
      if (!isRecord(card)) return [card];
      const popUp = popUpOf(card);
      if (!popUp) return [without(card)];
      popUps.push(popUp);
      popUp.cards = remaining(popUp.cards);
      return [];
    });
  }
  function without(holder: RawConfig): RawConfig {
    return Array.isArray(holder.cards) ? { ...holder, cards: remaining(holder.cards) } : holder;
  }
  const sections = Array.isArray(view.sections)
    ? { sections: view.sections.filter(isRecord).map(without) }
    : {};
  const config = { ...without(view), ...sections };
  return { config: popUps.length > 0 ? config : view, popUps };
}
