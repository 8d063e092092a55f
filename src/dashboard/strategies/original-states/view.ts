import type { RawConfig } from '@/cards/core/card';
import { flagField } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import { inArea, isPrimary, listedBy, namedItems, ofKind, withStates, type Item } from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { deviceWith } from '@/entities/place';
import { numberAttribute, textAttribute, textListAttribute } from '@/home-assistant/entity';
import { group, groups } from '@/libraries/d3-array';
import { compact, partition, sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { energySetup, importsFromGrid } from '@/snapshot/resources/energy';
import { areaRegistry } from '@/snapshot/resources/registries';
import { arrangementField } from '../areas/options';
import { emptyView, OWN_NAME } from '../configs';
import { domainTitle, HELPER_DOMAINS, isBackstage } from '../domains';
import { arranged, byName } from '../ordering';
import { defineStrategy, type Strategy } from '../strategy';
import { box } from './box';

const schema = v.object({
  areas: arrangementField,
  hide_entities_without_area: flagField,
  hide_energy: flagField,
});

/** Every entity once: under its area, else its device, else a group, else its domain. */
export const originalStatesView: Strategy = defineStrategy(schema, (options, env) => {
  const { t } = env.locale;
  const { home } = env;
  const shownIn = (areaId?: string): Item[] =>
    withStates(
      home,
      inArea(home, areaId).filter((each) => isPrimary(each) && !isBackstage(each)),
    );
  const unplaced = options.hide_entities_without_area ? [] : shownIn(undefined);
  const byDevice = group(unplaced, (item) => deviceWith(home, item));
  // A device with one entity is not worth a card.
  const devices = [...byDevice].flatMap(([device, members]) =>
    device && members.length > 1 ? { device, members } : [],
  );
  const owned = new Set(devices.flatMap(({ members }) => members));
  const [entityGroups, loose] = partition(
    unplaced.filter((item) => !owned.has(item)),
    ({ domain }) => domain === 'group',
  );
  const grouped = new Set(entityGroups.flatMap(memberIds));
  const [people, rest] = partition(
    loose.filter(({ id }) => !grouped.has(id)),
    ({ domain }) => domain === 'person',
  );

  const cards = compact([
    ...arranged(home.read(areaRegistry) ?? [], options.areas).flatMap(({ id, name }) =>
      box(env, shownIn(id), { title: name }),
    ),
    ...sortBy(entityGroups, [({ entity }) => numberAttribute(entity, 'order') ?? 0]).flatMap((each) =>
      groupBox(env, each),
    ),
    !options.hide_energy &&
      importsFromGrid(home.read(energySetup)) && {
        type: 'energy-distribution',
        title: t('generated.heading.energyToday'),
        link_dashboard: true,
      },
    people.length > 0 && peopleCard(people),
    ...domainBoxes(env, rest),
    ...byName(env.locale, devices, ({ device }) => device.name ?? '').flatMap(({ device, members }) =>
      box(env, members, { title: device.name ?? t('generated.heading.unnamedDevice') }, OWN_NAME),
    ),
    listedBy(home, [ofKind('geo_location')]).length > 0 && { type: 'map', geo_location_sources: ['all'] },
  ]);
  return cards.length > 0 ? { cards } : emptyView(env, 'home', 'mdi:home-assistant');
});

function memberIds({ entity }: Item): string[] {
  return textListAttribute(entity, 'entity_id');
}

function groupBox(env: Environment, item: Item): RawConfig[] {
  return box(env, namedItems(env.home, memberIds(item)), {
    title: entityName(env, item.entity),
    show_header_toggle: item.entity.attributes.control !== 'hidden',
  });
}

function peopleCard(people: Item[]): RawConfig {
  if (people.length === 1) return { type: 'entities', entities: people.map(({ id }) => id) };
  const cards = people.map(({ id, entity }) => {
    const image = textAttribute(entity, 'entity_picture');
    return image
      ? { type: 'picture-entity', entity: id, aspect_ratio: '1', show_name: false, image }
      : { type: 'tile', entity: id, vertical: true };
  });
  return { type: 'grid', square: true, columns: 3, cards };
}

function domainBoxes(env: Environment, items: Item[]): RawConfig[] {
  const titled = groups(items, ({ domain }) => (HELPER_DOMAINS.has(domain) ? undefined : domain)).map(
    ([domain, members]) => ({
      title: domain ? domainTitle(env, domain) : env.locale.t('generated.heading.helpers'),
      members: byName(env.locale, members, ({ entity }) => entityName(env, entity)),
    }),
  );
  return byName(env.locale, titled, ({ title }) => title).flatMap(({ title, members }) =>
    box(env, members, { title }),
  );
}
