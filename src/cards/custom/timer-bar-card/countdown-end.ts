import { meter } from '@/cards/custom/shared/meter';
import { joinedEnds, textEnd } from '@/cards/rows/ends';
import type { RowEnd } from '@/cards/rows/row-layout';
import { clockDuration } from '@/entities/duration';
import { numberText } from '@/entities/quantity';
import type { Locale } from '@/i18n/locale';
import { clamp } from '@/libraries/es-toolkit';
import { lookUp } from '@/look-up';
import { centred } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';

const BAR = { width: 88, leastWidth: 32, height: 8 };
const FORMAT_SECONDS = { d: 86_400, h: 3600, m: 60, s: 1 };

/** Whole units are rounded up, so that a running timer never reads zero. */
export function remainingText(
  locale: Locale,
  seconds: number,
  { format, resolution }: { format?: string; resolution?: string },
): string {
  const unit = lookUp(FORMAT_SECONDS, format);
  if (unit) return numberText(locale, Math.ceil(seconds / unit));
  const isCoarse = resolution === 'minutes' || (resolution === 'automatic' && seconds >= 3600);
  if (format ? format === 'hms' : !isCoarse) return clockDuration(seconds, 2);
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? String(minutes)
    : `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** The time left, after a bar filled to `share` where the whole is known. */
export function countdownEnd(theme: Theme, left: string, share?: number): RowEnd {
  const time = textEnd(theme, left);
  if (share === undefined) return time;
  const fill = { share: clamp(share, 0, 1), color: theme.primary, radius: BAR.height / 2 };
  const bar: RowEnd = { ...BAR, draw: (area) => [meter(centred(area, area.width, BAR.height), fill)] };
  return joinedEnds([bar, { ...time, leastWidth: time.width }], 8);
}
