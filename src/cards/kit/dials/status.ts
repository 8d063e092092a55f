import { attributeText } from '@/entities/attribute-text';
import { iconBadge } from '@/entities/icon-badge';
import { stateText } from '@/entities/state-text';
import { textAttribute } from '@/home-assistant/entity';
import type { Subject } from '../controls/subject';
import type { TargetDial } from './target-dial';

/** What the device says that it is doing, or else its state. */
export function statusOf({ env, entity }: Subject, attribute: string): TargetDial['status'] {
  const action = textAttribute(entity, attribute);
  if (!action || action === 'off' || ['off', 'unavailable'].includes(entity.state))
    return { text: stateText(env, entity) };
  return {
    text: attributeText(env, entity, attribute),
    color: action === 'idle' ? undefined : iconBadge(env, entity)?.color,
  };
}
