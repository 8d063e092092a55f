import { isRecord } from '@/cards/core/fields';
import { spokenAction, type ActionSubject } from '@/cards/kit/actions/spoken-action';
import type { Control } from '@/entities/actions';
import type { Environment } from '@/entities/environment';
import { isEntityId } from '@/home-assistant/entity';

/**
 * The tap of a card, a sub-button or a `button_action`. Each may name an entity of its own, for which
 * the word `entity` stands in a target.
 */
export function bubbleAction(
  env: Environment,
  { entity, tap_action: action }: { entity?: unknown; tap_action?: unknown } = {},
  usual: 'toggle' | 'more-info' | 'none',
  shown: ActionSubject,
): Control | undefined {
  const subject = isEntityId(entity) && entity !== shown.entityId ? { entityId: entity, name: '' } : shown;
  const aimed =
    isRecord(action) && isRecord(action.target) && action.target.entity_id === 'entity'
      ? { ...action, target: { ...action.target, entity_id: subject.entityId ?? 'entity' } }
      : action;
  return spokenAction(env, aimed, usual, subject);
}
