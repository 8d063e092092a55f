import { useState } from 'react';
import { travelsInClear } from '@/home-assistant/address';
import type { Translate } from '@/i18n/translator';
import { readNetwork } from '@/platform/network-state';
import { accounts, type Account } from '@/storage/accounts';
import { setApprovedNetworks } from '../accounts/manage-accounts';
import type { Ask } from '../parts/use-question';
import { useTranslate } from '../use-records';

/** Resolves with the networks on which the address may be used, or undefined if the owner says no. */
export type Approve = (baseUrl: string) => Promise<string[] | undefined>;

/** Asks once for a plain-http address, and again on each further network. */
export function useApproval(account: Account | undefined, ask: Ask): Approve {
  const t = useTranslate();
  const [unsaved, setUnsaved] = useState<Record<string, string[]>>({});
  return async (baseUrl) => {
    if (!travelsInClear(baseUrl)) return [];
    const stored = account?.baseUrl === baseUrl ? accounts.get(account.id) : undefined;
    const approved = stored ? (stored.approvedNetworks ?? []) : unsaved[baseUrl];
    const network = await readNetwork();
    const added = network.kind === 'local' && !approved?.includes(network.id) ? [network.id] : [];
    if (approved && added.length === 0) return approved;
    const [further] = approved ? added : [];
    const agreed = await ask({
      title: further
        ? t('app.account.networks.question', { network: networkName(further, t) })
        : t('app.account.plainHttp.title'),
      text: t('app.account.plainHttp.text', { address: baseUrl }),
      yes: further ? t('app.account.networks.yes') : t('app.account.plainHttp.yes'),
    });
    if (!agreed) return undefined;
    const networks = [...(approved ?? []), ...added];
    if (stored) setApprovedNetworks(stored, networks);
    else setUnsaved({ ...unsaved, [baseUrl]: networks });
    return networks;
  };
}

export function networkName(id: string, t: Translate): string {
  return id === 'ethernet' || id === 'browser' ? t(`app.account.networks.${id}`) : id;
}
