/** A CSS length in px or em. */
export function pixelsIn(length: unknown): number | undefined {
  const [, amount, unit] = /^([\d.]+)\s*(px|r?em)?$/.exec(String(length).trim()) ?? [];
  const pixels = Number(amount) * (unit?.endsWith('em') ? 16 : 1);
  return pixels > 0 && Number.isFinite(pixels) ? pixels : undefined;
}
