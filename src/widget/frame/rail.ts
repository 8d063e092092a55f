import type { Surroundings } from '@/entities/surroundings';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, rect } from '@/scene/shapes';
import { backButton } from './bar-button';
import type { FooterState } from './footer';
import { pageButton, pageCount } from './pager';

/** The one button of a widget without a footer. It leads through the pages, and from the last one back. */
export function drawRail(area: Rect, state: FooterState, s: Surroundings): SceneNode[] {
  if (state.needsBack && state.page === state.pages) return backButton(area, s);
  const count = rect(area.x, area.height / 2 + 10, area.width, 12);
  return [...pageButton(area, 'end', state, s), pageCount(count, state, s, 10)];
}

/** Tells a widget without a footer from one that is up to date. */
export function offlineMark({ width }: Size, { theme }: Surroundings): SceneNode[] {
  const disc = rect(width - 25, 3, 18, 18);
  return [
    box(disc, { fill: theme.background, radius: 9 }),
    icon(disc, 'cloud-off-outline', theme.secondaryText, 13),
  ];
}
