/**
 * A browser cannot send headers with a socket. Given React Native's three arguments,
 * Chromium asks for a subprotocol named "undefined", and the handshake fails.
 */
export function createSocket(url: string): WebSocket {
  return new WebSocket(url);
}
