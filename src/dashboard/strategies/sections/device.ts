import { flagField, listField, textField } from '@/cards/core/fields';
import type { Environment } from '@/entities/environment';
import { listedBy, ofKind, select, type Listed } from '@/entities/inventory';
import { entryOf } from '@/entities/place';
import { compact } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { areaRegistry, deviceRegistry, type Device } from '@/snapshot/resources/registries';
import { grid, heading, OWN_NAME, remark, subtitle } from '../configs';
import { ASSIST_DOMAINS, READ_ONLY_DOMAINS } from '../domains';
import { batteryBadge } from '../entity-cards';
import { byName } from '../ordering';
import { defineStrategy, type Strategy } from '../strategy';

const schema = v.object({
  device_id: textField,
  heading: textField,
  display: textField,
  categories: listField(v.string()),
  exclude_entities: listField(v.string()),
  group_by_category: flagField,
});

const CATEGORIES = ['control', 'sensor', 'event', 'config', 'diagnostic'] as const;
const BATTERIES = [ofKind('sensor', 'battery'), ofKind('binary_sensor', 'battery')];

function categoryOf({ domain, category }: Listed): string {
  if (domain === 'event' || domain === 'notify' || ASSIST_DOMAINS.has(domain)) return domain;
  return category ?? (READ_ONLY_DOMAINS.has(domain) ? 'sensor' : 'control');
}

/** One device's entities, as tiles or as a list. */
export const deviceSection: Strategy = defineStrategy(schema, (options, env) => {
  const { categories = ['control', 'sensor'], exclude_entities: excluded = [] } = options;
  const own = listedBy(env.home, [
    ({ id, deviceId }) => !!deviceId && deviceId === options.device_id && !excluded.includes(id),
  ]);
  const device = entryOf(env.home, deviceRegistry, options.device_id);
  if (!device) return grid([remark(env, 'noDevice')]);
  const members = byName(env.locale, own, ({ id }) => env.home.display(id)?.name ?? '');

  const hasHeading = options.heading !== 'none';
  const batteries = hasHeading ? select(members, BATTERIES).slice(0, 1) : [];
  const head =
    hasHeading &&
    heading(deviceTitle(env, device, options.heading === 'area'), { badges: batteries.map(batteryBadge) });
  const parts = CATEGORIES.filter((category) => categories.includes(category))
    .map((category) => ({
      label: env.locale.t(`generated.category.${category}`),
      rows: members
        .filter((item) => categoryOf(item) === category && !batteries.includes(item))
        .map(({ id }) => ({ entity: id, name: OWN_NAME })),
    }))
    .filter(({ rows }) => rows.length > 0);
  const isLabelled = !!options.group_by_category && parts.length > 1;
  if (options.display === 'list') {
    const entities = parts.flatMap(({ label, rows }) =>
      compact([isLabelled && { type: 'section', label }, ...rows]),
    );
    return grid([head, entities.length > 0 && { type: 'entities', entities }]);
  }
  const tiles = parts.flatMap(({ label, rows }) => [
    isLabelled && subtitle(label),
    ...rows.map((row) => ({ type: 'tile', ...row })),
  ]);
  return grid([head, ...tiles]);
});

function deviceTitle({ home, locale }: Environment, device: Device, withArea: boolean): string {
  const parent = entryOf(home, deviceRegistry, device.parentId);
  return compact([
    withArea && entryOf(home, areaRegistry, device.areaId ?? parent?.areaId)?.name,
    !device.areaId && parent?.name,
    device.name ?? locale.t('generated.heading.unnamedDevice'),
  ]).join(' · ');
}
