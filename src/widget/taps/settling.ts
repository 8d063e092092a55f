import type { CallTap } from '@/scene/tap';
import { placedBy, setsValue, type Placed } from '../tree/area-id';
import { contains, intersection, isDrawable } from '../tree/areas';
import { OLDEST_TAP_MS, SETTLE_MS } from './reaction-times';
import { changeTapState, tapStateOf } from './tap-state';

/*
 * Nobody sees a picture and aims at it within `SETTLE_MS`. So a tap in that time is meant for what lay
 * there before, and a control that has taken another's place ignores it.
 */

const MOST_LAYOUTS = 8;
/** Calls that are pressed several times in a row on purpose. */
const STEPS = /^((in|de)cre(ment|ase)|media_(next|previous)_track|send_command)/;

/** Call it before a picture goes to Android. It is stored, as the next tap may start a new process. */
export function noteLayout(widgetId: number, areaIds: string[]): void {
  const { layouts } = tapStateOf(widgetId);
  const ids = areaIds.join(' ');
  if (layouts.at(-1)?.ids === ids) return;
  const now = Date.now();
  const earlier = layouts
    .map((layout) => ({ ...layout, until: layout.until ?? now }))
    .filter(({ until }) => until <= now && now - until < OLDEST_TAP_MS + SETTLE_MS);
  changeTapState(widgetId, { layouts: [...earlier, { ids }].slice(-MOST_LAYOUTS) });
}

/** Whether, just before the tap, a finger on some part of this area would have pressed another control. */
export function hasJustArrived(widgetId: number, areaId: string, tappedAt: number): boolean {
  const { layouts } = tapStateOf(widgetId);
  const shown = ({ ids }: { ids: string }): string[] => (ids ? ids.split(' ') : []);
  const recent = layouts.filter(({ until = Infinity }) => until > tappedAt - SETTLE_MS);
  const seen = recent.slice(0, recent.findIndex(({ until = Infinity }) => until > tappedAt) + 1).map(shown);
  return seen.some((later, at) => seen.slice(0, at).some((earlier) => displaces(areaId, later, earlier)));
}

/** Both layouts list their areas from the lowest up. */
function displaces(areaId: string, later: string[], earlier: string[]): boolean {
  if (!later.includes(areaId)) return false;
  const [area, ...above] = later.slice(later.indexOf(areaId)).map(placedBy) as [Placed, ...Placed[]];
  return earlier.map(placedBy).some((other, at, all) => {
    const shared = intersection(area, other);
    if (other.control === area.control || !isDrawable(shared)) return false;
    return ![...above, ...all.slice(at + 1)].some((cover) => contains(cover, shared));
  });
}

/**
 * A script, a button and the like look the same after they have run, so their control settles anew each
 * time it acts. Says whether it may act now.
 */
export function claimRun(widgetId: number, areaId: string, call: CallTap, tappedAt: number): boolean {
  if (setsValue(call) || STEPS.test(call.service)) return true;
  const { lastRun } = tapStateOf(widgetId);
  // A tap made while the app was starting is older than the run that it would repeat.
  const since = lastRun?.areaId === areaId ? tappedAt - lastRun.at : Infinity;
  if (since > -OLDEST_TAP_MS && since < SETTLE_MS) return false;
  changeTapState(widgetId, { lastRun: { areaId, at: Date.now() } });
  return true;
}
