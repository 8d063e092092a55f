/** Each language by its own name, in the order of the language picker. */
export const languageNames = {
  en: 'English',
  cs: 'Čeština',
  sk: 'Slovenčina',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  pl: 'Polski',
  nl: 'Nederlands',
  tr: 'Türkçe',
  ru: 'Русский',
  uk: 'Українська',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
  ar: 'العربية',
  hi: 'हिन्दी',
} as const;

export type Language = keyof typeof languageNames;

export function isLanguage(code: string): code is Language {
  return Object.keys(languageNames).includes(code);
}
