import type { Card, CardContext, CardKind, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { placeholderCard } from '@/cards/kit/placeholder/placeholder';
import { holdsScript, type IsScript } from '@/cards/kit/templates/holds-script';
import { omitBy } from '@/libraries/es-toolkit';

/** Options that only style a card, and the gestures that a widget does not get. */
const DISPENSABLE = /^(card_mod|uix|theme|hold_action|double_tap_action)|(^|_)(color|styles?)(_|$)/;

/** What a call sends. A colour in there is no style. */
const SENT = /^(service_)?data$/;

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

/** Stands for a value that a script decides. */
export const UNKNOWN = '[[[ ]]]';

/** button-card marks JavaScript with three brackets. */
export function hasScript(value: unknown): boolean {
  return holdsScript(value, (each) => typeof each === 'string' && each.includes('[[['));
}

const STYLE_KEYS = ['style', 'styles', 'card_mod', 'uix'];
/** A dollar before Jinja's braces is a price. */
const SCRIPT = /\[\[\[|\$\{(?![{%])/;

/** Leaves the card to the server where JavaScript stands in any option but its styling. */
export function unlessScripted(kind: CardKind): CardKind {
  return (config, context) => {
    const options = JSON.stringify(config, (key, value: unknown) =>
      STYLE_KEYS.includes(key) ? undefined : value,
    );
    if (SCRIPT.test(options)) throw new LeftToServer();
    return kind(config, context);
  };
}
