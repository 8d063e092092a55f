import { setTimeout as sleep } from 'node:timers/promises';
import { tapAreaAt } from '@/platform/tree-html';
import type { WidgetTree } from '@/platform/widget-types';
import { contains } from '@/scene/areas';
import type { Rect } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { tapIn } from '@/widget/tree/tap-views';
import type { Disk } from '../phone/disk';
import { createPhone, type Phone, type Report, type WidgetChoices } from '../phone/phone';
import { cardsAt } from './chosen-cards';
import type { RenderOptions } from './options';
import { addSource } from './source';
import { loadState, saveState } from './state-folder';

export interface Rendering {
  reports: Report[];
  /** One for each report. */
  trees: WidgetTree[];
  files: Disk['files'];
}

const WIDGET_ID = 1;
/** The widget whose cards `--cards` counts. */
const WHOLE_VIEW_ID = 2;
const TAP_INTERVAL_MS = 200;
/** The taps that ask for another picture. */
const TURNS: unknown[] = ['ask', 'page', 'view', 'navigate', 'back'];
/** A file is served at this path, since a server's default dashboard may be a generated one. */
const FILE_DASHBOARD = 'lovelace';

/** Runs one widget on the virtual phone until all has settled. */
export async function render(options: RenderOptions, token: string | undefined): Promise<Rendering> {
  const phone = await createPhone({
    disk: options.state === undefined ? undefined : loadState(options.state),
    // Whoever typed the URL has approved it, and a VPN is where any http address is allowed.
    network: { type: 'VPN', loopbackOnly: false },
    settings: {
      languages: [options.lang ?? 'en-US'],
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      dark: options.dark ?? false,
    },
  });
  try {
    await showWidget(phone, await addSource(phone, options, token), options);
    await Promise.all([stayLive(phone, options.live), pressInTurn(phone, options.tap ?? [])]);
    const all = options.view === 'all' ? await reportAllViews(phone, options.page ?? 1) : [];
    if (options.state !== undefined) saveState(options.state, phone.disk);
    return {
      reports: all.length > 0 ? all : [phone.report(WIDGET_ID)],
      trees: all.length > 0 ? all.map((report) => report.tree) : [phone.picture(WIDGET_ID)],
      files: phone.disk.files,
    };
  } finally {
    phone.kill();
  }
}

async function showWidget(phone: Phone, accountId: string, options: RenderOptions): Promise<void> {
  const { redraw, showPlace, updateSettings, widgetConfigs } = phone.app;
  const { view = '', cards, entities, tiles, page } = options;
  const surface = options.cover ? 'cover' : 'home';
  const source = {
    accountId,
    dashboardPath: options.config === undefined ? (options.dashboard ?? null) : FILE_DASHBOARD,
    viewPath: view === 'all' ? '' : view,
  };
  updateSettings(tiles ? { mapEnabled: true, tileTemplate: tiles } : { mapEnabled: false });

  /** A widget that an earlier run has left is refreshed, and keeps its place and its open question. */
  async function show(widgetId: number, choices: WidgetChoices): Promise<void> {
    phone.restoreWidget({ widgetId, surface, ...options.size });
    const stored: Record<string, unknown> = widgetConfigs.get(widgetId) ?? {};
    const isSameWidget = Object.entries({ ...choices, surface }).every(
      ([key, value]) => JSON.stringify(stored[key]) === JSON.stringify(value),
    );
    await (isSameWidget
      ? phone.refreshUnasked(widgetId)
      : phone.configureWidget(widgetId, { ...choices, memos: undefined }));
  }

  if (cards) await show(WHOLE_VIEW_ID, source);
  const content = cards
    ? cardsAt(phone, WHOLE_VIEW_ID, cards)
    : entities && { kind: 'devices' as const, entityIds: entities };
  await show(WIDGET_ID, {
    ...source,
    content,
    live: options.live !== undefined,
    ...(content && { viewPath: '' }),
    ...(entities && { dashboardPath: null }),
  });
  if (page === undefined) return;
  showPlace(WIDGET_ID, { page });
  redraw(phone.widget(WIDGET_ID));
  if (phone.app.isIncomplete(WIDGET_ID)) await phone.refreshUnasked(WIDGET_ID);
}

async function stayLive(phone: Phone, seconds: number | undefined): Promise<void> {
  if (seconds === undefined) return;
  // Android keeps this wish, and a state folder does not.
  phone.service.want(true, true);
  phone.closeApp();
  await Promise.all([phone.settled(), sleep(seconds * 1000)]);
}

/**
 * A finger does not wait for the tap before it to be dealt with. Only when it has asked for a question, a
 * page or a view does it look before it moves on to another control. A question that is open at the end is
 * the outcome, so its task, which stays until the question lapses, is not waited for.
 */
async function pressInTurn(phone: Phone, points: { x: number; y: number }[]): Promise<void> {
  const tasks: Promise<void>[] = [];
  let turnedFrom: Rect | undefined;
  if (points.length > 0) phone.look(WIDGET_ID);
  for (const point of points) {
    if (turnedFrom && !contains(turnedFrom, rect(point.x, point.y, 0, 0))) {
      phone.look(WIDGET_ID);
      turnedFrom = undefined;
    }
    const area = tapAreaAt(phone.picture(WIDGET_ID), point.x, point.y);
    const kind = area && tapIn(area.clickActionData)?.kind;
    if (TURNS.includes(kind)) turnedFrom = area;
    const interval = sleep(TAP_INTERVAL_MS);
    const task = phone.tap(WIDGET_ID, point);
    if (kind !== 'ask') tasks.push(task);
    await Promise.race([interval, task.then(() => interval)]);
  }
  await Promise.all(tasks);
}

/** Empty if the dashboard could not be loaded. */
async function reportAllViews(phone: Phone, page: number): Promise<Report[]> {
  const { refresh, widgetConfigs } = phone.app;
  const stored = widgetConfigs.get(WIDGET_ID);
  const config = stored && { ...stored, showsHidden: true };
  const { views } = phone.report(WIDGET_ID);
  const reports: Report[] = [];
  for (const { key } of views) {
    if (config)
      await refresh({ config, size: phone.widget(WIDGET_ID), view: key, page, draw: () => undefined });
    reports.push(phone.report(WIDGET_ID, { view: key, page, showsHidden: true }));
  }
  return reports;
}
