import { isLanguage, type Language } from './languages';
import { translatorFor, type Translate } from './translator';
import { firstWeekdayIn, type Weekday } from './week';

export interface Locale {
  language: Language;
  /** The BCP 47 tag for numbers and dates: the phone's own where it is of the same language. */
  tag: string;
  rightToLeft: boolean;
  hour12: boolean;
  /** A name, or an offset such as `GMT+05:30`. */
  timeZone: string;
  firstWeekday: Weekday;
  // Only the user's profile on the server sets these three.
  numberFormat?: { tag: string; useGrouping?: false };
  dateOrder?: 'DMY' | 'MDY' | 'YMD';
  /** Such as `DD.MM.YYYY`. */
  datePattern?: string;
  t: Translate;
}

export interface SystemLocale {
  /** The phone's languages as BCP 47 tags, the preferred one first. */
  tags: string[];
  hour12: boolean;
  timeZone: string;
}

export function createLocale(choice: Language | 'system', { tags, hour12, timeZone }: SystemLocale): Locale {
  const languageOf = (tag: string): string => tag.split('-')[0] ?? tag;
  const language = choice === 'system' ? (tags.map(languageOf).find(isLanguage) ?? 'en') : choice;
  const tag = tags.find((each) => languageOf(each) === language) ?? language;
  return {
    language,
    tag,
    rightToLeft: language === 'ar',
    hour12,
    timeZone,
    // English without a region stands in for the phone's own language, which has its own week.
    firstWeekday: firstWeekdayIn(tag === 'en' ? (tags[0] ?? tag) : tag),
    t: translatorFor(language, tag),
  };
}
