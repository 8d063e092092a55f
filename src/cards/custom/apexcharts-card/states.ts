import { attributeText } from '@/entities/attribute-text';
import type { Environment } from '@/entities/environment';
import { stateText } from '@/entities/state-text';
import type { EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';
import { recordedNumber } from '@/snapshot/resources/series/history-rows';
import type { ApexSeries } from './config';
import { knownTransform, type Reader } from './transform';

type MappedState = [state: string, entry: { value?: number; label?: string }];

/** YAML reads the bare keys `on` and `off` as these. */
const BARE_KEYS: Record<string, string> = { true: 'on', false: 'off' };

/** The states that are drawn as numbers: those of the `state_map`, then on and off. */
function mappedStates({ state_map: map = {} }: ApexSeries): MappedState[] {
  const own = new Map<string, MappedState[1]>(
    Object.entries(map).map(([key, entry]) => [lookUp(BARE_KEYS, key) ?? key, entry]),
  );
  own.set('on', { ...own.get('on'), value: own.get('on')?.value ?? 1 });
  own.set('off', { ...own.get('off'), value: own.get('off')?.value ?? 0 });
  return [...own].filter(([, { value }]) => value !== undefined);
}

/** Reads a recorded state or attribute as a number. */
export function stateReader(series: ApexSeries): Reader {
  const states = new Map<unknown, MappedState[1]>(mappedStates(series));
  return (recorded) => recordedNumber(recorded) ?? states.get(recorded)?.value ?? null;
}

/** The same, by way of the series' `transform`. */
export function valueReader(series: ApexSeries): Reader {
  return knownTransform(series.transform) ?? stateReader(series);
}

/** The words for each number, if any of the values seen is a state that stands for one. */
export function stateLabels(
  env: Environment,
  series: ApexSeries,
  entity: EntityState,
  seen: unknown[],
): Map<number, string> | undefined {
  const states = mappedStates(series);
  if (!states.some(([state]) => recordedNumber(state) === null && seen.includes(state))) return undefined;
  const { attribute } = series;
  const worded = (state: string): string =>
    attribute ? attributeText(env, entity, attribute, state) : stateText(env, entity, state);
  // Of states that share a number, the first names it.
  return new Map(states.reverse().map(([state, { value = 0, label }]) => [value, label || worded(state)]));
}
