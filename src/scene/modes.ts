import type { Color, Hex } from './nodes';

// A widget that follows the system hands Android a light and a dark picture. They seldom differ in more
// than colour, so both are drawn as one scene, in which a colour may have a value for each mode.

export type Mode = 'light' | 'dark';

/** The pictures differ in more than colour, so each has to be drawn by itself. */
export class ModesDifferError extends Error {}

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

/** Asks something of colours that decides more than a colour. Throws unless both modes answer alike. */
export function inBothModes(colors: Color[], ask: (...hexes: Hex[]) => boolean): boolean {
  const answer = (mode: Mode): boolean => ask(...colors.map((color) => hexIn(mode, color)));
  const light = answer('light');
  if (light !== answer('dark')) throw new ModesDifferError();
  return light;
}
