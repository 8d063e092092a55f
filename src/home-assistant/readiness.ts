import * as v from '@/libraries/valibot';
import { CommandError, ConnectionError } from './errors';
import type { Session } from './session';

const configReply = v.object({ state: v.optional(v.string()) });

const checks = new WeakMap<Session, Promise<void>>();

/**
 * A server that is starting answers, but its entities are missing or unavailable and its translations
 * incomplete. Call this just before sending the commands that it vouches for: it travels in their
 * flight, and only once for each socket.
 */
export function requireRunning(session: Session): Promise<void> {
  const check = checks.get(session) ?? ask(session);
  checks.set(session, check);
  return check;
}

async function ask(session: Session): Promise<void> {
  const { state = 'RUNNING' } = await session
    .command({ type: 'get_config' }, configReply)
    .catch((error: unknown) => {
      if (error instanceof CommandError) return { state: undefined };
      throw error;
    });
  if (state !== 'RUNNING') throw new ConnectionError('starting');
}
