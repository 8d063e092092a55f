import type { Socket, SocketEvent } from './socket';

/** In characters. All states of a server with 5,000 entities are about a twentieth of it. */
export const LARGEST_FRAME = 32 * 1024 * 1024;

type Listener = (event: SocketEvent) => void;

/**
 * The socket for the library, which trusts each frame to hold messages. What it throws at one that does
 * not, such as `null`, would end the app's process.
 */
export function guardedSocket(socket: Socket, onBadFrame: (detail: string) => void): Socket {
  const guards = new Map<Listener, Listener>();
  const guarded =
    (listener: Listener): Listener =>
    (event) => {
      if (typeof event.data !== 'string') return onBadFrame('A frame is not text.');
      if (event.data.length > LARGEST_FRAME) return onBadFrame('A frame is too large.');
      try {
        listener(event);
      } catch {
        onBadFrame('A frame holds no message.');
      }
    };
  return {
    OPEN: socket.OPEN,
    get readyState() {
      return socket.readyState;
    },
    send: (data) => socket.send(data),
    close: () => socket.close(),
    addEventListener(type, listener) {
      if (type === 'message') guards.set(listener, guarded(listener));
      socket.addEventListener(type, guards.get(listener) ?? listener);
    },
    removeEventListener: (type, listener) =>
      socket.removeEventListener(type, guards.get(listener) ?? listener),
  };
}
