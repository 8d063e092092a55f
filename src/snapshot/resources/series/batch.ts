import type { Command, Session } from '@/home-assistant/session';
import type * as v from '@/libraries/valibot';

interface Batch {
  ids: Set<string>;
  reply: Promise<unknown>;
}

const gathering = new WeakMap<Session, Map<string, Batch>>();

/**
 * Sends one command for all callers of this turn whose commands differ only in the id, and gives each
 * the whole reply. Series are stored one by one, and this keeps a view of eighty from sending eighty.
 */
export function batched<T>(
  session: Session,
  command: Command,
  idsField: string,
  id: string,
  reply: v.Schema<T>,
): Promise<T> {
  const batches = gathering.get(session) ?? new Map<string, Batch>();
  gathering.set(session, batches);
  const key = JSON.stringify(command);
  const batch: Batch = batches.get(key) ?? {
    ids: new Set(),
    reply: Promise.resolve().then(() => {
      batches.delete(key);
      return session.command({ ...command, [idsField]: [...batch.ids] }, reply);
    }),
  };
  batches.set(key, batch);
  batch.ids.add(id);
  return batch.reply as Promise<T>;
}

/** An id comes from a config, so "constructor" must not find what every object inherits. */
export function rowsFor<Row>(id: string, reply: Record<string, Row[]>): Row[] {
  return (Object.hasOwn(reply, id) && reply[id]) || [];
}
