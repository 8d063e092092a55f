import { RE2JS } from 're2js';
import { LeftToServer } from '@/cards/core/left-to-server';
import { memoize } from '@/libraries/es-toolkit';

/** Matching takes time in proportion to the text and to the compiled pattern, so both are bounded. */
const LONGEST_SOURCE = 2000;
const LARGEST_PROGRAM = 2000;
const LONGEST_TEXT = 10_000;

const compiled = memoize((source: string): RE2JS | undefined => {
  try {
    const pattern = RE2JS.compile(RE2JS.translateRegExp(source));
    return pattern.programSize() <= LARGEST_PROGRAM ? pattern : undefined;
  } catch {
    return undefined;
  }
});

/** A config's regular expression, run in linear time. That rules out lookarounds and back references. */
export function regexTest(source: string): (text: string) => boolean {
  const pattern = source.length <= LONGEST_SOURCE ? compiled(source) : undefined;
  if (!pattern) throw new LeftToServer();
  return (text) => pattern.test(text.slice(0, LONGEST_TEXT));
}

/** `/a regular expression/` or a `glob*`. Undefined for any other text. */
export function patternTest(pattern: string): ((text: string) => boolean) | undefined {
  if (pattern.length > 1 && pattern.startsWith('/') && pattern.endsWith('/'))
    return regexTest(pattern.slice(1, -1));
  if (!pattern.includes('*')) return undefined;
  // The cards escape nothing in a glob, and configs rely on it, as in `light.(hall|porch)*`.
  return regexTest(`^${pattern.replace(/\*/g, '.*')}$`);
}
