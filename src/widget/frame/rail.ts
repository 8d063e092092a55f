import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { box, inset, rect } from '@/scene/shapes';
import { BAR_HEIGHT } from './areas';
import type { FooterState } from './footer';
import { drawFreshness, refreshingTime } from './freshness-label';
import { pagerButtons, type Button } from './pager';

const SYMBOL = 16;
const TIME = { align: 'center', size: 10 } as const;

/** A rail of this height has room for the time above its three buttons. */
export function railTellsTime({ height }: Size): boolean {
  return height >= 4 * BAR_HEIGHT;
}

export function drawRail(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const buttons = pagerButtons(state, env, { isUpright: true });
  if (!railTellsTime(area)) return stackedIn(area, buttons);
  const pagerHeight = buttons.length * BAR_HEIGHT;
  const timeHeight = Math.min(area.height - pagerHeight, 2 * BAR_HEIGHT);
  return [
    ...timeCell({ ...area, height: timeHeight }, state, env),
    ...stackedIn({ ...area, y: area.height - pagerHeight, height: pagerHeight }, buttons),
  ];
}

/** The time above Previous, and the page's number above Next. */
export function drawRails(start: Rect, end: Rect, state: FooterState, env: Environment): SceneNode[] {
  const buttons = pagerButtons(state, env);
  const time: Button = (cell) => timeCell(cell, state, env);
  return [...stackedIn(start, [time, ...buttons.slice(0, -2)]), ...stackedIn(end, buttons.slice(-2))];
}

function stackedIn(area: Rect, buttons: Button[]): SceneNode[] {
  const height = area.height / buttons.length;
  return buttons.flatMap((button, at) => button({ ...area, y: area.y + at * height, height }));
}

/** Refresh, with the time below its symbol. Offline, the symbol says so. */
function timeCell(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const top = Math.max(0, Math.min(12, (area.height - SYMBOL - 14) * 0.7));
  const symbol = { ...area, y: area.y + top, height: SYMBOL };
  const below = area.height - top - SYMBOL;
  const words = { ...inset(area, 1, 0), y: symbol.y + SYMBOL, height: Math.min(below, 38) };
  return [
    state.offline
      ? icon(symbol, 'cloud-off-outline', env.theme.text, SYMBOL)
      : icon(symbol, 'refresh', env.theme.secondaryText, SYMBOL),
    drawFreshness(words, state, env, TIME),
    refreshingTime(area, state, env),
  ];
}

/** Tells a widget without a footer from one that is up to date. */
export function offlineMark({ x, width }: Rect, { theme }: Environment): SceneNode[] {
  const disc = rect(x + width - 25, 3, 18, 18);
  return [
    box(disc, { fill: theme.background, radius: 9 }),
    icon(disc, 'cloud-off-outline', theme.secondaryText, 13),
  ];
}
