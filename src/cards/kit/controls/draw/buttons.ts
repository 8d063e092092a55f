import { faded } from '@/scene/color';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { centred, columns, inset } from '@/scene/shapes';
import { text } from '@/scene/text';
import { iconLabel } from '../../text/icon-label';
import { visibleColor } from '../../entities/visible-color';
import type { Button, ControlLook } from '../model';
import {
  buttonTap,
  FINGER,
  fingersAcross,
  ground,
  ICON_SIZE,
  inkOf,
  inkOn,
  placesAcross,
  tapZones,
  valueBox,
} from './style';

const GAP = 12;
const LEAST_GAP = 4;
/** With fewer places, one that leads to the rest would crowd out too much. */
const LEAST_PLACES_WITH_MORE = 3;

const FONT = { size: 14, minSize: 11, weight: 500 } as const;
const TEXT_INSET = 4;
const ICON_GAP = 6;

function fitsIcon(area: Rect, button: Pick<Button, 'icon' | 'text'>): boolean {
  if (!button.icon || !button.text) return true;
  return ICON_SIZE + ICON_GAP + textWidth(button.text, FONT) <= area.width - 2 * TEXT_INSET;
}

/** The one size at which all the texts fit buttons of a width, so that a row of them looks even. */
export function sharedTextSize(buttons: Button[], width: number): number {
  const widest = Math.max(...buttons.map(({ text: content = '' }) => textWidth(content, FONT)));
  const fitting = Math.floor((FONT.size * (width - 2 * TEXT_INSET) * 10) / Math.max(1, widest)) / 10;
  return Math.max(FONT.minSize, Math.min(FONT.size, fitting));
}

/** A button's icon and text, centred. The icon goes first where both do not fit. */
export function buttonFace(
  area: Rect,
  button: Pick<Button, 'icon' | 'text'>,
  color: Color,
  size: number = FONT.size,
): SceneNode[] {
  const room = inset(area, button.text ? TEXT_INSET : 0, 0);
  const style = { ...FONT, size, color };
  const parts = {
    icon: button.icon,
    label: button.text,
    iconSize: Math.min(ICON_SIZE, area.width),
    gap: ICON_GAP,
    style,
  };
  const both = iconLabel(parts);
  // The width of other scripts is only estimated, so a lone text is left to centre itself.
  if (button.text && (!button.icon || !fitsIcon(area, button)))
    return [text(room, button.text, { ...style, align: 'center' })];
  return both.draw(centred(room, Math.min(both.width, room.width), room.height));
}

export function drawButton(area: Rect, button: Button, look: ControlLook, reach: Rect = area): SceneNode[] {
  if (button.selected && look.isQuiet && !look.pending) {
    const color = button.color ?? look.color;
    return [
      ground(area, look, faded(color, 0.2)),
      ...buttonFace(area, button, visibleColor(look.theme, color)),
      ...buttonTap(reach, look, button),
    ];
  }
  const ink = button.selected ? inkOn(look, button.color, button.text ? 3 : 1.5) : inkOf(look, button);
  return [
    button.selected ? valueBox(area, look, button.color) : ground(area, look),
    ...buttonFace(area, button, ink),
    ...buttonTap(reach, look, button),
  ];
}

/** Equal cells, whose gaps shrink before they do. Narrow ones reach into the gaps for their taps. */
function cellsOf(area: Rect, count: number): { cell: Rect; reach: Rect }[] {
  const spare = (area.width - count * FINGER) / Math.max(1, count - 1);
  const reaches = tapZones(area, count);
  return columns(area, count, Math.min(GAP, Math.max(LEAST_GAP, spare))).map((cell, at) => ({
    cell,
    reach: cell.width < FINGER ? (reaches[at] as Rect) : cell,
  }));
}

/** So many of the buttons, in their order. */
function keptOf(buttons: Button[], count: number): Button[] {
  if (buttons.length <= count) return buttons;
  const ranked = [...buttons.filter(({ isMain }) => isMain), ...buttons.filter(({ isMain }) => !isMain)];
  return buttons.filter((button) => ranked.indexOf(button) < count);
}

export function buttonRow(area: Rect, buttons: Button[], look: ControlLook): SceneNode[] {
  const places = placesAcross(area.width);
  const more = buttons.length > places && places >= LEAST_PLACES_WITH_MORE ? look.more?.() : undefined;
  const shown = more ? [...keptOf(buttons, places - 1), more] : keptOf(buttons, places);
  const cells = cellsOf(area, shown.length);
  // Where one text needs its icon's room, all lose theirs, so that the row stays even.
  const hasIcons = cells.every(({ cell }, at) => fitsIcon(cell, shown[at] as Button));
  return cells.flatMap(({ cell, reach }, at) => {
    const button = shown[at] as Button;
    return drawButton(cell, hasIcons || !button.text ? button : { ...button, icon: undefined }, look, reach);
  });
}

export function swatchRow(area: Rect, swatches: Button[], look: ControlLook): SceneNode[] {
  const shown = swatches.slice(0, fingersAcross(area.width));
  return cellsOf(area, shown.length).flatMap(({ cell, reach }, at) => {
    const swatch = shown[at] as Button;
    const fill = faded(swatch.color ?? look.color, look.disabled ? 0.2 : 1);
    return [{ ...ground(cell, look, fill), border: look.theme.divider }, ...buttonTap(reach, look, swatch)];
  });
}
