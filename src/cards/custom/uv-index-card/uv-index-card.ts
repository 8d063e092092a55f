import { gaugeCard } from '@/cards/built-in/gauge/gauge';
import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { helperAction } from '@/cards/custom/shared/early-action';

const UV_INDEX: Upstream = {
  project: 't1gr0u/uv-index-card',
  release: '1.2.1',
  options: {
    followed: 'entity name tap_action',
    style: 'language hold_action double_tap_action',
    unsupported: 'show_warning show_error',
  },
};

/** The World Health Organization's bands of exposure. */
const UV_BANDS = Object.entries({ green: 0, yellow: 3, orange: 6, red: 8, purple: 11 });

export const uvIndexCard = adapt(UV_INDEX, (config, context: CardContext) => {
  const segments = UV_BANDS.map(([color, from]) => ({ color, from }));
  return gaugeCard(
    { ...config, tap_action: helperAction(config.tap_action), max: 12, needle: true, segments },
    context,
  );
});
