import { attributeText } from '@/entities/attribute-text';
import { lookUp } from '@/entities/lookup';
import { textListAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { defineCard, type CardKind, type RawConfig } from '../card';
import { amountSteppers } from '../controls/amounts';
import { choiceSelect, type Choice } from '../controls/choices';
import * as climate from '../controls/domains/climate';
import type { ControlModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { holdsScript } from '../decluttering/scripted';
import {
  entityField,
  isRecord,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '../fields';
import { isPlainText } from '../parts/plain-text';
import { LeftToServer } from '../placeholder/left-to-server';
import { placeholderCard } from '../placeholder/placeholder';
import { statusOf } from '../thermostat/status';
import { controlTile } from './control-tile';
import { joined } from './joined';
import { readingOf, readingSchema, readingsPart } from './readings';

const MODES: Record<string, Choice> = {
  hvac: climate.HVAC_MODE,
  preset: climate.CLIMATE_PRESET,
  fan: climate.CLIMATE_FAN_MODE,
  swing: climate.CLIMATE_SWING,
};

const simpleSchema = v.object({
  entity: entityField,
  name: rawField,
  icon: textField,
  header: recordField,
  hide: recordField,
  setpoints: rawField,
  step_size: numberField,
  limits: optional(v.object({ min: numberField, max: numberField })),
  service: recordField,
  control: rawField,
  tap_action: rawField,
  sensors: listField(readingSchema),
});

/** simple-thermostat steps by half a degree whatever the entity's step is, and rounds to its decimals. */
export const simpleThermostatCard: CardKind = (config, context) => {
  // Its templates are in a language of their own.
  if (holdsScript(config.sensors, (_, key) => key === 'template')) return placeholderCard(config, context);
  const finest = 10 ** -(v.parse(numberField, config.decimals) ?? 1);
  const step_size = Math.max(v.parse(numberField, config.step_size) || 0.5, finest);
  return thermostatTile({ ...config, step_size }, context);
};

const thermostatTile: CardKind = defineCard(simpleSchema, (config, context) => {
  // A stepper can only call the entity's own service.
  if (config.service) throw new LeftToServer();
  const name = [config.header?.name, config.name].find(isPlainText);
  return subjectCard(context, { ...config, name }, {}, (subject) => {
    const { entity } = subject;
    const step = config.step_size && config.step_size > 0 ? { step: config.step_size } : {};
    const targets = climate
      .temperatureTargets(subject)
      .filter(({ field }) => isSettable(config.setpoints, field))
      .map((amount) => ({
        ...amount,
        ...step,
        min: Math.max(amount.min, config.limits?.min ?? -Infinity),
        max: Math.min(amount.max, config.limits?.max ?? Infinity),
      }));
    const isMeasured = !config.hide?.temperature && entity.attributes.current_temperature != null;
    const about = [
      !config.hide?.state && statusOf(subject, 'hvac_action').text,
      isMeasured && attributeText(context, entity, 'current_temperature'),
    ];
    const tile = controlTile(context, subject, {
      icon: v.parse(textField, config.header?.icon) ?? config.icon,
      secondary: about.filter(Boolean).join(' · '),
      actions: config,
      controls: [amountSteppers(subject, targets), ...modeRows(subject, config.control)],
    });
    const readings = (config.sensors ?? []).flatMap((sensor) => readingOf(context, entity, sensor));
    return readings.length > 0 ? joined(context, [tile, ...readingsPart(context, readings)]) : tile;
  });
});

function isSettable(setpoints: unknown, field: string): boolean {
  if (!isRecord(setpoints)) return setpoints !== false;
  return field in setpoints && !v.parse(recordField, setpoints[field])?.hide;
}

/** `control` lists kinds of mode, or maps each kind to the names and icons of its values. */
function modeRows(subject: Subject, control: unknown): (ControlModel | undefined)[] {
  if (control === false) return [];
  const mapped = isRecord(control) ? Object.entries(control).filter(([kind]) => !kind.startsWith('_')) : [];
  const listed: unknown[] = Array.isArray(control) ? control : ['hvac', 'preset'];
  const kinds = mapped.length > 0 ? mapped : listed.map((kind) => [String(kind), true] as const);
  return kinds.map(([kind, options]) => {
    const choice = lookUp(MODES, kind);
    return choice && options !== false
      ? modeRow(subject, choice, v.parse(recordField, options) ?? {})
      : undefined;
  });
}

function modeRow(subject: Subject, choice: Choice, options: RawConfig): ControlModel | undefined {
  if (options._hide_when_off && subject.entity.state === 'off') return undefined;
  const own = (value: string | undefined): RawConfig => v.parse(recordField, lookUp(options, value)) ?? {};
  const only = textListAttribute(subject.entity, String(choice.list)).filter(
    (value) => options[value] !== false && own(value).include !== false,
  );
  const select = only.length > 0 ? choiceSelect(subject, choice, { only }) : undefined;
  return (
    select && {
      ...select,
      options: select.options.map((option, at) => ({
        ...option,
        text: v.parse(textField, own(only[at]).name) ?? option.text,
        icon: v.parse(textField, own(only[at]).icon) ?? option.icon,
      })),
    }
  );
}

/** mini-climate-card, whose `buttons` and `indicators` are mostly JavaScript and stay on the server. */
export const miniClimateCard: CardKind = (config, context) => {
  const target = v.parse(recordField, config.target_temperature);
  const source = v.parse(recordField, v.parse(recordField, config.temperature)?.source);
  const overridden = [target, config.hvac_mode, config.fan_mode].filter(isRecord);
  if (source?.mapper || overridden.some((part) => part.change_action || part.source))
    throw new LeftToServer();
  const control = { hvac: true, fan: !v.parse(recordField, config.fan_mode)?.hide };
  const step_size =
    target?.step ?? context.home.state(String(config.entity))?.attributes.target_temp_step ?? 1;
  const measured = source && { hide: { temperature: true }, sensors: [source] };
  return thermostatTile({ ...config, ...measured, step_size, limits: target, control }, context);
};

export const betterMiniClimateCard: CardKind = (config, context) => {
  const isOff = context.home.state(String(config.entity))?.state === 'off';
  const hasControls = !config.disable_all_buttons && !(config.collapsible_controls && isOff);
  const setpoints = hasControls && config.show_temperature_control === true;
  return thermostatTile({ ...config, setpoints, control: hasControls && ['hvac'] }, context);
};
