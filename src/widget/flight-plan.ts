import type { RawConfig } from '@/cards/core/card';
import type { Deferral } from '@/cards/registry/resolve-card';
import type { Home } from '@/snapshot/home';
import type { Needs } from '@/snapshot/open-home';
import type { Recipe, Resource } from '@/snapshot/resource';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';

export const PLANS = 'plan/';

/**
 * What a view's last refresh asked for, so that the next can ask without drawing the view first. It is only
 * a guess: what it lacks takes a second flight.
 */
export interface FlightPlan {
  /** With `allEntities`, only those that the server lacks. */
  entityIds: string[];
  allEntities: boolean;
  resources: { recipe: Recipe; keep: Resource<unknown>['keep'] }[];
  /** These are resolved to name the resources that have no recipe, such as today's energy. */
  cards: RawConfig[];
  resourceKeys: string[];
}

export interface Planner {
  /** Notes which card is the first to read each resource that has no recipe. */
  watching(defer: Deferral): Deferral;
  /** Call it once the cards are placed. */
  endLayout(): void;
  /** Undefined if drawing has read such a resource, which resolving no card would name. */
  plan(): FlightPlan | undefined;
}

export function startPlan(home: Home, needs: Needs): Planner {
  const cards = new Set<RawConfig>();
  const resolving: RawConfig[] = [];
  let known = 0;

  const isForFirstFlight = (resource: Resource<unknown>): boolean =>
    !resource.late && (resource.keep !== 'server-version' || home.failure(resource) !== undefined);

  /** Whether a resource has been read since the last call that a first flight cannot name by a recipe. */
  function hasAsked(): boolean {
    if (needs.resources.size === known) return false;
    const news = [...needs.resources.values()].slice(known);
    known = needs.resources.size;
    return news.some((resource) => !resource.recipe && isForFirstFlight(resource));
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
      const resources = [...needs.resources.values()].filter(isForFirstFlight);
      return {
        entityIds: [...needs.entityIds].filter((entityId) => !listed.has(entityId)),
        allEntities,
        resources: resources.flatMap(({ recipe, keep }) => (recipe ? { recipe, keep } : [])),
        cards: [...cards],
        resourceKeys: resources.map(({ key }) => key),
      };
    },
  };
}

export function planKey({ widgetId }: WidgetConfig, view: string): string {
  return `${PLANS}${widgetId}/${view}`;
}

type StoredPlan = FlightPlan & Pick<WidgetConfig, 'dashboardPath'>;

export function storePlan(config: WidgetConfig, view: string, plan: FlightPlan | undefined): void {
  const stored: StoredPlan | null = plan ? { ...plan, dashboardPath: config.dashboardPath } : null;
  cacheOf(config.accountId).set(planKey(config, view), stored);
}

/** The plan for a dashboard that the widget has left could fail every refresh, and so never be replaced. */
export function readPlan(config: WidgetConfig, view: string): FlightPlan | undefined {
  const stored = cacheOf(config.accountId).get<StoredPlan | null>(planKey(config, view));
  return stored?.dashboardPath === config.dashboardPath ? stored : undefined;
}
