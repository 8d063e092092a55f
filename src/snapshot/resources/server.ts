import * as z from '@/libraries/zod';
import type { Resource } from '../resource';

const configReply = z.mapped(
  z.object({
    unit_system: z.record(z.string(), z.string()),
    time_zone: z.string(),
    currency: z.optional(z.string()),
    location_name: z.optional(z.string()),
    latitude: z.optional(z.number()),
    longitude: z.optional(z.number()),
    components: z.custom<unknown[]>(Array.isArray),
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

export type ServerConfig = z.output<typeof configReply>;

export const serverConfig: Resource<ServerConfig> = {
  key: 'server-config',
  fetch: ({ session }) => session.command({ type: 'get_config' }, configReply),
};

const userReply = z.mapped(
  z.object({ id: z.string(), name: z.nullable(z.string()), is_admin: z.boolean() }),
  (user) => ({ id: user.id, name: user.name ?? '', isAdmin: user.is_admin }),
);

export const currentUser: Resource<z.output<typeof userReply>> = {
  key: 'user',
  fetch: ({ session }) => session.command({ type: 'auth/current_user' }, userReply),
};
