import { ConnectionError } from '@/home-assistant/errors';
import type { Command, Session } from '@/home-assistant/session';
import { attempt } from '@/libraries/es-toolkit';
import type * as v from '@/libraries/valibot';
import { steadyNow } from '@/platform/steady-now';
import { remembered } from '@/remembered';
import type { FetchSource } from '../../resource';

type Source = Pick<FetchSource<unknown>, 'session' | 'account' | 'deadline'>;

/** A socket, and how long its answers may take. */
export type Lane = Pick<Source, 'session' | 'deadline'>;

/** The most rows of history that one series asks for on the account's shared socket. */
export const FEW_ROWS = 2400;
/** On one socket. Compressed, that is about a second at 1 Mbit/s. */
const MOST_ROWS_IN_FLIGHT = 15_000;

const traffic = new WeakMap<Session, { rows: number; waiting: (() => void)[] }>();

/** Asks once the socket has room for a reply of about so many rows, so that replies come one after another. */
export async function inTurn<T>(
  { session, deadline }: Lane,
  rows: number,
  ask: () => Promise<T>,
): Promise<T> {
  const flight = remembered(traffic, session, () => ({ rows: 0, waiting: [] }));
  const share = Math.ceil(rows);
  while (flight.rows > 0 && flight.rows + share > MOST_ROWS_IN_FLIGHT)
    await new Promise<void>((resolve) => flight.waiting.push(resolve));
  flight.rows += share;
  try {
    if (steadyNow() >= deadline) throw new ConnectionError('timeout');
    return await ask();
  } finally {
    flight.rows -= share;
    flight.waiting.splice(0).forEach((wake) => wake());
  }
}

const sideSockets = new WeakMap<Session, { opened: Promise<Session>; users: number }>();

/** Runs a long download on a second socket, so that no call or state waits behind it. All series share that one. */
export async function onSideLane<T>(source: Source, work: (lane: Lane) => Promise<T>): Promise<T> {
  const { session, account, deadline } = source;
  const side = remembered(sideSockets, session, () => ({
    opened: import('@/home-assistant/side-session').then((module) =>
      module.openSideSession(account, session),
    ),
    users: 0,
  }));
  side.users += 1;
  try {
    return await work({ session: await side.opened, deadline });
  } finally {
    if ((side.users -= 1) === 0) {
      sideSockets.delete(session);
      side.opened.then((opened) => opened.close()).catch(() => undefined);
    }
  }
}

const gathering = new WeakMap<Session, Map<string, { ids: Set<string>; reply: Promise<unknown> }>>();

/**
 * Sends one command for all callers of this turn whose commands differ only in the id, and gives each
 * the whole reply. Series are stored one by one, and this keeps a view of eighty from sending eighty.
 */
export function batched<T>(
  { session, deadline }: Lane,
  command: Command,
  idsField: string,
  id: string,
  reply: v.Schema<T>,
): Promise<T> {
  const batches = remembered(gathering, session, () => new Map());
  const key = JSON.stringify(command);
  const batch = remembered(batches, key, () => ({
    ids: new Set<string>(),
    reply: Promise.resolve().then((): Promise<T> => {
      batches.delete(key);
      return session.command({ ...command, [idsField]: [...batch.ids] }, reply, deadline - steadyNow());
    }),
  }));
  batch.ids.add(id);
  return batch.reply as Promise<T>;
}

/** An id comes from a config, so "constructor" must not find what every object inherits. */
export function rowsFor<Row>(id: string, reply: Record<string, Row[]>): Row[] {
  return (Object.hasOwn(reply, id) && reply[id]) || [];
}

const LATE_MS = 2000;

/** Marks the stored series as late if this answer is, so that its card can say so. */
export function notingLateness<T extends { isLate?: boolean }, Answer>(
  source: FetchSource<T>,
  answer: Promise<Answer>,
): Promise<Answer> {
  const note = (): void => source.previous && source.onProgress({ ...source.previous, isLate: true });
  // A full storage is reported by the write of the answer.
  const timer = setTimeout(() => attempt(note), LATE_MS);
  return answer.finally(() => clearTimeout(timer));
}
