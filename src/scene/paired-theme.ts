import { remembered } from '@/remembered';
import { ModesDifferError, twoTone } from './modes';
import type { Color } from './nodes';
import type { Theme } from './theme';

// Cards tell by its identity whether a theme is their view's.
const pairs = new WeakMap<Theme, WeakMap<Theme, Theme>>();

/** The theme that draws in both of these at once. Throws if they differ in more than colours. */
export function pairedTheme(light: Theme, dark: Theme): Theme {
  if (light === dark) return light;
  const known = remembered(pairs, light, () => new WeakMap<Theme, Theme>());
  return remembered(known, dark, () => paired(light, dark));
}

function paired(light: Theme, dark: Theme): Theme {
  const { mode, cardRadius, variables, ...colors } = light;
  if (cardRadius !== dark.cardRadius || (mode === 'dark' && dark.mode === 'light'))
    throw new ModesDifferError();
  if (Object.keys(variables).length !== Object.keys(dark.variables).length) throw new ModesDifferError();
  return {
    ...twoTones(colors, dark),
    mode: mode === dark.mode ? mode : 'both',
    cardRadius,
    variables: twoTones(variables, dark.variables),
  };
}

function twoTones<Name extends string>(
  light: Record<Name, Color>,
  dark: Partial<Record<NoInfer<Name>, Color>>,
): Record<Name, Color> {
  const both = { ...light };
  for (const name in light) {
    const onDark = dark[name];
    if (onDark === undefined) throw new ModesDifferError();
    both[name] = twoTone(light[name], onDark);
  }
  return both;
}
