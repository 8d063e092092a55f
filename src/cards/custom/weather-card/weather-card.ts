import type { CardKind } from '@/cards/core/card';
import type { Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, numberField, optional, textField } from '@/cards/core/fields';
import { defineWeatherCard } from '@/cards/custom/shared/define-weather-card';
import {
  columnsBlock,
  iconRow,
  labelRows,
  rainColor,
  temperatureRows,
  textRow,
} from '@/cards/kit/weather/columns-block';
import { currentBlock, factsBlock } from '@/cards/kit/weather/current-block';
import { attributeFact, currentTemperature, slotNote, sunFacts } from '@/cards/kit/weather/facts';
import { BY_DAY, isNightNow, readOutlook } from '@/cards/kit/weather/outlook';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';

const upstream: Upstream = {
  project: 'bramkragten/weather-card',
  release: '2.0.0b0',
  options: {
    followed: 'entity name current details forecast number_of_forecasts hide_precipitation',
    choices: { forecast_type: FORECAST_TYPES.join(' ') },
    style: 'icons',
  },
};

const schema = v.object({
  entity: entityField,
  name: textField,
  current: flagField,
  details: flagField,
  forecast: flagField,
  forecast_type: optional(v.picklist(FORECAST_TYPES)),
  number_of_forecasts: numberField,
  hide_precipitation: flagField,
});

const DETAILS = ['humidity', 'wind_speed', 'pressure', 'visibility'];

export const weatherCard: CardKind = defineWeatherCard(upstream, schema, (config, context, entity) => {
  const { theme } = context;
  const current = currentBlock(theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: stateText(context, entity),
    secondary: config.name,
    temperature: currentTemperature(context, entity, entity.attributes.temperature_unit === '°F'),
  });
  const details = [
    ...DETAILS.flatMap((attribute) => attributeFact(context, entity, attribute)),
    ...sunFacts(context),
  ];
  const types = config.forecast_type ? [config.forecast_type] : BY_DAY;
  const outlook = config.forecast === false ? undefined : readOutlook(context, entity, types);
  const slots = outlook?.slots.slice(0, config.number_of_forecasts || 5) ?? [];
  const rain = (['precipitation', 'precipitation_probability'] as const).map((attribute) =>
    textRow(slots, { size: 11, color: rainColor(context) }, slotNote(context, entity, attribute)),
  );
  const forecast =
    outlook &&
    columnsBlock(context, slots, [
      ...labelRows(context, { ...outlook, slots }),
      iconRow(context),
      ...temperatureRows(context, slots),
      ...(config.hide_precipitation ? [] : rain),
    ]);
  return {
    name: config.name,
    blocks: [
      config.current !== false && current,
      config.details !== false && factsBlock(theme, details),
      forecast,
    ],
  };
});
