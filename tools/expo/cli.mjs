// Expo's command line, offline, without telemetry and on loopback. It takes the same arguments as `expo`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const require = createRequire(import.meta.url);
const args = process.argv.slice(2);
if (args[0] === 'start') args.push('--localhost');

const preload = `--require ${JSON.stringify(require.resolve('./loopback-lan.cjs'))}`;
const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  stdio: 'inherit',
  env: {
    ...process.env,
    NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} ${preload}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (status) => process.exit(status ?? 1));
