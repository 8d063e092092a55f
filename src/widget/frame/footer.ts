import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, columns, inset, rect } from '@/scene/shapes';
import { BAR_HEIGHT } from './areas';
import { backButton, barButton } from './bar-button';
import type { Freshness } from './freshness';
import { drawFreshness, refreshingTime } from './freshness-label';
import { freshnessLook } from './freshness-look';
import { pagerButtons, type Paging } from './pager';

const EDGE = 4;
const LABEL_INSET = 16;
/** Room for a dated clock time. Buttons are shed to keep it. */
const LEAST_LABEL = 84;
/** Room for a clock time. */
const LEAST_TIME = 50;

export interface FooterState extends Freshness, Paging {}

/** The time, and the buttons that there is room for: the pager's, then Back's own, then Refresh. */
export function drawFooter(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const { locale, theme } = env;
  const indent = area.width < 240 ? 12 : LABEL_INSET;
  const slots = (least: number): number => Math.floor((area.width - indent - EDGE - least) / BAR_HEIGHT);
  const own = pagerButtons(state, env, { hasOwnBack: true }).length;
  const hasOwnBack = state.needsBack && own < slots(LEAST_LABEL);
  const pager = pagerButtons(state, env, { hasOwnBack }).slice(0, Math.max(1, slots(LEAST_TIME)));
  const hasRefresh = pager.length + Number(hasOwnBack) < slots(LEAST_LABEL);
  const { glyph, ink, ground } = freshnessLook(state, theme);
  // There is room for the words "offline" and "live", so the button keeps its own symbol for them.
  const symbol = state.isOverdue && !state.offline ? glyph : 'refresh';
  const refresh = (cell: Rect): SceneNode[] =>
    barButton(cell, symbol, ink, locale.t('widget.refresh'), { kind: 'refresh' });
  const buttons = hasRefresh ? [...pager, refresh] : pager;

  const cell = (x: number): Rect => rect(x, area.y, BAR_HEIGHT, area.height);
  const start = hasOwnBack ? EDGE + BAR_HEIGHT : indent;
  const end = area.width - EDGE - buttons.length * BAR_HEIGHT;
  const label = rect(start, area.y, end - start, area.height);
  return [
    ...band(area, state, env),
    ...(hasOwnBack ? backButton(cell(EDGE), env) : []),
    drawFreshness(ground ? { ...label, y: label.y + 1 } : label, state, env),
    ...(hasRefresh ? [] : [refreshingTime(label, state, env)]),
    ...buttons.flatMap((button, at) => button(cell(end + at * BAR_HEIGHT))),
  ];
}

/** The footer of a narrow widget with pages: the time on a line of its own, above the buttons. */
export function drawNarrowFooter(
  area: Rect,
  caption: Rect,
  state: FooterState,
  env: Environment,
): SceneNode[] {
  const line = { ...inset(caption, 8, 0), y: caption.y + 2, height: caption.height - 2 };
  const buttons = pagerButtons(state, env);
  const cells = columns(area, buttons.length);
  return [
    ...band({ ...caption, y: caption.y - 1, height: caption.height + area.height + 1 }, state, env),
    drawFreshness(line, state, env, { align: 'center', size: 11 }),
    refreshingTime(caption, state, env),
    ...buttons.flatMap((button, at) => button(cells[at] ?? area)),
  ];
}

/** What is left of the footer in a widget of one row. */
export function drawCaption(area: Rect, state: Freshness, env: Environment): SceneNode[] {
  const { glyph, ink, ground } = freshnessLook(state, env.theme);
  const size = Math.min(12, area.height - 1);
  const symbol = rect(LABEL_INSET - 2, area.y, size + 2, area.height);
  const start = symbol.x + symbol.width + 3;
  const label = rect(start, area.y, area.width - start - 2 * EDGE, area.height);
  const top = area.height > 16 ? 2 : 0;
  return [
    ...(ground ? [box({ ...area, y: area.y + top, height: area.height - top }, { fill: ground })] : []),
    icon(symbol, glyph, ink, size),
    drawFreshness(label, state, env, { size }),
    refreshingTime(area, state, env),
  ];
}

function band(area: Rect, state: Freshness, { theme }: Environment): SceneNode[] {
  const { ground } = freshnessLook(state, theme);
  return ground ? [box({ ...area, y: area.y + 3, height: area.height - 3 }, { fill: ground })] : [];
}
