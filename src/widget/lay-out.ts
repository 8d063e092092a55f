import type { RawConfig } from '@/cards/core/card';
import { createCardContext, type Deferral } from '@/cards/registry/resolve-card';
import { fittedView } from '@/dashboard/fitted/fitted-view';
import { layoutView, viewColumnsOf } from '@/dashboard/layout-view';
import type { Dashboard } from '@/dashboard/load-dashboard';
import { paginate } from '@/dashboard/paginate';
import type { PageItem } from '@/dashboard/pieces';
import { generatedView } from '@/dashboard/sections';
import { viewTheme } from '@/dashboard/view-theme';
import type { View } from '@/dashboard/views';
import { withoutConditions } from '@/dashboard/without-conditions';
import type { Environment } from '@/entities/environment';
import { LimitError } from '@/limits';
import { readDevice } from '@/platform/device';
import type { Size } from '@/scene/nodes';
import { whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { readSettings } from '@/storage/settings';
import { mayLeaveView, type WidgetConfig } from '@/storage/widget-configs';
import { hiddenSectionKeys } from './configured-view';
import { frameAreas, withRail, type FrameAreas } from './frame/areas';
import type { Message } from './frame/message';
import { findShownView, type NoLayout } from './shown-view';

export interface ViewLayout {
  dashboard: Dashboard;
  view: View;
  tabs: View[];
  /** The view is neither the configured one nor a tab, so it needs a way back. */
  isAway: boolean;
  /** With the server's colours, where the widget uses them. */
  theme: Theme;
  areas: FrameAreas;
  pages: PageItem[][];
  /** Why it has no pages, if it is past a limit or its own config is at fault. */
  trouble?: Message;
}

/** With `showsHidden`, which is never stored, it is a survey of all that the widget could come to show. */
export type ShownWidget = WidgetConfig & { showsHidden?: boolean };

/** Finds the view and cuts it into pages. `deferralFor` lets its cards be placed without resolving them all. */
export function layOut(
  config: ShownWidget,
  canvas: Size,
  env: Environment,
  turnedTo: string | undefined,
  deferralFor?: (view: View) => Deferral,
): ViewLayout | NoLayout {
  const found = findShownView(config, env, turnedTo);
  if (typeof found === 'string') return found;
  const { dashboard, configured, view } = found;

  const { appearance } = config;
  const tabs =
    appearance.showTabs && mayLeaveView(config) ? dashboard.views.filter((each) => each.hasTab) : [];
  const hasStrip = tabs.length > 1 && tabs.includes(view);
  const roomy = frameAreas(canvas, hasStrip || (view !== configured && !tabs.includes(view)));
  const isAway = view !== configured && !(roomy.tabs && tabs.includes(view));
  const areasFor = (pageCount: number): FrameAreas =>
    !roomy.footer && (pageCount > 1 || isAway) ? withRail(roomy, canvas) : roomy;
  const frame = { dashboard, view, tabs, isAway };

  try {
    const shown = config.showsHidden ? withoutConditions : (each: RawConfig): RawConfig => each;
    const viewConfig = shown(generatedView(view.config, env));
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
      viewColumns: viewColumnsOf(viewConfig, canvas.width, fullWidth),
      density: readDevice().density,
      tileTemplate: mapEnabled ? tileTemplate : undefined,
      iconOnly: appearance.iconOnly,
    };
    const fitted = viewConfig.type === 'fitted' ? fittedView(viewConfig, cardSetting) : undefined;
    const only = view === configured ? fitted?.onOnePage() : undefined;
    if (only) {
      const areas = { content: whole(canvas), mark: only.mark };
      return { ...frame, theme: only.theme, areas, pages: [only.items] };
    }
    const defer = deferralFor?.(view);
    const hiddenSections = view === configured ? hiddenSectionKeys(config, viewConfig, env) : [];
    const pagesIn = ({ content: { width, height } }: FrameAreas): PageItem[][] => {
      if (fitted) return fitted.onPages({ width, height });
      const options = { width, pageHeight: height, fullWidth, hiddenSections };
      return paginate(layoutView(viewConfig, createCardContext(cardSetting, defer), options), height);
    };
    const pages = pagesIn(roomy);
    const areas = areasFor(pages.length);
    return { ...frame, theme, areas, pages: areas === roomy ? pages : pagesIn(areas) };
  } catch (error) {
    // The frame stays, so that the other views can still be reached.
    return { ...frame, theme: env.theme, areas: areasFor(1), pages: [], trouble: troubleOf(error) };
  }
}

function troubleOf(error: unknown): Message {
  if (error instanceof LimitError) return error.excess;
  console.warn('A view failed:', error);
  return 'badView';
}
