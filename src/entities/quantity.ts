import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

/** A value and its unit, apart for cards that set them in different sizes. */
export interface Quantity {
  value: string;
  unit?: string;
  /** Both together, as the language writes them. */
  text: string;
}

/** The most that every engine's Intl accepts. */
const MOST_DIGITS = 20;
const SPACED_PERCENT = new Set(['cs', 'de', 'fr', 'sk']);

export function quantity(locale: Locale, value: string, unit?: string): Quantity {
  if (!unit) return { value, text: value };
  const isTight = unit === '°' || (unit === '%' && !SPACED_PERCENT.has(locale.language));
  return { value, unit, text: isTight ? value + unit : `${value} ${unit}` };
}

export function isNumeric(state: string): boolean {
  return state.trim() !== '' && Number.isFinite(Number(state));
}

function fractionDigits(count: number): Intl.NumberFormatOptions {
  const digits = Math.min(MOST_DIGITS, Math.max(0, Math.trunc(count)));
  return { minimumFractionDigits: digits, maximumFractionDigits: digits };
}

/** A number with up to two decimals, or with exactly `precision` of them. */
export function numberText(locale: Locale, value: number, precision?: number): string {
  return formatNumber(
    locale,
    value,
    precision === undefined ? { maximumFractionDigits: 2 } : fractionDigits(precision),
  );
}

/** Undefined unless the currency is a three-letter code, which Intl demands. */
export function money(
  locale: Locale,
  amount: number,
  currency: string,
  precision: number = 2,
): Quantity | undefined {
  if (!/^[a-z]{3}$/i.test(currency)) return undefined;
  const text = formatNumber(locale, amount, { style: 'currency', currency, ...fractionDigits(precision) });
  const symbol = text.replace(/\p{Nd}.*\p{Nd}|\p{Nd}|[\s\p{Cf}−-]/gu, '');
  return { value: numberText(locale, amount, precision), unit: symbol, text };
}
