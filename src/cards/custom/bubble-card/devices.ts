import { flagField, numberField, recordField, textField } from '@/cards/core/fields';
import { bounded, volumeSlider } from '@/cards/custom/shared/entity-slider';
import { playerCommands } from '@/cards/custom/shared/player-commands';
import { amountStepper } from '@/cards/kit/controls/amounts';
import { commandButton, commandButtons, type Commands } from '@/cards/kit/controls/commands';
import { humidityTarget, temperatureTargets } from '@/cards/kit/controls/domains/climate';
import { motorCommands, plainMotorIcons, tiltCommands } from '@/cards/kit/controls/domains/cover';
import type { Button } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { mediaDescription, mediaTitle } from '@/cards/kit/entities/now-playing';
import type { FlowItem } from '@/cards/kit/layout/flow';
import { isActive } from '@/entities/active';
import { stateColor } from '@/entities/color';
import { hasNoValue } from '@/entities/domains';
import { domainOf, textAttribute } from '@/home-assistant/entity';
import type { Color } from '@/scene/nodes';
import { bubbleAction } from './action';
import { accentColor, washed } from './colors';
import { defineBubble } from './define-bubble';
import { optionText } from './details';
import { buttonItem, controlItem } from './items';
import { SELECT_CHOICES, selectOf } from './selects';

export const mediaPlayerBubble = defineBubble(
  {
    hide: recordField,
    min_volume: numberField,
    max_volume: numberField,
    min_value: numberField,
    max_value: numberField,
    step: numberField,
  },
  ({ context: { theme, locale }, subject }, { hide = {}, ...scale }) => {
    if (!subject) return {};
    const { entity } = subject;
    const isOn = entity.state !== 'off' && !hasNoValue(entity.state);
    const hasTrack = ['playing', 'paused', 'on', 'unknown'].includes(entity.state);
    const commands = playerCommands(entity);
    const button = (option: string, command: string, fill?: Color): FlowItem[] =>
      hide[option]
        ? []
        : (commandButtons(subject, commands, [command])?.buttons ?? []).map((each) =>
            buttonItem(subject, each, fill),
          );
    const volume = isOn && !hide.volume_button && volumeSlider(subject, scale);
    const title = mediaTitle(entity);
    const app = textAttribute(entity, 'app_name');
    const described = mediaDescription(locale, {
      ...entity,
      attributes: { ...entity.attributes, app_name: null },
    });
    const artist = described || textAttribute(entity, 'media_artist');
    const showsMedia =
      isOn && entity.state !== 'idle' && (title ? title !== entity.attributes.source : artist);
    const skips = [
      ...button('previous_button', 'media_previous_track'),
      ...button('next_button', 'media_next_track'),
    ];
    const playback = [
      ...(!hasTrack ? [] : locale.rightToLeft ? skips.reverse() : skips),
      ...button('play_pause_button', 'media_play_pause', washed(theme, accentColor(theme))),
    ];
    return {
      ...(showsMedia && { name: title, details: artist || app }),
      own: [...button('power_button', 'power'), ...(isOn || hasTrack ? playback : [])],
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
    // Only the tilt buttons appear for a service of the config's, on a cover that lacks their own.
    if (!command || !(command.supported || (service && command.service.endsWith('_tilt')))) return [];
    const isUsual = !domain || !service || chosen === `cover.${command.service}`;
    const own = commandButton(subject, {
      ...command,
      icon: icon || command.icon,
    });
    const button: Button =
      isUsual || !own.tap
        ? own
        : { ...own, tap: { kind: 'call', domain, service, data: { entity_id: subject.entity.entityId } } };
    return [buttonItem(subject, button, subject.env.theme.card)];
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
  ({ context, subject }, options) => {
    if (!subject) return {};
    const { entity } = subject;
    const iconOf = (option?: string): string | undefined => optionText(context, option, entity.entityId);
    const { current_position: position = entity.state === 'closed' ? 0 : 100 } = entity.attributes;
    const tilt = {
      open: { service: options.open_tilt_service },
      close: { service: options.close_tilt_service },
    };
    return {
      iconName: iconOf(position === 0 || hasNoValue(entity.state) ? options.icon_close : options.icon_open),
      own: coverButtons(subject, motorCommands(entity, plainMotorIcons(entity)), {
        open: { icon: iconOf(options.icon_up), service: options.open_service },
        stop: { service: options.stop_service },
        close: { icon: iconOf(options.icon_down), service: options.close_service },
      }),
      extras: options.tilt_buttons === 'hidden' ? [] : coverButtons(subject, tiltCommands(entity), tilt),
    };
  },
  { choices: { tilt_buttons: 'top bottom left right hidden' } },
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
      humidity: options.hide_temperature,
      target_temp_low: options.hide_target_temp_low,
      target_temp_high: options.hide_target_temp_high,
    };
    const humidity = domainOf(entity.entityId) === 'humidifier' && humidityTarget(subject);
    const own = (humidity ? [humidity] : temperatureTargets(subject))
      .filter((target) => !hidden[target.field] && entity.attributes[target.field] != null)
      .map((target) => {
        const min_value = Math.max(target.min, options.min_temp ?? -Infinity);
        const max_value = Math.min(target.max, options.max_temp ?? Infinity);
        const amount = bounded(target, { min_value, max_value, step: options.step });
        return controlItem(subject, { kind: 'steppers', steppers: [amountStepper(subject, amount)] });
      });
    const isWorking = !['off', 'idle', undefined].includes(
      textAttribute(entity, humidity ? 'action' : 'hvac_action'),
    );
    const color = isActive(entity) && (isWorking || options.state_color) && stateColor(context, entity);
    return { own, ...(color && { ground: washed(context.theme, color) }) };
  },
);

export const selectBubble = defineBubble(
  { select_attribute: textField },
  ({ context, subject, spoken }, options) => {
    const select = subject && selectOf(subject, options.select_attribute);
    // A tap on the card opens its list, whatever `button_action` says.
    const body = bubbleAction(context, undefined, 'more-info', spoken);
    return { body, own: select ? [controlItem(subject, select)] : [] };
  },
  { choices: SELECT_CHOICES },
);
