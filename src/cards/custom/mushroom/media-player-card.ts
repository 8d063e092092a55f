import { flagField, listField, textField } from '@/cards/core/fields';
import { playerCommands, playPause } from '@/cards/custom/shared/player-commands';
import { commandButtons } from '@/cards/kit/controls/commands';
import { volumeControl } from '@/cards/kit/controls/domains/media-player';
import { isAssumed } from '@/cards/kit/controls/subject';
import { mediaDescription, mediaTitle } from '@/cards/kit/entities/now-playing';
import { attributeText } from '@/entities/attribute-text';
import { hasNoValue } from '@/entities/domains';
import { stateText } from '@/entities/state-text';
import { numberAttribute, supports, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { defineEntityCard } from './entity-card';

/** Mushroom's names for the commands, in the order in which it shows them. */
const playbackOf = (player: EntityState): Record<string, string[]> => ({
  on_off: ['power'],
  shuffle: ['shuffle'],
  previous: ['media_previous_track'],
  play_pause_stop: [...playPause(player), ...(isAssumed(player) ? ['media_stop'] : [])],
  next: ['media_next_track'],
  repeat: ['repeat'],
});
const VOLUME = { volume_mute: ['volume_mute'], volume_buttons: ['volume_down', 'volume_up'] };
const VOLUME_STEP = 1024;

function chosen(table: Record<string, string[]>, wanted: string[]): string[] {
  return Object.entries(table).flatMap(([name, commands]) => (wanted.includes(name) ? commands : []));
}

export const mediaPlayerCard = defineEntityCard(
  {
    icon_color: textField,
    collapsible_controls: flagField,
    use_media_info: flagField,
    show_volume_level: flagField,
    media_controls: listField(v.string()),
    volume_controls: listField(v.string()),
  },
  (subject, options) => {
    const { env, entity } = subject;
    const { media_controls: playback = [], volume_controls: volume = [] } = options;
    const isOn = entity.state !== 'off' && !hasNoValue(entity.state);
    const showsMedia = isOn && options.use_media_info;
    const showsLevel = options.show_volume_level && numberAttribute(entity, 'volume_level') !== undefined;
    const commands = playerCommands(entity);
    const hasTrack = ['playing', 'paused'].includes(entity.state) || isAssumed(entity);
    const canStart = ['idle', 'on'].includes(entity.state);
    const possible = playback.filter(
      (name) => name === 'on_off' || (isOn && hasTrack) || (canStart && name === 'play_pause_stop'),
    );
    const slider = isOn && volume.includes('volume_set') && volumeControl(subject, { showMute: false });
    // The slider turns into the same two buttons where it is cramped.
    const steps = !slider && supports(entity, VOLUME_STEP);
    const volumeButtons = chosen(
      VOLUME,
      volume.filter((name) => steps || name !== 'volume_buttons'),
    );
    return {
      color: options.icon_color || 'indigo',
      title: showsMedia ? mediaTitle(entity) : undefined,
      state: [
        (showsMedia && mediaDescription(env.locale, entity)) || stateText(env, entity),
        ...(showsLevel ? [attributeText(env, entity, 'volume_level')] : []),
      ].join(' · '),
      controls: [
        commandButtons(subject, commands, chosen(playbackOf(entity), possible)),
        slider,
        isOn && commandButtons(subject, commands, volumeButtons),
      ],
    };
  },
  {
    media_controls: 'on_off shuffle previous play_pause_stop next repeat',
    volume_controls: 'volume_mute volume_set volume_buttons',
  },
);
