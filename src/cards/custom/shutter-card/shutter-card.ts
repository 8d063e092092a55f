import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { shutters } from '@/cards/custom/shared/shutters';

const SHUTTER: Upstream = {
  project: 'Deejayfool/hass-shutter-card',
  release: '1.4.0',
  options: {
    followed: 'title',
    nested: {
      entities: {
        followed: 'entity name can_tilt partial_close_percentage',
        choices: { offset_closed_percentage: '0' },
        style: 'buttons_position title_position shutter_width_px always_percentage disable_end_buttons',
        // Such a shutter is closed where its state says open.
        unsupported: 'invert_percentage',
      },
    },
  },
};

export const shutterCard = adapt(SHUTTER, (config, context: CardContext) =>
  shutters(config, context, (own) => own),
);
