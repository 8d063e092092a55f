import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { logConnection } from '../connection-log';
import { unreachable } from '../device';
import type { Fake } from './fake';

const MOST_REDIRECTS = 20;

interface Init extends Pick<RequestInit, 'method' | 'redirect' | 'signal'> {
  headers?: Record<string, string>;
  body?: string;
}

/**
 * `expo/fetch`, which Expo also installs as the global. Unlike React Native's own, it honours `redirect`.
 * It is not built on Node's `fetch`, which needs WebAssembly and so fails under `node --jitless`.
 */
export const fetch: Fake = ({ device, lifetime }) => {
  function send(url: string, { method, headers, body, signal }: Init): Promise<IncomingMessage> {
    return new Promise((resolve, reject) => {
      const open = url.startsWith('https:') ? httpsRequest : httpRequest;
      const sent = open(url, { method, headers, agent: false }, resolve);
      const abort = (): void => void sent.destroy(new Error('Canceled'));
      sent.on('error', (error) => reject(new Error(`fetch failed: ${error.message}`)));
      sent.on('close', lifetime.onEnd(abort));
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) abort();
      else sent.end(body);
    });
  }

  async function request(url: string, init: Init, redirects: number): Promise<object> {
    const headers = Object.fromEntries(
      Object.entries(init.headers ?? {}).map(([name, value]) => [name.toLowerCase(), value]),
    );
    device.requests.push({ url, headers });
    logConnection(device, url);
    const obstacle = unreachable(device.network, url);
    if (obstacle) throw new Error(`fetch failed: ${obstacle}`);
    const reply = await send(url, { ...init, headers });
    const { statusCode = 0 } = reply;
    const location = statusCode >= 300 && statusCode < 400 && reply.headers.location;
    if (!location || init.redirect === 'manual') return responseOf(url, reply);
    reply.resume();
    if (init.redirect === 'error' || redirects === MOST_REDIRECTS) throw new Error('fetch failed: redirect');
    const next = new URL(location, url);
    // OkHttp drops this one header when the origin changes, and passes on all the others.
    const { authorization: _dropped, ...others } = headers;
    return request(
      next.href,
      { ...init, headers: next.origin === new URL(url).origin ? headers : others },
      redirects + 1,
    );
  }
  return {
    fetch: (url: string | URL, init: Init = {}) => lifetime.call(() => request(String(url), init, 0)),
  };
};

function responseOf(url: string, reply: IncomingMessage): object {
  const { statusCode: status = 0 } = reply;
  let body: object | undefined;
  // A body that nobody reads is cut off with its request, which is no error.
  reply.on('error', () => undefined);
  return {
    url,
    status,
    ok: status >= 200 && status < 300,
    headers: { get: (name: string) => reply.headers[name.toLowerCase()]?.toString() ?? null },
    get body() {
      return (body ??= Readable.toWeb(reply));
    },
    bytes: async () => new Uint8Array(await buffer(reply)),
    text: () => text(reply),
  };
}
