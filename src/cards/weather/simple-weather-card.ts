import { namedColor } from '@/entities/color';
import { entityName } from '@/entities/name';
import { stateText } from '@/entities/state-text';
import { numberAttribute, textAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { inkOn } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';
import type { CardKind } from '../card';
import { entityField, listField, optional, rawField, textField } from '../fields';
import { currentBlock } from './current-block';
import { defineWeatherCard } from './define-weather-card';
import { attributeFact, currentTemperature, extremesFact, withSensors, type Fact } from './facts';
import { BY_DAY, isNightNow, readOutlook } from './outlook';

const backdropSchema = v.object({ day: rawField, night: rawField, text: rawField });
const schema = v.object({
  entity: entityField,
  name: textField,
  primary_info: listField(v.string()),
  secondary_info: listField(v.string()),
  backdrop: optional(v.union([v.mapped(v.literal(true), () => ({})), backdropSchema])),
  custom: listField(v.record(v.string(), v.string())),
  tap_action: rawField,
});

export const simpleWeatherCard: CardKind = defineWeatherCard(schema, (config, context, weather) => {
  const custom: Record<string, string | undefined> = Object.assign({}, ...(config.custom ?? []));
  const { temp, state, 'icon-state': iconState, ...sensors } = custom;
  const entity = withSensors(context, weather, { ...sensors, temperature: temp });
  const slots = readOutlook(context, entity, BY_DAY)?.slots ?? [];
  const stateOf = (entityId?: string): string | undefined => entityId && context.home.state(entityId)?.state;

  function fact(name: string): Fact[] {
    if (name === 'precipitation' || name === 'precipitation_probability')
      return attributeFact(context, entity, name, { value: entity.attributes[name] ?? slots[0]?.[name] });
    if (name !== 'extrema') return attributeFact(context, entity, name);
    const temperature = numberAttribute(entity, 'high') ?? slots[0]?.temperature;
    const templow = numberAttribute(entity, 'low') ?? slots[0]?.templow;
    // Each is in the unit of where it comes from, which need not be that of the present temperature.
    const unit = textAttribute(entity, 'high_unit') ?? textAttribute(weather, 'temperature_unit');
    const source = { ...weather, attributes: { temperature_unit: unit } };
    return extremesFact(context, source, [{ time: context.now, isNight: false, temperature, templow }]);
  }

  const isNight = isNightNow(context);
  const name = config.name ?? entityName(context, entity);
  const look = config.backdrop && backdropLook(context.theme, config.backdrop, isNight);
  const block = currentBlock(look?.theme ?? context.theme, {
    height: 42,
    condition: stateOf(iconState) ?? entity.state,
    isNight,
    primary: `${currentTemperature(context, entity)?.text ?? ''} ${name}`.trim(),
    secondary: stateText(context, entity, stateOf(state)),
    upperFacts: (config.primary_info ?? ['extrema']).flatMap(fact),
    facts: (config.secondary_info ?? ['precipitation']).flatMap(fact),
  });
  return { blocks: [block], backdrop: look?.fill };
});

function backdropLook(
  theme: Theme,
  backdrop: v.InferOutput<typeof backdropSchema>,
  isNight: boolean,
): { fill: Color; theme: Theme } {
  const fill =
    namedColor(theme, isNight ? backdrop.night : backdrop.day) ?? (isNight ? '#a55eea' : '#45aaf2');
  const text = namedColor(theme, backdrop.text) ?? inkOn(fill);
  return { fill, theme: { ...theme, mode: 'dark', text, secondaryText: text } };
}
