import type { RawConfig } from '@/cards/core/card';
import { isRecord } from '@/cards/core/fields';
import { lookUp } from '@/look-up';

export const LONGEST_LIST = 2000;

/** Mappings are merged and lists are joined, but for the parts of a name. */
export function merged(under: RawConfig, over: RawConfig, isOption: boolean = true): RawConfig {
  const changes = Object.entries(over).map(([key, value]) => {
    const earlier = key === 'name' && isOption ? undefined : lookUp(under, key);
    if (Array.isArray(earlier) && Array.isArray(value))
      return [key, earlier.concat(value).slice(-LONGEST_LIST)];
    return [key, isRecord(earlier) && isRecord(value) ? merged(earlier, value, false) : value];
  });
  return { ...under, ...Object.fromEntries(changes) };
}
