import { textField } from '@/cards/fields';
import { themeFrom, type Variables } from '@/scene/server-theme';
import { darkTheme, lightTheme, type Theme } from '@/scene/theme';
import type { Home } from '@/snapshot/home';
import { frontendData } from '@/snapshot/resources/dashboards';
import { serverThemes, type ServerThemes } from '@/snapshot/resources/themes';

/** Making a theme takes hundreds of colour conversions, and each draw needs two. */
const made = new WeakMap<ServerThemes, Map<string, Theme>>();

export interface ThemeWish {
  dark: boolean;
  /** The owner chose light or dark for this widget, so a theme of the other kind lends only its accents. */
  insists: boolean;
}

/** The view's theme, or a list of those of the view, section and card, over the user's own or the server's default. */
export function viewTheme(home: Home, themeNames: unknown, { dark, insists }: ThemeWish): Theme {
  const base = dark ? darkTheme : lightTheme;
  const all = home.read(serverThemes);
  const settings = home.read(frontendData('user', 'theme')) ?? {};
  if (!all) return base;

  const name = textField.parse(settings.theme) || (dark && all.default_dark_theme) || all.default_theme;
  const names = [themeNames]
    .flat()
    .filter((each): each is string => typeof each === 'string' && Object.hasOwn(all.themes, each));
  const themes = [name, ...names].map((each) => all.themes[each ?? '']);
  const [own] = themes;
  // A theme without a dark mode is light whatever the phone is, and one with no other is dark.
  const isDark = own ? Boolean(own.dark) && (dark || !own.light) : dark;
  const picked = own ? {} : { 'primary-color': settings.primaryColor, 'accent-color': settings.accentColor };

  const known = made.get(all) ?? new Map<string, Theme>();
  const key = JSON.stringify([name, names, isDark, picked]);
  const layers = [picked, ...themes.flatMap((theme) => [theme?.shared, isDark ? theme?.dark : theme?.light])];
  const theme = known.get(key) ?? themeFrom(merged(layers), isDark ? darkTheme : lightTheme);
  made.set(all, known.set(key, theme));
  return insists && theme.dark !== dark ? { ...base, primary: theme.primary, accent: theme.accent } : theme;
}

function merged(layers: (Record<string, unknown> | undefined)[]): Variables {
  const entries = layers.flatMap((layer) => Object.entries(layer ?? {}));
  return Object.fromEntries(
    entries.filter((entry): entry is [string, string] => typeof entry[1] === 'string'),
  );
}
