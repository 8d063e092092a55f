import type { Locator, Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { contains } from '@/scene/areas';
import type { Rect } from '@/scene/nodes';
import { rect } from '@/scene/shapes';
import { enterServer } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

async function placeOf(control: Locator): Promise<Rect> {
  await control.click({ trial: true });
  return control.boundingBox();
}

/** The second tap comes once `next` is under the finger. */
async function doubleTap(page: Page, box: Rect, next: Locator): Promise<void> {
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.evaluate(() => {
    const start = window.setTimeout;
    // However slow the machine is, the second tap is a quick one.
    window.setTimeout = (work, ms, ...more) => start(work, ms > 500 && ms < 1000 ? 3000 : ms, ...more);
  });
  await page.touchscreen.tap(x, y);
  expect(contains(await next.boundingBox(), rect(x, y - 4, 4, 4))).toBe(true);
  await page.touchscreen.tap(x + 4, y - 4);
}

test.each(['en-US', 'ar'])('a double tap on Try demo in %s does not add a widget', async (locale) => {
  const page = await visit('/', { hasTouch: true, locale });
  const words = (await import(`../../src/i18n/locales/${locale.slice(0, 2)}/app.json`)).default;
  const add = button(page, words.widgets.add);
  await doubleTap(page, await placeOf(button(page, words.accounts.tryDemo)), add);
  await add.click({ trial: true });
  expect(new URL(page.url()).pathname).toBe('/');
  await add.click();
  await page.waitForURL('/home-screen');
});

test('a double tap beside a dialog closes it, and presses nothing beneath', async () => {
  const page = await visit('/settings', { hasTouch: true });
  const back = button(page, 'Back');
  const place = await placeOf(back);
  await button(page, /^Language: /).click();
  await page.getByRole('radio').first().click({ trial: true });
  await doubleTap(page, place, back);
  await back.click({ trial: true });
  expect(new URL(page.url()).pathname).toBe('/settings');
});

test('a double tap on Save does not add a widget', async () => {
  const page = await visit('/', { hasTouch: true });
  await enterServer(page);
  const add = button(page, 'Add to home screen');
  await doubleTap(page, await placeOf(button(page, 'Save')), add);
  await add.click({ trial: true });
  expect([new URL(page.url()).pathname, await text(page, 'Test home').count()]).toEqual(['/', 1]);
});
