import type { Size } from '@/scene/nodes';
import { snapshotKeys, type SnapshotSource } from '@/snapshot/keys';
import { openHome, type Needs } from '@/snapshot/open-home';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { followPlan, type FlightPlan } from './flight-plan';
import { keptLayout } from './kept-layout';
import { rehearseStored } from './rehearse';
import { modeOf, surroundingsOf } from './surroundings';

/** What a refresh should ask for in its first flight, as far as what is stored reveals it. */
export function foresee(config: WidgetConfig, size: Size, view: string | undefined): Needs | undefined {
  try {
    return plannedNeeds(config, size, view) ?? rehearseStored(config, size, view).needs;
  } catch {
    // The refresh meets the same fault, and knows how to mend or report it.
    return undefined;
  }
}

/** Reading every stored entity takes longer than fetching them, so the plan is first tried without their list. */
function plannedNeeds(config: WidgetConfig, size: Size, view: string | undefined): Needs | undefined {
  function planned(source: SnapshotSource): { needs: Needs; plan: FlightPlan | undefined } {
    const { home, needs } = openHome(source);
    const s = surroundingsOf(home, modeOf(config));
    const canvas = canvasFor(size, config.appearance.scale);
    const laidOut = keptLayout({ config, canvas, locale: s.locale }, s, view);
    const plan = typeof laidOut === 'string' ? undefined : followPlan(config, laidOut.layout, home, needs);
    return { needs, plan };
  }
  const cache = cacheOf(config.accountId);
  const quick = planned({ get: (key) => (key === snapshotKeys.entityIds ? undefined : cache.get(key)) });
  const lacksSome =
    quick.needs.allEntities && !quick.plan?.resourceKeys.every((key) => quick.needs.resources.has(key));
  const { needs, plan } = lacksSome ? planned(cache) : quick;
  return plan && needs;
}
