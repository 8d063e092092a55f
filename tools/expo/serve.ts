import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sirv from 'sirv';
import { exportedBuild } from './export';

export interface WebApp {
  url: string;
  close(): void;
}

/** Serves the browser version on loopback. Port 0 is any free port. */
export async function serveWebApp(port: number = 0): Promise<WebApp> {
  // A copy, because the next export replaces the build.
  const folder = mkdtempSync(path.join(tmpdir(), 'widget-web-'));
  const removeCopy = (): void => rmSync(folder, { recursive: true, force: true });
  try {
    cpSync(await exportedBuild('web'), folder, { recursive: true });
    const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, '127.0.0.1');
    await once(server, 'listening');
    return {
      url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
      close() {
        server.close().closeAllConnections();
        removeCopy();
      },
    };
  } catch (error) {
    removeCopy();
    throw error;
  }
}
