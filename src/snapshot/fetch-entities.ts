import { fetchDisplays } from '@/home-assistant/displays';
import type { Session } from '@/home-assistant/session';
import { fetchStates, type EntitySelection } from '@/home-assistant/states';
import type { Draft } from './draft';
import { snapshotKeys } from './keys';
import type { Needs } from './needs';
import { nextMoment } from './store';

/** Fetches each entity's state and registry entry once, however often it is needed. */
export interface EntityFetcher {
  has(needs: Needs): boolean;
  fetch(needs: Needs): Promise<void>;
}

export function entityFetcher(session: Session, into: Draft): EntityFetcher {
  const heard = new Set<string>();
  let hasAll = false;

  async function ask(selection: EntitySelection, askedAt: number): Promise<void> {
    const [states, displays] = await Promise.all([
      fetchStates(session, selection),
      fetchDisplays(session, selection),
    ]);
    for (const [entityId, state] of states) {
      heard.add(entityId);
      into.set(snapshotKeys.state(entityId), state, askedAt);
      // If the server refuses the entries, names and precision stay as they were.
      if (displays) into.set(snapshotKeys.display(entityId), displays.get(entityId) ?? null, askedAt);
    }
    if (selection !== 'all') return;
    into.set(snapshotKeys.entityIds, [...states.keys()], askedAt);
    hasAll = true;
  }

  const unheard = ({ entityIds }: Needs): string[] => entityIds.filter((entityId) => !heard.has(entityId));

  return {
    has: (needs) => (hasAll || !needs.allEntities) && unheard(needs).length === 0,
    async fetch(needs) {
      const askedAt = nextMoment();
      const wanted = needs.allEntities ? 'all' : unheard(needs);
      if (!hasAll && wanted.length > 0) await ask(wanted, askedAt);
      // The server has listed every entity, so the rest do not exist.
      for (const entityId of unheard(needs)) {
        heard.add(entityId);
        into.set(snapshotKeys.state(entityId), null, askedAt);
      }
    },
  };
}
