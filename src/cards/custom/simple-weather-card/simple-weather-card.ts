import type { CardKind } from '@/cards/core/card';
import type { Upstream } from '@/cards/core/declared-options';
import { entityField, listField, optional, rawField, textField } from '@/cards/core/fields';
import { defineWeatherCard } from '@/cards/custom/shared/define-weather-card';
import { earlyAction } from '@/cards/custom/shared/early-action';
import { currentBlock } from '@/cards/kit/weather/current-block';
import {
  attributeFact,
  currentTemperature,
  MISSING,
  withSensors,
  type Fact,
} from '@/cards/kit/weather/facts';
import { BY_DAY, byDay, isNightNow, readOutlook } from '@/cards/kit/weather/outlook';
import { attributeText } from '@/entities/attribute-text';
import { namedColor } from '@/entities/color';
import { entityName } from '@/entities/name';
import { stateText } from '@/entities/state-text';
import { numberAttribute, textAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { inkOn } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

const INFOS =
  'extrema precipitation precipitation_probability humidity wind_speed wind_bearing pressure false';

const upstream: Upstream = {
  project: 'kalkih/simple-weather-card',
  release: '0.8.5',
  options: {
    followed: 'entity name custom',
    choices: { primary_info: INFOS, secondary_info: INFOS },
    nested: {
      backdrop: { followed: 'day night text', style: 'fade' },
      tap_action: { followed: '*', choices: { action: 'more-info navigate call-service none' } },
    },
    style: 'bg',
  },
};

/** A key that is there but empty takes the default away. */
const infoField = v.optional(
  v.mapped(v.unknown(), (value) => [value].flat().filter((each): each is string => typeof each === 'string')),
);
const backdropSchema = v.object({ day: rawField, night: rawField, text: rawField });
const schema = v.object({
  entity: entityField,
  name: textField,
  primary_info: infoField,
  secondary_info: infoField,
  backdrop: optional(v.union([v.mapped(v.literal(true), () => ({})), backdropSchema])),
  custom: listField(v.record(v.string(), v.string())),
  tap_action: rawField,
});

export const simpleWeatherCard: CardKind = defineWeatherCard(upstream, schema, (config, context, weather) => {
  const custom: Record<string, string | undefined> = Object.assign({}, ...(config.custom ?? []));
  const { temp, state, 'icon-state': iconState, ...sensors } = custom;
  const entity = withSensors(context, weather, { ...sensors, temperature: temp });
  const outlook = readOutlook(context, entity, BY_DAY);
  const first = outlook && byDay(context.locale, outlook).slots[0];
  const stateOf = (entityId?: string): string | undefined => entityId && context.home.state(entityId)?.state;

  /** A sensor that has no value is not replaced by the forecast. */
  const sensed = (name: string, forecast: number | undefined): number | undefined =>
    name in entity.attributes ? numberAttribute(entity, name) : forecast;

  /** Each is in the unit of where it comes from, which need not be that of the present temperature. */
  function extreme(name: 'low' | 'high', forecast: number | undefined): string {
    const value = sensed(name, forecast);
    const unit = textAttribute(entity, `${name}_unit`) ?? textAttribute(weather, 'temperature_unit');
    const source = { ...weather, attributes: { temperature_unit: unit } };
    return value === undefined ? MISSING : attributeText(context, source, 'temperature', value);
  }

  function fact(name: string): Fact[] {
    if (name === 'precipitation' || name === 'precipitation_probability')
      return attributeFact(context, entity, name, { value: sensed(name, first?.[name]) });
    if (name !== 'extrema') return attributeFact(context, entity, name);
    const both = [extreme('low', first?.templow), extreme('high', first?.temperature)];
    return both.every((each) => each === MISSING) ? [] : [{ text: both.join(' / ') }];
  }

  const isNight = isNightNow(context);
  const name = config.name || entityName(context, entity);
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
  return { blocks: [block], backdrop: look?.fill, tapAction: earlyAction(config.tap_action) };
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
