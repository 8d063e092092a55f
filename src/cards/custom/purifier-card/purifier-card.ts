import { defineCard } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import {
  entityField,
  flagField,
  isRecord,
  listField,
  numberField,
  rawField,
  recordField,
  textField,
} from '@/cards/core/fields';
import { actionButton, buttonRows, controlTile } from '@/cards/custom/shared/control-tile';
import { statsOf, withReadings } from '@/cards/custom/shared/readings';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { FAN_PRESET, fanSpeed } from '@/cards/kit/controls/domains/fan';
import type { Button } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { subjectCard } from '@/cards/kit/controls/subject-card';
import * as v from '@/libraries/valibot';

const shortcut = v.looseObject({
  name: textField,
  icon: textField,
  service: textField,
  percentage: numberField,
  preset_mode: textField,
});

const schema = v.object({
  entity: entityField,
  aqi: recordField,
  stats: rawField,
  show_name: flagField,
  show_state: flagField,
  show_toolbar: flagField,
  compact_view: flagField,
  show_preset_mode: flagField,
  shortcuts: listField(shortcut),
});

const UPSTREAM: Upstream = {
  project: 'denysdovhan/purifier-card',
  release: 'a663fe8',
  options: {
    followed: 'entity show_name show_state show_preset_mode show_toolbar compact_view',
    nested: {
      aqi: { followed: 'entity_id attribute unit' },
      stats: { followed: 'entity_id attribute subtitle unit value_template' },
      shortcuts: { followed: 'name icon service service_data target preset_mode percentage' },
    },
  },
};

/** A fan with its speed, presets and shortcuts, above the air quality and other readings. */
export const purifierCard = adapt(
  UPSTREAM,
  defineCard(schema, (config, context) =>
    subjectCard(context, config, {}, (subject) => {
      const shortcuts = config.show_toolbar === false ? [] : (config.shortcuts ?? []);
      const buttons = shortcuts.map((each) => shortcutButton(subject, each));
      const tile = controlTile(context, subject, {
        hidesName: config.show_name === false,
        secondary: config.show_state === false ? '' : undefined,
        controls: [
          !config.compact_view && fanSpeed(subject),
          config.show_preset_mode !== false && choiceSelect(subject, FAN_PRESET),
          ...buttonRows(buttons, 4),
        ],
      });
      const quality = { subtitle: config.aqi?.unit ?? 'AQI', ...config.aqi, unit: '' };
      return withReadings(context, tile, statsOf(context, subject.entity, [quality, config.stats].flat()));
    }),
  ),
);

function shortcutButton(subject: Subject, each: v.InferOutput<typeof shortcut>): Button {
  const { icon, percentage, preset_mode, name = preset_mode ?? subject.name } = each;
  const face = icon ? { icon } : { text: name };
  const own = { entity_id: subject.entity.entityId };
  const isAimed = each.target ?? v.parse(recordField, each.service_data)?.entity_id;
  const calls: unknown[] = [
    each.service && { ...each, target: isAimed ? each.target : own },
    preset_mode && { service: 'fan.set_preset_mode', target: own, data: { preset_mode } },
    percentage && { service: 'fan.set_percentage', target: own, data: { percentage } },
  ];
  const [call, second] = calls.filter(isRecord);
  // A tap is one call, and a part of a shortcut would leave the fan in a state that nobody asked for.
  return actionButton(subject, second ? undefined : { ...call, action: 'perform-action' }, face, name);
}
