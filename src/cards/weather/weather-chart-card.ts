import { namedColor } from '@/entities/color';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { entityField, flagField, numberField, optional, rawField, textField } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';
import { chartRow } from './chart-row';
import { columnsBlock, iconRow, labelRows, rainColor, textRow } from './columns-block';
import { currentBlock, factsBlock } from './current-block';
import { defineWeatherCard } from './define-weather-card';
import { attributeFact, currentTemperature, slotNote, withSensors } from './facts';
import { titleBlock } from './layout';
import { BY_DAY, BY_HOUR, isNightNow, readOutlook } from './outlook';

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
  units: optional(v.object({ speed: textField, pressure: textField })),
  show_main: flagField,
  show_current_condition: flagField,
  show_attributes: flagField,
  show_humidity: flagField,
  show_pressure: flagField,
  show_wind_direction: flagField,
  show_wind_speed: flagField,
  show_feels_like: flagField,
  forecast: optional(
    v.object({
      type: textField,
      number_of_forecasts: numberField,
      precipitation_type: textField,
      temperature1_color: rawField,
      temperature2_color: rawField,
      precipitation_color: rawField,
      condition_icons: flagField,
      show_wind_forecast: flagField,
      round_temp: flagField,
    }),
  ),
});

const chartCard: CardKind = defineWeatherCard(schema, (config, context, weather) => {
  const { theme } = context;
  const converts = (unit: string | undefined, own: string): boolean =>
    !!unit && unit !== weather.attributes[own];
  if (converts(config.units?.speed, 'wind_speed_unit') || converts(config.units?.pressure, 'pressure_unit'))
    throw new LeftToServer();
  const options: Partial<NonNullable<typeof config.forecast>> = config.forecast ?? {};
  const entity = withSensors(context, weather, {
    temperature: config.temp,
    pressure: config.press,
    humidity: config.humid,
    uv_index: config.uv,
    wind_bearing: config.winddir,
    wind_speed: config.windspeed,
    apparent_temperature: config.feels_like,
  });
  const current = currentBlock(theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: config.show_current_condition === false ? '' : stateText(context, entity),
    temperature: currentTemperature(context, entity),
    facts: config.show_feels_like ? attributeFact(context, entity, 'apparent_temperature') : [],
  });
  const facts = Object.entries({
    humidity: config.show_humidity,
    pressure: config.show_pressure,
    wind_speed: config.show_wind_speed,
    // The speed names the direction too.
    wind_bearing: config.show_wind_speed === false && config.show_wind_direction,
    uv_index: true,
  }).flatMap(([attribute, isShown]) => (isShown === false ? [] : attributeFact(context, entity, attribute)));

  const outlook = readOutlook(context, entity, options.type === 'hourly' ? BY_HOUR : BY_DAY);
  const slots = outlook?.slots.slice(0, options.number_of_forecasts || 12) ?? [];
  const rainBy = options.precipitation_type === 'probability' ? 'precipitation_probability' : 'precipitation';
  const forecast =
    outlook &&
    columnsBlock(context, slots, [
      ...labelRows(context, { ...outlook, slots }),
      options.condition_icons !== false && { ...iconRow(context), height: 32 },
      chartRow(context, {
        high: namedColor(theme, options.temperature1_color) ?? '#ff9800',
        low: namedColor(theme, options.temperature2_color) ?? '#44739e',
        rain: namedColor(theme, options.precipitation_color) ?? '#84d1fd',
        rainBy,
        isRounded: options.round_temp,
      }),
      textRow(slots, { size: 11, color: rainColor(context) }, slotNote(context, weather, rainBy)),
      options.show_wind_forecast !== false &&
        textRow(slots, { size: 11, color: theme.secondaryText }, slotNote(context, weather, 'wind_speed')),
    ]);
  return {
    blocks: [
      titleBlock(theme, config.title),
      config.show_main !== false && current,
      config.show_attributes !== false && factsBlock(theme, facts),
      forecast,
    ],
  };
});

export const weatherChartCard: CardKind = chartCard;
