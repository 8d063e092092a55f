import { fetch, revalidatesItself, serverHeaders, tileHeaders } from '@/platform/http';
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

/** A reply's `ETag` and `Last-Modified`. */
export interface Validators {
  tag?: string;
  modified?: string;
}

interface Terms {
  /** Of the copy that is stored. If that is still good, the reply is a 304. */
  unless?: Validators;
  /** For the whole exchange, the body included. */
  timeoutMs?: number;
  maxBytes?: number;
}

export interface ServerRequest extends Terms {
  /** A token that the server rejects counts towards a ban. */
  token?: string;
  headers?: Record<string, string>;
  /** Makes the request a POST of this form. */
  form?: Record<string, string>;
  /** For an account that is not stored yet. */
  approvedNetworks?: string[];
}

interface Exchange extends Terms {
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
  { token, headers, form, approvedNetworks, ...terms }: ServerRequest = {},
): Promise<HttpReply> {
  // Appended to an origin, anything else could name another host.
  if (!path.startsWith('/')) throw new Error(`${path} is not a path on the server.`);
  const local = localServers.get(baseUrl);
  if (local) return pictureReply(local().picture(path));
  await requireApprovedNetwork(baseUrl, approvedNetworks);
  return exchange(baseUrl + path, {
    ...terms,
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
export async function requestTile(
  url: string,
  { timeoutMs, maxBytes, unless }: Terms = {},
): Promise<HttpReply> {
  const { mapEnabled, tileTemplate } = readSettings();
  const origin = originOf(url);
  if (!mapEnabled || !origin || origin !== originOf(tileTemplate))
    throw new Error(`${url} is not on the tile host.`);
  return exchange(url, { timeoutMs, maxBytes, unless, headers: tileHeaders });
}

export function textOf({ bytes }: HttpReply): string {
  return new TextDecoder().decode(bytes);
}

export function validatorsOf({ header }: HttpReply): Validators {
  // OkHttp reads any bytes in a header, and throws at sending them back.
  const sendable = (name: string): string | undefined => /^[ -~]{1,200}$/.exec(header(name) ?? '')?.[0];
  return { tag: sendable('etag'), modified: sendable('last-modified') };
}

function conditionsOf({ tag, modified }: Validators = {}): Record<string, string> {
  if (revalidatesItself) return {};
  return { ...(tag && { 'If-None-Match': tag }), ...(modified && { 'If-Modified-Since': modified }) };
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
      headers: { ...headers, ...conditionsOf(request.unless) },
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
