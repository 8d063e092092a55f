import { readFileSync } from 'node:fs';
import { webOrigin, type LoggedConnection } from '../../tools/test/connection-log';

const expected = new Set<string | undefined>();
let judged = 0;

/** For the rest of the test: an address that its user types in, or a third party that it means to be reached. */
export function expectConnectionsTo(...urls: string[]): void {
  urls.forEach((url) => expected.add(webOrigin(url)));
}

export function loggedConnections(): LoggedConnection[] {
  const lines = readFileSync(String(process.env.CONNECTION_LOG), 'utf8').split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line));
}

/**
 * The connections since the last call that nothing allowed. A page's storage cannot be read as a request
 * leaves, so the server of the browser's account is given.
 */
export function takeStrangers(browserServer: string = ''): string[] {
  const fresh = loggedConnections().slice(judged);
  judged += fresh.length;
  const strangers = fresh.filter(
    ({ by, origin, allowed }) =>
      by !== 'reference' &&
      !allowed.includes(origin) &&
      !expected.has(origin) &&
      !(by === 'browser' && origin === webOrigin(browserServer)),
  );
  expected.clear();
  return [...new Set(strangers.map(({ by, origin }) => `${by} → ${origin}`))];
}
