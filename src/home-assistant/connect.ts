import { z } from 'zod';
import type { Credentials } from '@/storage/credentials';
import { ConnectionError } from './errors';
import { openSocket } from './network';
import { startSession, type Session } from './session';
import type { Socket, SocketEvent } from './socket';
import { withTimeout } from './timeout';

const greeting = z.object({
  type: z.enum(['auth_required', 'auth_ok', 'auth_invalid']),
  ha_version: z.string().default(''),
});

export async function connect(baseUrl: string, { token, headers }: Credentials): Promise<Session> {
  const socket = openSocket(baseUrl, headers);
  try {
    return await withTimeout(signIn(socket, token));
  } catch (error) {
    socket.close();
    throw error;
  }
}

/** The token is sent only after the other end has greeted as Home Assistant does. */
function signIn(socket: Socket, token: string): Promise<Session> {
  return new Promise((resolve, reject) => {
    const onFailure = (event: SocketEvent): void =>
      reject(new ConnectionError('unreachable', event.message || event.reason));
    const onMessage = (event: SocketEvent): void => {
      const message = readGreeting(event.data);
      if (!message) return reject(new ConnectionError('not-home-assistant'));
      if (message.type === 'auth_invalid') return reject(new ConnectionError('unauthorized'));
      if (message.type === 'auth_required')
        return socket.send(JSON.stringify({ type: 'auth', access_token: token }));
      socket.removeEventListener('message', onMessage);
      socket.send(JSON.stringify({ id: 1, type: 'supported_features', features: { coalesce_messages: 1 } }));
      resolve(startSession(socket, message.ha_version));
    };
    socket.addEventListener('message', onMessage);
    socket.addEventListener('close', onFailure);
  });
}

function readGreeting(data: unknown): z.infer<typeof greeting> | undefined {
  try {
    return greeting.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}
