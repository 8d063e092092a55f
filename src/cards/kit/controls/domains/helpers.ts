import { splitDuration } from '@/entities/duration';
import { switchAction } from '@/entities/toggle';
import { domainOf, numberAttribute, type EntityState } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { stepAttribute, type Amount } from '../amounts';
import type { Choice } from '../choices';
import type { Command, Commands } from '../commands';
import { entityOption } from '../entity-options';
import type { ButtonsModel } from '../model';
import { callOn, type Subject } from '../subject';

export const SELECT_OPTION: Choice = { list: 'options', service: 'select_option', field: 'option' };

export function numberAmount(subject: Subject): Amount {
  return {
    service: 'set_value',
    field: 'value',
    min: numberAttribute(subject.entity, 'min') ?? 0,
    max: numberAttribute(subject.entity, 'max') ?? 100,
    step: stepAttribute(subject, 'step') ?? 1,
  };
}

export function counterCommands(counter: EntityState): Commands {
  const count = Number(counter.state);
  const step = numberAttribute(counter, 'step') ?? 1;
  const min = numberAttribute(counter, 'minimum') ?? -Infinity;
  const max = numberAttribute(counter, 'maximum') ?? Infinity;
  const to = (value: number): Command['becomes'] =>
    Number.isNaN(value) ? undefined : { state: String(Math.min(max, Math.max(min, value))) };
  return {
    decrement: {
      icon: 'minus',
      phrase: 'control.do.decrement',
      service: 'decrement',
      enabled: count !== min,
      becomes: to(count - step),
    },
    reset: {
      icon: 'restore',
      phrase: 'control.do.reset',
      service: 'reset',
      becomes: to(numberAttribute(counter, 'initial') ?? NaN),
    },
    increment: {
      icon: 'plus',
      phrase: 'control.do.increment',
      service: 'increment',
      enabled: count !== max,
      becomes: to(count + step),
    },
  };
}

export const USUAL_TIMER_COMMANDS = ['start', 'pause', 'cancel'];

export function timerCommands({ state }: EntityState): Commands {
  const ends = { enabled: state !== 'idle', becomes: { state: 'idle' } };
  return {
    start:
      state === 'active'
        ? { icon: 'restart', phrase: 'control.do.restart', service: 'start' }
        : { icon: 'play', phrase: 'control.do.start', service: 'start' },
    pause: { icon: 'pause', phrase: 'control.do.pause', service: 'pause', enabled: state === 'active' },
    cancel: { icon: 'stop', phrase: 'control.do.cancel', service: 'cancel', ...ends },
    finish: { icon: 'flag-checkered', phrase: 'control.do.finish', service: 'finish', ...ends },
  };
}

export function timerPresets(subject: Subject): ButtonsModel | undefined {
  const { env, entity, name } = subject;
  const buttons = entityOption(subject, 'presets', v.array(v.pipe(v.number(), v.gtValue(0))))?.map(
    (seconds) => {
      // Half a second keeps a whole remainder from being floored away.
      const [unit, size] = seconds >= 3600 ? (['h', 3600] as const) : (['min', 60] as const);
      const text = splitDuration(env.locale, (seconds + 0.5) / size, unit);
      const label = env.locale.t('control.startFor', { name, value: text });
      return { text, label, tap: callOn(entity, 'start', { duration: seconds }) };
    },
  );
  return buttons?.length ? { kind: 'buttons', buttons } : undefined;
}

/** Presses a button, or runs a scene or a script with its variables. */
export function pressButton(
  { env, entity, name }: Subject,
  text?: string,
  variables?: Record<string, unknown>,
): ButtonsModel {
  const { phrase, tap } = switchAction(entity, 'on');
  const data = variables && domainOf(entity.entityId) === 'script' ? { variables } : undefined;
  const label = env.locale.t(phrase, { name });
  return {
    kind: 'buttons',
    buttons: [{ text: text ?? env.locale.t('control.press'), label, tap: { ...tap, data } }],
  };
}
