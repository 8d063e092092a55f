import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { CONFIGURED_INTEGRATIONS } from './configuration';
import { withLock } from './lock';
import { run } from './run';
import { ensurePython, ensureUv } from './toolchain';
import { isAtLeast, PINNED_VERSION } from './version';

/** Loaded or imported by Home Assistant whatever its configuration says. */
const IMPLICIT_INTEGRATIONS = ['analytics', 'backup', 'hardware', 'hassio', 'network', 'zeroconf'];

interface Requirements {
  requirements: string[];
  constraints: string;
}

function cacheDirectory(): string {
  return path.resolve(process.env.HA_CACHE_DIR ?? path.join(__dirname, '../../.cache/home-assistant'));
}

/** Installs a release unless it is in the cache, and resolves with the Python that runs it. */
export async function installHomeAssistant(version: string = PINNED_VERSION): Promise<string> {
  const pythonVersion = isAtLeast(version, 2026, 3) ? '3.14' : '3.13';
  const cache = cacheDirectory();
  const venv = path.join(cache, version, 'venv');
  const python = path.join(venv, 'bin', 'python');
  const integrations = [...CONFIGURED_INTEGRATIONS, ...IMPLICIT_INTEGRATIONS];
  const receipt = path.join(venv, 'installed-integrations');
  const isInstalled = (): boolean =>
    existsSync(python) && existsSync(receipt) && readFileSync(receipt, 'utf8') === integrations.join();

  if (isInstalled()) return python;
  mkdirSync(cache, { recursive: true });
  await withLock(path.join(cache, 'install.lock'), async () => {
    if (isInstalled()) return;
    console.error(`Installing Home Assistant ${version} into ${cache}`);
    const uv = await ensureUv(cache);
    if (!existsSync(python)) {
      rmSync(venv, { recursive: true, force: true });
      await run(uv, ['venv', '--python', await ensurePython(cache, uv, pythonVersion), venv]);
    }
    const pipInstall = ['pip', 'install', '--python', python];
    await run(uv, [...pipInstall, `homeassistant==${version}`]);
    const lister = path.join(__dirname, 'python', 'list_requirements.py');
    const needed = JSON.parse(await run(python, [lister, ...integrations])) as Requirements;
    await run(uv, [...pipInstall, '--constraint', needed.constraints, ...needed.requirements]);
    writeFileSync(receipt, integrations.join());
  });
  return python;
}
