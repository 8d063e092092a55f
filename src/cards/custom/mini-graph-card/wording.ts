import type { CardContext } from '@/cards/core/card';
import { attributeParts } from '@/entities/attribute-text';
import { isNumeric, numberText, quantity, type Quantity } from '@/entities/quantity';
import { hasNumericState, stateParts } from '@/entities/state-text';
import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { attributeAt, recordedNumber } from '@/snapshot/resources/series/history-rows';
import { axisOf, type MiniGraphConfig, type MiniGraphEntry, type StateMap } from './config';

/** How one entity's values are plotted and worded. */
export interface Wording {
  /** Set if the entity is plotted by the places of its states in this map. */
  states: StateMap | undefined;
  present: unknown;
  plotted(recorded: unknown): number | null;
  /** A plotted value as a number, whatever state it stands for. */
  measured(value: number): Quantity;
  /** Null stands for the present state. */
  worded(value: number | null): Quantity;
}

export function wordingOf(
  context: CardContext,
  config: MiniGraphConfig,
  entry: MiniGraphEntry,
  entity: EntityState,
): Wording {
  const { locale } = context;
  const { attribute, decimals = config.decimals } = entry;
  const axis = config.axes[axisOf(entry)];
  const present = attribute ? attributeAt(entity.attributes, attribute) : entity.state;
  const map = entry.state_map ?? axis.states;
  // A map of words is meant for the card's other entities: no power sensor is "Shut" at 0 W.
  const isMeasurement = recordedNumber(present) !== null || (!attribute && hasNumericState(entity));
  const fits = map?.some(({ value }) => !isMeasurement || isNumeric(value));
  const states = fits ? map : undefined;

  function plotted(recorded: unknown): number | null {
    if (!states) return recordedNumber(recorded);
    const index = states.findIndex(({ value }) => value === String(recorded));
    return index >= 0 ? index : null;
  }
  function asOnServer(value: number): Quantity {
    if (attribute?.includes('.')) return quantity(locale, numberText(locale, value));
    if (attribute) return attributeParts(context, entity, attribute, value);
    if (!hasNumericState(entity)) return quantity(locale, numberText(locale, value));
    // The card hands the frontend a number, which has two decimals unless the entity has a precision.
    const hasPrecision = context.home.display(entity.entityId)?.displayPrecision != null;
    return stateParts(context, entity, String(hasPrecision ? value : Number(value.toFixed(2))));
  }
  function measured(value: number): Quantity {
    const scaled = value * axis.factor;
    const own = asOnServer(scaled);
    const unit = entry.unit ?? config.unit;
    if (decimals === undefined) return unit === undefined ? own : quantity(locale, own.value, unit);
    const ownUnit = own.unit ?? (attribute ? undefined : textAttribute(entity, 'unit_of_measurement'));
    return quantity(locale, numberText(locale, scaled, Math.round(decimals)), unit ?? ownUnit);
  }
  function worded(given: number | null): Quantity {
    const value = given ?? plotted(present);
    const state = value === null ? undefined : states?.[Math.max(0, Math.round(value))];
    if (state) return quantity(locale, state.label, state.hidesUnit ? undefined : measured(0).unit);
    const number = value ?? recordedNumber(present);
    if (number !== null) return measured(number);
    return attribute ? attributeParts(context, entity, attribute, present) : stateParts(context, entity);
  }
  return { states, present, plotted, measured, worded };
}
