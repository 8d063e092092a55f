import { drawPage } from '@/dashboard/draw-page';
import type { View } from '@/dashboard/views';
import type { Surroundings } from '@/entities/surroundings';
import type { Locale } from '@/i18n/locale';
import { faded } from '@/scene/color';
import type { Scene, SceneNode, Size } from '@/scene/nodes';
import { box, group, whole } from '@/scene/shapes';
import { darkTheme, lightTheme, type Theme } from '@/scene/theme';
import { mirrored, scaled } from '@/scene/transform';
import { accounts } from '@/storage/accounts';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { drawFooter } from './frame/footer';
import { drawMessage, type Message } from './frame/message';
import { drawTabs, viewName } from './frame/tabs';
import { drawToast } from './frame/toast';
import { layOut } from './lay-out';
import { placeOf } from './place';
import { currentLocale, storedHome, surroundingsOf } from './surroundings';
import { viewUpdatedAt } from './view-updates';

const CORNER_RADIUS = 20;

export interface ComposeOptions {
  dark: boolean;
  /** In place of the view and page that the widget has been turned to. */
  view?: string;
  page?: number;
}

export interface Composed {
  scene: Scene;
  /** Pages count from 1. */
  page: number;
  pages: number;
  /** The shown view's key, unless a message stands in its place. */
  view: string | undefined;
  views: View[];
}

/** The widget's whole picture, from storage alone. */
export function composeWidget(config: WidgetConfig, size: Size, options: ComposeOptions): Composed {
  const message = (name: Message): Composed => composeMessage(name, size, options.dark);
  const account = accounts.get(config.accountId);
  if (!account) return message('notSetUp');
  if (account.lastStatus === 'unauthorized') return message('signInNeeded');

  const offline = account.lastStatus === 'unreachable';
  const waiting = offline ? 'notLoaded' : 'loading';
  const s = surroundingsOf(storedHome(account.id), options.dark);
  const canvas = canvasFor(size, config.appearance.scale);
  const place = placeOf(config.widgetId);
  const layout = layOut(config, canvas, s, options.view ?? place.view);
  if (typeof layout === 'string') return message(layout === 'missing' ? 'viewNotFound' : waiting);

  const { areas, view } = layout;
  const updatedAt = viewUpdatedAt(config, view.key);
  const pages = updatedAt === undefined ? 1 : Math.max(1, layout.pages.length);
  const page = Math.min(Math.max(1, options.page ?? place.page), pages);
  const items = updatedAt === undefined ? undefined : layout.pages[page - 1];
  const nodes = [
    ...(areas.tabs ? drawTabs(areas.tabs, layout.tabs, view, s) : []),
    ...(items
      ? [group(areas.content, drawPage(items, s.theme))]
      : drawMessage(areas.content, updatedAt === undefined ? waiting : 'emptyView', s.locale, s.theme)),
    ...(areas.footer ? drawFooter(areas.footer, { updatedAt, offline, page, pages }, s) : []),
    ...(place.toast && place.toast.until > s.now ? drawToast(areas.content, place.toast.text, s.theme) : []),
  ];
  const scene = finish(nodes, canvas, s, config.appearance.backgroundOpacity);
  return {
    scene: { ...scene, label: viewName(view, s.locale) },
    page,
    pages,
    view: view.key,
    views: layout.dashboard.views,
  };
}

export function composeMessage(message: Message, size: Size, dark: boolean): Composed {
  const locale: Locale = currentLocale();
  const theme: Theme = dark ? darkTheme : lightTheme;
  const canvas = canvasFor(size);
  const nodes = drawMessage(whole(canvas), message, locale, theme);
  return {
    scene: finish(nodes, canvas, { locale, theme }, 1),
    page: 1,
    pages: 1,
    view: undefined,
    views: [],
  };
}

function finish(
  nodes: SceneNode[],
  canvas: Size & { scale: number },
  { locale, theme }: Pick<Surroundings, 'locale' | 'theme'>,
  opacity: number,
): Scene {
  const ground = box(whole(canvas), { fill: faded(theme.background, opacity) });
  const all = [group(whole(canvas), [ground, ...nodes], { clip: CORNER_RADIUS })];
  return {
    width: canvas.width * canvas.scale,
    height: canvas.height * canvas.scale,
    label: locale.t('widget.name'),
    nodes: scaled(locale.rightToLeft ? mirrored(all, canvas.width) : all, canvas.scale),
  };
}
