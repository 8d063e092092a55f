import type { Translate } from '@/i18n/translator';
import type { DashboardChoice } from '@/widget/choices';

const BUILT_IN = ['home', 'light', 'security', 'climate', 'maintenance', 'energy', 'map'] as const;

/** The owner's own come before the built-in pages, which the server lists first. */
export function ownFirst(dashboards: DashboardChoice[]): DashboardChoice[] {
  const builtIn = BUILT_IN.flatMap((each) => dashboards.filter(({ path }) => path === each));
  return [...dashboards.filter((each) => !builtIn.includes(each)), ...builtIn];
}

/** The server names a built-in page by a key, which it leaves to its frontend to translate. */
export function dashboardTitle({ path, title }: DashboardChoice, t: Translate): string {
  if (path === null) return t('app.configure.defaultDashboard');
  if (title && title !== path) return title;
  const builtIn = path === 'lovelace' ? 'home' : BUILT_IN.find((each) => each === path);
  return builtIn ? t(`app.configure.builtIn.${builtIn}`) : path;
}
