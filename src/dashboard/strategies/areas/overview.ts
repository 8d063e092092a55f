import type { RawConfig } from '@/cards/core/card';
import { inArea, isPrimary } from '@/entities/inventory';
import { compact } from '@/libraries/es-toolkit';
import { areaRegistry, floorRegistry, type Area } from '@/snapshot/resources/registries';
import { areaPath, floorIcon, grid, title } from '../configs';
import { arranged } from '../ordering';
import { storeysOf } from '../storeys';
import { defineStrategy, type Strategy } from '../strategy';
import { areasOptions } from './options';

const COVERS = 'shutter blind curtain shade awning garage gate door window damper'.split(' ');
const CONTROLS = ['light', 'fan', ...COVERS.map((deviceClass) => `cover-${deviceClass}`)];

export const areasOverview: Strategy = defineStrategy(areasOptions, (options, { home, locale: { t } }) => {
  function areaCard(area: Area): RawConfig {
    const { card_size, groups_options = {} } = options.areas_options?.[area.id] ?? {};
    const hidden = Object.values(groups_options).flatMap((group) => group?.hidden ?? []);
    const present = new Set(
      inArea(home, area.id)
        .filter((item) => isPrimary(item) && !hidden.includes(item.id))
        .map(({ domain, deviceClass }) => (domain === 'cover' ? `cover-${deviceClass}` : domain)),
    );
    const controls = CONTROLS.filter((control) => present.has(control));
    return {
      type: 'area',
      area: area.id,
      display_type: card_size === 'large' ? 'camera' : 'compact',
      sensor_classes: compact([
        area.temperatureEntityId && 'temperature',
        area.humidityEntityId && 'humidity',
      ]),
      exclude_entities: hidden,
      features: controls.length > 0 ? [{ type: 'area-controls', controls }] : [],
      features_position: 'inline',
      grid_options: { rows: card_size === 'large' ? 4 : 1, columns: 12 },
      navigation_path: areaPath(area.id),
    };
  }

  const floors = arranged(home.read(floorRegistry) ?? [], { order: options.floors_display?.order });
  const storeys = storeysOf(
    home,
    arranged(home.read(areaRegistry) ?? [], options.areas_display),
    floors,
  ).filter(({ areas }) => areas.length > 0);
  const sections = storeys.map(({ floor, areas }) => {
    const name = floor?.name ?? t(`generated.heading.${storeys.length > 1 ? 'otherAreas' : 'areas'}`);
    return grid([title(name, { icon: floorIcon(floor ?? {}) }), ...areas.map(areaCard)]);
  });
  return { type: 'sections', max_columns: 3, sections };
});
