import type { Card } from '@/cards/core/card';
import type { Control } from '@/entities/actions';
import type { Color, Rect, SceneNode, Size, TextNode, VectorPath } from '@/scene/nodes';
import { inset, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { controlArea } from '../actions/control';
import { plainFigure } from '../cell/gist';
import { gistShape } from '../cell/gist-shape';
import { cardSurface } from '../layout/surface';
import { nameLines } from '../text/name-lines';

export interface GaugeLevel {
  from: number;
  color: Color;
}

export interface Gauge {
  min: number;
  max: number;
  /** Held to the range. Without one the dial is empty. */
  value: number | undefined;
  valueText: string;
  /** Of the arc up to the value, or with a needle of the arc before the first level. */
  color: Color;
  /** Colours the whole arc by these levels, and points at the value. */
  needle?: GaugeLevel[];
}

// The dial is drawn on a grid of 100 by 55, with the frontend's proportions.
const GRID = { width: 100, height: 55 };
const CENTRE = 50;
const RADIUS = 40;
const THICKNESS = 12;
const WIDEST_DIAL = 250;
const PADDING = 13;
const LEGIBLE = 9;
const NAME_LINE = 22;
const HEIGHT_BESIDE_DIAL = 60.4;

/** A card with a dial above a name. */
export function gaugeLayout(theme: Theme, parts: Gauge & { name: string; control?: Control }): Card {
  const dialHeight = (width: number): number =>
    (Math.min(WIDEST_DIAL, width - 2 * PADDING) * GRID.height) / GRID.width;
  function draw(size: Size): SceneNode[] {
    const height = Math.max(0, Math.min(dialHeight(size.width), size.height - NAME_LINE - 8));
    const gap = Math.min(6, (size.height - height - NAME_LINE) / 6);
    const top = (size.height - height - gap - NAME_LINE) / 2 - gap / 2;
    const nameArea = rect(4, top + height + gap, size.width - 8, NAME_LINE);
    return [
      cardSurface(size, theme),
      ...gaugeDial(rect(0, top, size.width, height), parts, theme),
      ...nameLines(
        nameArea,
        parts.name,
        { size: 14, minSize: 12, color: theme.text, align: 'center' },
        NAME_LINE + 2 * gap,
      ),
      ...controlArea(whole(size), parts.control, theme.cardRadius),
    ];
  }
  const arcAlone = (area: Rect): SceneNode[] => gaugeDial(inset(area, -3, 0), parts, theme).slice(0, 1);
  const forCell: Card['forCell'] = () =>
    gistShape(theme, {
      name: parts.name,
      emblem: arcAlone,
      figure: plainFigure(parts.valueText),
      visuals: [
        { least: { width: 140, height: 80 }, tellsAll: true, draw: (area) => gaugeDial(area, parts, theme) },
        { least: { width: 100, height: 48 }, mostHeight: 60, isEmblem: true, draw: arcAlone },
      ],
      body: parts.control,
    });
  return { masonrySize: 4, height: (width) => dialHeight(width) + HEIGHT_BESIDE_DIAL, draw, forCell };
}

/** The half circle and its value, as large as fits and centred in the area. */
function gaugeDial(area: Rect, gauge: Gauge, theme: Theme): SceneNode[] {
  const zoom = Math.min(area.width / GRID.width, area.height / GRID.height);
  if (!(zoom > 0)) return [];
  const left = area.x + (area.width - GRID.width * zoom) / 2;
  const top = area.y + (area.height - GRID.height * zoom) / 2;
  const dial = vector(rect(left, top, GRID.width * zoom, GRID.height * zoom), dialPaths(gauge, theme));
  const color = gauge.value === undefined ? theme.secondaryText : theme.text;
  const line = (y: number, height: number, width: number, words: string): TextNode => {
    const area = rect(left + (CENTRE - width / 2) * zoom, top + y * zoom, width * zoom, height * zoom);
    const size = Math.max(9, 0.81 * area.height);
    return text(area, words, { size, minSize: Math.min(size, 8), color, align: 'center' });
  };
  const single = line(32, 21, 50, gauge.valueText);
  const [, digits, unit = ''] = /^([^ ]*\p{Nd})(?: (.+))?$/u.exec(gauge.valueText) ?? [];
  if (!digits || (single.size >= LEGIBLE && single.fullText === undefined))
    return [{ ...dial, zoom }, single];
  // A long number takes all the width inside the arc, and its unit the line below.
  return [
    { ...dial, zoom },
    { ...line(unit ? 32 : 38, 14, 60, digits), fullText: gauge.valueText },
    ...(unit ? [{ ...line(45, 11, 60, unit), fullText: '' }] : []),
  ];
}

/** How far along the arc a value lies, from 0 to 1. */
export function gaugeShare({ min, max }: Pick<Gauge, 'min' | 'max'>, value: number): number {
  const share = (value - min) / (max - min);
  return Number.isNaN(share) ? 0 : Math.min(1, Math.max(0, share));
}

function dialPaths(gauge: Gauge, theme: Theme): VectorPath[] {
  const { value, needle, color } = gauge;
  if (value === undefined) return arc(0, 1, theme.control);
  const share = gaugeShare(gauge, value);
  if (!needle) return [...arc(0, 1, theme.control), ...arc(0, share, color)];
  const starts = [{ at: 0, color }, ...needle.map((each) => ({ ...each, at: gaugeShare(gauge, each.from) }))];
  starts.sort((one, other) => one.at - other.at);
  // Each band runs a hair under the next, or a seam of the card would show between them.
  const bands = starts.flatMap(({ at, color: band }, index) => {
    const end = starts[index + 1]?.at ?? 1;
    return end > at ? arc(at, Math.min(1, end + 0.004), band) : [];
  });
  const pointer = `M${point(share, RADIUS - 9)}L${point(share, RADIUS + 6.5)}`;
  return [
    ...bands,
    { d: pointer, stroke: theme.card, strokeWidth: 6, cap: 'round' },
    { d: pointer, stroke: theme.text, strokeWidth: 2.8, cap: 'round' },
  ];
}

function point(share: number, radius: number): string {
  const angle = Math.PI * share;
  return `${(CENTRE - radius * Math.cos(angle)).toFixed(2)} ${(CENTRE - radius * Math.sin(angle)).toFixed(2)}`;
}

function arc(from: number, to: number, stroke: Color): VectorPath[] {
  const d = `M${point(from, RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${point(to, RADIUS)}`;
  return to > from ? [{ d, stroke, strokeWidth: THICKNESS }] : [];
}
