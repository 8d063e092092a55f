import type { Browser, BrowserContextOptions, Locator, Page } from 'playwright-core';
import { afterAll, beforeAll, expect, inject, onTestFinished } from 'vitest';
import { launchChromium } from '../../tools/browser/chromium';
import { serveWebApp, type WebApp } from '../../tools/expo/serve';
import { fixedClockScript } from '../../tools/test/fixed-clock';

export type Visit = (path: string, options?: BrowserContextOptions) => Promise<Page>;

/**
 * Serves the exported app to one test file. Each visit has empty storage, begins at the fixed time, and
 * fails its test if the page throws or asks anything of a host other than the app's and Home Assistant's.
 */
export function setUpVisits(): Visit {
  let app: WebApp;
  let browser: Browser;
  beforeAll(async () => {
    app = await serveWebApp();
    browser = await launchChromium();
  }, 600_000);
  afterAll(async () => {
    await browser?.close();
    app?.close();
  });

  return async (path, options) => {
    const context = await browser.newContext({
      baseURL: app.url,
      viewport: { width: 412, height: 860 },
      locale: 'en-US',
      ...options,
    });
    context.setDefaultTimeout(60_000);
    await context.addInitScript(fixedClockScript());
    const page = await context.newPage();
    const ownHosts = [app.url, inject('homeAssistant').url].map((url) => new URL(url).host);
    const problems: string[] = [];
    function check(url: string): void {
      const { host } = new URL(url);
      if (host !== '' && !ownHosts.includes(host)) problems.push(`request to ${url}`);
    }
    page.on('request', (request) => check(request.url()));
    page.on('websocket', (socket) => check(socket.url()));
    page.on('pageerror', (error) => problems.push(String(error.stack)));
    onTestFinished(async () => {
      await context.close();
      expect(problems).toEqual([]);
    });
    await page.goto(path);
    return page;
  };
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

/** The router keeps the screens beneath the top one in the page, hidden. */
export function text(within: Page | Locator, words: string | RegExp): Locator {
  return within.getByText(words, { exact: true }).filter({ visible: true });
}
