import type { CardKind } from '../card';
import { placeholderCard } from './placeholder';

/** A config asks for something that only the card's own code in a browser can work out. */
export class LeftToServer extends Error {}

/** The kind, or a placeholder where it throws `LeftToServer`. */
export function orPlaceholder(kind: CardKind): CardKind {
  return (config, context) => {
    try {
      return kind(config, context);
    } catch (error) {
      if (error instanceof LeftToServer) return placeholderCard(config, context);
      throw error;
    }
  };
}
