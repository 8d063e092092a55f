import type { Environment } from '@/entities/environment';
import { money, numberText, quantity } from '@/entities/quantity';
import { formatNumber } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { max } from '@/libraries/d3-array';
import type { Meter } from '@/snapshot/resources/energy';
import { serverConfig } from '@/snapshot/resources/server';

/** In place of an amount of which nothing is known. */
export const UNKNOWN = '—';

const PREFIXES = ['', 'k', 'M', 'G', 'T'];

/** How many times a thousand goes into the amount, as far as there are prefixes. */
function thousands(amount: number): number {
  return Math.min(PREFIXES.length - 1, Math.max(0, Math.floor(Math.log10(Math.abs(amount)) / 3)));
}

export function roundedText(
  locale: Locale,
  amount: number,
  unit: string,
  maximumFractionDigits: number,
): string {
  return quantity(locale, formatNumber(locale, amount, { maximumFractionDigits }), unit).text;
}

export function amountText(locale: Locale, amount: number, unit: string, precision?: number): string {
  // Adding zero turns the negative zero of an idle export meter into a plain one.
  return quantity(locale, numberText(locale, amount + 0, precision), unit).text;
}

/** Of all meters, only those of gas are shown with their entity's display precision. */
export function precisionOf({ home }: Environment, meters: Meter[]): number | undefined {
  return max(meters, ({ id, type }) => (type === 'gas' ? home.display(id)?.displayPrecision : undefined));
}

/** About three digits. Energy takes the prefix that suits `largest`, so that a card has one unit. */
export function shortText(locale: Locale, amount: number, unit: string, largest: number = amount): string {
  const step = thousands(largest * 1000);
  const [shown, shownUnit] =
    unit === 'kWh' ? [amount * 1000 ** (1 - step), `${PREFIXES[step]}Wh`] : [amount, unit];
  return roundedText(locale, shown, shownUnit, Math.abs(shown) < 10 ? 2 : Math.abs(shown) < 100 ? 1 : 0);
}

export function powerText(locale: Locale, watts: number, digits: number = 3): string {
  const step = thousands(watts);
  return roundedText(locale, watts / 1000 ** step, `${PREFIXES[step]}W`, step === 0 ? 0 : digits);
}

export function costText({ home, locale }: Environment, cost: number): string {
  const currency = home.read(serverConfig)?.currency ?? '';
  return money(locale, cost + 0, currency)?.text ?? amountText(locale, cost, currency);
}
