import { swiping } from '@/cards/custom/shared/unfolded';

export const swipeCard = swiping(
  'bramkragten/swipe-card',
  '5.0.0',
  'card_width parameters reset_after start_card',
);
