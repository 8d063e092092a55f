import { attributeText } from '@/entities/attribute-text';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import * as v from '@/libraries/valibot';
import { defineCard, type Card, type CardContext, type CardKind, type RawConfig } from '../card';
import { choiceSelect } from '../controls/choices';
import { commandButton } from '../controls/commands';
import { VACUUM_FAN_SPEED, vacuumCommands } from '../controls/domains/robots';
import type { Button } from '../controls/model';
import type { Subject } from '../controls/subject';
import { subjectCard } from '../controls/subject-card';
import { entityField, flagField, isRecord, listField, rawField, recordField, textField } from '../fields';
import { pictureEntityCard } from '../picture/picture-entity';
import { actionButton, buttonRows, controlTile } from './control-tile';
import { joined } from './joined';
import { readingsPart, statsOf } from './readings';

const schema = v.object({
  entity: entityField,
  name: rawField,
  map: textField,
  battery_entity: textField,
  compact_view: flagField,
  show_toolbar: flagField,
  stats: recordField,
  actions: recordField,
  shortcuts: listField(v.looseObject({ name: textField, icon: textField, service: v.string() })),
});

export const vacuumCard: CardKind = defineCard(schema, (config, context) =>
  subjectCard(context, config, {}, (subject) => {
    const { entity } = subject;
    const battery = config.battery_entity ? readEntity(context, config.battery_entity) : undefined;
    const charge = battery
      ? stateText(context, battery)
      : entity.attributes.battery_level != null && attributeText(context, entity, 'battery_level');
    const shortcuts = (config.shortcuts ?? []).map(({ name, icon, ...call }) =>
      actionButton(
        subject,
        { ...call, action: 'perform-action' },
        icon ? { icon } : { text: name },
        name ?? call.service,
      ),
    );
    const toolbar = [...buttonRows(commandsOf(subject, config.actions), 4), ...buttonRows(shortcuts, 4)];
    const tile = controlTile(context, subject, {
      secondary: [stateText(context, entity), charge].filter(Boolean).join(' · '),
      controls: [...(config.show_toolbar === false ? [] : toolbar), choiceSelect(subject, VACUUM_FAN_SPEED)],
    });
    const stats = statsOf(context, entity, config.stats?.[entity.state] ?? config.stats?.default);
    const map = config.compact_view ? [] : mapPart(context, config.map);
    return joined(context, [tile, ...readingsPart(context, stats), ...map]);
  }),
);

/** Picking rooms and zones takes the card on the server, which a tap on the map opens. */
export const vacuumMapCard: CardKind = (config, context) =>
  vacuumCard(
    { entity: config.entity, name: config.title, map: v.parse(recordField, config.map_source)?.camera },
    context,
  );

/** A config's `actions` replace the calls of the buttons, by the name of the service. False hides one. */
function commandsOf(subject: Subject, actions: RawConfig = {}): Button[] {
  const commands = vacuumCommands(subject.entity);
  return ['start_pause', 'stop', 'locate', 'return_home'].flatMap((key) => {
    const command = commands[key];
    if (!command || command.supported === false) return [];
    const button = commandButton(subject, command);
    const resumes = command.service === 'start' && subject.entity.state === 'paused';
    const own = actions[resumes ? 'resume' : command.service];
    if (own === false) return [];
    if (!isRecord(own) || !button.tap) return button;
    return {
      ...actionButton(subject, { ...own, action: 'perform-action' }, button, subject.name),
      label: button.label,
    };
  });
}

function mapPart(context: CardContext, entity: string | undefined): Card[] {
  if (!entity || !/^(camera|image)\./.test(entity)) return [];
  const bare = { show_name: false, show_state: false, tap_action: { action: 'fire-dom-event' } };
  const map = pictureEntityCard({ entity, aspect_ratio: '3:2', fit_mode: 'contain', ...bare }, context);
  return map ? [map] : [];
}
