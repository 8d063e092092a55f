import { fetch, serverHeaders, tileHeaders } from '@/platform/http';
import { readSettings } from '@/storage/settings';
import { originOf } from './address';
import { ConnectionError } from './errors';
import { localServers } from './local-server';
import { requireApprovedNetwork } from './plain-http';
import { TIMEOUT_MS, withTimeout } from './timeout';

// Every HTTP request of the app is made here. None follows a redirect or carries a cookie.

export interface HttpReply {
  /** A redirect is a reply like any other, except in a browser, which reports it as 0. */
  status: number;
  header(name: string): string | undefined;
  bytes: Uint8Array;
}

interface Limits {
  /** For the whole exchange, the body included. */
  timeoutMs?: number;
  maxBytes?: number;
}

export interface ServerRequest extends Limits {
  /** A token that the server rejects counts towards a ban. */
  token?: string;
  headers?: Record<string, string>;
  /** Makes the request a POST of this form. */
  form?: Record<string, string>;
  /** For an account that is not stored yet. */
  approvedNetworks?: string[];
}

interface Exchange extends Limits {
  headers: Record<string, string>;
  body?: string;
}

export class ReplyTooLargeError extends Error {
  constructor(maxBytes: number) {
    super(`The reply is larger than ${maxBytes} bytes.`);
  }
}

const DEFAULT_MAX_BYTES = 1024 * 1024;

/** A request to an account's origin. Throws a `ConnectionError` if there is no reply, whatever its status. */
export async function requestServer(
  baseUrl: string,
  path: string,
  { token, headers, form, approvedNetworks, ...limits }: ServerRequest = {},
): Promise<HttpReply> {
  // Appended to an origin, anything else could name another host.
  if (!path.startsWith('/')) throw new Error(`${path} is not a path on the server.`);
  const local = localServers.get(baseUrl);
  if (local) return pictureReply(local().picture(path));
  await requireApprovedNetwork(baseUrl, approvedNetworks);
  return exchange(baseUrl + path, {
    ...limits,
    headers: {
      ...serverHeaders,
      ...headers,
      ...(token !== undefined && { Authorization: `Bearer ${token}` }),
      ...(form && { 'Content-Type': 'application/x-www-form-urlencoded' }),
    },
    body: form && new URLSearchParams(form).toString(),
  });
}

/** A request to the tile host. It has no way to take a token or a header. */
export async function requestTile(url: string, { timeoutMs, maxBytes }: Limits = {}): Promise<HttpReply> {
  const { mapEnabled, tileTemplate } = readSettings();
  const origin = originOf(url);
  if (!mapEnabled || !origin || origin !== originOf(tileTemplate))
    throw new Error(`${url} is not on the tile host.`);
  return exchange(url, { timeoutMs, maxBytes, headers: tileHeaders });
}

export function textOf({ bytes }: HttpReply): string {
  return new TextDecoder().decode(bytes);
}

function pictureReply(picture: Uint8Array | undefined): HttpReply {
  return { status: picture ? 200 : 404, header: () => undefined, bytes: picture ?? new Uint8Array() };
}

async function exchange(url: string, request: Exchange): Promise<HttpReply> {
  const { headers, body, timeoutMs = TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES } = request;
  const abort = new AbortController();
  async function send(): Promise<HttpReply> {
    const response = await fetch(url, {
      method: body === undefined ? 'GET' : 'POST',
      headers,
      body,
      redirect: 'manual',
      credentials: 'omit',
      signal: abort.signal,
    });
    const header = (name: string): string | undefined => response.headers.get(name) ?? undefined;
    if (Number(header('content-length')) > maxBytes) throw new ReplyTooLargeError(maxBytes);
    return { status: response.status, header, bytes: await readAtMost(response.body, maxBytes) };
  }
  try {
    return await withTimeout(send(), timeoutMs);
  } catch (error) {
    abort.abort();
    if (error instanceof ConnectionError || error instanceof ReplyTooLargeError) throw error;
    throw new ConnectionError('unreachable', error instanceof Error ? error.message : undefined);
  }
}

/** Read as a stream, since a reply need not tell its length, and a camera's video never ends. */
async function readAtMost(body: ReadableStream<Uint8Array> | null, maxBytes: number): Promise<Uint8Array> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let length = 0;
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    length += part.value.length;
    if (length > maxBytes) throw new ReplyTooLargeError(maxBytes);
    chunks.push(part.value);
  }
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
