import type { Block } from '@/cards/core/row';
import { controlArea } from '@/cards/kit/actions/control';
import { layered, padded, stacked } from '@/cards/kit/layout/block';
import { dayText, nearDayName } from '@/cards/kit/text/day-text';
import { textBlock } from '@/cards/kit/text/text-block';
import type { Control } from '@/entities/actions';
import type { Environment } from '@/entities/environment';
import { calendarDay } from '@/entities/relative-time';
import { parseTime, timeText } from '@/entities/time-text';
import { faded } from '@/scene/color';
import { icon } from '@/scene/icon';
import { textWidth } from '@/scene/measure';
import { box, rect } from '@/scene/shapes';
import { walk } from '@/scene/transform';
import { descriptionText } from './description';
import { dueDay, hasDueTime, isDone, type ShownItem } from './items';

export const ITEM_HEIGHT = 44;
const NARROWEST_ROOMY = 200;

/** Where a row's box and words lie. A narrow row gives up its margins. */
export function itemColumns(width: number): Record<'boxLeft' | 'boxWidth' | 'textLeft' | 'room', number> {
  const [boxLeft, boxWidth, textLeft, right] = width < NARROWEST_ROOMY ? [0, 36, 36, 4] : [6, 48, 64, 16];
  return { boxLeft, boxWidth, textLeft, room: Math.max(1, width - textLeft - right) };
}

/** Where `rowTicks` is false, only the box ticks, and the rest of the row leaves the tap to the card. */
export function itemRow(
  env: Environment,
  item: ShownItem,
  width: number,
  { tick, rowTicks }: { tick: Control | undefined; rowTicks: boolean },
): Block {
  const { theme } = env;
  const { boxLeft, boxWidth, textLeft, room } = itemColumns(width);
  const done = isDone(item);
  const due = dueOf(env, item);
  const summary = textBlock(
    item.summary ?? '',
    { size: 14, color: done ? theme.secondaryText : theme.text },
    room,
    3,
  );
  const lines = stacked([
    done ? struckThrough(summary) : summary,
    textBlock(descriptionText(item.description ?? ''), { size: 12, color: theme.secondaryText }, room, 2),
    textBlock(
      due?.text ?? '',
      { size: 12, color: due?.isPast && !done ? theme.error : theme.secondaryText },
      room,
      1,
    ),
  ]);
  const margin = Math.max(6, (ITEM_HEIGHT - lines.height) / 2);
  const row = { ...padded(lines, { left: textLeft, top: margin, bottom: margin }), width, breaks: [] };
  const boxArea = rect(boxLeft, 0, boxWidth, row.height);
  const color = !tick ? theme.disabledText : done ? theme.primary : theme.secondaryText;
  const glyph = done ? 'checkbox-marked' : 'checkbox-blank-outline';
  return layered(
    row,
    item.status ? [icon(boxArea, glyph, item.pendingStatus ? faded(color, 0.6) : color)] : [],
    controlArea(rowTicks ? { ...boxArea, width: width - 2 * boxLeft } : boxArea, tick, 8),
  );
}

function struckThrough(block: Block): Block {
  const strokes: Block['nodes'] = [];
  walk(block.nodes, (node, area) => {
    if (node.kind !== 'text') return;
    strokes.push(box(rect(0, area.y + area.height / 2, textWidth(node.text, node), 1), { fill: node.color }));
  });
  return layered(block, [], strokes);
}

function dueOf(env: Environment, item: ShownItem): { text: string; isPast: boolean } | undefined {
  const [day, time] = [dueDay(env.locale, item), parseTime(item.due)];
  if (!day || time === undefined) return undefined;
  if (hasDueTime(item)) return { text: timeText(env, time), isPast: time < env.now };
  const today = calendarDay(env.locale, env.now);
  const year = day.isSame(today, 'year') ? undefined : 'numeric';
  return {
    text:
      nearDayName(env, day) ??
      dayText(env.locale, day, { weekday: 'short', year, month: 'short', day: 'numeric' }),
    isPast: day.isBefore(today, 'day'),
  };
}
