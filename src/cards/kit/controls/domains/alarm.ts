import { stateText } from '@/entities/state-text';
import { supports } from '@/home-assistant/entity';
import { commandButtons, type Command, type Commands } from '../commands';
import type { ControlModel } from '../model';
import { serverButton, type Subject } from '../subject';

const MODES = [
  { state: 'disarmed', icon: 'shield-off', service: 'alarm_disarm', feature: undefined },
  { state: 'armed_custom_bypass', icon: 'shield', service: 'alarm_arm_custom_bypass', feature: 16 },
  { state: 'armed_vacation', icon: 'airplane', service: 'alarm_arm_vacation', feature: 32 },
  { state: 'armed_night', icon: 'moon-waning-crescent', service: 'alarm_arm_night', feature: 4 },
  { state: 'armed_away', icon: 'lock', service: 'alarm_arm_away', feature: 2 },
  { state: 'armed_home', icon: 'home', service: 'alarm_arm_home', feature: 1 },
] as const;

/** In these the only thing to do is to disarm. */
const URGENT = ['arming', 'pending', 'triggered'];

/** By the state that each leads to. */
export function alarmCommands({ env, entity }: Subject): Commands {
  return Object.fromEntries(
    MODES.map(({ state, icon, service, feature }): [string, Command] => [
      state,
      {
        icon,
        service,
        text: env.locale.t(`control.alarm.${state}`),
        phrase: `control.do.${state}`,
        supported: !feature || supports(entity, feature),
        selected: entity.state === state,
        becomes: { state: feature ? 'arming' : state },
      },
    ]),
  );
}

export function alarmModes(subject: Subject, wanted?: string[]): ControlModel | undefined {
  const { env, entity } = subject;
  const commands = alarmCommands(subject);
  if (URGENT.includes(entity.state)) return commandButtons(subject, commands, ['disarmed']);
  const options = commandButtons(subject, commands, wanted)?.buttons;
  const overflow = serverButton(subject, env.locale.t('control.choose'));
  return options && { kind: 'segments', title: stateText(env, entity), options, overflow };
}
