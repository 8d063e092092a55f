import { isActive } from '@/entities/active';
import { lookUp } from '@/look-up';
import { switchAction } from '@/entities/toggle';
import { domainOf } from '@/home-assistant/entity';
import { commandButton, type Command } from '../commands';
import type { ButtonsModel, SelectModel, SwitchModel } from '../model';
import { isAssumed, type Subject } from '../subject';

const ICONS: Record<string, [off: string, on: string]> = {
  fan: ['fan-off', 'fan'],
  light: ['lightbulb-off', 'lightbulb-on'],
  siren: ['volume-off', 'volume-high'],
  valve: ['valve-closed', 'valve-open'],
};

const iconsOf = ({ entity }: Subject): [off: string, on: string] =>
  lookUp(ICONS, domainOf(entity.entityId)) ?? ['power-off', 'power'];

function offAndOn({ entity }: Subject, [offIcon, onIcon]: [string, string]): Command[] {
  const to = (state: string): Pick<Command, 'service' | 'becomes' | 'selected'> => ({
    service: `turn_${state}`,
    becomes: { state },
    selected: entity.state === state,
  });
  return [
    { icon: offIcon, phrase: 'action.turnOff', ...to('off') },
    { icon: onIcon, phrase: 'action.turnOn', ...to('on') },
  ];
}

export function toggleSwitch(subject: Subject): SwitchModel {
  const { env, entity, name } = subject;
  const on = isActive(entity);
  const { phrase, tap } = switchAction(entity, on ? 'off' : 'on');
  const control = entity.state !== 'unavailable' && { tap, label: env.locale.t(phrase, { name }) };
  return { kind: 'switch', on, icon: iconsOf(subject)[on ? 1 : 0], label: name, ...control };
}

/** A switch, or a button for each way where the state is not known for sure. */
export function toggleOrButtons(subject: Subject): SwitchModel | ButtonsModel {
  if (!isAssumed(subject.entity) && subject.entity.state !== 'unknown') return toggleSwitch(subject);
  const buttons = offAndOn(subject, iconsOf(subject)).map((command) => commandButton(subject, command));
  return { kind: 'buttons', buttons };
}

export function toggleSegments(subject: Subject, icons: [off: string, on: string]): SelectModel {
  const options = offAndOn(subject, icons).map((command) => commandButton(subject, command));
  return { kind: 'segments', title: subject.name, options };
}
