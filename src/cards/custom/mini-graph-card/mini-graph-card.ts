import { defineCard, type Card, type CardContext } from '@/cards/core/card';
import { adapt } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import { earlyAction } from '@/cards/custom/shared/early-action';
import { mapSurfaces } from '@/cards/kit/layout/surfaces';
import { barsOf } from '@/cards/kit/series/aggregate';
import { axisBounds } from '@/cards/kit/series/bounds';
import { bucketPoints } from '@/cards/kit/series/bucket-points';
import { emptyText } from '@/cards/kit/series/empty-text';
import { graphCard, type Panel } from '@/cards/kit/series/graph-card';
import { derived } from '@/cards/kit/series/history-points';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionControl } from '@/entities/actions';
import { numberText } from '@/entities/quantity';
import { hasNumericState } from '@/entities/state-text';
import type { Chart, Series, ValueAxis } from '@/scene/chart/chart';
import { drawChart } from '@/scene/chart/draw-chart';
import { axisOf, isBar, miniGraphSchema, type MiniGraphConfig } from './config';
import { edgesAt } from './edges';
import { miniGraphHeader } from './header';
import { MINI_GRAPH } from './options';
import { readTracks, type Track } from './tracks';

/** The card's heights and line widths are in units of which its graph is this wide. */
const DESIGN_WIDTH = 500;
const LEAST_GRAPH_HEIGHT = 44;

export const miniGraphCard = adapt(MINI_GRAPH, defineCard(miniGraphSchema, miniGraph));

function miniGraph(config: MiniGraphConfig, context: CardContext): Card {
  // Only the extremes have times.
  if (config.datetime_format && config.show.extrema) throw new LeftToServer();
  const tracks = readTracks(context, config);
  const [first, ...others] = tracks.filter((track) => !!track);
  // The card itself draws nothing then, and a graph that lacks a line would look complete.
  const missing = config.entities.find((_, at) => !tracks[at]);
  if (missing || !first) return missingEntityCard(context, missing?.entity ?? '');
  const graphed = [first, ...others].filter(({ entry }) => entry.show_graph !== false);
  const named = graphed.filter(({ entry }) => entry.show_legend !== false);
  const hasLegend = named.length > 1 && config.show.legend !== false;
  const graph: Panel = {
    height: (width) => Math.max(LEAST_GRAPH_HEIGHT, (config.height * width) / DESIGN_WIDTH),
    draw: (area) => drawChart(area, chartOf(context, config, graphed, area.width), context),
    legend: (hasLegend ? named : []).map(({ name, color, state, entry }) => ({
      name,
      color,
      value: entry.show_legend_state ? state.text : undefined,
    })),
  };
  const hasGraph = config.show.graph !== false && graphed.length > 0;
  const card = graphCard(context, {
    masonrySize: 3,
    header: (width, tight) => miniGraphHeader(context, config, [first, ...others], width, tight),
    panels: hasGraph ? [graph] : [],
    series: tracks.flatMap((track) => track?.resource ?? []),
    flush: hasGraph,
    gist: { name: config.name || first.name, figure: config.show.state === false ? undefined : first.state },
    body: actionControl(
      context,
      earlyAction(config.tap_action),
      first.entity.entityId,
      config.name || first.name,
    ),
  });
  if (!config.group) return card;
  return { ...card, draw: (size) => mapSurfaces(card.draw(size), size, context.theme, () => []) };
}

function chartOf(context: CardContext, config: MiniGraphConfig, tracks: Track[], width: number): Chart {
  const edges = edgesAt(config, context.now, context.locale.timeZone);
  const { show } = config;
  const hasBars = tracks.some(({ entry }) => isBar(config, entry));
  // Bars stand side by side in the entities' order, whichever line lies on top.
  const ordered = show.graph_order === 'reversed' && !hasBars ? [...tracks].reverse() : tracks;
  return {
    start: edges[0] ?? context.now,
    end: hasBars ? (edges.at(-1) ?? context.now) : context.now,
    bare: true,
    series: ordered.map((track) => seriesOf(config, track, width)),
    axes: ([0, 1] as const).map((index) => valueAxis(context, config, tracks, index)),
    emptyText: emptyText(
      context,
      tracks.flatMap(({ resource }) => resource ?? []),
    ),
  };
}

function valueAxis({ locale }: CardContext, config: MiniGraphConfig, all: Track[], index: 0 | 1): ValueAxis {
  const { lower, upper, leastRange, decimals, factor } = config.axes[index];
  const tracks = all.filter(({ entry }) => axisOf(entry) === index);
  const states = tracks.every((each) => each.states === tracks[0]?.states) ? tracks[0]?.states : undefined;
  return {
    ...axisBounds(lower, upper),
    leastRange,
    labels: (index === 0 ? config.show.labels : config.show.labels_secondary) ? 'ends' : 'none',
    side: index === 0 ? 'left' : 'right',
    logarithmic: config.logarithmic,
    floatingBars: tracks.every(({ entry }) => (entry.baseline ?? config.baseline) !== 0),
    text: (value) =>
      states?.[Math.max(0, Math.round(value))]?.label ?? numberText(locale, value * factor, decimals),
  };
}

function seriesOf(config: MiniGraphConfig, track: Track, chartWidth: number): Series {
  const { entry, entity, buckets, color, thresholds } = track;
  const { show } = config;
  const lineWidth = entry.line_width ?? config.line_width ?? 5;
  const look = { color, thresholds, axis: axisOf(entry) };
  if (isBar(config, entry)) return { ...look, kind: 'bar', bars: barsOf(buckets) };
  const width = lineWidth > 0 ? Math.max(1, (lineWidth * chartWidth) / DESIGN_WIDTH) : 0;
  const isSmooth = entry.smoothing ?? config.smoothing ?? hasNumericState(entity);
  const toBottom = (entry.baseline ?? config.baseline) !== 0;
  const fade = show.fill === 'fade';
  // Fills lie on one another, and several strong ones would hide the lines.
  const opacity = fade ? 0.4 / Math.sqrt(config.entities.length) : 0.15;
  return {
    ...look,
    kind: 'line',
    points: derived(buckets, 'points', () => bucketPoints(buckets, 0.5, track.until)),
    curve: isSmooth ? 'smooth' : 'straight',
    width: entry.show_line === false ? 0 : width,
    fill: show.fill === false || entry.show_fill === false ? undefined : { opacity, fade, toBottom },
    dots: show.points && entry.show_points !== false ? width + 0.5 : undefined,
  };
}
