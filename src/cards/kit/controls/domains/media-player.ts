import { isActive } from '@/entities/active';
import { hasNoValue } from '@/entities/domains';
import { supports, type EntityState } from '@/home-assistant/entity';
import { amountSlider, amountSteppers, type Amount } from '../amounts';
import type { Choice } from '../choices';
import { commandButton, type Command, type Commands } from '../commands';
import type { ControlModel } from '../model';
import { isAssumed, type Subject } from '../subject';

export const MEDIA_SOURCE: Choice = {
  attribute: 'source',
  list: 'source_list',
  service: 'select_source',
  field: 'source',
  feature: 2048,
};
export const MEDIA_SOUND_MODE: Choice = {
  attribute: 'sound_mode',
  list: 'sound_mode_list',
  service: 'select_sound_mode',
  field: 'sound_mode',
  feature: 65_536,
};

type Action = Pick<Command, 'service' | 'data' | 'becomes'>;

const sets = (service: string, attributes: Record<string, unknown>): Action => ({
  service,
  data: attributes,
  becomes: { attributes },
});

function muteCommand(player: EntityState): Command {
  const isMuted = player.attributes.is_volume_muted === true;
  return {
    icon: isMuted ? 'volume-off' : 'volume-high',
    phrase: isMuted ? 'control.do.unmute' : 'control.do.mute',
    supported: supports(player, 8),
    ...sets('volume_mute', { is_volume_muted: !isMuted }),
  };
}

function shuffleCommand(player: EntityState): Command {
  const shuffles = player.attributes.shuffle === true;
  return {
    icon: shuffles ? 'shuffle' : 'shuffle-disabled',
    phrase: shuffles ? 'control.do.unshuffle' : 'control.do.shuffle',
    supported: supports(player, 32_768),
    ...sets('shuffle_set', { shuffle: !shuffles }),
  };
}

function repeatCommand(player: EntityState): Command {
  const next = (icon: string, phrase: Command['phrase'], repeat: string): Command => ({
    icon,
    phrase,
    supported: supports(player, 262_144),
    ...sets('repeat_set', { repeat }),
  });
  if (player.attributes.repeat === 'one') return next('repeat-once', 'control.do.repeatAll', 'all');
  if (player.attributes.repeat === 'all') return next('repeat', 'control.do.repeatOff', 'off');
  return next('repeat-off', 'control.do.repeatOne', 'one');
}

export function mediaCommands(player: EntityState): Commands {
  const assumed = isAssumed(player);
  const isOn = isActive(player);
  const play: Command = {
    icon: 'play',
    phrase: 'control.do.play',
    service: 'media_play',
    supported: supports(player, 16_384),
    becomes: { state: 'playing' },
  };
  const pause: Command = {
    icon: 'pause',
    phrase: 'control.do.pause',
    service: 'media_pause',
    supported: supports(player, 1),
    becomes: { state: 'paused' },
  };
  const stop: Command = {
    icon: 'stop',
    phrase: 'control.do.stop',
    service: 'media_stop',
    supported: supports(player, 4096),
  };
  const on: Command = {
    icon: assumed ? 'power-on' : 'power-standby',
    phrase: 'action.turnOn',
    service: 'turn_on',
    supported: supports(player, 128) && (assumed || !isOn),
  };
  const off: Command = {
    icon: assumed ? 'power-off' : 'power-standby',
    phrase: 'action.turnOff',
    service: 'turn_off',
    supported: supports(player, 256) && (assumed || isOn),
    becomes: { state: 'off' },
  };
  const stepsVolume = supports(player, 1024 | 4);
  return {
    turn_on: on,
    turn_off: off,
    power: isOn ? off : on,
    media_play: play,
    media_pause: pause,
    media_stop: stop,
    media_play_pause: player.state !== 'playing' ? play : pause.supported ? pause : stop,
    media_previous_track: {
      icon: 'skip-previous',
      phrase: 'control.do.previous',
      service: 'media_previous_track',
      supported: supports(player, 16),
    },
    media_next_track: {
      icon: 'skip-next',
      phrase: 'control.do.next',
      service: 'media_next_track',
      supported: supports(player, 32),
    },
    volume_down: {
      icon: 'volume-minus',
      phrase: 'control.do.quieter',
      service: 'volume_down',
      supported: stepsVolume,
    },
    volume_up: {
      icon: 'volume-plus',
      phrase: 'control.do.louder',
      service: 'volume_up',
      supported: stepsVolume,
    },
    volume_mute: muteCommand(player),
    shuffle: shuffleCommand(player),
    repeat: repeatCommand(player),
  };
}

/** The commands that suit what the player is doing. */
export function usualMediaCommands(player: EntityState): string[] {
  if (hasNoValue(player.state)) return [];
  if (isAssumed(player)) {
    return ['turn_on', 'turn_off', 'media_previous_track', 'media_play', 'media_pause', 'media_next_track'];
  }
  if (!isActive(player)) return ['turn_on'];
  return ['playing', 'paused'].includes(player.state)
    ? ['turn_off', 'media_previous_track', 'media_play_pause', 'media_next_track']
    : ['turn_off', 'media_play_pause'];
}

/** `step` is in percent. */
export function volumeAmount(player: EntityState, step: number = 5): Amount | undefined {
  if (!supports(player, 4)) return undefined;
  return {
    attribute: 'volume_level',
    service: 'volume_set',
    field: 'volume_level',
    min: 0,
    max: 1,
    step: (step > 0 ? step : 5) / 100,
  };
}

export interface VolumeOptions {
  style?: 'slider' | 'buttons';
  step?: number;
  showMute?: boolean;
}

export function volumeControl(
  subject: Subject,
  { style, step, showMute = true }: VolumeOptions = {},
): ControlModel | undefined {
  const amount = volumeAmount(subject.entity, step);
  if (!amount) return undefined;
  const steppers = amountSteppers(subject, [amount]);
  const main = style === 'buttons' ? steppers : { ...amountSlider(subject, amount), whenCramped: steppers };
  const mute = muteCommand(subject.entity);
  return main && showMute && mute.supported
    ? { kind: 'row', main, trailing: commandButton(subject, mute) }
    : main;
}
