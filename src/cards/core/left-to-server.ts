import { isValiError } from '@/libraries/valibot';

/** A config asks for something that only the card's own code in a browser can work out. */
export class LeftToServer extends Error {}

/** Options that a custom card's adapter cannot read may well work on the server, so they are no error. */
export function isLeftToServer(error: unknown, type: unknown): boolean {
  return error instanceof LeftToServer || (isValiError(error) && String(type).includes('custom:'));
}
