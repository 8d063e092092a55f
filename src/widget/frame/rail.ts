import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, inset } from '@/scene/shapes';
import { BAR_HEIGHT } from './areas';
import type { FooterState } from './footer';
import { drawFreshness, refreshingTime } from './freshness-label';
import { freshnessLook } from './freshness-look';
import { pagerButtons, type Button } from './pager';

const SYMBOL = 16;
const LINE = 12;
const TIME = { align: 'center', size: 10 } as const;

/** The buttons alone, beside a caption. */
export function drawButtonRail(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  return stackedIn(area, pagerButtons(state, env, { isUpright: true }));
}

/** The time above the buttons. */
export function drawRail(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const buttons = pagerButtons(state, env, { isUpright: true });
  if (area.height < 4 * BAR_HEIGHT)
    return stackedIn(area, [(cell) => timeCell(cell, state, env), ...buttons]);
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

/** Refresh, with the time below its symbol. The lowest cells have room for the time alone. */
function timeCell(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const { glyph, ink, ground } = freshnessLook(state, env.theme);
  const symbolHeight = area.height < SYMBOL + LINE ? 0 : SYMBOL;
  // Beside the widget's round corner, a low cell's words sit as far down as they can.
  const wordsHeight = Math.min(
    area.height - symbolHeight,
    area.height < 3 * SYMBOL ? LINE + 2 : 2 * LINE + 2,
  );
  const top = area.y + (area.height - symbolHeight - wordsHeight) * 0.6;
  const words = { ...inset(area, area.width > 50 ? 3 : 1, 0), y: top + symbolHeight, height: wordsHeight };
  return [
    ...(ground ? [box(area, { fill: ground })] : []),
    ...(symbolHeight ? [icon({ ...area, y: top, height: SYMBOL }, glyph, ink, SYMBOL)] : []),
    drawFreshness(words, state, env, TIME),
    refreshingTime(area, state, env),
  ];
}
