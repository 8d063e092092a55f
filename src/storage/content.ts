import * as v from '@/libraries/valibot';

/** What a widget shows in place of a whole view, in the owner's order. */
export const contentSchema = v.union([
  v.object({ kind: v.literal('devices'), entityIds: v.array(v.string()) }),
]);

export type Content = v.InferOutput<typeof contentSchema>;
