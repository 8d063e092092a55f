import { drawPage } from '@/dashboard/draw-page';
import type { PageItem } from '@/dashboard/pieces';
import type { View } from '@/dashboard/views';
import type { Environment } from '@/entities/environment';
import { formatNumber } from '@/i18n/format';
import { clamp } from '@/libraries/es-toolkit';
import { faded } from '@/scene/color';
import { icon, isKnownIcon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { box, centred, group, inset, rect, tapArea } from '@/scene/shapes';
import type { Tap } from '@/scene/tap';
import { text } from '@/scene/text';
import { textsOf } from '@/scene/transform';
import type { ViewLayout } from '../lay-out';
import { entriesOf, type Run } from './index-tree';
import { closeIndexButton } from './pager';
import { shownNodes } from './shown';
import { viewName } from './tabs';

/** From those with room for a name down to those for a number. */
const CELL_WIDTHS = [280, 140, 92, 66, 40];
const CELL_HEIGHT = { least: 36, usual: 40, most: 48 };
const NARROWEST_NAMED = 64;
const NARROWEST_ON_ONE_LINE = 128;
/** With fewer cells beside the frame, or with no room there for names, the index takes the whole widget. */
const LEAST_CELLS = 6;

type Destination =
  | { kind: 'page'; page: number; items: PageItem[] }
  | { kind: 'badges'; items: PageItem[] }
  | { kind: 'view'; view: View };

interface Entry {
  name: string;
  numbers?: string;
  icon?: string;
  isCurrent: boolean;
  spoken?: string;
  tap: Tap;
}

export interface Index {
  nodes: SceneNode[];
  /** It has its own way out, and no room for the frame. */
  fillsWidget: boolean;
}

/** The sheet that `path` leads to, of the index of a view's pages and sections and of the other views. */
export function drawIndex(
  layout: ViewLayout,
  path: number[],
  page: number,
  canvas: Rect,
  env: Environment,
): Index {
  const { content } = layout.areas;
  const kinds: Destination[][] = [
    layout.pages.length > 1 ? layout.pages.map((items, at) => ({ kind: 'page', page: at + 1, items })) : [],
    layout.spareBadges.map((items) => ({ kind: 'badges', items })),
    layout.otherViews.map((view) => ({ kind: 'view', view })),
  ];
  const count = kinds.flat().length;
  const besideFrame = gridIn(content, count, 0);
  const fillsWidget = besideFrame.length < Math.min(count, LEAST_CELLS) || !besideFrame.every(hasRoomForName);
  const cells = fillsWidget ? gridIn(inset(canvas, 4, canvas.height < 88 ? 2 : 4), count, 1) : besideFrame;
  const close = fillsWidget ? cells.pop() : undefined;

  let runs = entriesOf(kinds, Math.max(2, cells.length), startsSection);
  const trail: number[] = [];
  for (const at of path) {
    const run = runs[at];
    if (!run) break;
    const [only] = run;
    if (run.length === 1 && only?.kind === 'badges')
      return { nodes: [group(content, drawPage(only.items, env.theme))], fillsWidget: false };
    runs = entriesOf([run], Math.max(2, cells.length), startsSection);
    trail.push(at);
  }
  const nodes = runs.flatMap((run, at) => {
    const cell = cells[at];
    return cell ? drawEntry(cell, entryOf(run, [...trail, at], page, env), env) : [];
  });
  return { nodes: [...nodes, ...(close ? closeIndexButton(close, page, env) : [])], fillsWidget };
}

/** The widest cells that hold all destinations with their names, else that keep them within two sheets. */
function gridIn(area: Rect, count: number, reserved: number): Rect[] {
  const rows = Math.max(
    1,
    Math.floor(area.height / (area.height < 3 * CELL_HEIGHT.usual ? CELL_HEIGHT.least : CELL_HEIGHT.usual)),
  );
  const across = CELL_WIDTHS.map((width) => Math.max(1, Math.floor(area.width / width)));
  const room = (columns: number): number => columns * rows - reserved;
  const columns =
    across.slice(0, 3).find((each) => room(each) >= count) ??
    // Each kind of destination may leave a run short.
    across.slice(1).find((each) => room(each) * (room(each) - 2) >= count) ??
    Math.max(...across, rows === 1 ? 3 : 2);
  const [width, height] = [area.width / columns, clamp(area.height / rows, 0, CELL_HEIGHT.most)];
  const top = area.y + (area.height < 3 * CELL_HEIGHT.usual ? (area.height - rows * height) / 2 : 0);
  return Array.from({ length: rows * columns }, (_, at) =>
    rect(area.x + (at % columns) * width, top + Math.floor(at / columns) * height, width, height),
  );
}

const hasRoomForName = ({ width }: Rect): boolean => width >= NARROWEST_NAMED;

const headingsOf = (items: PageItem[]): PageItem[] =>
  items.flatMap((item) => (item.card.keepWithNext ? item : (item.leftOutHeading ?? [])));

function startsSection(destination: Destination): boolean {
  return destination.kind === 'page' && headingsOf(destination.items).length > 0;
}

/** A page goes by the sections that begin on it, or else by its first card. */
function pageName(items: PageItem[], { theme }: Environment): string {
  const firstWords = (item: PageItem): string | undefined => {
    const shown = shownNodes(drawPage([item], theme), item).map(({ node }) => node);
    return textsOf(shown).find((words) => /^\P{N}*\p{L}/u.test(words));
  };
  const headings = headingsOf(items).flatMap((item) => firstWords(item) ?? []);
  if (headings.length > 0) return headings.join(', ');
  return items
    .filter(({ isHeader }) => !isHeader)
    .reduce((name, item) => name || (firstWords(item) ?? ''), '');
}

function entryOf(run: Run<Destination>, path: number[], shownPage: number, env: Environment): Entry {
  const { locale } = env;
  const [first, last] = [run[0], run.at(-1)] as [Destination, Destination];
  const opening = { isCurrent: false, tap: { kind: 'index', path } satisfies Tap };
  if (first.kind === 'badges')
    return { ...opening, name: locale.t('widget.badges'), icon: 'dots-horizontal-circle-outline' };
  if (first.kind === 'view') {
    const names = run.flatMap((each) => (each.kind === 'view' ? viewName(each.view, locale) : []));
    const name = names.join(', ');
    if (run.length > 1)
      return {
        ...opening,
        name,
        icon: 'view-dashboard-outline',
        spoken: `${locale.t('widget.views')}: ${name}`,
      };
    const { icon: own, key } = first.view;
    return {
      name,
      icon: isKnownIcon(own) ? own : 'view-dashboard-outline',
      isCurrent: false,
      spoken: locale.t('widget.showView', { name }),
      tap: { kind: 'view', view: key },
    };
  }
  const lastPage = last.kind === 'page' ? last.page : first.page;
  const pages = [...new Set([first.page, lastPage])].map((page) => formatNumber(locale, page));
  const sections = run.flatMap((each) => (each.kind === 'page' && startsSection(each) ? [each.items] : []));
  const named = startsSection(first) ? sections : [first.items, ...sections];
  return {
    name: named
      .slice(0, 4)
      .map((items) => pageName(items, env))
      .filter(Boolean)
      .join(', '),
    numbers: pages.join('–'),
    isCurrent: shownPage >= first.page && shownPage <= lastPage,
    // From the first of two pages, Next is as near as another sheet.
    tap: run.length <= 2 && last.kind === 'page' ? { kind: 'page', page: first.page } : opening.tap,
  };
}

function drawEntry(cell: Rect, entry: Entry, { theme }: Environment): SceneNode[] {
  const { name, numbers, isCurrent, tap } = entry;
  const face = inset(cell, 2);
  const isNamed = hasRoomForName(cell) && name !== '';
  const isOneLine = cell.width >= NARROWEST_ON_ONE_LINE;
  const inner = inset(face, isOneLine ? 10 : 4, 0);
  const markStyle = {
    size: isNamed && !isOneLine ? 11 : 13,
    minSize: 8,
    weight: 500,
    color: isNamed ? theme.secondaryText : theme.text,
  } as const;
  const markWidth = numbers ? Math.max(18, textWidth(numbers, markStyle)) : 18;
  const mark = (area: Rect): SceneNode =>
    numbers
      ? text(area, numbers, { ...markStyle, align: 'center' })
      : icon(area, entry.icon ?? '', theme.primary, Math.min(18, area.height));
  const block = centred(inner, inner.width, 30);
  const words = !isNamed
    ? [mark(inner)]
    : isOneLine
      ? [
          mark({ ...inner, width: markWidth }),
          text({ ...inner, x: inner.x + markWidth + 8, width: inner.width - markWidth - 8 }, name, {
            size: 14,
            minSize: 13,
            color: theme.text,
          }),
        ]
      : [
          mark({ ...block, height: 14 }),
          text({ ...block, y: block.y + 14, height: 16 }, name, {
            size: 12,
            color: theme.text,
            align: 'center',
          }),
        ];
  const ground = isCurrent
    ? { fill: faded(theme.primary, 0.16), border: theme.primary }
    : numbers
      ? { fill: theme.card, border: theme.divider }
      : { fill: theme.control };
  return [
    box(face, { ...ground, radius: 12 }),
    ...words,
    tapArea(cell, entry.spoken ?? [numbers, name].filter(Boolean).join(': '), tap, 12),
  ];
}
