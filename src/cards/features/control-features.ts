import type { RawConfig } from '@/cards/core/card';
import { flagField, listField, numberField, recordField, textField } from '@/cards/core/fields';
import { amountControl, amountSteppers } from '@/cards/kit/controls/amounts';
import { choiceSelect, type Choice } from '@/cards/kit/controls/choices';
import { commandButtons } from '@/cards/kit/controls/commands';
import { alarmModes } from '@/cards/kit/controls/domains/alarm';
import * as climate from '@/cards/kit/controls/domains/climate';
import * as cover from '@/cards/kit/controls/domains/cover';
import * as fan from '@/cards/kit/controls/domains/fan';
import * as helpers from '@/cards/kit/controls/domains/helpers';
import * as light from '@/cards/kit/controls/domains/light';
import { lockCommands } from '@/cards/kit/controls/domains/lock';
import * as media from '@/cards/kit/controls/domains/media-player';
import * as robots from '@/cards/kit/controls/domains/robots';
import { toggleOrButtons, toggleSegments } from '@/cards/kit/controls/domains/toggle';
import { updateButtons } from '@/cards/kit/controls/domains/update';
import type { ControlModel } from '@/cards/kit/controls/model';
import { serverButton, type Subject } from '@/cards/kit/controls/subject';
import * as v from '@/libraries/valibot';

export interface ControlFeature {
  domains: string[];
  /** Undefined where the entity does not support it. */
  control(subject: Subject, config: RawConfig): ControlModel | undefined;
}

const textList = listField(v.union([v.string(), v.mapped(v.number(), String)]));
const textOf = (value: unknown): string | undefined => v.parse(textField, value);

/** An empty list leaves the choice to the feature, as a missing one does. */
function listOf(value: unknown): string[] | undefined {
  const list = v.parse(textList, value);
  return list?.length ? list : undefined;
}

const feature = (domains: string, control: ControlFeature['control']): ControlFeature => ({
  domains: domains.split(' '),
  control,
});

/** `listOption` is the config's key for the values to show. */
const choosing = (domains: string, choice: Choice, listOption: string = ''): ControlFeature =>
  feature(domains, (subject, config) =>
    choiceSelect(subject, choice, { only: listOf(config[listOption]), style: textOf(config.style) }),
  );

const volume = (style: media.VolumeOptions['style']): ControlFeature =>
  feature('media_player', (subject, { step, show_mute_button }) =>
    media.volumeControl(subject, {
      style,
      step: v.parse(numberField, step),
      showMute: v.parse(flagField, show_mute_button),
    }),
  );

const favoritePosition = (domain: string): ControlFeature =>
  feature(domain, (subject) => cover.favoritePositions(subject, cover.positionAmount(subject.entity)));

/** The features that are controls of the card's entity, by type. */
export const controlFeatures: Record<string, ControlFeature> = {
  'alarm-modes': feature('alarm_control_panel', (subject, { modes }) => alarmModes(subject, listOf(modes))),
  button: feature('button input_button scene script', (subject, { action_name, data }) =>
    helpers.pressButton(subject, textOf(action_name), v.parse(recordField, data)),
  ),
  'climate-fan-modes': choosing('climate', climate.CLIMATE_FAN_MODE, 'fan_modes'),
  'climate-hvac-modes': choosing('climate', climate.HVAC_MODE, 'hvac_modes'),
  'climate-preset-modes': choosing('climate', climate.CLIMATE_PRESET, 'preset_modes'),
  'climate-swing-horizontal-modes': choosing(
    'climate',
    climate.CLIMATE_HORIZONTAL_SWING,
    'swing_horizontal_modes',
  ),
  'climate-swing-modes': choosing('climate', climate.CLIMATE_SWING, 'swing_modes'),
  'counter-actions': feature('counter', (subject, { actions }) =>
    commandButtons(subject, helpers.counterCommands(subject.entity), listOf(actions)),
  ),
  'cover-open-close': feature('cover', (subject) =>
    commandButtons(subject, cover.motorCommands(subject.entity)),
  ),
  'cover-position': feature('cover', cover.positionSlider),
  'cover-position-favorite': favoritePosition('cover'),
  'cover-tilt': feature('cover', (subject) => commandButtons(subject, cover.tiltCommands(subject.entity))),
  'cover-tilt-favorite': feature('cover', (subject) =>
    cover.favoritePositions(subject, cover.tiltAmount(subject.entity)),
  ),
  'cover-tilt-position': feature('cover', (subject) =>
    amountControl(subject, cover.tiltAmount(subject.entity)),
  ),
  'date-set': feature('date datetime input_datetime', (subject) =>
    subject.entity.attributes.has_date === false
      ? undefined
      : { kind: 'buttons', buttons: [serverButton(subject, subject.env.locale.t('control.setDate'))] },
  ),
  'fan-direction': choosing('fan', fan.FAN_DIRECTION),
  'fan-oscillate': feature('fan', fan.fanOscillation),
  'fan-preset-modes': choosing('fan', fan.FAN_PRESET, 'preset_modes'),
  'fan-speed': feature('fan', (subject, { style }) => fan.fanSpeed(subject, textOf(style))),
  'humidifier-modes': choosing('humidifier', climate.HUMIDIFIER_MODE, 'modes'),
  'humidifier-toggle': feature('humidifier', (subject) =>
    toggleSegments(subject, ['power', 'water-percent']),
  ),
  'lawn-mower-commands': feature('lawn_mower', (subject, { commands }) =>
    commandButtons(
      subject,
      robots.mowerCommands(subject.entity),
      listOf(commands) ?? robots.USUAL_ROBOT_COMMANDS,
    ),
  ),
  'light-brightness': feature('light', light.brightnessSlider),
  'light-color': feature('light', (subject, { controls }) => {
    const axis = String(controls ?? 'hue');
    return axis === 'hue' || axis === 'saturation'
      ? light.colorSlider(subject, axis)
      : light.colorSliders(subject);
  }),
  'light-color-favorites': feature('light', light.favoriteColors),
  'light-color-temp': feature('light', light.colorTemperatureSlider),
  'light-effect': choosing('light', light.LIGHT_EFFECT, 'effects'),
  'lock-commands': feature('lock', (subject) =>
    commandButtons(subject, lockCommands(subject), ['lock', 'unlock']),
  ),
  'lock-open-door': feature('lock', (subject) => commandButtons(subject, lockCommands(subject), ['open'])),
  'media-player-playback': feature('media_player', (subject, { controls }) =>
    commandButtons(
      subject,
      media.mediaCommands(subject.entity),
      listOf(controls) ?? media.usualMediaCommands(subject.entity),
    ),
  ),
  'media-player-sound-mode': choosing('media_player', media.MEDIA_SOUND_MODE, 'sound_modes'),
  'media-player-source': choosing('media_player', media.MEDIA_SOURCE, 'sources'),
  'media-player-volume-buttons': volume('buttons'),
  'media-player-volume-slider': volume('slider'),
  'numeric-input': feature('number input_number', (subject, { style }) =>
    amountControl(subject, helpers.numberAmount(subject), textOf(style)),
  ),
  'select-options': choosing('select input_select', helpers.SELECT_OPTION, 'options'),
  'target-humidity': feature('humidifier climate', (subject, { style }) =>
    amountControl(subject, climate.humidityTarget(subject), textOf(style)),
  ),
  'target-temperature': feature('climate water_heater', (subject) =>
    amountSteppers(subject, climate.temperatureTargets(subject)),
  ),
  'timer-actions': feature('timer', (subject, { actions }) =>
    commandButtons(
      subject,
      helpers.timerCommands(subject.entity),
      listOf(actions) ?? helpers.USUAL_TIMER_COMMANDS,
    ),
  ),
  'timer-presets': feature('timer', helpers.timerPresets),
  toggle: feature('switch input_boolean light fan siren automation', toggleOrButtons),
  'update-actions': feature('update', (subject, { backup }) => updateButtons(subject, textOf(backup))),
  'vacuum-commands': feature('vacuum', (subject, { commands }) =>
    commandButtons(
      subject,
      robots.vacuumCommands(subject.entity),
      listOf(commands) ?? robots.USUAL_ROBOT_COMMANDS,
    ),
  ),
  'vacuum-fan-speed': choosing('vacuum', robots.VACUUM_FAN_SPEED, 'fan_speeds'),
  'valve-open-close': feature('valve', cover.valveOpenClose),
  'valve-position': feature('valve', cover.positionSlider),
  'valve-position-favorite': favoritePosition('valve'),
  'water-heater-operation-modes': choosing('water_heater', climate.WATER_HEATER_MODE, 'operation_modes'),
};
