type Source = Iterable<unknown> | ArrayLike<unknown>;

/**
 * Hermes makes an empty typed array from a Set or a generator. re2js would then match wrongly, and d3-array
 * would find no median.
 */
export function mendTypedArrays(): void {
  if (Uint8Array.from(new Set([1])).length === 1) return;
  const typedArray: { from(source: Source, ...rest: unknown[]): unknown } = Object.getPrototypeOf(Uint8Array);
  const { from } = typedArray;
  typedArray.from = function (source, ...rest) {
    return from.call(this, Array.from(source), ...rest);
  };
}
