import type { Browser, Page } from 'playwright-core';

import { markAsReference } from '../../tools/browser/connection-log';
import { readCards } from './cards';
import { loadWords } from './words';

const SETTLE_TIMEOUT_MS = 30_000;
const QUIET_MS = 500;
const PAGE_WITHOUT_A_VIEW = '/notfound';

export interface FrontendOptions {
  url: string;
  token: string;
  /** The dashboard's url_path. */
  dashboard: string;
  /** The view's path or index. */
  view: string | number;
  /** Of the viewport. A section is narrower: see `FrontendCard.sectionWidth`. */
  width: number;
  height?: number;
  language?: string;
  dark?: boolean;
  /** The test server's zone, UTC, by default. */
  timeZone?: string;
}

/** Cards, icons and translations load lazily, and the frontend has no signal for their end. */
async function waitUntilSettled(page: Page, isLoading: () => boolean): Promise<void> {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  let previous = '';
  let changedAt = Date.now();
  while (Date.now() < deadline) {
    const cards = await readCards(page);
    // Digits are left out so that a clock or a running timer counts as settled.
    const current = JSON.stringify(
      cards.map((card) => [card.box, card.icons, card.texts.join().replace(/\d/g, '')]),
    );
    if (current !== previous || cards.length === 0 || isLoading()) changedAt = Date.now();
    else if (Date.now() - changedAt >= QUIET_MS) return;
    previous = current;
    await page.waitForTimeout(100);
  }
  throw new Error(`The frontend at ${page.url()} shows no cards, or they keep changing: ${previous}`);
}

/** Opens a view in the real frontend, signed in and fully drawn. The caller closes the page. */
export async function openFrontend(browser: Browser, options: FrontendOptions): Promise<Page> {
  const { token, dashboard, view, width, height = 900, language = 'en', dark = false } = options;
  const { origin } = new URL(options.url);
  const page = await browser.newPage({
    viewport: { width, height },
    locale: language,
    timezoneId: options.timeZone ?? 'UTC',
    colorScheme: dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });

  markAsReference(page);
  try {
    // tsx wraps named functions in this helper, including those that are sent to the page.
    await page.addInitScript('globalThis.__name = (fn) => fn');
    const storage = {
      hassTokens: {
        hassUrl: origin,
        clientId: `${origin}/`,
        access_token: token,
        expires: Number.MAX_SAFE_INTEGER,
      },
      selectedLanguage: language,
      dockedSidebar: 'always_hidden',
    };
    await page.addInitScript(
      (setup) => {
        if (location.origin !== setup.origin) return;
        for (const [key, value] of Object.entries(setup.storage))
          localStorage.setItem(key, JSON.stringify(value));
        // The frontend's service worker reloads the page when it takes over.
        Reflect.deleteProperty(Navigator.prototype, 'serviceWorker');
      },
      { origin, storage },
    );

    // Only the frontend's own files count, because a camera stream never finishes.
    const loading = new Set<unknown>();
    page.on('request', (request) => {
      if (/^\/(frontend_latest|static)\//.test(new URL(request.url()).pathname)) loading.add(request);
    });
    page.on('requestfinished', (request) => loading.delete(request));
    page.on('requestfailed', (request) => loading.delete(request));

    const viewPath = `/${dashboard}/${view}`;
    await page.goto(origin + PAGE_WITHOUT_A_VIEW);
    await loadWords(page);
    await page.evaluate((path) => {
      history.replaceState(null, '', path);
      dispatchEvent(new CustomEvent('location-changed'));
    }, viewPath);
    await page.locator('hui-view').waitFor({ state: 'attached', timeout: SETTLE_TIMEOUT_MS });
    await page.locator('#ha-launch-screen').waitFor({ state: 'detached' });
    await waitUntilSettled(page, () => loading.size > 0);
    if (new URL(page.url()).pathname !== viewPath) {
      throw new Error(`The frontend has no ${viewPath}, and went to ${page.url()}.`);
    }
    return page;
  } catch (error) {
    await page.close();
    throw error;
  }
}
