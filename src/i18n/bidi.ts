const RIGHT_TO_LEFT_SCRIPT = /[\u0590-\u08ff]/;
/** Left-to-right, right-to-left and Arabic letter marks, which Intl puts around a number's sign. */
const MARKS = /[\u200e\u200f\u061c]/g;
const MARK = `${MARKS.source}?`;
const NUMBER = String.raw`\p{Nd}(?:[\p{Nd}.,:٫٬]*\p{Nd})?`;
const UNIT = String.raw`(?:${MARK}[ \u00a0]?[A-Za-z°%٪µμ\p{Sc}][A-Za-z0-9/²³₂]*)*`;
/** A number within Latin words is taken along with them, since it already reads from the left. */
const LATIN_RUN = String.raw`[A-Za-z][\x20-\x7e°]*[A-Za-z0-9°%]`;
const SIGN = String.raw`(?<![\p{L}\p{Nd}])${MARK}[-+−]`;
const QUANTITY = new RegExp(`${LATIN_RUN}|((?:${SIGN})?)(${NUMBER})(${UNIT})`, 'gu');

export function hasRightToLeftScript(text: string): boolean {
  return RIGHT_TO_LEFT_SCRIPT.test(text);
}

/** Beside right-to-left letters, "-5 °C" would be drawn as "C° 5-". An isolate keeps it in one piece. */
export function withWholeQuantities(text: string): string {
  if (!hasRightToLeftScript(text)) return text;
  return text.replace(QUANTITY, (match, sign?: string, _number?: string, unit?: string) =>
    sign || unit ? `\u2066${match.replace(MARKS, '')}\u2069` : match,
  );
}
