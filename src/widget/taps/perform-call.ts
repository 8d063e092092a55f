import { CommandError, ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { withSession } from '@/home-assistant/shared-session';
import { TIMEOUT_MS, withTimeout } from '@/home-assistant/timeout';
import * as v from '@/libraries/valibot';
import { steadyNow } from '@/platform/steady-now';
import type { PlacedWidget } from '@/platform/widget-types';
import type { CallTap, ServiceCall } from '@/scene/tap';
import { accounts, noteStatus, type Account } from '@/storage/accounts';
import { redraw, redrawAll } from '../draw';
import { currentLocale } from '../environment';
import { decideCall, type Decision } from './decision';
import { expectationsOf } from './expectations';
import { listen, type SentCall } from './listen';
import { showToast } from './notices';
import { expectOutcome, type Outcome } from './outcome';
import { awaitsScriptsEnd } from './script-call';
import { causeOf, legibleRefusal, shortfallOf, whyUnsent } from './trouble';
import { noteUnconfirmed } from './unconfirmed-calls';

const RECHECK_MS = 3000;

export function performCall(tap: CallTap, account: Account, widget: PlacedWidget): Promise<void> {
  const dueAt = Date.now();
  const outcome = expectOutcome(account.id, tap.expect ?? expectationsOf(tap));
  redraw(widget);
  return sendOnce(account, widget, outcome, (session) => decideCall(tap, session, account.id), dueAt);
}

/** Sends at most one call, and none after the limit, and leaves every widget showing the server's state. */
export async function sendOnce(
  account: Account,
  widget: PlacedWidget,
  outcome: Outcome,
  decide: (session: Session) => Promise<Decision>,
  dueAt: number,
): Promise<void> {
  const deadline = dueAt + TIMEOUT_MS;
  const sent: SentCall = {
    accountId: account.id,
    widgetId: widget.widgetId,
    outcome,
    deadline: steadyNow() + deadline - Date.now(),
  };
  const inTime = <T>(work: Promise<T>): Promise<T> => withTimeout(work, sent.deadline - steadyNow());
  let isSent = false;
  let hasListened = true;
  let hasHeardAll = false;
  let trouble: string | undefined;
  let fault: unknown = new ConnectionError('timeout');
  let onConnected!: () => void;
  const connected = new Promise<void>((resolve) => (onConnected = resolve));
  const work = withSession(account, async (session) => {
    onConnected();
    const decision = await inTime(decide(session));
    if ('unsent' in decision) return void (trouble = whyUnsent(decision, account.id));
    // The socket can open after the tap has given up, and Android can freeze a process with its timers.
    if (trouble || Date.now() >= deadline) throw new ConnectionError('timeout');
    noteUnconfirmed(account.id, outcome.tapId, true);
    isSent = true;
    send(session, decision, sent);
    hasHeardAll = await listen(session, sent);
  });
  try {
    await inTime(Promise.race([connected, work]));
    await work;
  } catch (error) {
    fault = error;
    if (isSent) hasListened = await learnWhatHappened(account, sent);
    else trouble = causeOf(error);
  }

  if (sent.refusal) trouble = causeOf(sent.refusal);
  else if (isSent && (sent.answeredAt === undefined || !hasListened) && !outcome.isProven())
    trouble = currentLocale().t('action.unconfirmed', { cause: causeOf(fault) });
  else if (isSent) trouble = shortfallOf(outcome, account.id);
  const hasReverted = outcome.withdraw().length > 0;
  if (isSent) noteUnconfirmed(account.id, outcome.tapId, !hasHeardAll);
  const showStatus = (): unknown =>
    accounts.get(account.id)?.lastStatus !== account.lastStatus && redrawAll(account.id);
  await Promise.all([
    trouble && showToast(widget, trouble),
    hasReverted && redrawAll(account.id),
    work.then(showStatus, showStatus),
  ]);
}

function send(session: Session, call: ServiceCall, sent: SentCall): void {
  const { domain, service, data, target } = call;
  const legible = legibleRefusal(call, sent.accountId);
  sent.isOpenEnded = awaitsScriptsEnd(call);
  session.command({ type: 'call_service', domain, service, service_data: data, target }, v.unknown()).then(
    () => (sent.answeredAt ??= steadyNow()),
    // A broken socket is for the listener to notice.
    (error: unknown) => error instanceof CommandError && (sent.refusal = legible(error)),
  );
}

/**
 * The socket broke with the call on it. A new one only listens: the call may have been carried out.
 * Says whether it could.
 */
async function learnWhatHappened(account: Account, sent: SentCall): Promise<boolean> {
  if (sent.refusal || steadyNow() + RECHECK_MS > sent.deadline) return false;
  const listenAgain = (session: Session): Promise<unknown> => {
    // What is drawn while listening must not say offline.
    noteStatus(account.id, 'ok');
    return listen(session, { ...sent, isOpenEnded: false, deadline: steadyNow() + RECHECK_MS });
  };
  // The account's status tells of a second failure.
  return withSession(account, listenAgain).then(
    () => true,
    () => false,
  );
}
