import type { CardContext } from '@/cards/core/card';
import { LeftToServer } from '@/cards/core/left-to-server';
import { axisBounds } from '@/cards/kit/series/bounds';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { emptyText } from '@/cards/kit/series/empty-text';
import { greatest, least } from '@/libraries/d3-array';
import type { Chart, Curve, Label, Reading, Series, TimeSpan, ValueAxis } from '@/scene/chart/chart';
import { faded } from '@/scene/color';
import type { ApexConfig } from './config';
import { levelLines } from './level-lines';
import type { Track } from './tracks';

const CURVES: Record<string, Curve | undefined> = { straight: 'straight', stepline: 'step' };
const LARGEST_DOT = 5;
/** More would only lie on one another. */
const MOST_LABELS = 62;

export function timeChart(
  context: CardContext,
  config: ApexConfig,
  { start, end }: TimeSpan,
  tracks: Track[],
): Chart {
  const bare = config.layout === 'minimal' || config.apex_config.chart?.sparkline?.enabled;
  const declared = config.yaxis ?? config.apex_config.yaxis ?? [];
  const axisOf = ({ series }: Track): number =>
    Math.max(
      0,
      declared.findIndex(({ id }) => id === series.yaxis_id),
    );
  const axes = (declared.length > 0 ? declared : [undefined]).map((axis, at): ValueAxis => {
    const own = tracks.filter((track) => axisOf(track) === at);
    const units = new Set(own.map(({ unit }) => unit));
    const { title, labels } = { ...axis, ...axis?.apex_config };
    return {
      ...axisBounds(axis?.min, axis?.max),
      ...stateAxis(own),
      labels: bare || axis?.show === false || labels?.show === false ? 'none' : 'ticks',
      side: axis?.opposite ? 'right' : 'left',
      alignTo: axis?.align_to && Math.abs(axis.align_to),
      decimals: axis?.decimals,
      logarithmic: axis?.logarithmic ?? axis?.apex_config.logarithmic,
      unit: title?.text ?? (units.size === 1 ? [...units][0] : undefined),
    };
  });
  const series = tracks.map((track) => ({ ...seriesOf(config, track, { start, end }), axis: axisOf(track) }));
  const { show, color, label } = config.now;
  return {
    start,
    end,
    bare,
    axes,
    series: [...series, ...levelLines(context, config, { start, end, series, axes })],
    marker: show
      ? { time: context.now, label, color: cssColor(context.theme, color) ?? context.theme.primary }
      : undefined,
    emptyText: emptyText(
      context,
      tracks.flatMap(({ resource }) => resource ?? []),
    ),
  };
}

const signOf = ({ series }: Track): number => (series.invert ? -1 : 1);

/** An axis of states alone spans them all, and names them. */
function stateAxis(tracks: Track[]): ValueAxis | undefined {
  if (tracks.length === 0 || !tracks.every(({ states }) => states)) return undefined;
  const named = tracks.flatMap((track) =>
    [...(track.states ?? [])].map(([value, label]) => ({ level: value * signOf(track), label })),
  );
  const levels = named.map(({ level }) => level);
  const namesAt = (value: number): string[] =>
    named.flatMap(({ level, label }) => (level === value ? label : []));
  return {
    softMin: Math.min(...levels),
    softMax: Math.max(...levels),
    text: (value) => [...new Set(namesAt(value))].join(' / '),
  };
}

/** The series' own extremes, or all its values, whatever it is stacked on and whichever way up it is drawn. */
function labelsOf(track: Track, { start, end }: TimeSpan, labelsAll: boolean): Label[] {
  const asked = String(!track.isPartial && (track.series.show.extremas ?? false));
  const wanted = (['min', 'max'] as const).filter(
    (which) => /^(true|time)$/.test(asked) || asked.startsWith(which),
  );
  if (wanted.length === 0 && !labelsAll) return [];
  const sign = signOf(track);
  const readings = track.marks.filter((mark, at, all): mark is Reading => {
    const isInForce = track.holds && (all[at + 1]?.time ?? end) > start;
    return mark.value !== null && mark.time <= end && (mark.time >= start || isInForce);
  });
  const label = ({ time, value }: Reading, below: boolean): Label => ({
    time: Math.max(start, time),
    value: value * sign,
    text: track.worded(value).value,
    below,
  });
  const extremes = wanted.flatMap((which) => {
    const reading = (which === 'min' ? least : greatest)(readings, ({ value }) => value);
    return reading ? label(reading, (which === 'min') === sign > 0) : [];
  });
  const stride = Math.ceil(readings.length / MOST_LABELS);
  const others = labelsAll ? readings.filter((_, at) => at % stride === 0) : [];
  return [...extremes, ...others.map((each) => label(each, each.value * sign < 0))];
}

function seriesOf({ apex_config: apex, ...config }: ApexConfig, track: Track, span: TimeSpan): Series {
  const { series, thresholds } = track;
  const at = config.series.indexOf(series);
  const own = <T>(option: T | T[]): T | undefined => (Array.isArray(option) ? option[at] : option);
  const isStacked = config.stacked ?? apex.chart?.stacked;
  const { enabled = series.show.datalabels, enabledOnSeries } = apex.dataLabels ?? {};
  const labelsAll = Boolean(enabled && (enabledOnSeries?.includes(at) ?? series.show.datalabels));
  // Each would have to lie within its own part of the stack.
  if (labelsAll && isStacked) throw new LeftToServer();
  const isModern = config.layout === 'modern';
  const look = {
    thresholds,
    color: series.type === 'area' ? track.color : faded(track.color, series.opacity ?? 1),
    stack: isStacked ? `${series.type}/${series.yaxis_id}/${series.stack_group}` : undefined,
    labels: labelsOf(track, span, labelsAll),
  };
  if (series.type === 'column') return { ...look, kind: 'bar', bars: track.bars };
  const isScatter = config.chart_type === 'scatter';
  const dash = own(apex.stroke?.dashArray);
  const dashes = dash ? [dash] : series.stroke_dash;
  const marker = own(apex.markers?.size);
  return {
    ...look,
    kind: 'line',
    points: track.points,
    curve: CURVES[own(apex.stroke?.curve) ?? series.curve ?? ''] ?? 'smooth',
    width: isScatter ? 0 : Math.max(0, own(apex.stroke?.width) ?? series.stroke_width ?? (isModern ? 2 : 5)),
    dash: dashes?.length ? dashes : undefined,
    dots: marker && marker > 0 ? Math.min(marker, LARGEST_DOT) : isScatter ? 2.5 : undefined,
    fill:
      series.type === 'area'
        ? {
            opacity: own(apex.fill?.opacity) ?? series.opacity ?? (isModern ? 0.5 : 0.7),
            fade:
              own(apex.fill?.type) === 'gradient' || (isModern && !apex.fill?.type && series.fade !== false),
          }
        : undefined,
  };
}
