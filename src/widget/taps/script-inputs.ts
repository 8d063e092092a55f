import { domainOf, isEntityId } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import type { ServiceCall } from '@/scene/tap';
import type { Home } from '@/snapshot/home';
import { readScriptFields } from '@/snapshot/resources/script-fields';
import { reachOf } from './reach';

/**
 * Whether the call would run a script without a field that it requires, which the server lets pass.
 * A script whose fields are not known yet may require any.
 */
export function lacksScriptField(call: ServiceCall, home: Home): boolean {
  const { entityIds, variables } = scriptsRunBy(call, home);
  return entityIds
    .map((entityId) => readScriptFields(home, entityId))
    .some((fields) => !fields || fields.required.some((name) => variables?.[name] === undefined));
}

function scriptsRunBy(
  call: ServiceCall,
  home: Home,
): { entityIds: string[]; variables?: Record<string, unknown> } {
  const { domain, service, data, target } = call;
  if (['script', 'homeassistant'].includes(domain) && ['turn_on', 'toggle'].includes(service)) {
    const entityIds = reachOf(call, home, domain !== 'script')
      .entities.map(({ entity }) => entity.entityId)
      .filter((entityId) => domainOf(entityId) === 'script');
    return { entityIds, variables: v.parsed(v.anyRecord, data?.variables) };
  }
  const named = `script.${service}`;
  const isByName = domain === 'script' && !['turn_off', 'reload'].includes(service) && isEntityId(named);
  return { entityIds: isByName ? [named] : [], variables: isByName ? { ...data, ...target } : undefined };
}
