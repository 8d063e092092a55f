import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, followedOptions } from '@/cards/core/declared-options';
import { LeftToServer } from '@/cards/core/left-to-server';
import { plainFigure } from '@/cards/kit/cell/gist';
import { graphCard, titleHeader } from '@/cards/kit/series/graph-card';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { actionControl } from '@/entities/actions';
import { isEntityId } from '@/home-assistant/entity';
import { formatNumber } from '@/i18n/format';
import { isLanguage } from '@/i18n/languages';
import type { Locale } from '@/i18n/locale';
import { sum } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { drawChart } from '@/scene/chart/draw-chart';
import { drawPie, drawRings } from '@/scene/chart/round-chart';
import type { Rect, SceneNode } from '@/scene/nodes';
import { inset } from '@/scene/shapes';
import { apexSchema, isCharted, isRound, isScripted, type ApexConfig } from './config';
import { apexHeader } from './header';
import { APEXCHARTS } from './options';
import { spanOf } from './span';
import { expanded } from './templates';
import { timeChart } from './time-chart';
import { readTracks, type Track } from './tracks';

const ASPECT_RATIO = 1.61;
const TALLEST_BY_DEFAULT = 260;
const DONUT_HOLE = 0.62;

const CODE = /\[\[\[|EVAL:/;

function configOf(raw: RawConfig, dashboard: RawConfig): ApexConfig {
  // A template may bring any option.
  const followed = followedOptions(APEXCHARTS.options, expanded(raw, dashboard));
  if (CODE.test(JSON.stringify(followed))) throw new LeftToServer();
  const config = v.parse(apexSchema, followed);
  if (isScripted(config)) throw new LeftToServer();
  return config;
}

/** For the dates and times on the axis. */
function axisLocale(locale: Locale, { hours_12: hour12 = locale.hour12, locale: tag }: ApexConfig): Locale {
  const language = tag?.toLowerCase().split('-')[0] ?? locale.language;
  if (language === locale.language) return { ...locale, hour12 };
  if (!isLanguage(language)) throw new LeftToServer();
  return { ...locale, hour12, language, tag: language };
}

export const apexchartsCard = adapt(APEXCHARTS, (raw, context: CardContext) => {
  const config = configOf(raw, context.dashboard);
  const span = spanOf(context, config);
  const tracks = readTracks(context, config, span);
  // The card itself draws nothing then, and a chart that lacks a series would look complete.
  const missing = tracks.find(({ entity, series }) => !entity && !series.statistics);
  if (missing) return missingEntityCard(context, missing.series.entity);
  const charted = tracks.filter(({ series }) => isCharted(series));
  const style = { ...context, locale: axisLocale(context.locale, config) };
  const { chart, legend } = config.apex_config;
  // The modern layout's header is its legend.
  const hasLegend =
    (legend?.show ?? !['modern', 'minimal'].includes(config.layout)) &&
    (charted.length > 1 || legend?.showForSingleSeries);
  const { header } = config;
  const only = tracks.length === 1 ? tracks[0] : undefined;
  const entityId = config.series[0]?.entity;
  return graphCard(context, {
    masonrySize: 3,
    header:
      header.show !== false
        ? (width, tight) => apexHeader(context, config, tracks, width, tight)
        : titleHeader(context, (header.standard_format && header.title) || config.apex_config.title?.text),
    body: actionControl(context, undefined, isEntityId(entityId) ? entityId : undefined, header.title),
    // A header of several values has no place in a cell's heading.
    gist:
      header.show_states && !only
        ? undefined
        : {
            name: header.title || only?.name,
            figure: only && header.show_states ? plainFigure(legendValue(context, config, only)) : undefined,
          },
    series: tracks.flatMap(({ resource }) => resource ?? []),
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
});

function ringShare({ last, series: { min = 0, max = 100 } }: Track): number {
  return last === null || max === min ? 0 : (last - min) / (max - min);
}

function legendValue({ locale }: CardContext, config: ApexConfig, track: Track): string {
  if (config.chart_type !== 'radialBar' || track.last === null) return track.worded(track.inLegend).text;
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
    new Set(tracks.map(({ unit }) => unit)).size === 1 && tracks.every(({ last }) => last !== null);
  const total = hasTotal ? tracks[0]?.worded(sum(shares, ({ value }) => value)).text : undefined;
  return drawPie(area, shares, config.chart_type === 'donut' ? DONUT_HOLE : 0, total, context);
}
