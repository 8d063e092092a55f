import type { Block } from '@/cards/core/row';
import type { Environment } from '@/entities/environment';
import { textWidth } from '@/scene/measure';
import type { Color } from '@/scene/nodes';
import { box, rect } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import { wrapped } from '../layout/block';

export interface LegendEntry {
  name: string;
  color: Color;
  /** Never shortened: it is left out where it would crowd out the name. */
  value?: string;
}

const LINE = 18;
const DOT = 8;
const TEXT_START = DOT + 5;
const GAP = 12;
const LEAST_NAME = 48;

/** Centred lines of coloured dots and names. Entries that do not fit the height are counted at the end. */
export function legend(
  env: Environment,
  entries: LegendEntry[],
  width: number,
  mostHeight: number = Infinity,
): Block {
  const style: TextStyle = { size: 12, color: env.theme.secondaryText };
  function entryBlock({ name, color, value: given }: LegendEntry, room: number): Block {
    const valueStyle: TextStyle = { ...style, weight: 500, color: env.theme.text };
    const value = given && textWidth(given, valueStyle) <= room - TEXT_START - LEAST_NAME ? given : undefined;
    const valueWidth = value ? textWidth(value, valueStyle) + 1 : 0;
    const gap = value ? 4 : 0;
    const nameWidth = Math.max(1, Math.min(textWidth(name, style) + 1, room - TEXT_START - gap - valueWidth));
    const valueStart = TEXT_START + nameWidth + gap;
    const nodes = [
      box(rect(0, (LINE - DOT) / 2, DOT, DOT), { fill: color, radius: DOT / 2 }),
      text(rect(TEXT_START, 0, nameWidth, LINE), name, style),
      ...(value ? [text(rect(valueStart, 0, valueWidth, LINE), value, valueStyle)] : []),
    ];
    return { width: valueStart + valueWidth, height: LINE, nodes };
  }
  function layOut(count: number, room: number): Block {
    const more = env.locale.t('chart.more', { number: entries.length - count });
    const moreWidth = textWidth(more, style) + 1;
    const rest = { width: moreWidth, height: LINE, nodes: [text(rect(0, 0, moreWidth, LINE), more, style)] };
    const blocks = entries.slice(0, count).map((entry) => entryBlock(entry, room));
    return wrapped(count < entries.length ? [...blocks, rest] : blocks, width, {
      gap: GAP,
      lineGap: 0,
      align: 0.5,
    });
  }

  if (entries.length > 0 && mostHeight >= LINE) {
    const whole = layOut(entries.length, width);
    if (whole.height <= mostHeight) return whole;
    for (let count = Math.min(entries.length, 24); count > 0; count -= 1) {
      const shortened = layOut(count, (width - GAP) / 2);
      if (shortened.height <= mostHeight) return shortened;
    }
  }
  return { width, height: 0, nodes: [] };
}
