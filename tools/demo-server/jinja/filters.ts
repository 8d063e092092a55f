import { slugOf } from '@/demo/model/names';
import { round } from '@/demo/time/curves';
import { percentFormat } from './formats';
import { Float, isTruthy, numberOf, orDefault, str, type Callable } from './python';

/** A function of one number, whose argument at `defaultAt` is given back for bad input. */
const ofNumber =
  (convert: (value: number, rest: unknown[]) => unknown, defaultAt: number = 1): Callable =>
  (positional, keywords) => {
    const value = numberOf(positional[0]);
    if (Number.isNaN(value)) return orDefault(keywords.default ?? positional[defaultAt], positional[0]);
    return convert(value, positional.slice(1));
  };

function rounded(value: number, [precision = 0, method]: unknown[]): unknown {
  const digits = Number(precision);
  const toWhole = method === 'ceil' ? Math.ceil : method === 'floor' ? Math.floor : undefined;
  const result = toWhole ? toWhole(value * 10 ** digits) / 10 ** digits : round(value, digits);
  return digits === 0 ? result : new Float(result);
}

const pattern = (source: unknown, ignoresCase: unknown, flags: string = ''): RegExp =>
  new RegExp(str(source), flags + (isTruthy(ignoresCase) ? 'i' : ''));

function findAll([value, find]: unknown[]): unknown[] {
  return [...str(value).matchAll(pattern(find, false, 'g'))].map(([whole, ...groups]) =>
    groups.length > 1 ? groups : (groups[0] ?? whole),
  );
}

function ordinal([value]: unknown[]): string {
  const suffix = /1\d$/.test(str(value)) ? undefined : ['th', 'st', 'nd', 'rd'][Number(value) % 10];
  return str(value) + (suffix ?? 'th');
}

/** For single values: what Home Assistant adds to Jinja, and what the library lacks or does otherwise. */
export const valueFilters: Record<string, Callable> = {
  float: ofNumber((value) => new Float(value)),
  int: ofNumber(Math.trunc),
  round: ofNumber(rounded, 3),
  multiply: ofNumber((value, [factor]) => new Float(value * Number(factor)), 2),
  add: ofNumber((value, [amount]) => new Float(value + Number(amount)), 2),
  log: ofNumber((value, [base = Math.E]) => new Float(Math.log(value) / Math.log(Number(base))), 2),
  sin: ofNumber((value) => new Float(Math.sin(value))),
  cos: ofNumber((value) => new Float(Math.cos(value))),
  sqrt: ofNumber((value) => new Float(Math.sqrt(value))),
  is_number: ([value]) => Number.isFinite(numberOf(value)),
  bool: ([value]) => /^(true|yes|on|enable|1)$/i.test(str(value)),
  iif: ([condition, yes = true, no = false, none = no]) =>
    condition === null ? none : isTruthy(condition) ? yes : no,
  default: ([value, fallback = '', alsoIfFalse]) =>
    value === undefined || (isTruthy(alsoIfFalse) && !isTruthy(value)) ? fallback : value,
  string: ([value]) => str(value),
  lower: ([value]) => str(value).toLowerCase(),
  upper: ([value]) => str(value).toUpperCase(),
  replace: ([value, old, replacement]) => str(value).split(str(old)).join(str(replacement)),
  truncate: ([value, length = 255]) =>
    str(value).length > Number(length) + 5 ? `${str(value).slice(0, Number(length) - 3)}...` : value,
  slugify: ([value]) => slugOf(str(value)),
  ordinal,
  format: ([template, ...values]) => percentFormat(str(template), values),
  regex_findall: findAll,
  regex_findall_index: ([value, find, index = 0]) => findAll([value, find]).at(Number(index)),
  regex_match: ([value, find, ignoresCase]) => pattern(`^(?:${str(find)})`, ignoresCase).test(str(value)),
  regex_search: ([value, find, ignoresCase], { ignorecase }) =>
    pattern(find, ignoresCase ?? ignorecase).test(str(value)),
  regex_replace: ([value, find, replacement, ignoresCase], keywords) =>
    str(value).replace(
      pattern(find ?? keywords.find, ignoresCase ?? keywords.ignorecase, 'g'),
      str(replacement ?? keywords.replace).replace(/\\(\d)/g, '$$$1'),
    ),
  to_json: ([value]) => JSON.stringify(value),
  from_json: ([value]) => JSON.parse(str(value)),
};
