import type { CardContext } from '@/cards/core/card';
import { numberField } from '@/cards/core/fields';
import { isEntityId, type EntityState } from '@/home-assistant/entity';
import { omitBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';

/** A context in which an entity has other attributes, for options that a built-in card lacks. */
export function withAttributes(
  context: CardContext,
  entityId: unknown,
  attributes: Record<string, unknown>,
): CardContext {
  const { home } = context;
  const given = omitBy(attributes, (value) => value === undefined);
  function state(id: string): EntityState | undefined {
    const entity = home.state(id);
    return entity && id === entityId ? { ...entity, attributes: { ...entity.attributes, ...given } } : entity;
  }
  return { ...context, home: { ...home, state } };
}

/** The state of the sensor that an option names, if it is a number. */
export function sensorNumber({ home }: CardContext, entityId: unknown): number | undefined {
  return isEntityId(entityId) ? v.parse(numberField, home.state(entityId)?.state) : undefined;
}
