import { sankey, sankeyLeft } from 'd3-sankey';
import { max, rollup } from '@/libraries/d3-array';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { box, group, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

export interface Stage {
  name: string;
  color: Color;
  value: number;
}

export interface Stream {
  from: Stage;
  to: Stage;
  value: number;
}

interface Placed extends Stage {
  depth: number;
  x0: number;
  x1: number;
  y0: number;
  y1: number;
}

interface Band {
  source: Placed;
  target: Placed;
  y0: number;
  y1: number;
  width: number;
}

const BAR = 8;
const LINE = 13;
/** Above and below, for the labels of thin stages. */
const MARGIN = 10;

function bandPath({ source, target, y0, y1, width }: Band): VectorPath {
  const [left, right] = [source.x1, target.x0];
  const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  const curve = (from: number, x: number, to: number): string =>
    `C${at((left + right) / 2, from)} ${at((left + right) / 2, to)} ${at(x, to)}`;
  const half = Math.max(0.5, width / 2);
  return {
    d: `M${at(left, y0 - half)}${curve(y0 - half, right, y1 - half)}L${at(right, y1 + half)}${curve(y1 + half, left, y0 + half)}Z`,
    fill: {
      from: { x: left, y: 0 },
      to: { x: right, y: 0 },
      stops: [source, target].map(({ color }, offset) => ({ offset, color: faded(color, 0.3) })),
    },
  };
}

/** Streams from left to right, each stage named with its amount. No stream may lead back. */
export function drawSankey(
  area: Rect,
  streams: Stream[],
  amountText: (value: number) => string,
  theme: Theme,
): SceneNode {
  const stages = [...new Set([...streams.map(({ from }) => from), ...streams.map(({ to }) => to)])];
  const layOut = (labelRoom: number, padding: number): { nodes: Placed[]; links: Band[] } =>
    sankey<Stage, object>()
      .nodeAlign(sankeyLeft)
      .nodeSort(null)
      .nodeWidth(BAR)
      .nodePadding(padding)
      .extent([
        [0, MARGIN],
        [area.width - labelRoom, area.height - MARGIN],
      ])({
      nodes: stages.map((stage) => ({ ...stage })),
      links: streams.map(({ from, to, value }) => ({
        source: stages.indexOf(from),
        target: stages.indexOf(to),
        value,
      })),
    }) as unknown as { nodes: Placed[]; links: Band[] };

  // A first pass finds the columns, which decide the room for labels and between stages.
  const columns = rollup(
    layOut(0, 0).nodes,
    (column) => column.length,
    ({ depth }) => depth,
  );
  const labelRoom = area.width / columns.size - BAR;
  const padding = Math.min(2 * LINE, (area.height * 0.6) / (max(columns.values()) ?? 1));
  const { nodes, links } = layOut(labelRoom, padding);

  const marks = nodes.flatMap(({ name, color, x0, x1, y0, y1 }, at) => {
    const lines = [name, amountText((stages[at] as Stage).value)].slice(
      0,
      Math.floor((y1 - y0 + padding) / LINE),
    );
    const top = Math.max(0, Math.min((y0 + y1 - lines.length * LINE) / 2, area.height - lines.length * LINE));
    return [
      box(rect(x0, y0, BAR, Math.max(1, y1 - y0)), { fill: color, radius: 2 }),
      ...lines.map((words, line) =>
        text(rect(x1 + 4, top + line * LINE, labelRoom - 5, LINE), words, {
          size: 11,
          minSize: 9,
          weight: line === 0 ? 400 : 500,
          color: theme.text,
        }),
      ),
    ];
  });
  return group(area, [vector(whole(area), links.map(bandPath)), ...marks], { leftToRight: true });
}
