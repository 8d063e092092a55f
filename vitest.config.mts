import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Workers, browsers and commands inherit it, so that no test depends on where it runs.
process.env.TZ = 'UTC';

/** These need real Home Assistant, Chromium, Expo's tools or javac. Only they install or start anything. */
const SYSTEM_TESTS = 'e2e/**/*.system.test.ts';
/** Unit tests share their modules, which take most of their time to load. One that replaces a module cannot. */
const MOCKING_TESTS = '{src,tools,plugins}/**/*.mocked.test.ts';
const unit = { setupFiles: ['tools/test/start-at-fixed-time.ts'], testTimeout: 60_000 };
const endToEnd = {
  setupFiles: ['e2e/privacy/watch-connections.ts'],
  testTimeout: 90_000,
  hookTimeout: 180_000,
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // One core is left for Home Assistant and Chromium, which run beside the workers.
    maxWorkers: Math.max(2, Math.min(4, availableParallelism() - 1)),
    // Its sources are TypeScript, which Node cannot load by itself.
    server: { deps: { inline: ['react-native-android-widget'] } },
    // A condition that is waited for costs nothing once it holds, and a busy machine needs the time.
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          ...unit,
          name: 'unit',
          include: ['{src,tools,plugins}/**/*.test.ts'],
          exclude: [MOCKING_TESTS],
          isolate: false,
        },
      },
      { extends: true, test: { ...unit, name: 'unit-mocked', include: [MOCKING_TESTS] } },
      {
        extends: true,
        test: { ...endToEnd, name: 'phone', include: ['e2e/**/*.test.ts'], exclude: [SYSTEM_TESTS] },
      },
      {
        extends: true,
        test: {
          ...endToEnd,
          name: 'system',
          include: [SYSTEM_TESTS],
          globalSetup: ['e2e/setup/home-assistant.ts'],
        },
      },
    ],
  },
});
