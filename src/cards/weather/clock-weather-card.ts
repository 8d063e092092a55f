import { attributeText } from '@/entities/attribute-text';
import { stateText } from '@/entities/state-text';
import { numberAttribute } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import * as z from '@/libraries/zod';
import type { CardKind } from '../card';
import { entityField, flagField, numberField, rawField, textField } from '../fields';
import { currentBlock } from './current-block';
import { defineWeatherCard } from './define-weather-card';
import { attributeFact, currentTemperature, withSensors } from './facts';
import { titleBlock } from './layout';
import { BY_DAY, byDay, isNightNow, readOutlook } from './outlook';
import { rangeBlock } from './range-block';

const schema = z.object({
  entity: entityField,
  title: textField,
  sun_entity: textField,
  temperature_sensor: textField,
  humidity_sensor: textField,
  apparent_sensor: textField,
  forecast_rows: numberField,
  forecast_days: numberField,
  hourly_forecast: flagField,
  hide_today_section: flagField,
  hide_forecast_section: flagField,
  hide_date: flagField,
  show_humidity: flagField,
  show_decimal: flagField,
  tap_action: rawField,
});

/** Without its clock: a widget is drawn minutes apart, so the time would mostly be wrong. */
export const clockWeatherCard: CardKind = defineWeatherCard(schema, (config, context, weather) => {
  const { locale, theme } = context;
  const entity = withSensors(context, weather, {
    temperature: config.temperature_sensor,
    humidity: config.humidity_sensor,
    apparent_temperature: config.apparent_sensor,
  });
  const isRounded = !config.show_decimal;
  const felt = config.apparent_sensor ? numberAttribute(entity, 'apparent_temperature') : undefined;
  const feltText =
    felt === undefined
      ? undefined
      : attributeText(context, entity, 'temperature', isRounded ? Math.round(felt) : felt);
  const today = currentBlock(theme, {
    condition: entity.state,
    isNight: isNightNow(context, config.sun_entity),
    primary: stateText(context, entity),
    secondary: config.hide_date
      ? undefined
      : formatDate(locale, context.now, { weekday: 'short', month: 'short', day: 'numeric' }),
    temperature: currentTemperature(context, entity, isRounded),
    facts: [
      ...(config.show_humidity ? attributeFact(context, entity, 'humidity') : []),
      ...(feltText ? [{ text: locale.t('picture.weather.feelsLike', { temperature: feltText }) }] : []),
    ],
  });
  const types = config.hourly_forecast ? (['hourly'] as const) : BY_DAY;
  const outlook = config.hide_forecast_section ? undefined : readOutlook(context, entity, [...types]);
  const rows = Math.min(24, Math.max(1, config.forecast_rows ?? config.forecast_days ?? 5));
  const forecast =
    outlook &&
    rangeBlock(context, entity, config.hourly_forecast ? outlook : byDay(locale, outlook), {
      rows,
      isRounded,
    });
  return {
    blocks: [titleBlock(theme, config.title), (!forecast || !config.hide_today_section) && today, forecast],
  };
});
