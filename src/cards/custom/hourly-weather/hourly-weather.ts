import type { CardKind } from '@/cards/core/card';
import type { Upstream } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  isRecord,
  numberField,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { defineWeatherCard, requireLanguage } from '@/cards/custom/shared/define-weather-card';
import { renderedText, renderedValue } from '@/cards/kit/templates/template';
import { rainColor } from '@/cards/kit/weather/columns-block';
import { compassPoint, degrees, MISSING, slotNote } from '@/cards/kit/weather/facts';
import { titleBlock } from '@/cards/kit/weather/layout';
import { BY_HOUR, dayOf, readOutlook, slotLabel, totalRain, type Slot } from '@/cards/kit/weather/outlook';
import { namedColor } from '@/entities/color';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import type { Color } from '@/scene/nodes';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import { barBlock, type Caption } from './bar-block';

const upstream: Upstream = {
  project: 'decompil3d/lovelace-hourly-weather',
  release: '7.3.0',
  options: {
    followed: `entity name icons num_segments num_hours offset label_spacing colors hide_bar hide_hours hide_minutes
      hide_temperatures round_temperatures show_precipitation_amounts show_precipitation_probability language tap_action`,
    choices: {
      forecast_type: 'hourly daily twice-daily twice_daily',
      show_date: 'false boundary all',
      show_wind: 'true false speed direction barb barb-and-speed barb-and-direction barb-speed-and-direction',
    },
    style: 'icon_map icon_fill auto_label_spacing hold_action double_tap_action',
    unsupported: 'show_current',
  },
};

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
  hide_minutes: flagField,
  show_date: textField,
  language: textField,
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

export const hourlyWeatherCard: CardKind = defineWeatherCard(upstream, schema, (config, context, entity) => {
  requireLanguage(context, config.language);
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
    type === 'hourly' && (locale.hour12 || config.hide_minutes)
      ? formatDate(locale, slot.time, { hour: 'numeric' })
      : slotLabel(locale, type, slot);
  const date: Caption['textOf'] = (slot, _, previous) =>
    config.show_date === 'boundary' && previous && dayOf(locale, previous.time) === dayOf(locale, slot.time)
      ? ''
      : formatDate(locale, slot.time, { day: 'numeric', month: 'short' });
  const direction = (slot: Slot): string =>
    slot.wind_speed ? (compassPoint(locale, slot.wind_bearing) ?? '') : '';
  const amount: Caption['textOf'] = (slot, covered) => {
    const precipitation = totalRain(covered);
    if (precipitation === undefined && covered.some((each) => each.precipitation)) return MISSING;
    return slotNote(context, entity, 'precipitation')({ ...slot, precipitation });
  };
  // The chance of rain in any of the slots, taken as independent.
  const chance: Caption['textOf'] = (slot, covered) => {
    const chances = covered.map((each) => each.precipitation_probability);
    if (chances.includes(undefined) && chances.some(Boolean)) return MISSING;
    const dry = chances.reduce<number>((product, each = 0) => product * (1 - each / 100), 1);
    const note = slotNote(context, entity, 'precipitation_probability');
    return note({ ...slot, precipitation_probability: Math.round(100 * (1 - dry)) });
  };
  // A barb stands for both speed and direction.
  const wind = String(config.show_wind);
  const [plain, rain] = [theme.secondaryText, rainColor(context)];
  const captions = [
    /boundary|all/.test(config.show_date ?? '') && { color: plain, textOf: date },
    !config.hide_hours && { color: plain, textOf: hour },
    !config.hide_temperatures && {
      color: theme.text,
      textOf: (slot: Slot) => degrees(locale, slot.temperature, config.round_temperatures),
    },
    /true|speed|barb/.test(wind) && { color: plain, textOf: slotNote(context, entity, 'wind_speed') },
    /true|direction|barb/.test(wind) && { color: plain, textOf: direction },
    config.show_precipitation_amounts && { color: rain, textOf: amount },
    config.show_precipitation_probability && { color: rain, textOf: chance },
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
