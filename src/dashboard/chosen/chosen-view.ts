import type { RawConfig } from '@/cards/core/card';
import { LOST_CARD } from '@/cards/registry/lost-card';
import { digest } from '@/digest';
import type { Environment } from '@/entities/environment';
import { compact, pick } from '@/libraries/es-toolkit';
import type { CardsContent } from '@/storage/content';
import type { Dashboard } from '../load-dashboard';
import type { View } from '../views';
import { findChosenCard, standingAlone } from './chosen-cards';
import { deviceCard } from './device-cards';

export function devicesDashboard(entityIds: string[], env: Environment): Dashboard {
  const cards = entityIds.map((entityId) => deviceCard(env, entityId));
  return { path: '', config: {}, views: [fittedView(digest(entityIds.join()), { cards }, env)] };
}

/** The dashboard's own views stay, without tabs, for the cards that navigate to one or open a pop-up. */
export function cardsDashboard(
  { id, cards: chosen }: CardsContent,
  dashboard: Dashboard,
  env: Environment,
): Dashboard {
  const found = chosen.map((each) => findChosenCard(each, dashboard, env));
  const sources = compact(found).map(({ stored }) => stored.view);
  const [first] = sources;
  const theme = sources.every(({ config }) => config.theme === first?.config.theme)
    ? first?.config.theme
    : undefined;
  const cards = compact(found.map((each) => (each ? standingAlone(each, theme) : { type: LOST_CARD })));
  const view = { ...fittedView(id, { theme, cards }, env), ...(first && pick(first, ['path', 'index'])) };
  return { ...dashboard, views: [...dashboard.views.map((each) => ({ ...each, hasTab: false })), view] };
}

/** Its key tells what was chosen, since the time of a view's last fetch is kept by key. */
function fittedView(choiceId: string, config: RawConfig, { locale }: Environment): View {
  return {
    key: `~chosen-${choiceId}`,
    path: '',
    index: 0,
    title: locale.t('widget.name'),
    showIconAndTitle: false,
    isSubview: false,
    isVisible: true,
    hasTab: true,
    config: { type: 'fitted', ...config },
  };
}
