import type { Translate } from '@/i18n/translator';
import type { Account } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { removeWidget } from '@/widget/save-widget';
import { accountsByAge, deleteAccount, widgetsOf } from '../accounts/manage-accounts';
import type { Ask } from '../parts/use-question';
import { updateWidgets } from '../widgets/update-widgets';

const REMOVE = 'remove';

/** Nothing changes before the last question has been answered. Resolves with whether the account is gone. */
export async function askAndDelete(account: Account, ask: Ask, t: Translate): Promise<boolean> {
  const heir = widgetsOf(account).length > 0 ? await askAboutWidgets(account, ask, t) : REMOVE;
  const question = {
    title: t('app.account.delete.title', { name: account.name }),
    text: t('app.account.delete.text'),
    yes: t('app.account.delete.yes'),
  };
  if (!heir || !(await ask(question))) return false;
  const widgets = widgetsOf(account);
  if (heir === REMOVE) await Promise.all(widgets.map(({ widgetId }) => removeWidget(widgetId)));
  else reassign(widgets, heir);
  await deleteAccount(account);
  return true;
}

/** Resolves with the id of the account that takes them over, or `REMOVE`. */
function askAboutWidgets(account: Account, ask: Ask, t: Translate): Promise<string | undefined> {
  const count = widgetsOf(account).length;
  const moves = accountsByAge()
    .filter(({ id }) => id !== account.id)
    .map(({ id, name, isDemo, baseUrl }) => ({
      id,
      icon: 'swap-horizontal',
      label: t('app.account.inUse.reassign', { name }),
      // Every new account is offered the same name.
      hint: isDemo ? undefined : baseUrl,
    }));
  return ask({
    title: t('app.account.inUse.title'),
    text: t('app.account.inUse.text', { count }),
    answers: [
      ...moves,
      { id: REMOVE, icon: 'trash-can-outline', label: t('app.account.inUse.remove', { count }) },
    ],
  });
}

/**
 * Each keeps its dashboard and view, since the other account is often the same server. What was allowed on
 * a cover screen is not kept, since on another server the same id is another device.
 */
function reassign(widgets: WidgetConfig[], accountId: string): void {
  for (const { widgetId, appearance } of widgets)
    widgetConfigs.update(widgetId, {
      accountId,
      lastUpdated: null,
      lastError: null,
      appearance: { ...appearance, coverAllows: [] },
    });
  void updateWidgets(accountId);
}
