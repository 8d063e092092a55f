import { contrast, faded } from '@/scene/color';
import { inEachMode } from '@/scene/modes';
import type { BoxNode, Color, Rect, TapNode } from '@/scene/nodes';
import { box, centred, columns, tapArea } from '@/scene/shapes';
import type { Button, ControlLook } from '../model';

export const FINGER = 40;
export const ICON_SIZE = 20;
/** Tap zones may run this far into the card's padding, which gives a half-width tile a fourth one. */
export const OVERHANG = 8;
/** Open, stop and close are worth having narrower than a finger, down to this. */
const NARROWEST_OF_FEW = 28;
const FEW = 3;

export function radiusOf(look: ControlLook, area: Rect): number {
  return Math.min(look.radius ?? 12, area.height / 2, area.width / 2);
}

export function ground(area: Rect, look: ControlLook, fill: Color = look.theme.control): BoxNode {
  return box(area, { fill, radius: radiusOf(look, area) });
}

/** The part that shows the value. Pending, it is pale and outlined, as a pending tile's icon is. */
export function valueBox(area: Rect, look: ControlLook, color: Color = look.color): BoxNode {
  if (look.disabled) return ground(area, look, faded(look.theme.disabledText, 0.5));
  return look.pending
    ? { ...ground(area, look, faded(color, 0.4)), border: color }
    : ground(area, look, color);
}

/** For what stands on a `valueBox`. White, as in the frontend, unless that could not be read. */
export function inkOn(look: ControlLook, color: Color = look.color, least: number = 2): Color {
  if (look.pending || look.disabled) return look.theme.text;
  return inEachMode([color], (hex) => (contrast('#ffffff', hex) >= least ? '#ffffff' : '#141414'));
}

export function inkOf(look: ControlLook, { tap, atLimit }: Button): Color {
  return tap && !atLimit && !look.disabled ? look.theme.text : look.theme.disabledText;
}

/**
 * A finger high, even where the drawing is lower. A disabled button must not let the tap through to
 * the card beneath, so it refreshes: the state that disabled it may be out of date.
 */
export function buttonTap(area: Rect, look: ControlLook, { label, tap }: Button): TapNode[] {
  if (look.disabled) return [];
  const reach = centred(area, area.width, Math.max(area.height, FINGER));
  return [tapArea(reach, label, tap ?? { kind: 'refresh' }, radiusOf(look, area))];
}

export function fingersAcross(width: number): number {
  return Math.max(1, Math.floor(width / FINGER + 0.01));
}

/** How many buttons or options a control has room for. */
export function placesAcross(width: number): number {
  return Math.max(fingersAcross(width + OVERHANG), Math.min(FEW, Math.floor(width / NARROWEST_OF_FEW)));
}

/** Equal tap zones, which overhang the area's end as far as they must to be a finger wide. */
export function tapZones(area: Rect, count: number): Rect[] {
  const width = Math.max(area.width, Math.min(area.width + OVERHANG, count * FINGER));
  return columns({ ...area, width }, count);
}
