import type { CardKind } from '../card';
import { basicCards } from './basic';

const kinds = new Map(Object.entries({ ...basicCards }));

export function cardKind(type: string): CardKind | undefined {
  return kinds.get(type)?.();
}

export function cardTypes(): string[] {
  return [...kinds.keys()];
}
