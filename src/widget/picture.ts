import { LimitError } from '@/limits';
import type { WidgetPicture, WidgetTree } from '@/platform/widget-types';
import type { Size } from '@/scene/nodes';
import type { Appearance, WidgetConfig } from '@/storage/widget-configs';
import { composeMessage, composeWidget, type Composed, type ComposeOptions } from './compose';
import type { Message } from './frame/message';
import { clicksFor } from './links';
import { storedHome } from './surroundings';
import { toWidgetTree } from './tree/to-widget-tree';

/** What Android is given for a widget. Without a `source`, it is drawn from storage alone. */
export function pictureOf(
  config: WidgetConfig,
  size: Size,
  source: Pick<ComposeOptions, 'home' | 'updatedAt'> = { home: storedHome(config.accountId) },
): WidgetPicture {
  const picture = (shown: WidgetConfig): WidgetPicture =>
    inThemes(
      config.widgetId,
      config.appearance.theme,
      (dark) => composeWidget(shown, size, { ...source, dark }),
      config,
    );
  try {
    return picture(config);
  } catch (error) {
    if (!(error instanceof LimitError)) throw error;
    // Drawn as if a refresh had met the limit, which keeps the tabs.
    return picture({ ...config, lastError: error.excess });
  }
}

export function messagePicture(widgetId: number, message: Message, size: Size): WidgetPicture {
  return inThemes(widgetId, 'system', (dark) => composeMessage(message, size, dark));
}

/** Its tap is not made from storage, which may be what is at fault. */
export function faultPicture(message: Message, size: Size): WidgetPicture {
  const tree = (dark: boolean): WidgetTree =>
    toWidgetTree(composeMessage(message, size, dark).scene, (tap) => ({
      clickAction: 'TAP',
      clickActionData: { tap },
    }));
  return { light: tree(false), dark: tree(true) };
}

/** With both pictures at hand, the launcher follows the system's theme without waking the app. */
function inThemes(
  widgetId: number,
  theme: Appearance['theme'],
  compose: (dark: boolean) => Composed,
  config?: WidgetConfig,
): WidgetPicture {
  function tree(dark: boolean): WidgetTree {
    const composed = compose(dark);
    return toWidgetTree(composed.scene, clicksFor(widgetId, config, composed));
  }
  return { light: tree(theme === 'dark'), dark: theme === 'system' ? tree(true) : null };
}
