import { drawControl } from '@/cards/kit/controls/draw-control';
import { FINGER } from '@/cards/kit/controls/draw/style';
import { smallSwitch } from '@/cards/kit/controls/draw/switch';
import type { ControlLook, ControlModel } from '@/cards/kit/controls/model';
import { lookOf, type Subject } from '@/cards/kit/controls/subject';
import { placed } from '@/cards/kit/layout/block';
import { pill, type Pill } from '@/cards/kit/text/pill';
import { BODY_LINE } from '@/cards/kit/text/text-block';
import { max, sum } from '@/libraries/d3-array';
import { clamp } from '@/libraries/es-toolkit';
import { textWidth } from '@/scene/measure';
import type { Rect } from '@/scene/nodes';
import { centred, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { ROW_GAP } from './row';
import type { RowEnd } from './row-layout';

const CONTROL_HEIGHT = 32;
const SWITCH_WIDTH = 44;
/** A value that is longer is shortened before it is given a line of its own. */
const LONG_VALUE = 56;
const LEAST_GAP = 8;

/** A value, with a quieter line below it if there is one. */
export function textEnd(theme: Theme, value: string, detail?: string): RowEnd {
  const style: TextStyle = { size: 14, minSize: 12, color: theme.text, align: 'right' };
  const lines = detail ? [value, detail] : [value];
  const width = max(lines, (line) => textWidth(line, style)) ?? 0;
  const height = lines.length * BODY_LINE;
  return {
    width,
    leastWidth: Math.min(width * 0.86, LONG_VALUE),
    height,
    spoken: lines.join(', '),
    draw: (area) =>
      lines.map((line, at) =>
        text(
          rect(area.x, area.y + (area.height - height) / 2 + at * BODY_LINE, area.width, BODY_LINE),
          line,
          at === 0 ? style : { ...style, color: theme.secondaryText },
        ),
      ),
  };
}

export function rowLook(subject: Subject): ControlLook {
  return { ...lookOf(subject, subject.env.theme.primary), radius: 10 };
}

function widthsOf(model: ControlModel): [least: number, wanted: number] {
  switch (model.kind) {
    case 'switch':
      return [SWITCH_WIDTH, SWITCH_WIDTH];
    case 'buttons':
    case 'swatches':
      return [model.buttons.length * FINGER, model.buttons.length * (FINGER + 4) - 4];
    case 'steppers':
      return [116, 136];
    case 'slider':
      return [3 * FINGER, 4 * FINGER];
    default:
      return [132, 184];
  }
}

export function controlEnd(model: ControlModel, look: ControlLook, spoken?: string): RowEnd {
  const [leastWidth, width] = widthsOf(model);
  // A switch is small, so its tap area takes in the room around it.
  const switchArea = (area: Rect): Rect =>
    centred(
      { ...area, x: area.x + area.width - SWITCH_WIDTH, width: SWITCH_WIDTH },
      SWITCH_WIDTH + 16,
      area.height + ROW_GAP,
    );
  return {
    width,
    leastWidth,
    hasControls: true,
    spoken,
    draw: (area) =>
      model.kind === 'switch'
        ? smallSwitch(switchArea(area), model, look)
        : drawControl(centred(area, area.width, CONTROL_HEIGHT), model, look),
  };
}

export function pillEnd(theme: Theme, parts: Pill, spoken?: string): RowEnd {
  const { width } = pill(theme, parts, Infinity);
  return {
    width,
    leastWidth: Math.min(width, 80),
    hasControls: true,
    spoken,
    draw(area) {
      const block = pill(theme, parts, area.width);
      // Words without a ground line up with the values of other rows.
      const x = area.x + area.width - block.width + (parts.look === 'plain' ? 8 : 0);
      return [placed(block, x, area.y + (area.height - block.height) / 2)];
    },
  };
}

/** Several ends side by side. They move closer, and then give up width in step with how much each can. */
export function joinedEnds(ends: RowEnd[], wantedGap: number = 16): RowEnd {
  const gapCount = Math.max(0, ends.length - 1);
  const hasControls = ends.some((end) => end.hasControls);
  // Tap areas reach into the gaps.
  const leastGap = hasControls ? wantedGap : Math.min(wantedGap, LEAST_GAP);
  const leastOf = (end: RowEnd): number => end.leastWidth ?? end.width;
  const [wanted, least] = [sum(ends, (end) => end.width), sum(ends, leastOf)];
  return {
    width: wanted + gapCount * wantedGap,
    leastWidth: least + gapCount * leastGap,
    height: max(ends, (end) => end.height ?? FINGER),
    hasControls,
    spoken: ends.flatMap((end) => end.spoken ?? []).join(', '),
    draw(area) {
      const gap = clamp((area.width - wanted) / Math.max(1, gapCount), leastGap, wantedGap);
      const give =
        wanted > least ? clamp((wanted + gapCount * gap - area.width) / (wanted - least), 0, 1) : 0;
      const widths = ends.map((end) => end.width - give * (end.width - leastOf(end)));
      const startOf = (at: number): number =>
        area.width - sum(widths.slice(at)) - gap * (ends.length - 1 - at);
      return ends.flatMap((end, at) =>
        startOf(at) < -0.01 ? [] : end.draw({ ...area, x: area.x + startOf(at), width: widths[at] ?? 0 }),
      );
    },
  };
}
