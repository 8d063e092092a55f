import type { Size, TapNode } from '@/scene/nodes';
import { tapArea, whole } from '@/scene/shapes';
import type { Subject } from '../controls/subject';

/** Lies under a card's controls, and opens its entity on the server. */
export function dialogArea({ env, entity, name }: Subject, state: string, size: Size): TapNode {
  const label = env.locale.t('entity.spoken', { name, state });
  return tapArea(whole(size), label, { kind: 'open', entityId: entity.entityId }, env.theme.cardRadius);
}
