import type { Size } from '@/scene/nodes';
import { openHome, type Needs } from '@/snapshot/open-home';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { followPlan } from './flight-plan';
import { keptLayout } from './kept-layout';
import { rehearseStored } from './rehearse';
import { surroundingsOf } from './surroundings';

/** What a refresh should ask for in its first flight, as far as what is stored reveals it. */
export function foresee(config: WidgetConfig, size: Size, view: string | undefined): Needs | undefined {
  try {
    return plannedNeeds(config, size, view) ?? rehearseStored(config, size, view).needs;
  } catch {
    // The refresh meets the same fault, and knows how to mend or report it.
    return undefined;
  }
}

function plannedNeeds(config: WidgetConfig, size: Size, view: string | undefined): Needs | undefined {
  const { home, needs } = openHome(cacheOf(config.accountId));
  const s = surroundingsOf(home, config.appearance.theme === 'dark');
  const canvas = canvasFor(size, config.appearance.scale);
  const laidOut = keptLayout({ config, canvas, locale: s.locale }, s, view);
  return typeof laidOut !== 'string' && followPlan(config, laidOut.layout, home, needs) ? needs : undefined;
}
