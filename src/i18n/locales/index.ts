import type { Language } from '../languages';
import { english } from './en';
import { readWords } from './files';

/** A language's words by namespace. A file is read at first use, so a widget task skips the screens' words. */
export function wordsOf(language: Language): object {
  const namespaces = Object.keys(english).map((namespace) => {
    let words: object | undefined;
    return [namespace, { enumerable: true, get: () => (words ??= readWords(language, namespace) ?? {}) }];
  });
  return Object.defineProperties({}, Object.fromEntries(namespaces) as PropertyDescriptorMap);
}
