import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import type { Language } from './languages';
import { wordsOf } from './locales';
import { english } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type Translate = TFunction;

const translators = new Map<Language, Translate>();

export function translatorFor(language: Language): Translate {
  const known = translators.get(language);
  if (known) return known;
  const instance = createInstance({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: english },
      [language]: { translation: wordsOf(language) },
    },
    // Results are drawn as text and never parsed as markup.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  translators.set(language, instance.t);
  return instance.t;
}
