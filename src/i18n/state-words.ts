import type { Language } from './languages';
import { translatorFor } from './translator';

/** The app's own words for a common state as the server words it in English. Any other text is kept. */
export function stateWordsIn(language: Language, english: string): string {
  if (language === 'en') return english;
  const key = english.toLowerCase().replace(/\W+/g, '-');
  return translatorFor(language)(`entity.state.${key}`, { defaultValue: english });
}
