import dayjs, { type Dayjs } from 'dayjs';
import type { Control } from '@/entities/actions';
import type { Environment } from '@/entities/environment';
import { firstWeekday } from '@/entities/first-weekday';
import { calendarDay } from '@/entities/relative-time';
import { parseTime } from '@/entities/time-text';
import type { EntityState } from '@/home-assistant/entity';
import { collatorOf } from '@/i18n/format';
import type { Locale } from '@/i18n/locale';
import { daysIntoWeek } from '@/i18n/week';
import type { TodoItem } from '@/snapshot/resources/todo';

export const COMPLETED = 'completed';
export const NEEDS_ACTION = 'needs_action';

/** Items are no part of the entity, so a tick that awaits the server is expected as a made-up attribute. */
const TICK_PREFIX = 'pending_status:';

export interface ShownItem extends TodoItem {
  /** What a tap has made its status, until the server confirms it. */
  pendingStatus?: string;
}

export interface DuePeriod {
  period: 'day' | 'week' | 'month' | 'year';
  offset?: number;
}

const idOf = ({ uid, summary }: TodoItem): string => uid ?? summary ?? '';

export function withTicks(list: EntityState, items: TodoItem[]): ShownItem[] {
  return items.map((item) => {
    const status = list.attributes[TICK_PREFIX + idOf(item)];
    return typeof status === 'string' && status !== item.status ? { ...item, pendingStatus: status } : item;
  });
}

export function isDone({ status, pendingStatus }: ShownItem): boolean {
  return (pendingStatus ?? status) === COMPLETED;
}

export function tickControl({ t }: Locale, list: EntityState, items: ShownItem[], item: ShownItem): Control {
  const status = isDone(item) ? NEEDS_ACTION : COMPLETED;
  const after = items.map((each) => (each === item ? { ...each, pendingStatus: status } : each));
  const open = after.filter((each) => (each.pendingStatus ?? each.status) === NEEDS_ACTION).length;
  const { entityId } = list;
  return {
    label: t(isDone(item) ? 'list.todo.untick' : 'list.todo.tick', { name: item.summary }),
    tap: {
      kind: 'call',
      domain: 'todo',
      service: 'update_item',
      target: { entity_id: entityId },
      data: { item: idOf(item), status },
      expect: [{ entityId, state: String(open), attributes: { [TICK_PREFIX + idOf(item)]: status } }],
    },
  };
}

export function hasDueTime({ due }: TodoItem): boolean {
  return due?.includes('T') ?? false;
}

export function dueDay(locale: Locale, item: TodoItem): Dayjs | undefined {
  const time = parseTime(item.due);
  return time === undefined ? undefined : hasDueTime(item) ? calendarDay(locale, time) : dayjs(time);
}

/** The last day of the present day, week, month or year, or of one so many later. */
export function lastDayOf(env: Environment, { period, offset = 0 }: DuePeriod): Dayjs {
  const day = calendarDay(env.locale, env.now).add(offset, period);
  if (period !== 'week') return day.endOf(period);
  return day.add(6 - daysIntoWeek(day, firstWeekday(env) ?? env.locale.firstWeekday), 'day');
}

export function isDueBy(locale: Locale, item: TodoItem, lastDay: Dayjs): boolean {
  return dueDay(locale, item)?.isAfter(lastDay, 'day') === false;
}

/** An item without a time is due when its day ends, and one without a date last of all. */
function deadline(item: TodoItem): number {
  const time = parseTime(item.due);
  if (time === undefined) return Number.MAX_SAFE_INTEGER;
  return hasDueTime(item) ? time : dayjs(time).endOf('day').valueOf();
}

/** By a card's `display_order`. */
export function ordered<Item extends TodoItem>(items: Item[], order: string = '', locale: Locale): Item[] {
  const [key, direction] = order.split('_');
  if (key !== 'alpha' && key !== 'duedate') return items;
  const collator = collatorOf(locale, { sensitivity: 'accent', numeric: true });
  const compare = (one: Item, other: Item): number =>
    key === 'alpha'
      ? collator.compare(one.summary ?? '', other.summary ?? '')
      : deadline(one) - deadline(other);
  return [...items].sort((one, other) => (direction === 'desc' ? -1 : 1) * compare(one, other));
}
