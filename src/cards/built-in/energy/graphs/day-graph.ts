import type { Card, CardContext } from '@/cards/core/card';
import { plainFigure } from '@/cards/kit/cell/gist';
import { openControl } from '@/cards/kit/energy/define-energy-card';
import type { EnergyDay } from '@/cards/kit/energy/model/energy-day';
import { graphCard, standardHeight, titleHeader } from '@/cards/kit/series/graph-card';
import type { LegendEntry } from '@/cards/kit/series/legend';
import { cardTitle, type CardTitle } from '@/cards/kit/text/card-title';
import type { Bar, Point, Series } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, columns } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

export interface DayGraph {
  title: string | undefined;
  /** Beside the title. */
  totals?: string[];
  unit: string;
  series: Series[];
  legend: LegendEntry[];
}

const CHIP_TEXT = { size: 13, weight: 500 } as const;
const CHIP_GAP = 6;

export function stackedBars(layers: { bars: Bar[]; color: Color }[]): Series[] {
  return layers.map(({ bars, color }) => ({ kind: 'bar', stack: 'day', bars, color }));
}

/** A line through them breaks where a period is missing. */
export function midpoints(bars: Bar[]): Point[] {
  return bars.flatMap(({ start, end, value }, at) => {
    const point = { time: (start + end) / 2, value };
    return (bars[at + 1]?.start ?? end) > end ? [point, { time: end, value: null }] : point;
  });
}

function chips(theme: Theme, totals: string[]): CardTitle['aside'] {
  const each = Math.max(...totals.map((total) => textWidth(total, CHIP_TEXT))) + 16;
  const draw = (area: Rect): SceneNode[] =>
    columns(centred(area, area.width, 26), totals.length, CHIP_GAP).flatMap((chip, at) => [
      box(chip, { border: theme.divider, radius: 8 }),
      text(chip, totals[at] ?? '', { ...CHIP_TEXT, color: theme.text, align: 'center' }),
    ]);
  return { width: totals.length * (each + CHIP_GAP) - CHIP_GAP, draw };
}

/** A chart from midnight to midnight. */
export function dayGraph(context: CardContext, { range }: EnergyDay, graph: DayGraph): Card {
  const { theme, locale } = context;
  const { title, totals = [], unit, series, legend } = graph;
  const plain = titleHeader(context, title);
  const aside = totals.length > 0 ? chips(theme, totals) : undefined;
  const chart = {
    start: range.start,
    end: range.end,
    series,
    axes: [{ unit }],
    emptyText: locale.t('energy.noData'),
  };
  return graphCard(context, {
    masonrySize: 3,
    body: openControl(context, title),
    gist: { name: title || locale.t('energy.energy'), figure: plainFigure(totals[0]), state: totals[1] },
    header:
      plain &&
      ((width, tight) =>
        aside && !tight && aside.width < width * 0.55
          ? cardTitle(theme, width, { title, aside, overlap: 16 })
          : plain(width, tight)),
    panels: [{ height: standardHeight, legend, draw: (area) => drawChart(area, chart, context) }],
  });
}
