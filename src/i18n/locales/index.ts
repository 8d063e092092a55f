import type { Language } from '../languages';
import { german } from './de';
import { english } from './en';

/** Metro puts off an import until it is used, so behind a function a language costs nothing unless chosen. */
export const translations: Partial<Record<Language, () => object>> = {
  en: () => english,
  de: () => german,
};
