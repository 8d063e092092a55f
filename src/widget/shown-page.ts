import { drawPage } from '@/dashboard/draw-page';
import type { Environment } from '@/entities/environment';
import type { SceneNode, Size } from '@/scene/nodes';
import type { WidgetConfig } from '@/storage/widget-configs';
import { keptLayout } from './kept-layout';
import type { NoLayout, ViewLayout } from './lay-out';
import { storeMeasures } from './stored-measures';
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

/** Draws one page. Cards on other pages keep the sizes that they had at the last refresh. */
export function shownPage(
  config: WidgetConfig,
  canvas: Size,
  env: Environment,
  wanted: { view: string | undefined; page: number; updatedAt?: number },
  mayRetry: boolean = true,
): ShownPage | NoLayout {
  const showing = { config, canvas, locale: env.locale };
  const laidOut = keptLayout(showing, env, wanted.view);
  if (typeof laidOut === 'string') return laidOut;

  const { layout, measured } = laidOut;
  const updatedAt = wanted.updatedAt ?? viewUpdatedAt(config, layout.view.key);
  const pages = updatedAt === undefined ? 1 : Math.max(1, layout.pages.length);
  const page = Math.min(Math.max(1, wanted.page), pages);
  const items = updatedAt === undefined ? undefined : layout.pages[page - 1];
  const nodes = items && drawPage(items, layout.theme);
  if (measured.isOutdated && mayRetry) {
    storeMeasures(showing, layout.view.key, {});
    return shownPage(config, canvas, env, wanted, false);
  }
  if (measured.hasGrown) storeMeasures(showing, layout.view.key, measured.measures);
  return { layout, updatedAt, page, pages, nodes };
}
