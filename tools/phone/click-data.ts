import { clamp, sortBy } from '@/libraries/es-toolkit';

/**
 * A tap area's data as a task gets it back. React Native's `Arguments.toBundle` makes each whole number in
 * a list a 32-bit integer, and a `Bundle` does not keep the order of its keys.
 */
export function throughBundle(value: unknown): unknown {
  if (Array.isArray(value))
    return value.map((item) =>
      Number.isInteger(item) ? clamp(item, -(2 ** 31), 2 ** 31 - 1) : throughBundle(item),
    );
  if (typeof value !== 'object' || value === null) return value;
  const entries = sortBy(Object.entries(value), [([key]) => key]);
  return Object.fromEntries(entries.map(([key, item]) => [key, throughBundle(item)]));
}
