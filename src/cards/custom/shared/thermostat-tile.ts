import { defineCard, type CardContext, type CardKind, type RawConfig } from '@/cards/core/card';
import {
  flagField,
  isRecord,
  listField,
  numberField,
  optional,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { amountStepper, amountValue } from '@/cards/kit/controls/amounts';
import { choiceSelect, type Choice } from '@/cards/kit/controls/choices';
import * as climate from '@/cards/kit/controls/domains/climate';
import type { Button, ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { entityOfDomain, subjectCard } from '@/cards/kit/controls/subject-card';
import { statusOf } from '@/cards/kit/dials/status';
import { actionControl } from '@/entities/actions';
import { attributeParts } from '@/entities/attribute-text';
import { entityName } from '@/entities/name';
import { numberText, quantity } from '@/entities/quantity';
import { readEntity } from '@/entities/read';
import { numberAttribute, textListAttribute } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { buttonRows, controlTile } from './control-tile';
import { readingOf, readingSchema, withReadings } from './readings';

const MODES: Record<string, Choice> = {
  hvac: climate.HVAC_MODE,
  preset: climate.CLIMATE_PRESET,
  fan: climate.CLIMATE_FAN_MODE,
  swing: climate.CLIMATE_SWING,
  swing_horizontal: climate.CLIMATE_HORIZONTAL_SWING,
};
/** These call services that only some integrations have. */
const OTHER_MODES = ['swing_vertical', 'vane_horizontal', 'vane_vertical'];

const toggleSchema = v.object({ entity: v.string(), name: textField, icon: textField });

const schema = v.object({
  entity: entityOfDomain('climate'),
  name: rawField,
  icon: textField,
  tap_action: rawField,
  hide: optional(v.object({ name: flagField, state: flagField, temperature: flagField })),
  label: optional(v.object({ state: textField, temperature: textField })),
  state_labels: recordField,
  /** Where the present temperature comes from, and its decimals. */
  measured: optional(readingSchema),
  setpoints: rawField,
  /** Stands for a target that has no value. */
  fallback: textField,
  isReadOnly: flagField,
  step_size: numberField,
  limits: optional(v.object({ min: numberField, max: numberField })),
  control: rawField,
  toggles: listField(toggleSchema),
  sensors: listField(readingSchema),
});

type TileConfig = v.InferOutput<typeof schema>;

/** A tile with steppers and modes. Its options are mostly those of simple-thermostat. */
export const thermostatTile: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const { hide, label } = config;
    const status =
      v.parse(textField, lookUp(config.state_labels, entity.state)) ?? statusOf(subject, 'hvac_action').text;
    const labelled = (name: string | undefined, value: string | undefined): string | undefined =>
      name && value ? `${name}: ${value}` : value;
    const about = [
      !hide?.state && labelled(label?.state, status),
      !hide?.temperature && labelled(label?.temperature, measuredText(context, subject, config)),
    ];
    const toggles = (config.toggles ?? []).flatMap((each) => toggleButton(context, each));
    const tile = controlTile(context, subject, {
      icon: config.icon,
      hidesName: hide?.name,
      secondary: about.filter(Boolean).join(' · '),
      actions: config,
      controls: [
        targetSteppers(subject, config),
        ...modeRows(subject, config.control),
        ...buttonRows(toggles, 3),
      ],
    });
    const readings = (config.sensors ?? []).flatMap((sensor) => readingOf(context, entity, sensor));
    return withReadings(context, tile, readings);
  }),
);

function measuredText(
  context: CardContext,
  { entity }: Subject,
  { measured }: TileConfig,
): string | undefined {
  if (measured?.entity || measured?.attribute) return readingOf(context, entity, measured)[0]?.value;
  const value = numberAttribute(entity, 'current_temperature');
  if (value === undefined) return undefined;
  const { text, unit } = attributeParts(context, entity, 'current_temperature');
  const { locale } = context;
  return measured?.decimals === undefined
    ? text
    : quantity(locale, numberText(locale, value, measured.decimals), unit).text;
}

function targetSteppers(subject: Subject, config: TileConfig): ControlModel | undefined {
  const { step_size: step = 0, limits, fallback } = config;
  const steppers = climate
    .temperatureTargets(subject)
    .filter(({ field }) => isShown(config.setpoints, field, subject.entity.state))
    .map((amount) => {
      const stepper = amountStepper(subject, {
        ...amount,
        ...(step > 0 && { step }),
        min: Math.max(amount.min, limits?.min ?? -Infinity),
        max: Math.min(amount.max, limits?.max ?? Infinity),
      });
      const disabled = (button: Button): Button => ({ ...button, tap: undefined });
      return {
        ...stepper,
        ...(fallback &&
          amountValue(subject, amount) === undefined && { text: fallback, shortText: fallback }),
        ...(config.isReadOnly && { down: disabled(stepper.down), up: disabled(stepper.up) }),
      };
    });
  return steppers.length > 0 ? { kind: 'steppers', steppers } : undefined;
}

function isShown(setpoints: unknown, field: string, state: string): boolean {
  if (!isRecord(setpoints)) return setpoints !== false;
  const { hide, hide_when } = v.parse(recordField, setpoints[field]) ?? {};
  return field in setpoints && !hide && ![hide_when].flat().includes(state);
}

function toggleButton(context: CardContext, config: v.InferOutput<typeof toggleSchema>): Button[] {
  const entity = readEntity(context, config.entity);
  if (!entity) return [];
  const text = entityName(context, entity, config.name);
  const control = actionControl(context, { action: 'toggle' }, entity.entityId, text);
  return [{ label: text, text, icon: config.icon, selected: entity.state === 'on', ...control }];
}

/** `control` lists kinds of mode, or maps each kind to the names and icons of its values. */
function modeRows(subject: Subject, control: unknown): (ControlModel | undefined)[] {
  if (control === false) return [];
  const mapped = isRecord(control) ? Object.entries(control).filter(([kind]) => !kind.startsWith('_')) : [];
  const listed: unknown[] = Array.isArray(control) ? control : ['hvac', 'preset'];
  const kinds = mapped.length > 0 ? mapped : listed.map((kind) => [String(kind), true] as const);
  return kinds.map(([kind, given]) => {
    if (given === false) return undefined;
    const options = v.parse(recordField, given) ?? {};
    if (options.entity || OTHER_MODES.includes(kind)) throw new LeftToServer();
    const choice = lookUp(MODES, kind);
    return choice && modeRow(subject, choice, options);
  });
}

const plainKey = (value: unknown): string => String(value).toLowerCase().replace(/\s+/g, '_');

/** Once a config names presets, it has only those. Other kinds keep the modes that it does not name. */
function modeRow(subject: Subject, choice: Choice, options: RawConfig): ControlModel | undefined {
  const isOff = subject.entity.state === 'off';
  if (isOff && (options.hide_when_off ?? options._hide_when_off)) return undefined;
  const named = new Map(
    Object.entries(options).flatMap(([key, each]) =>
      /^(_|hide_.*when_off$)/.test(key) ? [] : [[plainKey(key), each]],
    ),
  );
  const own = (value: unknown): RawConfig => v.parse(recordField, named.get(plainKey(value))) ?? {};
  const keepsOthers = choice !== climate.CLIMATE_PRESET || named.size === 0;
  const kept = textListAttribute(subject.entity, String(choice.list)).filter(
    (value) =>
      (named.get(plainKey(value)) ?? keepsOthers) &&
      own(value).include !== false &&
      !(isOff && (own(value).hide_when_off || (value === 'off' && options.hide_off_when_off))),
  );
  const order = Array.isArray(options._order) ? options._order.map(plainKey) : [...named.keys()];
  const placeOf = (value: string): number => [...order, plainKey(value)].indexOf(plainKey(value));
  const only = kept.sort((one, other) => placeOf(one) - placeOf(other));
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

export const recordOf = (value: unknown): RawConfig => v.parse(recordField, value) ?? {};
export const recordsOf = (value: unknown): RawConfig[] => v.parse(listField(v.anyRecord), value) ?? [];
