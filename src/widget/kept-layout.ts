import { createCardContext } from '@/cards/registry/resolve-card';
import { measuring, type Measures, type Measuring } from '@/dashboard/measures';
import type { Environment } from '@/entities/environment';
import { readDevice } from '@/platform/device';
import type { Home } from '@/snapshot/home';
import { watchHome, type WatchedHome } from '@/snapshot/watch-home';
import { readSettings } from '@/storage/settings';
import { MINUTE } from '@/time';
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
  /** What its cards were last resolved from. */
  drawnFrom?: Home;
}

/** Conditions and badges go by the clock, so a layout lasts only for the minute in which it was made. */
const kept = { minute: 0, layouts: new Map<string, Kept>() };

/**
 * Lays a view out by its stored measures. A tap is drawn several times, so the layout is kept
 * while all that it read stays the same, and only the cards that are drawn see the present.
 */
export function keptLayout(
  showing: Showing,
  env: Environment,
  view: string | undefined,
): MeasuredLayout | NoLayout {
  const minute = Math.floor(env.now / MINUTE);
  if (minute !== kept.minute) kept.layouts.clear();
  kept.minute = minute;
  const { lastUpdated: _time, ...choices } = showing.config;
  const key = JSON.stringify([
    choices,
    showing.canvas,
    view,
    env.theme.mode,
    env.locale,
    readSettings(),
    readDevice(),
  ]);

  const known = kept.layouts.get(key);
  if (known && isAsMeasured(known, showing)) {
    // A caller that goes through all pages passes one home, so a card that runs over many is resolved once.
    if (known.drawnFrom === env.home) return known;
    if (known.watched.movesTo(env.home)) return drawingFrom(env, known);
  }
  const watched = watchHome(env.home);
  let measures: Measures | undefined;
  let measured = measuring();
  const layout = layOut(showing.config, showing.canvas, { ...env, home: watched.home }, view, (shown) => {
    measures = readMeasures(showing, shown.key);
    return (measured = measuring(measures)).defer;
  });
  if (typeof layout === 'string') return layout;
  // Measuring has read all that the cards show, so such a layout would not outlast a tap.
  if (measured.hasGrown) return { layout, measured };
  const made = { layout, measured, watched, measures };
  kept.layouts.set(key, made);
  return drawingFrom(env, made);
}

function drawingFrom({ home, now }: Environment, laidOut: Kept): MeasuredLayout {
  laidOut.drawnFrom = home;
  const { cardSetting } = laidOut.layout;
  if (cardSetting) laidOut.measured.resolveAnew(createCardContext({ ...cardSetting, home, now }).card);
  return laidOut;
}

function isAsMeasured({ layout, measured, measures }: Kept, showing: Showing): boolean {
  return !measured.isOutdated && !measured.hasGrown && measures === readMeasures(showing, layout.view.key);
}
