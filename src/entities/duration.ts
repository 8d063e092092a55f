import type { Locale } from '@/i18n/locale';
import { lookUp } from '@/look-up';
import { numberText } from './quantity';

type ShortUnit = 'day' | 'hour' | 'minute' | 'second';

/** A sensor's unit, the next smaller one, and how many of those it holds. */
const SPLITS: Record<string, [ShortUnit, ShortUnit, number]> = {
  d: ['day', 'hour', 24],
  h: ['hour', 'minute', 60],
  min: ['minute', 'second', 60],
};

/** 1.5 h as "1h 30m". Undefined for units that are shown as plain numbers. */
export function splitDuration(locale: Locale, amount: number, unit: string): string | undefined {
  const split = lookUp(SPLITS, unit);
  if (!split || amount < 0) return undefined;
  const [large, small, ratio] = split;
  const part = (name: ShortUnit, value: number): string =>
    locale.t(`entity.short.${name}`, { value: numberText(locale, value) });
  const rest = Math.floor((amount % 1) * ratio);
  return [part(large, Math.floor(amount)), ...(rest > 0 ? [part(small, rest)] : [])].join(' ');
}

/** As a stopwatch shows it, without leading fields of zero beyond `leastFields`: "1:02:03", "2:03", "3". */
export function clockDuration(seconds: number, leastFields: number = 1): string {
  const whole = Math.max(0, Math.floor(seconds));
  const count = Math.max(leastFields, whole >= 3600 ? 3 : whole >= 60 ? 2 : 1);
  return [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60]
    .slice(-count)
    .map((field, at) => String(field).padStart(at === 0 ? 1 : 2, '0'))
    .join(':');
}

/** Reads a timer's "0:45:00". */
export function secondsIn(duration: string): number {
  return duration.split(':').reduce((total, field) => total * 60 + (Number(field) || 0), 0);
}
