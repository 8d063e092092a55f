import type { Translate } from '@/i18n/translator';
import type { DashboardChoice } from '@/widget/choices';

const BUILT_IN = ['home', 'light', 'security', 'climate', 'maintenance', 'energy', 'map'] as const;

/** The server names a built-in page by a key, which it leaves to its frontend to translate. */
export function dashboardTitle({ path, title }: DashboardChoice, t: Translate): string {
  if (path === null) return t('app.configure.defaultDashboard');
  if (title && title !== path) return title;
  const builtIn = path === 'lovelace' ? 'home' : BUILT_IN.find((each) => each === path);
  return builtIn ? t(`app.configure.builtIn.${builtIn}`) : path;
}
