import { BUILT_IN_DEMO_URL } from '@/demo/address';
import { openDemoSocket } from '@/demo/in-process';
import { createSocket } from '@/platform/socket';
import type { Socket } from './socket';

export const SOCKET_PATH = '/api/websocket';

/** Every socket of the app is opened here. */
export function openSocket(baseUrl: string, headers: Record<string, string> = {}): Socket {
  if (baseUrl === BUILT_IN_DEMO_URL) return openDemoSocket();
  return createSocket(baseUrl.replace(/^http/, 'ws') + SOCKET_PATH, headers) as Socket;
}
