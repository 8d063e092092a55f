import { numberAttribute, type EntityState } from '@/home-assistant/entity';
import type { CallTap, Expectation, StepTap } from '@/scene/tap';

const MOST_DECIMALS = 6;

/** Where a stepper's value lies in its entity, and what it is to become. */
export interface Setting extends Pick<StepTap, 'attribute' | 'field'> {
  value: number;
}

export function isSameNumber(one: number | undefined, other: number): boolean {
  return one !== undefined && Math.abs(one - other) < 10 ** -MOST_DECIMALS / 2;
}

/** Undefined at the limit, and beyond it, where clamping would move the value against the press. */
export function stepped(from: number, { by, min, max }: StepTap): number | undefined {
  const next = Math.min(max, Math.max(min, Number((from + by).toFixed(MOST_DECIMALS))));
  return (next - from) * by > 0 && !isSameNumber(next, from) ? next : undefined;
}

export function valueIn(entity: EntityState, attribute: string | undefined): number | undefined {
  const value = attribute === undefined ? parseFloat(entity.state) : numberAttribute(entity, attribute);
  return Number.isFinite(value) ? value : undefined;
}

export function expectationOf(entityId: string, settings: Setting[]): Expectation {
  const inAttributes = settings.flatMap(({ attribute, value }) => (attribute ? [[attribute, value]] : []));
  const state = settings.find(({ attribute }) => !attribute)?.value.toString();
  return { entityId, state, attributes: Object.fromEntries(inAttributes) };
}

export function callOf(tap: StepTap, settings: Setting[], entity: EntityState | undefined): CallTap {
  const { entityId, domain, service, alongside = [] } = tap;
  const data = Object.fromEntries([
    ...alongside.map((name) => [name, entity?.attributes[name]]),
    ...settings.map(({ field, value }) => [field, value]),
  ]);
  const expect = [expectationOf(entityId, settings)];
  return { kind: 'call', domain, service, data, target: { entity_id: entityId }, expect };
}
