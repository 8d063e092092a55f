import type { Options, Upstream } from '@/cards/core/declared-options';

const STYLE = `bar_width bar_height bar_foreground bar_background bar_direction bar_radius bar_icon text_width
  text_min_width compressed sync_issues hold_action double_tap_action card_mod`;
const ICONS = 'icon active_icon pause_icon waiting_icon idle_icon image state_color';

const source: Options = {
  followed: 'fixed entity attribute state script',
  choices: { units: 'duration hours minutes seconds' },
};

const row: Options = {
  followed: `${ICONS} entity name tap_action state state_attribute active_state pause_state waiting_state guess_mode
    translations invert full_row`,
  choices: {
    format: 'hms hm d h m s',
    resolution: 'seconds minutes automatic',
    layout: 'normal hide_name full_row',
  },
  nested: {
    duration: source,
    remain_time: source,
    start_time: source,
    end_time: source,
    modifications: {
      style: `${STYLE} ${ICONS} mushroom remaining elapsed`,
      unsupported: 'format resolution layout full_row invert',
    },
    mushroom: {
      choices: { primary_info: 'name', secondary_info: 'state' },
      style: 'color icon_color icon_background icon_type layout fill_container',
    },
  },
  style: STYLE,
  unsupported: 'debug extend_paper_buttons_row',
};

export const rowUpstream: Upstream = { project: 'rianadon/timer-bar-card', release: '1.32.0', options: row };

export const cardUpstream: Upstream = {
  ...rowUpstream,
  options: {
    ...row,
    followed: `${row.followed} filter show_empty header_entity header_secondary`,
    nested: { ...row.nested, entities: row },
  },
};
