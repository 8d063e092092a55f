import type { Deferral } from '@/cards/registry/resolve-card';
import { drawPage } from '@/dashboard/draw-page';
import { measuring, type Measures } from '@/dashboard/measures';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import type { Size } from '@/scene/nodes';
import type { Home } from '@/snapshot/home';
import { openHome, type Needs } from '@/snapshot/open-home';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { environmentOf } from './environment';
import { startPlan, type FlightPlan } from './flight-plan';
import { layOut } from './lay-out';
import type { Showing } from './stored-measures';
import { rehearseTaps } from './taps/rehearse';
import { placementOf } from './taps/verdict';

export interface Rehearsal {
  /** The key of the view that was drawn. */
  view: string;
  showing: Showing;
  measures: Measures;
  plan: FlightPlan | undefined;
}

/** Draws every page for nothing but what that reads. Undefined if there is no such view. */
function drawAll(
  config: WidgetConfig,
  size: Size,
  home: Home,
  view: string | undefined,
  defer?: Deferral,
  onLaidOut?: () => void,
): Pick<Rehearsal, 'view' | 'showing'> | undefined {
  const env = { ...environmentOf(home), isRehearsal: true };
  const canvas = canvasFor(size, config.appearance.scale);
  const layout = layOut(config, canvas, env, view, defer && (() => defer));
  if (typeof layout === 'string') return undefined;
  onLaidOut?.();
  // Hidden cards too, since a tap can reveal one before any refresh.
  if (!layout.trouble) mentionedEntities(layout.view.config).forEach((entityId) => home.state(entityId));
  layout.pages.forEach((items) => rehearseTaps(drawPage(items, env.theme), home, placementOf(config)));
  return { view: layout.view.key, showing: { config, canvas, locale: env.locale } };
}

/** Reads all that the view needs from the home, and notes what the next draws and the next refresh go by. */
export function rehearse(
  config: WidgetConfig,
  size: Size,
  view: string | undefined,
  home: Home,
  needs: Needs,
): Rehearsal | undefined {
  const measured = measuring();
  const planner = startPlan(home, needs);
  const drawn = drawAll(config, size, home, view, planner.watching(measured.defer), planner.endLayout);
  return drawn && { ...drawn, measures: measured.measures, plan: planner.plan() };
}

/** What a refresh of the view would ask for, as far as what is stored reveals it. */
export function rehearseStored(
  config: WidgetConfig,
  size: Size,
  view: string | undefined,
): { shown: string | undefined; needs: Needs } {
  const { home, needs } = openHome(cacheOf(config.accountId));
  return { shown: drawAll(config, size, home, view)?.view, needs };
}
