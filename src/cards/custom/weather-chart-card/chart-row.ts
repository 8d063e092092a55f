import type { CardContext } from '@/cards/core/card';
import type { ColumnRow } from '@/cards/kit/weather/columns-block';
import { degrees } from '@/cards/kit/weather/facts';
import { temperaturesOf, type Slot } from '@/cards/kit/weather/outlook';
import { curveMonotoneX, line, scaleLinear } from '@/libraries/d3';
import { max } from '@/libraries/d3-array';
import { faded } from '@/scene/color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, rect, vector } from '@/scene/shapes';
import { text } from '@/scene/text';

export interface ChartLook {
  high: Color;
  low: Color;
  rain: Color;
  rainBy: 'precipitation' | 'precipitation_probability';
  isRounded?: boolean;
}

const LABEL = 18;
/** A drizzle should not fill the chart as a downpour does. */
const LEAST_RAIN_SCALE = { precipitation: 4, precipitation_probability: 100 };

/** The highs and lows as lines with their figures, over bars of rain. */
export function chartRow({ locale, theme }: CardContext, look: ChartLook): ColumnRow {
  function across(area: Rect, slots: Slot[]): SceneNode[] {
    const pitch = area.width / slots.length;
    const all = temperaturesOf(slots);
    const y = scaleLinear([Math.min(...all), Math.max(...all)], [area.height - LABEL - 4, LABEL + 4]);
    const mostRain = Math.max(LEAST_RAIN_SCALE[look.rainBy], max(slots, (slot) => slot[look.rainBy]) ?? 0);

    const bars = slots.flatMap((slot, at) => {
      const height = (0.6 * area.height * (slot[look.rainBy] ?? 0)) / mostRain;
      const bar = rect(area.x + (at + 0.25) * pitch, area.y + area.height - height, pitch / 2, height);
      return height >= 1 ? [box(bar, { fill: faded(look.rain, 0.35), radius: Math.min(3, height / 2) })] : [];
    });

    function series(key: 'temperature' | 'templow', color: Color, labelOffset: number): SceneNode[] {
      const points = slots.map(({ [key]: value }, at) => ({
        value,
        x: (at + 0.5) * pitch,
        y: y(value ?? 0),
      }));
      const path = line()
        .curve(curveMonotoneX)
        .defined((_, at) => points[at]?.value !== undefined);
      const d = path(points.map((point) => [point.x, point.y]));
      const marks = points.flatMap((point) => {
        if (point.value === undefined) return [];
        const middle = rect(area.x + point.x, area.y + point.y, 0, 0);
        const label = centred({ ...middle, y: middle.y + labelOffset }, pitch, LABEL);
        const style = { size: 12, minSize: 10, weight: 500, color: theme.text, align: 'center' } as const;
        return [
          box(centred(middle, 6), { fill: color, radius: 3 }),
          text(label, degrees(locale, point.value, look.isRounded), style),
        ];
      });
      return d ? [vector(area, [{ d, stroke: color, strokeWidth: 2, cap: 'round' }]), ...marks] : [];
    }
    return [...bars, ...series('temperature', look.high, -13), ...series('templow', look.low, 13)];
  }
  return { height: 116, least: 64, across };
}
