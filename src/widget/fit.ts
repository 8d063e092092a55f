import type { Size } from '@/scene/nodes';
import type { Home } from '@/snapshot/home';
import type { WidgetConfig } from '@/storage/widget-configs';
import { canvasFor } from './canvas';
import { environmentOf } from './environment';
import { layOut } from './lay-out';

/** A size on the launcher's grid. */
export interface GridSize {
  columns: number;
  rows: number;
}

export interface Fit {
  pages: number;
  /** For content that takes several: the smallest usual size that holds it on one. */
  wouldFit?: GridSize;
}

/** From the smallest. */
const USUAL_SIZES: GridSize[] = [
  { columns: 2, rows: 1 },
  { columns: 4, rows: 1 },
  { columns: 2, rows: 2 },
  { columns: 4, rows: 2 },
  { columns: 4, rows: 3 },
  { columns: 4, rows: 4 },
  { columns: 4, rows: 5 },
];

/** In dp on a usual phone. Launchers differ. */
function sizeOf({ columns, rows }: GridSize): Size {
  return { width: 90 * columns - 10, height: Math.min(110 * rows - 30, 100 * rows) };
}

/** How a widget's content fits a size, for set-up to say. */
export function fitOf(config: WidgetConfig, size: Size, home: Home): Fit {
  const env = environmentOf(home);
  function pagesAt(each: Size): number {
    const layout = layOut(config, canvasFor(each, config.appearance.scale), env, undefined);
    return typeof layout === 'string' ? 1 : Math.max(1, layout.pages.length);
  }
  const pages = pagesAt(size);
  const isLarger = ({ width, height }: Size): boolean => width * height > size.width * size.height;
  if (pages === 1) return { pages };
  return {
    pages,
    wouldFit: USUAL_SIZES.find((each) => isLarger(sizeOf(each)) && pagesAt(sizeOf(each)) === 1),
  };
}
