import type { CardKind } from '../card';
import { LeftToServer } from '../placeholder/left-to-server';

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
