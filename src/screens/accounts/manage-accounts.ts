import { randomUUID } from 'expo-crypto';
import type { Access } from '@/home-assistant/open-session';
import { endSession } from '@/home-assistant/shared-session';
import { clearWebData } from '@/platform/web-view';
import { clearPictures } from '@/snapshot/resources/picture-store';
import { cacheOf } from '@/storage/account-cache';
import { accounts, type Account } from '@/storage/accounts';
import { deleteCredentials, writeCredentials } from '@/storage/credentials';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { refreshesEnded } from '@/widget/refresh';
import { updateWidgets } from '../widgets/update-widgets';

type AccountDetails = Access & Pick<Account, 'name' | 'lastStatus'> & { isDemo?: boolean };

export function accountsByAge(): Account[] {
  return accounts.all().sort((one, other) => one.createdAt.localeCompare(other.createdAt));
}

export function widgetsOf(account: Account): WidgetConfig[] {
  return widgetConfigs.all().filter((config) => config.accountId === account.id);
}

export async function saveAccount(details: AccountDetails, existing?: Account): Promise<Account> {
  const { token, headers, ...fields } = details;
  const id = existing?.id ?? randomUUID();
  const createdAt = new Date().toISOString();
  const hasMoved = existing !== undefined && existing.baseUrl !== fields.baseUrl;
  // A key of its own for each address, so that no token can meet the other one, even in the middle of this.
  const tokenRef = existing && !hasMoved ? existing.tokenRef : `token-${randomUUID()}`;
  const account: Account = {
    id,
    isDemo: false,
    createdAt,
    ...existing,
    ...fields,
    tokenRef,
    refusedOn: undefined,
  };
  await writeCredentials(account, { token, headers });
  accounts.put(id, account);
  if (!existing) return account;
  endSession(existing);
  if (hasMoved) await wipe(existing);
  // A widget that asked for a sign-in should not go on asking until its next interval.
  void updateWidgets(id);
  return account;
}

export function setApprovedNetworks(account: Account, approvedNetworks: string[]): void {
  accounts.update(account.id, { approvedNetworks });
  endSession(account);
  void updateWidgets(account.id);
}

/** The row goes last, so that a deletion that fails can be tried again. */
export async function deleteAccount(account: Account): Promise<void> {
  await wipe(account);
  accounts.remove(account.id);
  // A picture that was on its way is stored when it arrives.
  void refreshesEnded().then(() => clearFetched(account));
}

async function wipe(account: Account): Promise<void> {
  await deleteCredentials(account);
  endSession(account);
  clearFetched(account);
  await clearWebData();
}

function clearFetched({ id }: Account): void {
  clearPictures(id);
  cacheOf(id).clear();
}
