import { recordedNumber } from '@/snapshot/resources/series/history-rows';

export type Reader = (recorded: unknown) => number | null;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
const X = String.raw`(?:x|(?:parseFloat|Number)\(x\))`;
const SCALED = new RegExp(`^(-?)${X}(?:([*/])${NUMBER})?$`);
const ROUNDED = new RegExp(String.raw`^Math\.round\(${X}\)$`);
const CHOSEN = new RegExp(String.raw`^x===?(['"])([\w.-]*)\1\?${NUMBER}:${NUMBER}$`);

const ofNumbers =
  (change: (value: number) => number): Reader =>
  (recorded) => {
    const value = recordedNumber(recorded);
    return value === null ? null : recordedNumber(change(value));
  };

/**
 * A `transform` is JavaScript, which is never run. Its usual forms are recognised: a factor, rounding, and
 * two numbers for whether the state is a word. Undefined for any other.
 */
export function knownTransform(code: unknown): Reader | undefined {
  const written = /^\s*return +(.*?)[;\s]*$/.exec(String(code))?.[1] ?? '';
  // Spaces count only between two letters or digits, and within quotes.
  const expression = /\w\s+\w|['"]\s[^?]|[^=]\s['"]/.test(written) ? '' : written.replace(/\s/g, '');
  if (ROUNDED.test(expression)) return ofNumbers(Math.round);
  const [isScaled, minus, operator, factor = '1'] = SCALED.exec(expression) ?? [];
  if (isScaled)
    return ofNumbers(
      (x) => (minus ? -1 : 1) * (operator === '/' ? x / Number(factor) : x * Number(factor)) + 0,
    );
  const [isChosen, , word, ifSo, ifNot] = CHOSEN.exec(expression) ?? [];
  if (!isChosen || recordedNumber(word) !== null) return undefined;
  return (recorded) => Number(recorded === word ? ifSo : ifNot);
}
