import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import type { Deferral } from '@/cards/registry/resolve-card';
import type { Pages } from '@/dashboard/badge-pages';
import { fittedView } from '@/dashboard/fitted/fitted-view';
import { viewColumnsOf } from '@/dashboard/layout-view';
import type { Dashboard } from '@/dashboard/load-dashboard';
import type { PageItem } from '@/dashboard/pieces';
import { generatedView } from '@/dashboard/sections';
import { viewPages } from '@/dashboard/view-pages';
import { viewTheme } from '@/dashboard/view-theme';
import type { View } from '@/dashboard/views';
import { withoutConditions } from '@/dashboard/without-conditions';
import type { Environment } from '@/entities/environment';
import { LimitError } from '@/limits';
import { readDevice } from '@/platform/device';
import { contains } from '@/scene/areas';
import { whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { readSettings } from '@/storage/settings';
import { mayLeaveView, type WidgetConfig } from '@/storage/widget-configs';
import { hiddenSectionKeys } from './configured-view';
import { frameAreas, pagedAreas, type Canvas, type FrameAreas } from './frame/areas';
import type { Message } from './frame/message';
import { findShownView, type NoLayout } from './shown-view';

/** A view of so few pages may fit on one without the pager's buttons. */
const FEW_PAGES = 3;

export interface ViewLayout extends Pages {
  dashboard: Dashboard;
  view: View;
  tabs: View[];
  /** Those that the index leads to. */
  otherViews: View[];
  /** No tabs lead to them, so even a view of one page has an index. */
  offersViews: boolean;
  /** The view is neither the configured one nor a tab, so it needs a way back. */
  isAway: boolean;
  /** With the server's colours, where the widget uses them. */
  theme: Theme;
  areas: FrameAreas;
  /** Why it has no pages, if it is past a limit or its own config is at fault. */
  trouble?: Message;
}

/** With `showsHidden`, which is never stored, it is a survey of all that the widget could come to show. */
export type ShownWidget = WidgetConfig & { showsHidden?: boolean };

/** Finds the view and cuts it into pages. `deferralFor` lets its cards be placed without resolving them all. */
export function layOut(
  config: ShownWidget,
  canvas: Canvas,
  env: Environment,
  turnedTo: string | undefined,
  deferralFor?: (view: View) => Deferral,
): ViewLayout | NoLayout {
  const found = findShownView(config, env, turnedTo);
  if (typeof found === 'string') return found;
  const { dashboard, configured, view } = found;

  const { appearance } = config;
  const reachable = mayLeaveView(config) ? dashboard.views.filter((each) => each.hasTab) : [];
  const tabs = appearance.showTabs ? reachable : [];
  const wantsTabs = (tabs.length > 1 && tabs.includes(view)) || (view !== configured && !tabs.includes(view));
  const paged = pagedAreas(canvas, wantsTabs);
  const showsStrip = !!paged.tabs && tabs.includes(view);
  const isAway = view !== configured && !showsStrip;
  const otherViews = reachable.filter((each) => each !== view);
  const offersViews = otherViews.length > 0 && !showsStrip;
  const roomy = frameAreas(canvas, wantsTabs, isAway || offersViews);
  const frame = { dashboard, view, tabs, otherViews, offersViews, isAway };

  try {
    const shown = config.showsHidden ? withoutConditions : (each: RawConfig): RawConfig => each;
    const generated = shown(generatedView(view.config, env));
    const viewConfig = view === configured ? withChosenTop(generated, appearance) : generated;
    const wish = { mode: env.theme.mode, pairing: env.theme.pairing, insists: appearance.theme !== 'system' };
    const theme = appearance.serverTheme ? viewTheme(env.home, viewConfig.theme, wish) : env.theme;
    const fullWidth = config.surface === 'cover';
    const { mapEnabled, tileTemplate } = readSettings();
    const cardSetting = {
      ...env,
      theme,
      dashboard: shown(dashboard.config),
      themeWith: appearance.serverTheme
        ? (names: string[]) => viewTheme(env.home, [viewConfig.theme, ...names], wish)
        : undefined,
      viewport: canvas,
      page: roomy.content,
      fullWidth,
      viewColumns: viewColumnsOf(viewConfig, canvas.width, fullWidth),
      density: readDevice().density,
      tileTemplate: mapEnabled ? tileTemplate : undefined,
      iconOnly: appearance.iconOnly,
    };
    const { scale = 1 } = canvas;
    const enlarged = (pages: PageItem[][]): PageItem[][] =>
      scale > 1 ? pages.map((items) => items.map((item) => ({ ...item, scale }))) : pages;
    const fitted = viewConfig.type === 'fitted' ? fittedView(viewConfig, cardSetting, scale) : undefined;
    const only = view === configured ? fitted?.onOnePage() : undefined;
    if (only) {
      const areas = { content: whole(canvas), mark: only.mark };
      return { ...frame, theme: only.theme, areas, pages: enlarged([only.items]), spareBadges: [] };
    }
    const defer = deferralFor?.(view);
    const hiddenSections = view === configured ? hiddenSectionKeys(config, viewConfig, env) : [];
    const pagesIn = ({ content: page }: FrameAreas, isPaged: boolean, deferral?: Deferral): Pages =>
      fitted
        ? { pages: fitted.onPages(page), spareBadges: [] }
        : viewPages(
            viewConfig,
            { ...cardSetting, isPaged },
            { page, scale, hiddenSections, defer: deferral },
          );
    const cut = pagesIn(paged, true, defer);
    const pagerTakesRoom = !contains(paged.content, roomy.content);
    // Pictures take their own shapes only where that cannot change the number of pages.
    const isLong = cut.pages.length > 1;
    const uncut =
      cut.pages.length <= (pagerTakesRoom ? FEW_PAGES : 1) &&
      pagesIn(roomy, isLong, isLong ? defer : undefined);
    const isUncut = uncut && uncut.pages.length <= 1 && uncut.spareBadges.length === 0;
    const { pages, spareBadges } = isUncut ? uncut : cut;
    return { ...frame, theme, pages: enlarged(pages), spareBadges, areas: isUncut ? roomy : paged };
  } catch (error) {
    // The frame stays, so that the other views can still be reached.
    return {
      ...frame,
      theme: env.theme,
      areas: roomy,
      pages: [],
      spareBadges: [],
      trouble: troubleOf(error),
    };
  }
}

function withChosenTop(view: RawConfig, { showBadges, showHeader }: WidgetConfig['appearance']): RawConfig {
  const header = showHeader || !isRecord(view.header) ? view.header : { ...view.header, card: undefined };
  return showBadges && showHeader ? view : { ...view, header, badges: showBadges ? view.badges : undefined };
}

function troubleOf(error: unknown): Message {
  if (error instanceof LimitError) return error.excess;
  console.warn('A view failed:', error);
  return 'badView';
}
