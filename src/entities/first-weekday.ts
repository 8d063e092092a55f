import type { Weekday } from '@/i18n/week';
import type { Environment } from './environment';
import { profileLocale, readProfile } from './profile';

/**
 * The day on which the frontend begins this user's week. Undefined until the profile is known, since a
 * figure for the wrong week would look right.
 */
export function firstWeekday({ home, locale }: Environment): Weekday | undefined {
  return readProfile(home) && profileLocale(home, locale).firstWeekday;
}
