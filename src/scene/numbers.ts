/** Digits with all that can stand between them in an amount, a time or a date. */
const DIGITS = String.raw`\p{Nd}+(?:[.,:'’٫٬/\u00a0\u202f-]\p{Cf}?\p{Nd}+)*`;
const SIGN = String.raw`(?:(?<![\p{L}\p{Nd}])[-+−])?\p{Sc}?`;
/** Unlike a word, a unit is short, or has a symbol or a capital inside it. */
const UNIT = String.raw`\s?(?:[A-Za-zµμ]{0,4}[°%‰²³/\p{Sc}][^\s,;]{0,6}|[a-z]{1,2}[A-Z][a-z]{0,2}\b|[A-Za-zµμΩ]{1,3}(?!\p{L}))`;
const QUANTITY = new RegExp(`${SIGN}${DIGITS}(?:${UNIT})?`, 'gu');

export interface Span {
  start: number;
  end: number;
}

/** The number, with its sign and unit, that the character at this index belongs to. */
export function quantityAt(content: string, at: number): Span | undefined {
  for (const { index: start, 0: found } of content.matchAll(QUANTITY)) {
    if (start > at) return undefined;
    if (start + found.length > at) return { start, end: start + found.length };
  }
  return undefined;
}
