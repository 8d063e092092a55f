import type { CardContext } from '@/cards/core/card';
import { adapt, type Upstream } from '@/cards/core/declared-options';
import { sunPath } from '@/cards/custom/shared/sun-path';

const SUN: Upstream = {
  project: 'AitorDB/home-assistant-sun-card',
  release: '0.1.4',
  options: {
    followed: 'title showAzimuth showElevation',
    choices: { timeFormat: '12h 24h' },
    style: 'darkMode language',
  },
};

export const sunCard = adapt(SUN, ({ title, showAzimuth, showElevation, timeFormat }, context: CardContext) =>
  sunPath(
    { title, time_format: timeFormat, fields: { azimuth: showAzimuth, elevation: showElevation } },
    context,
  ),
);
