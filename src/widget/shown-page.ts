import { drawPage } from '@/dashboard/draw-page';
import { measuring, type Measuring } from '@/dashboard/measures';
import type { Environment } from '@/entities/environment';
import type { SceneNode, Size } from '@/scene/nodes';
import type { WidgetConfig } from '@/storage/widget-configs';
import { layOut, type ViewLayout } from './lay-out';
import type { NoLayout } from './shown-view';
import { readMeasures, stampedMeasures, type StoredMeasures } from './stored-measures';
import { viewUpdatedAt } from './view-updates';

export interface ShownPage {
  layout: ViewLayout;
  updatedAt: number | undefined;
  /** Pages count from 1. */
  page: number;
  pages: number;
  /** Undefined for a view that has no cards, or has never been fetched. */
  nodes: SceneNode[] | undefined;
  /** The cards' sizes, if they are not the stored ones. */
  remeasured?: StoredMeasures;
}

export interface WantedPage {
  view: string | undefined;
  page: number;
  updatedAt?: number;
  /** That of another page of the same view and home. */
  layout?: ViewLayout;
}

/** Draws one page. Cards on other pages keep their stored sizes, unless one on this page has outgrown its own. */
export function shownPage(
  config: WidgetConfig,
  canvas: Size,
  env: Environment,
  wanted: WantedPage,
): ShownPage | NoLayout {
  const format = { config, canvas, locale: env.locale };
  let measured: Measuring | undefined;
  function drawn(trustsMeasures: boolean): ShownPage | NoLayout {
    const layout =
      wanted.layout ??
      layOut(config, canvas, env, wanted.view, ({ key }) => {
        measured = measuring(trustsMeasures ? readMeasures(format, key) : {});
        return measured.defer;
      });
    if (typeof layout === 'string') return layout;
    const updatedAt = wanted.updatedAt ?? viewUpdatedAt(config, layout.view.key);
    const pages = updatedAt === undefined ? 1 : Math.max(1, layout.pages.length);
    const page = Math.min(Math.max(1, wanted.page), pages);
    const items = updatedAt === undefined ? undefined : layout.pages[page - 1];
    const nodes = items && drawPage(items, layout.theme);
    const remeasured = measured?.hasGrown
      ? stampedMeasures(format, layout.view.key, measured.measures)
      : undefined;
    return { layout, updatedAt, page, pages, nodes, remeasured };
  }
  const first = drawn(true);
  return measured?.isOutdated ? drawn(false) : first;
}
