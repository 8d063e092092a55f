import type { Socket } from './socket';

/** A server that is reached without the network, as the demo home is. */
export interface LocalServer {
  openSocket(): Socket;
  /** The picture at a path, if there is one. */
  picture(path: string): Uint8Array | undefined;
}

/** By address. Each is behind a function, so that it starts only when an account uses it. */
export const localServers = new Map<string, () => LocalServer>();
