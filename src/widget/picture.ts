import { LimitError } from '@/limits';
import type { WidgetPicture } from '@/platform/widget-types';
import { ModesDifferError } from '@/scene/modes';
import type { Size } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import type { WidgetConfig } from '@/storage/widget-configs';
import { composeMessage, composeWidget, type ComposeOptions } from './compose';
import { modeOf, storedHome } from './environment';
import type { Message } from './frame/message';
import { clicksFor } from './links';
import { taskClick } from './tree/tap-views';
import { toWidgetPicture } from './tree/to-widget-tree';

/** What Android is given for a widget. Without a `source`, it is drawn from storage alone. */
export function pictureOf(
  config: WidgetConfig,
  size: Size,
  source: Pick<ComposeOptions, 'home' | 'updatedAt'> = { home: storedHome(config.accountId) },
): WidgetPicture {
  function pictureIn(mode: Theme['mode'], shown: WidgetConfig): WidgetPicture {
    const composed = composeWidget(shown, size, { ...source, mode });
    return toWidgetPicture(composed.scene, clicksFor(config.widgetId, config, composed));
  }
  function picture(shown: WidgetConfig): WidgetPicture {
    try {
      return pictureIn(modeOf(config), shown);
    } catch (error) {
      if (!(error instanceof ModesDifferError)) throw error;
      return { light: pictureIn('light', shown).light, dark: pictureIn('dark', shown).light };
    }
  }
  try {
    return picture(config);
  } catch (error) {
    if (!(error instanceof LimitError)) throw error;
    // Drawn as if a refresh had met the limit, which keeps the tabs.
    return picture({ ...config, lastError: error.excess });
  }
}

export function messagePicture(widgetId: number, message: Message, size: Size): WidgetPicture {
  const composed = composeMessage(message, size, 'both');
  return toWidgetPicture(composed.scene, clicksFor(widgetId, undefined, composed));
}

/** Its tap is not made from storage, which may be what is at fault. */
export function faultPicture(message: Message, size: Size): WidgetPicture {
  const { scene } = composeMessage(message, size, 'both');
  return toWidgetPicture(scene, taskClick);
}
