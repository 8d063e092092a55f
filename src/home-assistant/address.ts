import { toASCII } from 'punycode.js';

const HOME_ASSISTANT_PORT = 8123;

/**
 * The origins that an address may mean, as people type or paste it, the likeliest first.
 * Empty if it is no address.
 */
export function originsOf(typed: string): string[] {
  // Keyboards put a space after a full stop or a colon.
  const text = typed.trim().replace(/\s*([.:/])\s*/g, '$1');
  const [, scheme, authority = ''] = /^(?:([a-z]+):\/\/)?([^/?#]*)/i.exec(text) ?? [];
  const isBareIpv6 = /^[\da-f]*:[\da-f]*:[\da-f:.]*$/i.test(authority);
  const [, host, port] = /^(.+?)(?::(\d+))?$/.exec(isBareIpv6 ? `[${authority}]` : authority) ?? [];
  if (!host || !isHost(host) || (scheme && !/^https?$/i.test(scheme))) return [];
  const ports = port ? [`:${port}`] : ['', `:${HOME_ASSISTANT_PORT}`];
  // The phone's URL parser leaves a name such as müller.example as it is.
  const name = toASCII(host.normalize('NFKC').toLowerCase());
  return (scheme ? [scheme] : ['https', 'http']).flatMap((each) =>
    ports.flatMap((suffix) => originOf(`${each}://${name}${suffix}`) ?? []),
  );
}

function isHost(host: string): boolean {
  // A URL parser would read 192.168.1 as 192.168.0.1, and 010 as 8.
  if (/(^|\.)(\d+|0x[\da-f]*)\.?$/i.test(host)) return /^((0|[1-9]\d*)\.){3}(0|[1-9]\d*)$/.test(host);
  return /^(\[[\da-f:.]+\]|[\p{L}\d_-]+(\.[\p{L}\d_-]+)*\.?)$/iu.test(host);
}

/** Undefined unless the URL is an http or https one. */
export function originOf(url: string): string | undefined {
  try {
    const { protocol, origin } = new URL(url);
    return protocol === 'http:' || protocol === 'https:' ? origin.toLowerCase() : undefined;
  } catch {
    return undefined;
  }
}

const PRIVATE_ORIGIN = /^(https:|http:\/\/(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$)/;

/** Whether a token sent to this origin, as `originOf` writes it, would cross a network unencrypted. */
export function travelsInClear(baseUrl: string): boolean {
  return !PRIVATE_ORIGIN.test(baseUrl);
}
