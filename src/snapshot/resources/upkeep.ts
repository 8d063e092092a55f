import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

const issues = v.object({ issues: v.array(v.object({ ignored: v.boolean() })) });
const flows = v.array(v.object({ context: v.object({ source: v.optional(v.string()) }) }));

/** How a flow starts when the server has found something by itself. */
const DISCOVERY_SOURCES =
  'bluetooth dhcp discovery esphome hardware hassio homekit integration_discovery mqtt ssdp unignore usb zeroconf'.split(
    ' ',
  );

/** Repairs that nobody has dismissed. */
export const repairCount: Resource<number> = {
  key: 'repair-count',
  request: ['repairs'],
  async fetch({ session }) {
    const reply = await session.command({ type: 'repairs/list_issues' }, issues);
    return reply.issues.filter(({ ignored }) => !ignored).length;
  },
};

/** Devices that wait to be set up. Only an admin may ask. */
export const discoveryCount: Resource<number> = {
  key: 'discovery-count',
  request: ['discoveries'],
  async fetch({ session }) {
    const reply = await session.command({ type: 'config_entries/flow/progress' }, flows);
    return reply.filter(({ context }) => DISCOVERY_SOURCES.includes(context.source ?? '')).length;
  },
};
