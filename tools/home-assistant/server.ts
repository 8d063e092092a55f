import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectAdmin } from './admin';
import { writeConfiguration } from './configuration';
import { furnish } from './furnish';
import { installHomeAssistant } from './install';
import { launch, logTail, type ServerProcess } from './launch';
import { buildSeed } from './seed';
import { PINNED_VERSION } from './version';

export interface HomeAssistantOptions {
  /** A free one by default. */
  port?: number;
  version?: string;
  /** UTC by default. */
  timeZone?: string;
  /** Adds the registered sensors `sensor.extra_1` to `sensor.extra_N`. */
  extraEntities?: number;
  /** A loopback server for Home Assistant's tile proxy. By default tiles are not found. */
  mapTilesUrl?: string;
  /** More scripts, by name, as in `configuration.yaml`. */
  scripts?: object;
  /** By name, as in `configuration.yaml`. */
  themes?: object;
}

export interface HomeAssistant {
  url: string;
  adminToken: string;
  userToken: string;
  /** The time in Unix milliseconds at which the seeded history ends. */
  seededAt: number;
  logFile: string;
  /** Ends the server and deletes its configuration. */
  stop(): Promise<void>;
  /** Keeps the address, tokens and stored data. `whileDown` runs during the outage. */
  restart(whileDown?: () => Promise<void>): Promise<void>;
  /** The next start answers, but does not finish until the returned function is called. */
  holdStart(): () => void;
}

/** Rejects when the port is taken. Port 0 asks the system for a free one. */
async function checkFreePort(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

/** Starts a real, seeded Home Assistant of its own on loopback, installing it if need be. */
export async function startHomeAssistant(options: HomeAssistantOptions = {}): Promise<HomeAssistant> {
  const { version = PINNED_VERSION, extraEntities = 0 } = options;
  const python = await installHomeAssistant(version);
  const port = await checkFreePort(options.port ?? 0);
  const url = `http://127.0.0.1:${port}`;
  const configDir = mkdtempSync(path.join(tmpdir(), 'home-assistant-'));
  const logFile = path.join(configDir, 'output.log');
  const mapTilesUrl = options.mapTilesUrl ?? `${url}/api/no-map-tiles`;
  const start = (): Promise<ServerProcess> => launch({ python, configDir, logFile, mapTilesUrl });
  let server: ServerProcess | undefined;

  async function stop(): Promise<void> {
    await server?.end('SIGKILL');
    rmSync(configDir, { recursive: true, force: true });
  }

  async function restart(whileDown?: () => Promise<void>): Promise<void> {
    await server?.end('SIGTERM');
    try {
      await whileDown?.();
    } finally {
      server = await start();
    }
  }

  function holdStart(): () => void {
    writeFileSync(path.join(configDir, 'hold'), '');
    return () => rmSync(path.join(configDir, 'hold'), { force: true });
  }

  try {
    const seededAt = Date.now();
    writeConfiguration(configDir, port, options);
    const seed = buildSeed(seededAt, extraEntities);
    writeFileSync(path.join(configDir, 'seed.json'), JSON.stringify(seed));
    server = await start();
    const tokensJson = readFileSync(path.join(configDir, 'tokens.json'), 'utf8');
    const tokens = JSON.parse(tokensJson) as { admin: string; user: string };
    const admin = await connectAdmin(url, tokens.admin);
    await furnish(admin, version)
      .catch((error: unknown) => {
        throw new Error(`Home Assistant refused its set-up (${String(error)}):\n${logTail(logFile)}`);
      })
      .finally(() => admin.close());
    const { admin: adminToken, user: userToken } = tokens;
    return { url, adminToken, userToken, seededAt, logFile, stop, restart, holdStart };
  } catch (error) {
    await stop();
    throw error;
  }
}
