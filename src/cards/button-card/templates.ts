import { lookUp } from '@/entities/lookup';
import * as v from '@/libraries/valibot';
import type { CardContext, RawConfig } from '../card';
import { isRecord, recordField } from '../fields';
import { LeftToServer } from '../placeholder/left-to-server';

/** Far more than any real chain of templates, and the end of one that names itself. */
const MOST_TEMPLATES = 100;
const LONGEST_LIST = 2000;

/** The config laid over the templates that it names, each of which may name others. */
export function withTemplates(config: RawConfig, { dashboard, locale }: CardContext): RawConfig {
  const shelf = v.parse(recordField, dashboard.button_card_templates);
  let used = 0;
  function expand({ template, ...own }: RawConfig): RawConfig {
    const bases = [template ?? []].flat().map((name) => {
      const base = lookUp(shelf, String(name));
      // It may come from a file that only the card in a browser loads.
      if (!isRecord(base)) throw new LeftToServer();
      if ((used += 1) > MOST_TEMPLATES) throw new Error(locale.t('custom.tooLarge'));
      return expand(base);
    });
    return [...bases, own].reduce((under, over) => ({
      ...merged(under, over),
      state: mergedStates(statesOf(under), statesOf(over)),
    }));
  }
  return expand(config);
}

export function statesOf({ state }: RawConfig): RawConfig[] {
  return Array.isArray(state) ? state.filter(isRecord) : [];
}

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

/** A state with the `id` of an earlier one amends it in its place. */
function mergedStates(under: RawConfig[], over: RawConfig[]): RawConfig[] {
  const amends = (state: RawConfig, earlier: RawConfig): boolean => !!state.id && state.id === earlier.id;
  return [
    ...under.map((earlier) =>
      over.filter((state) => amends(state, earlier)).reduce((sum, state) => merged(sum, state), earlier),
    ),
    ...over.filter((state) => !under.some((earlier) => amends(state, earlier))),
  ].slice(0, LONGEST_LIST);
}
