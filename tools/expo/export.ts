import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { withLock } from '../home-assistant/lock';
import { sourceHash } from './source-hash';

const ROOT = path.join(__dirname, '../..');

const platformOptions = {
  web: [],
  // Plain JavaScript with its map, so that tests can read and run it.
  android: ['--no-bytecode', '--source-maps'],
};

/** The folder of the platform's production build, which is made only if the sources have changed. */
export function exportedBuild(platform: keyof typeof platformOptions): Promise<string> {
  const builds = path.join(ROOT, '.cache/export', platform);
  mkdirSync(path.dirname(builds), { recursive: true });
  return withLock(`${builds}.lock`, async () => {
    const build = path.join(builds, sourceHash(ROOT));
    if (existsSync(build)) return build;
    const draft = `${builds}-draft`;
    const options = ['--platform', platform, '--output-dir', draft, ...platformOptions[platform]];
    await promisify(execFile)(process.execPath, [path.join(__dirname, 'cli.mjs'), 'export', ...options], {
      // Under a test runner this would be "test", which Babel compiles differently for.
      env: { ...process.env, NODE_ENV: 'production' },
    });
    rmSync(builds, { recursive: true, force: true });
    mkdirSync(builds);
    renameSync(draft, build);
    return build;
  });
}
