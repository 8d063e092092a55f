import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { namedItems, type Listed } from '@/entities/inventory';
import { chunk } from '@/libraries/es-toolkit';
import type { Area } from '@/snapshot/resources/registries';
import { OWN_NAME, WHEN_NARROW, WHEN_WIDE } from '../configs';
import { cardWithControl, lightSwitches, plainCard } from '../entity-cards';
import type { Strategy } from '../strategy';
import { deviceHeadings, viewByArea } from './by-area';

export const lightView: Strategy = (_, env) =>
  viewByArea(env, {
    topic: 'light',
    cards: (lights, area) => (area ? lightRows(lights) : lights.map(plainCard)),
    badges: (lights, area) => lightSwitches(env, area, lights, [WHEN_NARROW]),
    rest: [env.locale.t('generated.heading.lights'), env.locale.t('generated.heading.otherLights')],
  });

/** Where four tiles fit side by side, the first column holds the switch for all and then stays empty. */
function lightRows(lights: Listed[]): RawConfig[] {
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

export const climateView: Strategy = (_, env) =>
  viewByArea(env, {
    topic: 'climate',
    cards: (items, area) => [
      ...(area ? trendTiles(env, area) : []),
      ...items.map((item) => cardWithControl(env, item)),
    ],
    rest: deviceHeadings(env),
  });

function trendTiles({ home, locale }: Environment, area: Area): RawConfig[] {
  return (['temperature', 'humidity'] as const).flatMap((kind) =>
    namedItems(home, [area[`${kind}EntityId`]]).map((sensor) => ({
      ...plainCard(sensor),
      name: locale.t(`generated.heading.${kind}`),
      features: [{ type: 'trend-graph' }],
    })),
  );
}

export const maintenanceView: Strategy = (_, env) =>
  viewByArea(env, {
    topic: 'maintenance',
    cards: (items) => items.map((item) => ({ ...plainCard(item), name: maintenanceName(item) })),
    otherAreas: env.locale.t('generated.heading.otherDevices'),
    rest: deviceHeadings(env),
  });

/** A device has one battery, but may have several kinds of problem. */
function maintenanceName({ deviceId, deviceClass }: Listed): unknown {
  if (!deviceId) return OWN_NAME;
  return deviceClass === 'problem' ? [{ type: 'device' }, OWN_NAME] : { type: 'device' };
}

export const mediaPlayersView: Strategy = (_, env) =>
  viewByArea(env, {
    topic: 'media_players',
    cards: (players) => players.map(({ id }) => ({ type: 'media-control', entity: id })),
    rest: [env.locale.t('generated.heading.media_players'), env.locale.t('generated.heading.otherPlayers')],
    linkPrefix: '',
  });
