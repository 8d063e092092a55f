import { LEAST_TEXT, MARK_LINE } from '@/cards/core/cell';
import { iconLabel } from '@/cards/kit/text/icon-label';
import type { MarkRoom } from '@/dashboard/fitted/mark-room';
import type { Environment } from '@/entities/environment';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { box, centred, group, inset, rect, tapArea, whole } from '@/scene/shapes';
import { text, wrap } from '@/scene/text';
import { briefDates, freshnessWordings, type Freshness } from './freshness';
import { freshnessLook } from './freshness-look';

const FONT = { size: LEAST_TEXT };
const ICON = 14;
const LINE = 15;
const MARGIN = 6;
const OVERDUE_ON_PICTURE = '#8a5300';

interface Face {
  glyph: string;
  ink: Color;
  /** From the fullest to the briefest. */
  wordings: string[];
  /** For a rail: a word above the time, and then those that may be broken into lines. */
  stacked: string[];
  briefest: string[];
  sentence: string;
  isLive?: boolean;
}

/** All that is left of the frame around a fitted view. It tells the picture's age, and refreshes. */
export function drawMark(room: MarkRoom, state: Freshness, { locale, theme, now }: Environment): SceneNode[] {
  const wordings = freshnessWordings(locale, state, now);
  const all = wordings.map((lines) => lines.join(' · '));
  const sentence = all[0] ?? '';
  // A dated time may be too long, and then the age or the date alone says more than the hour would.
  const age = freshnessWordings(locale, { ...state, offline: false }, now).at(-2)?.[0] ?? '';
  const dates = briefDates(locale, state.updatedAt, now);
  // "Live" never stands without its time.
  const briefest = [...all.slice(-1), ...(state.isLive ? [] : [age, ...dates])];
  const look = freshnessLook(state, theme);
  const face = {
    glyph: look.glyph,
    ink: room.isOnPicture ? '#ffffff' : look.ink,
    wordings: [...all, ...briefest],
    stacked: wordings.at(-2) ?? [],
    briefest,
    sentence,
    isLive: state.isLive,
  };
  const onPicture = state.isOverdue ? OVERDUE_ON_PICTURE : '#000000a0';
  const ground = room.isOnPicture ? onPicture : look.ground;
  const nodes = room.kind === 'rail' ? upright(whole(room), face, ground) : level(room, face, ground);
  return [
    group(room, nodes, { role: 'footer' }),
    tapArea(room, `${locale.t('widget.refresh')}. ${sentence}`, { kind: 'refresh' }, 12),
  ];
}

/** However it is abridged, it is read out and reported once, in full. */
function spoken(nodes: SceneNode[], { sentence }: Face): SceneNode[] {
  const first = nodes.find(({ kind }) => kind === 'text');
  return nodes.map((node) =>
    node.kind === 'text' ? { ...node, fullText: node === first ? sentence : '' } : node,
  );
}

function level(room: MarkRoom, face: Face, ground: Color | undefined): SceneNode[] {
  const style = { ...FONT, color: face.ink };
  const lineOf = (label?: string, glyph?: string): ReturnType<typeof iconLabel> =>
    iconLabel({ icon: glyph, iconSize: ICON, gap: 2, label, style });
  // The word "live" says more than its symbol, and may take that one's place and some of the margin.
  const line =
    face.wordings
      .flatMap((each) => [lineOf(each, face.glyph), ...(face.isLive ? [lineOf(each)] : [])])
      .find(({ width }) => width <= room.width - (face.isLive ? 1 : 2) * MARGIN + 0.01) ??
    lineOf(undefined, face.glyph);
  const area =
    room.kind === 'strip'
      ? centred(whole(room), line.width, 20)
      : rect(Math.max(0, room.width - line.width - 2 * MARGIN), MARGIN, line.width, MARK_LINE - MARGIN - 2);
  const pill = ground ? [box(inset(area, -5, -1), { fill: ground, radius: 10 })] : [];
  return [...pill, ...spoken(line.draw(area), face)];
}

function upright(area: Rect, face: Face, ground: Color | undefined): SceneNode[] {
  const width = area.width - 4;
  const fits = (lines: string[]): boolean =>
    20 + lines.length * LINE <= area.height && lines.every((line) => textWidth(line, FONT) <= width);
  const lines = [face.stacked, ...face.briefest.map((each) => wrap(each, FONT, width, 3))].find(fits) ?? [];
  const block = centred(area, width, 20 + lines.length * LINE);
  const style = { ...FONT, color: face.ink, align: 'center' } as const;
  const texts = lines.map((line, at) =>
    text({ ...block, y: block.y + 20 + at * LINE, height: LINE }, line, style),
  );
  return [
    ...(ground ? [box(inset(block, 0, -3), { fill: ground, radius: 10 })] : []),
    icon({ ...block, height: 20 }, face.glyph, face.ink, 18),
    ...spoken(texts, face),
  ];
}
