import { textField } from '@/cards/core/fields';
import { paletteColor } from '@/entities/palette';
import * as v from '@/libraries/valibot';
import { parseColor } from '@/scene/css-color';
import { lightened } from '@/scene/lightness';
import type { Mode } from '@/scene/modes';
import type { Color } from '@/scene/nodes';
import { pairedTheme } from '@/scene/paired-theme';
import { themeFrom, type Variables } from '@/scene/server-theme';
import { darkTheme, lightTheme, type Theme } from '@/scene/theme';
import type { Home } from '@/snapshot/home';
import { frontendData } from '@/snapshot/resources/dashboards';
import { serverThemes, type ServerThemes } from '@/snapshot/resources/themes';
import { cascaded } from './theme-cascade';

/** Making a theme takes hundreds of colour conversions, and each draw needs two. */
const made = new WeakMap<ServerThemes, Map<string, Theme>>();

export interface ThemeWish extends Pick<Theme, 'mode' | 'pairing'> {
  /** The owner chose light or dark for this widget, so a theme of the other kind lends only its accents. */
  insists: boolean;
}

/** The view's theme, or a list of those of the view, section and card, over the user's own or the server's default. */
export function viewTheme(home: Home, themeNames: unknown, { mode, pairing, insists }: ThemeWish): Theme {
  if (pairing) {
    const themeIn = (each: Mode): Theme => viewTheme(home, themeNames, { mode: each, insists });
    return pairedTheme(pairing, themeIn('light'), themeIn('dark'), usualColor);
  }
  const dark = mode === 'dark';
  const base = dark ? darkTheme : lightTheme;
  const all = home.read(serverThemes);
  const settings = home.read(frontendData('user', 'theme')) ?? {};
  if (!all) return base;

  const name = v.parse(textField, settings.theme) || (dark && all.default_dark_theme) || all.default_theme;
  const named = (each: string): ServerThemes['themes'][string] | undefined =>
    Object.hasOwn(all.themes, each) ? all.themes[each] : undefined;
  const own = named(name ?? '');
  // A theme without a dark mode is light whatever the phone is, and one with no other is dark.
  const isDark = own ? Boolean(own.dark) && (dark || !own.light) : dark;
  const names = [themeNames].flat().filter((each): each is string => typeof each === 'string' && each !== '');
  const { primaryColor, accentColor } = settings;

  function make(): Theme {
    const plain = isDark ? darkTheme : lightTheme;
    const [outermost = {}, ...inner] = [own, ...names.map(named)].map((each) => ({
      ...each?.shared,
      ...(isDark ? each?.dark : each?.light),
    }));
    const layers = [{ ...pickedColors(primaryColor, accentColor, outermost), ...outermost }, ...inner];
    const filled = layers.filter((layer) => Object.keys(layer).length > 0);
    // In the dark any name brings the frontend's dark palette along, even one that is no theme's.
    return filled.length > 0 ? themeFrom(cascaded(isDark ? layers : filled, plain), plain) : plain;
  }

  const known = made.get(all) ?? new Map<string, Theme>();
  const key = JSON.stringify([name, names, isDark, primaryColor, accentColor]);
  const theme = known.get(key) ?? make();
  made.set(all, known.set(key, theme));
  return insists && theme.mode !== mode ? { ...base, primary: theme.primary, accent: theme.accent } : theme;
}

function usualColor(theme: Theme, variable: string): Color | undefined {
  return variable.endsWith('-color') ? paletteColor(theme, variable.slice(0, -'-color'.length)) : undefined;
}

/** The colours from the user's profile, which give way to a theme's own. */
function pickedColors(primaryColor: unknown, accentColor: unknown, theme: Variables): Variables {
  const [primary, accent] = [primaryColor, accentColor].map(
    (each) => typeof each === 'string' && parseColor(each),
  );
  const hasPrimary = (): boolean =>
    Object.keys(theme).some((name) => /^(primary-color$|ha-color-primary-)/.test(name));
  return {
    ...(primary && !hasPrimary() && { 'primary-color': primary, 'state-icon-color': lightened(primary, -1) }),
    ...(accent && { 'accent-color': accent }),
  };
}
