type ReactNativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** A part of a name that is too long for DNS, as in a token pasted for an address, or port 0. */
const REFUSED_HOST = /[^.:]{64}|:0$/;

/** React Native takes headers as a third argument. */
export function createSocket(url: string, headers: Record<string, string>): WebSocket {
  // OkHttp would throw outside JavaScript's reach, which ends the app.
  if (REFUSED_HOST.test(url.split('/')[2] ?? '')) throw new Error('No server can have this address.');
  return new (WebSocket as unknown as ReactNativeWebSocket)(url, undefined, { headers });
}
