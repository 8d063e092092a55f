import { isExcess } from '@/limits';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { wasRefused } from '../frame/trouble';
import { hasUnconfirmedSince } from '../taps/unconfirmed-calls';

/** Ticks come about this often. */
export const TICK_MINUTES = 5;
/** In minutes. */
export const REFRESH_INTERVALS = [5, 15, 30, 60];

/** Ticks are inexact, and one that comes a little early must not cost a whole interval. */
const SLACK_MS = 90_000;
const FIRST_RETRY_MINUTES = 5;
/** Any longer, and a widget would stay grey long after its owner has come home. */
const LONGEST_RETRY_MINUTES = 30;

/** Whether a widget should fetch without being asked to, now or within so many minutes. */
export function isDue(config: WidgetConfig, withinMinutes: number = 0): boolean {
  if (isBackingOff(config)) return false;
  const { accountId, lastUpdated, refreshMinutes } = config;
  if (lastUpdated === null || hasUnconfirmedSince(accountId, Date.parse(lastUpdated))) return true;
  return refreshMinutes !== null && havePassed(refreshMinutes - withinMinutes, Date.parse(lastUpdated));
}

/** Whether data of this time has missed its refresh by two ticks. A manual widget has the longest interval's time. */
export function isOverdue({ refreshMinutes }: WidgetConfig, updatedAt: number, now: number): boolean {
  const interval = refreshMinutes ?? Math.max(...REFRESH_INTERVALS);
  return now - updatedAt >= (interval + 2 * TICK_MINUTES) * MINUTE;
}

/** Whether it must not fetch unless its owner asks. */
export function isBackingOff({ accountId, failures, lastError }: WidgetConfig): boolean {
  const account = accounts.get(accountId);
  if (!account || account.lastStatus === 'unauthorized') return true;
  if (!failures) return false;
  const isOwnFault = lastError === 'failed' || wasRefused(lastError) || isExcess(lastError);
  const serverIsBack = !isOwnFault && account.lastStatus === 'ok';
  const wait = Math.min(FIRST_RETRY_MINUTES * 2 ** (failures.count - 1), LONGEST_RETRY_MINUTES);
  return !serverIsBack && !havePassed(wait, failures.lastAt);
}

/** True too if the clock has been set back to before `since`, or that is no time at all. */
function havePassed(minutes: number, since: number): boolean {
  const age = Date.now() - since;
  return !(age >= 0 && age < minutes * MINUTE - SLACK_MS);
}
