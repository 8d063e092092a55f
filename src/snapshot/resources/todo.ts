import { omitBy } from '@/libraries/es-toolkit';
import * as v from '@/libraries/valibot';
import type { Resource } from '../resource';

const item = v.object({
  uid: v.nullish(v.string()),
  summary: v.nullish(v.string()),
  status: v.nullish(v.string()),
  /** A date, or a date and time. */
  due: v.nullish(v.string()),
  description: v.nullish(v.string()),
});
// A subscription sends null where the list leaves a field out, which must not pass for a change.
const reply = v.mapped(v.object({ items: v.nullable(v.array(item)) }), ({ items }): TodoItem[] =>
  (items ?? []).map((each) => omitBy(each, (field) => field === null)),
);

export type TodoItem = v.InferOutput<typeof item>;

export function todoItems(entityId: string): Resource<TodoItem[]> {
  return {
    key: `todo/${entityId}`,
    request: ['todo', entityId],
    followsStates: true,
    fetch: ({ session }) => session.command({ type: 'todo/item/list', entity_id: entityId }, reply),
    watch: ({ session, onValue }) =>
      session.subscribe({ type: 'todo/item/subscribe', entity_id: entityId }, reply, onValue),
  };
}
