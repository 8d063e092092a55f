import { domainOf, textAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { serverConfig } from '@/snapshot/resources/server';
import type { Environment } from './environment';

const TEMPERATURE = /^((current_|target_)?temperature|target_temp_(high|low|step)|(min|max)_temp)$/;
const HUMIDITY = /^((current|min|max)_)?humidity$|^target_humidity_(low|high|step)$/;

const UNITS: Record<string, [attribute: RegExp, unit: string][]> = {
  climate: [[HUMIDITY, '%']],
  cover: [[/^current_(tilt_)?position$/, '%']],
  fan: [[/^percentage$/, '%']],
  humidifier: [[HUMIDITY, '%']],
  light: [
    [/^brightness$/, '%'],
    [/^((min|max)_)?color_temp_kelvin$/, 'K'],
    [/^(color_temp|(min|max)_mireds)$/, 'mired'],
  ],
  media_player: [[/^volume_level$/, '%']],
  sensor: [[/^battery_level$/, '%']],
  sun: [[/^(azimuth|elevation)$/, '°']],
  vacuum: [[/^battery_level$/, '%']],
  valve: [[/^current_position$/, '%']],
  weather: [[/^(cloud_coverage|humidity|precipitation_probability)$/, '%']],
};

const WEATHER_TEMPERATURE = /^(temperature|templow|apparent_temperature|dew_point)$/;

export function attributeUnit(env: Environment, entity: EntityState, attribute: string): string | undefined {
  const domain = domainOf(entity.entityId);
  const isWeather = domain === 'weather';
  const isTemperature = (isWeather ? WEATHER_TEMPERATURE : TEMPERATURE).test(attribute);
  // A weather entity names its own units, in attributes such as `pressure_unit`.
  const measure = isTemperature ? 'temperature' : attribute === 'wind_gust_speed' ? 'wind_speed' : attribute;
  const ownUnit =
    isWeather && (textAttribute(entity, `${attribute}_unit`) ?? textAttribute(entity, `${measure}_unit`));
  if (ownUnit) return ownUnit;
  if (isTemperature) return env.home.read(serverConfig)?.temperatureUnit ?? '°';
  return lookUp(UNITS, domain)?.find(([pattern]) => pattern.test(attribute))?.[1];
}
