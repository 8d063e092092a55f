import type { Environment } from '@/entities/environment';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, group, rect, tapArea } from '@/scene/shapes';
import { text } from '@/scene/text';
import { BAR_HEIGHT } from './areas';
import { backButton, barButton } from './bar-button';
import { freshnessWordings, type Freshness } from './freshness';
import { pageButton, pageCount, type Paging } from './pager';

const EDGE = 4;
const LABEL_INSET = 16;
/** Room for a dated clock time. Buttons are shed to keep it. */
const LEAST_LABEL = 84;
const COUNT_WIDTH = 28;
const LINE_HEIGHT = 14;
const LEAST_FONT = { size: 11 };

export interface FooterState extends Freshness, Paging {
  /** No bar above offers the way back. */
  needsBack: boolean;
}

export function drawFooter(area: Rect, state: FooterState, env: Environment): SceneNode[] {
  const { locale, theme } = env;
  const hasPages = state.pages > 1;
  const start = state.needsBack ? EDGE + BAR_HEIGHT : area.width < 200 ? 12 : LABEL_INSET;
  let spare = area.width - start - EDGE - LEAST_LABEL - (hasPages ? BAR_HEIGHT : 0);
  const affords = (width: number): boolean => (spare -= width) >= 0;
  const hasPrevious = hasPages && affords(BAR_HEIGHT + COUNT_WIDTH);
  const hasRefresh = affords(BAR_HEIGHT);

  // From the end of the bar towards its start.
  let end = area.width - EDGE;
  const slot = (width: number = BAR_HEIGHT): Rect => rect((end -= width), area.y, width, area.height);
  const refresh = hasRefresh
    ? barButton(slot(), 'refresh', theme.secondaryText, locale.t('widget.refresh'), { kind: 'refresh' })
    : [];
  const next = hasPages ? pageButton(slot(), 'end', state, env) : [];
  const count = hasPrevious
    ? [pageCount(centred(slot(COUNT_WIDTH), COUNT_WIDTH + 16, area.height), state, env)]
    : [];
  const previous = hasPrevious ? pageButton(slot(), 'start', state, env) : [];
  const label = rect(start, area.y, end - start, area.height);
  return [
    ...(state.offline
      ? [box(rect(0, area.y + 3, area.width, area.height - 3), { fill: theme.control })]
      : []),
    ...(state.needsBack ? backButton(rect(EDGE, area.y, BAR_HEIGHT, area.height), env) : []),
    drawFreshness(label, state, env),
    ...(hasRefresh ? [] : [refreshingTime(label, state, env)]),
    ...previous,
    ...count,
    ...next,
    ...refresh,
  ];
}

/** What is left of the footer in a widget of one row. */
export function drawCaption(area: Rect, state: Freshness, env: Environment): SceneNode[] {
  const label = rect(LABEL_INSET, area.y, area.width - LABEL_INSET - EDGE, area.height);
  return [drawFreshness(label, state, env), refreshingTime(label, state, env)];
}

/** Without a button of its own, the time is the refresh control. */
function refreshingTime(area: Rect, state: Freshness, env: Environment): SceneNode {
  const label = `${env.locale.t('widget.refresh')}. ${freshnessSentence(state, env)}`;
  return tapArea(area, label, { kind: 'refresh' }, 8);
}

export function freshnessSentence(state: Freshness, { locale, now }: Environment): string {
  return freshnessWordings(locale, state, now)[0].join(' · ');
}

function drawFreshness(area: Rect, state: Freshness, env: Environment): SceneNode {
  const wordings = freshnessWordings(env.locale, state, env.now);
  const fits = (lines: string[]): boolean =>
    lines.length * LINE_HEIGHT <= area.height &&
    lines.every((line) => textWidth(line, LEAST_FONT) <= area.width);
  const lines = wordings.find(fits) ?? wordings.at(-1) ?? [];
  const size = lines.length > 1 ? LEAST_FONT.size : 12;
  const top = (area.height - lines.length * LINE_HEIGHT) / 2 + (state.offline ? 1 : 0);
  const nodes = lines.map((line, at) => ({
    ...text(rect(0, top + at * LINE_HEIGHT, area.width, LINE_HEIGHT), line, {
      size,
      minSize: 8,
      color: env.theme.secondaryText,
    }),
    // However it is broken or abridged, it is read out and reported once, in full.
    fullText: at === 0 ? freshnessSentence(state, env) : '',
  }));
  return group(area, nodes, { role: 'footer' });
}
