/** Python writes a whole float as "21.0", so a float has to be told from an integer. */
export class Float {
  constructor(private readonly value: number) {}
  valueOf(): number {
    return this.value;
  }
  toJSON(): number {
    return this.value;
  }
  toString(): string {
    return Number.isInteger(this.value) ? this.value.toFixed(1) : String(this.value);
  }
}

export type Keywords = Record<string, unknown>;

/** A function or filter. A filter's first argument is what it is applied to. */
export type Callable = (positional: unknown[], keywords: Keywords) => unknown;

export const isMapping = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

/** Floats, dates and durations as numbers, which can be compared. */
export const plain = (value: unknown): unknown => (value instanceof Object ? value.valueOf() : value);

export function isTruthy(value: unknown): boolean {
  if (Array.isArray(value) || isMapping(value)) return Object.keys(value).length > 0;
  return Boolean(plain(value));
}

export function listOf(value: unknown): unknown[] {
  if (value === undefined) return [];
  if (Array.isArray(value) || typeof value === 'string') return [...value];
  if (isMapping(value)) return Object.keys(value);
  throw new TypeError(`${str(value)} is not iterable`);
}

/** NaN for what Python's `float()` refuses. */
export const numberOf = (value: unknown): number =>
  value === null || Array.isArray(value) || String(value).trim() === '' ? NaN : Number(value);

export function str(value: unknown): string {
  const repr = (item: unknown): string => (typeof item === 'string' ? quoted(item) : str(item));
  if (value === undefined) return '';
  if (value === null) return 'None';
  if (typeof value === 'boolean') return value ? 'True' : 'False';
  if (Array.isArray(value)) return `[${value.map(repr).join(', ')}]`;
  if (!isMapping(value)) return String(value);
  const pairs = Object.entries(value).map(([key, item]) => `${quoted(key)}: ${repr(item)}`);
  return `{${pairs.join(', ')}}`;
}

const quoted = (text: string): string => (/['\\\n]/.test(text) ? JSON.stringify(text) : `'${text}'`);

/** Home Assistant's converters fail on bad input unless they are given a default. */
export function orDefault(fallback: unknown, input: unknown): unknown {
  if (fallback === undefined) throw new RangeError(`Got the invalid input '${str(input)}', and no default`);
  return fallback;
}
