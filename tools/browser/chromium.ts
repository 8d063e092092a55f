import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { withLock } from '../home-assistant/lock';
import { canUseApt, findOnPath, installWithApt, run } from '../home-assistant/run';
import { withConnectionLog } from './connection-log';

const ROOT = path.join(__dirname, '../..');

const LOOPBACK_ONLY = [
  '--disable-background-networking',
  '--disable-component-update',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
];

function findChromium(): string | undefined {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen) {
    if (!existsSync(chosen)) throw new Error(`CHROMIUM_PATH is ${chosen}, which does not exist.`);
    return chosen;
  }
  const downloaded = chromium.executablePath();
  return (
    findOnPath('chromium', 'chromium-browser', 'google-chrome') ??
    (existsSync(downloaded) ? downloaded : undefined)
  );
}

async function installChromium(): Promise<void> {
  console.error('Installing Chromium');
  if (canUseApt()) {
    await installWithApt('chromium');
  } else {
    const playwright = path.join(ROOT, 'node_modules/playwright-core/cli.js');
    await run(process.execPath, [playwright, 'install', '--no-shell', 'chromium']);
  }
}

/** The path of Chromium, which is installed when the machine has none. */
export async function ensureChromium(): Promise<string> {
  const present = findChromium();
  if (present) return present;

  let failure = '';
  mkdirSync(path.join(ROOT, '.cache'), { recursive: true });
  await withLock(path.join(ROOT, '.cache/chromium.lock'), async () => {
    if (findChromium()) return;
    await installChromium().catch((error: unknown) => (failure = String(error)));
  });
  const installed = findChromium();
  if (installed) return installed;
  throw new Error(
    'Chromium is missing and could not be installed. Install it (on Debian: apt-get install ' +
      `chromium), or set CHROMIUM_PATH to a Chromium or Chrome program.\n${failure}`,
  );
}

/** A headless Chromium that can reach nothing but loopback. */
export async function launchChromium(): Promise<Browser> {
  return withConnectionLog(
    await chromium.launch({ executablePath: await ensureChromium(), args: LOOPBACK_ONLY }),
  );
}
