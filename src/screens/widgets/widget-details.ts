import type { Environment } from '@/entities/environment';
import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import type { Translate } from '@/i18n/translator';
import { isExcess } from '@/limits';
import { dashboardList, panels } from '@/snapshot/resources/dashboards';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { configuredView } from '@/widget/configured-view';
import { environmentOf, storedHome } from '@/widget/environment';
import { viewName } from '@/widget/frame/tabs';
import { dashboardOf } from '@/widget/shown-view';
import { dashboardTitle } from '../configure/dashboards';
import { refreshChoiceOf, refreshName } from '../configure/refresh-choices';

/** What the Widget list says about a config, from storage alone. */
export function widgetDetails(config: WidgetConfig, locale: Locale): [label: string, value: string][] {
  const { t } = locale;
  const { accountId, dashboardPath: path, content, lastUpdated, lastError } = config;
  const home = storedHome(accountId);
  const env = environmentOf(home);
  const listed = home.read(dashboardList)?.find(({ url_path }) => url_path === path);
  const title = listed?.title ?? (path && home.read(panels)?.[path]?.title) ?? undefined;
  const dashboard: [string, string] = [t('app.configure.dashboard'), dashboardTitle({ path, title }, t)];
  const details: [string, string][] = [
    [t('app.configure.account'), accounts.get(accountId)?.name ?? t('app.notFound.title')],
    ...(content?.kind === 'devices' ? [] : [dashboard]),
    [t('app.configure.view'), shownName(config, env, locale)],
    [t('app.configure.refresh'), refreshName(refreshChoiceOf(config), t)],
    [
      t('app.widgets.updated'),
      lastUpdated ? moment(env.locale, Date.parse(lastUpdated)) : t('app.widgets.never'),
    ],
  ];
  return lastError ? [...details, [t('app.widgets.lastError'), errorName(lastError, t)]] : details;
}

function shownName(config: WidgetConfig, env: Environment, locale: Locale): string {
  const { t } = locale;
  if (config.content) return t(`app.content.kinds.${config.content.kind}`);
  const dashboard = dashboardOf(config, env);
  if (dashboard === 'unfetched') return config.viewPath.replace(/^~/, '') || t('app.widgets.firstView');
  const view = dashboard === 'missing' ? undefined : configuredView(config, dashboard);
  return view ? viewName(view, locale) : t('app.notFound.title');
}

/** Empty unless the fault lies with the account or its server. */
export function connectionAdvice({ lastError }: WidgetConfig, t: Translate): string {
  return lastError && lastError !== 'no-network'
    ? t(`app.fault.${lastError}.advice`, { defaultValue: '' })
    : '';
}

export function moment(locale: Locale, time: number): string {
  return `${formatDate(locale, time, { day: 'numeric', month: 'short' })} · ${formatTime(locale, time)}`;
}

function errorName(error: string, t: Translate): string {
  if (error === 'view-not-found') return t('widget.viewNotFound');
  if (isExcess(error)) return t('widget.tooLarge');
  return t(`app.fault.${error}.title`, {
    defaultValue: t(`widget.fault.${error}`, { defaultValue: t('app.fault.other.title') }),
  });
}
