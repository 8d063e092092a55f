import { clockCard } from '@/cards/built-in/clock/clock';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';

const SIMPLE: Upstream = {
  project: 'fufar/simple-clock-card',
  release: '1.8',
  options: {
    followed: 'use_military',
    style: `hide_seconds lead_zero bold_clock font_size paddingLeft_size paddingRight_size paddingTop_size
      paddingBottom_size`,
  },
};

export const simpleClockCard = adapt(SIMPLE, ({ use_military }, context: CardContext) =>
  clockCard({ clock_size: 'medium', time_format: use_military === false ? '12' : '24' }, context),
);
