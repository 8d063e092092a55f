type ReactNativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

/** React Native takes headers as a third argument. */
export function createSocket(url: string, headers: Record<string, string>): WebSocket {
  return new (WebSocket as unknown as ReactNativeWebSocket)(url, undefined, { headers });
}
