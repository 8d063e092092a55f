import { supports } from '@/home-assistant/entity';
import type { Commands } from '../commands';
import { isAssumed, type Subject } from '../subject';

const MOVING = ['locking', 'unlocking', 'opening'];

export function lockCommands({ env, entity }: Subject): Commands {
  const canReach = (state: string): boolean =>
    isAssumed(entity) || ![state, ...MOVING].includes(entity.state);
  return {
    lock: {
      icon: 'lock',
      phrase: 'action.lock',
      service: 'lock',
      enabled: canReach('locked'),
      becomes: { state: 'locking' },
    },
    unlock: {
      icon: 'lock-open-variant',
      phrase: 'action.unlock',
      service: 'unlock',
      enabled: canReach('unlocked'),
      becomes: { state: 'unlocking' },
    },
    open: {
      text: env.locale.t('control.openDoor'),
      phrase: 'control.do.unlatch',
      service: 'open',
      supported: supports(entity, 1),
      enabled: canReach('open'),
    },
  };
}
