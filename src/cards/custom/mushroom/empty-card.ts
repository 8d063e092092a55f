import type { CardKind } from '@/cards/core/card';
import { blankCard } from '@/cards/kit/layout/blank-card';
import { mushroom } from './upstream';

export const emptyCard: CardKind = mushroom({}, () => blankCard({ columns: 6, rows: 1 }));
