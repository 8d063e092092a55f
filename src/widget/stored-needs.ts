import { version as release } from '@/libraries/release';
import { snapshotKeys, type StoredResource } from '@/snapshot/keys';
import { isPicture, resourceOf, stateIdsOf, type Need, type Needs } from '@/snapshot/needs';
import { openHome } from '@/snapshot/open-home';
import type { StoredPicture } from '@/snapshot/resources/picture';
import { snapshotStore } from '@/snapshot/store';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { environmentOf } from './environment';
import { placeOf } from './place';
import { findShownView } from './shown-view';

export const NEEDS = 'needs/';

const LONGEST_REFRESH_MS = 30_000;

/** What a view's last refresh fetched. It says what to ask for next, what to follow and what to keep. */
interface StoredNeeds extends Needs {
  stamp: string;
}

/** A widget whose view is not found has needs too: those that would show that it is back. */
export function needsKey({ widgetId }: WidgetConfig, view: string = ''): string {
  return `${NEEDS}${widgetId}/${view}`;
}

/** The needs of a dashboard that the widget has left could fail every refresh, and so never be replaced. */
const stampOf = ({ dashboardPath }: WidgetConfig): string => JSON.stringify([release, dashboardPath]);

export function storeNeeds(config: WidgetConfig, view: string | undefined, needs: Needs): void {
  const stored: StoredNeeds = { ...needs, stamp: stampOf(config) };
  cacheOf(config.accountId).set(needsKey(config, view), stored);
}

export function readNeeds(config: WidgetConfig, view: string | undefined): Needs | undefined {
  const stored = cacheOf(config.accountId).get<StoredNeeds | null>(needsKey(config, view));
  return stored?.stamp === stampOf(config) ? stored : undefined;
}

/** The key of the view that the widget shows when it is turned to this one. */
export function shownView(
  config: WidgetConfig,
  turnedTo: string | undefined = placeOf(config.widgetId).view,
): string | undefined {
  const { home } = openHome(snapshotStore(config.accountId));
  const found = findShownView(config, environmentOf(home), turnedTo);
  return typeof found === 'string' ? undefined : found.view.key;
}

/** A new page, size, language, setting or state can call for something that the last refresh did not fetch. */
export function lacksData(config: WidgetConfig, view: string | undefined, page: Needs): boolean {
  const fetched = readNeeds(config, view);
  if (!fetched) return true;
  const store = snapshotStore(config.accountId);
  const [entityIds, stateIds] = [new Set(fetched.entityIds), new Set(stateIdsOf(fetched))];
  const keys = new Set(fetched.resources.map(({ key }) => key));

  const hasEntity = (entityId: string): boolean =>
    entityIds.has(entityId) && store.get(snapshotKeys.state(entityId)) !== undefined;

  function hasResource(need: Need): boolean {
    const stored = store.get<StoredResource>(snapshotKeys.resource(need.key));
    if (!stored || stored.language !== resourceOf(need).language) return false;
    // The process has died while the answer was late.
    if (stored.value === undefined && !stored.failure) return false;
    return isPicture(need) ? isCurrent(need, stored) : keys.has(need.key) || need.keep !== undefined;
  }

  /** The refreshes of other pages have passed a picture over, so it may be older than the footer says. */
  function isCurrent({ key, request }: Need, { value, failure }: StoredResource): boolean {
    const picture = value as StoredPicture | undefined;
    const version = request[0] === 'picture' ? request[1].version : undefined;
    if (!failure && version !== undefined && version !== picture?.version) return false;
    const triedAt = Number(store.get(snapshotKeys.fetchedAt(key)));
    const goodUntil = Math.max(triedAt, (!failure && picture?.goodUntil) || 0);
    return goodUntil + LONGEST_REFRESH_MS >= Date.parse(config.lastUpdated ?? '');
  }

  return (
    !page.entityIds.every(hasEntity) ||
    !page.bareIds.every((id) => stateIds.has(id)) ||
    !page.resources.every(hasResource)
  );
}
