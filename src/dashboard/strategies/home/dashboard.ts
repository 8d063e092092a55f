import type { RawConfig } from '@/cards/core/card';
import { TOPICS } from '@/entities/topics';
import type { Home } from '@/snapshot/home';
import { panels } from '@/snapshot/resources/dashboards';
import { areaRegistry } from '@/snapshot/resources/registries';
import { areaPath } from '../configs';
import { panelSettings, panelView, SUMMARY_PANELS } from '../panels/panel-views';
import type { Strategy } from '../strategy';

const SETTINGS = ['favorite_entities', 'hide_welcome_message', 'hide_suggested_entities', 'shortcuts'];

/** Reads no entity: each view is generated when it is shown. */
export const homeDashboard: Strategy = (options, env) => {
  const { t } = env.locale;
  const available = env.home.read(panels);
  const subviews = [
    ...(env.home.read(areaRegistry) ?? []).map(({ id, name }) => ({
      title: name,
      path: areaPath(id),
      strategy: { type: 'home-area', area: id },
    })),
    {
      title: t('generated.topic.media_players'),
      icon: TOPICS.media_players.icon,
      path: 'media-players',
      strategy: { type: 'home-media-players' },
    },
    {
      title: t('generated.heading.devices'),
      icon: 'mdi:devices',
      path: 'other-devices',
      strategy: { type: 'home-other-devices' },
    },
    ...SUMMARY_PANELS.filter((panel) => available?.[panel]).map((panel) => panelView(env, panel)),
  ];
  const strategy = { ...options, type: 'home-overview' };
  return {
    views: [
      { title: t('generated.page.home'), icon: 'mdi:home', path: 'overview', strategy },
      ...subviews.map((view) => ({ ...view, subview: true })),
    ],
  };
};

/** The built-in Overview's options, which the server keeps apart from any dashboard. */
export function homePanelOptions(home: Home): RawConfig {
  return { ...panelSettings(home, 'home', SETTINGS), ...panelSettings(home, 'security', ['alert_entities']) };
}
