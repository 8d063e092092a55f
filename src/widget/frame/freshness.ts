import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { DAY, HOUR, MINUTE } from '@/time';

export interface Freshness {
  updatedAt: number | undefined;
  offline: boolean;
  /** Why it is offline, where that is more than that the server does not answer. */
  reason?: string;
  isLive?: boolean;
  isOverdue?: boolean;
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
  if (freshness.isLive) {
    const live = locale.t('widget.live');
    return [[joined(live, time)], [`${live} ${time}`], [live, time], [time]];
  }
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
    [joined(offline, short, time)],
    [joined(offline, short), time],
    [offline || short, time],
    [time],
  ];
  return [first, ...rest];
}

/** The last resorts where a dated time has no room: the date says more than the hour would. */
export function briefDates(locale: Locale, updatedAt: number | undefined, now: number): string[] {
  if (updatedAt === undefined || clock(locale, updatedAt, now) === formatTime(locale, updatedAt)) return [];
  // Digits alone come last, since they look like a page's number.
  return (['short', 'numeric'] as const).map((month) =>
    formatDate(locale, updatedAt, { day: 'numeric', month }),
  );
}

/** With and without the word "updated". A long age is coarse, since each change of it costs a draw. */
function ages({ t }: Locale, ms: number): [string, string] {
  if (ms < MINUTE) return [t('widget.updatedNow'), t('widget.agoNow')];
  const minutes = rounded(ms / MINUTE, 30, 10);
  if (minutes < 60) return [t('widget.updatedMinutes', { minutes }), t('widget.agoMinutes', { minutes })];
  const hours = rounded(ms / HOUR, 12, 3);
  if (hours < 24) return [t('widget.updatedHours', { hours }), t('widget.agoHours', { hours })];
  const count = Math.round(ms / DAY);
  return [t('widget.updatedDays', { count }), t('widget.agoDays', { count })];
}

function rounded(value: number, coarseFrom: number, step: number): number {
  return value < coarseFrom ? Math.round(value) : Math.round(value / step) * step;
}

function clock(locale: Locale, time: number, now: number): string {
  const day = (moment: number): string => formatDate(locale, moment, { day: 'numeric', month: 'short' });
  // The first test spares a fresh picture the making of a second formatter.
  const isSameMinute = Math.floor(time / MINUTE) === Math.floor(now / MINUTE);
  const isToday = isSameMinute || (Math.abs(now - time) < DAY && day(time) === day(now));
  return isToday ? formatTime(locale, time) : `${day(time)} ${formatTime(locale, time)}`;
}
