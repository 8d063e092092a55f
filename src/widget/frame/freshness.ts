import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { DAY, MINUTE } from '@/time';

export interface Freshness {
  updatedAt: number | undefined;
  offline: boolean;
  /** Why it is offline, where that is more than that the server does not answer. */
  reason?: string;
}

const joined = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/**
 * The ways to say how fresh the picture is, as one or two lines, from the fullest to the briefest.
 * The clock time is in all of them, because the picture can be minutes older than its age says.
 */
export function freshnessWordings(
  locale: Locale,
  freshness: Freshness,
  now: number,
): [string[], ...string[][]] {
  const { updatedAt, reason } = freshness;
  const offline = freshness.offline && locale.t('widget.offline');
  if (updatedAt === undefined) {
    const never = locale.t('widget.neverUpdated');
    return [[joined(offline, never)], offline ? [offline, never] : [never]];
  }
  const time = clock(locale, updatedAt, now);
  // After the clock has been set back, the age cannot be told.
  const [long, short] = now - updatedAt < -MINUTE ? ['', ''] : ages(locale, now - updatedAt);
  const full = joined(offline, long, time);
  const withReason = reason
    ? [full, joined(offline, short, time), joined(offline, time)].map((line) => [line, reason])
    : [];
  const [first = [full], ...rest] = [
    ...withReason,
    [full],
    [joined(offline, long), time],
    [joined(offline, short), time],
    [offline || short, time],
    [time],
  ];
  return [first, ...rest];
}

/** With and without the word "updated". */
function ages({ t }: Locale, ms: number): [string, string] {
  if (ms < MINUTE) return [t('widget.updatedNow'), t('widget.agoNow')];
  const minutes = Math.round(ms / MINUTE);
  if (minutes < 60) return [t('widget.updatedMinutes', { minutes }), t('widget.agoMinutes', { minutes })];
  const hours = Math.round(minutes / 60);
  if (hours < 48) return [t('widget.updatedHours', { hours }), t('widget.agoHours', { hours })];
  const count = Math.round(hours / 24);
  return [t('widget.updatedDays', { count }), t('widget.agoDays', { count })];
}

function clock(locale: Locale, time: number, now: number): string {
  const day = (moment: number): string => formatDate(locale, moment, { day: 'numeric', month: 'short' });
  // The first test spares a fresh picture the making of a second formatter.
  const isSameMinute = Math.floor(time / MINUTE) === Math.floor(now / MINUTE);
  const isToday = isSameMinute || (Math.abs(now - time) < DAY && day(time) === day(now));
  return isToday ? formatTime(locale, time) : `${day(time)} ${formatTime(locale, time)}`;
}
