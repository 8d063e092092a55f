import { textAttribute } from '@/home-assistant/entity';
import type { Session } from '@/home-assistant/session';
import * as v from '@/libraries/valibot';
import { remembered } from '@/remembered';
import { HOUR } from '@/time';
import type { Home } from '../home';
import type { Resource } from '../resource';

export interface ScriptFields {
  all: string[];
  required: string[];
}

/** The script's entity at the time when its fields were read. */
interface Stamp {
  changed?: string;
  triggered?: string;
}

const field = v.object({ required: v.fallback(v.boolean(), false) });
const services = v.object({
  script: v.optional(v.record(v.string(), v.object({ fields: v.record(v.string(), field) })), {}),
});
const entries = v.record(v.string(), v.nullable(v.object({ unique_id: v.optional(v.string()) })));

type Services = v.InferOutput<typeof services>;

const underWay = new WeakMap<Session, Promise<Services>>();

/** The server describes all its services or none, so the scripts of one refresh share the answer. */
function servicesOf(session: Session): Promise<Services> {
  return remembered(underWay, session, () =>
    session.command({ type: 'get_services' }, services).finally(() => underWay.delete(session)),
  );
}

export function scriptFields(
  entityId: string,
  stamp: Stamp = {},
  keep: Resource<unknown>['keep'] = 'server-version',
): Resource<ScriptFields & Stamp> {
  return {
    key: `script-fields/${entityId}`,
    request: ['scriptFields', entityId, stamp],
    late: true,
    keep,
    async fetch({ session }) {
      const [{ script }, registered] = await Promise.all([
        servicesOf(session),
        session.command({ type: 'config/entity_registry/get_entries', entity_ids: [entityId] }, entries),
      ]);
      // A script whose entity was renamed keeps its service's name, which is its unique id.
      const name = registered[entityId]?.unique_id ?? entityId.slice('script.'.length);
      const fields = Object.entries(script[name]?.fields ?? {});
      return {
        ...stamp,
        all: fields.map(([key]) => key),
        required: fields.flatMap(([key, { required }]) => (required ? key : [])),
      };
    },
  };
}

/**
 * Undefined until they have been fetched. The list of services is large, so it is asked for again only
 * after the script's entity has changed, as it does when the script is edited. A run changes it too, and
 * can hide an edit, but leads to no more than one download in an hour.
 */
export function readScriptFields(home: Home, entityId: string): ScriptFields | undefined {
  const entity = home.state(entityId);
  const stamp = {
    changed: entity?.lastChanged,
    triggered: entity && textAttribute(entity, 'last_triggered'),
  };
  const known = home.read(scriptFields(entityId, stamp));
  if (!known || (entity && known.changed === stamp.changed)) return known;
  const isEdited = entity && known.triggered === stamp.triggered;
  return home.read(scriptFields(entityId, stamp, { ms: isEdited ? 0 : HOUR }));
}
