import { uniq } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { networkName } from '@/platform/network-name';
import { readNetwork } from '@/platform/network-state';
import { accounts, type Account } from '@/storage/accounts';
import type { Credentials } from '@/storage/credentials';
import { parseJson } from '@/storage/store';
import { ConnectionError } from './errors';
import { requestServer, textOf } from './http';

// A user may be allowed to sign in only from the server's own network. Each try from elsewhere counts towards a ban.

const TIMEOUT_MS = 5000;

/** The login page offers to remember a visitor by the very rule that admits a local-only user. */
const providers = v.object({ preselect_remember_me: v.boolean() });

/** Whether the server takes this phone to be on its own network, if it says. Asking takes no token. */
export async function countsAsLocal(
  { baseUrl }: Account,
  { headers }: Credentials,
): Promise<boolean | undefined> {
  const request = { headers, timeoutMs: TIMEOUT_MS };
  const reply = await requestServer(baseUrl, '/auth/providers', request).catch(() => undefined);
  return reply && v.parsed(providers, parseJson(textOf(reply)))?.preselect_remember_me;
}

/** Throws where a user who is known to be local only would be refused. If the server does not say, each network gets one try. */
export async function requireWelcome(account: Account, credentials: Credentials): Promise<void> {
  const refusedOn = accounts.get(account.id)?.refusedOn;
  if (!refusedOn) return;
  const isWelcome =
    (await countsAsLocal(account, credentials)) ?? !refusedOn.includes(networkName(await readNetwork()));
  if (!isWelcome) throw new ConnectionError('local-only');
}

export async function noteRefusal({ id }: Account): Promise<void> {
  const network = networkName(await readNetwork());
  accounts.update(id, { refusedOn: uniq([...(accounts.get(id)?.refusedOn ?? []), network]) });
}
