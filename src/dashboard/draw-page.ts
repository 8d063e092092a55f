import type { SceneNode } from '@/scene/nodes';
import { group, rect } from '@/scene/shapes';
import type { Theme } from '@/scene/theme';
import { scaled } from '@/scene/transform';
import type { PageItem } from './paginate';
import { bottomOf } from './placed';

export function drawPage(items: PageItem[], theme: Theme): SceneNode[] {
  return [...new Set(items.map((item) => item.section))].map((section) => {
    const inside = items.filter((item) => item.section === section);
    const left = Math.min(...inside.map((item) => item.x));
    const top = Math.min(...inside.map((item) => item.y));
    const right = Math.max(...inside.map((item) => item.x + item.width));
    const cards = inside.map((item) => drawItem({ ...item, x: item.x - left, y: item.y - top }, theme));
    return group(rect(left, top, right - left, bottomOf(inside) - top), cards, { role: 'section' });
  });
}

function drawItem(item: PageItem, theme: Theme): SceneNode {
  const { card, width, height, slice, shrunkFrom } = item;
  if (slice) {
    const entire = rect(0, -slice.offset, width, slice.wholeHeight);
    return group(item, [group(entire, card.draw(entire))], { clip: theme.cardRadius });
  }
  const factor = height / (shrunkFrom ?? height) || 1;
  return group(item, scaled(card.draw({ width: width / factor, height: height / factor }), factor));
}
