import { expect, test } from 'vitest';
import {
  addServer,
  changeLauncher,
  choose,
  demoWidget,
  field,
  firstWidget,
  storedKeys,
  storedRecord,
} from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

const entry = (page, widgetId) => page.getByRole('listitem', { name: `Widget ${widgetId}` });

test('Acceptance check 11: Stale widgets', async () => {
  const { page } = await demoWidget(visit);
  await changeLauncher(page, () => []);
  await page.goto('/');
  await button(page, /^Your widgets.*1 needs attention/).click();
  await text(entry(page, 1), 'Stale').waitFor();
  expect(await storedKeys(page)).toContain('records\\widget/1');

  await button(entry(page, 1), 'Remove').click();
  await text(page, 'No widgets yet').waitFor();
  expect(await storedKeys(page)).not.toContain('records\\widget/1');
});

test('a widget is listed with its place and source, and edited from there', async () => {
  const { page } = await demoWidget(visit);
  await page.goto('/widgets');
  await text(entry(page, 1), 'Working').waitFor();
  expect(await entry(page, 1).innerText()).toMatch(
    /Home screen\s+Working\s+Id 1\s+Account\s+Demo home\s+Dashboard\s+Default dashboard\s+View\s+Home\s+Refresh\s+Every 15 minutes\s+Last update\s+\w+ \d+ · \d/,
  );
  await button(entry(page, 1), 'Edit').click();
  await button(page, 'Account: Demo home').waitFor();
});

/** With a widget that has just been refreshed, so that only the app can meet the next fault. */
async function visitWithServerWidget() {
  const page = await visit('/');
  await addServer(page);
  await button(page, 'Add to home screen').click();
  await choose(page, 'Refresh', 'Manually');
  await button(page, 'Save').click();
  await text(firstWidget(page), /^updated just now/).waitFor();
  return page;
}

test('a widget whose account cannot sign in gets advice, and leads to that account', async () => {
  const page = await visitWithServerWidget();
  await page.evaluate(() => sessionStorage.clear());
  await page.goto('/widgets');
  await button(entry(page, 1), 'Edit').click();
  await button(page, 'Account: Test home').waitFor();
  await button(page, 'Back').click();
  await text(entry(page, 1), /Sign in again/).waitFor();
  expect(await entry(page, 1).innerText()).toMatch(/Not updating[^]*Last error\s+Unauthorized/);
  await button(entry(page, 1), 'Edit account').click();
  expect(await field(page, 'Name').inputValue()).toBe('Test home');
});

test('a missing view is not blamed on the account', async () => {
  const { page } = await demoWidget(visit);
  // A page of the same origin where no app runs, which could store over the change.
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const config = { ...(await storedRecord(page, 'widget/1')), viewPath: 'gone', lastUpdated: null };
  await page.evaluate((json) => localStorage.setItem('records\\widget/1', json), JSON.stringify(config));
  await page.goto('/widgets');
  await text(entry(page, 1), 'View not found').waitFor();
  expect(await entry(page, 1).getByRole('button').allInnerTexts()).toEqual(['Remove', 'Edit']);
});

test('a removed widget that is still on the launcher says so, and can be set up again', async () => {
  const { page } = await demoWidget(visit);
  await page.goto('/widgets');
  await button(entry(page, 1), 'Remove').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await text(entry(page, 1), 'Removed').waitFor();

  await page.goto('/home-screen');
  await button(firstWidget(page), /removed/i).click();
  await button(page, 'Save').click();
  await text(firstWidget(page), /^updated just now/).waitFor();
});

test('ids without a config are listed, and a removed ghost stays away', async () => {
  const { page } = await demoWidget(visit);
  await changeLauncher(page, (widgets) => [
    ...widgets,
    { widgetId: 7, surface: 'cover', width: 352, height: 339 },
    { widgetId: 8, surface: 'home', width: 0, height: 0 },
  ]);
  await page.goto('/widgets');
  expect(await entry(page, 7).innerText()).toMatch(/Cover screen\s+Not set up/);
  await text(entry(page, 8), 'Not shown').waitFor();
  await button(entry(page, 8), 'Remove').click();
  await entry(page, 8).waitFor({ state: 'detached' });
  await page.reload();
  await entry(page, 7).waitFor();
  expect(await page.getByRole('listitem').count()).toBe(2);
});
