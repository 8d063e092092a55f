import { namedEntities } from '@/entities/call-target';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import type { Session } from '@/home-assistant/session';
import { fetchStates } from '@/home-assistant/states';
import type { CallTap, ServiceCall } from '@/scene/tap';
import { storeStates } from '@/snapshot/store';
import { isAvailable } from './arrival';
import { canStart, reportingRun, startsScript } from './script-call';

/** Why no call is sent: the picture was wrong, nothing is left to do, or the entity cannot take it. */
export interface Unsent {
  unsent: 'outdated' | 'needless' | 'unavailable' | 'running';
  entityId: string;
}

export type Decision = ServiceCall | Unsent;

/** Stores it too, so that the picture shows why a call was not sent. */
export async function presentState(
  session: Session,
  accountId: string,
  entityId: string,
): Promise<EntityState | null | undefined> {
  const states = await fetchStates(session, [entityId]);
  storeStates(accountId, states);
  return states.get(entityId);
}

/** Most calls go out as they are, before anything is asked. */
export async function decideCall(tap: CallTap, session: Session, accountId: string): Promise<Decision> {
  const [entityId, ...others] = namedEntities(tap);
  if (!isEntityId(entityId) || others.length > 0) return tap;
  const isScript = startsScript(tap, entityId);
  if (!isScript && tap.ifState === undefined) return tap;
  const [entity, run] = await Promise.all([
    presentState(session, accountId, entityId),
    isScript ? reportingRun(tap, entityId, session) : tap,
  ]);
  if (!isAvailable(entity)) return { unsent: 'unavailable', entityId };
  if (!isScript) return entity.state === tap.ifState ? tap : { unsent: 'outdated', entityId };
  if (tap.service === 'toggle' && entity.state === 'on') return tap;
  return canStart(entity) ? run : { unsent: 'running', entityId };
}
