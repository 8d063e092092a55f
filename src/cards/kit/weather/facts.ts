import type { CardContext } from '@/cards/core/card';
import { attributeName, attributeText } from '@/entities/attribute-text';
import { attributeUnit } from '@/entities/attribute-unit';
import { hasNoValue } from '@/entities/domains';
import { isNumeric, numberText, quantity, type Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { parseTime } from '@/entities/time-text';
import { numberAttribute, textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { lookUp } from '@/look-up';
import { COMPASS_POINTS, nearestPoint } from './compass-points';
import { dayOf, extremesOf, type Slot } from './outlook';

/** One small reading, such as the humidity. */
export interface Fact {
  icon?: string;
  /** Stands in for the icon where none is drawn and the text alone could mislead. */
  name?: string;
  text: string;
}

export const MISSING = '—';

const ICONS: Record<string, string> = {
  apparent_temperature: 'thermometer',
  cloud_coverage: 'weather-cloudy',
  dew_point: 'thermometer-water',
  humidity: 'water-percent',
  precipitation: 'weather-rainy',
  precipitation_probability: 'umbrella-outline',
  pressure: 'gauge',
  temperature: 'thermometer',
  uv_index: 'sun-wireless',
  visibility: 'weather-fog',
  wind_bearing: 'weather-windy',
  wind_speed: 'weather-windy',
};

/** Adding zero turns a rounded −0.3 into a zero without a sign. */
const roundedIf = (isRounded: boolean | undefined, value: number): number =>
  isRounded ? Math.round(value) + 0 : value;

export function degrees(locale: Locale, value: number | undefined, isRounded?: boolean): string {
  return value === undefined ? MISSING : `${numberText(locale, roundedIf(isRounded, value))}°`;
}

export function currentTemperature(
  context: CardContext,
  entity: EntityState,
  isRounded?: boolean,
): Quantity | undefined {
  const value = numberAttribute(entity, 'temperature');
  if (value === undefined) return undefined;
  const unit = attributeUnit(context, entity, 'temperature');
  return quantity(context.locale, numberText(context.locale, roundedIf(isRounded, value)), unit);
}

/** The weather entity with some attributes taken from sensors, each in the sensor's own unit, or missing with it. */
export function withSensors(
  context: CardContext,
  entity: EntityState,
  sensors: Record<string, string | undefined>,
): EntityState {
  const attributes = { ...entity.attributes };
  for (const [attribute, sensorId] of Object.entries(sensors)) {
    const sensor = sensorId ? readEntity(context, sensorId) : undefined;
    if (!sensor) continue;
    const words = hasNoValue(sensor.state) ? undefined : sensor.state;
    attributes[attribute] = isNumeric(sensor.state) ? Number(sensor.state) : words;
    const unit = textAttribute(sensor, 'unit_of_measurement');
    if (unit) attributes[`${attribute}_unit`] = unit;
  }
  return { ...entity, attributes };
}

/** Nothing if the entity lacks the attribute. */
export function attributeFact(
  context: CardContext,
  entity: EntityState,
  attribute: string,
  { value = lookUp(entity.attributes, attribute), isRounded }: { value?: unknown; isRounded?: boolean } = {},
): Fact[] {
  if (value == null) return [];
  const isTemperature = typeof value === 'number' && /temperature|dew_point/.test(attribute);
  const text = attributeText(context, entity, attribute, isTemperature ? roundedIf(isRounded, value) : value);
  const icon = lookUp(ICONS, attribute);
  if (!icon) return [{ text: `${attributeName(context, entity, attribute)} ${text}` }];
  const direction = compassPoint(
    context.locale,
    attribute === 'wind_bearing' ? value : entity.attributes.wind_bearing,
  );
  if (direction && attribute === 'wind_bearing') return [{ icon, text: direction }];
  if (direction && attribute === 'wind_speed')
    return [{ icon, text: context.locale.t('picture.weather.wind', { speed: text, direction }) }];
  return [{ icon, text }];
}

export function compassPoint({ t }: Locale, bearing: unknown): string | undefined {
  if (bearing == null) return undefined;
  const written = String(bearing);
  const point = isNumeric(written)
    ? nearestPoint(Number(written))
    : COMPASS_POINTS.find((each) => each === written.toUpperCase());
  return point ? t(`picture.weather.compass.${point}`) : written;
}

/** Today's high and low, as far as these slots tell. As in the frontend, a slot counts only with a temperature. */
function extremesFact(context: CardContext, entity: EntityState, slots: Slot[], isRounded?: boolean): Fact[] {
  const today = dayOf(context.locale, context.now);
  const { temperature, templow } = extremesOf(
    slots.filter((slot) => slot.temperature !== undefined && dayOf(context.locale, slot.time) === today),
  );
  if (temperature === undefined) return [];
  const worded = (value: number | undefined): string =>
    value === undefined
      ? MISSING
      : attributeText(context, entity, 'temperature', roundedIf(isRounded, value));
  return [{ text: `${worded(temperature)} / ${worded(templow)}` }];
}

/** Today's high and low, or else the coming rain, or else the humidity. */
export function summaryFact(
  context: CardContext,
  entity: EntityState,
  slots: Slot[],
  isRounded?: boolean,
): Fact[] {
  return [
    ...extremesFact(context, entity, slots, isRounded),
    ...attributeFact(context, entity, 'precipitation', { value: slots[0]?.precipitation ?? null }),
    ...attributeFact(context, entity, 'humidity').map((fact) => ({
      ...fact,
      name: attributeName(context, entity, 'humidity'),
    })),
  ].slice(0, 1);
}

export function sunFacts({ home, locale }: CardContext, sunId: string = 'sun.sun'): Fact[] {
  const sun = home.state(sunId);
  return Object.entries({ next_rising: 'weather-sunset-up', next_setting: 'weather-sunset-down' }).flatMap(
    ([attribute, icon]) => {
      const time = parseTime(sun?.attributes[attribute]);
      return time === undefined ? [] : { icon, text: formatTime(locale, time) };
    },
  );
}

/** What a forecast slot says of rain or wind. Empty where there is none. */
export function slotNote(
  context: CardContext,
  entity: EntityState,
  attribute: 'precipitation' | 'precipitation_probability' | 'wind_speed',
): (slot: Slot) => string {
  return ({ [attribute]: value }) =>
    value ? attributeText(context, entity, attribute, roundedIf(attribute === 'wind_speed', value)) : '';
}
