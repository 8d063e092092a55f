import { sumBy } from '@/libraries/es-toolkit';

/** What an entry of the index stands for: one destination, or a run of them that opens a sheet of its own. */
export type Run<Item> = Item[];

/**
 * The entries of a sheet with so many cells. Where the destinations are too many, each kind is gathered
 * into runs that a further sheet can hold, so that cells² of them are two taps from the first sheet. The
 * last kind is the first to be gathered whole.
 */
export function entriesOf<Item>(
  kinds: Item[][],
  cells: number,
  startsRun: (item: Item) => boolean,
): Run<Item>[] {
  const [first = [], ...others] = kinds.filter((kind) => kind.length > 0);
  const singly = (items: Item[]): Run<Item>[] => items.map((item) => [item]);
  const otherCount = sumBy(others, (kind) => kind.length);
  if (first.length + otherCount <= cells) return singly([...first, ...others.flat()]);
  const needed = (kind: Item[]): number => Math.ceil(kind.length / cells);
  const isListed = otherCount <= cells / 2 && needed(first) + otherCount <= cells;
  const isNear = needed(first) + sumBy(others, needed) <= cells;
  const rest = others.flatMap((kind) =>
    isListed ? singly(kind) : runsOf(kind, isNear ? needed(kind) : 1, cells, startsRun),
  );
  if (rest.length >= cells) return runsOf(kinds.flat(), cells, cells, startsRun);
  return [...runsOf(first, cells - rest.length, cells, startsRun), ...rest];
}

/** At most `count` runs. They begin where `startsRun` asks, as far as that leaves none longer than need be. */
function runsOf<Item>(
  items: Item[],
  count: number,
  cells: number,
  startsRun: (item: Item) => boolean,
): Run<Item>[] {
  if (items.length <= count) return items.map((item) => [item]);
  const longest = Math.max(cells, Math.ceil(items.length / count));
  const runs: Run<Item>[] = [];
  for (let from = 0; from < items.length;) {
    const [left, runsLeft] = [items.length - from, count - runs.length];
    const even = Math.ceil(left / runsLeft);
    const least = Math.max(1, Math.ceil(even / 2), left - (runsLeft - 1) * longest);
    const most = Math.min(longest, 2 * even, left - (runsLeft - 1));
    let length = even;
    for (let each = least, nearest = Infinity; each <= most; each++) {
      const next = items[from + each];
      if (next !== undefined && startsRun(next) && Math.abs(each - even) < nearest)
        [length, nearest] = [each, Math.abs(each - even)];
    }
    runs.push(items.slice(from, (from += length)));
  }
  return runs;
}
