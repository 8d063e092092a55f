import { attributeText } from '@/entities/attribute-text';
import { deviceClassOf } from '@/entities/domains';
import { stateContent } from '@/entities/state-content';
import { stateText } from '@/entities/state-text';
import type { Surroundings } from '@/entities/surroundings';
import { capitalised } from '@/entities/words';
import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import type { Subject } from '../controls/subject';

export const INFO_CHOICES = 'name state last-changed last-updated none';

/** What `primary_info`, `secondary_info` or `content_info` asks for. */
export function infoText(
  s: Surroundings,
  entity: EntityState,
  info: string,
  texts: { name: string; state: string },
): string | undefined {
  if (info === 'name' || info === 'state') return texts[info];
  return info === 'none' ? undefined : capitalised(stateContent(s, entity, info));
}

/** Fewer states are told as "5 minutes ago" than on a tile. */
export function usualState(s: Surroundings, entity: EntityState): string {
  const isMoment =
    deviceClassOf(entity) === 'timestamp' || /^((input_)?button|scene)\./.test(entity.entityId);
  return isMoment ? stateContent(s, entity, 'state') : stateText(s, entity);
}

/** An attribute as a whole number, if the entity has it. */
export function roundedText({ s, entity }: Subject, attribute: string): string | undefined {
  const value = numberAttribute(entity, attribute);
  return value === undefined ? undefined : attributeText(s, entity, attribute, Math.round(value));
}
