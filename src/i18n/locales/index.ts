import type { Language } from '../languages';
import type { english } from './en';
import { readWords } from './files';

export const NAMESPACES =
  'action app card chart control custom energy entity generated list outcome picture widget'.split(' ');

/** A language's words by namespace. A file is read at first use, so a widget task skips the screens' words. */
export function wordsOf(language: Language): typeof english {
  const namespaces = NAMESPACES.map((namespace) => {
    let words: object | undefined;
    return [namespace, { enumerable: true, get: () => (words ??= readWords(language, namespace) ?? {}) }];
  });
  return Object.defineProperties({}, Object.fromEntries(namespaces)) as typeof english;
}
