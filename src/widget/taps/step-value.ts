import { neighbour } from '@/entities/neighbour';
import type { EntityState } from '@/home-assistant/entity';
import type { CallTap, Expectation, StepTap, StepValue } from '@/scene/tap';

const MOST_DECIMALS = 6;

/** Where a stepper's value lies in its entity, and what it is to become. */
export interface Setting extends Pick<StepTap, 'attribute' | 'field'> {
  value: StepValue;
}

export function isSameValue(one: StepValue | undefined, other: StepValue): boolean {
  if (typeof one !== 'number' || typeof other !== 'number') return one === other;
  return Math.abs(one - other) < 10 ** -MOST_DECIMALS / 2;
}

/** Undefined at the limit, and beyond it, where clamping would move the value against the press. */
export function stepped(from: StepValue, tap: StepTap): StepValue | undefined {
  const { by, options, attribute, min = -Infinity, max = Infinity } = tap;
  if (options || typeof from === 'string') return neighbour(from, by, options ?? []);
  // A number's steps count from its minimum, but a thermostat's minimum may be a converted one.
  const origin = attribute === undefined && Number.isFinite(min) ? min : 0;
  const snapped = origin + Math.round((from + by - origin) / Math.abs(by)) * Math.abs(by);
  const next = Math.min(max, Math.max(min, Number(snapped.toFixed(MOST_DECIMALS))));
  return (next - from) * by > 0 && !isSameValue(next, from) ? next : undefined;
}

/** Whether the entity has that value now. */
export function holds(entity: EntityState, attribute: string | undefined, value: StepValue): boolean {
  const held = attribute === undefined ? entity.state : entity.attributes[attribute];
  return typeof value === 'string' ? held === value : isSameValue(parseFloat(String(held)), value);
}

export function expectationOf({ entityId, wakes }: StepTap, settings: Setting[]): Expectation {
  const inAttributes = settings.flatMap(({ attribute, value }) => (attribute ? [[attribute, value]] : []));
  const state = settings.find(({ attribute }) => !attribute)?.value.toString();
  const isOff = settings.some(({ value }) => value === 0);
  return {
    entityId,
    state: state ?? (wakes && isOff ? 'off' : wakes),
    attributes: Object.fromEntries(inAttributes),
  };
}

export function callOf(tap: StepTap, settings: Setting[], entity: EntityState | undefined): CallTap {
  const { entityId, domain, service, alongside = [] } = tap;
  const data = Object.fromEntries([
    ...alongside.map((name) => [name, entity?.attributes[name]]),
    ...settings.map(({ field, value }) => [field, value]),
  ]);
  const expect = [expectationOf(tap, settings)];
  return { kind: 'call', domain, service, data, target: { entity_id: entityId }, expect };
}
