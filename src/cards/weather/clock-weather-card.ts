import { attributeText } from '@/entities/attribute-text';
import { attributeUnit } from '@/entities/attribute-unit';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import type { CardContext, CardKind } from '../card';
import { entityField, flagField, numberField, rawField, textField } from '../fields';
import { currentBlock } from './current-block';
import { defineWeatherCard } from './define-weather-card';
import { attributeFact, currentTemperature, withSensors } from './facts';
import { titleBlock } from './layout';
import { BY_DAY, byDay, isNightNow, readOutlook } from './outlook';
import { rangeBlock } from './range-block';

const schema = v.object({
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

/** A sensor's temperature in the weather's unit, since it shares a scale with the forecast. */
function degreesOf(
  context: CardContext,
  sensorId: string | undefined,
  weather: EntityState,
): number | undefined {
  const sensor = sensorId ? readEntity(context, sensorId) : undefined;
  const degrees = v.parse(numberField, sensor?.state);
  if (!sensor || degrees === undefined) return undefined;
  const from = textAttribute(sensor, 'unit_of_measurement');
  const to = attributeUnit(context, weather, 'temperature');
  if (from === '°F' && to === '°C') return (degrees - 32) / 1.8;
  return from === '°C' && to === '°F' ? degrees * 1.8 + 32 : degrees;
}

/** Without its clock: a widget is drawn minutes apart, so the time would mostly be wrong. */
export const clockWeatherCard: CardKind = defineWeatherCard(schema, (config, context, weather) => {
  const { locale, theme } = context;
  const humid = withSensors(context, weather, { humidity: config.humidity_sensor });
  const temperature =
    degreesOf(context, config.temperature_sensor, weather) ?? weather.attributes.temperature;
  const entity = { ...humid, attributes: { ...humid.attributes, temperature } };
  const isRounded = !config.show_decimal;
  const felt = degreesOf(context, config.apparent_sensor, weather);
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
