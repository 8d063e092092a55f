/** The Latin letters of our languages, with punctuation and currency signs. Most widgets show no others. */
export function isCommon(code: number): boolean {
  return code < 0x180 || (code >= 0x2000 && code < 0x2100);
}
