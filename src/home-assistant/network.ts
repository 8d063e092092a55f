import { createSocket } from '@/platform/socket';
import { localServers } from './local-server';
import type { Socket } from './socket';

export const SOCKET_PATH = '/api/websocket';

/** Every socket of the app is opened here. */
export function openSocket(baseUrl: string, headers: Record<string, string> = {}): Socket {
  const local = localServers.get(baseUrl);
  if (local) return local().openSocket();
  return createSocket(baseUrl.replace(/^http/, 'ws') + SOCKET_PATH, headers) as Socket;
}
