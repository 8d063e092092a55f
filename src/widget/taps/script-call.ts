import type { CallTap } from '@/scene/tap';
import type { Home } from '@/snapshot/home';

const OWN_SERVICES = ['turn_on', 'turn_off', 'toggle', 'reload'];

/** `script.<name>` is answered only when the script ends, which can be long after a tap gives up. */
export function withoutBlocking(tap: CallTap, home: Home): CallTap {
  const entityId = `script.${tap.service}`;
  // A script whose entity was renamed keeps its service's name, and can be reached only by that.
  if (tap.domain !== 'script' || OWN_SERVICES.includes(tap.service) || !home.state(entityId)) return tap;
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
