import { defineCard } from '@/cards/core/card';
import { adapt, wordsOf, type Options, type Upstream } from '@/cards/core/declared-options';
import { entityField, flagField, listField, recordField, textField } from '@/cards/core/fields';
import { statsOf } from '@/cards/custom/shared/readings';
import { commandRows, fanSpeeds, shortcutRows, vacuumTile } from '@/cards/custom/shared/vacuum-tile';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import * as v from '@/libraries/valibot';

const CALL: Options = { followed: 'service service_data target' };
const ACTIONS = wordsOf('start pause resume stop locate return_to_base');

const UPSTREAM: Upstream = {
  project: 'denysdovhan/vacuum-card',
  release: 'b851579',
  options: {
    followed: 'entity battery_entity map compact_view show_name show_status show_toolbar stats',
    nested: {
      actions: { nested: Object.fromEntries(ACTIONS.map((action) => [action, CALL])) },
      shortcuts: { followed: `name icon ${CALL.followed}` },
    },
    style: 'image map_refresh',
  },
};

const schema = v.object({
  entity: entityField,
  map: textField,
  battery_entity: textField,
  compact_view: flagField,
  show_name: flagField,
  show_status: flagField,
  show_toolbar: flagField,
  stats: recordField,
  actions: recordField,
  shortcuts: listField(v.looseObject({ name: textField, icon: textField, service: v.string() })),
});

/** The card has its shortcuts only while the vacuum is at rest. */
const UNDER_WAY = wordsOf('on auto spot edge single_room cleaning paused returning');

export const vacuumCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) =>
    subjectCard(context, config, {}, (subject) => {
      const { entity } = subject;
      const shortcuts = UNDER_WAY.includes(entity.state) ? [] : (config.shortcuts ?? []);
      const toolbar = [...commandRows(subject, config.actions), ...shortcutRows(subject, shortcuts)];
      return vacuumTile(context, subject, {
        controls: [...(config.show_toolbar === false ? [] : toolbar), fanSpeeds(subject)],
        readings: statsOf(context, entity, config.stats?.[entity.state] ?? config.stats?.default),
        battery: config.battery_entity,
        map: config.compact_view ? undefined : config.map,
        hidesName: config.show_name === false,
        hidesState: config.show_status === false,
      });
    }),
  ),
);
