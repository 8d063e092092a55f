import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { text, type TextStyle } from '@/scene/text';

export interface IconLabel {
  icon?: string;
  /** The text's colour unless it is given. */
  iconColor?: Color;
  iconSize: number;
  gap: number;
  label?: string;
  style: TextStyle;
}

/** An icon and then a text, either of which may be absent. In a narrower area the text is shortened. */
export function iconLabel(parts: IconLabel): { width: number; draw(area: Rect): SceneNode[] } {
  const { iconSize, label, style } = parts;
  const textStart = parts.icon ? iconSize + (label ? parts.gap : 0) : 0;
  return {
    width: textStart + textWidth(label ?? '', style),
    draw(area) {
      const textArea = { ...area, x: area.x + textStart, width: area.width - textStart };
      const iconArea = { ...area, width: iconSize };
      return [
        ...(parts.icon ? [icon(iconArea, parts.icon, parts.iconColor ?? style.color, iconSize)] : []),
        ...(label && textArea.width > 0 ? [text(textArea, label, style)] : []),
      ];
    },
  };
}
