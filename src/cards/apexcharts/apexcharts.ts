import { actionControl } from '@/entities/actions';
import { isEntityId } from '@/home-assistant/entity';
import { formatNumber } from '@/i18n/format';
import { sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { drawChart } from '@/scene/chart/draw-chart';
import { drawPie, drawRings } from '@/scene/chart/round-chart';
import type { Rect, SceneNode } from '@/scene/nodes';
import { inset } from '@/scene/shapes';
import type { CardContext, CardKind } from '../card';
import { placeholderCard } from '../placeholder/placeholder';
import { graphCard, titleHeader } from '../series/graph-card';
import { apexHeader } from './header';
import { apexSchema, changesData, isRound, type ApexConfig } from './config';
import { spanOf } from './span';
import { expanded } from './templates';
import { timeChart } from './time-chart';
import { readTracks, type Track } from './tracks';

const ASPECT_RATIO = 1.61;
const TALLEST_BY_DEFAULT = 260;
const DONUT_HOLE = 0.62;

export const apexchartsCard: CardKind = (raw, context) => {
  const whole = expanded(raw, context.dashboard);
  const config = whole && v.parse(apexSchema, whole);
  if (!config || changesData(config)) return placeholderCard(whole ?? raw, context);

  const span = spanOf(context, config);
  const tracks = readTracks(context, config, span);
  const charted = tracks.filter(({ series: { show } }) => show.in_chart !== false && !show.hidden_by_default);
  const style = {
    ...context,
    locale: { ...context.locale, hour12: config.hours_12 ?? context.locale.hour12 },
  };
  const { chart, legend } = config.apex_config;
  const hasLegend =
    config.layout !== 'minimal' &&
    legend?.show !== false &&
    (charted.length > 1 || legend?.showForSingleSeries);
  const entityId = config.series[0]?.entity;
  return graphCard(context, {
    masonrySize: 3,
    header: config.header.show
      ? (width, tight) => apexHeader(context, config, tracks, width, tight)
      : titleHeader(context, config.apex_config.title?.text),
    body: actionControl(context, undefined, isEntityId(entityId) ? entityId : undefined, config.header.title),
    panels: [
      {
        height: (width) => chart?.height ?? Math.min(TALLEST_BY_DEFAULT, width / ASPECT_RATIO),
        draw: (area) =>
          isRound(config)
            ? roundChart(inset(area, 4), context, config, charted)
            : drawChart(area, timeChart(context, config, span, charted), style),
        legend: charted
          .filter(({ series }) => hasLegend && series.show.in_legend !== false)
          .map((track) => ({
            name: track.name,
            color: track.color,
            value: track.series.show.legend_value === false ? undefined : legendValue(context, config, track),
          })),
      },
    ],
  });
};

function ringShare({ last, series: { min = 0, max = 100 } }: Track): number {
  return last === null || max === min ? 0 : (last - min) / (max - min);
}

function legendValue({ locale }: CardContext, config: ApexConfig, track: Track): string {
  if (config.chart_type !== 'radialBar' || track.last === null) return track.worded(track.last).text;
  return formatNumber(locale, ringShare(track), { style: 'percent', maximumFractionDigits: 1 });
}

function roundChart(area: Rect, context: CardContext, config: ApexConfig, tracks: Track[]): SceneNode {
  if (config.chart_type === 'radialBar') {
    const shares = tracks.map((track) => ({ color: track.color, value: ringShare(track) }));
    const only = shares.length === 1 && tracks[0]?.last !== null ? shares[0] : undefined;
    return drawRings(
      area,
      shares,
      only && formatNumber(context.locale, only.value, { style: 'percent' }),
      context,
    );
  }
  const shares = tracks.map(({ color, last }) => ({ color, value: last ?? 0 }));
  const hasTotal =
    new Set(tracks.map(({ worded }) => worded(0).unit)).size === 1 &&
    tracks.some(({ last }) => last !== null);
  const total = hasTotal ? tracks[0]?.worded(sum(shares, ({ value }) => value)).text : undefined;
  return drawPie(area, shares, config.chart_type === 'donut' ? DONUT_HOLE : 0, total, context);
}
