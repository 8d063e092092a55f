import { execFileSync } from 'node:child_process';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** An install with `--ignore-scripts` applies no patches, and would build an app with dead taps. */
export const withPatchedLibraries: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const cwd = mod.modRequest.projectRoot;
      const patchPackage = require.resolve('patch-package/index.js', { paths: [cwd] });
      execFileSync(process.execPath, [patchPackage, '--error-on-fail'], { cwd });
      return mod;
    },
  ]);
