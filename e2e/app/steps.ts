import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { inject } from 'vitest';
import type { PlacedWidget } from '@/platform/widget-types';
import { button, text, type Visit } from './visitor';

export function field(page: Page, name: string): Locator {
  return page.getByLabel(name, { exact: true });
}

export async function enterServer(
  page: Page,
  token: string = inject('homeAssistant').userToken,
): Promise<void> {
  await button(page, 'Add a server').click();
  await field(page, 'Name').fill('Test home');
  await field(page, 'Address').fill(inject('homeAssistant').url);
  await field(page, 'Long-lived access token').fill(token);
}

/** Signs in as the user who is no administrator. */
export async function addServer(page: Page): Promise<void> {
  await enterServer(page);
  await button(page, 'Save').click();
  await field(page, 'Address').waitFor({ state: 'detached' });
}

export async function choose(page: Page, label: string, option: string): Promise<void> {
  await button(page, new RegExp(`^${label}: `)).click();
  await page.getByRole('radio', { name: option }).click();
}

export function firstWidget(page: Page): Locator {
  return page.getByRole('region', { name: 'Widget 1' });
}

/** From a fresh install to a widget on the home screen. */
export async function placeWidget(page: Page, dashboard: string, view: string): Promise<Locator> {
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await choose(page, 'Dashboard', dashboard);
  await choose(page, 'View', view);
  await button(page, 'Save').click();
  await button(page, 'Save').waitFor({ state: 'detached' });
  return firstWidget(page);
}

export async function demoWidget(
  visit: Visit,
  options?: BrowserContextOptions,
): Promise<{ page: Page; widget: Locator }> {
  const page = await visit('/home-screen?demo', options);
  const widget = firstWidget(page);
  await text(widget, /^updated just now/).waitFor();
  return { page, widget };
}

/** Changes what the launcher reports from the next load on, without telling the app. */
export async function changeLauncher(
  page: Page,
  change: (widgets: PlacedWidget[]) => PlacedWidget[],
): Promise<void> {
  const launcher = JSON.parse(await page.evaluate(() => String(localStorage.getItem('launcher\\placed'))));
  const changed = JSON.stringify({ ...launcher, widgets: change(launcher.widgets) });
  await page.evaluate((json) => localStorage.setItem('launcher\\placed', json), changed);
}

export function storedKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);
}

export function storedRecord(page: Page, key: string): Promise<unknown> {
  return page.evaluate((name) => JSON.parse(localStorage.getItem(`records\\${name}`) ?? 'null'), key);
}

/** What Copy puts on the clipboard, once the report names the first widget. */
export async function copyDiagnostics(page: Page): Promise<string> {
  await page.goto('/settings/diagnostics');
  await text(page, /"widgetId": 1/).waitFor();
  await button(page, 'Copy').click();
  await button(page, 'Copied').waitFor();
  return page.evaluate(() => navigator.clipboard.readText());
}
