import path from 'node:path';
import { DEMO_ACCOUNT } from '@/demo/address';
import type { PlacedWidget } from '@/platform/widget-types';
import type { Account } from '@/storage/accounts';
import type { Credentials } from '@/storage/credentials';
import type { Appearance, WidgetConfig } from '@/storage/widget-configs';
import type * as AppModules from './app';
import { bundleOf } from './bundle';
import { Launcher, type PhoneOptions } from './launcher';
import { reportCards, reportPage, type CardReport, type PageReport } from './report';

export type App = typeof AppModules;

export type AccountChoices = Credentials & { url: string; id?: string; name?: string };

export type WidgetChoices = Partial<Omit<WidgetConfig, 'widgetId' | 'surface' | 'appearance'>> & {
  appearance?: Partial<Appearance>;
};

export interface Report extends PageReport, Omit<ReturnType<App['composeWidget']>, 'scene'> {
  /** Of every page. */
  cards: CardReport[];
}

/** A phone with the app installed. It runs the product's real Android code, with only native modules faked. */
export class Phone extends Launcher<App> {
  /** The built-in demo home by default. Resolves with the account's id. */
  async addAccount(
    choices: AccountChoices = { url: DEMO_ACCOUNT.baseUrl, token: DEMO_ACCOUNT.token },
  ): Promise<string> {
    const { accounts, writeCredentials } = this.app;
    const { url, token, headers, id = `account-${accounts.all().length + 1}`, name = 'Home' } = choices;
    const account: Account = {
      id,
      name,
      baseUrl: url,
      tokenRef: `token.${id}`,
      isDemo: url === DEMO_ACCOUNT.baseUrl,
      lastStatus: 'unknown',
      createdAt: new Date(this.clock.now()).toISOString(),
    };
    await writeCredentials(account, { token, headers });
    accounts.put(id, account);
    return id;
  }

  /** Saves as the configuration screen does. At first: the first account's default dashboard and view. */
  async configureWidget(widgetId: number, choices: WidgetChoices = {}): Promise<void> {
    const { accounts, newWidgetConfig, saveWidget, widgetConfigs } = this.app;
    const widget = this.widget(widgetId);
    const stored = widgetConfigs.get(widgetId);
    const accountId = choices.accountId ?? stored?.accountId ?? accounts.all()[0]?.id;
    if (accountId === undefined) throw new Error('Add an account before you configure a widget.');
    const config = newWidgetConfig({
      dashboardPath: null,
      viewPath: '',
      ...stored,
      ...choices,
      accountId,
      widgetId,
      surface: widget.surface,
      appearance: { ...stored?.appearance, ...choices.appearance },
    });
    saveWidget(config, widget);
    await this.settled();
    this.unseen.add(widgetId);
  }

  /** Places and configures a widget, and resolves with its id once it shows the dashboard. */
  async addWidget({
    widgetId,
    surface,
    width,
    height,
    ...choices
  }: WidgetChoices & Partial<PlacedWidget> = {}): Promise<number> {
    const placed = await this.placeWidget({ widgetId, surface, width, height });
    await this.configureWidget(placed, choices);
    return placed;
  }

  /** What a tick does when the widget is due. Unlike its refresh control, that trusts what is kept. */
  async refreshUnasked(widgetId: number): Promise<void> {
    await this.app.refreshWidgets([widgetId]);
    this.throwFaults();
  }

  /** What the widget shows, or would show at another view or page, from storage alone. It changes nothing. */
  report(widgetId: number, place: { view?: string; page?: number; showsHidden?: boolean } = {}): Report {
    const { composeWidget, storedHome, widgetConfigs } = this.app;
    const stored = widgetConfigs.get(widgetId);
    if (!stored) throw new Error(`Widget ${widgetId} is not configured.`);
    const config = { ...stored, showsHidden: place.showsHidden };
    const { width, height } = this.widget(widgetId);
    const mode = this.settings.dark ? 'dark' : 'light';
    const options = { mode, view: place.view, home: storedHome(config.accountId) } as const;
    const shown = composeWidget(config, { width, height }, { ...options, page: place.page });
    const compose = (page: number): typeof shown =>
      composeWidget(config, { width, height }, { ...options, page, layout: shown.layout });
    const scenes = Array.from(
      { length: shown.pages },
      (_, at) => (at + 1 === shown.page ? shown : compose(at + 1)).scene,
    );
    return { ...shown, ...reportPage(shown.scene), cards: reportCards(scenes) };
  }
}

export async function createPhone(options?: PhoneOptions): Promise<Phone> {
  return new Phone(await bundleOf(path.join(__dirname, 'app.ts')), options);
}
