import { createInstance, type TFunction } from 'i18next';
import { remembered } from '@/remembered';
import type { Language } from './languages';
import { wordsOf } from './locales';
import type { english } from './locales/en';
import { providePluralRules } from './plural-rules';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

const translators = new Map<string, Translate>();

type Values = Record<string, unknown> & { count?: number; defaultValue?: string };
type LookUp = (key: string, options: Values & { skipInterpolation: true }) => string;

const PLACEHOLDER = /\{\{(\w+)\}\}/g;

/** Of our languages only Arabic has regions with digits of their own, so only it pays for a formatter. */
function digitsOf(language: Language, tag: string): (value: unknown) => string {
  if (language !== 'ar') return String;
  const digits = new Intl.NumberFormat(tag, { useGrouping: false });
  return (value) => (typeof value === 'number' ? digits.format(value) : String(value));
}

function branchOf(words: unknown, name: string): unknown {
  return (words as Record<string, unknown> | undefined)?.[name];
}

export function translatorFor(language: Language, tag: string = language): Translate {
  return remembered(translators, tag, () => createTranslator(language, digitsOf(language, tag)));
}

function startI18next(language: Language): LookUp {
  const resources = { en: { translation: wordsOf('en') }, [language]: { translation: wordsOf(language) } };
  const instance = createInstance({ lng: language, fallbackLng: 'en', initAsync: false, resources });
  void instance.init();
  return instance.t as LookUp;
}

/**
 * i18next is slow to start and to ask without a JIT, and every card has several sentences. So it is asked
 * only to choose a plural form or a fallback, once for each, and never to fill a sentence in.
 */
function createTranslator(language: Language, written: (value: unknown) => string): Translate {
  const words = wordsOf(language);
  const sentences = new Map<string, string>();
  let choose: LookUp | undefined;

  function lookUp(key: string, { count, defaultValue }: Values): string {
    const plain = count === undefined && key.split('.').reduce<unknown>(branchOf, words);
    if (typeof plain === 'string') return plain;
    if (count !== undefined) providePluralRules();
    return (choose ??= startI18next(language))(key, { count, defaultValue, skipInterpolation: true });
  }
  function translate(key: string, values?: Values): string {
    const id = values ? `${key} ${values.count} ${values.defaultValue}` : key;
    const sentence = remembered(sentences, id, () => lookUp(key, values ?? {}));
    return values
      ? sentence.replace(PLACEHOLDER, (_, name: string) => written(values[name] ?? ''))
      : sentence;
  }
  return translate as unknown as Translate;
}
