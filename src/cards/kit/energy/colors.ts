import { paletteColor } from '@/entities/palette';
import { mixed } from '@/scene/mix';
import type { Color } from '@/scene/nodes';
import { byMode, type Theme } from '@/scene/theme';
import type { SourceType } from '@/snapshot/resources/energy';

/** By the names of the frontend's `--energy-…-color` variables, for light and where it differs for dark. */
const COLORS = {
  'grid-consumption': ['#488fc2'],
  'grid-return': ['#8353d1', '#a280db'],
  solar: ['#ff9800'],
  'non-fossil': ['#0f9d58'],
  'battery-out': ['#4db6ac'],
  'battery-in': ['#f06292'],
  // The frontend keeps its dark red on a dark card, where a thin line of it cannot be seen.
  gas: ['#8e021b', '#c8394f'],
  water: ['#00bcd4'],
} satisfies Record<string, [Color, Color?]>;

export function energyColor(theme: Theme, name: keyof typeof COLORS, index: number = 0): Color {
  const [light, dark = light]: [Color, Color?] = COLORS[name];
  const base = theme.variables[`energy-${name}-color`] ?? byMode(theme, light, dark);
  const shade = index === 0 ? base : mixed(base, byMode(theme, '#000000', '#ffffff'), 1 - 0.75 ** index);
  return theme.variables[`energy-${name}-color-${index}`] ?? shade;
}

/** Of what a source gives or takes. Further sources of a type have shades of it. */
export function sourceColor(
  theme: Theme,
  type: SourceType,
  takes: boolean = false,
  index: number = 0,
): Color {
  if (type === 'home') return theme.primary;
  if (type === 'grid') return energyColor(theme, takes ? 'grid-return' : 'grid-consumption', index);
  if (type === 'battery') return energyColor(theme, takes ? 'battery-in' : 'battery-out', index);
  return energyColor(theme, type, index);
}

export function untrackedColor(theme: Theme): Color {
  return paletteColor(theme, 'grey') ?? theme.secondaryText;
}
