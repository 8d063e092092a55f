import type { Browser, Page, Request } from 'playwright-core';
import { appendConnection, webOrigin } from '../test/connection-log';

const references = new WeakSet<Page>();

/** The page shows Home Assistant's frontend as any browser does, and no part of the product. */
export function markAsReference(page: Page): void {
  references.add(page);
}

function watch(page: Page): void {
  const log = (url: string, pageUrl: string = page.url()): void =>
    appendConnection(references.has(page) ? 'reference' : 'browser', url, [pageUrl]);
  const opensThePage = (request: Request): boolean =>
    request.isNavigationRequest() && !request.redirectedFrom() && request.frame() === page.mainFrame();
  const logRequest = (request: Request): void =>
    log(request.url(), opensThePage(request) ? request.url() : undefined);
  let stoppedRedirects = 0;
  page.on('response', (response) => logRequest(response.request()));
  // A request that the page's policy stops is announced too, but never leaves the browser. For a redirect,
  // the page's own request is reported as stopped, and then its target as aborted.
  page.on('requestfailed', (request) => {
    const cause = request.failure()?.errorText;
    if (cause === 'csp') stoppedRedirects += Number(webOrigin(request.url()) === webOrigin(page.url()));
    else if (cause === 'net::ERR_ABORTED' && stoppedRedirects > 0) stoppedRedirects -= 1;
    else logRequest(request);
  });
  page.on('websocket', (socket) => log(socket.url()));
}

/** Logs what each page of the browser asks for, with the page's own origin as the one allowed. */
export function withConnectionLog(browser: Browser): Browser {
  const newContext = browser.newContext.bind(browser);
  // `newPage` makes its context through this too.
  browser.newContext = async (options) => (await newContext(options)).on('page', watch);
  return browser;
}
