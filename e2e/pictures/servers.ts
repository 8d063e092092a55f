import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import type { DemoHome } from '@/demo/demo-home';
import type { WidgetTree } from '@/platform/widget-types';
import { serveSocket } from '../../tools/demo-server/socket';
import { createTestHome } from '../../tools/demo-server/test-home';
import { createPhone, type Phone } from '../../tools/phone';
import { fixClock } from '../../tools/test/fixed-clock';

export const TOKEN = 'secret-token';
const PROXY_HEADERS = { 'X-Access': 'secret-header' };

export interface LoggingServer {
  url: string;
  /** Every plain request that reached it. */
  requests: { path: string; headers: IncomingHttpHeaders }[];
  /** May be replaced at any time. */
  answer: RequestListener;
  http: Server;
}

export function flatPicture(width: number, height: number, format: 'jpeg' | 'png' = 'png'): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: '#00c000' } })
    .toFormat(format)
    .toBuffer();
}

export const sending =
  (bytes: Uint8Array): RequestListener =>
  (_, response) =>
    response.end(bytes);

/** Listens on loopback until the test ends. */
export async function startServer(answer: RequestListener): Promise<LoggingServer> {
  const http = createServer((request, response) => {
    server.requests.push({ path: request.url ?? '', headers: request.headers });
    server.answer(request, response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void http.close().closeAllConnections());
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;
  const server: LoggingServer = { url, requests: [], answer, http };
  return server;
}

/** The demo home with these cards, on a server whose pictures the test decides, and a phone signed in to it. */
export async function homeWith(
  cards: object[] | ((url: string) => object[]),
  answer: RequestListener,
): Promise<{ home: DemoHome; server: LoggingServer; phone: Phone; accountId: string }> {
  onTestFinished(fixClock());
  const server = await startServer(answer);
  const section = { type: 'grid', cards: typeof cards === 'function' ? cards(server.url) : cards };
  const home = createTestHome({
    token: TOKEN,
    dashboard: { views: [{ type: 'sections', sections: [section] }] },
  });
  new WebSocketServer({ server: server.http }).on('connection', (socket) =>
    serveSocket(socket, home, { faults: () => ({}), delayed: (work) => work() }),
  );
  const phone = await createPhone({ settings: { density: 2 } });
  onTestFinished(() => phone.close());
  const accountId = await phone.addAccount({ url: server.url, token: TOKEN, headers: PROXY_HEADERS });
  return { home, server, phone, accountId };
}

/** The addresses that Android's decoder would be given. */
export function imagesIn({ type, props, children = [] }: WidgetTree): string[] {
  return type === 'ImageWidget' ? [(props.image as { uri: string }).uri] : children.flatMap(imagesIn);
}
