import type { RawConfig } from '@/cards/core/card';
import { digest } from '@/digest';
import type { Environment } from '@/entities/environment';
import type { Dashboard } from '../load-dashboard';
import type { View } from '../views';
import { deviceCard } from './device-cards';

export function devicesDashboard(entityIds: string[], env: Environment): Dashboard {
  const cards = entityIds.map((entityId) => deviceCard(env, entityId));
  return { path: '', config: {}, views: [fittedView(entityIds, { cards }, env)] };
}

/** Its key tells what was chosen, since the time of a view's last fetch is kept by key. */
function fittedView(choice: unknown, config: RawConfig, { locale }: Environment): View {
  return {
    key: `~chosen-${digest(JSON.stringify(choice))}`,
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
