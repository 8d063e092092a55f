import { isRecord, listOf } from '@/cards/core/fields';
import { listedBy, namedItems, ofKind, primary, type Item } from '@/entities/inventory';
import { areaWith } from '@/entities/place';
import { sortBy } from '@/libraries/es-toolkit';
import type { Home } from '@/snapshot/home';
import { commonControls } from '@/snapshot/resources/common-controls';
import type { Dashboard } from '../load-dashboard';
import { homePanelOptions } from '../strategies/home/dashboard';

/** The first views of the dashboards that the server generates of a whole home. */
const OVERVIEWS: unknown[] = ['home-overview', 'areas-overview', 'original-states'];
const MOST_PROPOSED = 8;
const switches = ofKind('light switch input_boolean fan scene');

export function isGeneratedOverview({ views: [first] }: Dashboard): boolean {
  return isRecord(first?.config.strategy) && OVERVIEWS.includes(first.config.strategy.type);
}

/**
 * The owner's favourites, else the controls that they use most, else their lights. Something that a tap
 * switches comes first, so that it stays however few a widget has room for.
 */
export function proposedDevices(home: Home): string[] {
  const isUsable = ({ entity, hidden }: Item): boolean => entity.state !== 'unavailable' && !hidden;
  const favorites = namedItems(home, listOf(homePanelOptions(home).favorite_entities).map(String));
  const used = namedItems(home, home.read(commonControls)).filter(isUsable);
  const inRoomsFirst = sortBy(listedBy(home, [primary('light')]), [(each) => Number(!areaWith(home, each))]);
  const lights = namedItems(
    home,
    inRoomsFirst.slice(0, 4 * MOST_PROPOSED).map(({ id }) => id),
  ).filter(isUsable);
  const lists = [favorites, used, lights];
  const proposed = lists.find((list) => list.length > 0) ?? [];
  const lead = lists.flat().find(switches);
  const entityIds = [...(lead ? [lead] : []), ...proposed].map(({ id }) => id);
  return [...new Set(entityIds)].slice(0, MOST_PROPOSED);
}
