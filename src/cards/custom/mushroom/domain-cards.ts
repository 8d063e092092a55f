import { flagField, listField, textField } from '@/cards/core/fields';
import { amountControl, amountSteppers, amountValue } from '@/cards/kit/controls/amounts';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { commandButtons } from '@/cards/kit/controls/commands';
import { alarmCommands } from '@/cards/kit/controls/domains/alarm';
import { humidityTarget, HVAC_MODE, temperatureTargets } from '@/cards/kit/controls/domains/climate';
import {
  motorCommands,
  plainMotorIcons,
  positionAmount,
  tiltAmount,
} from '@/cards/kit/controls/domains/cover';
import { FAN_DIRECTION, fanOscillation, fanSpeed } from '@/cards/kit/controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '@/cards/kit/controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '@/cards/kit/controls/domains/light';
import { lockCommands } from '@/cards/kit/controls/domains/lock';
import { vacuumCommands } from '@/cards/kit/controls/domains/robots';
import { updateButtons } from '@/cards/kit/controls/domains/update';
import type { ButtonsModel, SelectModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { iconBadge } from '@/entities/icon-badge';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { isColored } from './active';
import { mushroomColor } from './colors';
import { defineEntityCard } from './entity-card';
import { roundedText } from './info';
import { alarmColor, bulbColor, hvacColor, lockColor, personColor } from './state-colors';

const names = listField(v.string());
const coloring = { icon_color: textField };
const collapsing = { collapsible_controls: flagField };

const levelWhileOn = (subject: Subject, attribute: string): string | undefined =>
  subject.entity.state === 'on' ? roundedText(subject, attribute) : undefined;

/** One button that shows the present option of two, and chooses the other while the fan runs. */
function flipButton(
  { env, entity }: Subject,
  select: SelectModel | undefined,
  lightsUp: boolean,
): ButtonsModel | undefined {
  const [first, second] = select?.options ?? [];
  if (!first || !second) return undefined;
  const [shown, { label, tap }] = second.selected ? [second, first] : [first, second];
  const action = isColored(entity)
    ? { label, tap }
    : { label: env.locale.t('control.notNow', { action: label }) };
  return {
    kind: 'buttons',
    buttons: [{ ...action, icon: shown.icon, selected: lightsUp && second.selected }],
  };
}

export const mushroomEntityCard = defineEntityCard(coloring, (_, { icon_color }) => ({
  color: icon_color || 'blue',
}));

export const lightCard = defineEntityCard(
  {
    ...coloring,
    ...collapsing,
    use_light_color: flagField,
    show_brightness_control: flagField,
    show_color_temp_control: flagField,
    show_color_control: flagField,
  },
  (subject, options) => ({
    color: bulbColor(subject.entity, options),
    toggles: true,
    state: levelWhileOn(subject, 'brightness'),
    controls: [
      options.show_brightness_control && brightnessSlider(subject),
      options.show_color_temp_control && colorTemperatureSlider(subject),
      options.show_color_control && colorSlider(subject, 'hue'),
    ],
  }),
);

export const fanCard = defineEntityCard(
  {
    ...coloring,
    ...collapsing,
    show_percentage_control: flagField,
    show_oscillate_control: flagField,
    show_direction_control: flagField,
  },
  (subject, options) => ({
    color: options.icon_color || 'green',
    toggles: true,
    state: levelWhileOn(subject, 'percentage'),
    controls: [
      options.show_percentage_control && fanSpeed(subject),
      options.show_oscillate_control && flipButton(subject, fanOscillation(subject), true),
      options.show_direction_control && flipButton(subject, choiceSelect(subject, FAN_DIRECTION), false),
    ],
  }),
);

export const coverCard = defineEntityCard(
  {
    ...coloring,
    show_buttons_control: flagField,
    show_position_control: flagField,
    show_tilt_position_control: flagField,
  },
  (subject, options) => ({
    color: options.icon_color || 'blue',
    toggles: true,
    state: [
      stateText(subject.env, subject.entity),
      subject.entity.attributes.current_position && roundedText(subject, 'current_position'),
    ]
      .filter(Boolean)
      .join(' · '),
    controls: [
      options.show_buttons_control &&
        commandButtons(subject, motorCommands(subject.entity, plainMotorIcons(subject.entity))),
      options.show_position_control && amountControl(subject, positionAmount(subject.entity)),
      options.show_tilt_position_control && amountControl(subject, tiltAmount(subject.entity)),
    ],
  }),
);

export const climateCard = defineEntityCard(
  { ...collapsing, show_temperature_control: flagField, hvac_modes: names },
  (subject, { show_temperature_control: showsTemperature, hvac_modes: modes = [] }) => ({
    color: hvacColor(subject.entity),
    keepsColor: true,
    toggles: true,
    state: stateContent(subject.env, subject.entity, ['state', 'current_temperature', 'current_humidity']),
    badge: iconBadge(subject.env, subject.entity),
    controls: [
      showsTemperature &&
        amountSteppers(
          subject,
          temperatureTargets(subject).filter((target) => amountValue(subject, target) !== undefined),
        ),
      modes.length > 0 && choiceSelect(subject, HVAC_MODE, { only: modes }),
    ],
  }),
);

export const humidifierCard = defineEntityCard(
  { ...coloring, ...collapsing, show_target_humidity_control: flagField },
  (subject, options) => ({
    color: options.icon_color || 'purple',
    toggles: true,
    state: stateContent(subject.env, subject.entity),
    badge: iconBadge(subject.env, subject.entity),
    controls: [options.show_target_humidity_control && amountControl(subject, humidityTarget(subject))],
  }),
);

/** A locked door cannot be unlatched in one step. In any other state the buttons are dim. */
const LOCK_COMMANDS = { locked: ['unlock'], unlocked: ['lock', 'open'] };

export const lockCard = defineEntityCard({}, (subject) => {
  const commands = lockCommands(subject);
  if (commands.open) commands.open = { ...commands.open, icon: 'door-open', text: undefined };
  const possible = lookUp(LOCK_COMMANDS, subject.entity.state);
  for (const command of Object.values(commands)) command.enabled = !!possible;
  return {
    color: lockColor(subject.entity),
    keepsColor: true,
    controls: [commandButtons(subject, commands, possible)],
  };
});

/** No server still has the services behind `on_off`, so it adds no button. */
const VACUUM_ORDER = ['on_off', 'start_pause', 'stop', 'clean_spot', 'locate', 'return_home'];

export const mushroomVacuumCard = defineEntityCard(
  { ...coloring, commands: names },
  (subject, { icon_color, commands: wanted = [] }) => {
    const commands = vacuumCommands(subject.entity);
    if (subject.entity.state === 'returning')
      for (const [key, command] of Object.entries(commands))
        command.enabled = !['stop', 'locate'].includes(key);
    return {
      color: icon_color || 'teal',
      controls: [
        commandButtons(
          subject,
          commands,
          VACUUM_ORDER.filter((each) => wanted.includes(each)),
        ),
      ],
    };
  },
  { commands: VACUUM_ORDER.join(' ') },
);

export const alarmCard = defineEntityCard(
  { states: names },
  (subject, { states = [] }) => {
    const { entity } = subject;
    const wanted = entity.state === 'disarmed' ? states : ['disarmed'];
    const row = states.length > 0 ? commandButtons(subject, alarmCommands(subject), wanted) : undefined;
    return {
      color: alarmColor(entity),
      keepsColor: true,
      controls: [
        row && wanted.length > 1
          ? { ...row, buttons: row.buttons.map((button) => ({ ...button, text: undefined })) }
          : row,
      ],
    };
  },
  { states: 'armed_home armed_away armed_night armed_vacation armed_custom_bypass disarmed' },
);

export const personCard = defineEntityCard({}, ({ env, entity }) => ({
  color: undefined,
  badge: {
    icon: iconBadge(env, entity)?.icon ?? 'help',
    color: mushroomColor(env.theme, personColor(entity)) ?? env.theme.primary,
  },
}));

export const updateCard = defineEntityCard(
  { ...collapsing, show_buttons_control: flagField },
  (subject, options) => {
    const { state, attributes } = subject.entity;
    return {
      color: attributes.in_progress ? 'blue' : state === 'on' ? 'orange' : 'green',
      keepsColor: true,
      controls: [options.show_buttons_control && updateButtons(subject)],
    };
  },
);

export const numberCard = defineEntityCard(
  { ...coloring, display_mode: textField },
  (subject, options) => ({
    color: options.icon_color || 'blue',
    controls: [amountControl(subject, numberAmount(subject), options.display_mode)],
  }),
  { display_mode: 'slider buttons' },
);

export const selectCard = defineEntityCard(coloring, (subject, { icon_color }) => ({
  color: icon_color || 'blue',
  controls: [choiceSelect(subject, SELECT_OPTION)],
}));
