import { readEntity } from '@/entities/read';
import { sortBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import { alarmPanelCard } from '../alarm-panel/alarm-panel';
import { membersOf } from '../auto-entities/rules';
import type { CardContext, RawConfig } from '../card';
import { wrapped } from '../conditional/conditional';
import { adapt, type Options, type Upstream } from '../declared-options';
import { entityField, numberField, recordField } from '../fields';
import { headingCard } from '../heading/heading';
import { missingEntityCard } from '../parts/notice';
import { renderedValue } from '../parts/template';
import { actionKind } from '../parts/tile-controls';
import { LeftToServer } from '../placeholder/left-to-server';

// Each of these shows what a built-in card shows, and needs only its options renamed.

const TEXT_DIVIDER: Upstream = {
  project: 'iantrich/text-divider-row',
  release: '2.0.2',
  options: { followed: 'text icon entity tap_action', style: 'align' },
};

export const textDividerCard = adapt(
  TEXT_DIVIDER,
  ({ text, icon, entity, tap_action }, context: CardContext) => {
    // A heading has no entity to switch.
    if (actionKind(tap_action) === 'toggle') throw new LeftToServer();
    const action = { entity, ...v.parse(recordField, tap_action) };
    return headingCard(
      { heading: renderedValue(context, text), heading_style: 'subtitle', icon, tap_action: action },
      context,
    );
  },
);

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

const GROUP: Upstream = {
  project: 'custom-cards/group-card',
  release: '0.0.6',
  options: { followed: 'group card row entities_vars' },
};

/** A list takes no options from `row`. With a `row`, any other card gets a card for each member too. */
export const groupCard = adapt(GROUP, ({ card, group, row, entities_vars }, context: CardContext) => {
  const groupId = v.parse(entityField, group);
  if (!readEntity(context, groupId)) return missingEntityCard(context, groupId);
  const inner = { type: 'entities', ...v.parse(recordField, card) };
  const each = (options?: unknown): RawConfig[] =>
    membersOf(groupId, context).map((entity) => ({ ...v.parse(recordField, options), entity }));
  const isList = !row || ['entities', 'glance'].includes(inner.type);
  const members = isList
    ? { entities: each() }
    : { entities: each(row), cards: each(entities_vars ?? { type: 'entity' }) };
  return wrapped(context.card({ ...inner, ...members }));
});
