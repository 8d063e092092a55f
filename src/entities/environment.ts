import type { Locale } from '@/i18n/locale';
import type { Theme } from '@/scene/theme';
import type { Home } from '@/snapshot/home';

/** All that showing an entity depends on. */
export interface Environment {
  home: Home;
  locale: Locale;
  theme: Theme;
  /** Milliseconds since the epoch. */
  now: number;
  /** What is drawn is looked at only for its taps, so parts that read nothing may be left out. */
  isSurvey?: boolean;
}
