import { defineCard, type CardKind } from '@/cards/core/card';
import {
  entityField,
  flagField,
  listField,
  numberField,
  optional,
  rawField,
  textField,
} from '@/cards/core/fields';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { gaugeLayout, type GaugeLevel } from '@/cards/kit/dials/gauge';
import { missingEntityCard } from '@/cards/kit/text/notice';
import { attributeParts } from '@/entities/attribute-text';
import { namedColor } from '@/entities/color';
import { entityName } from '@/entities/name';
import { isNumeric, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { stateParts } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import type { Color } from '@/scene/nodes';
import type { Theme } from '@/scene/theme';

const schema = v.object({
  entity: entityField,
  attribute: textField,
  name: rawField,
  unit: textField,
  min: numberField,
  max: numberField,
  needle: flagField,
  color: rawField,
  severity: optional(v.object({ green: numberField, yellow: numberField, red: numberField })),
  segments: listField(v.object({ from: numberField, color: rawField, label: textField })),
  tap_action: rawField,
});

type GaugeConfig = v.InferOutput<typeof schema>;
type Level = GaugeLevel & { label?: string };

export const gaugeCard: CardKind = defineCard(schema, (config, context) => {
  const { theme, locale } = context;
  const entity = readEntity(context, config.entity);
  if (!entity) return missingEntityCard(context, config.entity);

  const attribute = entity.state === 'unavailable' ? undefined : config.attribute;
  const raw = String(attribute ? entity.attributes[attribute] : entity.state);
  const value = isNumeric(raw) ? Number(raw) : undefined;
  const parts = attribute ? attributeParts(context, entity, attribute) : stateParts(context, entity);
  const shown = value !== undefined && config.unit ? quantity(locale, parts.value, config.unit) : parts;

  const normal = namedColor(theme, 'var(--info-color)') ?? theme.primary;
  const levels = levelsOf(config, theme, normal);
  const reached = levels.filter((level) => value !== undefined && value >= level.from).at(-1);
  const valueText = (config.needle && reached?.label) || shown.text;
  const name = entityName(context, entity, config.name);
  return gaugeLayout(theme, {
    min: config.min ?? 0,
    max: config.max ?? 100,
    value,
    valueText,
    color: config.needle ? normal : (reached?.color ?? normal),
    needle: config.needle ? levels : undefined,
    name,
    control: spokenControl(context, config.tap_action, { entityId: entity.entityId, name, state: valueText }),
  });
});
gaugeCard.takesTheme = true;
gaugeCard.asTile = { leastHeight: 104 };

function levelsOf({ segments, severity, min = 0, color }: GaugeConfig, theme: Theme, normal: Color): Level[] {
  const own = segments || severity ? undefined : namedColor(theme, color);
  if (own) return [{ from: min, color: own }];
  const listed = segments?.map((each) => ({ ...each, color: namedColor(theme, each.color) ?? normal })) ?? [
    { from: severity?.green, color: theme.success },
    { from: severity?.yellow, color: theme.warning },
    { from: severity?.red, color: theme.error },
  ];
  return listed
    .flatMap(({ from, ...level }) => (from === undefined ? [] : { from, ...level }))
    .sort((one, other) => one.from - other.from);
}
