import { z } from 'zod';
import { ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { withSession } from '@/home-assistant/shared-session';
import { watchStates } from '@/home-assistant/states';
import type { PlacedWidget } from '@/platform/widget-types';
import type { CallTap } from '@/scene/tap';
import { clearPending, setPending } from '@/snapshot/pending';
import { storeStates } from '@/snapshot/store-states';
import { cacheOf } from '@/storage/account-cache';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { redraw, redrawAll } from '../draw';
import { showPlace } from '../place';
import { currentLocale } from '../surroundings';

const PENDING_MS = 15_000;
/** The reply to a call does not carry the new state, and a slow device reports it later. */
const LISTEN_MS = 3000;
const TOAST_MS = 4000;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));

export async function performCall(tap: CallTap, config: WidgetConfig, widget: PlacedWidget): Promise<void> {
  const account = accounts.get(config.accountId);
  if (!account) return redraw(widget);
  const tapId = Math.random().toString(36).slice(2);
  for (const { entityId, ...expected } of tap.expect ?? []) {
    setPending(account.id, entityId, { ...expected, tapId, until: Date.now() + PENDING_MS });
  }
  redraw(widget);
  try {
    await withSession(account, (session) => callAndListen(session, tap, account.id));
    clearPending(account.id, tapId);
    await redrawAll(account.id);
  } catch (error) {
    clearPending(account.id, tapId);
    showPlace(widget.widgetId, { toast: { text: causeOf(error), until: Date.now() + TOAST_MS } });
    redraw(widget);
    await pause(TOAST_MS);
    redraw(widget);
  }
}

async function callAndListen(session: Session, tap: CallTap, accountId: string): Promise<void> {
  const { domain, service, data, target, expect = [] } = tap;
  const call = session.command(
    { type: 'call_service', domain, service, service_data: data, target },
    z.unknown(),
  );
  if (expect.length === 0) return void (await call);
  let onArrival!: () => void;
  const arrived = new Promise<void>((resolve) => (onArrival = resolve));
  const entityIds = expect.map(({ entityId }) => entityId);
  const watching = watchStates(session, entityIds, (changes) => {
    storeStates(cacheOf(accountId), changes);
    if (expect.every(({ entityId, state }) => changes.get(entityId)?.state === state)) onArrival();
  });
  const [, stop] = await Promise.all([call, watching]);
  const timer = setTimeout(onArrival, LISTEN_MS);
  await arrived;
  clearTimeout(timer);
  stop();
}

function causeOf(error: unknown): string {
  const { t } = currentLocale();
  if (error instanceof ConnectionError) return t(`widget.fault.${error.fault}`);
  return t('widget.callFailed', { cause: error instanceof Error ? error.message : String(error) });
}
