/** How a template takes a value apart. Undefined is a single value. */
export type Shape = { items: Shape } | { fields: Record<string, Shape> } | 'text' | undefined;

const DEEPEST = 4;
/** What may stand between a value and its use, as in `(value or []) | count`. */
const FALLBACK = String.raw`(?:\s+or\s+(?:\[\]|\{\})\s*\)|\s*\|\s*default\([^()]*\))?`;
const AS_MAPPING = String.raw`(?:\.(?:items|keys|values|get)\(|\s*\|\s*dictsort)`;
const AS_LIST = String.raw`\s*\|\s*(?:length|count|sort|join|map|first|last|list|sum|(?:select|reject)(?:attr)?)\b`;
const AS_TEXT = String.raw`(?:\.\w+\(|\[[-\d]*:)`;
const INDEX = String.raw`\[(?:-?\d+|[^\]]*\|\s*int\b[^\]]*)\]`;
const FIELD = String.raw`(?:\.(?!get\b)([a-z_]\w*)\b(?!\()|\[['"](\w+)['"]\])`;

export const literally = (text: string): string => text.replace(/\W/g, '\\$&');

/** The shape that a template expects of the expression that the pattern matches. */
export function shapeIn(template: string, pattern: string, depth: number = 0): Shape {
  if (depth > DEEPEST) return undefined;
  const found = (source: string): string[] => [
    ...new Set(
      [...template.matchAll(new RegExp(source, 'g'))].map(([all, one, other]) => one ?? other ?? all),
    ),
  ];
  const variable = (name: string): string => String.raw`(?<![\w.])${name}\b`;
  const inner = (...patterns: string[]): Shape => shapeIn(template, patterns.join('|'), depth + 1);

  const aliases = found(String.raw`set\s+(\w+)\s*=\s*(?:${pattern})\s*(?:-?%|or\b|\|\s*default)`);
  const value = `(?:${[pattern, ...aliases.map(variable)].join('|')})`;
  const isUsed = (use: string): boolean => found(value + FALLBACK + use).length > 0;
  const items = found(String.raw`for\s+(\w+)\s+in\s+\(?${value}(?!\.|\[['"])`).map(variable);
  const fields = found(value + FIELD);
  if (fields.length > 0 || isUsed(AS_MAPPING)) {
    const shapeOf = (name: string): Shape => inner(String.raw`${value}(?:\.${name}\b|\[['"]${name}['"]\])`);
    return { fields: Object.fromEntries(fields.map((name) => [name, shapeOf(name)])) };
  }
  if (items.length > 0 || isUsed(AS_LIST) || isUsed(INDEX)) return { items: inner(value + INDEX, ...items) };
  return isUsed(AS_TEXT) ? 'text' : undefined;
}
