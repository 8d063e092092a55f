import { LEAST_TEXT, MARK_LINE } from '@/cards/core/cell';
import { clamp } from '@/libraries/es-toolkit';
import { textWidth } from '@/scene/measure';
import type { Rect, SceneNode } from '@/scene/nodes';
import { group, inset, rect } from '@/scene/shapes';
import { text, wrap, type TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { placed } from '../layout/block';
import { figure } from '../series/figure';
import { fitsTwoLines } from '../text/name-lines';
import type { Gist } from './gist';

/** In a narrower area the emblem stands above the words. */
export const NARROWEST_ROW = 124;
export const LOWEST_CHIP = 56;
const LOWEST_POSTER = 108;
/** Words that would have less room than this take the emblem's. */
const LEAST_WORDS = 72;
/** A line that starts here passes under the mark. */
const UNDER_MARK = MARK_LINE - 4;
/** Below this size a figure's unit would be too small, so it is set as plain text. */
const LEAST_FIGURE = 22;
const LINE_SPACING = 1.25;

export interface Heading {
  nodes: SceneNode[];
  emblem?: Rect;
}

interface Line {
  height: number;
  draw(area: Rect): SceneNode[];
}

interface Type {
  name: number;
  state: number;
  /** Without it, the figure joins the state. */
  figure?: number;
  align?: 'center';
  /** The state gets a line of its own under a figure. */
  isRoomy: boolean;
  /** A long name may take a second line. */
  wraps: boolean;
}

/** A card's emblem and words, in the arrangement that suits the area. Nothing passes `markStart` on the mark's line. */
export function drawHeading(area: Rect, gist: Gist, theme: Theme, markStart: number = Infinity): Heading {
  const { width, height } = area;
  if (width < NARROWEST_ROW && height >= LOWEST_CHIP) return centredHeading(area, gist, theme, markStart);
  if (height >= 200) return centredHeading(area, gist, theme, markStart);
  const isUpright = height >= LOWEST_POSTER && width < 240 && (gist.emblem || width < 1.5 * height);
  return (isUpright ? poster : row)(area, gist, theme, markStart);
}

export function paddingAt(width: number): number {
  return width < 200 ? 10 : 14;
}

/** One line, level with the mark. */
export function drawTitle(
  width: number,
  name: string | undefined,
  theme: Theme,
  markStart: number = Infinity,
): Heading {
  const left = paddingAt(width) + 2;
  const area = rect(left, 6, Math.min(width - left, markStart) - left, MARK_LINE - 6);
  const style = { size: width < 200 ? 14 : 15, minSize: LEAST_TEXT, weight: 500, color: theme.text } as const;
  return { nodes: name ? [text(area, name, style)] : [] };
}

function row(area: Rect, gist: Gist, theme: Theme, markStart: number): Heading {
  const { width, height } = area;
  const padding = Math.min(paddingAt(width) + (height >= 140 ? 8 : 0), Math.max(8, height / 4));
  const side = clamp(height * 0.55, 30, width < 200 ? 40 : 88);
  const size = width < 260 ? 14 : clamp(height / 4.5, 14, height >= 140 ? 24 : 18);
  const end = area.x + width - Math.min(padding, 10);
  const indented = area.x + padding + side + (width < 200 ? 8 : side / 4);
  const nameWidth = textWidth(gist.name ?? '', { size: LEAST_TEXT, weight: 500 });
  // A step down gives a long name the whole width under the mark.
  const mayDuck = height >= 70;
  const room = (mayDuck ? end : Math.min(end, markStart)) - indented;
  const wanted = Math.max(
    clamp(nameWidth, 40, LEAST_WORDS),
    gist.figure ? leastWidthOfFigure(gist) * 1.4 : 0,
  );
  // An emblem that is a control stays, whatever it costs the name.
  const hasEmblem = gist.emblem && (room >= wanted || gist.iconControl);
  const left = hasEmblem ? indented : area.x + paddingAt(width) + 2;
  const ducks = mayDuck && markStart < end && left + (nameWidth * size) / LEAST_TEXT > markStart;
  const free = height - (ducks ? UNDER_MARK - 6 : 0);
  const type = {
    name: size,
    state: height >= 56 ? Math.max(13, size * 0.8) : LEAST_TEXT,
    figure: height >= 52 ? clamp((free - 24) * 0.55, LEAST_FIGURE, 56) : undefined,
    isRoomy: free >= 100,
    wraps: free >= (gist.state ? 66 : 48),
  };
  const lines = linesOf(gist, theme, type, end - left);
  const top = Math.max(area.y + (height - heightOf(lines)) / 2, ducks ? UNDER_MARK : 0);
  const emblemTop = Math.min(top + (heightOf(lines) - side) / 2, area.y + height - side - 4);
  const emblem = hasEmblem ? rect(area.x + padding, emblemTop, side, side) : undefined;
  return withEmblem(gist, emblem, stack(lines, rect(left, top, end - left, 0), markStart));
}

/** The emblem at the top, and the words at the foot. */
function poster(area: Rect, gist: Gist, theme: Theme, markStart: number): Heading {
  const inner = inset(area, paddingAt(area.width) + 2, 12);
  const isBig = inner.height >= 130;
  const type = {
    name: isBig ? 18 : 15,
    state: isBig ? 15 : 13,
    figure: clamp(inner.height * 0.26, LEAST_FIGURE, 44),
    isRoomy: isBig,
    wraps: inner.height >= 100,
  };
  const lines = linesOf(gist, theme, type, inner.width);
  const top = inner.y + inner.height - heightOf(lines) + 2;
  const side = Math.min(56, top - inner.y - 6);
  const emblem = gist.emblem && side >= 28 ? rect(inner.x, inner.y, side, side) : undefined;
  return withEmblem(gist, emblem, stack(lines, { ...inner, y: top }, markStart));
}

function centredHeading(area: Rect, gist: Gist, theme: Theme, markStart: number): Heading {
  const isChip = area.width < NARROWEST_ROW;
  const inner = inset(area, isChip ? 4 : 14, area.height < 64 ? 2 : 4);
  const top = markStart < area.x + area.width ? Math.max(inner.y, UNDER_MARK) : inner.y;
  const room = inner.y + inner.height - top;
  const size = isChip ? (room >= 100 ? 14 : LEAST_TEXT) : clamp(Math.min(area.width, room) / 12, 16, 24);
  const type = {
    name: size,
    state: Math.max(LEAST_TEXT, size * 0.8),
    figure: room >= 96 ? clamp(room * 0.22, LEAST_FIGURE, 72) : undefined,
    align: 'center',
    isRoomy: room >= 110,
    wraps: room >= 84,
  } as const;
  const lines = linesOf(gist, theme, type, inner.width);
  const gap = clamp((room - 60) / 10, 2, 20);
  const most = Math.min(room - heightOf(lines) - gap, inner.width * 0.5, Math.max(36, room * 0.36), 132);
  const side = gist.emblem && most >= 18 ? most : 0;
  const above = side && side + gap;
  const y = top + (room - above - heightOf(lines)) / 2;
  const emblem = side ? rect(inner.x + (inner.width - side) / 2, y, side, side) : undefined;
  return withEmblem(gist, emblem, stack(lines, { ...inner, y: y + above }, markStart));
}

function withEmblem(gist: Gist, emblem: Rect | undefined, words: SceneNode[]): Heading {
  return { emblem, nodes: [...((emblem && gist.emblem?.(emblem)) ?? []), ...words] };
}

export function leastWidthOfFigure(gist: Gist): number {
  return gist.figure ? textWidth(gist.figure.text, { size: LEAST_TEXT, weight: 500 }) : 0;
}

function heightOf(lines: Line[]): number {
  return lines.reduce((all, { height }) => all + height, 0);
}

function stack(lines: Line[], from: Rect, markStart: number): SceneNode[] {
  return lines.flatMap((line, at) => {
    const y = from.y + heightOf(lines.slice(0, at));
    const width = y + 2 < UNDER_MARK ? Math.min(from.width, markStart - from.x) : from.width;
    return line.draw(rect(from.x, y, width, line.height));
  });
}

function textLine(content: string, style: TextStyle, fullText?: string): Line {
  const minSize = Math.max(LEAST_TEXT, style.size - 3);
  return {
    height: style.size * LINE_SPACING,
    draw(area) {
      const node = text(area, content, { minSize, ...style });
      return [fullText === undefined ? node : { ...node, fullText }];
    },
  };
}

function linesOf(gist: Gist, theme: Theme, type: Type, width: number): Line[] {
  const { name, state } = gist;
  const { align } = type;
  const quiet = { size: type.state, color: theme.secondaryText, align };
  if (gist.figure && type.figure) {
    return [
      ...(name ? [textLine(name, { ...quiet, weight: 500 })] : []),
      figureLine(gist.figure, type.isRoomy ? undefined : state, theme, { ...type, figure: type.figure }),
      ...(state && type.isRoomy ? [textLine(state, quiet)] : []),
    ];
  }
  const strong = { size: type.name, weight: 500, color: theme.text, align } as const;
  const wraps =
    name &&
    type.wraps &&
    textWidth(name, { ...strong, size: Math.max(LEAST_TEXT, type.name - 1) }) > width &&
    (fitsTwoLines(name, strong, width) || name.startsWith(`${wrap(name, strong, width, 2)[0]} `));
  const names = wraps ? wrap(name, strong, width, 2) : name ? [name] : [];
  const both = [gist.figure?.text, state].filter(Boolean).join(' · ');
  const below = gist.figure && textWidth(both, { size: LEAST_TEXT }) > width ? gist.figure.text : both;
  return [
    // Reports and screen readers get the name once, and whole.
    ...names.map((line, at) =>
      wraps
        ? textLine(line, { ...strong, minSize: strong.size }, at === 0 ? name : '')
        : textLine(line, strong),
    ),
    ...(below ? [textLine(below, name ? quiet : strong)] : []),
  ];
}

/** As large as the line has room for, and followed by the state if that fits whole. */
function figureLine(
  value: NonNullable<Gist['figure']>,
  state: string | undefined,
  theme: Theme,
  type: Type & { figure: number },
): Line {
  function draw(area: Rect): SceneNode[] {
    const widthAt = (size: number): number => figure(theme, { ...value, size }, Infinity).width;
    const size = Math.min(type.figure, (type.figure * (area.width - 6)) / widthAt(type.figure));
    if (size < LEAST_FIGURE) {
      const style = { size: LEAST_FIGURE, minSize: LEAST_TEXT, color: theme.text, align: type.align };
      return [text(area, value.text, style)];
    }
    const block = figure(theme, { ...value, size }, Infinity);
    const left = type.align ? (area.width - block.width) / 2 : 0;
    const top = (area.height - block.height) / 2;
    const style = { size: type.state, color: theme.secondaryText };
    const drop = (size - type.state) * 0.68;
    const after = rect(block.width + 8, top + drop, area.width - block.width - 8, block.height - drop);
    const fits = state && !type.align && textWidth(state, style) <= after.width;
    return [group(area, [placed(block, left, top), ...(fits ? [text(after, state, style)] : [])])];
  }
  return { height: type.figure * LINE_SPACING, draw };
}
