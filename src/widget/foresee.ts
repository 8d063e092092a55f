import { createCardContext } from '@/cards/registry/resolve-card';
import type { Environment } from '@/entities/environment';
import { isEntityId } from '@/home-assistant/entity';
import type { Size } from '@/scene/nodes';
import { snapshotKeys, type SnapshotSource } from '@/snapshot/keys';
import { openHome, type Needs } from '@/snapshot/open-home';
import { resourceFrom } from '@/snapshot/recipes';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { environmentOf } from './environment';
import { readPlan, type FlightPlan } from './flight-plan';
import { keptLayout } from './kept-layout';
import { findShownView } from './lay-out';
import { rehearseStored } from './rehearse';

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
    const env = environmentOf(home);
    const found = findShownView(config, env, view);
    const plan = typeof found === 'string' ? undefined : readPlan(config, found.view.key);
    if (!plan) return { needs, plan };
    for (const entityId of plan.entityIds) if (isEntityId(entityId)) needs.entityIds.add(entityId);
    needs.allEntities ||= plan.allEntities;
    for (const { recipe, keep } of plan.resources) {
      const resource = resourceFrom(recipe);
      needs.resources.set(resource.key, { ...resource, keep });
    }
    if (!isMet(plan, needs)) resolveCards(plan, env);
    return { needs, plan };
  }

  function resolveCards({ cards }: FlightPlan, env: Environment): void {
    const canvas = canvasFor(size, config.appearance.scale);
    const laidOut = keptLayout({ config, canvas, locale: env.locale }, env, view);
    const setting = typeof laidOut === 'string' ? undefined : laidOut.layout.cardSetting;
    if (!setting) return;
    const context = createCardContext({ ...setting, home: env.home, now: env.now }, (card, resolve) =>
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
