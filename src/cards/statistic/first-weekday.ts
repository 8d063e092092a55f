import type { Surroundings } from '@/entities/surroundings';
import { frontendData } from '@/snapshot/resources/dashboards';

const NAMED_DAY = /^(mon|tues|wednes|thurs|fri|satur|sun)day$/;
/** The frontend has British English and Brazilian Portuguese as languages, and ignores other regions. */
const FROM_SUNDAY = /^(en(?!-GB)|pt-BR|zh-(Hant|TW|HK)|bn|he|hi|id|ja|ko|ml|ta|te|th|ur)\b/;
const FROM_SATURDAY = /^(ar|fa)\b/;

/**
 * The day on which the frontend begins this user's week, in the server's words. Undefined until the profile
 * is known, since a figure for the wrong week would look right.
 */
export function firstWeekday({ home, locale }: Surroundings): string | undefined {
  const resource = frontendData('user', 'language');
  const profile = home.read(resource) ?? (home.failure(resource) && {});
  if (!profile) return undefined;
  const { first_weekday: chosen, language }: Record<string, unknown> = profile;
  if (typeof chosen === 'string' && NAMED_DAY.test(chosen)) return chosen.slice(0, 3);
  // English without a region stands in for a language of the phone's, most of which begin on Monday.
  const tag = typeof language === 'string' ? language : locale.tag === 'en' ? '' : locale.tag;
  return FROM_SUNDAY.test(tag) ? 'sun' : FROM_SATURDAY.test(tag) ? 'sat' : 'mon';
}
