import type { Subject } from '@/cards/kit/controls/subject';
import { attributeText } from '@/entities/attribute-text';
import { deviceClassOf } from '@/entities/domains';
import type { Environment } from '@/entities/environment';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import { capitalised } from '@/entities/words';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';

export const INFO_CHOICES = 'name state last-changed last-updated none';

/** What `primary_info`, `secondary_info` or `content_info` asks for. */
export function infoText(
  env: Environment,
  entity: EntityState,
  info: string,
  texts: { name: string; state: string },
): string | undefined {
  if (info === 'name' || info === 'state') return texts[info];
  return info === 'none' ? undefined : capitalised(stateContent(env, entity, info));
}

/** Fewer states are told as "5 minutes ago" than on a tile. */
export function usualState(env: Environment, entity: EntityState): string {
  const isMoment =
    deviceClassOf(entity) === 'timestamp' || /^((input_)?button|scene)\./.test(entity.entityId);
  return isMoment ? stateContent(env, entity, 'state') : stateText(env, entity);
}

/** An attribute as a whole number, if the entity has it. */
export function roundedText({ env, entity }: Subject, attribute: string): string | undefined {
  const value = numberAttribute(entity, attribute);
  return value === undefined ? undefined : attributeText(env, entity, attribute, Math.round(value));
}
