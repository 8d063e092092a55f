import { lookUp } from '@/look-up';
import type { Verb } from '@/entities/toggle';
import type { english } from '@/i18n/locales/en';
import type { Button, ButtonsModel } from './model';
import { callOn, type Outcome, type Subject } from './subject';

export type Phrase = `action.${Verb}` | `control.do.${keyof typeof english.control.do}`;

/** One thing that an entity can be told to do. */
export interface Command {
  icon?: string;
  text?: string;
  phrase: Phrase;
  service: string;
  data?: Record<string, unknown>;
  /** An unsupported command is not drawn, and a disabled one is drawn dim. Both hold unless false. */
  supported?: boolean;
  enabled?: boolean;
  selected?: boolean;
  becomes?: Outcome;
}

/** By the names that a config uses for them. */
export type Commands = Record<string, Command>;

const MAIN: Phrase[] = ['control.do.play', 'control.do.pause', 'control.do.start', 'control.do.dock'];

export function commandButton({ env, entity, name }: Subject, command: Command): Button {
  const { icon, text, selected, service, data, becomes } = command;
  const label = env.locale.t(command.phrase, { name });
  const isMain = MAIN.includes(command.phrase);
  return command.enabled === false
    ? { icon, text, selected, isMain, label: env.locale.t('control.notNow', { action: label }) }
    : { icon, text, selected, isMain, label, tap: callOn(entity, service, data, becomes) };
}

/** Previous lies left of Next in every language, so a row that will be mirrored lists them the other way. */
function withTracksSwapped(commands: Command[]): Command[] {
  const previous = commands.find(({ phrase }) => phrase === 'control.do.previous');
  const next = commands.find(({ phrase }) => phrase === 'control.do.next');
  if (!previous || !next) return commands;
  return commands.map((command) => (command === previous ? next : command === next ? previous : command));
}

/** The wanted commands that the entity supports, in the order asked for. */
export function commandButtons(
  subject: Subject,
  commands: Commands,
  wanted: string[] = Object.keys(commands),
): ButtonsModel | undefined {
  const offered = wanted.flatMap((key) => {
    const command = lookUp(commands, key);
    return command && command.supported !== false ? [command] : [];
  });
  const ordered = subject.env.locale.rightToLeft ? withTracksSwapped(offered) : offered;
  const buttons = ordered.map((command) => commandButton(subject, command));
  return buttons.length > 0 ? { kind: 'buttons', buttons } : undefined;
}
