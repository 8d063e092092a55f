import { isExcess } from '@/limits';
import type { Size } from '@/scene/nodes';
import { accounts, type Account } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { MINUTE } from '@/time';
import { wasRefused } from '../frame/trouble';
import { hasUnconfirmedSince } from '../taps/unconfirmed-calls';
import { lacksData } from './stored-needs';

/** Ticks are inexact, and one that comes a little early must not cost a whole interval. */
const SLACK_MS = 90_000;
const FIRST_RETRY_MINUTES = 5;
/** Any longer, and a widget would stay grey long after its owner has come home. */
const LONGEST_RETRY_MINUTES = 30;

/** Whether a widget should fetch without being asked to. */
export function isDue(config: WidgetConfig, size: Size): boolean {
  const account = accounts.get(config.accountId);
  if (!account || account.lastStatus === 'unauthorized' || isBackingOff(config, account)) return false;
  const { lastUpdated, refreshMinutes } = config;
  if (lastUpdated === null || hasUnconfirmedSince(account.id, Date.parse(lastUpdated))) return true;
  if (refreshMinutes !== null && havePassed(refreshMinutes, Date.parse(lastUpdated))) return true;
  try {
    return lacksData(config, size);
  } catch {
    // The widget's own draw tells of the fault, which must not hold up the others that are due.
    return false;
  }
}

function isBackingOff({ failures, lastError }: WidgetConfig, account: Account): boolean {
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
