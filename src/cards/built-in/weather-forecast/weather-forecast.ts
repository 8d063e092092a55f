import { defineCard, type Card, type CardContext, type CardKind } from '@/cards/core/card';
import { entityField, flagField, numberField, optional, rawField, textField } from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { gistShape } from '@/cards/kit/cell/gist-shape';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { columnsBlock, iconRow, labelRows, temperatureRows } from '@/cards/kit/weather/columns-block';
import { currentBlock } from '@/cards/kit/weather/current-block';
import { attributeFact, currentTemperature, summaryFact, type Fact } from '@/cards/kit/weather/facts';
import { weatherIcon } from '@/cards/kit/weather/icons';
import { weatherLayout } from '@/cards/kit/weather/layout';
import { isNightNow, readOutlook, temperaturesOf, type Slot } from '@/cards/kit/weather/outlook';
import { entityName } from '@/entities/name';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { FORECAST_TYPES } from '@/snapshot/resources/forecast';
import { forecastVisuals } from './forecast-visuals';

const schema = v.object({
  entity: entityField,
  name: rawField,
  show_current: flagField,
  show_forecast: flagField,
  forecast_type: optional(v.picklist(FORECAST_TYPES)),
  forecast_slots: numberField,
  secondary_info_attribute: textField,
  round_temperature: flagField,
  tap_action: rawField,
});

type WeatherConfig = v.InferOutput<typeof schema>;

export const weatherForecastCard: CardKind = defineCard(schema, (config, context) => {
  const entity = readEntity(context, config.entity);
  if (!entity) return { ...missingEntityCard(context, config.entity), ...sizing(config) };

  const { forecast_type: type, round_temperature: isRounded } = config;
  const isWanted = type && config.show_forecast !== false && entity.state !== 'unavailable';
  const outlook = isWanted ? readOutlook(context, entity, [type]) : undefined;
  const slots = outlook?.slots.slice(0, config.forecast_slots ?? 5) ?? [];
  const name = entityName(context, entity, config.name);
  const figure = (value: number | undefined): number | undefined => (isRounded ? rounded(value) : value);
  const attributes = { ...entity.attributes, temperature: figure(numberAttribute(entity, 'temperature')) };
  const figures = slots
    .filter((slot) => temperaturesOf([slot]).length > 0)
    .map((slot) => ({
      ...slot,
      temperature: figure(slot.temperature),
      templow: figure(slot.templow),
    }));
  const current = currentBlock(context.theme, {
    condition: entity.state,
    isNight: isNightNow(context),
    primary: stateText(context, entity),
    secondary: name,
    temperature: currentTemperature(context, { ...entity, attributes }),
    facts: secondaryFact(context, entity, config, slots),
  });
  const forecast =
    outlook &&
    columnsBlock(context, figures, [
      ...labelRows(context, { ...outlook, slots: figures }),
      iconRow(context),
      ...temperatureRows(context, figures),
    ]);
  const blocks = [(!forecast || config.show_current !== false) && current, forecast];
  return {
    ...weatherLayout(context, { entity, name, blocks, tapAction: config.tap_action }),
    // Its least rows let it fit a low page whole.
    forPage: undefined,
    forCell() {
      const [state, temperature] = [
        stateText(context, entity),
        currentTemperature(context, { ...entity, attributes }),
      ];
      const spoken = {
        entityId: entity.entityId,
        name,
        state: [state, temperature?.text ?? []].flat().join(', '),
      };
      return gistShape(context.theme, {
        name: state,
        emblem: (area) => [weatherIcon(area, entity.state, isNightNow(context), context.theme)],
        figure: temperature,
        visuals: outlook ? forecastVisuals(context, { ...outlook, slots: figures }) : [],
        body: spokenControl(context, config.tap_action, spoken),
      });
    },
    ...sizing(config),
  };
});
weatherForecastCard.takesTheme = true;
weatherForecastCard.asTile = { leastHeight: 90, content: ['temperature', 'state'] };

function secondaryFact(
  context: CardContext,
  entity: EntityState,
  config: WeatherConfig,
  slots: Slot[],
): Fact[] {
  const { secondary_info_attribute: attribute, round_temperature: isRounded } = config;
  return attribute
    ? attributeFact(context, entity, attribute, { isRounded })
    : summaryFact(context, entity, slots, isRounded);
}

/** The card's large figures round a half away from zero, so that −2.5 is −3. Adding zero drops the sign of −0. */
function rounded(value: number | undefined): number | undefined {
  return value === undefined ? undefined : Math.sign(value) * Math.round(Math.abs(value)) + 0;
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
