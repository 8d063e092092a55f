import { createCardContext } from '@/cards/resolve-card';
import type { Surroundings } from '@/entities/surroundings';
import { isEntityId } from '@/home-assistant/entity';
import type { Size } from '@/scene/nodes';
import { snapshotKeys, type SnapshotSource } from '@/snapshot/keys';
import { openHome, type Needs } from '@/snapshot/open-home';
import { resourceFrom } from '@/snapshot/recipes';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { readPlan, type FlightPlan } from './flight-plan';
import { keptLayout } from './kept-layout';
import { findShownView } from './lay-out';
import { rehearseStored } from './rehearse';
import { surroundingsOf } from './surroundings';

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
    const s = surroundingsOf(home);
    const found = findShownView(config, s, view);
    const plan = typeof found === 'string' ? undefined : readPlan(config, found.view.key);
    if (!plan) return { needs, plan };
    for (const entityId of plan.entityIds) if (isEntityId(entityId)) needs.entityIds.add(entityId);
    needs.allEntities ||= plan.allEntities;
    for (const { recipe, keep } of plan.resources) {
      const resource = resourceFrom(recipe);
      needs.resources.set(resource.key, { ...resource, keep });
    }
    if (!isMet(plan, needs)) resolveCards(plan, s);
    return { needs, plan };
  }

  function resolveCards({ cards }: FlightPlan, s: Surroundings): void {
    const canvas = canvasFor(size, config.appearance.scale);
    const laidOut = keptLayout({ config, canvas, locale: s.locale }, s, view);
    const setting = typeof laidOut === 'string' ? undefined : laidOut.layout.cardSetting;
    if (!setting) return;
    const context = createCardContext({ ...setting, home: s.home, now: s.now }, (card, resolve) =>
      cards.includes(card) ? resolve() : null,
    );
    for (const card of cards) context.card(card);
  }

  const cache = cacheOf(config.accountId);
  const quick = planned({ get: (key) => (key === snapshotKeys.entityIds ? undefined : cache.get(key)) });
  const lacksSome = quick.needs.allEntities && !(quick.plan && isMet(quick.plan, quick.needs));
  const { needs, plan } = lacksSome ? planned(cache) : quick;
  return plan && needs;
}

function isMet({ resourceKeys }: FlightPlan, needs: Needs): boolean {
  return resourceKeys.every((key) => needs.resources.has(key));
}
