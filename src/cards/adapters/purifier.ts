import * as v from '@/libraries/valibot';
import { defineCard, type CardKind } from '../card';
import { choiceSelect } from '../controls/choices';
import { FAN_PRESET, fanSpeed } from '../controls/domains/fan';
import type { Button } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import {
  entityField,
  flagField,
  isRecord,
  listField,
  numberField,
  rawField,
  recordField,
  textField,
} from '../fields';
import { actionButton, buttonRows, controlTile } from './control-tile';
import { joined } from './joined';
import { readingsPart, statsOf } from './readings';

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
  show_toolbar: flagField,
  show_preset_mode: flagField,
  shortcuts: listField(shortcut),
});

/** purifier-card: a fan with its speed, presets and shortcuts, above the air quality and other readings. */
export const purifierCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const shortcuts = config.show_toolbar === false ? [] : (config.shortcuts ?? []);
    const buttons = shortcuts.map((each) => shortcutButton(subject, each));
    const tile = controlTile(context, subject, {
      controls: [
        fanSpeed(subject),
        config.show_preset_mode !== false && choiceSelect(subject, FAN_PRESET),
        ...buttonRows(buttons, 4),
      ],
    });
    const quality = {
      subtitle: 'AQI',
      ...(config.aqi?.entity_id ? {} : { attribute: 'aqi' }),
      ...config.aqi,
    };
    const hasQuality = config.aqi ?? subject.entity.attributes.aqi;
    const stats = statsOf(context, subject.entity, [hasQuality ? quality : [], config.stats].flat());
    return joined(context, [tile, ...readingsPart(context, stats)]);
  }),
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
