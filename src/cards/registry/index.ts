import { builtInBadgeTypes } from '@/cards/badges/resolve-badges';
import type { CardContext, CardKind } from '@/cards/core/card';
import { builtInRowTypes } from '@/cards/rows/kinds';
import { lookUp } from '@/look-up';
import { builtInCards } from './built-in';
import { customCards } from './custom';
import { customBadges, customRows } from './custom-parts';
import { LOST_CARD, lostCard } from './lost-card';

export function cardKind(type: string): CardKind | undefined {
  if (type === LOST_CARD) return lostCard;
  return lookUp(type.startsWith('custom:') ? customCards : builtInCards, type)?.();
}

export function cardTypes(): string[] {
  return Object.keys({ ...builtInCards, ...customCards });
}

export function rowTypes(): string[] {
  return [...builtInRowTypes(), ...Object.keys(customRows)];
}

export function badgeTypes(): string[] {
  return [...builtInBadgeTypes(), ...Object.keys(customBadges)];
}

export const customKinds: Pick<CardContext, 'customRow' | 'customBadge'> = {
  customRow: (type) => lookUp(customRows, type)?.(),
  customBadge: (type) => lookUp(customBadges, type)?.(),
};
