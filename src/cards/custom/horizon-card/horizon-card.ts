import { adapt, type Upstream } from '@/cards/core/declared-options';
import { sunPath } from '@/cards/custom/shared/sun-path';

const HORIZON: Upstream = {
  project: 'rejuvenate/lovelace-horizon-card',
  release: '2.0.0-beta.3',
  options: {
    followed: 'title graph',
    choices: { time_format: '12 24 language system', elevation: '0' },
    nested: {
      fields: {
        followed: 'dawn sunrise noon sunset dusk azimuth sun_azimuth elevation sun_elevation',
        unsupported: 'moonrise moonset moon_phase moon_azimuth moon_elevation',
      },
    },
    style: `icon dark_mode language number_format sun moon sunrise_sunset_lines southern_flip
      moon_phase_rotation refresh_period debug_level`,
    unsupported: 'latitude longitude time_zone now',
  },
};

export const horizonCard = adapt(HORIZON, sunPath);
