import { flagField, listField, optional, rawField, textField } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import {
  isPrimary,
  listedBy,
  namedItems,
  withStates,
  type Item,
  type Listed,
  type Rule,
} from '@/entities/inventory';
import { entityName } from '@/entities/name';
import { areaWith, deviceWith } from '@/entities/place';
import { group } from '@/libraries/d3-array';
import { uniqBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { serverLanguage, translations } from '@/snapshot/resources/translations';
import { grid, heading, remark, subtitle } from '../configs';
import { domainTitle } from '../domains';
import { byName } from '../ordering';
import { storeysOf } from '../storeys';
import { defineStrategy, type Strategy } from '../strategy';

const ids = listField(v.string());
const targetSchema = v.object({ entity_id: ids, device_id: ids, area_id: ids, floor_id: ids, label_id: ids });
const schema = v.object({
  title: textField,
  name: rawField,
  target: optional(targetSchema),
  /** Each a domain, or a domain and a device class as in `sensor/battery`. */
  entity_types: ids,
  group_by: textField,
  include_config_and_diagnostic: flagField,
});

type Options = v.InferOutput<typeof schema>;

interface Grouping {
  keyOf(item: Item): string | undefined;
  groups: { id?: string; name: string }[];
}

/** The entities of some types within a target, by name. */
export const entitiesSection: Strategy = defineStrategy(schema, (options, env) => {
  const { title, name, entity_types: types = [] } = options;
  const typeOf = ({ domain, deviceClass = 'none' }: Listed): string | undefined =>
    [domain, `${domain}/${deviceClass}`].find((type) => types.includes(type));
  const items = byName(
    env.locale,
    withStates(
      env.home,
      targeted(env, options, (item) => !!typeOf(item)),
    ),
    ({ entity }) => entityName(env, entity, name),
  );

  const { keyOf, groups }: Grouping =
    options.group_by === 'type'
      ? { keyOf: typeOf, groups: types.map((id) => ({ id, name: typeName(env, id) })) }
      : byPlace(env, options.group_by);
  const members = group(items, keyOf);
  const filled = groups.filter(({ id }) => members.has(id));
  const cards = filled.flatMap((each) => [
    filled.length > 1 && subtitle(each.name),
    ...(members.get(each.id) ?? []).map(({ id }) => ({ type: 'tile', entity: id, name })),
  ]);
  return grid([!!title && heading(title), ...cards, cards.length === 0 && remark(env, 'noEntities')]);
});

function targeted(
  { home }: Environment,
  { target = v.parse(targetSchema, {}), include_config_and_diagnostic }: Options,
  isOfType: Rule,
): Listed[] {
  const names = (wanted: string[] | undefined, ...own: (string | undefined)[]): boolean =>
    !!wanted?.some((id) => own.includes(id));
  function isTargeted(item: Listed): boolean {
    const [device, area] = [deviceWith(home, item), areaWith(home, item)];
    if (names(target.label_id, ...(item.labels ?? []))) return true;
    const isWithin =
      names(target.device_id, device?.id, device?.parentId) ||
      names(target.area_id, area?.id) ||
      names(target.floor_id, area?.floorId) ||
      names(target.label_id, ...(device?.labels ?? []), ...(area?.labels ?? []));
    return isWithin && (include_config_and_diagnostic || isPrimary(item));
  }
  const found = listedBy(home, [(item) => isOfType(item) && isTargeted(item)]);
  return uniqBy([...namedItems(home, target.entity_id).filter(isOfType), ...found], ({ id }) => id);
}

function byPlace({ home, locale }: Environment, kind: string | undefined): Grouping {
  const other = { name: locale.t('generated.heading.other') };
  if (kind === 'area') {
    return {
      keyOf: (item) => areaWith(home, item)?.id,
      groups: [...storeysOf(home).flatMap(({ areas }) => areas), other],
    };
  }
  if (kind !== 'floor') return { keyOf: () => undefined, groups: [other] };
  return {
    keyOf: (item) => areaWith(home, item)?.floorId,
    groups: [...storeysOf(home).flatMap(({ floor }) => floor ?? []), other],
  };
}

function typeName(env: Environment, type: string): string {
  const [domain = '', deviceClass] = type.split('/');
  const className =
    deviceClass &&
    env.home.read(translations(serverLanguage(env.locale), 'entity_component', domain))?.[
      `${deviceClass}.name`
    ];
  return className || domainTitle(env, domain);
}
