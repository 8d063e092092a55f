import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import { inEachMode, twoTone } from './modes';
import type { Color, Hex } from './nodes';

// The plug-ins that fewer views need are in `css-color.ts` and `mix.ts`.
extend([a11y]);

/** Multiplies the colour's opacity. */
export function faded(color: Hex, opacity: number): Hex;
export function faded(color: Color, opacity: number): Color;
export function faded(color: Color, opacity: number): Color {
  if (typeof color !== 'string') return twoTone(faded(color.light, opacity), faded(color.dark, opacity));
  const present = color.length === 9 ? parseInt(color.slice(7), 16) : 255;
  const alpha = Math.round(present * Math.min(1, Math.max(0, opacity)));
  return color.slice(0, 7) + alpha.toString(16).padStart(2, '0');
}

export function opaque(color: Color): Color {
  return inEachMode([color], (hex) => hex.slice(0, 7));
}

export function opacityOf(hex: Hex): number {
  return hex.length === 9 ? parseInt(hex.slice(7), 16) / 255 : 1;
}

export function contrast(one: Hex, other: Hex): number {
  return colord(one).contrast(other);
}

/** White reads better on it than black. */
export function isDarkGround(ground: Hex): boolean {
  return contrast(ground, '#ffffff') >= contrast(ground, '#000000');
}
