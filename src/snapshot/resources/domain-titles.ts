import type { Locale } from '@/i18n/locale';
import * as v from '@/libraries/valibot';
import { DAY } from '@/time';
import type { Resource } from '../resource';
import { serverLanguage } from './translations';

const reply = v.object({ resources: v.record(v.string(), v.string()) });

/** What each loaded integration is called, such as "Binary sensor", by its domain. */
export function domainTitles(locale: Locale): Resource<Record<string, string>> {
  const language = serverLanguage(locale);
  return {
    key: 'domain-titles',
    language,
    keep: { ms: DAY },
    async fetch({ session }) {
      const command = { type: 'frontend/get_translations', language, category: 'title' };
      const { resources } = await session.command(command, reply);
      return Object.fromEntries(Object.entries(resources).map(([key, title]) => [key.split('.')[1], title]));
    },
  };
}
