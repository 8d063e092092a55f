import type { View } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import { isExcess } from '@/limits';
import { faded } from '@/scene/color';
import type { Scene, SceneNode, Size } from '@/scene/nodes';
import { box, group, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { mirrored, scaled } from '@/scene/transform';
import type { Home } from '@/snapshot/home';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { currentLocale, environmentOf, plainTheme, storedHome } from './environment';
import { drawControls } from './frame/controls';
import type { FooterState } from './frame/footer';
import { drawIndex } from './frame/index-sheet';
import { drawMessage, type Message } from './frame/message';
import { platesBehind } from './frame/plates';
import { unspokenTexts } from './frame/spoken';
import { drawTabs, viewName } from './frame/tabs';
import { offlineReason, waitingMessage, wasRefused } from './frame/trouble';
import type { ViewLayout } from './lay-out';
import { isOverdue } from './life/schedule';
import { isLive } from './live/status';
import { placeOf } from './place';
import { shownPage, type ShownPage } from './shown-page';
import { applyTapRules } from './taps/overlay';

const CORNER_RADIUS = 20;

export interface ComposeOptions {
  mode: Theme['mode'];
  /** In place of the view and page that the widget has been turned to. */
  view?: string;
  page?: number;
  /** With `page`, the sheet of the index that lies over it. */
  index?: number[];
  /** In place of the stored one. A caller that draws both themes passes one, so that lists are made once. */
  home?: Home;
  /** When that home was fetched, if that is not stored yet. */
  updatedAt?: number;
  /** That of another page, for a caller that goes through them all with one home. */
  layout?: ViewLayout;
}

export interface Composed extends Partial<Pick<ShownPage, 'layout' | 'remeasured'>> {
  scene: Scene;
  /** Pages count from 1. */
  page: number;
  pages: number;
  /** The shown view's key, unless a message stands in its place. */
  view: string | undefined;
  views: View[];
  /** It was to be for both modes, but the dark picture differs from it in more than colour. */
  isUneven?: boolean;
}

/** The widget's whole picture, from storage alone. */
export function composeWidget(config: WidgetConfig, size: Size, options: ComposeOptions): Composed {
  const account = accounts.get(config.accountId);
  if (!account) return composeMessage('notSetUp', size, options.mode);
  if (account.lastStatus === 'unauthorized') return composeMessage('signInNeeded', size, options.mode);

  const plain = environmentOf(options.home ?? storedHome(account.id), options.mode);
  const offline = account.lastStatus === 'unreachable' || wasRefused(config.lastError);
  const reason = offline ? offlineReason(config.lastError, plain.locale) : undefined;
  const waiting = waitingMessage(config.lastError, offline);
  const canvas = canvasFor(size, config.appearance.scale);
  const place = placeOf(config.widgetId);
  const shown = shownPage(config, canvas, plain, {
    view: options.view ?? place.view,
    page: options.page ?? place.page,
    updatedAt: options.updatedAt,
    layout: options.layout,
  });
  if (typeof shown === 'string') {
    const message = ({ missing: 'viewNotFound', empty: 'noViews', unfetched: waiting } as const)[shown];
    return composeMessage(message, size, options.mode, reason);
  }

  const { layout, updatedAt } = shown;
  const trouble = layout.trouble ?? (isExcess(config.lastError) ? config.lastError : undefined);
  const { page, pages } = trouble ? { page: 1, pages: 1 } : shown;
  const standIn = trouble ?? (updatedAt === undefined ? waiting : 'emptyView');
  const { areas, view, theme } = layout;
  const env = { ...plain, theme };
  const hasIndex = pages > 1 || layout.offersViews || layout.spareBadges.length > 0;
  const path = hasIndex ? (options.page === undefined ? place : options).index : undefined;
  const index =
    path && drawIndex(pages > 1 ? layout : { ...layout, pages: [] }, path, page, whole(canvas), env);
  const live = !offline && isLive(config.widgetId);
  const state: FooterState = {
    updatedAt,
    offline,
    reason,
    isLive: live,
    isOverdue: !live && updatedAt !== undefined && isOverdue(config, updatedAt, env.now),
    page,
    pages,
    needsBack: layout.isAway && !areas.tabs,
    hasIndex,
    isIndexOpen: !!index,
  };
  const body =
    index?.nodes ??
    (shown.nodes && !trouble
      ? [group(areas.content, shown.nodes, { role: 'content' })]
      : drawMessage(areas.content, standIn, env.locale, theme, reason));
  const nodes = index?.fillsWidget
    ? body
    : [
        ...(areas.tabs ? drawTabs(areas.tabs, layout.tabs, view, env) : []),
        ...body,
        ...drawControls(areas, state, env),
      ];
  const label = [viewName(view, env.locale), ...unspokenTexts(nodes, whole(canvas))];
  const ruled = applyTapRules(nodes, { config, env, canvas, content: areas.content });
  const scene = finish(ruled, canvas, env, config.appearance.backgroundOpacity);
  return {
    scene: { ...scene, label: label.join(', ').trim() || scene.label },
    page,
    pages,
    view: view.key,
    views: layout.dashboard.views,
    layout,
    remeasured: shown.remeasured,
    isUneven: plain.theme.pairing?.isUneven,
  };
}

/** `reason` says why the server cannot be reached. */
export function composeMessage(message: Message, size: Size, mode: Theme['mode'], reason?: string): Composed {
  const env = { locale: currentLocale(), theme: plainTheme(mode) };
  const canvas = canvasFor(size);
  const nodes = drawMessage(whole(canvas), message, env.locale, env.theme, reason);
  return { scene: finish(nodes, canvas, env, 1), page: 1, pages: 1, view: undefined, views: [] };
}

function finish(
  nodes: SceneNode[],
  canvas: Size & { scale: number },
  { locale, theme }: Pick<Environment, 'locale' | 'theme'>,
  opacity: number,
): Scene {
  const area = whole(canvas);
  const ground = faded(theme.background, opacity);
  const plates = opacity < 1 ? platesBehind(nodes, area, ground, theme) : [];
  const all = [group(area, [box(area, { fill: ground }), ...plates, ...nodes], { clip: CORNER_RADIUS })];
  return {
    width: canvas.width * canvas.scale,
    height: canvas.height * canvas.scale,
    label: locale.t('widget.name'),
    nodes: scaled(locale.rightToLeft ? mirrored(all, canvas.width) : all, canvas.scale),
  };
}
