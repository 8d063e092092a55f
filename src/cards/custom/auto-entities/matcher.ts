import { isRecord } from '@/cards/core/fields';
import { compares } from '@/cards/custom/shared/comparison';
import { patternTest } from '@/cards/custom/shared/pattern';
import { lookUp } from '@/look-up';
import { DAY, HOUR, MINUTE } from '@/time';

export type Matcher = (value: unknown) => boolean;

export const AGO = /([mhd]) +ago *$/i;
const UNIT_MS: Record<string, number> = { m: MINUTE, h: HOUR, d: DAY };
const COMPARISON = /^(<=|>=|==|!=|<|>|=|!)(.*)$/;

/** The card's editor stores a value beside the name of the selector that it was chosen with. */
export function chosenValue(value: unknown): unknown {
  return isRecord(value) && typeof value.active_choice === 'string' ? value[value.active_choice] : value;
}

/** One value of a filter: itself, a glob, a regular expression, a comparison, an age, or `$$` and any of those for JSON. */
export function matcher(pattern: unknown, now: number): Matcher {
  if (typeof pattern !== 'string') return (value) => value === pattern;
  if (pattern.startsWith('$$')) {
    const matches = matcher(pattern.replace(/^\$+/, ''), now);
    return (value) => matches(JSON.stringify(value));
  }
  const test = patternTest(pattern);
  if (test) return (value) => typeof value === 'string' && test(value);
  const age = AGO.exec(pattern);
  if (age) {
    const matches = matcher(pattern.slice(0, age.index), now);
    const unit = lookUp(UNIT_MS, age[1]?.toLowerCase()) ?? 1;
    return (value) => matches((now - Date.parse(String(value))) / unit);
  }
  const [, operator, limit = ''] = COMPARISON.exec(pattern) ?? [];
  if (!operator) return (value) => value === pattern;
  // What is no number differs from everything, so "!on" lets all in.
  return (value) =>
    value === pattern ||
    compares(parseFloat(String(value)) - parseFloat(limit), operator === '!' ? '!=' : operator, 0);
}
