export interface SocketEvent {
  data?: unknown;
  /** React Native gives the cause of a failure in one of these. */
  message?: string;
  reason?: string;
}

/** The part of a WebSocket that the client uses, which the demo home offers too. */
export interface Socket {
  readonly OPEN: number;
  readonly readyState: number;
  send(data: string): void;
  close(): void;
  addEventListener(type: 'message' | 'close' | 'error', listener: (event: SocketEvent) => void): void;
  removeEventListener(type: 'message' | 'close' | 'error', listener: (event: SocketEvent) => void): void;
}
