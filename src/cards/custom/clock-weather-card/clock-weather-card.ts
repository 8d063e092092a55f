import type { CardContext, CardKind } from '@/cards/core/card';
import type { Options, Upstream } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  numberField,
  optional,
  rawField,
  textField,
  timeZoneField,
} from '@/cards/core/fields';
import { defineWeatherCard, requireLanguage } from '@/cards/custom/shared/define-weather-card';
import { converted, inUnit } from '@/cards/custom/shared/weather-units';
import {
  columnsBlock,
  iconRow,
  labelRows,
  rainColor,
  temperatureRows,
  textRow,
} from '@/cards/kit/weather/columns-block';
import { currentBlock } from '@/cards/kit/weather/current-block';
import { currentTemperature, slotNote, sunFacts, withSensors } from '@/cards/kit/weather/facts';
import { titleBlock, type Block } from '@/cards/kit/weather/layout';
import {
  BY_DAY,
  byDay,
  dayOf,
  isNightNow,
  readOutlook,
  type Outlook,
  type Slot,
} from '@/cards/kit/weather/outlook';
import { attributeUnit } from '@/entities/attribute-unit';
import { numberText, quantity, type Quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { numberAttribute, textAttribute, type EntityState } from '@/home-assistant/entity';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { serverConfig } from '@/snapshot/resources/server';
import { rangeBlock } from './range-block';

const sectionOptions = (attributes: string, followed: string, style: string): Options => ({
  followed: `hide weather_entity count round_temperatures ${followed}`,
  choices: { forecast_type: 'hourly daily', attribute: attributes },
  style: `animated_icons weather_icon_type font_size ${style}`,
  unsupported: 'time_pattern attribute_unit',
});

const STRIP_ATTRIBUTES = ['precipitation_probability', 'precipitation', 'wind_speed'] as const;

const upstream: Upstream = {
  project: 'pkissling/clock-weather-card',
  release: '3.2.2',
  options: {
    followed: 'entity title sun_entity time_zone locale round_temperatures tap_action',
    choices: { temperature_unit: 'celsius fahrenheit' },
    nested: {
      additional_sensors: { followed: 'temperature' },
      sections: {
        nested: {
          header: {
            followed: 'hide round_temperatures',
            style: 'animated_icons weather_icon_type weather_icon_size',
            unsupported: 'rows',
          },
          forecast_strip: sectionOptions(
            STRIP_ATTRIBUTES.join(' '),
            'hide_attribute hide_sunrise_sunset',
            'attribute_icon attribute_color',
          ),
          forecast_list: sectionOptions(
            'temperature',
            'hide_current_temp_indicator',
            'row_height bar_thickness gradient',
          ),
        },
      },
    },
    style: 'weather_icon_type weather_animation',
  },
};

const sectionSchema = v.object({
  hide: flagField,
  round_temperatures: flagField,
  weather_entity: textField,
  forecast_type: textField,
  count: numberField,
  attribute: optional(v.picklist(STRIP_ATTRIBUTES)),
  hide_attribute: flagField,
  hide_sunrise_sunset: flagField,
  hide_current_temp_indicator: flagField,
});
const section = optional(sectionSchema);
const schema = v.object({
  entity: entityField,
  title: textField,
  sun_entity: textField,
  time_zone: timeZoneField,
  locale: textField,
  temperature_unit: textField,
  round_temperatures: flagField,
  additional_sensors: optional(v.object({ temperature: textField })),
  sections: optional(v.object({ header: section, forecast_strip: section, forecast_list: section })),
  tap_action: rawField,
});

type Config = v.InferOutput<typeof schema>;
type Section = Partial<v.InferOutput<typeof sectionSchema>>;

const SYMBOLS: Record<string, string> = { celsius: '°C', fahrenheit: '°F' };
const MOST_ROWS = 24;

/** Without its clock: a widget is drawn minutes apart, so the time would mostly be wrong. */
export const clockWeatherCard: CardKind = defineWeatherCard(upstream, schema, (config, outer, weather) => {
  requireLanguage(outer, config.locale);
  const context = {
    ...outer,
    locale: { ...outer.locale, timeZone: config.time_zone ?? outer.locale.timeZone },
  };
  const sectionOf = (own: Section | undefined, type?: string): Section => ({
    ...own,
    forecast_type: own?.forecast_type ?? type,
    round_temperatures: own?.round_temperatures ?? config.round_temperatures ?? true,
  });
  const header = sectionOf(config.sections?.header);
  const strip = sectionOf(config.sections?.forecast_strip, 'hourly');
  const list = sectionOf(config.sections?.forecast_list, 'daily');
  const hasSun = !strip.hide && !strip.hide_sunrise_sunset && strip.forecast_type === 'hourly';

  const entity = asShown(context, config, weather);
  const today = currentBlock(context.theme, {
    condition: entity.state,
    isNight: isNightNow(context, config.sun_entity),
    primary: stateText(context, entity),
    secondary: formatDate(context.locale, context.now, { weekday: 'short', month: 'short', day: 'numeric' }),
    temperature: presentTemperature(context, config, entity, header),
    facts: hasSun ? sunFacts(context, config.sun_entity) : [],
  });
  const forecasts = [stripBlock(context, config, strip), listBlock(context, config, list)];
  const showsToday = !header.hide || !forecasts.some(Boolean);
  return { entity, blocks: [titleBlock(context.theme, config.title), showsToday && today, ...forecasts] };
});

/** With the temperature of the card's sensor, in the card's unit. */
function asShown(context: CardContext, config: Config, weather: EntityState): EntityState {
  const sensorId = config.additional_sensors?.temperature;
  const unit =
    lookUp(SYMBOLS, config.temperature_unit ?? '') ?? context.home.read(serverConfig)?.temperatureUnit;
  const sensed = withSensors(context, weather, { temperature: sensorId });
  return inUnit(
    sensed,
    'temperature',
    unit ?? textAttribute(weather, 'temperature_unit'),
    sensorId ? (precisionOf(context, config) ?? 1) : decimalsOf(weather.attributes.temperature),
  );
}

/** A converted temperature keeps as many decimals as it had. */
function decimalsOf(value: unknown): number {
  return Math.min(2, String(value).split('.')[1]?.length ?? 0);
}

function precisionOf({ home }: CardContext, { additional_sensors: sensors }: Config): number | undefined {
  return (sensors?.temperature ? home.display(sensors.temperature)?.displayPrecision : null) ?? undefined;
}

/** A sensor's display precision outranks rounding. */
function presentTemperature(
  context: CardContext,
  config: Config,
  entity: EntityState,
  header: Section,
): Quantity | undefined {
  const [value, precision] = [numberAttribute(entity, 'temperature'), precisionOf(context, config)];
  if (value === undefined || precision === undefined)
    return currentTemperature(context, entity, header.round_temperatures);
  return quantity(
    context.locale,
    numberText(context.locale, value, precision),
    attributeUnit(context, entity, 'temperature'),
  );
}

/** A section's forecast from the present hour or day on, in the card's unit. */
function readSection(
  context: CardContext,
  config: Config,
  own: Section,
): (Outlook & { entity: EntityState }) | undefined {
  const weather = own.hide ? undefined : readEntity(context, own.weather_entity ?? config.entity);
  const isHourly = own.forecast_type === 'hourly';
  const outlook = weather && readOutlook(context, weather, isHourly ? ['hourly'] : BY_DAY);
  if (!weather || !outlook) return undefined;
  const entity = asShown(context, config, weather);
  const [from, to] = [weather, entity].map((each) => textAttribute(each, 'temperature_unit'));
  const degrees = (value: number | undefined): number | undefined =>
    value === undefined ? value : Number(converted(value, from, to).toFixed(decimalsOf(value))) + 0;
  const { type, slots } = isHourly ? outlook : byDay(context.locale, outlook);
  const isPast = ({ time }: Slot, at: number): boolean =>
    isHourly
      ? (slots[at + 1]?.time ?? Infinity) <= context.now
      : time < context.now && dayOf(context.locale, time) !== dayOf(context.locale, context.now);
  const ahead = slots.filter((slot, at) => !isPast(slot, at));
  return {
    entity,
    type,
    slots: ahead.map((slot) => ({
      ...slot,
      temperature: degrees(slot.temperature),
      templow: degrees(slot.templow),
    })),
  };
}

function stripBlock(context: CardContext, config: Config, strip: Section): Block | undefined {
  const outlook = readSection(context, config, strip);
  if (!outlook) return undefined;
  const { entity, type } = outlook;
  const isSensed = (slot: Slot): boolean =>
    type === 'hourly' && slot.time <= context.now && !!config.additional_sensors?.temperature;
  const slots = outlook.slots.slice(0, strip.count ?? 24).map((slot) => ({
    ...slot,
    temperature: (isSensed(slot) ? numberAttribute(entity, 'temperature') : undefined) ?? slot.temperature,
    precipitation_probability:
      slot.precipitation_probability && Math.round(slot.precipitation_probability / 10) * 10,
  }));
  const note = slotNote(context, entity, strip.attribute ?? 'precipitation_probability');
  return columnsBlock(context, slots, [
    ...labelRows(context, { type, slots }),
    { ...iconRow(context), height: 32 },
    ...temperatureRows(context, slots, strip.round_temperatures),
    !strip.hide_attribute && textRow(slots, { size: 11, color: rainColor(context) }, note),
  ]);
}

function listBlock(context: CardContext, config: Config, list: Section): Block | undefined {
  const outlook = readSection(context, config, list);
  return (
    outlook &&
    rangeBlock(context, outlook.entity, outlook, {
      rows: Math.min(MOST_ROWS, Math.max(1, list.count ?? 5)),
      isRounded: list.round_temperatures,
      marksPresent: !list.hide_current_temp_indicator,
    })
  );
}
