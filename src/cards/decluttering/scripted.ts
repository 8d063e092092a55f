import { omitBy } from '@/libraries/es-toolkit';
import type { Card, CardContext, RawConfig } from '../card';
import { isRecord } from '../fields';
import { placeholderCard } from '../placeholder/placeholder';

/** Options that only style a card, and the gestures that a widget does not get. */
const DISPENSABLE = /^(card_mod|uix|theme|hold_action|double_tap_action)|(^|_)(color|styles?)(_|$)/;

/** What a call sends. A colour in there is no style. */
const SENT = /^(service_)?data$/;

export type IsScript = (value: unknown, key: string) => boolean;

export function holdsScript(value: unknown, isScript: IsScript, key: string = ''): boolean {
  if (isScript(value, key)) return true;
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(([name, item]) => holdsScript(item, isScript, name));
}

/** The card without the scripts that only style it, or a placeholder if it has any others. */
export function unscriptedCard(config: RawConfig, context: CardContext, isScript: IsScript): Card | null {
  function stripped(value: unknown): unknown {
    if (Array.isArray(value)) return value.map(stripped);
    if (!isRecord(value)) return value;
    const kept = omitBy(value, (item, key) => DISPENSABLE.test(key) && holdsScript(item, isScript, key));
    return Object.fromEntries(
      Object.entries(kept).map(([key, item]) => [key, SENT.test(key) ? item : stripped(item)]),
    );
  }
  const plain = stripped(config);
  return holdsScript(plain, isScript) ? placeholderCard(config, context) : context.card(plain);
}
