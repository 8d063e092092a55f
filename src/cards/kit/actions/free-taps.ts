import type { Control } from '@/entities/actions';
import { greatest } from '@/libraries/d3-array';
import { contains, intersection, overlaps } from '@/scene/areas';
import type { Rect, TapNode } from '@/scene/nodes';
import { centred, rect, tapArea } from '@/scene/shapes';

export interface Target {
  area: Rect;
  control: Control | undefined;
}

const FINGER = 44;
const SMALLEST = 8;

/**
 * Tap areas for things that lie anywhere, the later above the earlier. Each grows to a finger's size
 * if it has the room. Android lets areas nest but not cross, so one that is crossed is cut back.
 */
export function freeTaps(all: Target[], bounds: Rect): TapNode[] {
  const grown = (area: Rect): Rect =>
    centred(area, Math.max(FINGER, area.width), Math.max(FINGER, area.height));
  const targets = all.filter((target) => target.control);
  const placed: TapNode[] = [];
  for (const { area: own, control } of [...targets].reverse()) {
    const isCrowded = targets.some(
      ({ area }) => area !== own && overlaps(grown(area), grown(own)) && !contains(area, grown(own)),
    );
    const area = clearOf(intersection(isCrowded ? own : grown(own), bounds), placed);
    if (control && area) placed.unshift(tapArea(area, control.label, control.tap, 8));
  }
  return placed;
}

function clearOf(area: Rect, above: Rect[]): Rect | undefined {
  if (!(area.width >= SMALLEST && area.height >= SMALLEST)) return undefined;
  const crossing = above.find(
    (other) => overlaps(area, other) && (!contains(area, other) || contains(other, area)),
  );
  if (!crossing) return area;
  const { x, y, width, height } = area;
  const [right, bottom] = [crossing.x + crossing.width, crossing.y + crossing.height];
  const rests = [
    rect(x, y, crossing.x - x, height),
    rect(right, y, x + width - right, height),
    rect(x, y, width, crossing.y - y),
    rect(x, bottom, width, y + height - bottom),
  ];
  const largest = greatest(rests, (rest) => rest.width * rest.height);
  return largest && clearOf(largest, above);
}
