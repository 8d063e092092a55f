import { isMapping, listOf, plain, str, type Callable, type Keywords } from './python';

/** Wider padding than any card could show. */
const MAX_WIDTH = 1000;

/** A value by a specification such as `.1f`, `02d`, `,` or `>8`. */
function formatted(value: unknown, specification: string): string {
  const [, align, plus, zero, width = 0, comma, digits, kind] =
    /^([<>])?(\+)?(0)?(\d+)?(,)?(?:\.(\d+))?([dfs%])?$/.exec(specification) ?? [];
  const number = Number(value) * (kind === '%' ? 100 : 1);
  const isFixed = kind === 'f' || kind === '%';
  const bare = isFixed ? number.toFixed(Number(digits ?? 6)) : str(kind === 'd' ? Math.trunc(number) : value);
  const grouped = comma ? bare.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ',')) : bare;
  const text = (plus && number >= 0 ? '+' : '') + grouped + (kind === '%' ? '%' : '');
  const length = Math.min(MAX_WIDTH, Number(width));
  const isLeft = align ? align === '<' : typeof plain(value) === 'string';
  return isLeft ? text.padEnd(length, zero ?? ' ') : text.padStart(length, zero ?? ' ');
}

/** Python's `'%.1f' % value`. */
export function percentFormat(template: string, values: unknown[]): string {
  let next = 0;
  return template.replace(/%%|%(-)?(\+?\d*(?:\.\d+)?[dfs])/g, (_, left?: string, specification?: string) =>
    specification ? formatted(values[next++], (left ? '<' : '>') + specification) : '%',
  );
}

function braceFormat([template, ...values]: unknown[], keywords: Keywords): string {
  let next = 0;
  return str(template).replace(/\{(\w*)(?::([^}]*))?\}/g, (_, name: string, specification: string = '') =>
    formatted(/^\d*$/.test(name) ? values[name ? Number(name) : next++] : keywords[name], specification),
  );
}

/** The methods that the library lacks or does otherwise. Their object is the first argument. */
export const methods: Record<string, Callable> = {
  get([mapping, key, fallback = null]) {
    if (!isMapping(mapping)) throw new TypeError(`${str(mapping)} has no attribute 'get'`);
    return Object.hasOwn(mapping, str(key)) ? mapping[str(key)] : fallback;
  },
  format: braceFormat,
  join: ([glue, items]) => listOf(items).map(str).join(str(glue)),
  zfill: ([text, width]) => str(text).padStart(Math.min(MAX_WIDTH, Number(width)), '0'),
  find: ([text, part]) => str(text).indexOf(str(part)),
  isdigit: ([text]) => /^\d+$/.test(str(text)),
};
