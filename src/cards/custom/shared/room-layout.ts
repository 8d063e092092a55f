import type { Card, CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { padded, stacked } from '@/cards/kit/layout/block';
import { blockCard, CARD_INSET } from '@/cards/kit/layout/block-card';
import { iconLabel } from '@/cards/kit/text/icon-label';
import type { Control } from '@/entities/actions';
import { inkOn } from '@/scene/chart/paint';
import type { Color } from '@/scene/nodes';
import { box, group, rect } from '@/scene/shapes';
import { cellGrid, type Cell } from './cells';

export interface Room {
  title?: string;
  icon?: string;
  iconColor?: Color;
  /** An opaque colour behind the title. */
  ground?: Color;
  control?: Control;
  /** Each starts a new row. */
  groups: Cell[][];
  across: number;
}

const HEADING_HEIGHT = 52;
const SIDE = 6;

/** A heading above rows of entities, which is what the cards for a room have in common. */
export function roomLayout(context: CardContext, room: Room): Card {
  const groups = room.groups.filter((cells) => cells.length > 0);
  const hasHeading = Boolean(room.title || room.icon);
  return blockCard(context, {
    masonrySize: 1 + groups.length,
    layOut(width) {
      const inner = Math.max(1, width - 2 * SIDE);
      const grids = groups.map((cells) => cellGrid(context.theme, cells, inner, room.across));
      const top = hasHeading && !room.ground ? 0 : SIDE;
      return stacked([
        ...(hasHeading ? [heading(context, room, width, grids.length > 0)] : []),
        ...(grids.length > 0 ? [padded(stacked(grids), { left: SIDE, top, bottom: SIDE })] : []),
      ]);
    },
  });
}

function heading({ theme }: CardContext, room: Room, width: number, hasMore: boolean): Block {
  const { ground, title, icon, iconColor } = room;
  const area = rect(0, 0, width, HEADING_HEIGHT);
  const radius = theme.cardRadius;
  const style = { size: 18, minSize: 14, weight: 500, color: ground ? inkOn(ground) : theme.text } as const;
  const label = iconLabel({ icon, iconColor, iconSize: 24, gap: 10, label: title, style });
  // Its lower corners are cut off where the card goes on.
  const band = box({ ...area, height: area.height + (hasMore ? radius : 0) }, { fill: ground, radius });
  const nodes = [
    ...(ground ? [group(area, [band], { clip: 0 })] : []),
    ...label.draw(rect(CARD_INSET, 0, Math.max(1, width - 2 * CARD_INSET), area.height)),
    ...controlArea(area, room.control, radius),
  ];
  return { ...area, nodes, keepWithNext: hasMore };
}
