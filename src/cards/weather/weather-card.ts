import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import type { CardKind } from '../card';
import { entityField, flagField, numberField, optional, textField } from '../fields';
import { columnsBlock, iconRow, labelRows, rainColor, temperatureRows, textRow } from './columns-block';
import { currentBlock, factsBlock } from './current-block';
import { defineWeatherCard } from './define-weather-card';
import { attributeFact, currentTemperature, slotNote, sunFacts } from './facts';
import { BY_DAY, BY_HOUR, isNightNow, readOutlook } from './outlook';

const schema = v.object({
  entity: entityField,
  name: textField,
  current: flagField,
  details: flagField,
  forecast: flagField,
  forecast_type: optional(v.picklist(FORECAST_TYPES)),
  hourly_forecast: flagField,
  number_of_forecasts: numberField,
  hide_precipitation: flagField,
});

const DETAILS = ['humidity', 'wind_speed', 'pressure', 'visibility'];

export const weatherCard: CardKind = defineWeatherCard(schema, (config, context, entity) => {
  const { theme } = context;
  const current = currentBlock(theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: stateText(context, entity),
    secondary: config.name,
    temperature: currentTemperature(context, entity),
  });
  const details = [
    ...DETAILS.flatMap((attribute) => attributeFact(context, entity, attribute)),
    ...sunFacts(context),
  ];
  const types = config.forecast_type ? [config.forecast_type] : config.hourly_forecast ? BY_HOUR : BY_DAY;
  const outlook = config.forecast === false ? undefined : readOutlook(context, entity, types);
  const slots = outlook?.slots.slice(0, config.number_of_forecasts ?? 5) ?? [];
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
