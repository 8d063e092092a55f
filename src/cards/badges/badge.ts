import type { Badge } from '@/cards/core/badge';
import { controlArea } from '@/cards/kit/actions/control';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, inset, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

export const BADGE_HEIGHT = 36;
const ICON_SIZE = 18;
const PICTURE_SIZE = 30;
const GAP = 8;
/** With the border. */
const PADDING = 13;
/** Half the gap between badges, so that one at the view's edge is still a finger wide and high. */
const TAP_MARGIN = 4;
const LABEL = { size: 10, weight: 500 } as const;
const CONTENT = { size: 12, weight: 500 } as const;

function textStart({ icon: name }: Badge): number {
  return name ? PADDING - 4 + ICON_SIZE + GAP : PADDING;
}

export function badgeWidth(badge: Badge): number {
  const { label = '', content } = badge;
  if (!content) return BADGE_HEIGHT;
  return textStart(badge) + Math.max(textWidth(label, LABEL), textWidth(content, CONTENT)) + PADDING;
}

export function drawBadge(area: Rect, badge: Badge, theme: Theme): SceneNode[] {
  const { label, content, tint } = badge;
  const radius = BADGE_HEIGHT / 2;
  const symbol = { ...area, width: BADGE_HEIGHT };
  const line = (y: number, height: number): Rect =>
    rect(area.x + textStart(badge), area.y + y, area.width - textStart(badge) - PADDING, height);
  return [
    box(area, { fill: theme.card, border: theme.divider, radius }),
    ...(tint ? [box(area, { fill: tint, radius })] : []),
    ...(badge.icon
      ? (badge.picture?.(centred(symbol, PICTURE_SIZE), PICTURE_SIZE / 2) ?? [
          icon(symbol, badge.icon, badge.color ?? theme.secondaryText, ICON_SIZE),
        ])
      : []),
    ...(label && content ? [text(line(4, 13), label, { ...LABEL, color: theme.secondaryText })] : []),
    ...(content
      ? [text(label ? line(15, 16) : line(0, BADGE_HEIGHT), content, { ...CONTENT, color: theme.text })]
      : []),
    ...controlArea(inset(area, -TAP_MARGIN), badge.control, radius + TAP_MARGIN),
  ];
}
