import * as v from '@/libraries/valibot';
import type { Credentials } from '@/storage/credentials';
import { ConnectionError } from './errors';
import { openSocket } from './network';
import { startSession, type Session } from './session';
import type { SocketEvent } from './socket';
import { withTimeout } from './timeout';

const greeting = v.object({
  type: v.picklist(['auth_required', 'auth_ok', 'auth_invalid']),
  ha_version: v.optional(v.string(), ''),
  message: v.optional(v.string(), ''),
});

/** The server's words for a request from a public address, and for one through its cloud. */
const LOCAL_ONLY = ['User cannot authenticate remotely', 'User is local only'];

/** The token is sent only after the other end has greeted as Home Assistant does. See also `openSession`. */
export async function connect(baseUrl: string, { token, headers }: Credentials): Promise<Session> {
  const socket = openSocket(baseUrl, headers);
  let abandoned = false;
  const signedIn = new Promise<Session>((resolve, reject) => {
    const refuse = (error: ConnectionError): void => {
      abandoned = true;
      reject(error);
    };
    const onMessage = (event: SocketEvent): void => {
      // Android ignores a close while it is still connecting, so an abandoned socket can yet open.
      if (abandoned) return socket.close();
      const message = readGreeting(event.data);
      if (!message) return refuse(new ConnectionError('not-home-assistant'));
      if (message.type === 'auth_invalid')
        return refuse(
          new ConnectionError(LOCAL_ONLY.includes(message.message) ? 'local-only' : 'unauthorized'),
        );
      if (message.type === 'auth_required')
        return socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      socket.removeEventListener('message', onMessage);
      socket.send(JSON.stringify({ id: 1, type: 'supported_features', features: { coalesce_messages: 1 } }));
      resolve(startSession(socket, message.ha_version));
    };
    socket.addEventListener('message', onMessage);
    socket.addEventListener('close', (event) => refuse(closedEarly(event)));
  });
  try {
    return await withTimeout(signedIn);
  } catch (error) {
    abandoned = true;
    socket.close();
    throw error;
  }
}

/** Resolves if Home Assistant greets at this origin, and hangs up there. */
export async function awaitGreeting(
  baseUrl: string,
  headers: Credentials['headers'],
  timeoutMs: number,
): Promise<void> {
  const socket = openSocket(baseUrl, headers);
  const greeted = new Promise<void>((resolve, reject) => {
    socket.addEventListener('close', (event) => reject(closedEarly(event)));
    socket.addEventListener('message', (event) => {
      if (readGreeting(event.data)?.type === 'auth_required') resolve();
      else reject(new ConnectionError('not-home-assistant'));
      socket.close();
    });
  });
  await withTimeout(greeted, timeoutMs).finally(() => socket.close());
}

function closedEarly({ message, reason }: SocketEvent): ConnectionError {
  return new ConnectionError('unreachable', message || reason);
}

function readGreeting(data: unknown): v.InferOutput<typeof greeting> | undefined {
  try {
    return v.parse(greeting, JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}
