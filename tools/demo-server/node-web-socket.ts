import WebSocket from 'ws';

/** Stands in for the global WebSocket, which Node 20 lacks. */
export class NodeWebSocket extends WebSocket {
  constructor(
    ...parameters: [url: string, protocols: undefined, options: { headers: Record<string, string> }]
  ) {
    super(...parameters);
    // Node ends the process over an error that nobody listens for, where a phone only closes the socket.
    this.on('error', () => undefined);
  }
}
