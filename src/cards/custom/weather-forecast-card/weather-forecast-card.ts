import { weatherForecastCard } from '@/cards/built-in/weather-forecast/weather-forecast';
import { defineCard, type RawConfig } from '@/cards/core/card';
import { adapt, wordsOf, type Upstream } from '@/cards/core/declared-options';
import { entityField, isRecord, numberField, optional, rawField, textField } from '@/cards/core/fields';
import { sensorNumber, withAttributes } from '@/cards/custom/shared/changed-entity';
import { readingOf, readingSchema, withReadings } from '@/cards/custom/shared/readings';
import { readEntity } from '@/entities/read';
import * as v from '@/libraries/valibot';

const ATTRIBUTES = `humidity pressure wind_speed wind_gust_speed visibility ozone uv_index dew_point
  apparent_temperature cloud_coverage`;

const UPSTREAM: Upstream = {
  project: 'troinine/ha-weather-forecast-card',
  release: '1.1.0',
  options: {
    followed: 'entity name show_current show_forecast temperature_entity tap_action',
    choices: { default_forecast: 'daily hourly', forecast_types: 'both daily hourly' },
    nested: {
      current: {
        followed: 'temperature_entity show_attributes',
        choices: { secondary_info_attribute: ATTRIBUTES, temperature_precision: '0 1' },
        style: 'attributes_layout',
      },
      forecast: {
        followed: 'daily_slots hourly_slots',
        choices: {
          temperature_precision: '0 1',
          hourly_group_size: '0 1',
          extra_attribute: 'none',
          default_chart_attribute: 'temperature_and_precipitation',
        },
        style: 'mode show_sun_times scroll_to_selected use_color_thresholds show_attribute_selector',
      },
      forecast_action: {
        nested: {
          tap_action: { choices: { action: 'toggle-forecast select-forecast-attribute more-info none' } },
        },
        style: 'hold_action double_tap_action',
      },
    },
    style: 'icons_path show_condition_effects show_moon_phase hold_action double_tap_action',
  },
};

const schema = v.looseObject({
  entity: entityField,
  temperature_entity: textField,
  current: optional(v.looseObject({ temperature_entity: textField, show_attributes: rawField })),
  forecast: optional(v.looseObject({ daily_slots: numberField, hourly_slots: numberField })),
});

/** The built-in card with one kind of forecast, whose present temperature may come from a sensor. */
export const forecastCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) => {
    const { current, forecast, forecast_types: offered = 'both' } = config;
    const type = (offered === 'both' ? config.default_forecast : offered) === 'hourly' ? 'hourly' : 'daily';
    const sensor = current?.temperature_entity ?? config.temperature_entity;
    // While the sensor is lost, the weather service's temperature must not pass for its reading.
    const temperature =
      sensor && context.home.state(sensor) ? (sensorNumber(context, sensor) ?? null) : undefined;
    const options = {
      secondary_info_attribute: current?.secondary_info_attribute,
      round_temperature: (config.show_current === false ? forecast : current)?.temperature_precision === 0,
      forecast_type: type,
      forecast_slots: forecast?.[`${type}_slots`],
    };
    const card = weatherForecastCard(
      { ...config, ...options },
      withAttributes(context, config.entity, { temperature }),
    );
    const weather = readEntity(context, config.entity);
    const wanted = config.show_current === false ? false : current?.show_attributes;
    const readings = (wanted === true ? wordsOf(ATTRIBUTES) : [wanted || []].flat()).flatMap(
      (each: unknown) => {
        const { name, entity, label } = isRecord(each) ? each : ({ name: each } as RawConfig);
        const isKnown = entity || weather?.attributes[String(name)] != null;
        const source = v.parse(readingSchema, { entity, attribute: entity ? undefined : name, name: label });
        return isKnown ? readingOf(context, weather, source) : [];
      },
    );
    return card && withReadings(context, card, readings);
  }),
);
