import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { listedBy, type Listed } from '@/entities/inventory';
import { areaWith } from '@/entities/place';
import { TOPICS, type TopicName } from '@/entities/topics';
import { group } from '@/libraries/d3-array';
import type { Area } from '@/snapshot/resources/registries';
import { areaPath, floorIcon, goTo, headed, heading, subtitle } from '../configs';
import { storeysOf } from '../storeys';

export interface Listing {
  topic: TopicName;
  /** The cards of one area, or without one, of the entities that have none. */
  cards(items: Listed[], area?: Area): RawConfig[];
  badges?(items: Listed[], area: Area): RawConfig[];
  /** Heads the entities without an area: the first if nothing comes before them, else the second. */
  rest: [alone: string, after: string];
  /** Heads the areas without a floor. */
  otherAreas?: string;
  /** Before the path of an area's view. */
  linkPrefix?: string;
  /** Sections that come first. */
  lead?: RawConfig[];
}

const SPAN = { column_span: 2 };

/** A topic's entities, in a section for each floor and under a subtitle for each area. */
export function viewByArea({ home, locale: { t } }: Environment, listing: Listing): RawConfig {
  const { topic, lead = [], linkPrefix = '/home/', otherAreas = t('generated.heading.otherAreas') } = listing;
  const byArea = group(listedBy(home, TOPICS[topic].rules), (item) => areaWith(home, item)?.id);

  function areaCards(area: Area): RawConfig[] {
    const items = byArea.get(area.id) ?? [];
    const cards = listing.cards(items, area);
    const more = { tap_action: goTo(linkPrefix + areaPath(area.id)), badges: listing.badges?.(items, area) };
    return cards.length > 0 ? [subtitle(area.name, more), ...cards] : [];
  }

  const placed = storeysOf(home).flatMap(({ floor, areas }, _, storeys) => {
    const name = storeys.length > 1 ? (floor?.name ?? otherAreas) : t('generated.heading.areas');
    return headed(heading(name, { icon: floor && floorIcon(floor) }), areas.flatMap(areaCards), SPAN);
  });
  const restHeading = heading(listing.rest[lead.length + placed.length > 0 ? 1 : 0]);
  const rest = headed(restHeading, listing.cards(byArea.get(undefined) ?? []), SPAN);
  return { type: 'sections', max_columns: 2, sections: [...lead, ...placed, ...rest] };
}

export function deviceHeadings({ locale: { t } }: Environment): Listing['rest'] {
  return [t('generated.heading.devices'), t('generated.heading.otherDevices')];
}
