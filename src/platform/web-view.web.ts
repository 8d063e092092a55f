/** Home Assistant refuses to be framed by another origin, so its pages open in a tab of their own. */
export const hasWebView: boolean = false;

/** What those tabs keep is the browser's, and out of a page's reach. */
export async function clearWebData(): Promise<void> {}

/** A page can read another tab's address only once that is of its own origin. */
export function clientOrigin(): string {
  return location.origin;
}
