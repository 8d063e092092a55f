import { attempt } from '@/libraries/es-toolkit';
import type { PlacedWidget } from '@/platform/widget-types';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { hasDrawn } from './draw';
import { environmentOf, modeOf, storedHome } from './environment';
import { keptLayout } from './kept-layout';
import { asLastReported } from './life/placements';
import { pictureOf } from './picture';
import { placeOf } from './place';

// Work for the time in which a server is awaited. A fault is passed over here: the draw that ends the
// refresh meets it, and tells of it.

/** For a short wait. The refresh's picture uses this layout, unless the view has changed. */
export function layOutAhead(config: WidgetConfig, placed: PlacedWidget): void {
  attempt(() => {
    const env = environmentOf(storedHome(config.accountId), modeOf(config));
    const canvas = canvasFor(asLastReported(placed), config.appearance.scale);
    keptLayout({ config, canvas, locale: env.locale }, env, placeOf(config.widgetId).view);
  });
}

let isWarm = false;

/** For a long wait. It evaluates the code that draws, which is most of the cost of a process's first picture. */
export function warmUp(config: WidgetConfig, placed: PlacedWidget): void {
  if (!isWarm && !hasDrawn()) attempt(() => pictureOf(config, asLastReported(placed)));
  isWarm = true;
}
