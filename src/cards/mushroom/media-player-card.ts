import { isActive } from '@/entities/active';
import { attributeText } from '@/entities/attribute-text';
import { stateText } from '@/entities/state-text';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { playerCommands, playPause } from '../adapters/player-commands';
import { commandButtons } from '../controls/commands';
import { volumeControl } from '../controls/domains/media-player';
import { isAssumed } from '../controls/subject';
import { flagField, listField } from '../fields';
import { mediaDescription, mediaTitle } from '../media-control/now-playing';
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

function chosen(table: Record<string, string[]>, wanted: string[]): string[] {
  return Object.entries(table).flatMap(([name, commands]) => (wanted.includes(name) ? commands : []));
}

export const mediaPlayerCard = defineEntityCard(
  {
    use_media_info: flagField,
    show_volume_level: flagField,
    media_controls: listField(v.string()),
    volume_controls: listField(v.string()),
  },
  (subject, options) => {
    const { s, entity } = subject;
    const { media_controls: playback = [], volume_controls: volume = [] } = options;
    const isOn = isActive(entity);
    const showsMedia = isOn && options.use_media_info;
    const showsLevel = options.show_volume_level && numberAttribute(entity, 'volume_level') !== undefined;
    const commands = playerCommands(entity);
    const hasTrack = ['playing', 'paused'].includes(entity.state) || isAssumed(entity);
    const possible = playback.filter(
      (name) => name === 'on_off' || (isOn && (hasTrack || name === 'play_pause_stop')),
    );
    const slider = isOn && volume.includes('volume_set') && volumeControl(subject, { showMute: false });
    // The slider turns into the same two buttons where it is cramped.
    const volumeButtons = chosen(
      VOLUME,
      slider ? volume.filter((name) => name !== 'volume_buttons') : volume,
    );
    return {
      color: 'indigo',
      title: showsMedia ? mediaTitle(entity) : undefined,
      state: [
        (showsMedia && mediaDescription(s.locale, entity)) || stateText(s, entity),
        ...(showsLevel ? [attributeText(s, entity, 'volume_level')] : []),
      ].join(' · '),
      controls: [
        commandButtons(subject, commands, chosen(playbackOf(entity), possible)),
        slider,
        isOn && commandButtons(subject, commands, volumeButtons),
      ],
    };
  },
);
