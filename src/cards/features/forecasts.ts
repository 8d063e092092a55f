import type { RawConfig } from '@/cards/core/card';
import { flagField, numberField, rawField, textField } from '@/cards/core/fields';
import { BY_DAY, readOutlook } from '@/cards/kit/weather/outlook';
import { namedColor } from '@/entities/color';
import { domainOf } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import { scaleLinear } from '@/libraries/d3';
import { extent, max } from '@/libraries/d3-array';
import * as v from '@/libraries/valibot';
import { faded } from '@/scene/color';
import { parseColor } from '@/scene/css-color';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, columns, group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { ForecastSlot, ForecastType } from '@/snapshot/resources/forecast';
import type { FeatureHost, FeatureKind } from './draw-feature';

const schema = v.object({
  forecast_type: textField,
  days_to_show: numberField,
  hours_to_show: numberField,
  show_labels: flagField,
  precipitation_type: textField,
  color: rawField,
});

type Config = v.InferOutput<typeof schema>;
/** Draws one mark for each item, in its cell. */
type Marks = (items: ForecastSlot[], cells: Rect[], config: Config, host: FeatureHost) => SceneNode[];

const LABEL_HEIGHT = 12;
const LABEL_WIDTH = 14;
const WIDEST_MARK = 12;

function forecastFeature(marks: Marks): FeatureKind {
  return (raw: RawConfig, host, area) => {
    const { context, entity } = host;
    const config = v.parse(schema, raw);
    if (domainOf(entity.entityId) !== 'weather') return [];
    const asked = BY_DAY.filter((each) => each === config.forecast_type);
    const outlook = readOutlook(context, entity, [...asked, ...BY_DAY]);
    if (!outlook) return [];

    const { type, slots } = outlook;
    const items = slots.slice(0, Math.max(1, slotCount(type, config)));
    const style = { size: 10, color: context.theme.secondaryText, align: 'center' } as const;
    if (items.length === 0)
      return [text(area, context.locale.t('control.noForecast'), { ...style, size: 12 })];

    const plotHeight = area.height - (config.show_labels === false ? 0 : LABEL_HEIGHT);
    const cells = columns({ ...whole(area), height: plotHeight }, items.length);
    const every = Math.ceil((items.length * LABEL_WIDTH * (type === 'hourly' ? 3 : 1)) / area.width);
    const format = type === 'hourly' ? ({ hour: 'numeric' } as const) : ({ weekday: 'narrow' } as const);
    const labels = cells.flatMap((cell, at) => {
      if (plotHeight === area.height || at % every !== 0 || at + every > items.length) return [];
      const place = rect(cell.x, plotHeight, cell.width * every, LABEL_HEIGHT);
      const label = formatDate(context.locale, (items[at] as ForecastSlot).time, format);
      return [text(place, label, every > 1 ? { ...style, align: 'left' } : style)];
    });
    return [group(area, [...marks(items, cells, config, host), ...labels], { leftToRight: true })];
  };
}

function slotCount(type: ForecastType, { hours_to_show = 24, days_to_show = 7 }: Config): number {
  return { hourly: hours_to_show, twice_daily: 2 * days_to_show, daily: days_to_show }[type];
}

function mark(cell: Rect, top: number, height: number, fill: Color): SceneNode {
  const { x, width } = centred(cell, Math.min(WIDEST_MARK, cell.width * 0.7));
  return box(rect(x, top, width, height), { fill, radius: Math.min(3, width / 2, height / 2) });
}

const warmth = scaleLinear(
  [-10, 0, 10, 18, 25, 35],
  ['#6c7fe0', '#4aa8e8', '#4cc2b4', '#8fca6a', '#f0b429', '#ee5a36'],
).clamp(true);

/** A bar from each period's low to its high, which is a dot where only one temperature is known. */
export const temperatureForecastFeature: FeatureKind = forecastFeature(
  (items, cells, config, { context, entity }) => {
    const [lowest = 0, highest = 0] = extent(
      items.flatMap((item) => [item.temperature, item.templow]),
      (value) => value,
    );
    const dot = 4;
    const y = scaleLinear([lowest, highest], [(cells[0]?.height ?? 0) - dot, 0]);
    const inCelsius = (value: number): number =>
      entity.attributes.temperature_unit === '°F' ? (value - 32) / 1.8 : value;
    return items.flatMap(({ temperature: high, templow: low = high }, at) => {
      if (high === undefined || low === undefined) return [];
      const fill =
        namedColor(context.theme, config.color) ??
        parseColor(warmth(inCelsius((high + low) / 2))) ??
        context.theme.primary;
      return [mark(cells[at] as Rect, y(Math.max(high, low)), Math.abs(y(low) - y(high)) + dot, fill)];
    });
  },
);

export const precipitationForecastFeature: FeatureKind = forecastFeature(
  (items, cells, config, { context, entity }) => {
    const isChance = config.precipitation_type === 'probability';
    const values = items.map((item) => (isChance ? item.precipitation_probability : item.precipitation));
    // Without a floor to the scale, a drizzle would fill it.
    const full = isChance
      ? 100
      : Math.max(
          max(values, (value) => value) ?? 0,
          entity.attributes.precipitation_unit === 'in' ? 0.1 : 2.5,
        );
    const color =
      namedColor(context.theme, config.color) ?? namedColor(context.theme, 'blue') ?? context.theme.primary;
    return cells.flatMap((cell, at) => {
      const value = values[at];
      if (value === undefined) return [];
      const share = Math.min(1, value / full);
      const height = Math.max(2, share * cell.height);
      return mark(cell, cell.height - height, height, faded(color, share > 0 ? 0.6 : 0.2));
    });
  },
);
