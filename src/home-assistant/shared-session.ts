import { accounts, type Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { ConnectionError } from './errors';
import { openSession } from './open-session';
import type { Session } from './session';

interface Shared {
  session: Promise<Session>;
  users: number;
}

const shared = new Map<string, Shared>();

/**
 * Runs work on the account's socket. Work that overlaps shares one socket, which closes with its last user.
 * The outcome is recorded as the account's status.
 */
export async function withSession<T>(account: Account, work: (session: Session) => Promise<T>): Promise<T> {
  const key = `${account.id} ${account.baseUrl}`;
  const entry = shared.get(key) ?? { session: open(account), users: 0 };
  const retire = (): void => void (shared.get(key) === entry && shared.delete(key));
  shared.set(key, entry);
  entry.users += 1;
  let session: Session | undefined;
  try {
    session = await entry.session;
    void session.closed.then(retire);
    const result = await work(session);
    accounts.update(account.id, { lastStatus: 'ok' });
    return result;
  } catch (error) {
    if (error instanceof ConnectionError) {
      // A socket that has missed an answer may be half open, so later work gets a new one.
      retire();
      accounts.update(account.id, {
        lastStatus: error.fault === 'unauthorized' ? 'unauthorized' : 'unreachable',
      });
    }
    throw error;
  } finally {
    entry.users -= 1;
    if (entry.users === 0) {
      retire();
      session?.close();
    }
  }
}

async function open(account: Account): Promise<Session> {
  // Each rejected token counts towards a ban, so only saving the account again lifts this.
  if (accounts.get(account.id)?.lastStatus === 'unauthorized') throw new ConnectionError('unauthorized');
  const credentials = await readCredentials(account);
  if (!credentials) throw new ConnectionError('unauthorized');
  return openSession({ ...credentials, baseUrl: account.baseUrl });
}
