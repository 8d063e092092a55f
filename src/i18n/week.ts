/** In the server's words, and in the order of `Date.getDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** The frontend has British English and Brazilian Portuguese as languages, and ignores other regions. */
const FROM_SUNDAY = /^(en(?!-GB)|pt-BR|zh-(Hant|TW|HK)|bn|he|hi|id|ja|ko|ml|ta|te|th|ur)\b/;
const FROM_SATURDAY = /^(ar|fa)\b/;

/** The day on which the frontend begins the week in a language. */
export function firstWeekdayIn(tag: string): Weekday {
  return FROM_SUNDAY.test(tag) ? 'sun' : FROM_SATURDAY.test(tag) ? 'sat' : 'mon';
}

/** How many days of its week lie before this one. */
export function daysIntoWeek(date: { day(): number }, first: Weekday): number {
  return (date.day() - WEEKDAYS.indexOf(first) + 7) % 7;
}
