import type { Card, CardContext } from '@/cards/core/card';
import type { Block } from '@/cards/core/row';
import type { Control } from '@/entities/actions';
import { sum } from '@/libraries/d3-array';
import { remembered } from '@/remembered';
import type { Rect, SceneNode, Size } from '@/scene/nodes';
import { group, rect, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Resource } from '@/snapshot/resource';
import { controlArea } from '../actions/control';
import { chartShape } from '../cell/chart-shape';
import type { Gist } from '../cell/gist';
import { placed } from '../layout/block';
import { roomOnPage } from '../layout/page-room';
import { cardSurface } from '../layout/surface';
import { cardTitle } from '../text/card-title';
import { caveat, caveatText } from './empty-text';
import { legend, type LegendEntry } from './legend';

/** One chart of a card, with its legend. */
export interface Panel {
  /** What it asks for at a width, without the legend. */
  height(width: number): number;
  draw(area: Rect): SceneNode;
  legend?: LegendEntry[];
}

export interface GraphCardParts extends Pick<Card, 'grid' | 'masonrySize'> {
  /** From the card's top edge. `tight` says that the card is low. */
  header?(width: number, tight: boolean): Block;
  panels: Panel[];
  /** The card says so if one of these is late, partial or failed. */
  series?: Resource<unknown>[];
  body: Control | undefined;
  /** The panels reach the card's edges, and their legends stand above them. */
  flush?: boolean;
  /** What stands for the header in a cell. */
  gist?: Gist;
}

const SIDE = 12;
const GAP = 10;
const LEGEND_LINES = 54;
/** Under this height a card saves on its header. */
const TIGHT = 190;
const LEAST_PANEL = 24;

/** The height of the frontend's charts. */
export function standardHeight(width: number): number {
  return Math.min(280, Math.max(width / 2, 200));
}

export function titleHeader({ theme }: CardContext, title: string | undefined): GraphCardParts['header'] {
  if (!title) return undefined;
  return (width, tight) => {
    if (!tight) return cardTitle(theme, width, { title, overlap: 16 });
    const line = text(rect(SIDE, 8, width - 2 * SIDE, 20), title, {
      size: 14,
      weight: 500,
      color: theme.text,
    });
    return { width, height: 30, nodes: [line] };
  };
}

function noting(context: CardContext, series: Resource<unknown>[], panel: Panel): Panel {
  function draw(area: Rect): SceneNode {
    const own = whole(area);
    return group(area, [panel.draw(own), ...caveat(context, series, own)]);
  }
  return { ...panel, draw };
}

/** A header above charts, which share whatever height the card is given. */
export function graphCard(context: CardContext, parts: GraphCardParts): Card {
  const { header, panels: plain, body, flush, gist, series = [], ...sizing } = parts;
  const panels = caveatText(context, series)
    ? plain.map((panel, at) => (at === 0 ? noting(context, series, panel) : panel))
    : plain;
  const [side, bottom] = flush ? [0, 0] : [SIDE, GAP];
  const topOf = (width: number, tight: boolean): Block =>
    header?.(width, tight) ?? { width, height: SIDE, nodes: [] };
  // Sizing and drawing ask for the same legend many times.
  const legends = new Map<string, Block>();
  const legendOf = (panel: Panel, width: number, room: number = LEGEND_LINES): Block =>
    remembered(legends, `${panels.indexOf(panel)} ${width} ${room}`, () =>
      legend(context, panel.legend ?? [], width - 2 * SIDE, Math.min(room, LEGEND_LINES)),
    );
  const wishOf = (panel: Panel, width: number): number =>
    panel.height(width - 2 * side) + legendOf(panel, width).height;
  // Pages break between charts, so each of several must fit one. A single chart is fitted by the layout.
  const mostRoom = context.page && panels.length > 1 ? roomOnPage(context.page) - GAP : Infinity;
  const ownTop = (width: number): Block => topOf(width, mostRoom < TIGHT);
  const wishes = (width: number): number[] =>
    panels.map((panel, at) => {
      if (mostRoom === Infinity) return wishOf(panel, width);
      const taken = at === 0 ? ownTop(width).height - GAP / 2 : at === panels.length - 1 ? GAP / 2 : 0;
      return Math.min(wishOf(panel, width), Math.max(LEAST_PANEL, mostRoom - taken));
    });
  const spacing = Math.max(0, panels.length - 1) * GAP + bottom;
  const height = (width: number): number => ownTop(width).height + sum(wishes(width)) + spacing;

  function draw(size: Size): SceneNode[] {
    const { width } = size;
    const top = topOf(width, mostRoom < TIGHT || size.height < Math.min(TIGHT, height(width) - 1));
    const asked = wishes(width);
    const stretch = (size.height - top.height - spacing) / sum(asked);
    let y = top.height;
    const drawn = panels.flatMap((panel, at) => {
      const room = (asked[at] as number) * stretch;
      if (!(room > 0)) return [];
      const key = legendOf(panel, width, room < wishOf(panel, width) * 0.999 ? room * 0.3 : undefined);
      const area = rect(side, y + (flush ? key.height : 0), width - 2 * side, room - key.height);
      const keyNodes = key.height > 0 ? [placed(key, SIDE, flush ? y : y + area.height + 2)] : [];
      y += room + GAP;
      return [panel.draw(area), ...keyNodes];
    });
    const content = [
      ...top.nodes,
      ...drawn,
      ...(panels.length > 0 ? [] : caveat(context, series, whole(size))),
    ];
    const radius = context.theme.cardRadius;
    return [
      cardSurface(size, context.theme),
      ...controlArea(whole(size), body, radius),
      group(whole(size), content, { clip: radius }),
    ];
  }

  function breaks(width: number): number[] {
    let y = ownTop(width).height - GAP / 2;
    return wishes(width)
      .slice(0, -1)
      .map((wish) => (y += wish + GAP));
  }
  // Least rows let a chart with axes give up some height to stay on a page.
  const grid = flush ? sizing.grid : { min_rows: 2, ...sizing.grid };
  const forCell = gist && (() => chartShape(context, panels, { body, ...gist }, flush));
  return { ...sizing, grid, height, draw, breaks, forCell };
}
