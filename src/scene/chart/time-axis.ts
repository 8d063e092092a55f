import { floorTo } from '@/time';
import { textWidth } from '../measure';
import type { Rect, TextNode } from '../nodes';
import { rect } from '../shapes';
import { text, type TextStyle } from '../text';
import type { Theme } from '../theme';
import type { Position, TimeSpan } from './chart';
import { TICK_FONT, type TimeTick } from './time-ticks';

export const TIME_AXIS_HEIGHT = 20;
/** A label may be nudged so far from its tick to stay in the chart. */
const MOST_NUDGE = 6;

/** Every period and time zone begins on a multiple of it. */
const LONGEST_STEP_MS = 10_000;

/**
 * A chart that moves with the clock does so in steps that are too small to see. A refresh draws twice within
 * moments, and Android would encode a second picture if a label had crept on by a hair.
 */
export function timePosition({ start, end }: TimeSpan, width: number): Position {
  const step = Math.min(LONGEST_STEP_MS, 10 ** Math.floor(Math.log10((end - start) / 2000)));
  const origin = step > 1 ? floorTo(start, step) : start;
  const perMs = width / (end - start);
  return (time) => (time - origin) * perMs;
}

/** The labels under a plot, within a chart of the given width. */
export function timeLabels(
  ticks: TimeTick[],
  x: Position,
  plot: Rect,
  width: number,
  theme: Theme,
): TextNode[] {
  return ticks.flatMap(({ time, label, major }) => {
    const style: TextStyle = {
      ...TICK_FONT,
      align: 'center',
      weight: major ? 500 : 400,
      color: major ? theme.text : theme.secondaryText,
    };
    const labelWidth = textWidth(label, style) + 2;
    const centred = plot.x + x(time) - labelWidth / 2;
    const left = Math.max(0, Math.min(width - labelWidth, centred));
    if (labelWidth > width || Math.abs(left - centred) > MOST_NUDGE) return [];
    return text(rect(left, plot.y + plot.height + 5, labelWidth, TIME_AXIS_HEIGHT - 5), label, style);
  });
}
