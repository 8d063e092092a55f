import type { RawConfig } from '@/cards/core/card';
import type { Environment } from '@/entities/environment';
import { pick } from '@/libraries/es-toolkit';
import type { Home } from '@/snapshot/home';
import { frontendData } from '@/snapshot/resources/dashboards';

/** The built-in pages that list one topic's entities. */
export const TOPIC_PANELS = ['light', 'climate', 'security', 'maintenance'] as const;

/** The built-in pages that the Overview's summaries lead to. */
export const SUMMARY_PANELS = [...TOPIC_PANELS, 'energy'] as const;

type SummaryPanel = (typeof SUMMARY_PANELS)[number];

/** What the owner has set in a built-in page's own editor. */
export function panelSettings(home: Home, panel: 'home' | 'security', keys: string[]): RawConfig {
  return pick(home.read(frontendData('system', panel)) ?? {}, keys);
}

/** Its path starts with a slash, since on the server it is a page of its own. */
export function panelView({ home, locale }: Environment, panel: SummaryPanel): RawConfig {
  const settings =
    panel === 'security' && panelSettings(home, panel, ['alert_entities', 'favorite_entities']);
  return {
    title: locale.t(`generated.page.${panel}`),
    path: `/${panel}`,
    strategy: { type: panel, ...settings },
  };
}
