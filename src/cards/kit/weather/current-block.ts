import type { Quantity } from '@/entities/quantity';
import { sum } from '@/libraries/d3-array';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { columns, group, rect } from '@/scene/shapes';
import { text } from '@/scene/text';
import type { Theme } from '@/scene/theme';
import { iconLabel } from '../text/icon-label';
import type { Fact } from './facts';
import { weatherIcon } from './icons';
import type { Block } from './layout';

export interface Current {
  condition: string;
  isNight: boolean;
  primary: string;
  secondary?: string;
  /** Large, at the end of the first line. */
  temperature?: Quantity;
  /** Stand in for a temperature. */
  upperFacts?: Fact[];
  facts?: Fact[];
  /** Everything is drawn smaller below 64. */
  height?: number;
}

const NARROW = 240;
const LOWER_LINE = 18;
const FACT_GAP = 10;

/** The icon, two lines beside it, and the temperature above some facts at the far end. */
export function currentBlock(theme: Theme, current: Current): Block {
  const { height = 64 } = current;
  function draw(area: Rect): SceneNode[] {
    const isNarrow = area.width < NARROW;
    const side = Math.min(area.height, isNarrow ? area.width * 0.32 : 64);
    const left = area.x + side + (isNarrow ? 8 : 12);
    const lines = rect(left, area.y, area.x + area.width - left, area.height);
    return [
      weatherIcon({ ...area, width: side }, current.condition, current.isNight, theme),
      ...(isNarrow ? narrowLines : wideLines)(lines, current, theme),
    ];
  }
  return { height, least: Math.min(height, 46), draw };
}

function twoLines(area: Rect, upperHeight: number): [Rect, Rect] {
  const top = area.y + (area.height - upperHeight - LOWER_LINE) / 2;
  return [
    { ...area, y: top, height: upperHeight },
    { ...area, y: top + upperHeight, height: LOWER_LINE },
  ];
}

function wideLines(area: Rect, current: Current, theme: Theme): SceneNode[] {
  const size = area.height >= 60 ? 26 : area.height >= 44 ? 22 : 16;
  const isOneLine = !current.secondary && !current.facts?.length;
  const [top, lower] = twoLines(area, size + 6);
  const upper = isOneLine ? { ...top, y: top.y + LOWER_LINE / 2 } : top;
  const figure = current.temperature
    ? temperatureFigure(current.temperature, size, theme)
    : factRow(current.upperFacts ?? [], theme.text, area.width * 0.55);
  const facts = factRow(current.facts ?? [], theme.secondaryText, area.width * 0.6);
  const before = (line: Rect, width: number): Rect => ({ ...line, width: line.width - width - 8 });
  const atEnd = (line: Rect, width: number): Rect => ({ ...line, x: line.x + line.width - width, width });
  return [
    text(before(upper, figure.width), current.primary, { size, minSize: 14, color: theme.text }),
    text(before(lower, facts.width), current.secondary ?? '', {
      size: 13,
      minSize: 12,
      color: theme.secondaryText,
    }),
    ...figure.draw(atEnd(upper, figure.width)),
    ...facts.draw(atEnd(lower, facts.width)),
  ];
}

/** Only the condition and the temperature, as the frontend shows a narrow card. */
function narrowLines(
  area: Rect,
  { primary, secondary = '', temperature }: Current,
  theme: Theme,
): SceneNode[] {
  const size = temperature
    ? Math.min(24, (24 * area.width) / temperatureFigure(temperature, 24, theme).width)
    : 16;
  const [upper, lower] = twoLines(area, size + 4);
  const small = { size: 13, minSize: 11, color: theme.secondaryText };
  if (!temperature)
    return [text(upper, primary, { size, minSize: 12, color: theme.text }), text(lower, secondary, small)];
  return [text(lower, primary, small), ...temperatureFigure(temperature, size, theme).draw(upper)];
}

interface Run {
  width: number;
  draw(area: Rect): SceneNode[];
}

function temperatureFigure({ value, unit = '' }: Quantity, size: number, theme: Theme): Run {
  const valueWidth = textWidth(value, { size });
  const unitStyle = { size: 0.62 * size, color: theme.secondaryText };
  const unitWidth = textWidth(unit, unitStyle);
  const width = valueWidth + (unit ? 0.1 * size + unitWidth : 0);
  return {
    width,
    draw: (area) => [
      group(
        { ...area, width },
        [
          text(rect(0, 0, valueWidth, area.height), value, { size, color: theme.text }),
          text(rect(width - unitWidth, 0, unitWidth, area.height - 0.26 * size), unit, unitStyle),
        ],
        { leftToRight: true },
      ),
    ],
  };
}

const factLabel = ({ icon, text: label }: Fact, color: Color, iconColor: Color = color): Run =>
  iconLabel({ icon, label, iconSize: 16, gap: 4, iconColor, style: { size: 13, minSize: 11, color } });

/** As many facts side by side as fit, and at least the first. */
function factRow(facts: Fact[], color: Color, room: number): Run {
  const labels = facts.map((fact) => factLabel(fact, color));
  const startOf = (at: number): number => sum(labels.slice(0, at), (label) => label.width + FACT_GAP);
  const shown = labels.filter((label, at) => at === 0 || startOf(at) + label.width <= room);
  return {
    width: Math.min(room, Math.max(0, startOf(shown.length) - FACT_GAP)),
    draw: (area) =>
      shown.flatMap((label, at) =>
        label.draw({ ...area, x: area.x + startOf(at), width: Math.min(room, label.width) }),
      ),
  };
}

/** Facts in two columns. */
export function factsBlock(theme: Theme, facts: Fact[]): Block | undefined {
  if (facts.length === 0) return undefined;
  const rowHeight = 22;
  return {
    height: rowHeight * Math.ceil(facts.length / 2),
    draw: (area) =>
      facts.flatMap((fact, at) => {
        const row = { ...area, y: area.y + rowHeight * Math.floor(at / 2), height: rowHeight };
        return factLabel(fact, theme.text, theme.secondaryText).draw(columns(row, 2, 8)[at % 2] ?? row);
      }),
  };
}
