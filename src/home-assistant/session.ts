import { Connection, type ConnectionOptions, type HaWebSocket } from '@/libraries/home-assistant';
import * as v from '@/libraries/valibot';
import { CommandError, ConnectionError } from './errors';
import { guardedSocket } from './guarded-socket';
import type { Socket } from './socket';
import { withTimeout } from './timeout';

export type Command = { type: string } & Record<string, unknown>;

/** One signed-in socket. It never reconnects, so a command is sent at most once. */
export interface Session {
  readonly version: string;
  readonly isOpen: boolean;
  command<T>(command: Command, reply: v.Schema<T>, timeoutMs?: number): Promise<T>;
  /** For data that the server offers only as a subscription. */
  firstEvent<T>(command: Command, event: v.Schema<T>): Promise<T>;
  /** Ends the subscriptions that `firstEvent` has left, which would pile up on a socket that stays open. */
  tidy(): void;
  /** Resolves, with the way to stop, once the server has agreed. Malformed events are dropped. */
  subscribe<T>(command: Command, event: v.Schema<T>, listener: (event: T) => void): Promise<() => void>;
  /** Resolves when the socket has closed, for whatever reason. */
  readonly closed: Promise<void>;
  close(): void;
}

const refusal = v.object({ code: v.string(), message: v.string() });

export function startSession(socket: Socket, version: string): Session {
  const neverReconnect: ConnectionOptions = {
    setupRetry: 0,
    createSocket: () => Promise.reject(new ConnectionError('lost')),
  };
  const waiting = new Set<(error: ConnectionError) => void>();
  const leftOver = new Set<() => void>();
  let isOpen = true;
  let closedBy: ConnectionError | undefined;
  let announceClosed: () => void;
  const closed = new Promise<void>((resolve) => (announceClosed = resolve));

  function close(cause: ConnectionError = new ConnectionError('lost')): void {
    if (!isOpen) return;
    isOpen = false;
    closedBy = cause;
    waiting.forEach((reject) => reject(cause));
    connection.close();
    announceClosed();
  }

  // Added before the library's own listener, so that it finds the close requested and does not retry.
  socket.addEventListener('close', () => close());
  const garbled = (detail: string): void => close(new ConnectionError('garbled', detail));
  const connection = new Connection(guardedSocket(socket, garbled) as unknown as HaWebSocket, neverReconnect);
  // The library leaves a socket of its own accord only over a frame that it cannot parse.
  connection.addEventListener('disconnected', () => garbled('A frame is not JSON.'));

  async function answered<T>(send: () => Promise<T>, timeoutMs?: number): Promise<T> {
    if (closedBy) throw closedBy;
    let abandon!: (error: ConnectionError) => void;
    const answer = new Promise<T>((resolve, reject) => {
      waiting.add((abandon = reject));
      send().then(resolve, (error: unknown) => {
        const refused = v.parsed(refusal, error);
        reject(refused ? new CommandError(refused.code, refused.message) : new ConnectionError('lost'));
      });
    });
    try {
      return await withTimeout(answer, timeoutMs);
    } finally {
      waiting.delete(abandon);
    }
  }

  async function listen(command: Command, listener: (event: unknown) => void): Promise<() => void> {
    const unsubscribe = await connection.subscribeMessage(listener, { ...command }, { resubscribe: false });
    // A subscription that could not be ended ends with the socket.
    return () => void (isOpen && unsubscribe().catch(() => undefined));
  }

  return {
    version,
    closed,
    get isOpen() {
      return isOpen;
    },
    command: async (command, reply, timeoutMs) =>
      checked(command, reply, await answered(() => connection.sendMessagePromise({ ...command }), timeoutMs)),
    async firstEvent(command, event) {
      const first = (): Promise<unknown> =>
        new Promise((resolve, reject) => {
          let heard = 0;
          const end = (): void => void (leftOver.delete(end) && listening.then((stop) => stop(), reject));
          const listening = listen(command, (received) => {
            // Most sockets close before a second event, and the subscription ends with them.
            if ((heard += 1) === 1) leftOver.add(end);
            else end();
            resolve(received);
          });
          listening.catch(reject);
        });
      return checked(command, event, await answered(first));
    },
    tidy: () => leftOver.forEach((end) => end()),
    subscribe: (command, event, listener) =>
      answered(() =>
        listen(command, (received) => {
          const parsed = v.safeParse(event, received);
          if (parsed.success) listener(parsed.output);
        }),
      ),
    close: () => close(),
  };
}

export function checked<T>(command: Command, schema: v.Schema<T>, reply: unknown): T {
  const parsed = v.safeParse(schema, reply);
  if (parsed.success) return parsed.output;
  // The library's own message quotes the value, which may be private or very long.
  const [issue] = parsed.issues;
  throw new CommandError('bad_reply', `${command.type}: unexpected ${v.getDotPath(issue) ?? 'reply'}`);
}
