/** A lone value counts as a list of one. */
export function listOf(value: unknown): unknown[] {
  return value == null ? [] : [value].flat();
}
