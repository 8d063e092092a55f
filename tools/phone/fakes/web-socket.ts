import NodeWebSocket from 'ws';
import { logConnection } from '../connection-log';
import { unreachable, type Connection, type SentMessage } from '../device';
import { Timers } from '../timers';
import type { Fake } from './fake';

type Listener = (event: object) => void;

const STATES = { CONNECTING: 0, OPEN: 1, CLOSING: 2, CLOSED: 3 };
/** OkHttp negotiates compression as `ws` does, but sends shorter messages as they are. */
export const LEAST_COMPRESSED = 1024;
/** As `modules/network-guard` sets it. */
export const UPGRADE_TIMEOUT_MS = 12_000;

/** OkHttp throws at these on a thread of React Native's, where nothing catches it. */
function endsTheApp({ url, headers }: Connection): boolean {
  const { hostname, port } = new URL(url);
  const isBadHeader = ([name, value]: [string, string]): boolean =>
    !/^[!-~]+$/.test(name) || /[^\t -~]/.test(value);
  return (
    port === '0' ||
    hostname.split('.').some((label) => label.length > 63) ||
    Object.entries(headers).some(isBadHeader)
  );
}

/** React Native's WebSocket on Android, with its quirks. */
export const webSocket: Fake = ({ device, lifetime }) => {
  const nativeTimers = new Timers(device.clock, lifetime);

  class WebSocket {
    readyState = STATES.CONNECTING;
    private readonly listeners = new Map<string, Set<Listener>>();
    private readonly connection: Connection;
    private socket?: NodeWebSocket;

    constructor(url: string, _protocols?: unknown, options?: { headers?: Record<string, string> }) {
      this.connection = { url, headers: options?.headers ?? {}, sent: [], receivedBytes: 0, isOpen: false };
      if (!lifetime.isAlive) return;
      if (endsTheApp(this.connection)) device.faults.push(new Error(`OkHttp would throw at ${url}.`));
      device.connections.push(this.connection);
      logConnection(device, url);
      const obstacle = unreachable(device.network, url);
      if (obstacle) nativeTimers.start(() => this.fail(obstacle), 0);
      else this.connect();
    }

    addEventListener(type: string, listener: Listener): void {
      this.listeners.set(type, (this.listeners.get(type) ?? new Set()).add(listener));
    }

    removeEventListener(type: string, listener: Listener): void {
      this.listeners.get(type)?.delete(listener);
    }

    send(data: string): void {
      if (this.readyState === STATES.CONNECTING) throw new Error('INVALID_STATE_ERR');
      if (!this.connection.isOpen) return;
      const message = JSON.parse(data) as SentMessage;
      this.connection.sent.push(message);
      const result = device.network.answer?.(message);
      if (result === undefined) return this.socket?.send(data, { compress: data.length >= LEAST_COMPRESSED });
      const reply = JSON.stringify({ id: message.id, type: 'result', success: true, result });
      nativeTimers.start(() => this.dispatch('message', { data: reply }), 0);
    }

    /** Android ignores this while the socket is connecting, and the socket may open afterwards. */
    close(): void {
      if (this.readyState >= STATES.CLOSING) return;
      this.readyState = STATES.CLOSING;
      if (this.connection.isOpen) this.socket?.close(1000);
      this.connection.isOpen = false;
    }

    private connect(): void {
      const { connection } = this;
      const headers = {
        origin: new URL(connection.url).origin.replace(/^ws/, 'http'),
        ...connection.headers,
      };
      const socket = (this.socket = new NodeWebSocket(connection.url, { headers }));
      const withdraw = lifetime.onEnd(() => {
        connection.isOpen = false;
        socket.terminate();
      });
      const stopListening = device.onNetworkChanged(() => {
        this.fail('Software caused connection abort');
        socket.terminate();
      });
      const upgradeTimeout = nativeTimers.start(() => {
        this.fail('timeout');
        socket.terminate();
      }, UPGRADE_TIMEOUT_MS);
      for (const end of ['open', 'close']) socket.on(end, () => nativeTimers.clear(upgradeTimeout));
      // A redirect ends here too, since the app's native module tells OkHttp not to follow one.
      socket.on('unexpected-response', (_request, { statusCode, statusMessage }) => {
        this.fail(`Expected HTTP 101 response but was '${statusCode} ${statusMessage}'`);
        socket.terminate();
      });
      socket.on('open', () => {
        connection.isOpen = true;
        this.readyState = STATES.OPEN;
        this.dispatch('open');
      });
      socket.on('message', (data: Buffer) => {
        connection.receivedBytes += data.length;
        this.dispatch('message', { data: data.toString() });
      });
      socket.on('error', (error) => this.fail(error.message));
      socket.on('close', (code, reason) => {
        withdraw();
        stopListening();
        if (code === 1006) this.fail('Connection reset');
        else this.end(code, reason.toString());
      });
    }

    /** The error event carries nothing; the cause comes as the reason of the close event. */
    private fail(reason: string): void {
      this.end(1006, reason, () => this.dispatch('error'));
    }

    private end(code: number, reason: string, beforeClose?: () => void): void {
      if (this.readyState === STATES.CLOSED) return;
      this.readyState = STATES.CLOSED;
      this.connection.isOpen = false;
      beforeClose?.();
      this.dispatch('close', { code, reason });
    }

    private dispatch(type: string, details?: object): void {
      for (const listener of [...(this.listeners.get(type) ?? [])]) {
        if (lifetime.isAlive) listener({ type, ...details });
      }
    }
  }
  Object.assign(WebSocket.prototype, STATES);
  return { WebSocket: Object.assign(WebSocket, STATES) };
};
