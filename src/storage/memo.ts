import * as v from '@/libraries/valibot';

/** What a view, section or card was like when it was last seen. See `dashboard/find-again`. */
export const memoSchema = v.object({
  key: v.string(),
  sketch: v.string(),
  /** The sketches of what stood beside it and could be taken for it. */
  rivals: v.array(v.string()),
  /** How far off the nearest rival was for which there was no room. */
  horizon: v.optional(v.number()),
  /** Its view was chosen although the dashboard hides it, as subviews often are. */
  wasHidden: v.optional(v.boolean()),
});

export type Memo = v.InferOutput<typeof memoSchema>;

/** A widget's view and hidden sections. A memo counts only while the widget's config names its key. */
export const viewMemosSchema = v.object({
  /** The path of the dashboard that they were seen in. */
  dashboard: v.string(),
  view: memoSchema,
  sections: v.array(memoSchema),
});

export type ViewMemos = v.InferOutput<typeof viewMemosSchema>;
