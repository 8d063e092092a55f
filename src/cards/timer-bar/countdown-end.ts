import { clockDuration } from '@/entities/duration';
import { clamp } from '@/libraries/es-toolkit';
import { centred } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { meter } from '../bar-card/meter';
import { joinedEnds, textEnd } from '../entities/ends';
import type { RowEnd } from '../entities/row-layout';
import type { Countdown } from './countdown';

const BAR = { width: 88, leastWidth: 32, height: 8 };

/** The time left, after a bar of the time gone where the whole is known. */
export function countdownEnd(theme: Theme, { remaining, duration }: Countdown): RowEnd {
  const time = textEnd(theme, clockDuration(remaining, 2));
  if (!duration) return time;
  const fill = { share: clamp(1 - remaining / duration, 0, 1), color: theme.primary, radius: BAR.height / 2 };
  const bar: RowEnd = { ...BAR, draw: (area) => [meter(centred(area, area.width, BAR.height), fill)] };
  return joinedEnds([bar, { ...time, leastWidth: time.width }], 8);
}
