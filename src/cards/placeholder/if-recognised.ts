import { isValiError } from '@/libraries/valibot';
import type { CardKind } from '../card';
import { placeholderCard } from './placeholder';

/**
 * For a type that several cards or several formats of config go by. Options that the adapter cannot read
 * may well work on the server, so they make a placeholder and not an error.
 */
export function ifRecognised(kind: CardKind): CardKind {
  return (config, context) => {
    try {
      return kind(config, context);
    } catch (error) {
      if (isValiError(error)) return placeholderCard(config, context);
      throw error;
    }
  };
}
