import * as v from '@/libraries/valibot';
import { table } from '@/storage/table';
import { mayLeaveView, widgetConfigs } from '@/storage/widget-configs';

const START: Place = { page: 1, trail: [] };

const placeSchema = v.object({
  /** The key of the shown view, when it is not the configured one. */
  view: v.optional(v.string()),
  page: v.optional(v.int(), 1),
  /** The views that Back returns to, the latest last. */
  trail: v.optional(v.array(v.string()), []),
});

/** Where a widget's owner has turned to. It stays put across taps and refreshes. */
export type Place = v.InferOutput<typeof placeSchema>;

export const places = table('place', placeSchema);

export function placeOf(widgetId: number): Place {
  const place = places.get(widgetId) ?? START;
  const config = widgetConfigs.get(widgetId);
  return place.view !== undefined && config && !mayLeaveView(config) ? START : place;
}

export function showPlace(widgetId: number, change: Partial<Place>): void {
  const page = change.page ?? (change.view === undefined ? placeOf(widgetId).page : 1);
  places.put(widgetId, { ...placeOf(widgetId), ...change, page });
}
