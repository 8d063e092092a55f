import { namedColor } from '@/entities/color';
import { lookUp } from '@/entities/lookup';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import type { Color } from '@/scene/nodes';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import type { CardKind } from '../card';
import { entityField, flagField, isRecord, numberField, rawField, recordField, textField } from '../fields';
import { renderedText, renderedValue } from '../parts/template';
import { barBlock } from './bar-block';
import { rainColor } from './columns-block';
import { defineWeatherCard } from './define-weather-card';
import { degrees, slotNote } from './facts';
import { titleBlock } from './layout';
import { BY_HOUR, readOutlook, slotLabel, type Slot } from './outlook';

const schema = v.object({
  entity: entityField,
  name: rawField,
  forecast_type: textField,
  icons: flagField,
  num_segments: rawField,
  num_hours: rawField,
  offset: rawField,
  label_spacing: rawField,
  colors: recordField,
  hide_bar: flagField,
  hide_hours: flagField,
  hide_temperatures: flagField,
  round_temperatures: flagField,
  show_wind: rawField,
  show_precipitation_amounts: flagField,
  show_precipitation_probability: flagField,
  tap_action: rawField,
});

const COLORS: Record<string, Color> = {
  'clear-night': '#1b2340',
  cloudy: '#6b7480',
  exceptional: '#ff9d00',
  hail: '#2b5174',
  partlycloudy: '#b3dbff',
  rainy: '#44739d',
  snowy: '#e6eff7',
  sunny: '#90cbff',
};
/** Conditions that take another's colour unless they are given their own. */
const COLORED_AS: Record<string, string> = {
  fog: 'cloudy',
  lightning: 'rainy',
  'lightning-rainy': 'rainy',
  pouring: 'rainy',
  'snowy-rainy': 'partlycloudy',
  windy: 'sunny',
  'windy-variant': 'sunny',
};

export const hourlyWeatherCard: CardKind = defineWeatherCard(schema, (config, context, entity) => {
  const { locale, theme } = context;
  const count = (option: unknown): number | undefined => v.parse(numberField, renderedValue(context, option));
  const chosen = FORECAST_TYPES.filter((each) => each === config.forecast_type?.replace('-', '_'));
  const { type = 'hourly', slots = [] } = readOutlook(context, entity, [...chosen, ...BY_HOUR]) ?? {};
  const offset = Math.max(0, count(config.offset) ?? 0);

  function colorOf(condition: string): Color {
    const written = lookUp(config.colors ?? {}, condition);
    const like = lookUp(COLORED_AS, condition);
    const own = namedColor(theme, isRecord(written) ? written.background : written);
    return own ?? (like ? colorOf(like) : (lookUp(COLORS, condition) ?? '#6b7480'));
  }

  const hour = (slot: Slot): string =>
    type === 'hourly' && locale.hour12
      ? formatDate(locale, slot.time, { hour: 'numeric' })
      : slotLabel(locale, type, slot);
  const temperature = (slot: Slot): string => degrees(locale, slot.temperature, config.round_temperatures);
  const rain = rainColor(context);
  const captions = [
    !config.hide_hours && { color: theme.secondaryText, textOf: hour },
    !config.hide_temperatures && { color: theme.text, textOf: temperature },
    /true|speed/.test(String(config.show_wind)) && {
      color: theme.secondaryText,
      textOf: slotNote(context, entity, 'wind_speed'),
    },
    config.show_precipitation_amounts && { color: rain, textOf: slotNote(context, entity, 'precipitation') },
    config.show_precipitation_probability && {
      color: rain,
      textOf: slotNote(context, entity, 'precipitation_probability'),
    },
  ].flatMap((caption) => caption || []);

  const name =
    config.name === undefined ? locale.t('picture.weather.hourly') : renderedText(context, config.name);
  const bar = barBlock(context, entity, {
    slots: slots.slice(offset, offset + (count(config.num_segments ?? config.num_hours) ?? 12)),
    colorOf: config.hide_bar ? undefined : colorOf,
    preferIcons: config.icons,
    captions,
    spacing: count(config.label_spacing) ?? 2,
  });
  return { blocks: [titleBlock(theme, name), bar] };
});
