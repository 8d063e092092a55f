import type { RawConfig } from '@/cards/card';
import { namedItems, type Item } from '@/entities/inventory';
import type { Surroundings } from '@/entities/surroundings';
import { chunk } from '@/libraries/es-toolkit';
import type { Area } from '@/snapshot/resources/registries';
import { OWN_NAME, WHEN_NARROW, WHEN_WIDE } from '../configs';
import { cardWithControl, lightSwitches, plainCard } from '../entity-cards';
import type { Strategy } from '../strategy';
import { deviceHeadings, viewByArea } from './by-area';

export const lightView: Strategy = (_, s) =>
  viewByArea(s, {
    topic: 'light',
    cards: (lights, area) => (area ? lightRows(lights) : lights.map(plainCard)),
    badges: (lights, area) => lightSwitches(s, area, lights, [WHEN_NARROW]),
    rest: [s.locale.t('generated.heading.lights'), s.locale.t('generated.heading.otherLights')],
  });

/** Where four tiles fit side by side, the first column holds the switch for all and then stays empty. */
function lightRows(lights: Item[]): RawConfig[] {
  const slot = { visibility: [WHEN_WIDE], grid_options: { columns: 6, rows: 1 } };
  const switchForAll = {
    type: 'toggle-group',
    color: 'amber',
    entities: lights.map(({ id }) => id),
    ...slot,
  };
  const gap = { type: 'vertical-stack', cards: [], ...slot };
  return chunk(lights, 3).flatMap((row, at) => [at === 0 ? switchForAll : gap, ...row.map(plainCard)]);
}

export const climateView: Strategy = (_, s) =>
  viewByArea(s, {
    topic: 'climate',
    cards: (items, area) => [
      ...(area ? trendTiles(s, area) : []),
      ...items.map((item) => cardWithControl(s, item)),
    ],
    rest: deviceHeadings(s),
  });

function trendTiles({ home, locale }: Surroundings, area: Area): RawConfig[] {
  return (['temperature', 'humidity'] as const).flatMap((kind) =>
    namedItems(home, [area[`${kind}EntityId`]]).map((sensor) => ({
      ...plainCard(sensor),
      name: locale.t(`generated.heading.${kind}`),
      features: [{ type: 'trend-graph' }],
    })),
  );
}

export const maintenanceView: Strategy = (_, s) =>
  viewByArea(s, {
    topic: 'maintenance',
    cards: (items) => items.map((item) => ({ ...plainCard(item), name: maintenanceName(item) })),
    otherAreas: s.locale.t('generated.heading.otherDevices'),
    rest: deviceHeadings(s),
  });

/** A device has one battery, but may have several kinds of problem. */
function maintenanceName({ display, deviceClass }: Item): unknown {
  if (!display?.deviceId) return OWN_NAME;
  return deviceClass === 'problem' ? [{ type: 'device' }, OWN_NAME] : { type: 'device' };
}

export const mediaPlayersView: Strategy = (_, s) =>
  viewByArea(s, {
    topic: 'media_players',
    cards: (players) => players.map(({ id }) => ({ type: 'media-control', entity: id })),
    rest: [s.locale.t('generated.heading.media_players'), s.locale.t('generated.heading.otherPlayers')],
    linkPrefix: '',
  });
