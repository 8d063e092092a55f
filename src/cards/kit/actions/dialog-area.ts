import type { Control } from '@/entities/actions';
import type { Size, TapNode } from '@/scene/nodes';
import { tapArea, whole } from '@/scene/shapes';
import type { Subject } from '../controls/subject';

/** Opens a card's entity on the server. */
export function dialogControl({ env, entity, name }: Subject, state: string): Control {
  const label = env.locale.t('entity.spoken', { name, state });
  return { label, tap: { kind: 'open', entityId: entity.entityId } };
}

/** Lies under a card's controls. */
export function dialogArea(subject: Subject, state: string, size: Size): TapNode {
  const { label, tap } = dialogControl(subject, state);
  return tapArea(whole(size), label, tap, subject.env.theme.cardRadius);
}
