import { lookUp } from '@/look-up';
import { range } from '@/libraries/d3-array';
import type { Color, Rect, SceneNode, VectorPath } from '@/scene/nodes';
import { box, centred, group, rect, vector, whole } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';

export interface FaceOptions {
  border?: boolean;
  ticks?: string;
  face_style?: string;
}

const TICK_COUNTS: Record<string, number> = { none: 0, quarter: 4, hour: 12, minute: 60 };
const ROMAN = 'XII I II III IV V VI VII VIII IX X XI'.split(' ');

/** A dial in a square, at so many minutes after midnight. */
export function clockFace(area: Rect, minutes: number, options: FaceOptions, theme: Theme): SceneNode {
  const radius = area.width / 2;
  const point = (turn: number, reach: number): [number, number] => [
    radius * (1 + reach * Math.sin(turn * 2 * Math.PI)),
    radius * (1 - reach * Math.cos(turn * 2 * Math.PI)),
  ];
  const ray = (turn: number, from: number, to: number): string =>
    `M${[from, to].map((reach) => point(turn, reach).map((at) => at.toFixed(1))).join('L')}`;
  const line = (d: string, strokeWidth: number, stroke: Color = theme.text): VectorPath => ({
    d,
    stroke,
    strokeWidth,
    cap: 'round',
  });

  const count = lookUp(TICK_COUNTS, options.ticks) ?? 12;
  const turns = range(count).map((at) => at / count);
  const isHour = (turn: number): boolean => Math.round(turn * 60) % 5 === 0;
  const ticks = turns.map((turn) => ray(turn, isHour(turn) ? 0.86 : 0.92, 0.96)).join('');
  const isNumbered = options.face_style === 'roman' || options.face_style === 'numbers_upright';
  const numerals = (isNumbered ? turns.filter(isHour) : []).map((turn) => {
    const hour = Math.round(turn * 12);
    const style = { size: Math.max(7, radius / 5), color: theme.text, align: 'center' } as const;
    const label = options.face_style === 'roman' ? (ROMAN[hour] ?? '') : String(hour || 12);
    return text(centred(rect(...point(turn, 0.68), 0, 0), 2 * style.size, 1.4 * style.size), label, style);
  });
  const dial = whole(area);
  const nodes = [
    ...(options.border ? [box(dial, { border: theme.divider, radius })] : []),
    ...numerals,
    vector(dial, [
      ...(ticks ? [line(ticks, 1, theme.secondaryText)] : []),
      line(ray(minutes / 720, 0, 0.48), Math.max(2.5, radius / 14)),
      line(ray(minutes / 60, 0, 0.74), Math.max(1.5, radius / 22)),
    ]),
  ];
  return group(area, nodes, { leftToRight: true });
}
