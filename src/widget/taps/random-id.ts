/** Tells one thing from another. It is no secret. */
export function randomId(): string {
  return Math.random().toString(36).slice(2);
}
