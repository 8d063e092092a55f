import { accounts, noteStatus, type Account } from '@/storage/accounts';
import { readCredentials } from '@/storage/credentials';
import { ConnectionError } from './errors';
import { noteRefusal, requireWelcome } from './local-only';
import { openSession } from './open-session';
import type { Session } from './session';

interface Shared {
  session: Promise<Session>;
  users: number;
  /** The account has changed since, so how this socket fares says nothing about it. */
  isOutdated?: boolean;
}

const shared = new Map<string, Shared>();

/**
 * Runs work on the account's socket. Work that overlaps shares one socket, which closes with its last user.
 * The outcome is recorded as the account's status.
 */
export async function withSession<T>(account: Account, work: (session: Session) => Promise<T>): Promise<T> {
  const key = keyOf(account);
  const entry = shared.get(key) ?? { session: open(account), users: 0 };
  const retire = (): void => void (shared.get(key) === entry && shared.delete(key));
  function record(lastStatus: Account['lastStatus']): void {
    const isCurrent = !entry.isOutdated && accounts.get(account.id)?.baseUrl === account.baseUrl;
    if (isCurrent) noteStatus(account.id, lastStatus);
  }
  shared.set(key, entry);
  entry.users += 1;
  let session: Session | undefined;
  try {
    session = await entry.session;
    void session.closed.then(retire);
    const result = await work(session);
    record('ok');
    return result;
  } catch (error) {
    if (error instanceof ConnectionError) {
      // A socket that has missed an answer may be half open, so later work gets a new one.
      retire();
      record(statusAfter(error));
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

/** Closes the account's socket, which was opened with a token or an approval that no longer holds. */
export function endSession(account: Account): void {
  const entry = shared.get(keyOf(account));
  if (!entry) return;
  entry.isOutdated = true;
  shared.delete(keyOf(account));
  entry.session.then((session) => session.close()).catch(() => undefined);
}

export function statusAfter(error: ConnectionError | undefined): Account['lastStatus'] {
  if (!error) return 'ok';
  return error.fault === 'unauthorized' ? 'unauthorized' : 'unreachable';
}

function keyOf({ id, baseUrl }: Account): string {
  return `${id} ${baseUrl}`;
}

async function open(account: Account): Promise<Session> {
  // Each rejected token counts towards a ban, so only saving the account again lifts this.
  if (accounts.get(account.id)?.lastStatus === 'unauthorized') throw new ConnectionError('unauthorized');
  // Android's keystore fails now and then. Only a token that is absent twice is taken to be gone.
  const credentials =
    (await readCredentials(account).catch(() => undefined)) ??
    (await readCredentials(account).catch(() => Promise.reject(new ConnectionError('secure-storage'))));
  if (!credentials) throw new ConnectionError('unauthorized');
  await requireWelcome(account, credentials);
  return openSession({ ...credentials, baseUrl: account.baseUrl }).catch(async (error: ConnectionError) => {
    if (error.fault === 'local-only') await noteRefusal(account);
    throw error;
  });
}
