import { ConnectionError } from '@/home-assistant/errors';
import type { Session } from '@/home-assistant/session';
import { withSession } from '@/home-assistant/shared-session';
import { pause } from '@/pause';
import { steadyNow } from '@/platform/steady-now';
import type { PlacedWidget } from '@/platform/widget-types';
import { DOWNLOAD_LIMIT_MS, startDownload, type Download } from '@/snapshot/download';
import { isPicture, NO_NEEDS, type Need, type Needs } from '@/snapshot/needs';
import { accounts } from '@/storage/accounts';
import { widgetConfigs, type WidgetConfig } from '@/storage/widget-configs';
import { drawFromAnswers, isIncomplete, redraw } from './draw';
import { asLastReported, readPlacements } from './life/placements';
import { isBackingOff } from './life/schedule';
import { followersOf, widgetsShowing } from './news';
import { needsOfPage } from './picture';
import { placeOf } from './place';
import { recordFailure, recordSuccess } from './refresh-outcome';
import { storeMeasures, type StoredMeasures } from './stored-measures';
import { readNeeds, shownView, storeNeeds } from './stored-needs';
import { surveyView, type Subject } from './survey';

/** Lets what is bound for the network leave, and what has come from it be heard, before this thread is busy. */
const BREATH_MS = 2;

export interface Refresh extends Subject {
  /** In place of the page that the widget has been turned to. */
  page?: number;
  /** The owner has pressed Refresh. */
  isForced?: boolean;
  /** Where it is on the launcher. */
  widget?: PlacedWidget;
  /** Draws it from storage. */
  draw(): void;
}

type Survey = { result: StoredMeasures | undefined; needs: Needs };

const underWay = new Map<Refresh, Promise<void>>();
/** These are about to draw, so no other widget's news need draw them. */
const awaitingStates = new Set<Refresh>();

/** Refreshes a widget that is on the launcher. */
export function refreshWidget(config: WidgetConfig, widget: PlacedWidget, isForced?: boolean): Promise<void> {
  const { view } = placeOf(widget.widgetId);
  return refresh({
    config,
    size: asLastReported(widget),
    view,
    widget,
    isForced,
    draw: () => redraw(widget),
  });
}

export async function refreshWidgets(widgetIds: number[]): Promise<void> {
  if (widgetIds.length === 0) return;
  const refreshes = (await readPlacements()).map((widget) => {
    const config = widgetIds.includes(widget.widgetId) && widgetConfigs.get(widget.widgetId);
    return config && refreshWidget(config, widget);
  });
  await Promise.all(refreshes);
}

/** A failure is stored, and the picture tells of it. So it throws only if the storage is full. */
export function refresh(job: Refresh): Promise<void> {
  awaitingStates.add(job);
  const done = connectAndRefresh(job)
    .catch((error: unknown) => {
      recordFailure(job.config, error);
      job.draw();
    })
    .finally(() => [underWay, awaitingStates].forEach((jobs) => jobs.delete(job)));
  underWay.set(job, done);
  return done;
}

export function isRefreshing(widgetId: number): boolean {
  return [...underWay.keys()].some(({ widget }) => widget?.widgetId === widgetId);
}

/** Resolves once the refreshes that are under way have stored what they fetched. */
export async function refreshesEnded(): Promise<void> {
  await Promise.allSettled(underWay.values());
}

async function connectAndRefresh(job: Refresh): Promise<void> {
  const { config, view, isForced } = job;
  const account = accounts.get(config.accountId);
  if (!account) return;
  const deadline = steadyNow() + DOWNLOAD_LIMIT_MS;
  const lastNeeds = pause(BREATH_MS).then(() => readNeeds(config, shownView(config, view)) ?? NO_NEEDS);
  const run = async (session: Session): Promise<void> =>
    refreshView(job, await lastNeeds, startDownload(session, account, { isForced, deadline }));
  await Promise.all([lastNeeds, withSession(account, run)]);
}

async function refreshView(job: Refresh, lastNeeds: Needs, download: Download): Promise<void> {
  const { config, widget } = job;
  const now = Date.now();
  const fetchView = (): Promise<Survey> => download.complete((home) => surveyView(job, home, now));

  // Most refreshes need what the last one did, so one round trip brings all that the shown page reads.
  await download.load(lastNeeds);
  if (widget && placeOf(widget.widgetId).view === job.view) drawFromAnswers(config, widget, download);
  if (awaitingStates.size > 1) await pause(BREATH_MS);

  let survey = await fetchView();
  download.draft.commit();
  storeSurvey(config, survey);
  recordSuccess(config, survey.result?.view);
  await draw(job, download);

  // The widget is online now, whatever becomes of what its cards still wait for.
  while (await download.fetchLate(lateNeeds(job, survey.needs))) {
    survey = (await fetchView().catch(ignoreConnectionError)) ?? survey;
    storeSurvey(config, survey);
    await draw(job, download);
  }
}

function storeSurvey(config: WidgetConfig, { result: measures, needs }: Survey): void {
  storeNeeds(config, measures?.view, needs);
  if (measures) storeMeasures(config, measures);
}

async function draw(job: Refresh, { draft, load }: Download): Promise<void> {
  const { accountId, widgetId } = job.config;
  awaitingStates.delete(job);
  job.draw();
  // Beside the new states, another widget's last templates and lists could be untrue.
  const idle = widgetsShowing(accountId, draft.changed, widgetId).filter((id) => !isAwaitingStates(id));
  await Promise.all(idle.map((id) => load(followersOf(id)).catch(ignoreConnectionError)));
  return showNews(accountId, draft.changed, widgetId);
}

function isAwaitingStates(widgetId: number): boolean {
  return [...awaitingStates].some(({ widget }) => widget?.widgetId === widgetId);
}

function ignoreConnectionError(error: unknown): undefined {
  if (!(error instanceof ConnectionError)) throw error;
}

function lateNeeds(job: Refresh, { resources }: Needs): Need[] {
  const pictures = resources.some(isPicture) ? needsOfPage(job).resources.filter(isPicture) : [];
  return [...resources.filter((need) => !isPicture(need)), ...pictures];
}

/** Draws the widgets that show what has changed, and refreshes those to which it has revealed new needs. */
export async function showNews(
  accountId: string,
  changed: Set<string>,
  exceptWidgetId?: number,
): Promise<void> {
  const others = widgetsShowing(accountId, changed, exceptWidgetId);
  changed.clear();
  if (others.length === 0) return;
  const refreshes = (await readPlacements()).map((widget) => {
    const config = others.includes(widget.widgetId) && widgetConfigs.get(widget.widgetId);
    if (!config || isAwaitingStates(widget.widgetId)) return;
    redraw(widget);
    return (
      isIncomplete(widget.widgetId) &&
      !isRefreshing(widget.widgetId) &&
      !isBackingOff(config) &&
      refreshWidget(config, widget)
    );
  });
  await Promise.all(refreshes);
}
