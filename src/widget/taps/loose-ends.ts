import { cacheOf, soundItems } from '@/storage/account-cache';

const KEY = 'loose-ends';
const MOST_KEPT = 12;

/** A call whose effects have not been heard to their end. It is stored, since the process may die. */
interface LooseEnd {
  tapId: string;
  at: number;
}

function looseEndsOf(accountId: string): LooseEnd[] {
  return soundItems<LooseEnd>(cacheOf(accountId).get(KEY), ({ at }) => typeof at === 'number');
}

export function noteLooseEnd(accountId: string, tapId: string, isLoose: boolean): void {
  const others = looseEndsOf(accountId).filter((each) => each.tapId !== tapId);
  cacheOf(accountId).set(KEY, isLoose ? [...others.slice(1 - MOST_KEPT), { tapId, at: Date.now() }] : others);
}

/** Whether states that were fetched at this time may have been changed by a call since. */
export function hasLooseEndSince(accountId: string, time: number): boolean {
  return looseEndsOf(accountId).some(({ at }) => time <= at && at <= Date.now());
}
