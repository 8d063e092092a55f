import { actionControl } from '@/entities/actions';
import { quantity } from '@/entities/quantity';
import type { Chart, Series, ValueAxis } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { earlyAction } from '../adapters/early-action';
import { defineCard, type CardContext, type CardKind } from '../card';
import { missingEntityCard } from '../parts/notice';
import { barsOf } from '../series/aggregate';
import { axisBounds } from '../series/bounds';
import { bucketPoints } from '../series/bucket-points';
import { emptyText } from '../series/empty-text';
import { graphCard, type Panel } from '../series/graph-card';
import { derived } from '../series/history-points';
import { mapSurfaces } from '../stack/surfaces';
import { miniGraphSchema, type MiniGraphConfig } from './config';
import { miniGraphHeader } from './header';
import { edgesAt, readTracks, valueText, type Track } from './tracks';

/** The card's heights and line widths are in units of which its graph is this wide. */
const DESIGN_WIDTH = 500;
const LEAST_GRAPH_HEIGHT = 44;

export const miniGraphCard: CardKind = defineCard(miniGraphSchema, (config, context) => {
  const tracks = readTracks(context, config);
  const [first, ...others] = tracks.filter((track) => !!track);
  // The card itself draws nothing then, and a graph that lacks a line would look complete.
  const missing = config.entities.find((_, at) => !tracks[at]);
  if (missing || !first) return missingEntityCard(context, missing?.entity ?? '');
  const graphed = [first, ...others].filter(({ entry }) => entry.show_graph !== false);
  const hasLegend = graphed.length > 1 && config.show.legend !== false;
  const graph: Panel = {
    height: (width) => Math.max(LEAST_GRAPH_HEIGHT, (config.height * width) / DESIGN_WIDTH),
    draw: (area) => drawChart(area, chartOf(context, config, graphed, area.width), context),
    legend: graphed
      .filter(({ entry }) => hasLegend && entry.show_legend !== false)
      .map(({ name, color, state, unit, entry }) => ({
        name,
        color,
        value: entry.show_legend_state
          ? quantity(context.locale, state.text, state.hasUnit ? unit : undefined).text
          : undefined,
      })),
  };
  const hasGraph = config.show.graph !== false && graphed.length > 0;
  const card = graphCard(context, {
    masonrySize: 3,
    header: (width, tight) => miniGraphHeader(context, config, [first, ...others], width, tight),
    panels: hasGraph ? [graph] : [],
    flush: hasGraph,
    body: actionControl(
      context,
      earlyAction(config.tap_action),
      first.entity.entityId,
      typeof config.name === 'string' ? config.name : first.name,
    ),
  });
  if (!config.group) return card;
  return { ...card, draw: (size) => mapSurfaces(card.draw(size), size, context.theme, () => []) };
});

function chartOf(context: CardContext, config: MiniGraphConfig, tracks: Track[], width: number): Chart {
  const edges = edgesAt(config, context.now, context.locale.timeZone);
  const { show } = config;
  const shared = (labelled: boolean | undefined): ValueAxis => ({
    labels: labelled ? 'ends' : 'none',
    logarithmic: config.logarithmic,
    floatingBars: true,
    text: (value) => valueText(context, config, value),
  });
  return {
    start: edges[0] ?? context.now,
    end: show.graph === 'bar' ? (edges.at(-1) ?? context.now) : context.now,
    bare: true,
    // The first entity's line lies on top, and its bars come first.
    series: (show.graph === 'bar' ? tracks : [...tracks].reverse()).map((track) =>
      seriesOf(config, track, width),
    ),
    axes: [
      {
        ...shared(show.labels),
        ...axisBounds(config.lower_bound, config.upper_bound),
        leastRange: config.min_bound_range,
      },
      {
        ...shared(show.labels_secondary),
        ...axisBounds(config.lower_bound_secondary, config.upper_bound_secondary),
        leastRange: config.min_bound_range_secondary,
        side: 'right',
      },
    ],
    emptyText: emptyText(
      context,
      tracks.flatMap(({ resource }) => resource ?? []),
    ),
  };
}

function seriesOf(config: MiniGraphConfig, track: Track, chartWidth: number): Series {
  const { entry, buckets, color, thresholds } = track;
  const { show, line_width: lineWidth = 5 } = config;
  const look = { color, thresholds, axis: entry.y_axis === 'secondary' ? 1 : 0 };
  if (show.graph === 'bar') return { ...look, kind: 'bar', bars: barsOf(buckets) };
  const width = lineWidth > 0 ? Math.max(1, (lineWidth * chartWidth) / DESIGN_WIDTH) : 0;
  const isSmooth = entry.smoothing ?? config.smoothing ?? !entry.entity.startsWith('binary_sensor.');
  const fade = show.fill === 'fade';
  // Fills lie on one another, and several strong ones would hide the lines.
  const opacity = fade ? 0.4 / Math.sqrt(config.entities.length) : 0.15;
  return {
    ...look,
    kind: 'line',
    points: derived(buckets, 'points', () => bucketPoints(buckets, 0.5, track.until)),
    curve: isSmooth ? 'smooth' : 'straight',
    width: entry.show_line === false ? 0 : width,
    fill: show.fill === false || entry.show_fill === false ? undefined : { opacity, fade, toBottom: true },
    dots: show.points && entry.show_points !== false ? width + 0.5 : undefined,
  };
}
