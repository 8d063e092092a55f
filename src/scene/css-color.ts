import { colord, extend } from 'colord';
import names from 'colord/plugins/names';
import type { Hex } from './nodes';

extend([names]);

/** A CSS colour as a scene colour. */
export function parseColor(css: string): Hex | undefined {
  const color = colord(css.trim());
  return color.isValid() ? color.toHex() : undefined;
}
