import { setTimeout as sleep } from 'node:timers/promises';
import type { WidgetTree } from '@/platform/widget-types';
import type { Tap } from '@/scene/tap';
import type { Disk } from '../phone/disk';
import { createPhone, type Phone, type Report } from '../phone/phone';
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
const TAP_INTERVAL_MS = 200;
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
    await pressInTurn(phone, options.tap ?? []);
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
  const { view = '', tiles, page } = options;
  const surface = options.cover ? 'cover' : 'home';
  const choices = {
    accountId,
    dashboardPath: options.config === undefined ? (options.dashboard ?? null) : FILE_DASHBOARD,
    viewPath: view === 'all' ? '' : view,
    ignoreConditions: view === 'all',
  };
  updateSettings(tiles ? { mapEnabled: true, tileTemplate: tiles } : { mapEnabled: false });
  phone.restoreWidget({ widgetId: WIDGET_ID, surface, ...options.size });

  const stored: Record<string, unknown> = widgetConfigs.get(WIDGET_ID) ?? {};
  const isSameWidget = Object.entries({ ...choices, surface }).every(([key, value]) => stored[key] === value);
  await (isSameWidget ? phone.refresh(WIDGET_ID) : phone.configureWidget(WIDGET_ID, choices));
  if (page === undefined) return;
  showPlace(WIDGET_ID, { page });
  redraw(phone.widget(WIDGET_ID));
}

/**
 * A finger does not wait for the tap before it to be dealt with. A question that the last one raises is
 * the outcome, so its task, which stays until the question lapses, is not waited for.
 */
async function pressInTurn(phone: Phone, points: { x: number; y: number }[]): Promise<void> {
  const taps = points.map((point, at) => sleep(at * TAP_INTERVAL_MS).then(() => phone.tap(WIDGET_ID, point)));
  const all = Promise.all(taps);
  await Promise.race([all, sleep(points.length * TAP_INTERVAL_MS)]);
  await (isAsking(phone) ? Promise.all(taps.slice(0, -1)) : all);
}

function isAsking(phone: Phone): boolean {
  return phone
    .tapAreas(WIDGET_ID)
    .some(({ clickActionData }) => (clickActionData.tap as Tap | undefined)?.kind === 'dismiss');
}

/** Empty if the dashboard could not be loaded. */
async function reportAllViews(phone: Phone, page: number): Promise<Report[]> {
  const { refreshWidget, widgetConfigs } = phone.app;
  const config = widgetConfigs.get(WIDGET_ID);
  const { view: fetched, views } = phone.report(WIDGET_ID);
  const reports: Report[] = [];
  for (const { key } of views) {
    if (config && key !== fetched) await refreshWidget(config, phone.widget(WIDGET_ID), key);
    reports.push(phone.report(WIDGET_ID, { view: key, page }));
  }
  return reports;
}
