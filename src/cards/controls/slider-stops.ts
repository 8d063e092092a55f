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
