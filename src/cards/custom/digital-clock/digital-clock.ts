import { clockCard } from '@/cards/built-in/clock/clock';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { isRecord, textField, timeZoneField } from '@/cards/core/fields';
import { LeftToServer } from '@/cards/core/left-to-server';
import { formatDate } from '@/i18n/format';
import * as v from '@/libraries/valibot';
import { lookUp } from '@/look-up';
import { serverConfig } from '@/snapshot/resources/server';

// A widget does not tick, so neither shows seconds.

const DIGITAL: Upstream = {
  project: 'wassy92x/lovelace-digital-clock',
  release: '1.2.4',
  options: {
    followed: 'timeZone firstLineFormat timeFormat secondLineFormat dateFormat',
    style: 'locale interval',
  },
};

const DATE = { day: 'numeric', year: 'numeric' } as const;

/** Luxon's tokens for the parts of a date. */
const DATE_TOKENS: Record<string, Intl.DateTimeFormatOptions> = {
  d: { day: 'numeric' },
  dd: { day: '2-digit' },
  EEE: { weekday: 'short' },
  EEEE: { weekday: 'long' },
  M: { month: 'numeric' },
  MM: { month: '2-digit' },
  MMM: { month: 'short' },
  MMMM: { month: 'long' },
  y: { year: 'numeric' },
  yy: { year: '2-digit' },
  yyyy: { year: 'numeric' },
  D: { ...DATE, month: 'numeric' },
  DD: { ...DATE, month: 'short' },
  DDD: { ...DATE, month: 'long' },
  DDDD: { ...DATE, month: 'long', weekday: 'long' },
};

function dateLine({ locale, now }: CardContext, format: unknown, timeZone: string | undefined): string {
  const written = (options: Intl.DateTimeFormatOptions): string =>
    formatDate(locale, now, { ...options, timeZone });
  if (typeof format !== 'string')
    return written(isRecord(format) ? format : { weekday: 'short', day: 'numeric', month: 'short' });
  return format.replace(/'([^']*)'|([a-zA-Z])\2*/g, (token, quoted?: string) => {
    if (quoted !== undefined) return quoted;
    // These are the forms that stand alone, which Intl gives for a lone part anyway.
    const options = lookUp(DATE_TOKENS, token.replace(/c/g, 'E').replace(/L/g, 'M'));
    if (!options) throw new LeftToServer();
    return written(options);
  });
}

/** The built-in card's `time_format`, for a first line that is a time of day and no more. */
function hoursOf(format: unknown): string | undefined {
  if (isRecord(format)) {
    if (!format.hour || format.day || format.weekday) throw new LeftToServer();
    return typeof format.hour12 === 'boolean' ? (format.hour12 ? '12' : '24') : undefined;
  }
  const pattern = v.parse(textField, format) ?? 't';
  if (!/^(tt?|TT?|(hh?|HH?)\W+mm(\W+ss)?( ?a)?)$/.test(pattern)) throw new LeftToServer();
  return lookUp({ h: '12', H: '24', T: '24' }, pattern[0]);
}

/** It tells the server's time, wherever the phone is. */
export const digitalClockCard = adapt(DIGITAL, (config, context: CardContext) => {
  const zone = config.timeZone ?? context.home.read(serverConfig)?.timeZone;
  const timeZone = v.parse(timeZoneField, zone) ?? context.locale.timeZone;
  if (config.timeZone && timeZone !== config.timeZone) throw new LeftToServer();
  const title = dateLine(context, config.dateFormat || config.secondLineFormat, timeZone);
  return clockCard(
    { title, time_zone: timeZone, time_format: hoursOf(config.timeFormat || config.firstLineFormat) },
    context,
  );
});
