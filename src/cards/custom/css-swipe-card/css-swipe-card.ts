import { swiping } from '@/cards/custom/shared/unfolded';

export const cssSwipeCard = swiping(
  'Nemuritor01/css-swipe-card',
  '0.8.0',
  `cardId template width height auto_height card_gap timer pagination navigation navigation_next
    navigation_prev custom_css`,
);
