import { readEntity } from '@/entities/read';
import type { EntityState } from '@/home-assistant/entity';
import type { CardKind } from '../card';
import { numberField, recordField, textField } from '../fields';
import { weatherForecastCard } from '../weather/weather-forecast';

/** weather-forecast-card: the built-in card, whose present temperature may come from a sensor. */
export const forecastCard: CardKind = (config, context) => {
  const type = config.default_forecast === 'hourly' ? 'hourly' : 'daily';
  const slots = numberField.parse(recordField.parse(config.forecast)?.[`${type}_slots`]);
  const sensor = readEntity(context, textField.parse(config.temperature_entity) ?? '');
  const temperature = numberField.parse(sensor?.state);
  function state(entityId: string): EntityState | undefined {
    const entity = context.home.state(entityId);
    const isReplaced = entity && entityId === config.entity && temperature !== undefined;
    return isReplaced ? { ...entity, attributes: { ...entity.attributes, temperature } } : entity;
  }
  const options = { ...recordField.parse(config.current), forecast_type: type, forecast_slots: slots };
  return weatherForecastCard({ ...config, ...options }, { ...context, home: { ...context.home, state } });
};
