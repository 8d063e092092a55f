import { cacheOf, soundItems } from '@/storage/account-cache';

const KEY = 'unconfirmed-calls';
const MOST_KEPT = 12;

/** A call whose effects have not been heard to their end. It is stored, since the process may die. */
interface UnconfirmedCall {
  tapId: string;
  at: number;
}

function unconfirmedCalls(accountId: string): UnconfirmedCall[] {
  return soundItems<UnconfirmedCall>(cacheOf(accountId).get(KEY), ({ at }) => typeof at === 'number');
}

export function noteUnconfirmed(accountId: string, tapId: string, isUnconfirmed: boolean): void {
  const others = unconfirmedCalls(accountId).filter((each) => each.tapId !== tapId);
  cacheOf(accountId).set(
    KEY,
    isUnconfirmed ? [...others.slice(1 - MOST_KEPT), { tapId, at: Date.now() }] : others,
  );
}

/** Whether states that were fetched at this time may have been changed by a call since. */
export function hasUnconfirmedSince(accountId: string, time: number): boolean {
  return unconfirmedCalls(accountId).some(({ at }) => time <= at && at <= Date.now());
}
