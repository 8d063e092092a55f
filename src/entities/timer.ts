import { textAttribute, type EntityState } from '@/home-assistant/entity';
import { clockDuration, secondsIn } from './duration';
import { stateText } from './state-text';
import type { Surroundings } from './surroundings';
import { parseTime } from './time-text';

export function timerText(s: Surroundings, timer: EntityState): string {
  const finish = timer.state === 'active' ? parseTime(timer.attributes.finishes_at) : undefined;
  const seconds =
    finish === undefined ? secondsIn(textAttribute(timer, 'remaining') ?? '') : (finish - s.now) / 1000;
  const state = stateText(s, timer);
  if (timer.state === 'idle' || seconds <= 0) return state;
  const remaining = clockDuration(seconds);
  return timer.state === 'paused' ? s.locale.t('entity.pausedTimer', { remaining, state }) : remaining;
}
