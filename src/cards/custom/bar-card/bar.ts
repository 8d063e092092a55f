import type { CardContext } from '@/cards/core/card';
import {
  entityField,
  flagField,
  listField,
  numberField,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import type { Meter } from '@/cards/custom/shared/meter';
import { spokenControl } from '@/cards/kit/actions/spoken-action';
import { gaugeShare } from '@/cards/kit/dials/gauge';
import { stateWith } from '@/cards/kit/entities/own-number';
import type { Control } from '@/entities/actions';
import { attributeText } from '@/entities/attribute-text';
import { namedColor } from '@/entities/color';
import { hasNoValue } from '@/entities/domains';
import { entityIcon } from '@/entities/icon';
import { entityName } from '@/entities/name';
import { isNumeric, numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { isEntityId, textAttribute } from '@/home-assistant/entity';
import { clamp } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

export const barSchema = v.object({
  entity: entityField,
  attribute: textField,
  name: rawField,
  icon: textField,
  color: rawField,
  complementary: flagField,
  decimal: numberField,
  direction: textField,
  height: textField,
  limit_value: flagField,
  min: rawField,
  max: rawField,
  target: rawField,
  unit_of_measurement: textField,
  positions: recordField,
  tap_action: rawField,
  severity: listField(
    v.object({
      from: numberField,
      to: numberField,
      text: textField,
      color: rawField,
      icon: textField,
      hide: flagField,
    }),
  ),
});

export type BarConfig = v.InferOutput<typeof barSchema>;

export interface Bar extends Omit<Meter, 'radius'> {
  name: string;
  icon: string;
  value: string;
  /** Its two ends, where the config shows them. */
  range?: string;
  control?: Control;
}

/** A number, or the id of an entity whose state is one. */
function limitOf({ home }: CardContext, limit: unknown): number | undefined {
  return v.parse(numberField, isEntityId(limit) && !isNumeric(limit) ? home.state(limit)?.state : limit);
}

/** Undefined where a severity hides it. */
export function barOf(context: CardContext, config: BarConfig): Bar | undefined {
  const { theme, locale, home } = context;
  const entity = readEntity(context, config.entity);
  if (!entity) {
    const value = locale.t(home.isFetched(config.entity) ? 'card.entityNotFound' : 'card.loading');
    return { name: config.entity, value, icon: 'alert-outline', share: 0, color: theme.disabledText };
  }
  const attribute = entity.state === 'unavailable' ? undefined : config.attribute;
  const raw = attribute ? entity.attributes[attribute] : entity.state;
  // NaN while an entity that sets a limit has no number.
  const range = {
    min: limitOf(context, config.min ?? 0) ?? NaN,
    max: limitOf(context, config.max ?? 100) ?? NaN,
  };
  const hasRange = !Number.isNaN(range.min + range.max);
  const read = v.parse(numberField, raw);
  const limited =
    read !== undefined && config.limit_value && hasRange ? clamp(read, range.min, range.max) : read;
  const { decimal: decimals, unit_of_measurement: unit } = config;
  const amount =
    limited !== undefined && decimals !== undefined
      ? Number(limited.toFixed(clamp(decimals, 0, 20)))
      : limited;
  const level = config.severity
    ?.filter(({ from = NaN, to = NaN, text }) =>
      amount === undefined ? text === raw : amount >= from && amount <= to,
    )
    .at(-1);
  if (level?.hide) return undefined;

  const shown = amount !== undefined && config.complementary ? range.max - amount : amount;
  // An attribute is the number that the bar is measured by, even where the frontend words it as a share.
  const words = (number: number, digits?: number): string =>
    Number.isNaN(number)
      ? '—'
      : quantity(
          locale,
          numberText(locale, number, digits),
          unit ?? textAttribute(entity, 'unit_of_measurement'),
        ).text;
  const value =
    shown === undefined || (!attribute && shown === read)
      ? attribute
        ? attributeText(context, entity, attribute)
        : stateWith(context, entity, { unit, decimals })
      : words(shown, decimals);
  const showsRange = ['inside', 'outside'].includes(String(config.positions?.minmax));
  const name = entityName(context, entity, config.name);
  const target = limitOf(context, config.target);
  const color = namedColor(theme, level?.color ?? config.color) ?? theme.primary;
  return {
    name,
    value,
    range: showsRange ? `${words(range.min)} / ${words(range.max)}` : undefined,
    icon: entityIcon(context, entity, level?.icon ?? config.icon),
    color: entity.state === 'unavailable' ? theme.disabledText : color,
    share:
      amount === undefined
        ? Number(raw != null && !hasNoValue(String(raw)))
        : hasRange
          ? gaugeShare(range, amount)
          : 0,
    mark: target === undefined || !hasRange ? undefined : gaugeShare(range, target),
    upright: config.direction === 'up',
    control: spokenControl(context, config.tap_action, { entityId: entity.entityId, name, state: value }),
  };
}
