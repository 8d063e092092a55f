import { remembered } from '@/remembered';
import { twoTone, type Pairing } from './modes';
import type { Color } from './nodes';
import type { Theme } from './theme';

/** What a variable comes to in a theme that does not set it, if that is the same for every card. */
type DefaultOf = (theme: Theme, variable: string) => Color | undefined;

interface Pair {
  theme: Theme;
  /** The variables that have a value in one mode only. */
  lone: Set<string>;
}

const pairs = new WeakMap<Theme, WeakMap<Theme, Pair>>();
// Cards tell by its identity whether a theme is their view's.
const inUse = new WeakMap<Pairing, Map<Pair, Theme>>();

/** The theme that draws in both of these at once. */
export function pairedTheme(pairing: Pairing, light: Theme, dark: Theme, defaultOf?: DefaultOf): Theme {
  if (light.cardRadius !== dark.cardRadius || (light.mode === 'dark' && dark.mode === 'light'))
    pairing.isUneven = true;
  const known = remembered(pairs, light, () => new WeakMap<Theme, Pair>());
  const pair = remembered(known, dark, () => pairOf(light, dark, defaultOf));
  const used = remembered(inUse, pairing, () => new Map<Pair, Theme>());
  return remembered(used, pair, () => ({ ...pair.theme, pairing, variables: watched(pair, pairing) }));
}

function pairOf(light: Theme, dark: Theme, defaultOf?: DefaultOf): Pair {
  const { mode, pairing, cardRadius, variables, ...colors } = light;
  const theme = { ...light, variables: { ...dark.variables, ...variables } };
  if (mode === 'light' && dark.mode === 'dark') theme.mode = 'both';
  for (const name of Object.keys(colors) as (keyof typeof colors)[])
    theme[name] = twoTone(light[name], dark[name]);
  const lone: Pair['lone'] = new Set();
  for (const name in theme.variables) {
    const onLight = variables[name] ?? defaultOf?.(light, name);
    const onDark = dark.variables[name] ?? defaultOf?.(dark, name);
    if (onLight && onDark) theme.variables[name] = twoTone(onLight, onDark);
    else lone.add(name);
    if (!onLight) delete theme.variables[name];
  }
  return { theme, lone };
}

/** Themes set many variables for one mode that no card reads, and only one that is read makes a difference. */
function watched({ theme, lone }: Pair, pairing: Pairing): Theme['variables'] {
  if (lone.size === 0) return theme.variables;
  const variables = { ...theme.variables };
  for (const name of lone) {
    const get = (): Color | undefined => {
      pairing.isUneven = true;
      return theme.variables[name];
    };
    Object.defineProperty(variables, name, { get, enumerable: true });
  }
  return variables;
}
