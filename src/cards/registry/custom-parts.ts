import type { BadgeKind } from '@/cards/core/badge';
import type { RowKind } from '@/cards/core/row';
import { foldEntityRow } from '@/cards/custom/fold-entity-row/fold-entity-row';
import { multipleEntityRow } from '@/cards/custom/multiple-entity-row/multiple-entity-row';
import { templateBadge } from '@/cards/custom/mushroom/template-badge';
import { paperButtonsRow } from '@/cards/custom/paper-buttons-row/paper-buttons-row';
import { sliderEntityRow } from '@/cards/custom/slider-entity-row/slider-entity-row';
import { templateEntityRow } from '@/cards/custom/template-entity-row/template-entity-row';
import { timerBarRow } from '@/cards/custom/timer-bar-card/timer-bar-row';

export const customRows: Record<string, () => RowKind> = {
  'custom:fold-entity-row': () => foldEntityRow,
  'custom:multiple-entity-row': () => multipleEntityRow,
  'custom:paper-buttons-row': () => paperButtonsRow,
  'custom:slider-entity-row': () => sliderEntityRow,
  'custom:template-entity-row': () => templateEntityRow,
  'custom:timer-bar-card': () => timerBarRow,
};

export const customBadges: Record<string, () => BadgeKind> = {
  'custom:mushroom-template-badge': () => templateBadge,
};
