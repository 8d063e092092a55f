import { afterAll, beforeAll } from 'vitest';
import { connectAdmin, type Admin } from '../../tools/home-assistant/admin';
import {
  startHomeAssistant,
  type HomeAssistant,
  type HomeAssistantOptions,
} from '../../tools/home-assistant/server';

export interface OwnServer extends HomeAssistant {
  admin: Admin;
}

/** A real Home Assistant for the enclosing block, whose tests may change it. It is there once they begin. */
export function setUpOwnServer(options?: HomeAssistantOptions): OwnServer {
  const own: Partial<OwnServer> = {};
  beforeAll(async () => {
    const { url, adminToken } = Object.assign(own, await startHomeAssistant(options));
    own.admin = await connectAdmin(url, adminToken);
  });
  afterAll(async () => {
    own.admin?.close();
    await own.stop?.();
  });
  return own as OwnServer;
}
