import * as v from '@/libraries/valibot';
import { remembered } from '@/remembered';
import { CommandError, ConnectionError } from './errors';
import { checked, type Session } from './session';

const configReply = v.object({ state: v.optional(v.string()) });

const GET_CONFIG = { type: 'get_config' };

const checks = new WeakMap<Session, Promise<void>>();
const awaited = new WeakMap<Session, Promise<unknown>>();

/** The server's configuration. Those who ask while an answer is awaited share it. */
export async function askConfig<T>(session: Session, reply: v.Schema<T>): Promise<T> {
  const send = (): Promise<unknown> =>
    session.command(GET_CONFIG, v.unknown()).finally(() => awaited.delete(session));
  return checked(GET_CONFIG, reply, await remembered(awaited, session, send));
}

/**
 * A server that is starting answers, but its entities are missing or unavailable and its translations
 * incomplete. Call this just before sending the commands that it vouches for: it travels in their
 * round trip, and only once for each socket.
 */
export function requireRunning(session: Session): Promise<void> {
  const check = checks.get(session) ?? ask(session);
  checks.set(session, check);
  return check;
}

async function ask(session: Session): Promise<void> {
  const { state = 'RUNNING' } = await askConfig(session, configReply).catch((error: unknown) => {
    if (error instanceof CommandError) return { state: undefined };
    throw error;
  });
  if (state !== 'RUNNING') throw new ConnectionError('starting');
}
