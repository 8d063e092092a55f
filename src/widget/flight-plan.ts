import type { RawConfig } from '@/cards/card';
import { createCardContext, type Deferral } from '@/cards/resolve-card';
import { isEntityId } from '@/home-assistant/entity';
import type { Home } from '@/snapshot/home';
import type { Needs } from '@/snapshot/open-home';
import type { Resource } from '@/snapshot/resource';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import type { ViewLayout } from './lay-out';

export const PLANS = 'plan/';

/**
 * What a view's last refresh asked for, so that the next can ask without drawing the view first. It is only
 * a guess: what it lacks takes a second flight.
 */
export interface FlightPlan {
  /** With `allEntities`, only those that the server lacks. */
  entityIds: string[];
  allEntities: boolean;
  /** A resource cannot be stored, since it goes by the clock. So these cards are resolved to name theirs. */
  cards: RawConfig[];
  resourceKeys: string[];
}

export interface Planner {
  /** Notes which card is the first to read each resource. */
  watching(defer: Deferral): Deferral;
  /** Call it once the cards are placed. */
  endLayout(): void;
  /** Undefined if drawing has read a resource, which resolving no card would name. */
  plan(): FlightPlan | undefined;
}

export function startPlan(home: Home, needs: Needs): Planner {
  const cards = new Set<RawConfig>();
  const resolving: RawConfig[] = [];
  let known = 0;

  const isForFirstFlight = (resource: Resource<unknown>): boolean =>
    !resource.late && (resource.keep !== 'server-version' || home.failure(resource) !== undefined);

  /** Whether a resource has been read since the last call that a first flight may have to hold. */
  function hasAsked(): boolean {
    if (needs.resources.size === known) return false;
    const news = [...needs.resources.values()].slice(known);
    known = needs.resources.size;
    return news.some(isForFirstFlight);
  }
  function settle(): void {
    const card = resolving.at(-1);
    if (hasAsked() && card) cards.add(card);
  }
  function watched<T>(config: RawConfig, resolve: () => T): T {
    settle();
    resolving.push(config);
    try {
      return resolve();
    } finally {
      settle();
      resolving.pop();
    }
  }
  return {
    watching: (defer) => (config, resolve) => defer(config, () => watched(config, resolve)),
    endLayout: settle,
    plan() {
      if (hasAsked()) return undefined;
      const { allEntities } = needs;
      const listed = new Set(allEntities ? home.allStates().map(({ entityId }) => entityId) : []);
      return {
        entityIds: [...needs.entityIds].filter((entityId) => !listed.has(entityId)),
        allEntities,
        cards: [...cards],
        resourceKeys: [...needs.resources.values()].filter(isForFirstFlight).map(({ key }) => key),
      };
    },
  };
}

export function planKey({ widgetId }: WidgetConfig, view: string): string {
  return `${PLANS}${widgetId}/${view}`;
}

export function storePlan(config: WidgetConfig, view: string, plan: FlightPlan | undefined): void {
  cacheOf(config.accountId).set(planKey(config, view), plan ?? null);
}

/** Adds the stored plan to the needs of the home that the view was laid out from. Undefined if there is none. */
export function followPlan(
  config: WidgetConfig,
  layout: ViewLayout,
  home: Home,
  needs: Needs,
): FlightPlan | undefined {
  const plan = cacheOf(config.accountId).get<FlightPlan | null>(planKey(config, layout.view.key));
  if (!plan || !layout.cardSetting) return undefined;
  for (const entityId of plan.entityIds) if (isEntityId(entityId)) needs.entityIds.add(entityId);
  needs.allEntities ||= plan.allEntities;
  const context = createCardContext({ ...layout.cardSetting, home, now: Date.now() }, (card, resolve) =>
    plan.cards.includes(card) ? resolve() : null,
  );
  for (const card of plan.cards) context.card(card);
  return plan;
}
