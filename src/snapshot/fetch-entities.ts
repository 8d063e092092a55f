import { fetchDisplays } from '@/home-assistant/displays';
import type { Session } from '@/home-assistant/session';
import { fetchStates } from '@/home-assistant/states';
import type { Draft } from './draft';
import { snapshotKeys } from './keys';
import { stateIdsOf, type Needs } from './needs';
import { nextMoment } from './store';

/** Fetches each entity's state and registry entry once, however often it is needed. */
export interface EntityFetcher {
  has(needs: Needs): boolean;
  fetch(needs: Needs): Promise<void>;
}

export function entityFetcher(session: Session, into: Draft): EntityFetcher {
  const [heard, described] = [new Set<string>(), new Set<string>()];
  const unheard = (needs: Needs): string[] => stateIdsOf(needs).filter((id) => !heard.has(id));
  const undescribed = (needs: Needs): string[] => needs.entityIds.filter((id) => !described.has(id));

  return {
    has: (needs) => unheard(needs).length + undescribed(needs).length === 0,
    async fetch(needs) {
      const [askedAt, stateIds, displayIds] = [nextMoment(), unheard(needs), undescribed(needs)];
      const [states, displays] = await Promise.all([
        stateIds.length > 0 ? fetchStates(session, stateIds) : undefined,
        displayIds.length > 0 ? fetchDisplays(session, displayIds) : undefined,
      ]);
      for (const id of stateIds) {
        heard.add(id);
        into.set(snapshotKeys.state(id), states?.get(id) ?? null, askedAt);
      }
      for (const id of displayIds) {
        described.add(id);
        // If the server refuses the entries, names and precision stay as they were.
        if (displays) into.set(snapshotKeys.display(id), displays.get(id) ?? null, askedAt);
      }
    },
  };
}
