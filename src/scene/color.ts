import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import mixing from 'colord/plugins/mix';
import names from 'colord/plugins/names';
import type { Color } from './nodes';

extend([names, a11y, mixing]);

/** A CSS colour as a scene colour. */
export function parseColor(css: string): Color | undefined {
  const color = colord(css.trim());
  return color.isValid() ? color.toHex() : undefined;
}

/** Multiplies the colour's opacity. */
export function faded(color: Color, opacity: number): Color {
  const present = color.length === 9 ? parseInt(color.slice(7), 16) : 255;
  const alpha = Math.round(present * Math.min(1, Math.max(0, opacity)));
  return color.slice(0, 7) + alpha.toString(16).padStart(2, '0');
}

export function mixed(from: Color, to: Color, share: number): Color {
  return colord(from).mix(to, share).toHex();
}

export function contrast(one: Color, other: Color): number {
  return colord(one).contrast(other);
}
