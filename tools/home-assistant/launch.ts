import { spawn } from 'node:child_process';
import { closeSync, existsSync, openSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 20_000;

export interface LaunchOptions {
  python: string;
  configDir: string;
  logFile: string;
  mapTilesUrl: string;
}

export interface ServerProcess {
  /** SIGTERM lets Home Assistant save its stores, SIGKILL does not wait for that. */
  end(signal: 'SIGTERM' | 'SIGKILL'): Promise<void>;
}

export function logTail(logFile: string): string {
  return readFileSync(logFile, 'utf8').slice(-6000);
}

/** Resolves once the test_home integration reports a started and seeded server. */
export async function launch(options: LaunchOptions): Promise<ServerProcess> {
  const { python, configDir, logFile, mapTilesUrl } = options;
  const readyFile = path.join(configDir, 'ready');
  rmSync(readyFile, { force: true });

  const log = openSync(logFile, 'a');
  const launcher = path.join(__dirname, 'python', 'launch.py');
  // An empty environment keeps proxy and Supervisor settings away from the server.
  const command = ['-i', `PATH=${process.env.PATH}`, python, launcher, configDir, mapTilesUrl];
  // Detached, so that Ctrl-C reaches only the parent. The launcher ends when stdin closes.
  const child = spawn('env', command, { stdio: ['pipe', log, log], detached: true });
  closeSync(log);

  let isRunning = true;
  const exited = new Promise<void>((resolve) => {
    child.once('exit', () => resolve()).once('error', () => resolve());
  }).then(() => {
    isRunning = false;
  });

  async function end(signal: NodeJS.Signals): Promise<void> {
    const impatience = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    child.kill(signal);
    await exited;
    clearTimeout(impatience);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!existsSync(readyFile)) {
    if (!isRunning || Date.now() > deadline) {
      const reason = isRunning ? 'did not start in time' : 'exited while starting';
      await end('SIGKILL');
      throw new Error(`Home Assistant ${reason}:\n${logTail(logFile)}`);
    }
    await sleep(100);
  }
  return { end };
}
