import { lookUp } from '@/entities/lookup';
import type { CardFamily, CardKind } from '../card';
import { basicCards } from './basic';
import { bubbleCards } from './bubble';
import { chartCards } from './chart';
import { controlCards } from './control';
import { customCards } from './custom';
import { energyCards } from './energy';
import { layoutCards } from './layout';
import { listCards } from './list';
import { mushroomCards } from './mushroom';
import { summaryCards } from './summary';
import { visualCards } from './visual';

/** The commonest first, since a search evaluates each family that it passes. */
const FAMILIES: (() => CardFamily)[] = [
  () => basicCards,
  () => controlCards,
  () => listCards,
  () => chartCards,
  () => visualCards,
  () => layoutCards,
  () => summaryCards,
  () => energyCards,
  () => mushroomCards,
  () => bubbleCards,
  () => customCards,
];

export function cardKind(type: string): CardKind | undefined {
  for (const family of FAMILIES) {
    const kind = lookUp(family(), type);
    if (kind) return kind();
  }
  return undefined;
}

export function cardTypes(): string[] {
  return FAMILIES.flatMap((family) => Object.keys(family()));
}
