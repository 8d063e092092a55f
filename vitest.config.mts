import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // One core is left for Home Assistant and Chromium, which run beside the workers.
    maxWorkers: Math.max(2, Math.min(4, availableParallelism() - 1)),
    // Its sources are TypeScript, which Node cannot load by itself.
    server: { deps: { inline: ['react-native-android-widget'] } },
    projects: [
      {
        extends: true,
        test: { name: 'unit', include: ['{src,tools,plugins}/**/*.test.ts'], testTimeout: 20_000 },
      },
      {
        extends: true,
        test: {
          name: 'e2e',
          include: ['e2e/**/*.test.ts'],
          globalSetup: ['e2e/setup/home-assistant.ts'],
          setupFiles: ['e2e/privacy/watch-connections.ts'],
          testTimeout: 90_000,
          hookTimeout: 180_000,
        },
      },
    ],
  },
});
