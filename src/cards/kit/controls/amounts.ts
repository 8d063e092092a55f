import { attributeText } from '@/entities/attribute-text';
import { attributeUnit } from '@/entities/attribute-unit';
import { isNumeric, numberText, quantity, type Quantity } from '@/entities/quantity';
import { numberAttribute, textAttribute } from '@/home-assistant/entity';
import type { Tap } from '@/scene/tap';
import type { Button, SliderModel, Stepper, SteppersModel } from './model';
import { callOn, serverButton, settingControl, settingName, stepsOn, type Subject } from './subject';

/** A setting that takes a number. */
export interface Amount {
  /** The attribute that holds the value; without it, the state does. */
  attribute?: string;
  min: number;
  max: number;
  step: number;
  service: string;
  /** The key of the value in the call's data. */
  field: string;
  /** Attributes that the service demands alongside. Only steppers send them. */
  alongside?: string[];
}

const NO_VALUE = '—';
const MOST_DECIMALS = 4;

export function amountValue({ entity }: Subject, { attribute }: Amount): number | undefined {
  if (attribute) return numberAttribute(entity, attribute);
  return isNumeric(entity.state) ? Number(entity.state) : undefined;
}

const decimalsOf = (value: number): number =>
  Math.min(MOST_DECIMALS, String(value).split('.')[1]?.length ?? 0);

/** With as many decimals as the step has, so that the text keeps its width while it is stepped. */
export function amountText({ env, entity }: Subject, amount: Amount, value: number | undefined): Quantity {
  const { attribute, step } = amount;
  if (value === undefined) return quantity(env.locale, NO_VALUE);
  if (attribute === 'volume_level') return quantity(env.locale, attributeText(env, entity, attribute, value));
  const unit = attribute
    ? attributeUnit(env, entity, attribute)
    : textAttribute(entity, 'unit_of_measurement');
  // A target that was converted between units has stray decimals, but a number's state is meant as it is.
  const own = attribute ? Math.min(1, decimalsOf(value)) : decimalsOf(Number(value.toFixed(MOST_DECIMALS)));
  const digits = Math.max(decimalsOf(step), own);
  return quantity(env.locale, numberText(env.locale, value, digits), unit);
}

export function amountSlider(subject: Subject, amount: Amount): SliderModel {
  const { attribute, min, max, step, service, field } = amount;
  return {
    kind: 'slider',
    value: amountValue(subject, amount),
    min,
    max,
    step,
    set(value) {
      const becomes = attribute ? { attributes: { [attribute]: value } } : { state: String(value) };
      const tap = callOn(subject.entity, service, { [field]: value }, becomes);
      return settingControl(subject, attribute, amountText(subject, amount, value).text, tap);
    },
  };
}

/** With no value there is nothing to step from, and a guess could be far off, so the server asks. */
export function amountStepper(subject: Subject, amount: Amount): Stepper {
  const { step, ...call } = amount;
  const shown = amountValue(subject, amount);
  const { text, value: shortText } = amountText(subject, amount, shown);
  const button = (icon: string, verb: 'raise' | 'lower', by: number): Button => {
    if (shown === undefined) return serverButton(subject, '', icon);
    const tap: Tap = { ...stepsOn(subject.entity, { ...call, shown }), by };
    const name = settingName(subject, amount.attribute);
    const atLimit = by > 0 ? shown >= amount.max : shown <= amount.min;
    return { icon, tap, atLimit, label: subject.env.locale.t(`control.${verb}`, { name, value: text }) };
  };
  return { text, shortText, down: button('minus', 'lower', -step), up: button('plus', 'raise', step) };
}

export function amountSteppers(subject: Subject, amounts: Amount[]): SteppersModel | undefined {
  const steppers = amounts.map((amount) => amountStepper(subject, amount));
  return steppers.length > 0 ? { kind: 'steppers', steppers } : undefined;
}

/** A slider, or a stepper where the config's style is `buttons`. */
export function amountControl(
  subject: Subject,
  amount: Amount | undefined,
  style?: string,
): SliderModel | SteppersModel | undefined {
  if (!amount) return undefined;
  return style === 'buttons' ? amountSteppers(subject, [amount]) : amountSlider(subject, amount);
}

/** A step of zero or less would go nowhere. */
export function stepAttribute({ entity }: Subject, attribute: string): number | undefined {
  const step = numberAttribute(entity, attribute);
  return step !== undefined && step > 0 ? step : undefined;
}
