import { swiping } from '@/cards/custom/shared/unfolded';

export const simpleSwipeCard = swiping(
  'nutteloost/simple-swipe-card',
  '3.0.2',
  `show_pagination auto_hide_pagination card_spacing loop_mode enable_loopback swipe_direction swipe_behavior
    swipe_effect scroll_strategy enable_auto_swipe auto_swipe_interval enable_reset_after reset_after_timeout
    reset_target_card view_mode carousel_alignment cards_visible card_min_width auto_height min_height
    enable_backdrop_filter state_entity card_mod uix`,
);
