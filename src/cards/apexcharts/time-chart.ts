import type { Chart, Curve, Series, TimeSpan, ValueAxis } from '@/scene/chart/chart';
import { faded } from '@/scene/color';
import type { CardContext } from '../card';
import { axisBounds } from '../series/bounds';
import { cssColor } from '../series/custom-colors';
import { emptyText } from '../series/empty-text';
import type { ApexConfig } from './config';
import { levelLines } from './level-lines';
import type { Track } from './tracks';

const CURVES: Record<string, Curve | undefined> = { straight: 'straight', stepline: 'step' };
const LARGEST_DOT = 5;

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
    const units = new Set(
      tracks.filter((track) => axisOf(track) === at).map((track) => track.worded(0).unit),
    );
    const { title, labels } = { ...axis, ...axis?.apex_config };
    return {
      ...axisBounds(axis?.min, axis?.max),
      labels: bare || axis?.show === false || labels?.show === false ? 'none' : 'ticks',
      side: axis?.opposite ? 'right' : 'left',
      alignTo: axis?.align_to && Math.abs(axis.align_to),
      decimals: axis?.decimals,
      logarithmic: axis?.logarithmic ?? axis?.apex_config.logarithmic,
      unit: title?.text ?? (units.size === 1 ? [...units][0] : undefined),
    };
  });
  const series = tracks.map((track) => ({ ...seriesOf(config, track), axis: axisOf(track) }));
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

function seriesOf({ apex_config: apex, ...config }: ApexConfig, track: Track): Series {
  const { series, thresholds } = track;
  const at = config.series.indexOf(series);
  const own = <T>(option: T | T[]): T | undefined => (Array.isArray(option) ? option[at] : option);
  const isStacked = config.stacked ?? apex.chart?.stacked;
  const asked = String(series.show.extremas ?? false);
  const shown = (['min', 'max'] as const).filter(
    (which) => /^(true|time)$/.test(asked) || asked.startsWith(which),
  );
  const look = {
    thresholds,
    color: series.type === 'area' ? track.color : faded(track.color, series.opacity ?? 1),
    stack: isStacked ? `${series.type}/${series.yaxis_id}/${series.stack_group}` : undefined,
    extremes: { show: shown, text: (value: number) => track.worded(value).value },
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
    width: isScatter ? 0 : Math.max(0, own(apex.stroke?.width) ?? series.stroke_width ?? 5),
    dash: dashes?.length ? dashes : undefined,
    dots: marker && marker > 0 ? Math.min(marker, LARGEST_DOT) : isScatter ? 2.5 : undefined,
    fill:
      series.type === 'area'
        ? {
            opacity: own(apex.fill?.opacity) ?? series.opacity ?? 0.7,
            fade: own(apex.fill?.type) === 'gradient',
          }
        : undefined,
  };
}
