import type { Options, Upstream } from '@/cards/core/declared-options';

const speakers: Options = {
  followed: 'entities platform sync_volume show_group_count group_mgmt_entity',
  // These are for the list of speakers, which opens on the server.
  style: 'icon expanded supports_master',
};
const shortcut: Options = { followed: 'type id name icon data', style: 'image cover' };

export const MINI_MEDIA_PLAYER: Upstream = {
  project: 'kalkih/mini-media-player',
  release: '1.17.0',
  options: {
    followed: `entity name icon icon_image artwork tap_action tts volume_stateless volume_step min_volume
      max_volume replace_mute toggle_power`,
    nested: {
      hide: {
        followed: `name icon info state_label power source sound_mode controls prev next play_pause play_stop
          shuffle repeat volume volume_level mute progress runtime runtime_remaining group_button`,
        // A jump is counted from the position at the moment of the tap.
        choices: { jump: 'true' },
        style: 'power_state icon_state artwork_border',
      },
      idle_view: { followed: 'when_idle when_paused when_standby after' },
      shortcuts: {
        followed: 'columns attribute hide_when_off',
        nested: { buttons: shortcut, list: shortcut },
        style: 'label column_height align_text',
      },
      speaker_group: speakers,
      sonos: speakers,
    },
    style: 'group info source sound_mode background scale adaptive_color jump_amount',
  },
};
