import type { TFunction } from 'i18next';
import { remembered } from '@/remembered';
import type { Language } from './languages';
import { wordsOf } from './locales';
import type { english } from './locales/en';
import { pluralForm } from './plural-form';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Only i18next's types are used, which check keys and placeholders. It is slow to start without a JIT. */
export type Translate = TFunction;

const translators = new Map<string, Translate>();

type Values = Record<string, unknown> & { count?: number; defaultValue?: string };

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

function sentenceIn(
  words: object,
  language: Language,
  key: string,
  count: number | undefined,
): string | undefined {
  const keys = count === undefined ? [key] : [`${key}_${pluralForm(language, count)}`, key];
  return keys
    .map((each) => each.split('.').reduce<unknown>(branchOf, words))
    .find((found) => typeof found === 'string');
}

function createTranslator(language: Language, written: (value: unknown) => string): Translate {
  const words = wordsOf(language);
  const sentences = new Map<string, string>();

  function lookUp(key: string, { count, defaultValue = key }: Values): string {
    return (
      sentenceIn(words, language, key, count) ?? sentenceIn(wordsOf('en'), 'en', key, count) ?? defaultValue
    );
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
