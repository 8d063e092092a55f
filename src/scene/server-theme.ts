import { colord } from 'colord';
import { contrast } from './color';
import { parseColor } from './css-color';
import { mixed } from './mix';
import type { Hex } from './nodes';
import { darkTheme, isDark, lightTheme, type Theme } from './theme';

/** WCAG's for body text. */
export const LEAST_CONTRAST = 4.5;
const DEEPEST_REFERENCE = 8;
const LONGEST_VALUE = 200;

/** A theme's CSS variables, by name without the leading dashes. */
export type Variables = Record<string, string>;

/**
 * The theme that a server theme's variables make of the default one. Many themes count on a background
 * picture, which is not drawn, so colours are made solid and text is kept legible on both grounds.
 */
export function themeFrom(css: Variables, base: Theme<Hex>): Theme<Hex> {
  if (Object.keys(css).length === 0) return base;
  const values = { ...variablesOf(base), ...css };
  const lookUp = (name: string): unknown => values[name];
  const variables: Record<string, Hex> = {};
  for (const name of Object.keys(css)) {
    const color = parseColor(substituted(css[name] ?? '', lookUp));
    if (color) variables[name] = color;
  }
  const first = (...names: string[]): Hex | undefined => names.map((name) => variables[name]).find(Boolean);

  const ground = laidOver(
    first('lovelace-background', 'primary-background-color') ?? base.background,
    base.background,
  );
  const card = laidOver(first('ha-card-background', 'card-background-color') ?? base.card, ground);
  const plain = colord(card).isDark() ? darkTheme : lightTheme;
  const text = legible(first('primary-text-color') ?? plain.text, [card], plain);
  const background =
    [ground, plain.background].find((each) => contrast(text, each) >= LEAST_CONTRAST) ?? card;
  const secondaryText = legible(
    first('secondary-text-color') ?? plain.secondaryText,
    [card, background],
    plain,
  );
  const radius = /^(\d+(\.\d+)?)(px)?$/.exec(substituted(css['ha-card-border-radius'] ?? '', lookUp));
  return {
    ...plain,
    background,
    card,
    text,
    secondaryText,
    cardRadius: radius ? Math.min(Number(radius[1]), 28) : plain.cardRadius,
    divider: first('divider-color') ?? plain.divider,
    disabledText: first('disabled-text-color') ?? plain.disabledText,
    primary: first('primary-color') ?? plain.primary,
    accent: first('accent-color') ?? plain.accent,
    error: first('error-color') ?? plain.error,
    warning: first('warning-color') ?? plain.warning,
    success: first('success-color') ?? plain.success,
    variables: { ...variables, 'primary-text-color': text, 'secondary-text-color': secondaryText },
  };
}

/** The solid colour that a see-through one has on a solid ground. */
export function laidOver(color: Hex, ground: Hex): Hex {
  const [top, below] = [colord(color).toRgb(), colord(ground).toRgb()];
  const channel = (name: 'r' | 'g' | 'b'): number => top[name] * top.a + below[name] * (1 - top.a);
  return colord({ r: channel('r'), g: channel('g'), b: channel('b') }).toHex();
}

/** The colour, moved towards black or white as far as it must be. */
function legible(color: Hex, grounds: [Hex, ...Hex[]], plain: Theme<Hex>): Hex {
  const solid = laidOver(color, grounds[0]);
  const isLegible = (each: Hex): boolean =>
    grounds.every((ground) => contrast(each, ground) >= LEAST_CONTRAST);
  if (isLegible(solid)) return solid;
  const extremes = isDark(plain) ? ['#ffffff', '#000000'] : ['#000000', '#ffffff'];
  const steps = extremes.flatMap((extreme) =>
    [0.2, 0.4, 0.6, 0.8, 1].map((share) => mixed(solid, extreme, share)),
  );
  return steps.find(isLegible) ?? plain.text;
}

/** Replaces each `var()`, the innermost first. A loop of references ends as text that is no colour. */
export function substituted(value: string, lookUp: (name: string) => unknown): string {
  let result = value.trim();
  for (
    let depth = 0;
    depth < DEEPEST_REFERENCE && result.includes('var(') && result.length < LONGEST_VALUE;
    depth += 1
  ) {
    result = result.replace(
      /var\(\s*--([\w-]+)\s*(?:,((?:[^()]|\([^()]*\))*))?\)/g,
      (_, name: string, fallback: string = 'unset') => (valueOf(name, lookUp) ?? fallback).trim(),
    );
  }
  return result;
}

/** The frontend gives each colour a twin, `rgb-` and its name, that holds the three channels. */
function valueOf(name: string, lookUp: (name: string) => unknown): string | undefined {
  const own = lookUp(name);
  if (typeof own === 'string' || !name.startsWith('rgb-')) return typeof own === 'string' ? own : undefined;
  const color = parseColor(String(lookUp(name.slice('rgb-'.length))));
  const { r, g, b } = colord(color ?? '').toRgb();
  return color && `${r}, ${g}, ${b}`;
}

function variablesOf(theme: Theme<Hex>): Variables {
  return {
    'primary-color': theme.primary,
    'accent-color': theme.accent,
    'primary-background-color': theme.background,
    'card-background-color': theme.card,
    'primary-text-color': theme.text,
    'secondary-text-color': theme.secondaryText,
    'disabled-text-color': theme.disabledText,
    'divider-color': theme.divider,
  };
}
