import type { CardKind } from '../card';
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

const kinds = new Map(
  Object.entries({
    ...basicCards,
    ...bubbleCards,
    ...chartCards,
    ...controlCards,
    ...customCards,
    ...energyCards,
    ...layoutCards,
    ...listCards,
    ...mushroomCards,
    ...summaryCards,
    ...visualCards,
  }),
);

export function cardKind(type: string): CardKind | undefined {
  return kinds.get(type)?.();
}

export function cardTypes(): string[] {
  return [...kinds.keys()];
}
