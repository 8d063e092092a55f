import { drawPage } from '@/dashboard/draw-page';
import { measuring, type Measures } from '@/dashboard/measures';
import type { Surroundings } from '@/entities/surroundings';
import type { SceneNode, Size } from '@/scene/nodes';
import { cacheOf } from '@/storage/account-cache';
import type { WidgetConfig } from '@/storage/widget-configs';
import { layOut, type ViewLayout } from './lay-out';
import { viewUpdatedAt } from './view-updates';

export interface ShownPage {
  layout: ViewLayout;
  updatedAt: number | undefined;
  /** Pages count from 1. */
  page: number;
  pages: number;
  /** Undefined for a view that has no cards, or has never been fetched. */
  nodes: SceneNode[] | undefined;
}

/** A widget's measures hold until its view is fetched again or shown otherwise. */
interface StoredMeasures {
  stamp: string;
  measures: Measures;
}

/** Draws one page. Cards on other pages keep the sizes that they had at the first draw after a refresh. */
export function shownPage(
  config: WidgetConfig,
  canvas: Size,
  s: Surroundings,
  wanted: { view: string | undefined; page: number },
  trustsMeasures: boolean = true,
): ShownPage | Exclude<ReturnType<typeof layOut>, ViewLayout> {
  const cache = cacheOf(config.accountId);
  const key = `measures/${config.widgetId}`;
  const stored = trustsMeasures ? cache.get<StoredMeasures>(key) : undefined;
  let stamp = '';
  let measured = measuring();
  const layout = layOut(config, canvas, s, wanted.view, (view) => {
    stamp = JSON.stringify([
      config.dashboardPath,
      view.key,
      viewUpdatedAt(config, view.key),
      canvas,
      s.locale.tag,
    ]);
    measured = measuring(stored?.stamp === stamp ? stored.measures : undefined);
    return measured.defer;
  });
  if (typeof layout === 'string') return layout;

  const updatedAt = viewUpdatedAt(config, layout.view.key);
  const pages = updatedAt === undefined ? 1 : Math.max(1, layout.pages.length);
  const page = Math.min(Math.max(1, wanted.page), pages);
  const items = updatedAt === undefined ? undefined : layout.pages[page - 1];
  const nodes = items && drawPage(items, layout.theme);
  if (measured.isOutdated && trustsMeasures) return shownPage(config, canvas, s, wanted, false);
  if (measured.hasGrown || !trustsMeasures) cache.set(key, { stamp, measures: measured.measures });
  return { layout, updatedAt, page, pages, nodes };
}
