import { textWidth } from '../measure';
import type { SceneNode } from '../nodes';
import { inset, rect } from '../shapes';
import { text, type TextStyle } from '../text';
import type { ChartStyle } from './chart';
import { pill } from './pill';
import { LABEL_GAP, UNIT_ROW, type PlacedAxis, type PlotFrame } from './plot-frame';
import { TICK_FONT } from './time-ticks';
import { tickLabels } from './value-scale';

const LINE_HEIGHT = 14;

/** The labels and the unit of one axis. */
export function valueLabels(
  placed: PlacedAxis,
  frame: PlotFrame,
  { theme, locale }: ChartStyle,
): SceneNode[] {
  const { axis, scale, labels, left, width } = placed;
  const { plot } = frame;
  const isRight = axis.side === 'right';
  if (axis.labels === 'ends') {
    const ends = [scale.max, scale.min];
    return tickLabels(ends, axis, locale).flatMap((label, at) =>
      pill(label, isRight ? Infinity : 0, plot.y + scale.y(ends[at] as number), inset(plot, 8, 4), theme),
    );
  }

  const style: TextStyle = { ...TICK_FONT, minSize: 7, color: theme.secondaryText };
  const nodes = labels.map((label, at) => {
    const top = plot.y + scale.y(scale.ticks[at] as number) - LINE_HEIGHT / 2;
    const area = rect(left + (isRight ? LABEL_GAP : 0), top, width - LABEL_GAP, LINE_HEIGHT);
    return text(area, label, { ...style, align: isRight ? 'left' : 'right' });
  });
  if (!frame.hasUnitRow || !axis.unit || labels.length === 0) return nodes;
  const unitWidth = Math.min(plot.width / 2, Math.max(width - LABEL_GAP, textWidth(axis.unit, style) + 2));
  const unitArea = rect(isRight ? left + width - unitWidth : left, 0, unitWidth, UNIT_ROW);
  return [...nodes, text(unitArea, axis.unit, { ...style, weight: 500, align: isRight ? 'left' : 'right' })];
}
