import type { Color, Hex } from './nodes';

// A widget that follows the system hands Android a light and a dark picture. They seldom differ in more
// than colour, so both are drawn as one scene, in which a colour may have a value for each mode.

export type Mode = 'light' | 'dark';

/** One drawing for both modes. Where they differ in more than colour, it follows the light one and says so. */
export interface Pairing {
  /** The scene does not hold the dark picture. */
  isUneven: boolean;
}

/** A class, so that it can be told from whatever a config holds. */
export class TwoTone {
  constructor(
    readonly light: Hex,
    readonly dark: Hex,
  ) {}

  /** d3 groups by this, so that marks of equal colour share a path. */
  valueOf(): string {
    return this.light + this.dark;
  }
}

export function hexIn(mode: Mode, color: Color): Hex {
  return typeof color === 'string' ? color : color[mode];
}

export function twoTone(onLight: Color, onDark: Color): Color {
  const light = hexIn('light', onLight);
  const dark = hexIn('dark', onDark);
  return light === dark ? light : new TwoTone(light, dark);
}

/** Works a colour out from others, once for each mode if they differ. */
export function inEachMode<const Colors extends readonly (Color | undefined)[]>(
  colors: Colors,
  derive: (...hexes: { [At in keyof Colors]: Colors[At] extends Color ? Hex : Hex | undefined }) => Color,
): Color {
  const from = derive as (...hexes: (Color | undefined)[]) => Color;
  if (colors.every((color) => typeof color !== 'object')) return from(...colors);
  const derived = (mode: Mode): Color => from(...colors.map((color) => color && hexIn(mode, color)));
  return twoTone(derived('light'), derived('dark'));
}

/** Asks something of a theme's colours that decides more than a colour. */
export function inBothModes(
  { pairing }: { pairing?: Pairing },
  colors: Color[],
  ask: (...hexes: Hex[]) => boolean,
): boolean {
  const answer = (mode: Mode): boolean => ask(...colors.map((color) => hexIn(mode, color)));
  const light = answer('light');
  if (pairing && light !== answer('dark')) pairing.isUneven = true;
  return light;
}
