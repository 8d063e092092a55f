import { networkName } from '@/platform/network-name';
import { readNetwork } from '@/platform/network-state';
import type { PlacedWidget } from '@/platform/widget-types';
import { requestTask } from '@/platform/widgets';
import { accounts, type Account } from '@/storage/accounts';
import { widgetConfigs } from '@/storage/widget-configs';
import { MINUTE } from '@/time';

/** A VPN can stay up with nothing beneath it. On a local network there is no better one to wait for. */
const AWAITED = { none: 'connected', vpn: 'connected', other: 'unmetered', local: undefined } as const;

/** Call it as a task ends. If that has failed to reach the server, Android is asked to tell of a better network. */
export async function awaitNetwork(widget: PlacedWidget): Promise<void> {
  const isNewFailure = (account: Account | undefined): account is Account => !!account && !account.outage;
  if (!isNewFailure(unreachedAccountOf(widget))) return;
  const network = await readNetwork();
  const account = unreachedAccountOf(widget);
  if (!isNewFailure(account)) return;
  accounts.update(account.id, { outage: { network: networkName(network), at: Date.now() } });
  const awaited = AWAITED[network.kind];
  if (awaited) requestTask(widget, awaited);
}

/**
 * Whether the widget is offline from a try on another network, which says nothing about this one.
 * `isAnnounced`: Android has said that the awaited network is there.
 */
export async function hasLeftOutage(widget: PlacedWidget, isAnnounced: boolean): Promise<boolean> {
  const account = unreachedAccountOf(widget);
  if (!account) return false;
  const { outage } = account;
  if (!outage) return true;
  // Android announces at once a network that was there all along, and trying again at that would never end.
  if (isAnnounced && Math.abs(Date.now() - outage.at) >= MINUTE) return true;
  return networkName(await readNetwork()) !== outage.network;
}

/** Makes the next tick try again, whichever network it finds. */
export function forgetOutage(widget: PlacedWidget): void {
  const account = unreachedAccountOf(widget);
  if (account) accounts.update(account.id, { outage: { network: 'gone', at: Date.now() } });
}

function unreachedAccountOf({ widgetId }: PlacedWidget): Account | undefined {
  const config = widgetConfigs.get(widgetId);
  const account = config && accounts.get(config.accountId);
  return account?.lastStatus === 'unreachable' ? account : undefined;
}
