import type { CardContext } from '@/cards/core/card';
import { max, sum } from '@/libraries/d3-array';
import { textWidth } from '@/scene/measure';
import type { Color, Rect, SceneNode } from '@/scene/nodes';
import { columns, group, inset, whole } from '@/scene/shapes';
import { text, type TextStyle } from '@/scene/text';
import { byMode } from '@/scene/theme';
import { degrees } from './facts';
import { weatherIcon } from './icons';
import { noForecast, type Block } from './layout';
import { dayOf, slotLabel, weekday, type Outlook, type Slot } from './outlook';

/** One row of a forecast that has a column for each slot. */
export interface ColumnRow {
  height: number;
  least?: number;
  /** The width that its widest cell needs. */
  cellWidth?: number;
  /** Drawn beneath the cells, across the columns that are shown. */
  across?(area: Rect, slots: Slot[]): SceneNode[];
  cell?(area: Rect, slot: Slot, at: number): SceneNode[];
}

const NARROWEST_COLUMN = 40;

/** As many slots side by side as fit. */
export function columnsBlock(
  context: CardContext,
  all: Slot[],
  listed: (ColumnRow | false | undefined)[],
): Block {
  const rows = listed.filter((row): row is ColumnRow => Boolean(row));
  const height = sum(rows, (row) => row.height);
  const least = sum(rows, (row) => row.least ?? row.height);
  function draw(area: Rect): SceneNode[] {
    if (all.length === 0) return noForecast(context, area);
    const narrowest = Math.max(NARROWEST_COLUMN, (max(rows, (row) => row.cellWidth) ?? 0) + 4);
    const slots = all.slice(0, Math.max(1, Math.floor(area.width / narrowest)));
    const share = height > least ? Math.max(0, area.height - least) / (height - least) : 0;
    const squeeze = Math.min(1, area.height / least);
    const heights = rows.map(({ height: full, least: low = full }) => (low + share * (full - low)) * squeeze);
    const bands = rows.map((row, at) => ({
      row,
      band: { ...whole(area), y: sum(heights.slice(0, at)), height: heights[at] ?? 0 },
    }));
    const cells = slots.flatMap((slot, at) =>
      bands.flatMap(({ row, band }) => row.cell?.(columns(band, slots.length)[at] ?? band, slot, at) ?? []),
    );
    const lines = bands.flatMap(({ row, band }) => row.across?.(band, slots) ?? []);
    // Vectors are never mirrored, so the columns must keep to a drawn line.
    return [group(area, [...lines, ...cells], { leftToRight: rows.some((row) => row.across) })];
  }
  return { height, least, draw };
}

/** Undefined if no slot has anything to say. */
export function textRow(
  slots: Slot[],
  style: TextStyle,
  textOf: (slot: Slot, at: number) => string,
): ColumnRow | undefined {
  const texts = slots.map(textOf);
  if (slots.length > 0 && !texts.some(Boolean)) return undefined;
  const minSize = style.size - 2;
  return {
    height: style.size + 8,
    least: style.size + 3,
    cellWidth: max(texts, (each) => textWidth(each, { ...style, size: minSize })),
    cell: (area, _, at) => (texts[at] ? [text(area, texts[at], { ...style, minSize, align: 'center' })] : []),
  };
}

/** Each slot's weekday or time, under the weekday where a shorter slot begins another day. */
export function labelRows(
  { locale, theme, now }: CardContext,
  { type, slots }: Outlook,
): (ColumnRow | undefined)[] {
  const newDay = (slot: Slot, at: number): string =>
    dayOf(locale, slot.time) === dayOf(locale, slots[at - 1]?.time ?? now) ? '' : weekday(locale, slot.time);
  return [
    type === 'daily' ? undefined : textRow(slots, { size: 10, weight: 700, color: theme.text }, newDay),
    textRow(slots, { size: 12, color: theme.secondaryText }, (slot) => slotLabel(locale, type, slot)),
  ];
}

export function iconRow({ theme }: CardContext): ColumnRow {
  return {
    height: 40,
    least: 22,
    cell: (area, { condition, isNight }) =>
      condition ? [weatherIcon(inset(area, 3, 0), condition, isNight, theme)] : [],
  };
}

export function temperatureRows(
  { locale, theme }: CardContext,
  slots: Slot[],
  isRounded?: boolean,
): (ColumnRow | undefined)[] {
  const low = ({ templow }: Slot): string =>
    templow === undefined ? '' : degrees(locale, templow, isRounded);
  return [
    textRow(slots, { size: 15, weight: 500, color: theme.text }, (slot) =>
      degrees(locale, slot.temperature, isRounded),
    ),
    textRow(slots, { size: 13, color: theme.secondaryText }, low),
  ];
}

/** A blue that can be read as text on the card. */
export function rainColor({ theme }: CardContext): Color {
  return byMode(theme, '#1670c0', '#6cbcf8');
}
