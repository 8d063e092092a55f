import type { Locale } from '@/i18n/locale';
import { isExcess } from '@/limits';
import type { Message } from './message';

/** The faults that tell an owner more than "offline" does. */
const TELLING_FAULTS = [
  'no-network',
  'wrong-network',
  'local-only',
  'banned',
  'certificate',
  'login-page',
  'not-home-assistant',
  'garbled',
  'starting',
  'secure-storage',
  'refused',
  'forbidden',
] as const;

/** The server is there, but will not give this widget its dashboard. The account's others are unaffected. */
export function wasRefused(lastError: string | null): boolean {
  return lastError === 'refused' || lastError === 'forbidden';
}

/** Why a widget is offline, from its `lastError`. */
export function offlineReason(lastError: string | null, { t }: Locale): string | undefined {
  const fault = TELLING_FAULTS.find((each) => each === lastError);
  return fault && t(`widget.fault.${fault}`);
}

/** What stands in place of a view that has never been fetched. */
export function waitingMessage(lastError: string | null, offline: boolean): Message {
  if (lastError === 'failed' || isExcess(lastError)) return lastError;
  if (!offline) return 'loading';
  return lastError === 'wrong-network' ? 'wrongNetwork' : 'notLoaded';
}
