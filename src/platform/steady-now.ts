/** Milliseconds for measuring a wait. Unlike `Date.now()`, it does not jump when the clock is set. */
export function steadyNow(): number {
  return performance.now();
}
