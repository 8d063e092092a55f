import { existsSync } from 'node:fs';
import path from 'node:path';

import { findOnPath, run } from './run';

function createCondaPrefix(micromamba: string, prefix: string, spec: string): Promise<string> {
  const channel = ['--override-channels', '-c', 'conda-forge'];
  return run(micromamba, ['create', '-y', '-q', '-p', prefix, ...channel, spec]);
}

/** The path of uv, which is installed into `cache` unless the machine has it. */
export async function ensureUv(cache: string): Promise<string> {
  const prefix = path.join(cache, 'uv');
  const cached = path.join(prefix, 'bin', 'uv');
  const present = existsSync(cached) ? cached : findOnPath('uv');
  if (present) return present;

  const installers: [string | undefined, (program: string) => Promise<string>][] = [
    [findOnPath('pip3', 'pip'), (pip) => run(pip, ['install', '-q', '--target', prefix, 'uv'])],
    [
      findOnPath('pipx'),
      (pipx) => run('env', [`PIPX_HOME=${prefix}`, `PIPX_BIN_DIR=${prefix}/bin`, pipx, 'install', 'uv']),
    ],
    [findOnPath('micromamba'), (micromamba) => createCondaPrefix(micromamba, prefix, 'uv')],
  ];
  const failures: string[] = [];
  for (const [program, install] of installers) {
    if (!program) continue;
    try {
      await install(program);
      return cached;
    } catch (error) {
      failures.push(String(error));
    }
  }
  throw new Error(
    [
      'Installing Home Assistant needs uv, and no pip, pipx or micromamba could fetch it.',
      'Install uv (https://docs.astral.sh/uv/) and run this again.',
      ...failures,
    ].join('\n'),
  );
}

/**
 * What to pass to `uv venv --python`. conda-forge goes before uv's own download,
 * which comes from GitHub and so fails on networks that reach only package mirrors.
 */
export async function ensurePython(cache: string, uv: string, version: string): Promise<string> {
  const prefix = path.join(cache, `python-${version}`);
  const cached = path.join(prefix, 'bin', 'python');
  if (existsSync(cached)) return cached;

  const installed = await run(uv, ['python', 'find', '--system', version]).catch(() => '');
  if (installed) return installed.trim();

  const failures: string[] = [];
  const micromamba = findOnPath('micromamba');
  if (micromamba) {
    try {
      await createCondaPrefix(micromamba, prefix, `python=${version}`);
      return cached;
    } catch (error) {
      failures.push(String(error));
    }
  }
  try {
    await run(uv, ['python', 'install', '--no-bin', version]);
    return version;
  } catch (error) {
    throw new Error(
      [
        `Home Assistant needs Python ${version}, which could not be downloaded.`,
        `Install Python ${version} or micromamba and run this again.`,
        ...failures,
        String(error),
      ].join('\n'),
    );
  }
}
