export const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const; // prettier-ignore

export const POINT_DEGREES = 360 / COMPASS_POINTS.length;

export function nearestPoint(degrees: number): (typeof COMPASS_POINTS)[number] | undefined {
  return COMPASS_POINTS.at(Math.round(degrees / POINT_DEGREES) % COMPASS_POINTS.length);
}
