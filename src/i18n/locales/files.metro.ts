/// <reference types="expo/types/metro-require" />
import type { Language } from '../languages';

// All the files are in the bundle, but a list or a file is evaluated only when asked for.
const folders: Record<Language, () => ReturnType<typeof require.context>> = {
  en: () => require.context('./en', false, /\.json$/),
  cs: () => require.context('./cs', false, /\.json$/),
  sk: () => require.context('./sk', false, /\.json$/),
  de: () => require.context('./de', false, /\.json$/),
  fr: () => require.context('./fr', false, /\.json$/),
  es: () => require.context('./es', false, /\.json$/),
  it: () => require.context('./it', false, /\.json$/),
  pt: () => require.context('./pt', false, /\.json$/),
  pl: () => require.context('./pl', false, /\.json$/),
  nl: () => require.context('./nl', false, /\.json$/),
  tr: () => require.context('./tr', false, /\.json$/),
  ru: () => require.context('./ru', false, /\.json$/),
  uk: () => require.context('./uk', false, /\.json$/),
  zh: () => require.context('./zh', false, /\.json$/),
  ja: () => require.context('./ja', false, /\.json$/),
  ko: () => require.context('./ko', false, /\.json$/),
  ar: () => require.context('./ar', false, /\.json$/),
  hi: () => require.context('./hi', false, /\.json$/),
};

export function readWords(language: Language, namespace: string): object | undefined {
  const files = folders[language]();
  const path = `./${namespace}.json`;
  return files.keys().includes(path) ? files<object>(path) : undefined;
}
