import type { IconBadge } from '@/entities/icon-badge';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';

export const TILE_ICON_SIZE = 36;
const BADGE_SIZE = 16;
const BADGE_OVERHANG = 3;

export interface CornerBadge extends IconBadge {
  /** A few characters, shown instead of the icon. */
  text?: string;
}

export interface TileIcon {
  icon: string;
  color: Color;
  /** The tinted disc behind the icon, by which the frontend marks an icon that can be tapped. */
  disc: boolean;
  /** Shown instead of the icon, from the top left of a square of `TILE_ICON_SIZE`. */
  picture?: SceneNode[];
  /** The picture is round unless this says otherwise. */
  pictureRadius?: number;
  badge?: CornerBadge;
  /** A tap has changed the state, and the server has not confirmed it yet. */
  pending?: boolean;
}

export function tileIcon(area: Rect, parts: TileIcon): SceneNode[] {
  const radius = area.width / 2;
  const { color, picture, pending } = parts;
  const face = picture?.length
    ? [group(area, picture, { clip: parts.pictureRadius ?? radius })]
    : [
        ...(parts.disc ? [box(area, { fill: faded(color, pending ? 0.1 : 0.2), radius })] : []),
        icon(area, parts.icon, pending ? faded(color, 0.6) : color),
      ];
  return [
    ...face,
    ...(pending ? [box(area, { border: color, radius })] : []),
    ...(parts.badge?.icon || parts.badge?.text ? [cornerBadge(area, parts.badge)] : []),
  ];
}

function cornerBadge(iconArea: Rect, { icon: name = '', text: label, color }: CornerBadge): SceneNode {
  const left = iconArea.x + iconArea.width + BADGE_OVERHANG - BADGE_SIZE;
  const area = rect(left, iconArea.y - BADGE_OVERHANG, BADGE_SIZE, BADGE_SIZE);
  return group(area, [
    box(whole(area), { fill: color, radius: BADGE_SIZE / 2 }),
    label
      ? text(whole(area), label, { size: 10, minSize: 7, weight: 700, color: '#ffffff', align: 'center' })
      : icon(whole(area), name, '#ffffff', 12),
  ]);
}
