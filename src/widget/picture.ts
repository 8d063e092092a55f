import { LimitError } from '@/limits';
import type { WidgetPicture } from '@/platform/widget-types';
import type { Size } from '@/scene/nodes';
import type { Needs } from '@/snapshot/needs';
import type { WidgetConfig } from '@/storage/widget-configs';
import { composeMessage, composeWidget, type Composed, type ComposeOptions } from './compose';
import { modeOf, openStoredHome, storedHome } from './environment';
import type { Message } from './frame/message';
import { clicksFor } from './links';
import type { Subject } from './survey';
import { taskClick } from './tree/tap-views';
import { toWidgetPicture } from './tree/to-widget-tree';

export interface Drawing extends Pick<Composed, 'view' | 'remeasured'> {
  /** What Android is given. */
  picture: WidgetPicture;
}

type Source = Omit<ComposeOptions, 'mode'>;

/** A widget's picture in the modes that it needs. It writes nothing. */
export function drawingOf(config: WidgetConfig, size: Size, source: Source): Drawing {
  const pictureFrom = (composed: Composed): WidgetPicture =>
    toWidgetPicture(composed.scene, clicksFor(config.widgetId, config, composed));
  function drawing(shown: WidgetConfig): Drawing {
    const composed = composeWidget(shown, size, { ...source, mode: modeOf(config) });
    const picture = pictureFrom(composed);
    if (composed.isUneven)
      picture.dark = pictureFrom(composeWidget(shown, size, { ...source, mode: 'dark' })).light;
    return { picture, view: composed.view, remeasured: composed.remeasured };
  }
  try {
    return drawing(config);
  } catch (error) {
    if (!(error instanceof LimitError)) throw error;
    // Drawn as if a refresh had met the limit, which keeps the tabs.
    return drawing({ ...config, lastError: error.excess });
  }
}

export function pictureOf(config: WidgetConfig, size: Size): WidgetPicture {
  return drawingOf(config, size, { home: storedHome(config.accountId) }).picture;
}

/** What one page of a view reads. */
export function needsOfPage({ config, size, view, page }: Subject & Pick<Source, 'page'>): Needs {
  const { home, needs } = openStoredHome(config.accountId);
  drawingOf(config, size, { home, view, page, updatedAt: Date.now() });
  return needs();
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
