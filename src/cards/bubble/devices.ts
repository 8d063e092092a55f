import { isActive } from '@/entities/active';
import { stateColor } from '@/entities/color';
import { textAttribute } from '@/home-assistant/entity';
import type { Color } from '@/scene/nodes';
import { playerCommands } from '../adapters/player-commands';
import { amountStepper } from '../controls/amounts';
import { commandButton, commandButtons, type Commands } from '../controls/commands';
import { temperatureTargets } from '../controls/domains/climate';
import { motorCommands, plainMotorIcons, tiltCommands } from '../controls/domains/cover';
import type { Button } from '../controls/model';
import type { Subject } from '../controls/subject';
import { flagField, numberField, recordField, textField } from '../fields';
import { mediaDescription, mediaTitle } from '../media-control/now-playing';
import type { FlowItem } from '../parts/flow';
import { accentColor, washed } from './colors';
import { defineBubble } from './define-bubble';
import { buttonItem, controlItem } from './items';
import { selectOf } from './selects';
import { bounded, volumeSlider } from './sliders';

export const mediaPlayerBubble = defineBubble(
  { hide: recordField, min_volume: numberField, max_volume: numberField },
  ({ context: { theme, locale }, subject }, { hide = {}, min_volume, max_volume }) => {
    if (!subject) return {};
    const { entity } = subject;
    const isOn = isActive(entity);
    const commands = playerCommands(entity);
    const button = (option: string, command: string, fill?: Color): FlowItem[] =>
      hide[option]
        ? []
        : (commandButtons(subject, commands, [command])?.buttons ?? []).map((each) =>
            buttonItem(subject, each, fill),
          );
    const volume = isOn && !hide.volume_button && volumeSlider(subject, { min_volume, max_volume });
    const title = isOn && mediaTitle(entity);
    const skips = [
      ...button('previous_button', 'media_previous_track'),
      ...button('next_button', 'media_next_track'),
    ];
    const playback = [
      ...(locale.rightToLeft ? skips.reverse() : skips),
      ...button('play_pause_button', 'media_play_pause', washed(theme, accentColor(theme))),
    ];
    return {
      ...(title && { name: title, details: mediaDescription(locale, entity) }),
      own: [...button('power_button', 'power'), ...(isOn ? playback : [])],
      extras: volume ? [controlItem(subject, volume)] : [],
    };
  },
);

interface Override {
  icon?: string;
  /** As `domain.service`. */
  service?: string;
}

/** The config can give a button another icon, and another service, which is then sent the entity. */
function coverButtons(subject: Subject, commands: Commands, overrides: Record<string, Override>): FlowItem[] {
  return Object.entries(overrides).flatMap(([key, { icon, service: chosen }]) => {
    const command = commands[key];
    const [domain, service] = chosen?.split('.') ?? [];
    if (!command || (!command.supported && !service)) return [];
    const isUsual = !domain || !service || chosen === `cover.${command.service}`;
    const own = commandButton(subject, {
      ...command,
      icon: icon || command.icon,
      ...(!isUsual && { enabled: true }),
    });
    const button: Button = isUsual
      ? own
      : { ...own, tap: { kind: 'call', domain, service, data: { entity_id: subject.entity.entityId } } };
    return [buttonItem(subject, button, subject.s.theme.card)];
  });
}

export const coverBubble = defineBubble(
  {
    icon_open: textField,
    icon_close: textField,
    icon_up: textField,
    icon_down: textField,
    open_service: textField,
    stop_service: textField,
    close_service: textField,
    tilt_buttons: textField,
    open_tilt_service: textField,
    close_tilt_service: textField,
  },
  ({ subject }, options) => {
    if (!subject) return {};
    const { entity } = subject;
    const tilt = {
      open: { service: options.open_tilt_service },
      close: { service: options.close_tilt_service },
    };
    return {
      iconName: entity.state === 'closed' ? options.icon_close : options.icon_open,
      own: coverButtons(subject, motorCommands(entity, plainMotorIcons(entity)), {
        open: { icon: options.icon_up, service: options.open_service },
        stop: { service: options.stop_service },
        close: { icon: options.icon_down, service: options.close_service },
      }),
      extras: options.tilt_buttons === 'hidden' ? [] : coverButtons(subject, tiltCommands(entity), tilt),
    };
  },
);

export const climateBubble = defineBubble(
  {
    hide_temperature: flagField,
    hide_target_temp_low: flagField,
    hide_target_temp_high: flagField,
    state_color: flagField,
    step: numberField,
    min_temp: numberField,
    max_temp: numberField,
  },
  ({ context, subject }, options) => {
    if (!subject) return {};
    const { entity } = subject;
    const hidden: Record<string, boolean | undefined> = {
      temperature: options.hide_temperature,
      target_temp_low: options.hide_target_temp_low,
      target_temp_high: options.hide_target_temp_high,
    };
    const own = temperatureTargets(subject)
      .filter((target) => !hidden[target.field] && entity.attributes[target.field] != null)
      .map((target) => {
        const min_value = Math.max(target.min, options.min_temp ?? -Infinity);
        const max_value = Math.min(target.max, options.max_temp ?? Infinity);
        const amount = bounded(target, { min_value, max_value, step: options.step });
        return controlItem(subject, { kind: 'steppers', steppers: [amountStepper(subject, amount)] });
      });
    const isWorking = !['off', 'idle', undefined].includes(textAttribute(entity, 'hvac_action'));
    const color = isActive(entity) && (isWorking || options.state_color) && stateColor(context, entity);
    return { own, ...(color && { ground: washed(context.theme, color) }) };
  },
);

export const selectBubble = defineBubble({ select_attribute: textField }, ({ subject }, options) => {
  const select = subject && selectOf(subject, options.select_attribute);
  return { own: select ? [controlItem(subject, select)] : [] };
});
