import type { Locale } from '@/i18n/locale';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

/** `entity_component` holds what a domain shares, `entity` what an integration adds to it. */
export type PresentationCategory = 'entity_component' | 'entity';

/** Keyed by what follows `component.<integration>.<category>.`, such as `_.state.on`. */
export type Translations = Record<string, string>;

const reply = v.object({ resources: v.anyRecord });

/** The server splits two of our languages, and answers in English for a code that it lacks. */
export function serverLanguage({ language, tag }: Locale): string {
  if (language === 'zh') return /-(Hant|TW|HK|MO)\b/.test(tag) && !/-Hans/.test(tag) ? 'zh-Hant' : 'zh-Hans';
  return language === 'pt' && /-BR\b/.test(tag) ? 'pt-BR' : language;
}

export function translations(
  language: string,
  category: PresentationCategory,
  integration: string,
): Resource<Translations> {
  return {
    key: `translations/${category}/${integration}`,
    request: ['translations', language, category, integration],
    language,
    keep: 'server-version',
    async fetch({ session }) {
      const { resources } = await session.command(
        { type: 'frontend/get_translations', language, category, integration: [integration] },
        reply,
      );
      const prefix = `component.${integration}.${category}.`;
      return Object.fromEntries(
        Object.entries(resources).flatMap(([key, words]) =>
          key.startsWith(prefix) && typeof words === 'string' ? [[key.slice(prefix.length), words]] : [],
        ),
      );
    },
  };
}
