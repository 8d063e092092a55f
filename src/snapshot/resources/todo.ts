import { z } from 'zod';
import type { Resource } from '../resource';

const item = z.object({
  uid: z.string().nullish(),
  summary: z.string().nullish(),
  status: z.string().nullish(),
  /** A date, or a date and time. */
  due: z.string().nullish(),
  description: z.string().nullish(),
});
const reply = z.object({ items: z.array(item) }).transform(({ items }) => items);

export type TodoItem = z.infer<typeof item>;

export function todoItems(entityId: string): Resource<TodoItem[]> {
  return {
    key: `todo/${entityId}`,
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'todo/item/list', entity_id: entityId }, reply),
  };
}
