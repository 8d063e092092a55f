import type { CardContext } from '@/cards/core/card';
import { cssColor } from '@/cards/kit/series/custom-colors';
import { extent } from '@/libraries/d3-array';
import type { Chart, LineSeries } from '@/scene/chart/chart';
import type { ApexConfig } from './config';

/** The y-axis annotations that are lines. One beyond the axis is left out, since it would stretch the axis. */
export function levelLines({ theme }: CardContext, { apex_config }: ApexConfig, chart: Chart): LineSeries[] {
  return (apex_config.annotations?.yaxis ?? []).flatMap(({ y, y2, yAxisIndex: axis = 0, borderColor }) => {
    const marks = chart.series
      .filter((each) => each.axis === axis)
      .flatMap((each): { value: number | null }[] => (each.kind === 'bar' ? each.bars : each.points));
    const [least, most] = extent(marks, ({ value }) => value);
    const { min = least, max = most } = chart.axes?.[axis] ?? {};
    if (least === undefined || y2 != null || y < (min ?? y) || y > (max ?? y)) return [];
    const points = [chart.start, chart.end].map((time) => ({ time, value: y }));
    const color = cssColor(theme, borderColor) ?? theme.secondaryText;
    return { kind: 'line', axis, points, color, curve: 'straight', width: 1, dash: [4] };
  });
}
