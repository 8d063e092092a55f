import { groups, median, range } from '@/libraries/d3-array';
import { Float, isMapping, isTruthy, listOf, plain, str, type Callable } from './python';
import { TEST_FILTER } from './syntax';

type Table = Record<string, Callable>;

const at = (item: unknown, path: unknown): unknown =>
  path === undefined
    ? item
    : str(path)
        .split('.')
        .reduce((value, key) => (value as Record<string, unknown> | undefined)?.[key], item);

function compare(one: unknown, other: unknown): number {
  if (Array.isArray(one) && Array.isArray(other))
    return one.map((item, index) => compare(item, other[index])).find(Boolean) ?? one.length - other.length;
  const [left, right] = [plain(one), plain(other)] as [number, number];
  return left < right ? -1 : left > right ? 1 : 0;
}

function contains(whole: unknown, part: unknown): boolean {
  if (typeof whole === 'string') return whole.includes(str(part));
  return isMapping(whole) ? Object.hasOwn(whole, str(part)) : listOf(whole).map(plain).includes(plain(part));
}

const TESTS: [names: string, test: (value: unknown, other: unknown) => boolean][] = [
  ['eq == equalto', (value, other) => plain(value) === plain(other)],
  ['ne !=', (value, other) => plain(value) !== plain(other)],
  ['lt < lessthan', (value, other) => compare(value, other) < 0],
  ['le <=', (value, other) => compare(value, other) <= 0],
  ['gt > greaterthan', (value, other) => compare(value, other) > 0],
  ['ge >=', (value, other) => compare(value, other) >= 0],
  ['in', (value, other) => contains(other, value)],
  ['contains', contains],
  ['divisibleby', (value, other) => Number(value) % Number(other) === 0],
  ['defined', (value) => value !== undefined],
  ['undefined', (value) => value === undefined],
  ['none', (value) => value === null],
  ['number', (value) => typeof value === 'number' || value instanceof Float],
  ['string', (value) => typeof value === 'string'],
  ['search', (value, other) => new RegExp(str(other)).test(str(value))],
  ['match', (value, other) => new RegExp(`^(?:${str(other)})`).test(str(value))],
];

/** Both `max(1, 2)` and `[1, 2] | max`. */
const ascending = (positional: unknown[]): unknown[] =>
  (positional.length > 1 ? positional : listOf(positional[0])).sort(compare);

function sum(items: unknown[]): number | Float {
  const total = items.reduce<number>((soFar, item) => soFar + Number(item), 0);
  return items.some((item) => item instanceof Float) ? new Float(total) : total;
}

/** `others` are the functions that `map` and `select` may name. */
export function listFilters(others: Table): Table {
  function named(name: unknown): Callable {
    const found = others[str(name)];
    if (!found) throw new ReferenceError(`No filter or test is named '${str(name)}'`);
    return found;
  }
  function passes(value: unknown, [name, ...rest]: unknown[]): boolean {
    if (name === undefined) return isTruthy(value);
    const test = TESTS.find(([names]) => names.split(' ').includes(str(name)))?.[1];
    return test ? test(value, rest[0]) : isTruthy(named(name)([value, ...rest], {}));
  }
  return {
    [TEST_FILTER]: ([value, isNegated, ...test]) => passes(value, test) !== isNegated,
    median: ([items]) => new Float(median(listOf(items), Number) ?? NaN),
    batch: ([items, size]) =>
      range(0, listOf(items).length, Math.max(1, Number(size))).map((start) =>
        listOf(items).slice(start, start + Number(size)),
      ),
    groupby: ([items, path], { attribute = path }) =>
      groups(listOf(items), (item) => at(item, attribute)).sort(([one], [other]) => compare(one, other)),
    // The same list gives the same pick, so that a picture of the demo home can be compared.
    random: ([items]) => listOf(items)[str(items).length % listOf(items).length],
    list: ([items]) => listOf(items),
    count: ([items]) => listOf(items).length,
    first: ([items]) => listOf(items)[0],
    last: ([items]) => listOf(items).pop(),
    join: ([items, glue]) => listOf(items).map(str).join(str(glue)),
    min: (positional) => ascending(positional)[0],
    max: (positional) => ascending(positional).pop(),
    sum: ([items], { attribute }) => sum(listOf(items).map((item) => at(item, attribute))),
    average: ([items]) => new Float(Number(sum(listOf(items))) / listOf(items).length),
    sort: ([items, descends], { attribute, reverse = descends }) =>
      listOf(items).sort(
        (one, other) => (isTruthy(reverse) ? -1 : 1) * compare(at(one, attribute), at(other, attribute)),
      ),
    map: ([items, name, ...rest], { attribute, ...keywords }) =>
      listOf(items).map((item) =>
        attribute ? (at(item, attribute) ?? keywords.default) : named(name)([item, ...rest], keywords),
      ),
    select: ([items, ...test]) => listOf(items).filter((item) => passes(item, test)),
    reject: ([items, ...test]) => listOf(items).filter((item) => !passes(item, test)),
    selectattr: ([items, path, ...test]) => listOf(items).filter((item) => passes(at(item, path), test)),
    rejectattr: ([items, path, ...test]) => listOf(items).filter((item) => !passes(at(item, path), test)),
  };
}
