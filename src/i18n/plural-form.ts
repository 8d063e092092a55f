import * as rules from '@/libraries/plurals';
import type { Language } from './languages';

/** Hermes has no `Intl.PluralRules`. A file of its own lets Metro put the rules off until they are needed. */
export function pluralForm(language: Language, count: number): string {
  return rules[language](Math.abs(count));
}
