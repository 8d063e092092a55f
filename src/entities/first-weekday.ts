import { firstWeekdayIn, WEEKDAYS, type Weekday } from '@/i18n/week';
import { frontendData } from '@/snapshot/resources/dashboards';
import type { Surroundings } from './surroundings';

/**
 * The day on which the frontend begins this user's week. Undefined until the profile is known, since a
 * figure for the wrong week would look right.
 */
export function firstWeekday({ home, locale }: Surroundings): Weekday | undefined {
  const resource = frontendData('user', 'language');
  const profile = home.read(resource) ?? (home.failure(resource) && {});
  if (!profile) return undefined;
  const { first_weekday: chosen, language }: Record<string, unknown> = profile;
  return (
    WEEKDAYS.find((day) => String(chosen).startsWith(day)) ??
    (typeof language === 'string' ? firstWeekdayIn(language) : locale.firstWeekday)
  );
}
