/** A CSS length in px or em. */
export function pixelsIn(length: unknown): number | undefined {
  const [, amount, unit] = /^([\d.]+)\s*(px|r?em)?$/.exec(String(length).trim()) ?? [];
  return Number(amount) * (unit?.endsWith('em') ? 16 : 1) || undefined;
}
