import type { CardContext, CardKind } from '@/cards/core/card';
import type { Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, numberField, optional, rawField, textField } from '@/cards/core/fields';
import { defineWeatherCard, requireLanguage } from '@/cards/custom/shared/define-weather-card';
import { converted, inUnit } from '@/cards/custom/shared/weather-units';
import { columnsBlock, iconRow, labelRows, rainColor, textRow } from '@/cards/kit/weather/columns-block';
import { currentBlock, factsBlock } from '@/cards/kit/weather/current-block';
import {
  attributeFact,
  currentTemperature,
  slotNote,
  sunFacts,
  withSensors,
  type Fact,
} from '@/cards/kit/weather/facts';
import { titleBlock, type Block } from '@/cards/kit/weather/layout';
import { BY_DAY, isNightNow, readOutlook } from '@/cards/kit/weather/outlook';
import { namedColor } from '@/entities/color';
import { relativeTime } from '@/entities/relative-time';
import { stateText } from '@/entities/state-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import { DAY, HOUR } from '@/time';
import { chartRow } from './chart-row';

const upstream: Upstream = {
  project: 'mlamberts78/weather-chart-card',
  release: '2.4.11',
  options: {
    followed: `entity title temp press humid uv winddir windspeed feels_like dew_point wind_gust_speed visibility
      description locale use_12hour_format autoscroll show_main show_temperature show_current_condition
      show_feels_like show_description show_time show_day show_date show_attributes show_humidity show_pressure
      show_wind_direction show_wind_speed show_wind_gust_speed show_dew_point show_visibility show_sun
      show_last_changed`,
    choices: { speed: 'm/s km/h mph' },
    nested: {
      units: { choices: { speed: 'm/s km/h mph', pressure: 'hPa mmHg inHg' } },
      forecast: {
        followed: `number_of_forecasts temperature1_color temperature2_color precipitation_color condition_icons
          show_wind_forecast show_probability round_temp`,
        choices: { type: FORECAST_TYPES.join(' '), precipitation_type: 'rainfall probability' },
        style: `style chart_height labels_font_size precip_bar_size chart_datetime_color chart_text_color
          disable_animation`,
      },
    },
    style: 'icons icons_size icon_style animated_icons current_temp_size time_size day_date_size',
    unsupported: 'show_time_seconds',
  },
};

const schema = v.object({
  entity: entityField,
  title: textField,
  temp: textField,
  press: textField,
  humid: textField,
  uv: textField,
  winddir: textField,
  windspeed: textField,
  feels_like: textField,
  dew_point: textField,
  wind_gust_speed: textField,
  visibility: textField,
  description: textField,
  locale: textField,
  use_12hour_format: flagField,
  autoscroll: flagField,
  speed: textField,
  units: optional(v.object({ speed: textField, pressure: textField })),
  show_main: flagField,
  show_temperature: flagField,
  show_current_condition: flagField,
  show_feels_like: flagField,
  show_description: flagField,
  show_time: flagField,
  show_day: flagField,
  show_date: flagField,
  show_attributes: flagField,
  show_humidity: flagField,
  show_pressure: flagField,
  show_wind_direction: flagField,
  show_wind_speed: flagField,
  show_wind_gust_speed: flagField,
  show_dew_point: flagField,
  show_visibility: flagField,
  show_sun: flagField,
  show_last_changed: flagField,
  forecast: optional(
    v.object({
      type: optional(v.picklist(FORECAST_TYPES)),
      number_of_forecasts: numberField,
      precipitation_type: textField,
      temperature1_color: rawField,
      temperature2_color: rawField,
      precipitation_color: rawField,
      condition_icons: flagField,
      show_wind_forecast: flagField,
      show_probability: flagField,
      round_temp: flagField,
    }),
  ),
});

type Config = v.InferOutput<typeof schema>;

/** Without its clock: a widget is drawn minutes apart, so the time would mostly be wrong. */
export const weatherChartCard: CardKind = defineWeatherCard(upstream, schema, (config, outer, weather) => {
  requireLanguage(outer, config.locale);
  const context = {
    ...outer,
    locale: { ...outer.locale, hour12: config.use_12hour_format ?? outer.locale.hour12 },
  };
  return {
    blocks: [
      titleBlock(context.theme, config.title),
      config.show_main !== false && mainBlock(context, config, weather),
      config.show_attributes !== false && factsBlock(context.theme, attributeFacts(context, config, weather)),
      forecastBlock(context, config, weather),
      config.show_last_changed &&
        factsBlock(context.theme, [{ text: relativeTime(context, Date.parse(weather.lastChanged)) }]),
    ],
  };
});

function speedUnit({ speed, units }: Config, weather: EntityState): string | undefined {
  return speed || units?.speed || textAttribute(weather, 'wind_speed_unit');
}

function mainBlock(context: CardContext, config: Config, weather: EntityState): Block {
  const entity = withSensors(context, weather, { temperature: config.temp, description: config.description });
  const felt = withSensors(context, weather, { apparent_temperature: config.feels_like });
  const feelsLike = attributeFact(
    context,
    inUnit(felt, 'apparent_temperature', undefined, 1),
    'apparent_temperature',
  ).map(({ text }) => ({ text: context.locale.t('picture.weather.feelsLike', { temperature: text }) }));
  const date: Intl.DateTimeFormatOptions = {
    weekday: config.show_day ? 'long' : undefined,
    ...(config.show_date && { month: 'long', day: 'numeric' }),
  };
  const lines = [
    config.show_description && textAttribute(entity, 'description'),
    config.show_time &&
      (config.show_day || config.show_date) &&
      formatDate(context.locale, context.now, date),
  ];
  return currentBlock(context.theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: config.show_current_condition === false ? '' : stateText(context, entity),
    secondary: lines.filter(Boolean).join(' · '),
    temperature:
      config.show_temperature === false
        ? undefined
        : currentTemperature(context, inUnit(entity, 'temperature', undefined, 1)),
    facts: config.show_feels_like ? feelsLike : [],
  });
}

function attributeFacts(context: CardContext, config: Config, weather: EntityState): Fact[] {
  const sensed = withSensors(context, weather, {
    pressure: config.press,
    humidity: config.humid,
    uv_index: config.uv,
    wind_bearing: config.winddir,
    wind_speed: config.windspeed,
    dew_point: config.dew_point,
    visibility: config.visibility,
  });
  const pressureUnit = config.units?.pressure || 'hPa';
  const pressed = inUnit(sensed, 'pressure', pressureUnit, pressureUnit === 'inHg' ? 2 : 0);
  const entity = inUnit(
    inUnit(pressed, 'wind_speed', speedUnit(config, weather), 0),
    'uv_index',
    undefined,
    1,
  );
  const hasDirection = config.show_wind_direction !== false;
  if (!hasDirection) entity.attributes.wind_bearing = undefined;
  const shownIf = (isShown: boolean | undefined, attribute: string, source: EntityState = entity): Fact[] =>
    isShown ? attributeFact(context, source, attribute) : [];
  return [
    ...shownIf(config.show_humidity !== false, 'humidity'),
    ...shownIf(config.show_pressure !== false, 'pressure'),
    ...shownIf(config.show_dew_point, 'dew_point'),
    ...shownIf(config.show_visibility, 'visibility'),
    // The speed names the direction too.
    ...shownIf(true, config.show_wind_speed === false ? 'wind_bearing' : 'wind_speed'),
    ...shownIf(
      config.show_wind_gust_speed,
      'wind_gust_speed',
      withSensors(context, weather, { wind_gust_speed: config.wind_gust_speed }),
    ),
    ...shownIf(true, 'uv_index'),
    ...(config.show_sun === false ? [] : sunFacts(context)),
  ];
}

function forecastBlock(context: CardContext, config: Config, weather: EntityState): Block | undefined {
  const { theme, now } = context;
  const options: Partial<NonNullable<Config['forecast']>> = config.forecast ?? {};
  const outlook = readOutlook(context, weather, [options.type ?? 'daily', ...BY_DAY]);
  if (!outlook) return undefined;
  const [from, to] = [textAttribute(weather, 'wind_speed_unit'), speedUnit(config, weather)];
  const earliest = config.autoscroll ? now - (outlook.type === 'hourly' ? HOUR : DAY) : 0;
  const slots = outlook.slots
    .slice(0, options.number_of_forecasts || 12)
    .filter(({ time }) => time >= earliest)
    .map((slot) => ({ ...slot, wind_speed: slot.wind_speed && converted(slot.wind_speed, from, to) }));
  const windy = inUnit(weather, 'wind_speed', to, 0);
  const rainBy = options.precipitation_type === 'probability' ? 'precipitation_probability' : 'precipitation';
  const rain = { size: 11, color: rainColor(context) };
  return columnsBlock(context, slots, [
    ...labelRows(context, { ...outlook, slots }),
    options.condition_icons !== false && { ...iconRow(context), height: 32 },
    chartRow(context, {
      high: namedColor(theme, options.temperature1_color) ?? '#ff9800',
      low: namedColor(theme, options.temperature2_color) ?? '#44739e',
      rain: namedColor(theme, options.precipitation_color) ?? '#84d1fd',
      rainBy,
      isRounded: options.round_temp,
    }),
    textRow(slots, rain, slotNote(context, weather, rainBy)),
    options.show_probability &&
      rainBy === 'precipitation' &&
      textRow(slots, rain, slotNote(context, weather, 'precipitation_probability')),
    options.show_wind_forecast !== false &&
      textRow(slots, { size: 11, color: theme.secondaryText }, slotNote(context, windy, 'wind_speed')),
  ]);
}
