export const PINNED_VERSION = '2026.12.4';
/** The oldest release that is supported, and tested. */
export const OLDEST_VERSION = '2025.12.5';

/** Whether a release such as "2025.12.5" came out in that month or later. */
export function isAtLeast(version: string, year: number, month: number): boolean {
  const match = /^(\d{4})\.(\d{1,2})\.\d+$/.exec(version);
  if (!match) throw new Error(`"${version}" is not a release like ${PINNED_VERSION}.`);
  return Number(match[1]) * 12 + Number(match[2]) >= year * 12 + month;
}
