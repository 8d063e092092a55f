import PluralRules from 'intl-pluralrules/plural-rules';

/** Hermes has none. A file of its own lets Metro put the rules off until a sentence needs them. */
export function providePluralRules(): void {
  if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules });
}
