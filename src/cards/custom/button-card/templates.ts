import type { CardContext, RawConfig } from '@/cards/core/card';
import { isRecord, recordField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { LONGEST_LIST, merged } from '@/cards/custom/shared/merged';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';

/** Far more than any real chain of templates, and the end of one that names itself. */
const MOST_TEMPLATES = 100;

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
