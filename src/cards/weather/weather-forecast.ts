import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import * as z from '@/libraries/zod';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import { defineCard, type Card, type CardContext, type CardKind } from '../card';
import { entityField, flagField, numberField, optional, rawField, textField } from '../fields';
import { missingEntityCard } from '../parts/notice';
import { columnsBlock, iconRow, labelRows, temperatureRows } from './columns-block';
import { currentBlock } from './current-block';
import { attributeFact, currentTemperature, extremesFact, type Fact } from './facts';
import { weatherLayout } from './layout';
import { isNightNow, readOutlook, type Slot } from './outlook';

const schema = z.object({
  entity: entityField,
  name: rawField,
  show_current: flagField,
  show_forecast: flagField,
  forecast_type: optional(z.enum(FORECAST_TYPES)),
  forecast_slots: numberField,
  secondary_info_attribute: textField,
  round_temperature: flagField,
  tap_action: rawField,
});

type WeatherConfig = z.output<typeof schema>;

export const weatherForecastCard: CardKind = defineCard(schema, (config, context) => {
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), ...sizing(config) };

  const { forecast_type: type, round_temperature: isRounded } = config;
  const isWanted = type && config.show_forecast !== false && entity.state !== 'unavailable';
  const outlook = isWanted ? readOutlook(context, entity, [type]) : undefined;
  const slots = outlook?.slots.slice(0, config.forecast_slots ?? 5) ?? [];
  const name = entityName(context, entity, config.name);
  const current = currentBlock(context.theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: stateText(context, entity),
    secondary: name,
    temperature: currentTemperature(context, entity, isRounded),
    facts: secondaryFact(context, entity, config, slots),
  });
  const forecast =
    outlook &&
    columnsBlock(context, slots, [
      ...labelRows(context, { ...outlook, slots }),
      iconRow(context),
      ...temperatureRows(context, slots, isRounded),
    ]);
  const blocks = [(!forecast || config.show_current !== false) && current, forecast];
  return {
    ...weatherLayout(context, { entity, name, blocks, tapAction: config.tap_action }),
    ...sizing(config),
  };
});

function secondaryFact(
  context: CardContext,
  entity: EntityState,
  config: WeatherConfig,
  slots: Slot[],
): Fact[] {
  const { secondary_info_attribute: attribute, round_temperature: isRounded } = config;
  if (attribute) return attributeFact(context, entity, attribute, { isRounded });
  return [
    ...extremesFact(context, entity, slots, isRounded),
    ...attributeFact(context, entity, 'precipitation', { value: slots[0]?.precipitation }),
    ...attributeFact(context, entity, 'humidity'),
  ].slice(0, 1);
}

function sizing(config: WeatherConfig): Pick<Card, 'grid' | 'masonrySize'> {
  const hasForecast = config.show_forecast !== false;
  const parts = Number(config.show_current !== false) + Number(hasForecast);
  const daily = Number(config.forecast_type === 'daily');
  return {
    grid: {
      columns: 12,
      rows: 1 + parts + (hasForecast ? daily : 0),
      min_columns: parts === 2 ? 5 : 4,
      min_rows: 1 + parts,
    },
    masonrySize: 1 + parts + daily,
  };
}
