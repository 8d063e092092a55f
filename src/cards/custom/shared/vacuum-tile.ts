import { pictureEntityCard } from '@/cards/built-in/picture-entity/picture-entity';
import type { Card, CardContext, RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { choiceSelect } from '@/cards/kit/controls/choices';
import { commandButton } from '@/cards/kit/controls/commands';
import { VACUUM_FAN_SPEED, vacuumCommands } from '@/cards/kit/controls/domains/robots';
import type { Button, ControlModel } from '@/cards/kit/controls/model';
import type { Subject } from '@/cards/kit/controls/subject';
import { attributeText } from '@/entities/attribute-text';
import { readEntity } from '@/entities/read';
import { stateText } from '@/entities/state-text';
import { actionButton, buttonRows, controlTile } from './control-tile';
import { joined } from './joined';
import { withReadings, type Reading } from './readings';

interface VacuumTile {
  controls: (ControlModel | undefined)[];
  readings: Reading[];
  battery?: string;
  /** A camera or an image. A tap on it opens the server, where rooms and zones are picked. */
  map?: string;
  hidesName?: boolean;
  hidesState?: boolean;
}

/** A tile with the vacuum's state and charge, above its readings and its map. */
export function vacuumTile(context: CardContext, subject: Subject, parts: VacuumTile): Card {
  const { entity } = subject;
  const { controls, hidesName, map } = parts;
  const battery = parts.battery ? readEntity(context, parts.battery) : undefined;
  const charge = battery
    ? stateText(context, battery)
    : entity.attributes.battery_level != null && attributeText(context, entity, 'battery_level');
  const secondary = [!parts.hidesState && stateText(context, entity), charge].filter(Boolean).join(' · ');
  const card = withReadings(
    context,
    controlTile(context, subject, { secondary, hidesName, controls }),
    parts.readings,
  );
  const bare = { show_name: false, show_state: false, tap_action: { action: 'fire-dom-event' } };
  const picture =
    /^(camera|image)\./.test(map ?? '') &&
    pictureEntityCard({ entity: map, aspect_ratio: '3:2', fit_mode: 'contain', ...bare }, context);
  return picture ? joined(context, [card, picture]) : card;
}

export const fanSpeeds = (subject: Subject): ControlModel | undefined =>
  choiceSelect(subject, VACUUM_FAN_SPEED);

/** `actions` replace the calls of the usual buttons, by the name of the service. False hides one. */
export function commandRows(subject: Subject, actions: RawConfig = {}): ControlModel[] {
  const commands = vacuumCommands(subject.entity);
  const buttons = ['start_pause', 'stop', 'locate', 'return_home'].flatMap((key): Button[] => {
    const command = commands[key];
    if (!command || command.supported === false) return [];
    const button = commandButton(subject, command);
    const resumes = command.service === 'start' && subject.entity.state === 'paused';
    const own = actions[resumes ? 'resume' : command.service];
    if (own === false) return [];
    if (!isRecord(own) || !button.tap) return [button];
    return [
      {
        ...actionButton(subject, { ...own, action: 'perform-action' }, button, subject.name),
        label: button.label,
      },
    ];
  });
  return buttonRows(buttons, 4);
}

export function shortcutRows(
  subject: Subject,
  shortcuts: { name?: string; icon?: string; service: string }[],
): ControlModel[] {
  const buttons = shortcuts.map(({ name, icon, ...call }) =>
    actionButton(
      subject,
      { ...call, action: 'perform-action' },
      icon ? { icon } : { text: name },
      name ?? call.service,
    ),
  );
  return buttonRows(buttons, 4);
}
