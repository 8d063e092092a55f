import { LeftToServer } from '@/cards/core/left-to-server';
import { numberAttribute, textAttribute, type EntityState } from '@/home-assistant/entity';
import { lookUp } from '@/look-up';

/** Each unit as a multiple of the first of its kind. */
const SCALES: Record<string, number>[] = [
  { 'm/s': 1, 'km/h': 1 / 3.6, mph: 0.44704 },
  { hPa: 1, mbar: 1, mmHg: 1.333224, inHg: 33.8639 },
];

/** The value as it is unless both units are known. Two that cannot be converted make a placeholder. */
export function converted(value: number, from: string | undefined, to: string | undefined): number {
  if (!from || !to || from === to) return value;
  if (from === '°F' && to === '°C') return (value - 32) / 1.8;
  if (from === '°C' && to === '°F') return value * 1.8 + 32;
  for (const scale of SCALES) {
    const [own, wanted] = [lookUp(scale, from), lookUp(scale, to)];
    if (own && wanted) return (value * own) / wanted;
  }
  throw new LeftToServer();
}

/** The entity with an attribute in another unit, or in its own, rounded to so many decimals. */
export function inUnit(
  entity: EntityState,
  attribute: string,
  unit: string | undefined,
  decimals: number,
): EntityState {
  const unitKey = `${attribute}_unit`;
  const [value, own] = [numberAttribute(entity, attribute), textAttribute(entity, unitKey)];
  // Adding zero drops the sign of −0.
  const shown = value === undefined ? undefined : Number(converted(value, own, unit).toFixed(decimals)) + 0;
  return {
    ...entity,
    attributes: { ...entity.attributes, [attribute]: shown, [unitKey]: own && (unit || own) },
  };
}
