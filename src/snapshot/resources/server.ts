import { askConfig } from '@/home-assistant/readiness';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

const configReply = v.mapped(
  v.object({
    unit_system: v.record(v.string(), v.string()),
    time_zone: v.string(),
    currency: v.optional(v.string()),
    location_name: v.optional(v.string()),
    latitude: v.optional(v.number()),
    longitude: v.optional(v.number()),
    components: v.custom<unknown[]>(Array.isArray),
  }),
  (config) => ({
    temperatureUnit: config.unit_system.temperature ?? '°C',
    unitSystem: config.unit_system,
    timeZone: config.time_zone,
    currency: config.currency,
    locationName: config.location_name,
    latitude: config.latitude,
    longitude: config.longitude,
    components: config.components,
  }),
);

export type ServerConfig = v.InferOutput<typeof configReply>;

export const serverConfig: Resource<ServerConfig> = {
  key: 'server-config',
  request: ['serverConfig'],
  fetch: ({ session }) => askConfig(session, configReply),
};

const userReply = v.mapped(
  v.object({ id: v.string(), name: v.nullable(v.string()), is_admin: v.boolean() }),
  (user) => ({ id: user.id, name: user.name ?? '', isAdmin: user.is_admin }),
);

export const currentUser: Resource<v.InferOutput<typeof userReply>> = {
  key: 'user',
  request: ['user'],
  fetch: ({ session }) => session.command({ type: 'auth/current_user' }, userReply),
};
