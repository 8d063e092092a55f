/** Keys come from servers and configs, so "constructor" must not find what every object inherits. */
export function lookUp<T>(table: Record<string, T> | undefined, key: string | undefined): T | undefined {
  return table && key !== undefined && Object.hasOwn(table, key) ? table[key] : undefined;
}
