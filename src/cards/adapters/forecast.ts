import * as v from '@/libraries/valibot';
import type { CardKind } from '../card';
import { numberField, recordField } from '../fields';
import { weatherForecastCard } from '../weather/weather-forecast';
import { sensorNumber, withAttributes } from './changed-entity';

/** weather-forecast-card: the built-in card, whose present temperature may come from a sensor. */
export const forecastCard: CardKind = (config, context) => {
  const type = config.default_forecast === 'hourly' ? 'hourly' : 'daily';
  const slots = v.parse(numberField, v.parse(recordField, config.forecast)?.[`${type}_slots`]);
  const temperature = sensorNumber(context, config.temperature_entity);
  const options = { ...v.parse(recordField, config.current), forecast_type: type, forecast_slots: slots };
  return weatherForecastCard(
    { ...config, ...options },
    withAttributes(context, config.entity, { temperature }),
  );
};
