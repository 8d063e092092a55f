import { LEAST_TAP, LEAST_TEXT } from '@/cards/core/cell';
import { formatTime } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { textWidth } from '@/scene/measure';
import type { Rect, Size } from '@/scene/nodes';
import { rect } from '@/scene/shapes';

/** The place of the mark that tells a fitted view's age and refreshes it. */
export interface MarkRoom extends Rect {
  /** `rail` runs down the widget's end, and `strip` along its foot. */
  kind: 'corner' | 'rail' | 'strip';
  isOnPicture?: boolean;
}

const LOWEST_WITH_STRIP = 120;
const NARROWEST_WITH_RAIL = 250;
/** Its icon and margins. */
const BESIDE_TIME = 30;
/** A wide widget has room for "12 min ago" before the time. */
const FOR_AGE = 72;
/** The widest time of day, in nearly every time zone. */
const LATE = Date.UTC(2000, 0, 1, 22, 48);

function timeWidth(locale: Locale): number {
  return textWidth(formatTime({ ...locale, timeZone: 'UTC' }, LATE), { size: LEAST_TEXT });
}

function rail({ width, height }: Size, locale: Locale): MarkRoom {
  const own = Math.max(LEAST_TAP + 4, Math.ceil(timeWidth(locale)) + 8);
  return { kind: 'rail', ...rect(width - own, 0, own, height) };
}

/** On a card that is the whole widget. */
export function markOnCard(canvas: Size, locale: Locale, isOnPicture: boolean | undefined): MarkRoom {
  const isLong = canvas.height < 100 && canvas.width >= NARROWEST_WITH_RAIL;
  if (isLong && !isOnPicture) return rail(canvas, locale);
  const width =
    Math.ceil(timeWidth(locale)) + BESIDE_TIME + (canvas.height >= 100 && canvas.width >= 300 ? FOR_AGE : 0);
  return { kind: 'corner', isOnPicture, ...rect(canvas.width - width, 0, width, LEAST_TAP) };
}

/**
 * Beside or below several cards, with the area that it leaves them. The likelier place comes first.
 * The strip and the margins keep their size on the screen as the canvas is enlarged by `scale`.
 */
export function marksBesideCards(
  canvas: Size,
  locale: Locale,
  gap: number,
  scale: number,
): { mark: MarkRoom; area: Rect }[] {
  const { width, height } = canvas;
  const [margin, stripHeight] = [gap / scale, LEAST_TAP / scale];
  const side = rail(canvas, locale);
  const beside = { mark: side, area: rect(margin, margin, side.x - margin, height - 2 * margin) };
  const strip: MarkRoom = { kind: 'strip', ...rect(0, height - stripHeight, width, stripHeight) };
  const below = { mark: strip, area: rect(margin, margin, width - 2 * margin, strip.y - margin) };
  return height * scale < LOWEST_WITH_STRIP ? [beside, below] : [below, beside];
}
