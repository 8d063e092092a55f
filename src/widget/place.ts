import * as v from '@/libraries/valibot';
import type { Tap } from '@/scene/tap';
import { table } from '@/storage/table';
import { mayLeaveView, widgetConfigs } from '@/storage/widget-configs';
import { MINUTE } from '@/time';

/** A widget that is left alone for so long goes back to its first page. */
const IDLE_MS = 2 * MINUTE;
const START: Place = { page: 1, trail: [] };
const LEADING_ON: Tap['kind'][] = ['page', 'index', 'view', 'back', 'navigate'];

const stopSchema = v.union([
  v.object({ view: v.string(), page: v.int() }),
  // Format 1 kept only the view.
  v.mapped(v.string(), (view) => ({ view, page: 1 })),
]);

const placeSchema = v.object({
  /** The key of the shown view, when it is not the configured one. */
  view: v.optional(v.string()),
  page: v.optional(v.int(), 1),
  /** Where Back returns to, the latest last. */
  trail: v.optional(v.array(stopSchema), []),
  /** The open sheet of the index. */
  index: v.optional(v.array(v.int())),
  /** The shown view is a pop-up that closes by itself. */
  autoCloseMs: v.optional(v.number()),
  touchedAt: v.optional(v.number()),
});

/** Where a widget's owner has turned to. It stays put across taps and refreshes, until `returnIfIdle`. */
export type Place = v.InferOutput<typeof placeSchema>;

export const places = table('place', placeSchema);

export function placeOf(widgetId: number): Place {
  const place = places.get(widgetId) ?? START;
  const config = widgetConfigs.get(widgetId);
  return place.view !== undefined && config && !mayLeaveView(config) ? START : place;
}

/** Another view starts on its first page, and any change closes the index. */
export function showPlace(widgetId: number, change: Partial<Place>): void {
  const stays = change.view === undefined ? {} : { page: 1, autoCloseMs: undefined };
  putPlace(widgetId, { ...placeOf(widgetId), index: undefined, ...stays, ...change });
}

export function putPlace(widgetId: number, place: Place): void {
  places.put(widgetId, { ...place, touchedAt: Date.now() });
}

/** Where Back leads from a place. */
export function placeBefore({ trail }: Place): Place {
  return { ...START, ...trail.at(-1), trail: trail.slice(0, -1) };
}

function isStart({ view, page, index }: Place): boolean {
  return view === undefined && page === 1 && !index;
}

/** A tap of any kind keeps the widget where it is for another while. */
export function noteTouch(widgetId: number): void {
  const place = placeOf(widgetId);
  if (!isStart(place)) putPlace(widgetId, place);
}

/**
 * Call it before a draw, and never before a tap, whose result belongs on the page that the launcher still
 * shows. Says whether the widget has left a view.
 */
export function returnIfIdle(widgetId: number): boolean {
  const place = placeOf(widgetId);
  if (isStart(place)) return false;
  const { view, autoCloseMs = Infinity, touchedAt } = place;
  if (touchedAt === undefined) noteTouch(widgetId);
  // The clock may have been set back.
  const idle = Math.abs(Date.now() - (touchedAt ?? Date.now()));
  if (idle < Math.min(IDLE_MS, autoCloseMs)) return false;
  places.put(widgetId, idle < IDLE_MS ? { ...placeBefore(place), touchedAt } : START);
  return view !== undefined;
}

/** A tap as it comes back from Android. */
export type PlacedTap = Tap & { place?: Place };

/** A tap that leads on from the shown place carries it, since the widget may have left it when the tap arrives. */
export function withPlace(widgetId: number): (tap: Tap) => PlacedTap {
  const { view, page, trail, autoCloseMs } = placeOf(widgetId);
  const place = { view, page, trail, autoCloseMs };
  return (tap) => (LEADING_ON.includes(tap.kind) && !isStart(place) ? { ...tap, place } : tap);
}

/** The place in the picture that was tapped. */
export function tappedPlace(tap: PlacedTap): Place {
  return tap.place ?? START;
}
