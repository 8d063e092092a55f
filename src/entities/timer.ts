import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { clockDuration, secondsIn } from './duration';
import type { Environment } from './environment';
import { stateText } from './state-text';
import { parseTime } from './time-text';

export function timerText(env: Environment, timer: EntityState): string {
  const finish = timer.state === 'active' ? parseTime(timer.attributes.finishes_at) : undefined;
  const seconds =
    finish === undefined ? secondsIn(textAttribute(timer, 'remaining') ?? '') : (finish - env.now) / 1000;
  const state = stateText(env, timer);
  if (timer.state === 'idle' || seconds <= 0) return state;
  const remaining = clockDuration(seconds);
  return timer.state === 'paused' ? env.locale.t('entity.pausedTimer', { remaining, state }) : remaining;
}
