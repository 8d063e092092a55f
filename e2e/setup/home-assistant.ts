import type { TestProject } from 'vitest/node';
import { ensureJavac } from '../../tools/android/javac';
import { ensureChromium } from '../../tools/browser/chromium';
import { installHomeAssistant } from '../../tools/home-assistant/install';
import { startHomeAssistant } from '../../tools/home-assistant/server';
import { OLDEST_VERSION } from '../../tools/home-assistant/version';

export interface TestServer {
  url: string;
  adminToken: string;
  userToken: string;
}

declare module 'vitest' {
  interface ProvidedContext {
    /** Only system tests are given it. */
    homeAssistant: TestServer;
  }
}

/**
 * Installs what the system tests need, and gives them one real Home Assistant: the one that the environment
 * names, else a new one.
 */
export default async function setUp(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  // Only one program at a time can use apt.
  await Promise.all([
    ensureChromium().then(ensureJavac),
    installHomeAssistant(OLDEST_VERSION),
    installHomeAssistant(),
  ]);
  const { HA_URL, HA_ADMIN_TOKEN, HA_TOKEN } = process.env;
  if (HA_URL && HA_ADMIN_TOKEN && HA_TOKEN) {
    project.provide('homeAssistant', { url: HA_URL, adminToken: HA_ADMIN_TOKEN, userToken: HA_TOKEN });
    return undefined;
  }
  const { url, adminToken, userToken, stop } = await startHomeAssistant();
  project.provide('homeAssistant', { url, adminToken, userToken });
  return stop;
}
