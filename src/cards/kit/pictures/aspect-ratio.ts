/** Width over height, from `16:9`, `16x9`, `1.78` or `56%`. */
export function parseAspectRatio(written: string | undefined): number | undefined {
  if (!written) return undefined;
  const [first = NaN, second = 1] = written.split(/[:x]/).map(parseFloat);
  const ratio = written.trim().endsWith('%') ? 100 / first : first / second;
  return ratio > 0 && Number.isFinite(ratio) ? ratio : undefined;
}
