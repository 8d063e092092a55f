import type { CellNeeds } from '@/cards/core/cell';
import { range, sum } from '@/libraries/d3-array';
import type { Rect } from '@/scene/nodes';
import { columns } from '@/scene/shapes';
import { times } from '@/scene/transform';

export const GAP = 6;
const MOST_ACROSS = 6;
const MOST_LARGE_ACROSS = 3;
/** A card that wishes for more is a large one, and is not put in a row with tiles if that can be helped. */
const TALLEST_SMALL = 112;
/** A card goes without so much of a larger font sooner than have its page rearranged or split. */
const MOST_FORGONE = 1.3;

interface Arrangement {
  cells: Rect[];
  score: number;
}

/**
 * A cell for each card, in their order, that together fill the area. Of the regular grids that meet all
 * their needs it is the one that comes nearest to their wishes. Undefined if there is none.
 * On a canvas that is enlarged by `scale`, the cells keep their places on the screen while they suffice.
 */
export function arrange(cards: CellNeeds[], area: Rect, scale: number = 1): Rect[] | undefined {
  const kept =
    scale > 1 ? arrange(cards, times(area, scale))?.map((cell) => times(cell, 1 / scale)) : undefined;
  const spared = Math.min(scale, MOST_FORGONE);
  const suffices = ({ width, height }: Rect, at: number): boolean =>
    (cards[at] as CellNeeds).leastHeight(width * spared + 0.01) <= height * spared + 0.01;
  if (kept?.every(suffices)) return kept;
  return best([inRows(cards, area), inHalves(cards, area)])?.cells;
}

function best(all: (Arrangement | undefined)[]): Arrangement | undefined {
  return all.reduce(
    (one, other) => (other && (!one || other.score > one.score + 1e-6) ? other : one),
    undefined,
  );
}

function isLarge({ wish }: CellNeeds): boolean {
  return wish.height > TALLEST_SMALL;
}

function inRows(cards: CellNeeds[], area: Rect): Arrangement | undefined {
  const largeCounts = cards.some(isLarge) ? range(1, MOST_LARGE_ACROSS + 1) : [];
  return best(
    range(1, Math.min(cards.length, MOST_ACROSS) + 1)
      .flatMap((across) => [...largeCounts, undefined].map((large) => rowsOf(cards, across, large)))
      .map((rows) => filled(rows, area)),
  );
}

/** A large card beside the small ones that follow it, or after them. */
function inHalves(cards: CellNeeds[], area: Rect): Arrangement | undefined {
  const turn = cards.findIndex((card, at) => at > 0 && isLarge(card) !== isLarge(cards[0] as CellNeeds));
  if (turn < 0) return undefined;
  const [start, end] = columns(area, 2, GAP) as [Rect, Rect];
  const [one, other] = [inRows(cards.slice(0, turn), start), inRows(cards.slice(turn), end)];
  return one && other && { cells: [...one.cells, ...other.cells], score: one.score + other.score };
}

/** With `largeAcross`, large and small cards keep to rows of their own. */
function rowsOf(cards: CellNeeds[], across: number, largeAcross: number | undefined): CellNeeds[][] {
  const rows: CellNeeds[][] = [];
  for (const card of cards) {
    const row = rows.at(-1);
    const isAlike = row?.[0] && (largeAcross === undefined || isLarge(row[0]) === isLarge(card));
    if (
      isAlike &&
      !card.spansRow &&
      !row[0]?.spansRow &&
      row.length < ((isLarge(card) && largeAcross) || across)
    )
      row.push(card);
    else rows.push([card]);
  }
  return rows;
}

/** Spare height goes first to the rows that wish for more, and then to all but headings. */
function filled(rows: CellNeeds[][], area: Rect): Arrangement | undefined {
  const sized = rows.map((row) => {
    const width = (area.width + GAP) / row.length - GAP;
    const least = Math.max(...row.map((card) => card.leastHeight(width)));
    const wish = Math.max(least, ...row.map((card) => card.wish.height));
    return { row, least, wish, growth: row[0]?.spansRow ? 0 : wish };
  });
  const room = area.height - GAP * (rows.length - 1);
  const [least, wished] = [sum(sized, (each) => each.least), sum(sized, (each) => each.wish)];
  if (least > room + 0.01) return undefined;

  let y = area.y;
  const cells = sized.flatMap((each) => {
    const height =
      wished > room + 0.01
        ? each.least + ((each.wish - each.least) * (room - least)) / (wished - least)
        : each.wish + (each.growth * (room - wished)) / (sum(sized, ({ growth }) => growth) || 1);
    y += height + GAP;
    return columns({ ...area, y: y - height - GAP, height }, each.row.length, GAP);
  });
  return { cells, score: sum(rows.flat(), (card, at) => scoreOf(card, cells[at] as Rect)) };
}

/** Zero for a cell that meets the wish. Room beyond it counts a little against, more so if it is all in one direction. */
function scoreOf({ wish }: CellNeeds, cell: Rect): number {
  const [across, down] = [Math.log(cell.width / wish.width), Math.log(cell.height / wish.height)];
  return 1.5 * Math.min(0, across) + Math.min(0, down) - 0.1 * (across - down) ** 2;
}
