import type { RawConfig } from '@/cards/core/card';
import { flagField, listField } from '@/cards/core/fields';
import { alertEntitiesField, isUrgent } from '@/cards/kit/entities/alert-entities';
import type { Environment } from '@/entities/environment';
import { namedItems } from '@/entities/inventory';
import { compact } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Area } from '@/snapshot/resources/registries';
import {
  areaPath,
  emptyView,
  floorIcon,
  goTo,
  grid,
  headed,
  title,
  WHEN_NARROW,
  WHEN_WIDE,
} from '../configs';
import { favoriteCard } from '../entity-cards';
import { whileAnyAlerts } from '../panels/alert-conditions';
import { withSuggestions } from '../sections/common-controls';
import { storeysOf } from '../storeys';
import { defineStrategy, type Strategy } from '../strategy';
import { hasUnplacedDevices } from './other-devices';
import { CHORE_CARDS, shortcutsField, summaryCard, summaryCards } from './summaries';

const schema = v.object({
  favorite_entities: listField(v.string()),
  alert_entities: alertEntitiesField,
  shortcuts: shortcutsField,
  hide_welcome_message: flagField,
  hide_suggested_entities: flagField,
});

const SPAN = { column_span: 3 };
const AUTO_HEIGHT = { grid_options: { rows: 'auto' } };
const AREA_SHAPE = { vertical: true, grid_options: { rows: 2, columns: 4 } };

const spanning = (columns: number, card: RawConfig): RawConfig => ({ ...card, grid_options: { columns } });

export const overviewView: Strategy = defineStrategy(schema, (options, env) => {
  const { t } = env.locale;
  const { alert_entities: alerts = [], shortcuts = [] } = options;
  const named = namedItems(env.home, options.favorite_entities);
  const favorites = (options.hide_suggested_entities ? named : withSuggestions(env.home, named)).map(
    favoriteCard,
  );
  const summaries = summaryCards(env, shortcuts, alerts);
  const areas = areaSections(env);
  const urgent = alerts.filter((alert) => isUrgent(env.home, alert));
  if ([favorites, summaries, areas, urgent].every((list) => list.length === 0)) {
    return emptyView(env, 'home', 'mdi:home-assistant');
  }

  const alarm =
    urgent.length > 0
      ? [{ ...summaryCard('alerts', '/security', urgent), visibility: whileAnyAlerts(urgent) }]
      : [];
  const tiles = [...CHORE_CARDS, ...summaries];
  const onPhone = { ...SPAN, visibility: [WHEN_NARROW] };
  const summariesTitle = t('generated.heading.summaries');
  const favoritesTitle = title(t('generated.heading.favorites'), { visibility: [WHEN_WIDE], ...AUTO_HEIGHT });
  const sidebar = grid([
    title(summariesTitle, AUTO_HEIGHT),
    ...[...alarm, ...tiles].map((card) => spanning(12, card)),
  ]);
  const welcome = `## ${t('generated.heading.welcome', { user: '{{ user }}' })}`;
  return {
    type: 'sections',
    max_columns: 3,
    header: options.hide_welcome_message
      ? undefined
      : { layout: 'responsive', card: { type: 'markdown', text_only: true, content: welcome } },
    sections: [
      ...headed(
        false,
        alarm.map((card) => spanning(6, card)),
        onPhone,
      ),
      ...headed(favoritesTitle, favorites, SPAN),
      ...headed(
        title(summariesTitle),
        tiles.map((card) => spanning(6, card)),
        onPhone,
      ),
      ...areas,
    ],
    sidebar: { sections: [sidebar], visibility: [WHEN_WIDE] },
  };
});

function areaSections(env: Environment): RawConfig[] {
  const { t } = env.locale;
  const storeys = storeysOf(env.home);
  const floors = storeys.flatMap(({ floor, areas }) => {
    if (!floor) return [];
    const name = storeys.length > 1 ? floor.name : t('generated.heading.areas');
    return headed(title(name, { icon: floorIcon(floor) }), areas.map(areaCard), SPAN);
  });

  const others = storeys.find(({ floor }) => !floor)?.areas ?? [];
  const devices = hasUnplacedDevices(env.home) && {
    type: 'tile',
    entity: 'zone.home',
    name: t('generated.heading.devices'),
    icon: 'mdi:devices',
    hide_state: true,
    tap_action: goTo('other-devices'),
    ...AREA_SHAPE,
  };
  const hasFloors = storeys.some(({ floor }) => floor);
  const words = others.length > 0 ? (hasFloors ? 'otherAreas' : 'areas') : hasFloors && 'devices';
  const head = words && title(t(`generated.heading.${words}`));
  return [...floors, ...headed(head, compact([...others.map(areaCard), devices]), SPAN)];
}

function areaCard({ id, temperatureEntityId }: Area): RawConfig {
  return {
    type: 'area',
    area: id,
    display_type: 'compact',
    sensor_classes: temperatureEntityId ? ['temperature'] : [],
    tap_action: goTo(areaPath(id)),
    ...AREA_SHAPE,
  };
}
