import type { Block } from '@/cards/core/row';
import { linesOf, lineWidth } from '@/cards/kit/layout/block';
import { flowLines, type FlowItem } from '@/cards/kit/layout/flow';
import type { ItemRow } from './sub-buttons';

export const ITEM_GAP = 2;
export const EDGE = 6;

export interface BubbleItems {
  /** The card's own buttons, which are the last to leave the name's side. */
  own: FlowItem[];
  main: FlowItem[];
  bottom: ItemRow[];
}

export interface Arrangement {
  beside: FlowItem[];
  besideWidth: number;
  lines: Block[];
}

/**
 * What has no room beside the name moves to a line below it. Where the card is too low for that,
 * as many as fit stay. `reserved` is the width that the icon and the name keep.
 */
export function arrange(
  { own, main, bottom }: BubbleItems,
  width: number,
  reserved: number,
  mostLines: number = Infinity,
): Arrangement {
  const room = width - reserved - EDGE;
  const fits = (items: FlowItem[]): boolean => lineWidth(items, ITEM_GAP) <= room;
  const linesFor = (rows: ItemRow[]): Block[] =>
    rows.flatMap(({ items, alignment }) => flowLines(items, width - 2 * EDGE, { gap: ITEM_GAP, alignment }));
  const all = [...main, ...own];
  const staying = [all, own].find(fits) ?? [];
  const moved = all.filter((item) => !staying.includes(item));
  const alignment = staying.length > 0 ? 'end' : 'center';
  // The card's own buttons are not parted by a line break.
  const groups = staying.length > 0 || lineWidth(moved, ITEM_GAP) <= width - 2 * EDGE ? [moved] : [own, main];
  const lines = linesFor([...groups.map((items) => ({ items, alignment })), ...bottom]);
  const [fitting = []] = linesOf([...own, ...main], room, ITEM_GAP);
  const isCramped = lines.length > mostLines;
  const beside = isCramped ? all.filter((item) => fitting.includes(item) && fits([item])) : staying;
  return {
    beside,
    besideWidth: Math.max(0, lineWidth(beside, ITEM_GAP)),
    lines: isCramped ? linesFor(bottom).slice(0, mostLines) : lines,
  };
}
