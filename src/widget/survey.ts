import { drawPage } from '@/dashboard/draw-page';
import { measuring } from '@/dashboard/measures';
import { mentionedEntities } from '@/dashboard/mentioned-entities';
import type { Size } from '@/scene/nodes';
import type { Home } from '@/snapshot/home';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { environmentOf } from './environment';
import { layOut } from './lay-out';
import { stampedMeasures, type StoredMeasures } from './stored-measures';
import { placementOf, verdictsIn } from './taps/verdict';

/** A view of a widget's dashboard, at a size. */
export interface Subject {
  config: WidgetConfig;
  size: Size;
  /** Undefined is the configured one. */
  view: string | undefined;
}

/**
 * Draws every page of a view for what that reads from the home, and for its cards' sizes. Undefined if
 * there is no such view.
 */
export function surveyView(
  { config, size, view }: Subject,
  home: Home,
  now: number,
): StoredMeasures | undefined {
  const env = { ...environmentOf(home), now, isSurvey: true };
  const canvas = canvasFor(size, config.appearance.scale);
  const measured = measuring();
  const layout = layOut(config, canvas, env, view, () => measured.defer);
  if (typeof layout === 'string') return undefined;
  // Hidden cards too, since a tap can reveal one before any refresh.
  if (!layout.trouble) mentionedEntities(layout.view.config).forEach((entityId) => home.state(entityId));
  [...layout.pages, ...layout.spareBadges].forEach((items) =>
    verdictsIn(drawPage(items, env.theme), home, placementOf(config)),
  );
  return stampedMeasures({ config, canvas, locale: env.locale }, layout.view.key, measured.measures);
}
