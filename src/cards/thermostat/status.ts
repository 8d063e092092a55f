import { attributeText } from '@/entities/attribute-text';
import { iconBadge } from '@/entities/icon-badge';
import { stateText } from '@/entities/state-text';
import { textAttribute } from '@/home-assistant/entity';
import type { Subject } from '../controls/subject';
import type { TargetDial } from './target-dial';

/** What the device says that it is doing, or else its state. */
export function statusOf({ s, entity }: Subject, attribute: string): TargetDial['status'] {
  const action = textAttribute(entity, attribute);
  if (!action || action === 'off' || ['off', 'unavailable'].includes(entity.state))
    return { text: stateText(s, entity) };
  return {
    text: attributeText(s, entity, attribute),
    color: action === 'idle' ? undefined : iconBadge(s, entity)?.color,
  };
}
