import type { Block } from '@/cards/core/row';
import { paletteColor } from '@/entities/palette';
import { ICONS, type AlertType } from '@/markdown/markup';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { box, rect, whole } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { layered, padded } from '../layout/block';
const PADDING = 8;
const ICON_ROOM = 40;

export function isAlertType(value: unknown): value is AlertType {
  return Object.keys(ICONS).includes(String(value));
}

/** A tinted box with an icon, around content that is laid out for the width left. */
export function alertBlock(
  theme: Theme,
  type: AlertType,
  width: number,
  layOut: (width: number) => Block,
): Block {
  const color = paletteColor(theme, type) ?? theme.primary;
  const content = layOut(Math.max(1, width - ICON_ROOM - PADDING));
  const above = PADDING + Math.max(0, 24 - content.height) / 2;
  const block = { ...padded(content, { top: above, bottom: above, left: ICON_ROOM }), width };
  return layered(block, [
    box(whole(block), { fill: faded(color, 0.12), radius: 4 }),
    icon(rect(PADDING, PADDING, 24, 24), ICONS[type], color),
  ]);
}
