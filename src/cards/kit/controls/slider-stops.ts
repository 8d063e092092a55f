import { clamp } from '@/libraries/es-toolkit';
import type { SliderModel } from './model';

type Scale = Pick<SliderModel, 'min' | 'max' | 'step' | 'skipsMin'>;

/** Divisions that give round values on the usual scales. */
const DIVISIONS = [10, 8, 5, 4, 3, 2];

/** How far along the scale a value lies, from 0 to 1. */
export function shareOf({ min, max }: Pick<Scale, 'min' | 'max'>, value: number): number {
  return max > min ? Math.min(1, Math.max(0, (value - min) / (max - min))) : 0;
}

/** The rising values that a slider with room for so many zones offers. */
export function sliderStops({ min, max, step, skipsMin }: Scale, zones: number): number[] {
  const most = skipsMin ? zones : zones - 1;
  const steps = Math.max(1, Math.round((max - min) / step));
  const divisions = steps <= most ? steps : (DIVISIONS.find((count) => count <= most) ?? 1);
  const stops = Array.from({ length: divisions + 1 }, (_, at) => {
    const value = min + Math.round((steps * at) / divisions) * step;
    return at === divisions ? max : Number(value.toFixed(8));
  });
  return stops.slice(skipsMin || zones < 2 ? 1 : 0);
}

/** How far a mark keeps from the next zone, so that a finger that aims at it does not land there. */
const MARK_MARGIN = 12;

/**
 * Where along a bar each value is marked, from `start` for the minimum to `end` for the maximum. The scale
 * bends as little as it must for each stop to lie well inside its own zone. Zones are equal, and begin at 0.
 */
export function markScale(
  scale: Pick<Scale, 'min' | 'max'>,
  stops: number[],
  { start, end, zoneWidth }: { start: number; end: number; zoneWidth: number },
): (value: number) => number {
  const margin = Math.min(MARK_MARGIN, zoneWidth / 2);
  const marks = stops.map((stop, at) => {
    const share = shareOf(scale, stop);
    const inside = clamp(
      start + share * (end - start),
      at * zoneWidth + margin,
      (at + 1) * zoneWidth - margin,
    );
    return { share, x: share === 0 ? start : share === 1 ? end : inside };
  });
  return (value) => {
    const share = shareOf(scale, value);
    const below = marks.filter((mark) => mark.share <= share).at(-1) ?? { share: 0, x: start };
    const above = marks.find((mark) => mark.share > share);
    return above
      ? below.x + ((above.x - below.x) * (share - below.share)) / (above.share - below.share)
      : below.x;
  };
}
