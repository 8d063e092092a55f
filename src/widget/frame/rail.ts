import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, rect } from '@/scene/shapes';
import { backButton } from './bar-button';
import type { FooterState } from './footer';
import { pageButton, pageCount } from './pager';

/** The one button of a widget without a footer. It leads through the pages, and from the last one back. */
export function drawRail(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  if (state.needsBack && state.page === state.pages) return backButton(area, env);
  const count = rect(area.x, area.height / 2 + 10, area.width, 12);
  return [...pageButton(area, 'end', state, env), pageCount(count, state, env, 10)];
}

/** Tells a widget without a footer from one that is up to date. */
export function offlineMark({ width }: Size, { theme }: Environment): SceneNode[] {
  const disc = rect(width - 25, 3, 18, 18);
  return [
    box(disc, { fill: theme.background, radius: 9 }),
    icon(disc, 'cloud-off-outline', theme.secondaryText, 13),
  ];
}
