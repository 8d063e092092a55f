import type { EntityState } from '@/home-assistant/entity';
import type { Session } from '@/home-assistant/session';
import { fetchStates } from '@/home-assistant/states';
import type { PlacedWidget } from '@/platform/widget-types';
import type { StepTap } from '@/scene/tap';
import { snapshotKeys } from '@/snapshot/keys';
import { clearPending, pendingTaps } from '@/snapshot/pending';
import { storeStates } from '@/snapshot/store-states';
import { cacheOf } from '@/storage/account-cache';
import type { Account } from '@/storage/accounts';
import { redraw } from '../draw';
import { expectOutcome } from './outcome';
import { pause } from './pause';
import { sendOnce, type Decision } from './perform-call';
import { callOf, expectationOf, isSameNumber, stepped, valueIn, type Setting } from './step-value';

const PAUSE_MS = 1000;

interface Pressed extends Setting {
  /** What the server may hold without anyone else having changed it: the value shown at first, or one sent since. */
  known: number[];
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
  const showsFetched = entity && isSameNumber(valueIn(entity, attribute), shown);
  // A run whose process has died goes on only from the picture that it left behind.
  const isLeftBehind = isSameNumber(own?.value, shown) && !showsFetched;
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
  const outcome = expectOutcome(account.id, [expectationOf(tap.entityId, settings)]);
  const { tapId } = outcome;
  const isLatest = (): boolean => storedRun()?.tapId === tapId;
  cache.set(keyOf(tap), { tapId, settings });
  redraw(widget);

  async function decide(session: Session): Promise<Decision> {
    const states = await fetchStates(session, [tap.entityId]);
    storeStates(cache, states);
    if (!isLatest()) return 'needless';
    const entity = states.get(tap.entityId);
    if (!entity || entity.state === 'unavailable') return 'outdated';
    const holds = ({ attribute }: Setting, value: number): boolean =>
      isSameNumber(valueIn(entity, attribute), value);
    if (!settings.every((each) => each.known.some((value) => holds(each, value)))) return 'outdated';
    // After an earlier call of this run, even the first value must be sent: that call may yet take effect.
    if (settings.every((each) => each.known.length === 1 && holds(each, each.value))) return 'needless';
    const sent = settings.map((each) => ({ ...each, known: [...each.known, each.value] }));
    cache.set(keyOf(tap), { tapId, settings: sent });
    return callOf(tap, settings, entity);
  }

  const pressedAt = Date.now();
  await pause(PAUSE_MS);
  if (isLatest()) await sendOnce(account, widget, outcome, decide, pressedAt + PAUSE_MS);
  if (isLatest()) cache.remove(keyOf(tap));
}
