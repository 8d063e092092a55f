import { match } from 'css-mediaquery';
import type { CardContext } from '../card';

/** Whether a CSS media query holds for the widget, taken as a touch screen of its size. */
export function matchesScreen(query: unknown, { viewport, theme }: CardContext): boolean {
  const screen = {
    width: viewport.width,
    height: viewport.height,
    type: 'screen',
    orientation: viewport.width > viewport.height ? 'landscape' : 'portrait',
    'aspect-ratio': viewport.width / viewport.height,
    'prefers-color-scheme': theme.dark ? 'dark' : 'light',
    pointer: 'coarse',
    hover: 'none',
  };
  try {
    return typeof query === 'string' && query.trim() !== '' && match(query, screen);
  } catch {
    // A browser treats a query that it cannot read as not matching.
    return false;
  }
}
