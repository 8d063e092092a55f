import { rollup, sum } from '@/libraries/d3-array';
import { faded } from '../color';
import { textWidth } from '../measure';
import type { Color, GroupNode, Rect, SceneNode, VectorPath } from '../nodes';
import { box, group, rect, vector, whole } from '../shapes';
import { text } from '../text';
import type { ChartStyle, Position, TimeSpan } from './chart';
import { inkOn } from './paint';
import { tenths } from './line-paths';
import { TIME_AXIS_HEIGHT, timeLabels, timePosition } from './time-axis';
import { timeTicks } from './time-ticks';

export interface Segment extends TimeSpan {
  color: Color;
  label: string;
}

export interface Timeline extends TimeSpan {
  /** Time without a segment shows as an empty track. */
  rows: { name?: string; segments: Segment[] }[];
  leftMargin?: number;
}

const NAME_HEIGHT = 16;
const TRACK_HEIGHT = 20;
const ROW_GAP = 6;
const NAME_INSET = 5;
const NAME_FONT = { size: 11 };
const LABEL_FONT = { size: 11, weight: 500 } as const;

export function timelineHeight(rows: number, hasNames: boolean): number {
  return rows * (TRACK_HEIGHT + ROW_GAP + (hasNames ? NAME_HEIGHT : 0)) - ROW_GAP + TIME_AXIS_HEIGHT;
}

/** A track of coloured states for each row. Where rows are too low, the names move into the tracks. */
export function drawTimeline(area: Rect, timeline: Timeline, { theme, locale }: ChartStyle): GroupNode {
  const { rows, leftMargin = 0 } = timeline;
  const hasAxis = area.height >= TIME_AXIS_HEIGHT + rows.length * 12;
  const plot = rect(leftMargin, 0, area.width - leftMargin, area.height - (hasAxis ? TIME_AXIS_HEIGHT : 0));
  const gap = Math.min(ROW_GAP, plot.height / rows.length / 5);
  const pitch = (plot.height + gap) / rows.length;
  const x = timePosition(timeline, plot.width);
  const nodes = rows.flatMap(({ name, segments }, at): SceneNode[] => {
    const above = name && pitch - gap >= NAME_HEIGHT + 12 ? NAME_HEIGHT : 0;
    const track = rect(
      plot.x,
      at * pitch + above,
      plot.width,
      Math.min(2 * TRACK_HEIGHT, pitch - gap - above),
    );
    const fitsText = track.height >= 11;
    const parts = [
      box(whole(track), { fill: faded(theme.control, 0.6) }),
      vector(whole(track), segmentPaths(segments, x, track.height)),
      ...(fitsText && (above || !name) ? segmentLabels(segments, x, track) : []),
      ...(fitsText && !above && name ? [namePlate(name, track, theme.card)] : []),
    ];
    const nameArea = above
      ? rect(plot.x, at * pitch - 1, plot.width, above)
      : { ...track, x: track.x + NAME_INSET };
    const nameStyle = { ...NAME_FONT, color: above ? theme.secondaryText : theme.text };
    return [group(track, parts, { clip: 4 }), ...(name && fitsText ? [text(nameArea, name, nameStyle)] : [])];
  });
  const ticks = hasAxis ? timeTicks(timeline, plot.width, locale) : [];
  return group(area, [...nodes, ...timeLabels(ticks, x, plot, area.width, theme)], { leftToRight: true });
}

/** No one colour of text can be read on all the states' colours. */
function namePlate(name: string, track: Rect, color: Color): SceneNode {
  const width = Math.min(track.width, textWidth(name, NAME_FONT) + 2 * NAME_INSET);
  return box(rect(0, 0, width, track.height), { fill: faded(color, 0.7) });
}

/** Every segment is at least 1 dp wide and rarer colours lie on top, so that a short event shows. */
function segmentPaths(segments: Segment[], x: Position, height: number): VectorPath[] {
  const painted = rollup(
    segments,
    (alike) => ({ time: sum(alike, ({ start, end }) => end - start), d: outline(alike, x, height) }),
    ({ color }) => color,
  );
  return [...painted]
    .sort(([, one], [, other]) => other.time - one.time)
    .map(([fill, { d }]) => ({ d, fill }));
}

function outline(segments: Segment[], x: Position, height: number): string {
  const stretches: [left: number, right: number][] = [];
  for (const { start, end } of segments) {
    const [left, right] = [x(start), Math.max(x(end), x(start) + 1)];
    const last = stretches.at(-1);
    if (last && left <= last[1]) last[1] = right;
    else stretches.push([left, right]);
  }
  return stretches
    .map(([left, right]) => `M${tenths(left)},0H${tenths(right)}V${tenths(height)}H${tenths(left)}Z`)
    .join('');
}

function segmentLabels(segments: Segment[], x: Position, track: Rect): SceneNode[] {
  return segments.flatMap(({ start, end, label, color }) => {
    const left = Math.max(0, x(start)) + 5;
    const width = Math.min(track.width, x(end)) - left - 3;
    if (width < 10 || width < textWidth(label, LABEL_FONT)) return [];
    const ink = inkOn(color);
    return text(rect(left, 0, width, track.height), label, { ...LABEL_FONT, color: ink });
  });
}
