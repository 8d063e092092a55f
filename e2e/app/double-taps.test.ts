import type { Locator } from 'playwright-core';
import { expect, test } from 'vitest';
import { enterServer } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

/** The second tap comes once `next` is under the finger. */
async function doubleTap(first: Locator, next: Locator): Promise<void> {
  const page = first.page();
  await first.click({ trial: true });
  const box = await first.boundingBox();
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.evaluate(() => {
    const start = window.setTimeout;
    // However slow the machine is, the second tap is a quick one.
    window.setTimeout = (work, ms, ...more) => start(work, ms > 500 && ms < 1000 ? 3000 : ms, ...more);
  });
  await page.touchscreen.tap(x, y);
  const beneath = await next.boundingBox();
  expect(
    [x - beneath.x, y - beneath.y, beneath.x + beneath.width - x, beneath.y + beneath.height - y].every(
      (gap) => gap > 0,
    ),
  ).toBe(true);
  await page.touchscreen.tap(x + 4, y - 4);
}

test.each(['en-US', 'ar'])('a double tap on Try demo in %s does not add a widget', async (locale) => {
  const page = await visit('/', { hasTouch: true, locale });
  const words = (await import(`../../src/i18n/locales/${locale.slice(0, 2)}/app.json`)).default;
  const add = button(page, words.widgets.add);
  await doubleTap(button(page, words.accounts.tryDemo), add);
  await add.click({ trial: true });
  expect(new URL(page.url()).pathname).toBe('/');
  await add.click();
  await page.waitForURL('/home-screen');
});

test('a double tap on Save does not add a widget', async () => {
  const page = await visit('/', { hasTouch: true });
  await enterServer(page);
  const add = button(page, 'Add to home screen');
  await doubleTap(button(page, 'Save'), add);
  await add.click({ trial: true });
  expect([new URL(page.url()).pathname, await text(page, 'Test home').count()]).toEqual(['/', 1]);
});
