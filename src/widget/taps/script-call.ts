import { domainOf, numberAttribute, type EntityState } from '@/home-assistant/entity';
import { CommandError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import type { CallTap, ServiceCall } from '@/scene/tap';
import type { Home } from '@/snapshot/home';

const OWN_SERVICES = ['turn_on', 'turn_off', 'toggle', 'reload'];

const entries = v.record(v.string(), v.nullable(v.object({ unique_id: v.optional(v.string()) })));

/** `script.<name>` is answered only when the script ends, which can be long after a tap gives up. */
export function awaitsScriptsEnd({ domain, service }: ServiceCall): boolean {
  return domain === 'script' && !OWN_SERVICES.includes(service);
}

/** A call of a script by its name, as a call on its entity, which can be judged and watched. */
export function withoutBlocking(tap: CallTap, home: Home): CallTap {
  const entityId = `script.${tap.service}`;
  // A script whose entity was renamed keeps its service's name, and can be reached only by that.
  if (!awaitsScriptsEnd(tap) || !home.state(entityId)) return tap;
  // A script that is called by name gets the target among its variables, each part as a list.
  const targets = Object.entries(tap.target ?? {}).map(([key, ids]) => [key, [ids].flat()]);
  const variables: object = { ...tap.data, ...Object.fromEntries(targets) };
  return {
    ...tap,
    service: 'turn_on',
    target: { entity_id: entityId },
    data: Object.keys(variables).length > 0 ? { variables } : undefined,
  };
}

export function startsScript({ domain, service }: ServiceCall, entityId: string): boolean {
  const isStart = ['script', 'homeassistant'].includes(domain) && ['turn_on', 'toggle'].includes(service);
  return isStart && domainOf(entityId) === 'script';
}

/** The server drops a run that the script's mode has no room for, and reports success. */
export function canStart(script: EntityState): boolean {
  if (script.state !== 'on' || script.attributes.mode === 'restart') return true;
  return (numberAttribute(script, 'current') ?? 1) < (numberAttribute(script, 'max') ?? 1);
}

/** Only a script that is called by name reports its failure. The name is not its entity's if that was renamed. */
export async function reportingRun(
  call: ServiceCall,
  entityId: string,
  session: Session,
): Promise<ServiceCall> {
  const found = await session
    .command({ type: 'config/entity_registry/get_entries', entity_ids: [entityId] }, entries)
    .catch((error: unknown) => {
      if (!(error instanceof CommandError)) throw error;
    });
  const service = found?.[entityId]?.unique_id;
  return service ? { domain: 'script', service, data: v.parsed(v.anyRecord, call.data?.variables) } : call;
}
