import { iconBadge } from '@/entities/icon-badge';
import { lookUp } from '@/entities/lookup';
import { stateContent } from '@/entities/state-content';
import * as v from '@/libraries/valibot';
import { amountControl, amountSteppers } from '../controls/amounts';
import { choiceSelect } from '../controls/choices';
import { commandButtons } from '../controls/commands';
import { alarmCommands } from '../controls/domains/alarm';
import { humidityTarget, HVAC_MODE, temperatureTargets } from '../controls/domains/climate';
import { motorCommands, plainMotorIcons, positionAmount, tiltAmount } from '../controls/domains/cover';
import { FAN_DIRECTION, fanOscillation, fanSpeed } from '../controls/domains/fan';
import { numberAmount, SELECT_OPTION } from '../controls/domains/helpers';
import { brightnessSlider, colorSlider, colorTemperatureSlider } from '../controls/domains/light';
import { lockCommands } from '../controls/domains/lock';
import { vacuumCommands } from '../controls/domains/robots';
import { updateButtons } from '../controls/domains/update';
import type { ButtonsModel, SelectModel } from '../controls/model';
import type { Subject } from '../controls/subject';
import { flagField, listField, textField } from '../fields';
import { mushroomColor } from './colors';
import { defineEntityCard } from './entity-card';
import { alarmColor, bulbColor, hvacColor, lockColor, personColor } from './state-colors';

const names = listField(v.string());
const usualState = ({ s, entity }: Subject): string => stateContent(s, entity);

/** One button that shows the present option of two, and chooses the other. */
function flipButton(select: SelectModel | undefined, lightsUp: boolean): ButtonsModel | undefined {
  const [first, second] = select?.options ?? [];
  if (!first || !second) return undefined;
  const [shown, { label, tap }] = second.selected ? [second, first] : [first, second];
  return {
    kind: 'buttons',
    buttons: [{ icon: shown.icon, label, tap, selected: lightsUp && second.selected }],
  };
}

export const entityCard = defineEntityCard({ icon_color: textField }, (_, { icon_color }) => ({
  color: icon_color || 'blue',
}));

export const lightCard = defineEntityCard(
  {
    icon_color: textField,
    use_light_color: flagField,
    show_brightness_control: flagField,
    show_color_temp_control: flagField,
    show_color_control: flagField,
  },
  (subject, options) => ({
    color: bulbColor(subject.entity, options),
    toggles: true,
    state: usualState(subject),
    controls: [
      options.show_brightness_control && brightnessSlider(subject),
      options.show_color_temp_control && colorTemperatureSlider(subject),
      options.show_color_control && colorSlider(subject, 'hue'),
    ],
  }),
);

export const fanCard = defineEntityCard(
  {
    show_percentage_control: flagField,
    show_oscillate_control: flagField,
    show_direction_control: flagField,
  },
  (subject, options) => ({
    color: 'green',
    toggles: true,
    state: subject.entity.state === 'on' ? usualState(subject) : undefined,
    controls: [
      options.show_percentage_control && fanSpeed(subject),
      options.show_oscillate_control && flipButton(fanOscillation(subject), true),
      options.show_direction_control && flipButton(choiceSelect(subject, FAN_DIRECTION), false),
    ],
  }),
);

export const coverCard = defineEntityCard(
  {
    show_buttons_control: flagField,
    show_position_control: flagField,
    show_tilt_position_control: flagField,
  },
  (subject, options) => ({
    color: 'blue',
    toggles: true,
    state: usualState(subject),
    controls: [
      options.show_buttons_control &&
        commandButtons(subject, motorCommands(subject.entity, plainMotorIcons(subject.entity))),
      options.show_position_control && amountControl(subject, positionAmount(subject.entity)),
      options.show_tilt_position_control && amountControl(subject, tiltAmount(subject.entity)),
    ],
  }),
);

export const climateCard = defineEntityCard(
  { show_temperature_control: flagField, hvac_modes: names },
  (subject, { show_temperature_control: showsTemperature, hvac_modes: modes = [] }) => ({
    color: hvacColor(subject.entity),
    keepsColor: true,
    toggles: true,
    state: usualState(subject),
    badge: iconBadge(subject.s, subject.entity),
    controls: [
      showsTemperature && amountSteppers(subject, temperatureTargets(subject)),
      modes.length > 0 && choiceSelect(subject, HVAC_MODE, { only: modes }),
    ],
  }),
);

export const humidifierCard = defineEntityCard(
  { show_target_humidity_control: flagField },
  (subject, options) => ({
    color: 'purple',
    toggles: true,
    state: usualState(subject),
    badge: iconBadge(subject.s, subject.entity),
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

const VACUUM_ORDER = ['start_pause', 'stop', 'locate', 'clean_spot', 'return_home'];

export const vacuumCard = defineEntityCard({ commands: names }, (subject, { commands = [] }) => ({
  color: 'teal',
  controls: [
    commandButtons(
      subject,
      vacuumCommands(subject.entity),
      VACUUM_ORDER.filter((each) => commands.includes(each)),
    ),
  ],
}));

export const alarmCard = defineEntityCard({ states: names }, (subject, { states = [] }) => {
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
});

export const personCard = defineEntityCard({}, ({ s, entity }) => ({
  color: undefined,
  badge: {
    icon: iconBadge(s, entity)?.icon ?? 'help',
    color: mushroomColor(s.theme, personColor(entity)) ?? s.theme.primary,
  },
}));

export const updateCard = defineEntityCard({ show_buttons_control: flagField }, (subject, options) => {
  const { state, attributes } = subject.entity;
  return {
    color: attributes.in_progress ? 'blue' : state === 'on' ? 'orange' : 'green',
    keepsColor: true,
    state: usualState(subject),
    controls: [options.show_buttons_control && updateButtons(subject)],
  };
});

export const numberCard = defineEntityCard(
  { icon_color: textField, display_mode: textField },
  (subject, options) => ({
    color: options.icon_color || 'blue',
    controls: [amountControl(subject, numberAmount(subject), options.display_mode)],
  }),
);

export const selectCard = defineEntityCard({ icon_color: textField }, (subject, { icon_color }) => ({
  color: icon_color || 'blue',
  controls: [choiceSelect(subject, SELECT_OPTION)],
}));
