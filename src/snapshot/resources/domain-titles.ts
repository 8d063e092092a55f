import * as v from '@/libraries/valibot';
import { DAY } from '@/time';
import type { Resource } from '../resource';

const reply = v.object({ resources: v.record(v.string(), v.string()) });

/** What each loaded integration is called, such as "Binary sensor", by its domain. */
export function domainTitles(language: string): Resource<Record<string, string>> {
  return {
    key: 'domain-titles',
    request: ['domainTitles', language],
    language,
    keep: { ms: DAY },
    async fetch({ session }) {
      const command = { type: 'frontend/get_translations', language, category: 'title' };
      const { resources } = await session.command(command, reply);
      return Object.fromEntries(Object.entries(resources).map(([key, title]) => [key.split('.')[1], title]));
    },
  };
}
