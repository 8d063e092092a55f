import type { CardKind } from '../card';
import { blankCard } from '../parts/blank-card';
import { mushroom } from './upstream';

export const emptyCard: CardKind = mushroom({}, () => blankCard({ columns: 6, rows: 1 }));
