import { formatDate, formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';

/** The clock time stands beside the age, because the picture can be minutes older than it says. */
export function freshnessText(
  locale: Locale,
  updatedAt: number | undefined,
  now: number,
  offline: boolean,
): string {
  const parts =
    updatedAt === undefined
      ? [locale.t('widget.neverUpdated')]
      : [age(locale, now - updatedAt), clock(locale, updatedAt, now)];
  return [...(offline ? [locale.t('widget.offline')] : []), ...parts].join(' · ');
}

function age({ t }: Locale, ms: number): string {
  if (ms < 60_000) return t('widget.updatedNow');
  const minutes = Math.round(ms / 60_000);
  if (minutes < 60) return t('widget.updatedMinutes', { minutes });
  const hours = Math.round(minutes / 60);
  return hours < 48
    ? t('widget.updatedHours', { hours })
    : t('widget.updatedDays', { count: Math.round(hours / 24) });
}

function clock(locale: Locale, time: number, now: number): string {
  const day = (moment: number): string => formatDate(locale, moment, { day: 'numeric', month: 'short' });
  const isToday = Math.abs(now - time) < 86_400_000 && day(time) === day(now);
  return isToday ? formatTime(locale, time) : `${day(time)} ${formatTime(locale, time)}`;
}
