import { useState, type ReactElement } from 'react';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { contentLabels } from '@/widget/content-choices';
import { environmentOf, storedHome } from '@/widget/environment';
import { viewName } from '@/widget/frame/tabs';
import { findShownView } from '@/widget/shown-view';
import { Choice } from '../parts/Choice';
import { Panel } from '../parts/Panel';
import { useTranslate } from '../use-records';
import type { WidgetDraft } from './use-widget-draft';

/** Fills the form in from another widget, if there is one. */
export function CopyChoice({ draft }: { draft: WidgetDraft }): ReactElement | null {
  const t = useTranslate();
  const [options] = useState(() =>
    widgetConfigs
      .all()
      .filter(({ widgetId, accountId }) => widgetId !== draft.config.widgetId && accounts.get(accountId))
      .map((config) => {
        const numbered = t('app.widgets.label', { widgetId: config.widgetId });
        const shown = shownBy(config);
        return { value: config.widgetId, label: shown || numbered, fact: shown && numbered };
      }),
  );
  if (options.length === 0) return null;
  function copy(widgetId: number): void {
    const other = widgetConfigs.get(widgetId);
    if (other) draft.copy(other);
  }
  return (
    <Panel>
      <Choice label={t('app.content.copy')} options={options} value={NaN} onChange={copy} />
    </Panel>
  );
}

function shownBy(config: WidgetConfig): string {
  const home = storedHome(config.accountId);
  if (config.content)
    return contentLabels(config, home)
      .slice(0, 3)
      .map(({ name }) => name)
      .join(', ');
  const env = environmentOf(home);
  const found = findShownView(config, env, undefined);
  return typeof found === 'string' ? '' : viewName(found.view, env.locale);
}
