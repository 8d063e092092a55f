import { attributeName, attributeText } from '@/entities/attribute-text';
import { stateColor } from '@/entities/color';
import { attributeIcon } from '@/entities/icon';
import { lookUp } from '@/look-up';
import { stateText } from '@/entities/state-text';
import { supports, textAttribute, textListAttribute } from '@/home-assistant/entity';
import type { Button, SelectModel } from './model';
import { callOn, settingControl, stepsOn, type Subject } from './subject';

/** A setting that takes one of a list of values. */
export interface Choice {
  /** The attribute that holds the value; without it, the state does. */
  attribute?: string;
  /** The attribute that lists the values, or the values themselves. */
  list: string | string[];
  service: string;
  /** The key of the value in the call's data. */
  field: string;
  /** The `supported_features` bit that it needs. */
  feature?: number;
  /** Values in this list are shown in its order, after any others. */
  order?: string[];
  icons?: Record<string, string>;
  /** Shown as icons unless the config says otherwise. */
  prefersIcons?: boolean;
  /** The state that choosing leads to, as an effect switches its light on. */
  wakes?: string;
}

export interface ChoiceOptions {
  /** Limits and orders the values. */
  only?: string[];
  /** `icons` or `dropdown`, which is shown as words. */
  style?: string;
}

export function choiceSelect(
  subject: Subject,
  choice: Choice,
  { only, style }: ChoiceOptions = {},
): SelectModel | undefined {
  const { env, entity } = subject;
  const { attribute, list, feature, service, field, wakes, order = [] } = choice;
  if (feature && !supports(entity, feature)) return undefined;
  const offered = typeof list === 'string' ? textListAttribute(entity, list) : list;
  const values = only?.length
    ? only.filter((value) => offered.includes(value))
    : [...offered].sort((one, other) => order.indexOf(one) - order.indexOf(other));
  if (values.length === 0) return undefined;

  const wantsIcons = style ? style === 'icons' : choice.prefersIcons;
  const icons = wantsIcons ? values.map((value) => iconOf(subject, choice, value)) : [];
  // The server gives values that it does not know one and the same icon, which tells them nothing apart.
  const areDistinct = new Set(icons).size === values.length;
  const shown = (attribute ? textAttribute(entity, attribute) : entity.state) ?? '';
  return {
    kind: 'segments',
    steps: stepsOn(entity, { attribute, service, field, wakes, shown, options: values }),
    title: attribute ? attributeName(env, entity, attribute) : env.locale.t('control.choose'),
    options: values.map((value, at) => ({
      ...optionOf(subject, choice, value),
      icon: areDistinct ? icons[at] : undefined,
    })),
  };
}

function iconOf(
  { env, entity }: Subject,
  { icons, attribute, field }: Choice,
  value: string,
): string | undefined {
  return lookUp(icons, value) ?? attributeIcon(env, entity, attribute ?? field, value);
}

function optionOf(subject: Subject, { attribute, service, field, wakes }: Choice, value: string): Button {
  const { env, entity } = subject;
  const text = attribute ? attributeText(env, entity, attribute, value) : stateText(env, entity, value);
  const becomes = attribute ? { state: wakes, attributes: { [attribute]: value } } : { state: value };
  return {
    ...settingControl(subject, attribute, text, callOn(entity, service, { [field]: value }, becomes)),
    text,
    selected: value === (attribute ? entity.attributes[attribute] : entity.state),
    color: attribute ? undefined : stateColor(env, entity, value),
  };
}
