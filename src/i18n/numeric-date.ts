import { dateParts, formatDate } from './format';
import type { Locale } from './locale';

const FIELDS = { Y: 'year', M: 'month', D: 'day' } as const;
const PATTERN_PART = /YYYY|YY|MM?|DD?|[-/. ]/g;
const ALL_DIGITS = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;

function fieldOf(token: string): 'year' | 'month' | 'day' | undefined {
  return FIELDS[token.charAt(0) as keyof typeof FIELDS];
}

/** Whether it names the year, the month and the day once each, like `DD.MM.YYYY`. */
export function isDatePattern(pattern: string): boolean {
  const tokens = pattern.match(PATTERN_PART) ?? [];
  const fields = tokens.flatMap((token) => fieldOf(token) ?? []);
  return tokens.join('') === pattern && fields.sort().join() === 'day,month,year';
}

/** A date in digits alone, which is the only kind that the profile's order applies to. */
export function numericDate(locale: Locale, time: number): string {
  const { dateOrder, datePattern } = locale;
  if (datePattern) {
    return datePattern.replace(PATTERN_PART, (token) => {
      const field = fieldOf(token);
      if (!field) return token;
      const width = token.length === 2 ? '2-digit' : 'numeric';
      const parts = dateParts(locale, time, { [field]: width });
      return parts.find(({ type }) => type === field)?.value ?? '';
    });
  }
  if (!dateOrder) return formatDate(locale, time, ALL_DIGITS);
  // The separators stay the language's, and so does a closing one, as in Korean.
  const parts = dateParts(locale, time, ALL_DIGITS);
  const valueOf = (wanted?: string): string | undefined => parts.find(({ type }) => type === wanted)?.value;
  const last = parts.at(-1);
  const ordered = [...dateOrder].map((letter) => valueOf(fieldOf(letter)));
  return ordered.join(valueOf('literal')) + (last?.type === 'literal' ? last.value : '');
}
