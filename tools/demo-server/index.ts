import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { WebSocketServer } from 'ws';
import type { DemoHome } from '@/demo/demo-home';
import type { Faults } from './faults';
import { rawReply, servePicture } from './http';
import { serveSocket } from './socket';

export type { Faults, Step } from './faults';

export interface DemoServerOptions {
  /** Any free port by default. */
  port?: number;
  faults?: Faults;
  /** Measures `delayMs` and `slow`, in real time by default. */
  after?: (ms: number, work: () => void) => void;
}

export interface DemoServer {
  url: string;
  /** TCP connections, refused ones included. */
  readonly connections: { total: number; open: number };
  /** Every HTTP request, upgrades included. */
  readonly requests: { path: string; headers: IncomingHttpHeaders }[];
  /** Replaces the faults, for open connections too. `{}` mends them all. */
  setFaults(faults: Faults): void;
  /** Cuts every connection, with no closing handshake. */
  dropConnections(): void;
  close(): Promise<void>;
}

export async function serveDemoHome(home: DemoHome, options: DemoServerOptions = {}): Promise<DemoServer> {
  const webSockets = new WebSocketServer({ noServer: true });
  const sockets = new Set<Socket>();
  const timers = new Set<NodeJS.Timeout>();
  const connections = { total: 0, open: 0 };
  const requests: DemoServer['requests'] = [];
  let faults: Faults = {};

  function setFaults(next: Faults): void {
    if (next.slowDeviceMs !== faults.slowDeviceMs) home.setDeviceLag(next.slowDeviceMs ?? 0);
    faults = next;
  }

  function delayed(work: () => void, extraMs: number = 0): void {
    const ms = (faults.delayMs ?? 0) + extraMs;
    if (!ms) return work();
    if (options.after) return options.after(ms, work);
    const timer = setTimeout(() => timers.delete(timer) && work(), ms);
    timers.add(timer);
  }

  const note = ({ url = '/', headers }: IncomingMessage): void => void requests.push({ path: url, headers });
  const dropConnections = (): void => sockets.forEach((socket) => socket.destroy());

  const server = createServer((request, response) => {
    note(request);
    const { httpReply, hangPictures } = faults;
    if (httpReply) response.writeHead(httpReply.status, httpReply.headers).end(httpReply.body);
    else if (!hangPictures) delayed(() => servePicture(request, response, home));
  });

  server.on('connection', (socket) => {
    connections.total += 1;
    connections.open = sockets.add(socket).size;
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      sockets.delete(socket);
      connections.open = sockets.size;
    });
    if (faults.refuse) socket.resetAndDestroy();
  });

  server.on('upgrade', (request, socket, head) => {
    note(request);
    const reply = faults.httpReply ?? (request.url === '/api/websocket' ? undefined : { status: 404 });
    if (reply) socket.end(rawReply(reply));
    else if (faults.dropAt === 'upgrade') socket.destroy();
    // A socket that is not read from never learns that the client has given up.
    else if (faults.hangAt === 'upgrade') socket.resume().on('end', () => socket.destroy());
    else
      webSockets.handleUpgrade(request, socket, head, (webSocket) =>
        serveSocket(webSocket, home, { faults: () => faults, delayed, wire: socket }),
      );
  });

  setFaults(options.faults ?? {});
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    connections,
    requests,
    setFaults,
    dropConnections,
    async close() {
      dropConnections();
      await new Promise((closed) => server.close(closed));
      timers.forEach(clearTimeout);
    },
  };
}
