import type { Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { ConnectionError } from './errors';
import { requireWelcome } from './local-only';
import { openSession } from './open-session';
import type { Session } from './session';

/** A second socket, which never outlives the shared one. How it fares says nothing about the account. */
export async function openSideSession(account: Account, shared: Session): Promise<Session> {
  const credentials = await readCredentials(account).catch(() => undefined);
  if (!credentials || !shared.isOpen) throw new ConnectionError('lost');
  await requireWelcome(account, credentials);
  const session = await openSession({ ...credentials, baseUrl: account.baseUrl });
  void shared.closed.then(() => session.close());
  return session;
}
