import { colord, extend } from 'colord';
import mixing from 'colord/plugins/mix';
import { inEachMode } from './modes';
import type { Color, Hex } from './nodes';

extend([mixing]);

export function mixed(from: Hex, to: Hex, share: number): Hex;
export function mixed(from: Color, to: Color, share: number): Color;
export function mixed(from: Color, to: Color, share: number): Color {
  return inEachMode([from, to], (start, end) => colord(start).mix(end, share).toHex());
}
