import { randomUUID } from 'expo-crypto';
import { listPlacedWidgets } from '@/platform/widgets';
import { cacheOf } from '@/storage/account-cache';
import { accounts, type Account } from '@/storage/accounts';
import { deleteCredentials, writeCredentials } from '@/storage/credentials';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { saveWidget } from '@/widget/save-widget';
import type { Access } from './test-connection';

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
  const account: Account = { id, tokenRef: `token-${id}`, isDemo: false, createdAt, ...existing, ...fields };
  await writeCredentials(account, { token, headers });
  if (existing && existing.baseUrl !== account.baseUrl) cacheOf(id).clear();
  accounts.put(id, account);
  if (existing) void refreshWidgetsOf(account);
  return account;
}

export async function deleteAccount(account: Account): Promise<void> {
  await deleteCredentials(account);
  cacheOf(account.id).clear();
  accounts.remove(account.id);
}

/** A widget that asked for a sign-in should not go on asking until its next interval. */
async function refreshWidgetsOf(account: Account): Promise<void> {
  const placed = await listPlacedWidgets();
  await Promise.all(
    widgetsOf(account).map((config) => {
      const widget = placed.find(({ widgetId }) => widgetId === config.widgetId);
      return widget && saveWidget(config, widget);
    }),
  );
}
