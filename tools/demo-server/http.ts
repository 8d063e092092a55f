import { STATUS_CODES, type IncomingMessage, type ServerResponse } from 'node:http';
import type { DemoHome } from '@/demo/demo-home';
import type { Faults } from './faults';

/** As on the real server, files under /local are public, and all under /api takes the token. */
export function servePicture(request: IncomingMessage, response: ServerResponse, home: DemoHome): void {
  const { url = '/', headers } = request;
  const isSignedIn = home.token !== null && headers.authorization === `Bearer ${home.token}`;
  if (url.startsWith('/api/') && !isSignedIn) return void response.writeHead(401).end();
  const picture = home.picture(url);
  if (picture) response.writeHead(200, { 'Content-Type': 'image/png' }).end(picture);
  else response.writeHead(404).end();
}

/** For an upgrade request, which comes with no response object. */
export function rawReply({ status, headers = {}, body = '' }: NonNullable<Faults['httpReply']>): string {
  const fields = Object.entries({
    ...headers,
    'Content-Length': Buffer.byteLength(body),
    Connection: 'close',
  });
  const head = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, ...fields.map((field) => field.join(': '))];
  return `${head.join('\r\n')}\r\n\r\n${body}`;
}
