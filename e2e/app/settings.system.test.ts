import { expect, inject, test } from 'vitest';
import { addServer, choose, copyDiagnostics, demoWidget, field, firstWidget, storedRecord } from './steps';
import { button, setUpVisits, text } from './visitor';

const visit = setUpVisits();

async function chooseLanguage(page, name) {
  await button(page, 'Open app').click();
  await button(page, 'Settings').click();
  await choose(page, 'Language', name);
}

test('Acceptance check 12: Language', async () => {
  const { page, widget } = await demoWidget(visit);
  await chooseLanguage(page, 'Deutsch');
  // Without a reload, so that the change alone has drawn the widget again.
  await page.goBack();
  await page.goBack();
  expect(await text(widget, /aktualisiert/).innerText()).toMatch(/^gerade aktualisiert · \d/);
  expect(await text(widget, /updated/).count()).toBe(0);
});

test('Arabic mirrors the app at once', async () => {
  const { page } = await demoWidget(visit);
  await chooseLanguage(page, 'العربية');
  const back = page.getByRole('button').filter({ visible: true }).first();
  await expect.poll(async () => (await back.boundingBox()).x).toBeGreaterThan(page.viewportSize().width / 2);
  expect(await back.evaluate((element) => element.closest('[lang]').lang)).toBe('ar');
});

test('a dialog keeps the keyboard and screen readers to itself, until Escape', async () => {
  const page = await visit('/settings');
  await button(page, /^Language: /).press('Enter');
  await page.getByRole('dialog', { name: 'Language' }).waitFor();
  const reachable = page.getByRole('button');
  expect(await reachable.evaluateAll((all) => all.map((each) => each.ariaLabel))).toEqual([
    'Close',
    'Cancel',
  ]);
  const focused = () => page.evaluate(() => document.activeElement.ariaLabel);
  await page.keyboard.press('Tab');
  expect(await focused()).toBe('Close');

  await page.keyboard.press('Escape');
  await expect.poll(focused).toBe('Language: System');
});

test('a long list opens at the chosen option', async () => {
  const page = await visit('/settings', { viewport: { width: 360, height: 640 } });
  await choose(page, 'Language', 'Українська');
  await button(page, /Українська$/).click();
  const chosen = page.getByRole('radio', { checked: true });
  const list = await page.getByRole('radiogroup').boundingBox();
  await expect.poll(async () => (await chosen.boundingBox()).y).toBeLessThan(list.y + list.height);
  expect((await chosen.boundingBox()).y).toBeGreaterThan(list.y);
});

test('only a valid tile address is stored', async () => {
  const page = await visit('/settings');
  const template = field(page, 'Tile address');
  for (const wrong of [
    'https://tiles.invalid/{z}/{x}.png',
    'https://{s}.tiles.invalid/{z}/{x}/{y}',
    'file:///{z}/{x}/{y}',
  ]) {
    await template.fill(wrong);
    await template.press('Enter');
    await text(page, /^Enter an http or https address/).waitFor();
    expect(await storedRecord(page, 'settings/app')).toBeNull();
  }
  await template.fill(' http://127.0.0.1:1/{z}/{x}/{y}.png');
  await template.press('Enter');
  await expect
    .poll(() => storedRecord(page, 'settings/app'))
    .toMatchObject({ mapEnabled: false, tileTemplate: 'http://127.0.0.1:1/{z}/{x}/{y}.png' });
});

test('one tap adds the demo account', async () => {
  const page = await visit('/settings');
  await button(page, /^Add demo account/).click();
  await text(page, 'The demo home is among your accounts').waitFor();
  await button(page, 'Back').click();
  expect(await button(page, /^Demo home/).innerText()).toContain('Connected');
});

test('a package in the licences opens its text', async () => {
  const page = await visit('/settings/licences');
  await button(page, /home-assistant-js-websocket/).click();
  await text(page, /^1\. Definitions/).waitFor();
});

test('the diagnostics hold no token, address or name', async () => {
  const { url, userToken } = inject('homeAssistant');
  const page = await visit('/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await addServer(page);
  await button(page, /^Add to home screen/).click();
  await button(page, 'Save').click();
  await text(firstWidget(page), /^updated just now/).waitFor();
  const report = await copyDiagnostics(page);
  expect(JSON.parse(report)).toMatchObject({
    accounts: [{ lastStatus: 'ok' }],
    widgets: [{ state: 'working' }],
  });
  for (const secret of [userToken, new URL(url).hostname, 'Test home']) expect(report).not.toContain(secret);
});

test('data from a newer release gets a message and stays untouched', async () => {
  const { page } = await demoWidget(visit);
  await page.evaluate(() => localStorage.setItem('records\\format', '999'));
  const stored = () => page.evaluate(() => JSON.stringify(Object.entries(localStorage).sort()));
  const before = await stored();
  await page.goto('/settings');
  await text(page, 'Update the app').waitFor();
  expect(await stored()).toBe(before);
});
