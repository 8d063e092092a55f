import type { CardContext } from '@/cards/core/card';
import type { CellShape } from '@/cards/core/cell';
import type { Rect, SceneNode } from '@/scene/nodes';
import { placed } from '../layout/block';
import type { Panel } from '../series/graph-card';
import { legend } from '../series/legend';
import { plainFigure, type Gist, type Visual } from './gist';
import { gistShape } from './gist-shape';

const LEAST_PANEL = 36;
const LOWEST_WITH_LEGEND = 84;
const GAP = 6;

/** Charts under their title. A lone series gives its name and value to the heading, and needs no legend. */
export function chartShape(context: CardContext, panels: Panel[], gist: Gist, isFlush?: boolean): CellShape {
  const entries = panels.flatMap((panel) => panel.legend ?? []);
  const [first] = entries;
  const isLone = entries.length === 1 && panels.length === 1;
  function draw(area: Rect): SceneNode[] {
    const shown = panels.slice(0, Math.max(1, (area.height + GAP) / (LEAST_PANEL + GAP)));
    const wishes = shown.map((panel) => panel.height(area.width));
    const spare = area.height + GAP - shown.length * (LEAST_PANEL + GAP);
    let y = area.y;
    return shown.flatMap((panel, at) => {
      const height = LEAST_PANEL + (spare * (wishes[at] ?? 0)) / wishes.reduce((all, each) => all + each);
      const room = isLone || height < LOWEST_WITH_LEGEND ? 0 : Math.max(18, height * 0.26);
      const key = legend(context, panel.legend ?? [], area.width, Math.min(54, room));
      const plot = { ...area, y, height: height - key.height };
      y += height + GAP;
      return [panel.draw(plot), ...(key.height > 0 ? [placed(key, area.x, plot.y + plot.height)] : [])];
    });
  }
  const fit = isFlush && entries.length === 0 ? 'edge' : undefined;
  const chart: Visual = {
    least: { width: 120, height: fit ? 24 : LEAST_PANEL },
    wishedHeight: 130 * panels.length,
    fit,
    draw,
  };
  const isNamedByLegend = !gist.name && entries.length > 1;
  const keyed = { ...chart, least: { width: 120, height: LOWEST_WITH_LEGEND + 16 }, tellsName: true };
  const values = entries.flatMap(({ value }) => value ?? []).join(' · ');
  return gistShape(context.theme, {
    state: isNamedByLegend ? values : undefined,
    visuals: panels.length === 0 ? [] : isNamedByLegend ? [keyed, chart] : [chart],
    ...gist,
    figure: gist.figure ?? (isLone ? plainFigure(first?.value) : undefined),
    name: gist.name || entries.map(({ name }) => name).join(', '),
  });
}
