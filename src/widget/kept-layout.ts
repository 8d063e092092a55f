import { createCardContext } from '@/cards/resolve-card';
import { measuring, type Measures, type Measuring } from '@/dashboard/measures';
import type { Surroundings } from '@/entities/surroundings';
import { readDevice } from '@/platform/device';
import { watchHome, type WatchedHome } from '@/snapshot/watch-home';
import { readSettings } from '@/storage/settings';
import { layOut, type NoLayout, type ViewLayout } from './lay-out';
import { readMeasures, type Showing } from './stored-measures';

export interface MeasuredLayout {
  layout: ViewLayout;
  measured: Measuring;
}

interface Kept extends MeasuredLayout {
  /** What placing the cards read. The cards that were placed by their measures read nothing for it. */
  watched: WatchedHome;
  measures: Measures | undefined;
}

/** Conditions and badges go by the clock, so a layout lasts only for the minute in which it was made. */
const kept = { minute: 0, layouts: new Map<string, Kept>() };

/**
 * Lays a view out by its stored measures. A tap is drawn several times in each theme, so the layout is kept
 * while all that it read stays the same, and only the cards that are drawn see the present.
 */
export function keptLayout(
  showing: Showing,
  s: Surroundings,
  view: string | undefined,
): MeasuredLayout | NoLayout {
  const minute = Math.floor(s.now / 60_000);
  if (minute !== kept.minute) kept.layouts.clear();
  kept.minute = minute;
  const { lastUpdated: _time, ...choices } = showing.config;
  const key = JSON.stringify([choices, showing.canvas, view, s.theme.dark, readSettings(), readDevice()]);

  const known = kept.layouts.get(key);
  if (known && stillHolds(known, showing, s)) return drawingFrom(s, known);
  const watched = watchHome(s.home);
  let measures: Measures | undefined;
  let measured = measuring();
  const layout = layOut(showing.config, showing.canvas, { ...s, home: watched.home }, view, (shown) => {
    measures = readMeasures(showing, shown.key);
    return (measured = measuring(measures)).defer;
  });
  if (typeof layout === 'string') return layout;
  // Measuring has read all that the cards show, so such a layout would not outlast a tap.
  if (measured.hasGrown) return { layout, measured };
  kept.layouts.set(key, { layout, measured, watched, measures });
  return drawingFrom(s, { layout, measured });
}

function drawingFrom({ home, now }: Surroundings, laidOut: MeasuredLayout): MeasuredLayout {
  const { cardSetting } = laidOut.layout;
  if (cardSetting) laidOut.measured.resolveAnew(createCardContext({ ...cardSetting, home, now }).card);
  return laidOut;
}

function stillHolds(
  { layout, measured, measures, watched }: Kept,
  showing: Showing,
  s: Surroundings,
): boolean {
  if (measured.isOutdated || measured.hasGrown) return false;
  return measures === readMeasures(showing, layout.view.key) && watched.movesTo(s.home);
}
