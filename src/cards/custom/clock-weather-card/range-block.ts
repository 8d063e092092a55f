import type { CardContext } from '@/cards/core/card';
import { degrees } from '@/cards/kit/weather/facts';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { noForecast, type Block } from '@/cards/kit/weather/layout';
import { dayOf, slotLabel, type Outlook, type Slot } from '@/cards/kit/weather/outlook';
import { attributeUnit } from '@/entities/attribute-unit';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import { scaleLinear } from '@/libraries/d3';
import type { Gradient, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { group, rect, vector } from '@/scene/shapes';
import { text } from '@/scene/text';

const ROW_HEIGHT = 28;
const LOWEST_ROW = 20;
const BAR = 8;
const CELSIUS_COLORS = new Map([
  [-15, '#5a6fd8'],
  [0, '#56b4ea'],
  [10, '#6fd0b4'],
  [19, '#f6cf4c'],
  [27, '#f8933a'],
  [38, '#e5483c'],
]);

/** A row for each slot, with its low and high as a bar on a scale that all rows share. */
export function rangeBlock(
  context: CardContext,
  entity: EntityState,
  { type, slots }: Outlook,
  { rows, isRounded, marksPresent }: { rows: number; isRounded?: boolean; marksPresent: boolean },
): Block {
  const { locale, theme, now } = context;
  const isFahrenheit = attributeUnit(context, entity, 'temperature') === '°F';
  const figureWidth = isRounded ? 28 : 38;
  const current = numberAttribute(entity, 'temperature');
  const isToday = (slot: Slot): boolean =>
    type === 'daily' && dayOf(locale, slot.time) === dayOf(locale, now);
  const presentAt = (slot: Slot): number[] =>
    current !== undefined && (type === 'daily' ? isToday(slot) : slot.time <= now) ? [current] : [];

  /** The low and the high, of which a forecast can lack either. */
  function rangeOf(slot: Slot): (number | undefined)[] {
    const { temperature: high, templow: low } = slot;
    if (type === 'hourly') {
      const before = slot === slots[0] ? current : slots[slots.indexOf(slot) - 1]?.temperature;
      return high === undefined
        ? [high, high]
        : [Math.min(high, before ?? high), Math.max(high, before ?? high)];
    }
    // Today's range reaches to the present temperature, which a forecast of the hours ahead can miss.
    const present = presentAt(slot);
    return [
      low === undefined ? low : Math.min(low, ...present),
      high === undefined ? high : Math.max(high, ...present),
    ];
  }
  const spanOf = (slot: Slot): number[] => rangeOf(slot).flatMap((value) => value ?? []);

  function bar(area: Rect, slot: Slot, all: number[]): SceneNode {
    const [coldest, warmest] = [Math.min(...all), Math.max(...all)];
    const x = scaleLinear([coldest, Math.max(warmest, coldest + 1)], [BAR / 2 + 1, area.width - BAR / 2 - 1]);
    const stroke = (
      from: number,
      to: number,
      paint: VectorPath['stroke'],
      strokeWidth: number = BAR,
    ): VectorPath => ({
      d: `M${from.toFixed(1)} ${area.height / 2}H${(to + 0.1).toFixed(1)}`,
      stroke: paint,
      strokeWidth,
      cap: 'round',
    });
    const at = (celsius: number): number => x(isFahrenheit ? celsius * 1.8 + 32 : celsius);
    const [cold, hot] = [Math.min(...CELSIUS_COLORS.keys()), Math.max(...CELSIUS_COLORS.keys())];
    const stops = [...CELSIUS_COLORS].map(([celsius, color]) => ({
      offset: (celsius - cold) / (hot - cold),
      color,
    }));
    const warmth: Gradient = { from: { x: at(cold), y: 0 }, to: { x: at(hot), y: 0 }, stops };
    const span = spanOf(slot);
    const dot = marksPresent ? presentAt(slot).map((value) => x(value)) : [];
    return vector(area, [
      stroke(BAR / 2 + 1, area.width - BAR / 2 - 1, theme.control),
      ...(span.length > 0 ? [stroke(x(Math.min(...span)), x(Math.max(...span)), warmth)] : []),
      ...dot.flatMap((place) => [
        stroke(place, place, theme.card, BAR + 2),
        stroke(place, place, theme.text, BAR - 2),
      ]),
    ]);
  }

  function row(area: Rect, slot: Slot, all: number[]): SceneNode[] {
    const { height } = area;
    const labelWidth = type === 'hourly' ? 58 : 44;
    const start = labelWidth + height;
    const width = area.width - start;
    const label = isToday(slot) ? locale.t('picture.weather.today') : slotLabel(locale, type, slot);
    const style = { size: 13, minSize: 10, color: theme.text };
    const [low, high] = rangeOf(slot).map((value) => degrees(locale, value, isRounded));
    const barWidth = width - 2 * figureWidth - 12;
    const figures = [
      text(rect(0, 0, figureWidth, height), low ?? '', {
        ...style,
        color: theme.secondaryText,
        align: 'right',
      }),
      ...(barWidth > 2 * BAR && all.length > 0
        ? [bar(rect(figureWidth + 6, 0, barWidth, height), slot, all)]
        : []),
      text(rect(width - figureWidth, 0, figureWidth, height), high ?? '', {
        ...style,
        weight: 500,
        align: 'right',
      }),
    ];
    return [
      text({ ...area, width: labelWidth }, label, style),
      weatherIcon({ ...area, x: area.x + labelWidth, width: height }, slot.condition, slot.isNight, theme),
      ...(width >= 2 * figureWidth
        ? [group({ ...area, x: area.x + start, width }, figures, { leftToRight: true })]
        : []),
    ];
  }

  const wanted = slots.slice(0, rows);
  return {
    height: ROW_HEIGHT * (wanted.length || rows),
    least: LOWEST_ROW,
    draw(area) {
      const shown = wanted.slice(0, Math.floor(area.height / LOWEST_ROW));
      if (shown.length === 0) return noForecast(context, area);
      const height = Math.min(ROW_HEIGHT, area.height / shown.length);
      const all = shown.flatMap((slot) => [...spanOf(slot), ...presentAt(slot)]);
      return shown.flatMap((slot, at) => row({ ...area, y: area.y + at * height, height }, slot, all));
    },
  };
}
