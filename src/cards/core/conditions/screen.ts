import { match } from 'css-mediaquery';
import type { CardContext } from '../card';

/** Words and plain features. The library takes much else for a match. */
const READABLE = /^(?:[a-z\s,]|\([^()<>=]+\))+$/;

/** Whether a CSS media query holds for the widget, taken as a touch screen of its size. */
export function matchesScreen(query: unknown, { viewport }: CardContext): boolean {
  const screen = {
    width: viewport.width,
    height: viewport.height,
    type: 'screen',
    orientation: viewport.width > viewport.height ? 'landscape' : 'portrait',
    'aspect-ratio': viewport.width / viewport.height,
    // The dark picture has the light one's tap areas, so both must hold the same cards.
    'prefers-color-scheme': 'light',
    pointer: 'coarse',
    hover: 'none',
  };
  try {
    const classic = typeof query === 'string' ? withoutRanges(query.trim().toLowerCase()) : '';
    return READABLE.test(classic) && match(classic, screen);
  } catch {
    // A browser treats a query that it cannot read as not matching.
    return false;
  }
}

/** Rewrites `(width >= 600px)` in the older syntax, which is all that the library reads. */
function withoutRanges(query: string): string {
  return query.replace(
    /\(\s*(width|height)\s*([<>])=?([^()<>]+)\)/g,
    (_, feature: string, sign: string, length: string) =>
      `(${sign === '>' ? 'min' : 'max'}-${feature}:${length})`,
  );
}
