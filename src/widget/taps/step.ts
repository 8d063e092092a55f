import type { EntityState } from '@/home-assistant/entity';
import type { Session } from '@/home-assistant/session';
import type { PlacedWidget } from '@/platform/widget-types';
import type { StepTap, StepValue } from '@/scene/tap';
import { snapshotKeys } from '@/snapshot/keys';
import { clearPending, pendingTaps } from '@/snapshot/pending';
import { cacheOf } from '@/storage/account-cache';
import type { Account } from '@/storage/accounts';
import { redraw } from '../draw';
import { hasArrived, isAvailable } from './arrival';
import { presentState, type Decision } from './decision';
import { expectOutcome } from './outcome';
import { pause } from '@/pause';
import { sendOnce } from './perform-call';
import { callOf, expectationOf, holds, isSameValue, stepped, type Setting } from './step-value';

const PAUSE_MS = 1000;

interface Pressed extends Setting {
  /** What the server may hold without anyone else having changed it: the value shown at first, or one sent since. */
  known: StepValue[];
}

/** The presses on one entity and service that add up to one call. Both ends of a range share a run. */
interface Run {
  /** Of the latest press, whose task sends the call. */
  tapId: string;
  settings: Pressed[];
}

const keyOf = ({ entityId, service }: StepTap): string => `steps/${entityId}/${service}`;

/** The run's settings after one more press. Undefined at the limit. */
export function afterPress(accountId: string, tap: StepTap): Pressed[] | undefined {
  const { field, attribute, shown } = tap;
  const stored = cacheOf(accountId).get<Run>(keyOf(tap));
  const run = Array.isArray(stored?.settings) ? stored : undefined;
  const own = run?.settings.find((setting) => setting.field === field);
  const isAlive = run && pendingTaps(accountId, tap.entityId).includes(run.tapId);
  const entity = cacheOf(accountId).get<EntityState>(snapshotKeys.state(tap.entityId));
  const showsFetched = entity && holds(entity, attribute, shown);
  // A run whose process has died goes on only from the picture that it left behind.
  const isLeftBehind = isSameValue(own?.value, shown) && !showsFetched;
  const earlier = run && (isAlive || isLeftBehind) ? run.settings : [];
  const start = own && earlier.includes(own) ? own : { field, attribute, value: shown, known: [shown] };
  const value = stepped(start.value, tap);
  return value === undefined ? undefined : [...earlier.filter((each) => each !== own), { ...start, value }];
}

export async function performStep(
  tap: StepTap,
  settings: Pressed[],
  account: Account,
  widget: PlacedWidget,
): Promise<void> {
  const cache = cacheOf(account.id);
  const storedRun = (): Run | undefined => cache.get<Run>(keyOf(tap));
  clearPending(storedRun()?.tapId ?? '');
  const expected = expectationOf(tap, settings);
  const outcome = expectOutcome(account.id, [expected]);
  const { tapId } = outcome;
  const isLatest = (): boolean => storedRun()?.tapId === tapId;
  cache.set(keyOf(tap), { tapId, settings });
  redraw(widget);

  async function decide(session: Session): Promise<Decision> {
    const { entityId } = tap;
    const entity = await presentState(session, account.id, entityId);
    if (!isLatest()) return { unsent: 'needless', entityId };
    if (!isAvailable(entity)) return { unsent: 'unavailable', entityId };
    const isAsKnown = ({ attribute, known }: Pressed): boolean =>
      known.some((value) => holds(entity, attribute, value));
    // "More" is meant of the value shown, but an option is meant for itself.
    if (!tap.options && !settings.every(isAsKnown)) return { unsent: 'outdated', entityId };
    // After an earlier call of this run, even the first value must be sent: that call may yet take effect.
    if (settings.every(({ known }) => known.length === 1) && hasArrived(expected, entity, entity))
      return { unsent: 'needless', entityId };
    const sent = settings.map((each) => ({ ...each, known: [...each.known, each.value] }));
    cache.set(keyOf(tap), { tapId, settings: sent });
    return callOf(tap, settings, entity);
  }

  const pressedAt = Date.now();
  await pause(PAUSE_MS);
  if (isLatest()) await sendOnce(account, widget, outcome, decide, pressedAt + PAUSE_MS);
  if (isLatest()) cache.remove(keyOf(tap));
}
