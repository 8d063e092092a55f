import { flagField, listField, optional, rawField, textField } from '@/cards/core/fields';
import type { Subject } from '@/cards/kit/controls/subject';
import { secondsIn } from '@/entities/duration';
import { parseTime } from '@/entities/time-text';
import { domainOf } from '@/home-assistant/entity';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

const sourceField = optional(
  v.object({
    fixed: rawField,
    entity: textField,
    attribute: textField,
    state: rawField,
    script: textField,
    units: textField,
  }),
);

export const countdownSchema = v.object({
  active_state: listField(v.string()),
  pause_state: listField(v.string()),
  waiting_state: listField(v.string()),
  state: optional(v.object({ fixed: textField })),
  state_attribute: textField,
  guess_mode: flagField,
  duration: sourceField,
  remain_time: sourceField,
  start_time: sourceField,
  end_time: sourceField,
});

type Config = v.InferOutput<typeof countdownSchema>;
type TimeOption = 'duration' | 'remain_time' | 'start_time' | 'end_time';

export type Mode = 'active' | 'pause' | 'waiting' | 'idle';

/** Lengths are in seconds. Each time is absent where the entity does not tell it. */
export interface Countdown {
  mode: Mode;
  remaining?: number;
  duration?: number;
  start?: number;
}

const ACTIVE_STATES = ['active', 'on', 'manual', 'program', 'once_program'];
const UNIT_SECONDS = { seconds: 1, minutes: 60, hours: 3600 };

/** An entity is active only while it runs and tells when it will end. */
export function countdownOf(subject: Subject, config: Config): Countdown {
  const { env, entity } = subject;
  const moment = (option: TimeOption): number | undefined => parseTime(valueOf(subject, config, option));
  const length = (option: TimeOption): number | undefined =>
    secondsOf(valueOf(subject, config, option), config[option]?.units);
  const [duration, reported, givenStart] = [length('duration'), length('remain_time'), moment('start_time')];
  const finish = domainOf(entity.entityId) === 'timer' ? parseTime(entity.attributes.finishes_at) : undefined;
  const givenEnd = finish ?? moment('end_time');
  const start = givenStart ?? Date.parse(entity.lastChanged);
  const end = givenEnd ?? (duration === undefined ? undefined : start + 1000 * duration);
  // A reported time is as old as its entity's last update, so a known end comes first.
  const isEndKnown = givenEnd !== undefined || (givenStart !== undefined && duration !== undefined);
  const remaining = (isEndKnown ? undefined : reported) ?? (end === undefined ? 0 : (end - env.now) / 1000);

  const state = config.state_attribute ? lookUp(entity.attributes, config.state_attribute) : entity.state;
  const isGuessed = config.guess_mode && (givenEnd ?? givenStart) !== undefined && start <= env.now;
  const isIn = (states: string[], ...fixedAs: string[]): boolean =>
    config.state?.fixed ? fixedAs.includes(config.state.fixed) : states.includes(String(state));
  if (isIn(config.pause_state ?? ['paused'], 'pause', 'paused'))
    return { mode: 'pause', remaining: secondsOf(entity.attributes.remaining, undefined) ?? reported };
  if (isIn(config.waiting_state ?? ['waiting'], 'waiting')) return { mode: 'waiting', start: givenStart };
  const isActive = isGuessed || isIn(config.active_state ?? ACTIVE_STATES, 'active');
  if (!isActive || !(remaining > 0)) return { mode: 'idle' };
  return {
    mode: 'active',
    remaining,
    duration: duration ?? (end === undefined ? undefined : (end - start) / 1000),
  };
}

/** Without a source in the config, it is the attribute of the option's name. */
function valueOf({ env, entity }: Subject, config: Config, option: TimeOption): unknown {
  const source = config[option];
  if (source?.fixed !== undefined) return source.fixed;
  // A running script names its delay as its last action.
  if (source?.script)
    return /[\d:]+$/.exec(String(env.home.state(source.script)?.attributes.last_action))?.[0];
  const owner = source?.entity ? env.home.state(source.entity) : entity;
  if (!owner || (source && !source.attribute)) return owner?.state;
  return lookUp(owner.attributes, source?.attribute ?? option);
}

function secondsOf(value: unknown, units: string | undefined): number | undefined {
  const [words, factor] = [String(value), lookUp(UNIT_SECONDS, units)];
  if (factor) return /^\d+(\.\d+)?$/.test(words) ? Number(words) * factor : undefined;
  return /^\d+:\d\d:\d\d(\.\d+)?$/.test(words) ? secondsIn(words) : undefined;
}
