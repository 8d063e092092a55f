import * as z from '@/libraries/zod';
import type { Resource } from '../resource';

const item = z.object({
  uid: z.nullish(z.string()),
  summary: z.nullish(z.string()),
  status: z.nullish(z.string()),
  /** A date, or a date and time. */
  due: z.nullish(z.string()),
  description: z.nullish(z.string()),
});
const reply = z.mapped(z.object({ items: z.array(item) }), ({ items }) => items);

export type TodoItem = z.output<typeof item>;

export function todoItems(entityId: string): Resource<TodoItem[]> {
  return {
    key: `todo/${entityId}`,
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'todo/item/list', entity_id: entityId }, reply),
  };
}
