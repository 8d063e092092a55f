import { loadDashboard } from '@/dashboard/load-dashboard';
import { findView } from '@/dashboard/views';
import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { Translate } from '@/i18n/translator';
import { isExcess } from '@/limits';
import { panels } from '@/snapshot/resources/dashboards';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { environmentOf, storedHome } from '@/widget/environment';
import { viewName } from '@/widget/frame/tabs';
import { dashboardTitle } from '../configure/dashboards';

/** What the Widget list says about a config, from storage alone. */
export function widgetDetails(config: WidgetConfig, locale: Locale): [label: string, value: string][] {
  const { t } = locale;
  const { accountId, dashboardPath: path, viewPath, lastUpdated, lastError } = config;
  const home = storedHome(accountId);
  const env = environmentOf(home);
  const dashboard = loadDashboard(env, path);
  const view = typeof dashboard === 'string' ? undefined : findView(dashboard.views, viewPath);
  const title = (path && home.read(panels)?.[path]?.title) ?? undefined;
  const details: [string, string][] = [
    [t('app.configure.account'), accounts.get(accountId)?.name ?? t('app.notFound.title')],
    [t('app.configure.dashboard'), dashboardTitle({ path, title }, t)],
    [t('app.configure.view'), view ? viewName(view, locale) : viewPath || t('app.widgets.firstView')],
    [
      t('app.widgets.updated'),
      lastUpdated ? moment(env.locale, Date.parse(lastUpdated)) : t('app.widgets.never'),
    ],
  ];
  return lastError ? [...details, [t('app.widgets.lastError'), errorName(lastError, t)]] : details;
}

/** Empty unless the fault lies with the account or its server. */
export function connectionAdvice({ lastError }: WidgetConfig, t: Translate): string {
  return lastError ? t(`app.fault.${lastError}.advice`, { defaultValue: '' }) : '';
}

function moment(locale: Locale, time: number): string {
  return `${formatDate(locale, time, { day: 'numeric', month: 'short' })} · ${formatTime(locale, time)}`;
}

function errorName(error: string, t: Translate): string {
  if (error === 'view-not-found') return t('widget.viewNotFound');
  if (isExcess(error)) return t('widget.tooLarge');
  return t(`app.fault.${error}.title`, {
    defaultValue: t(`widget.fault.${error}`, { defaultValue: t('app.fault.other.title') }),
  });
}
