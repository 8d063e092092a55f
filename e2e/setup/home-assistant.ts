import type { TestProject } from 'vitest/node';
import { startHomeAssistant } from '../../tools/home-assistant/server';

export interface TestServer {
  url: string;
  adminToken: string;
  userToken: string;
}

declare module 'vitest' {
  interface ProvidedContext {
    homeAssistant: TestServer;
  }
}

/** One real Home Assistant for all end-to-end tests: the one that the environment names, else a new one. */
export default async function setUp(project: TestProject): Promise<(() => Promise<void>) | undefined> {
  const { HA_URL, HA_ADMIN_TOKEN, HA_TOKEN } = process.env;
  if (HA_URL && HA_ADMIN_TOKEN && HA_TOKEN) {
    project.provide('homeAssistant', { url: HA_URL, adminToken: HA_ADMIN_TOKEN, userToken: HA_TOKEN });
    return undefined;
  }
  const { url, adminToken, userToken, stop } = await startHomeAssistant();
  project.provide('homeAssistant', { url, adminToken, userToken });
  return stop;
}
