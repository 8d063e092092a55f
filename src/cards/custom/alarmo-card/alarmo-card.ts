import { alarmPanelCard } from '@/cards/built-in/alarm-panel/alarm-panel';
import type { CardContext, RawConfig } from '@/cards/core/card';
import { adapt, type Options, type Upstream } from '@/cards/core/declared-options';
import { numberField, recordField } from '@/cards/core/fields';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

const ALARM_MODES = ['armed_away', 'armed_home', 'armed_night', 'armed_vacation', 'armed_custom_bypass'];

const ALARM_STATE: Options = {
  followed: 'hide button_order',
  style: 'color button_icon',
  unsupported: 'button_label state_label',
};

const ALARMO: Upstream = {
  project: 'nielsfaber/alarmo-card',
  release: '1.6.9',
  options: {
    followed: 'entity name',
    nested: {
      states: {
        nested: {
          ...Object.fromEntries(
            [...ALARM_MODES, 'arming', 'pending', 'triggered'].map((state) => [state, ALARM_STATE]),
          ),
          // The built-in panel offers it whenever the alarm is armed.
          disarmed: { ...ALARM_STATE, choices: { hide: 'false never disarmed' } },
        },
      },
    },
    style: `keep_keypad_visible use_code_dialog hide_keypad button_scale button_scale_actions
      button_scale_keypad show_ready_indicator show_messages show_bypassed_sensors`,
  },
};

/** While disarmed it offers every mode that the alarm has and `states` does not hide. It names no sensors. */
export const alarmoCard = adapt(ALARMO, ({ entity, name, states }, context: CardContext) => {
  const modes = ALARM_MODES.map((mode): RawConfig => ({
    ...v.parse(recordField, v.parse(recordField, states)?.[mode]),
    mode,
  }));
  const offered = modes.filter(({ hide }) => !hide || hide === 'never' || hide === 'armed');
  const ordered = sortBy(offered, [({ button_order }) => v.parse(numberField, button_order) ?? Infinity]);
  return alarmPanelCard(
    { entity, name: name || undefined, states: ordered.map(({ mode }) => mode) },
    context,
  );
});
