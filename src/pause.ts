/** `cutShort` ends the pause early, and leaves no timer behind. */
export function pause(ms: number, cutShort?: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    const end = (): void => resolve(clearTimeout(timer));
    cutShort?.then(end, end);
  });
}
